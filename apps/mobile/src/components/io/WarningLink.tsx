import { StyleSheet } from 'react-native';

import { radius, spacing, TOUCH_TARGET, useStyles, type Theme } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface WarningLinkProps {
  label: string;
  onPress: () => void;
}

/** A one-line warning that opens its details. */
export function WarningLink({ label, onPress }: WarningLinkProps) {
  const styles = useStyles(createStyles);
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.link}>
      <Icon name="warning-outline" color="warning" />
      <Text variant="captionStrong" color="warning" style={styles.label}>
        {label}
      </Text>
      <Icon name="chevron-forward" size={18} color="warning" />
    </Touchable>
  );
}

const createStyles = ({ tones }: Theme) =>
  StyleSheet.create({
    link: {
      minHeight: TOUCH_TARGET,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.xs,
      borderRadius: radius.md,
      borderWidth: 1,
      borderColor: tones.warning.border,
      backgroundColor: tones.warning.fill,
    },
    label: { flex: 1 },
  });
