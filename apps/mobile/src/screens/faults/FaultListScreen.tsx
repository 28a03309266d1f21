import { router } from 'expo-router';
import { useDeferredValue, useState } from 'react';

import { openImport } from '../../components/actions/navigation';
import { Button, ButtonRow } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { GroupedList } from '../../components/list/GroupedList';
import { IconButton } from '../../components/IconButton';
import { showMenu } from '../../components/overlay/dialogs';
import { showToast } from '../../components/overlay/Toast';
import { Row } from '../../components/Row';
import { Screen, ScrollColumn } from '../../components/Screen';
import { SplitView } from '../../components/SplitView';
import { SearchField } from '../../components/form/TextField';
import { useExportList } from '../../components/actions/useExportList';
import { usePrintReport } from '../../components/actions/usePrintReport';
import { createDeleteTransaction, createSaveTransaction } from '../../domain/alarms/definitionEdits';
import { describeConditions } from '../../domain/alarms/describeAlarms';
import { searchAlarms } from '../../domain/alarms/eventLists';
import {
  ALARM_SEVERITY_LABELS,
  type AlarmDefinition,
  type AlarmDefinitionFields,
} from '../../domain/alarms/types';
import { formatCount, joinDetails } from '../../domain/common/format';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useProjectState, useSession } from '../../hooks/useSession';
import { buildFaultListReport } from '../../reports/faults/faultListReport';
import { DefinitionDetail } from './DefinitionDetail';
import { DefinitionSheet } from './DefinitionSheet';
import { SeverityIcon } from './SeverityIcon';

export function FaultListScreen() {
  const { store } = useSession();
  const isTablet = useIsTablet();
  const { showPrintMenu } = usePrintReport();
  const { showExportMenu } = useExportList();
  const definitions = useProjectState((state) => state.alarmDefinitions);
  const [query, setQuery] = useState('');
  const [selectedId, setSelectedId] = useState<string>();
  const [editor, setEditor] = useState<{ definition?: AlarmDefinition }>();
  const matches = searchAlarms(definitions, useDeferredValue(query));
  const selected = matches.find(({ id }) => id === selectedId) ?? matches[0];
  const edited = editor?.definition;
  const isEmpty = definitions.length === 0;

  const saveDefinition = (fields: AlarmDefinitionFields, existingId?: string) => {
    const id = existingId ?? store.context.generateId();
    const previous = store.getState().alarmDefinitions.find((definition) => definition.id === id);
    const transaction = createSaveTransaction(store.context, { ...fields, id }, previous);
    if (transaction) store.commitTransaction(transaction);
    setEditor(undefined);
    setSelectedId(id);
    if (!existingId) showToast('Fault added');
  };
  const deleteDefinition = (definition: AlarmDefinition) => {
    store.commitTransaction(createDeleteTransaction(store.context, definition));
    setEditor(undefined);
    showToast('Fault deleted', { label: 'Undo', onPress: () => saveDefinition(definition, definition.id) });
  };
  const showTransferMenu = () =>
    showMenu('Fault List', [
      {
        label: 'Import',
        description: 'XLSX, CSV or alarm XML',
        icon: 'download-outline',
        onSelect: () => openImport('faults'),
      },
      {
        label: 'Export',
        description: 'XLSX or CSV',
        icon: 'share-outline',
        disabled: isEmpty,
        onSelect: () => showExportMenu({ type: 'faults', definitions }),
      },
    ]);

  const list = (
    <>
      <SearchField label="Search text or tag" value={query} onChangeText={setQuery} />
      <GroupedList
        scrollResetKey={query}
        data={matches}
        keyExtractor={({ id }) => id}
        ListEmptyComponent={
          <EmptyState icon="search" title="No faults match" message="Try fewer or other words." />
        }
        renderRow={(definition) => (
          <Row
            hasChevron={!isTablet}
            title={definition.text}
            subtitle={joinDetails(ALARM_SEVERITY_LABELS[definition.severity], describeConditions(definition))}
            leading={<SeverityIcon severity={definition.severity} />}
            isSelected={isTablet && definition === selected}
            onPress={() => (isTablet ? setSelectedId(definition.id) : setEditor({ definition }))}
          />
        )}
      />
    </>
  );
  const listButtons = (
    <ButtonRow>
      <Button isStretched label="Live faults" onPress={() => router.navigate('/live/faults')} />
      <Button isStretched variant="primary" icon="add" label="Add fault" onPress={() => setEditor({})} />
    </ButtonRow>
  );

  return (
    <Screen
      title="Fault List"
      subtitle={isEmpty ? undefined : formatCount(definitions.length, 'fault')}
      backHref="/project"
      layout={isEmpty ? 'scroll' : 'fill'}
      actions={
        <>
          <IconButton
            icon="print-outline"
            label="Print fault list"
            disabled={isEmpty}
            onPress={() => showPrintMenu('Fault list', () => buildFaultListReport(definitions))}
          />
          <IconButton icon="ellipsis-horizontal" label="Import and export" onPress={showTransferMenu} />
        </>
      }
      footer={!isEmpty && !isTablet && listButtons}
    >
      {isEmpty && (
        <EmptyState
          icon="warning-outline"
          title="No faults defined yet"
          message="Define a bit that signals a fault, or limits for an analog value. Ferrule watches them whenever it is connected."
        >
          <Button variant="primary" icon="add" label="Add fault" onPress={() => setEditor({})} />
          <Button icon="download-outline" label="Import a fault list" onPress={() => openImport('faults')} />
        </EmptyState>
      )}
      {!isEmpty && !isTablet && list}
      {!isEmpty && isTablet && (
        <SplitView sidebar={list} sidebarFooter={listButtons}>
          <ScrollColumn>
            {selected && (
              <DefinitionDetail
                definition={selected}
                onEdit={() => setEditor({ definition: selected })}
                onDelete={() => deleteDefinition(selected)}
              />
            )}
          </ScrollColumn>
        </SplitView>
      )}
      {editor && (
        <DefinitionSheet
          initialFields={edited ?? {}}
          onSave={(fields) => saveDefinition(fields, edited?.id)}
          onDuplicate={edited && saveDefinition}
          onDelete={edited && (() => deleteDefinition(edited))}
          onClose={() => setEditor(undefined)}
        />
      )}
    </Screen>
  );
}
