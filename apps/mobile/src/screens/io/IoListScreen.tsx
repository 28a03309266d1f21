import { router } from 'expo-router';
import { useDeferredValue, useEffect, useMemo, useState } from 'react';

import { openImport } from '../../components/actions/navigation';
import { Button, ButtonRow } from '../../components/Button';
import { EmptyState, LoadingState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ChangedOutputsNotice } from '../../components/io/ChangedOutputs';
import { IoFilterSheet } from '../../components/io/IoFilterSheet';
import { ConnectionStrip } from '../../components/live/ConnectionStrip';
import { showMenu } from '../../components/overlay/dialogs';
import { showToast } from '../../components/overlay/Toast';
import { Screen, ScrollColumn } from '../../components/Screen';
import { SplitView } from '../../components/SplitView';
import { useExportList } from '../../components/actions/useExportList';
import { formatCount, formatInteger } from '../../domain/common/format';
import { filterPoints } from '../../domain/io/pointQuery';
import { sortPoints } from '../../domain/io/sortPoints';
import { countIoStatuses } from '../../domain/io/statusCounts';
import type { IoPoint } from '../../domain/io/types';
import { useBackButton } from '../../hooks/useBackButton';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useSession } from '../../hooks/useSession';
import { AddPointSheet } from './AddPointSheet';
import { IoDetailPane } from './IoDetailPane';
import { IoPointList } from './IoPointList';
import { IoQueryBar } from './IoQueryBar';
import { IoReportSheet } from './IoReportSheet';
import { getLastQuery, setLastQuery } from './queryCache';
import { SelectionActions } from './SelectionActions';
import { useListedPoints } from './useListedPoints';
import { useMissingPaths } from './useMissingPaths';
import { usePointActions } from './usePointActions';

function describeList(allPoints: readonly IoPoint[], filteredCount: number): string | undefined {
  if (allPoints.length === 0) return undefined;
  const total = formatInteger(allPoints.length);
  return filteredCount < allPoints.length
    ? `${formatInteger(filteredCount)} of ${total} shown`
    : `${formatInteger(countIoStatuses(allPoints).checked)} of ${total} checked`;
}

function toggleId(ids: ReadonlySet<string> | undefined, id: string): Set<string> {
  const nextIds = new Set(ids);
  if (!nextIds.delete(id)) nextIds.add(id);
  return nextIds;
}

