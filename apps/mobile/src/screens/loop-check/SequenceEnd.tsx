import { router } from 'expo-router';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { formatCount, formatInteger, joinDetails } from '../../domain/common/format';
import { findPendingIndex, type CheckSequence } from '../../domain/io/loop-check/checkSequence';
import { countIoStatuses } from '../../domain/io/statusCounts';
import { useProjectState, useSession } from '../../hooks/useSession';

interface SequenceEndProps {
  sequence: CheckSequence;
  onChangeFilter: () => void;
}

/** Shown when no point is current: after the last one, or for an empty list. */
export function SequenceEnd({ sequence, onChangeFilter }: SequenceEndProps) {
  const { loopCheck } = useSession();
  const { points } = sequence;
  const isFiltered = useProjectState((state) => state.ioPoints.length > points.length);
  const nextSteps = (
    <>
      {isFiltered && <Button icon="funnel-outline" label="Choose other points" onPress={onChangeFilter} />}
      <Button icon="list" label="Open the I/O List" onPress={() => router.dismissTo('/project/io')} />
    </>
  );
  if (points.length === 0) {
    return (
      <EmptyState
        icon="list"
        title="No points to check"
        message={isFiltered ? 'No point matches the filter.' : 'Import or add I/O points first.'}
      >
        {nextSteps}
      </EmptyState>
    );
  }
  const counts = countIoStatuses(points);
  const pendingIndex = findPendingIndex(sequence, 0);
  const isComplete = counts.open + counts.problem === 0;
  return (
    <EmptyState
      icon={isComplete ? 'checkmark-done' : 'flag-outline'}
      title={isComplete ? 'All points are done' : 'End of the list'}
      message={joinDetails(
        `${formatInteger(counts.checked)} checked`,
        counts.open > 0 && `${formatInteger(counts.open)} open`,
        counts.na > 0 && `${formatInteger(counts.na)} N/A`,
        counts.problem > 0 && formatCount(counts.problem, 'problem'),
      )}
    >
      {!isComplete && (
        <Button
          variant="primary"
          label="Go through the rest"
          onPress={() => loopCheck.selectIndex(pendingIndex)}
        />
      )}
      {nextSteps}
    </EmptyState>
  );
}
