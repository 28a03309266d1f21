import { StyleSheet, View } from 'react-native';

import { radius, useStyles, type Theme } from '../../theme';
import type { IconName } from '../Icon';
import { Row } from '../Row';
import { Touchable } from '../Touchable';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  disabled?: boolean;
  onValueChange: (value: boolean) => void;
}

/** The drawing of a switch, for use inside a control that has the switch role. */
export function SwitchIndicator({ value }: { value: boolean }) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.track, value && styles.activeTrack]}>
      <View style={styles.thumb} />
    </View>
  );
}

/** The whole row is the switch, so that it can be operated with a glove. */
export function SwitchRow({ title, subtitle, icon, value, disabled, onValueChange }: SwitchRowProps) {
  return (
    <Touchable
      role="switch"
      aria-label={title}
      aria-checked={value}
      accessibilityHint={subtitle}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
    >
      <Row title={title} subtitle={subtitle} icon={icon} trailing={<SwitchIndicator value={value} />} />
    </Touchable>
  );
}

const createStyles = ({ colors, tones }: Theme) =>
  StyleSheet.create({
    track: { width: 48, padding: 2, borderRadius: radius.pill, backgroundColor: colors.inactive },
    activeTrack: { alignItems: 'flex-end', backgroundColor: tones.success.solid },
    thumb: { width: 24, height: 24, borderRadius: radius.pill, backgroundColor: '#FFFFFF' },
  });