export function IoListScreen() {
  const { store } = useSession();
  const isTablet = useIsTablet();
  const { showExportMenu } = useExportList();
  const { openLoopCheck } = usePointActions();
  const missingPaths = useMissingPaths();
  const [query, setQuery] = useState(() => getLastQuery(store));
  useEffect(() => setLastQuery(store, query), [store, query]);
  const [openSheet, setOpenSheet] = useState<'add' | 'filter' | 'report'>();
  const [detailPointId, setDetailPointId] = useState<string>();
  /** Undefined outside the selection mode. */
  const [selection, setSelection] = useState<ReadonlySet<string>>();

  const { allPoints, isLoading } = useListedPoints();
  const listQuery = useDeferredValue(query);
  const sortedPoints = useMemo(
    () => sortPoints(allPoints, listQuery.sortField),
    [allPoints, listQuery.sortField],
  );
  const filteredPoints = useMemo(
    () => filterPoints(sortedPoints, listQuery, missingPaths),
    [sortedPoints, listQuery, missingPaths],
  );
  // A bulk action never affects a point that the filter hides.
  const selectedIds = selection && filteredPoints.filter(({ id }) => selection.has(id)).map(({ id }) => id);
  const isAllSelected = selectedIds?.length === filteredPoints.length;

  const closeSheet = () => setOpenSheet(undefined);
  const endSelection = () => setSelection(undefined);
  useBackButton(endSelection, selection !== undefined);
  const togglePoint = (pointId: string) => setSelection((ids) => toggleId(ids, pointId));
  const openPoint = (pointId: string) =>
    isTablet
      ? setDetailPointId(pointId)
      : router.navigate({ pathname: '/project/io/[pointId]', params: { pointId } });
  const showListMenu = () =>
    showMenu('I/O List', [
      { label: 'Import', icon: 'download-outline', onSelect: () => openImport('io') },
      allPoints.length > 0 && {
        label: 'Export',
        icon: 'share-outline',
        onSelect: () => showExportMenu({ type: 'io', points: sortedPoints }),
      },
      filteredPoints.length < allPoints.length && {
        label: `Export the ${formatCount(filteredPoints.length, 'point')} shown`,
        icon: 'funnel-outline',
        onSelect: () => showExportMenu({ type: 'io', points: filteredPoints }),
      },
    ]);

  const list = (
    <>
      <IoQueryBar query={query} onChange={setQuery} onOpenFilter={() => setOpenSheet('filter')} />
      <IoPointList
        allPoints={allPoints}
        filteredPoints={filteredPoints}
        missingPaths={missingPaths}
        query={listQuery}
        isSelecting={selection !== undefined}
        isPointSelected={(pointId) => selection?.has(pointId) ?? (isTablet && pointId === detailPointId)}
        onChangeQuery={setQuery}
        onPressPoint={selection ? togglePoint : openPoint}
        onLongPressPoint={togglePoint}
      />
      {selectedIds ? (
        <SelectionActions pointIds={selectedIds} onDone={endSelection} />
      ) : (
        <ButtonRow>
          <Button
            label="Select"
            disabled={filteredPoints.length === 0}
            onPress={() => setSelection(new Set())}
          />
          <Button
            isStretched
            variant="primary"
            icon="checkmark-done"
            label="Loop check"
            disabled={filteredPoints.length === 0}
            onPress={() => openLoopCheck()}
          />
        </ButtonRow>
      )}
    </>
  );

  return (
    <Screen
      title={selectedIds ? `${formatInteger(selectedIds.length)} selected` : 'I/O List'}
      subtitle={describeList(allPoints, filteredPoints.length)}
      backHref="/project"
      layout="fill"
      footer={allPoints.length > 0 && <ConnectionStrip />}
      actions={
        selection ? (
          <>
            <Button
              label={isAllSelected ? 'None' : 'All'}
              accessibilityLabel={isAllSelected ? 'Select none' : 'Select all'}
              onPress={() => setSelection(new Set(isAllSelected ? [] : filteredPoints.map(({ id }) => id)))}
            />
            <IconButton icon="close" label="End selection" onPress={endSelection} />
          </>
        ) : (
          <>
            <IconButton icon="add" label="Add point" onPress={() => setOpenSheet('add')} />
            <IconButton
              icon="print-outline"
              label="Print I/O report"
              disabled={allPoints.length === 0}
              onPress={() => setOpenSheet('report')}
            />
            <IconButton icon="ellipsis-horizontal" label="Import and export" onPress={showListMenu} />
          </>
        )
      }
    >
      <ChangedOutputsNotice />
      {isLoading && <LoadingState label="Loading the list…" />}
      {!isLoading && allPoints.length === 0 && (
        <ScrollColumn>
          <EmptyState
            icon="list"
            title="No I/Os yet"
            message="Import the plant's list from Excel, CSV or Studio 5000, or add points by hand."
          >
            <Button
              variant="primary"
              icon="download-outline"
              label="Import an I/O list"
              onPress={() => openImport('io')}
            />
            <Button icon="add" label="Add a point" onPress={() => setOpenSheet('add')} />
          </EmptyState>
        </ScrollColumn>
      )}
      {allPoints.length > 0 &&
        (isTablet ? (
          <SplitView sidebar={list}>
            <IoDetailPane pointId={detailPointId} />
          </SplitView>
        ) : (
          list
        ))}
      {openSheet === 'add' && (
        <AddPointSheet
          query={query}
          onAdded={({ id, tag }) =>
            showToast(`${tag} added`, { label: 'Open', onPress: () => openPoint(id) })
          }
          onClose={closeSheet}
        />
      )}
      {openSheet === 'filter' && <IoFilterSheet query={query} onApply={setQuery} onClose={closeSheet} />}
      {openSheet === 'report' && (
        <IoReportSheet query={listQuery} filteredPoints={filteredPoints} onClose={closeSheet} />
      )}
    </Screen>
  );
}
