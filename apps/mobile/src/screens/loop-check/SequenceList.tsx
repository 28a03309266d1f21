import { useDeferredValue, useEffect, useRef, useState } from 'react';

import { GroupedList } from '../../components/list/GroupedList';
import { IoStatusIcon } from '../../components/io/IoStatusIcon';
import { Row } from '../../components/Row';
import type { VirtualListRef } from '../../components/list/VirtualList';
import { joinDetails } from '../../domain/common/format';
import type { CheckSequence } from '../../domain/io/loop-check/checkSequence';
import { IO_STATUS_LABELS, type IoPoint } from '../../domain/io/types';

interface SequenceListProps {
  sequence: CheckSequence;
  onSelect: (index: number) => void;
}

/** The points of the loop check. It keeps the current one in view. */
export function SequenceList({ sequence, onSelect }: SequenceListProps) {
  // The next point's card appears without waiting for this list.
  const { points, index } = useDeferredValue(sequence);
  const listRef = useRef<VirtualListRef<IoPoint>>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const hasCurrentPoint = index < points.length;
  useEffect(() => {
    if (isLoaded && hasCurrentPoint)
      void listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
  }, [isLoaded, hasCurrentPoint, index]);
  return (
    <GroupedList
      ref={listRef}
      data={points}
      keyExtractor={({ id }) => id}
      onLoad={() => setIsLoaded(true)}
      renderRow={({ tag, kind, terminal, status }, rowIndex) => (
        <Row
          title={tag}
          subtitle={joinDetails(kind, terminal)}
          accessibilityLabel={joinDetails(tag, terminal, IO_STATUS_LABELS[status])}
          leading={<IoStatusIcon status={status} />}
          value={rowIndex === index ? 'Now' : undefined}
          isSelected={rowIndex === index}
          onPress={() => onSelect(rowIndex)}
        />
      )}
    />
  );
}
