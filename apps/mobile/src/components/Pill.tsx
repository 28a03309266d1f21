import { StyleSheet, View } from 'react-native';

import { radius, spacing, useTheme, type Tone } from '../theme';
import { Text } from './Text';

interface PillProps {
  label: string;
  tone?: Tone;
}

export function Pill({ label, tone = 'neutral' }: PillProps) {
  const { fill, border } = useTheme().tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: fill, borderColor: border }]}>
      <Text variant="label" color={tone} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: spacing.sm, paddingVertical: 3, borderRadius: radius.pill, borderWidth: 1 },
});
