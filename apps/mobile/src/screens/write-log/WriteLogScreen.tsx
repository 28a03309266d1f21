import { router } from 'expo-router';
import { useDeferredValue, useState } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { GroupedList } from '../../components/list/GroupedList';
import { showMenu } from '../../components/overlay/dialogs';
import { usePrintReport } from '../../components/actions/usePrintReport';
import { joinDetails } from '../../domain/common/format';
import { createTextMatcher } from '../../domain/common/textSearch';
import { WRITE_OUTCOMES, writeLogEntrySchema, type WriteLogEntry } from '../../domain/tags/records';
import { useProjectState } from '../../hooks/useSession';
import { buildWriteLogReport } from '../../reports/logs/writeLogReport';
import { FilteredLogScreen } from '../../components/list/FilteredLogScreen';
import { WriteLogRow } from './WriteLogRow';

export function WriteLogScreen() {
  const allEntries = useProjectState((state) => state.writeLogEntries);
  const { showPrintMenu } = usePrintReport();
  const [outcome, setOutcome] = useState<WriteLogEntry['outcome']>();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());
  const matchesQuery = createTextMatcher(deferredQuery);
  const entries = allEntries.filter(
    (entry) =>
      (outcome === undefined || entry.outcome === outcome) &&
      matchesQuery(`${entry.path} ${entry.oldValue} ${entry.newValue} ${entry.controller}`),
  );
  const filterDescription = joinDetails(
    outcome && WRITE_OUTCOMES[outcome].title,
    deferredQuery && `“${deferredQuery}”`,
  );

  const showFilterMenu = () =>
    showMenu('Show writes by outcome', [
      { label: 'Everything', isSelected: !outcome, onSelect: () => setOutcome(undefined) },
      ...writeLogEntrySchema.shape.outcome.options.map((option) => ({
        label: WRITE_OUTCOMES[option].title,
        isSelected: option === outcome,
        onSelect: () => setOutcome(option),
      })),
    ]);

  return (
    <FilteredLogScreen
      title="Write Log"
      entryNoun="write"
      totalCount={allEntries.length}
      matchCount={entries.length}
      filterDescription={filterDescription}
      query={query}
      onChangeQuery={setQuery}
      onShowFilter={showFilterMenu}
      onClearFilter={() => setOutcome(undefined)}
      onPrint={() => showPrintMenu('Write log', () => buildWriteLogReport(entries, filterDescription))}
      emptyState={
        <EmptyState
          icon="create-outline"
          title="No writes yet"
          message="Every value that you write to the controller is listed here, with the old value and the outcome."
        >
          <Button label="Open live tags" onPress={() => router.navigate('/live')} />
        </EmptyState>
      }
    >
      <GroupedList
        scrollResetKey={filterDescription}
        data={[...entries].reverse()}
        keyExtractor={(entry) => entry.id}
        renderRow={(entry) => <WriteLogRow entry={entry} />}
      />
    </FilteredLogScreen>
  );
}
