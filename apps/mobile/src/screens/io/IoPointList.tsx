import { useMemo } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { GroupedList } from '../../components/list/GroupedList';
import { WarningLink } from '../../components/io/WarningLink';
import { ScrollColumn } from '../../components/Screen';
import { formatInteger, joinDetails } from '../../domain/common/format';
import { findDuplicatePointIds } from '../../domain/io/duplicateAddresses';
import { clearFilters, isPathMissing, type IoQuery } from '../../domain/io/pointQuery';
import type { IoPoint } from '../../domain/io/types';
import { IoPointRow } from './IoPointRow';

interface IoPointListProps {
  allPoints: readonly IoPoint[];
  filteredPoints: readonly IoPoint[];
  missingPaths: ReadonlySet<string>;
  query: IoQuery;
  isSelecting: boolean;
  isPointSelected: (pointId: string) => boolean;
  onChangeQuery: (query: IoQuery) => void;
  onPressPoint: (pointId: string) => void;
  onLongPressPoint: (pointId: string) => void;
}

export function IoPointList({
  allPoints,
  filteredPoints,
  missingPaths,
  query,
  isSelecting,
  isPointSelected,
  onChangeQuery,
  onPressPoint,
  onLongPressPoint,
}: IoPointListProps) {
  const duplicateIds = useMemo(() => findDuplicatePointIds(allPoints), [allPoints]);
  const missingCount = useMemo(
    () => allPoints.filter((point) => isPathMissing(point, missingPaths)).length,
    [allPoints, missingPaths],
  );
  const flagSummary = joinDetails(
    missingCount > 0 && `${formatInteger(missingCount)} not in controller`,
    duplicateIds.size > 0 && `${formatInteger(duplicateIds.size)} share an address`,
  );
  return (
    <>
      {flagSummary !== '' && !query.isFlaggedOnly && (
        <WarningLink
          label={flagSummary}
          onPress={() => onChangeQuery({ ...clearFilters(query), isFlaggedOnly: true })}
        />
      )}
      {filteredPoints.length > 0 ? (
        <GroupedList
          scrollResetKey={query}
          data={filteredPoints}
          keyExtractor={({ id }) => id}
          renderRow={(point) => (
            <IoPointRow
              point={point}
              isDuplicate={duplicateIds.has(point.id)}
              isSelecting={isSelecting}
              isSelected={isPointSelected(point.id)}
              onPress={onPressPoint}
              onLongPress={onLongPressPoint}
            />
          )}
        />
      ) : (
        <ScrollColumn>
          <EmptyState icon="search" title="No points match" message="Try other words, or fewer filters.">
            <Button label="Show all points" onPress={() => onChangeQuery(clearFilters(query))} />
          </EmptyState>
        </ScrollColumn>
      )}
    </>
  );
}
