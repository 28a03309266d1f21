import { useDeferredValue, useState } from 'react';

import { Button, ButtonRow } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { GroupedList } from '../../components/list/GroupedList';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/overlay/Sheet';
import { Row } from '../../components/Row';
import { SearchField } from '../../components/form/TextField';
import { Touchable } from '../../components/Touchable';
import { formatCount, joinDetails } from '../../domain/common/format';
import { DEFAULT_IO_QUERY, filterPoints } from '../../domain/io/pointQuery';
import type { IoPoint } from '../../domain/io/types';
import { useProjectState } from '../../hooks/useSession';

interface PointPickerSheetProps {
  /** The number of elements that the screen can still take. */
  capacity: number;
  onSelect: (points: IoPoint[]) => void;
  onClose: () => void;
}

export function PointPickerSheet({ capacity, onSelect, onClose }: PointPickerSheetProps) {
  const points = useProjectState((state) => state.ioPoints);
  const [query, setQuery] = useState('');
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
  const searchText = useDeferredValue(query);
  const matches = filterPoints(points, { ...DEFAULT_IO_QUERY, searchText }, new Set());
  const areAllSelected = matches.length > 0 && matches.every(({ id }) => selectedIds.has(id));
  const isOverCapacity = selectedIds.size > capacity;
  const setSelected = (changedPoints: readonly IoPoint[], isSelected: boolean) => {
    const ids = new Set(selectedIds);
    for (const { id } of changedPoints) {
      if (isSelected) ids.add(id);
      else ids.delete(id);
    }
    setSelectedIds(ids);
  };
  const renderRow = (point: IoPoint) => {
    const isSelected = selectedIds.has(point.id);
    return (
      <Touchable role="checkbox" aria-checked={isSelected} onPress={() => setSelected([point], !isSelected)}>
        <Row
          title={point.tag}
          subtitle={joinDetails(point.kind, point.description, point.plantCode)}
          leading={<Icon name={isSelected ? 'checkbox' : 'square-outline'} size={22} />}
        />
      </Touchable>
    );
  };
  return (
    <Sheet
      layout="fill"
      title="Choose I/O points"
      isDirty={selectedIds.size > 0}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button
            isStretched
            label={areAllSelected ? 'Select none' : 'Select all'}
            disabled={matches.length === 0}
            onPress={() => setSelected(matches, !areAllSelected)}
          />
          <Button
            isStretched
            variant="primary"
            label={`Use ${formatCount(selectedIds.size, 'point')}`}
            disabled={selectedIds.size === 0 || isOverCapacity}
            onPress={() => onSelect(points.filter(({ id }) => selectedIds.has(id)))}
          />
        </ButtonRow>
      }
    >
      <SearchField
        label="Search I/O points"

        value={query}
        onChangeText={setQuery}
      />
      {isOverCapacity && (
        <Notice
          tone="warning"
          title={`This screen has room for ${formatCount(capacity, 'element')}`}
          message="Choose fewer points."
        />
      )}
      <GroupedList
        scrollResetKey={query}
        data={matches}
        keyExtractor={({ id }) => id}
        renderRow={renderRow}
        ListEmptyComponent={
          <EmptyState
            icon="list"
            title="No I/O points"
            message={
              points.length === 0
                ? 'Add or import points in the I/O List first.'
                : 'Try fewer or other words.'
            }
          />
        }
      />
    </Sheet>
  );
}
