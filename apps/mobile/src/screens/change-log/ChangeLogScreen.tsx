import { useLocalSearchParams } from 'expo-router';
import { useDeferredValue, useState } from 'react';

import { ChangeList } from '../../components/changes/ChangeList';
import { EmptyState } from '../../components/EmptyState';
import { showMenu } from '../../components/overlay/dialogs';
import { usePrintReport } from '../../components/actions/usePrintReport';
import { getTargetName } from '../../domain/changes/changeTargets';
import { filterChanges, type ChangeFilter } from '../../domain/changes/filterChanges';
import { CHANGE_TARGET_LABELS, changeEntrySchema } from '../../domain/changes/types';
import { joinDetails } from '../../domain/common/format';
import { useProjectState } from '../../hooks/useSession';
import { buildChangeLogReport } from '../../reports/logs/changeLogReport';
import { FilteredLogScreen } from '../../components/list/FilteredLogScreen';

const TARGET_TYPES = changeEntrySchema.shape.targetType.options;

export function ChangeLogScreen() {
  const params = useLocalSearchParams<{ targetType?: string; targetId?: string }>();
  const [{ targetType, targetId }, setScope] = useState<ChangeFilter>(() => {
    const initialType = TARGET_TYPES.find((type) => type === params.targetType);
    return initialType ? { targetType: initialType, targetId: params.targetId || undefined } : {};
  });
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());
  const allEntries = useProjectState((state) => state.changeEntries);
  const targetName = useProjectState(
    (state) => targetType && targetId && (getTargetName(state, targetType, targetId) ?? 'deleted item'),
  );
  const { showPrintMenu } = usePrintReport();
  const entries = filterChanges(allEntries, { targetType, targetId, query: deferredQuery });
  const filterDescription = joinDetails(
    targetType && CHANGE_TARGET_LABELS[targetType],
    targetName,
    deferredQuery && `“${deferredQuery}”`,
  );

  const showFilterMenu = () =>
    showMenu('Show changes of', [
      { label: 'Everything', isSelected: !targetType, onSelect: () => setScope({}) },
      ...TARGET_TYPES.map((type) => ({
        label: CHANGE_TARGET_LABELS[type],
        isSelected: type === targetType && !targetId,
        onSelect: () => setScope({ targetType: type }),
      })),
    ]);

  return (
    <FilteredLogScreen
      title="Change Log"
      entryNoun="change"
      totalCount={allEntries.length}
      matchCount={entries.length}
      filterDescription={filterDescription}
      query={query}
      onChangeQuery={setQuery}
      onShowFilter={showFilterMenu}
      onClearFilter={() => setScope({})}
      onPrint={() => showPrintMenu('Change log', () => buildChangeLogReport(entries, filterDescription))}
      emptyState={
        <EmptyState
          icon="time-outline"
          title="No changes yet"
          message="Every edit to an I/O, a schema, a page or the datasheet is listed here, with a link to it."
        />
      }
    >
      <ChangeList entries={entries} scrollResetKey={filterDescription} />
    </FilteredLogScreen>
  );
}
