import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../theme';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Text, type TextColor } from '../Text';

/** The character counts that fit half of a sheet on a 360-point screen at font scale 1. */
const LARGE_TEXT_CAPACITY = 8;
const SMALL_TEXT_CAPACITY = 14;

interface LabelledValue {
  label: string;
  text: string;
}

/** Two values in one font size: side by side, or one above the other if a number would otherwise wrap. */
export function ValueComparison({ from, to }: { from: LabelledValue; to: LabelledValue }) {
  const scaledLength = Math.max(from.text.length, to.text.length) * useWindowDimensions().fontScale;
  const isStacked = scaledLength > SMALL_TEXT_CAPACITY;
  const renderValue = ({ label, text }: LabelledValue, color: TextColor) => (
    <View style={[styles.value, !isStacked && styles.column]}>
      <Text variant="label">{label}</Text>
      <Text
        variant={scaledLength > LARGE_TEXT_CAPACITY ? 'bodyStrong' : 'title'}
        color={color}
        style={styles.text}
      >
        {text}
      </Text>
    </View>
  );
  return (
    <Card style={[styles.card, !isStacked && styles.row]}>
      {renderValue(from, 'muted')}
      <Icon name={isStacked ? 'arrow-down' : 'arrow-forward'} />
      {renderValue(to, 'main')}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center' },
  row: { flexDirection: 'row' },
  value: { maxWidth: '100%', alignItems: 'center', gap: spacing.xs },
  column: { flex: 1 },
  text: { maxWidth: '100%', textAlign: 'center' },
});
