import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radius, spacing, TOUCH_TARGET, useStyles, useTheme, type Theme } from '../theme';
import { Icon, type IconName } from './Icon';
import { resolveTextColor, Text } from './Text';
import { Touchable } from './Touchable';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'secondary' | 'danger';
  icon?: IconName;
  disabled?: boolean;
  isBusy?: boolean;
  /** Shares the width of a ButtonRow equally with its siblings. */
  isStretched?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const LABEL_COLORS = { primary: 'onAccent', secondary: 'main', danger: 'error' } as const;

export function Button({
  label,
  onPress,
  variant = 'secondary',
  icon,
  disabled,
  isBusy,
  isStretched,
  accessibilityLabel,
  style,
}: ButtonProps) {
  const theme = useTheme();
  const styles = useStyles(createStyles);
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], isStretched && styles.stretched, style]}
    >
      {isBusy && <ActivityIndicator aria-hidden size="small" color={resolveTextColor(theme, color)} />}
      {!isBusy && icon && <Icon name={icon} size={18} color={color} />}
      <Text variant="bodyStrong" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

export function ButtonRow({ children }: { children: ReactNode }) {
  return <View style={useStyles(createStyles).row}>{children}</View>;
}

const createStyles = ({ colors, tones }: Theme) =>
  StyleSheet.create({
    button: {
      minHeight: TOUCH_TARGET,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.xs,
      borderRadius: radius.md,
      borderWidth: 1,
    },
    primary: { backgroundColor: colors.accent, borderColor: colors.accent },
    secondary: { backgroundColor: colors.input, borderColor: colors.border },
    danger: { backgroundColor: tones.error.fill, borderColor: tones.error.border },
    stretched: { flex: 1, paddingHorizontal: spacing.sm },
    label: { flexShrink: 1, textAlign: 'center' },
    row: { flexDirection: 'row', gap: spacing.sm },
  });
