import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { LiveScreen } from '../../components/live/LiveScreen';
import { useExportList } from '../../components/actions/useExportList';
import { usePrintReport } from '../../components/actions/usePrintReport';
import { describeHistoryFilter, EMPTY_HISTORY_FILTER, filterHistory } from '../../domain/alarms/eventLists';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useSession } from '../../hooks/useSession';
import { createFaultHistoryTable } from '../../import-export/export/faultHistoryTable';
import { buildFaultEventsReport } from '../../reports/faults/faultEventsReport';
import { spacing } from '../../theme';
import { ActiveHeader } from './ActiveHeader';
import { CoverageNotice, openFaultList } from './CoverageNotice';
import { EventList } from './EventList';
import { createEventItems, createHistoryItems } from './eventListItems';
import { EventSheet } from './EventSheet';
import { HistoryFilterSheet } from './HistoryFilterSheet';
import { HistoryHeader } from './HistoryHeader';
import { useAlarmView } from './useAlarmView';

/** The list lays out all of its items again for each new event, so it receives the history in pages. */
const HISTORY_PAGE_SIZE = 200;

export function LiveFaultsScreen() {
  const { store } = useSession();
  const isTablet = useIsTablet();
  const { showPrintMenu } = usePrintReport();
  const { showTableExportMenu } = useExportList();
  const { events, active, history, unacknowledgedIds, coverage } = useAlarmView();
  const [draftFilter, setFilter] = useState(EMPTY_HISTORY_FILTER);
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const [selectedId, setSelectedId] = useState<string>();
  const [rowLimit, setRowLimit] = useState(HISTORY_PAGE_SIZE);
  const filter = useDeferredValue(draftFilter);
  const matches = useMemo(() => filterHistory(history, filter), [history, filter]);
  const activeItems = useMemo(() => createEventItems(active), [active]);
  const historyItems = useMemo(() => createHistoryItems(matches.slice(0, rowLimit)), [matches, rowLimit]);
  const allItems = useMemo(() => activeItems.concat(historyItems), [activeItems, historyItems]);
  const selectedEvent = events.find(({ id }) => id === selectedId);
  const isEmpty = coverage.definitionCount === 0 && events.length === 0;

  const printFaults = () => {
    const { project, alarmDefinitions: definitions } = store.getState();
    showPrintMenu('Active faults and history', () =>
      buildFaultEventsReport({ project, definitions, coverage, active, history: matches, filter }),
    );
  };

  const extendHistory = () => setRowLimit(Math.min(rowLimit, matches.length) + HISTORY_PAGE_SIZE);
  const listProps = { coverage, onSelect: setSelectedId };
  const activeHeader = (
    <ActiveHeader activeCount={active.length} unacknowledgedIds={unacknowledgedIds} coverage={coverage} />
  );
  const historyHeader = (
    <HistoryHeader
      matchCount={matches.length}
      totalCount={history.length}
      filterText={describeHistoryFilter(filter)}
      onEditFilter={() => setIsFilterOpen(true)}
      onResetFilter={() => setFilter(EMPTY_HISTORY_FILTER)}
      onExport={() => showTableExportMenu(createFaultHistoryTable(matches))}
    />
  );

  return (
    <LiveScreen
      href="/live/faults"
      layout={isEmpty ? 'scroll' : 'fill'}
      toolbar={!isEmpty && <CoverageNotice coverage={coverage} />}
      actions={
        <>
          <IconButton icon="create-outline" label="Edit the Fault List" onPress={openFaultList} />
          <IconButton icon="print-outline" label="Print faults" disabled={isEmpty} onPress={printFaults} />
        </>
      }
    >
      {isEmpty && (
        <EmptyState
          icon="eye-off-outline"
          title="Not monitored"
          message="The Fault List is empty. Add or import the faults that Ferrule should watch."
        >
          <Button variant="primary" label="Open the Fault List" onPress={openFaultList} />
        </EmptyState>
      )}
      {!isEmpty && !isTablet && (
        <EventList
          {...listProps}
          items={allItems}
          header={activeHeader}
          historyHeader={historyHeader}
          onEndReached={extendHistory}
        />
      )}
      {!isEmpty && isTablet && (
        <View style={styles.columns}>
          <EventList {...listProps} items={activeItems} header={activeHeader} />
          <EventList
            {...listProps}
            items={historyItems}
            historyHeader={historyHeader}
            onEndReached={extendHistory}
          />
        </View>
      )}
      {isFilterOpen && (
        <HistoryFilterSheet
          filter={draftFilter}
          matchCount={matches.length}
          onChange={setFilter}
          onClose={() => setIsFilterOpen(false)}
        />
      )}
      {selectedEvent && (
        <EventSheet
          event={selectedEvent}
          coverage={coverage}
          onShowHistory={() => {
            setFilter({
              ...EMPTY_HISTORY_FILTER,
              definition: { id: selectedEvent.defId, text: selectedEvent.text },
            });
            setSelectedId(undefined);
          }}
          onClose={() => setSelectedId(undefined)}
        />
      )}
    </LiveScreen>
  );
}

const styles = StyleSheet.create({ columns: { flex: 1, flexDirection: 'row', gap: spacing.xxl } });
