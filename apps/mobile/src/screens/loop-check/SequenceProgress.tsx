import { StyleSheet, View } from 'react-native';

import { IoStatusBar } from '../../components/io/IoStatusBar';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { formatCount, formatInteger, joinDetails } from '../../domain/common/format';
import type { CheckSequence } from '../../domain/io/loop-check/checkSequence';
import { describeFilters } from '../../domain/io/pointQuery';
import { countIoStatuses } from '../../domain/io/statusCounts';
import { spacing } from '../../theme';
import { useWatcherState } from './useWatcherState';

interface SequenceProgressProps {
  sequence: CheckSequence;
}

export function SequenceProgress({ sequence: { query, points, index } }: SequenceProgressProps) {
  const isListening = useWatcherState((state) => state.isListening);
  const position =
    index < points.length
      ? `${formatInteger(index + 1)} of ${formatInteger(points.length)}`
      : formatCount(points.length, 'point');
  return (
    <>
      <View style={styles.row}>
        <Text variant="caption" color="secondary" numberOfLines={2} style={styles.position}>
          {joinDetails(position, describeFilters(query) || points[index]?.plantCode)}
        </Text>
        <Pill
          label={isListening ? 'Listening' : 'Not listening'}
          tone={isListening ? 'success' : 'neutral'}
        />
      </View>
      <IoStatusBar counts={countIoStatuses(points)} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  position: { flex: 1 },
});
