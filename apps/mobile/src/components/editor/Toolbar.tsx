import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconName } from '../Icon';
import { Text, type TextColor } from '../Text';
import { Touchable } from '../Touchable';
import { radius, TOUCH_TARGET, useStyles, type Theme } from '../../theme';

interface ToolbarProps {
  label: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A row of controls that floats above the canvas. */
export function Toolbar({ label, style, children }: ToolbarProps) {
  return (
    <View role="toolbar" aria-label={label} style={[useStyles(createStyles).bar, style]}>
      {children}
    </View>
  );
}

interface ToolButtonProps {
  icon: IconName;
  label: string;
  accessibilityLabel?: string;
  color?: TextColor;
  onPress: () => void;
}

export function ToolButton({ icon, label, accessibilityLabel, color = 'main', onPress }: ToolButtonProps) {
  const styles = useStyles(createStyles);
  return (
    <Touchable aria-label={accessibilityLabel ?? label} onPress={() => onPress()} style={styles.button}>
      <Icon name={icon} color={color} />
      <Text
        variant="caption"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: radius.lg,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    button: {
      flexGrow: 1,
      minWidth: TOUCH_TARGET,
      minHeight: 54,
      alignItems: 'center',
      justifyContent: 'center',
    },
    label: { fontSize: 11 },
  });
