import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { Text, type TextColor } from './Text';

interface ValueRowProps {
  label: string;
  value: string;
  /** A remark below the value. */
  detail?: string;
  /** The colour of the value. `muted` also removes its emphasis. */
  color?: TextColor;
  isSelectable?: boolean;
}

/** A label and its value, which moves below the label if both do not fit one line. It is lower than a touch target. */
export function ValueRow({ label, value, detail, color, isSelectable }: ValueRowProps) {
  return (
    <View role="group" aria-label={label} style={styles.row}>
      <Text color="secondary" style={styles.label}>
        {label}
      </Text>
      <Text selectable={isSelectable} variant={color === 'muted' ? 'body' : 'bodyStrong'} color={color}>
        {value}
      </Text>
      {detail ? (
        <Text variant="caption" style={styles.detail}>
          {detail}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  label: { flexGrow: 1 },
  detail: { width: '100%', textAlign: 'right' },
});
