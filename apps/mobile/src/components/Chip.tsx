import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, TOUCH_TARGET, useStyles, type Theme } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  icon?: IconName;
  /** When defined, the chip is a checkbox. */
  isSelected?: boolean;
  onPress: () => void;
}

export function Chip({ label, icon, isSelected, onPress }: ChipProps) {
  const styles = useStyles(createStyles);
  const color = isSelected ? 'onAccent' : 'main';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant="captionStrong" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

export function ChipGroup({ children }: { children: ReactNode }) {
  return <View style={useStyles(createStyles).group}>{children}</View>;
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    chip: {
      minWidth: TOUCH_TARGET,
      minHeight: TOUCH_TARGET,
      maxWidth: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.xs,
      borderRadius: TOUCH_TARGET / 2,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.input,
    },
    selected: { backgroundColor: colors.accent, borderColor: colors.accent },
    label: { flexShrink: 1 },
    group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  });
