import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { isValueUnknown, type ElementDisplay } from '../../domain/hmi/elementDisplay';
import { applyAlpha, radius, useStyles, type Theme } from '../../theme';

interface LampProps {
  display: ElementDisplay;
  colour: string;
  size: number;
}

/** On is a glowing lens and off a dark one. An unknown state has no lens: it is a dashed ring around a symbol. */
export function Lamp({ display, colour, size }: LampProps) {
  const styles = useStyles(createStyles);
  const frame = [styles.lamp, { width: size, height: size }];
  if (isValueUnknown(display)) {
    const isUnreadable = display.status === 'unreadable';
    return (
      <View style={[frame, styles.unknown, isUnreadable && styles.unreadable]}>
        <Icon
          name={isUnreadable ? 'close' : 'help'}
          size={size * 0.66}
          color={isUnreadable ? 'error' : 'stale'}
        />
      </View>
    );
  }
  if (display.status === 'design')
    return <View style={[frame, { borderColor: colour, backgroundColor: applyAlpha(colour, 0.25) }]} />;
  if (!display.isLit) return <View style={[frame, styles.unlit]} />;
  return (
    <View
      style={[
        frame,
        { borderColor: colour, backgroundColor: colour, boxShadow: `0 0 ${size / 2}px ${colour}` },
      ]}
    >
      <View style={styles.highlight} />
    </View>
  );
}

const createStyles = ({ colors, tones }: Theme) =>
  StyleSheet.create({
    lamp: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill, borderWidth: 1.5 },
    unlit: { borderColor: colors.border, backgroundColor: colors.inactive },
    unknown: { borderStyle: 'dashed', borderColor: colors.staleText },
    unreadable: { borderColor: tones.error.text },
    highlight: {
      width: '50%',
      height: '50%',
      borderRadius: radius.pill,
      backgroundColor: applyAlpha('#FFFFFF', 0.55),
    },
  });
