import { useRef } from 'react';
import type { TextInput } from 'react-native';

import { Button, ButtonRow } from '../../components/Button';
import { confirmAction } from '../../components/overlay/dialogs';
import { presentOverlay } from '../../components/overlay/Portal';
import { Sheet } from '../../components/overlay/Sheet';
import { TextField } from '../../components/form/TextField';
import { datasheetRowFormSchema, type DatasheetEdit } from '../../domain/documents/datasheet';
import type { DatasheetRow } from '../../domain/documents/types';
import { useForm } from '../../hooks/useForm';

interface RowPromptOptions {
  sectionName: string;
  row: DatasheetRow;
  isNew: boolean;
}

interface RowSheetProps extends RowPromptOptions {
  onClose: (edit: DatasheetEdit | undefined) => void;
}

function RowSheet({ sectionName, row, isNew, onClose }: RowSheetProps) {
  const form = useForm(datasheetRowFormSchema, { label: row.label, value: row.value });
  const valueInputRef = useRef<TextInput>(null);
  const submitRow = () =>
    form.submitForm((fields) => onClose({ type: 'putRow', row: { ...row, ...fields } }));
  const deleteRow = async () => {
    const isConfirmed = await confirmAction({
      title: `Delete “${row.label}”?`,
      message: 'The row is removed from the datasheet. Its value stays in the change log.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) onClose({ type: 'deleteRow', row });
  };
  return (
    <Sheet
      label={sectionName}
      title={isNew ? 'New row' : 'Edit row'}
      isDirty={form.isDirty}
      onClose={() => onClose(undefined)}
      footer={
        <ButtonRow>
          {!isNew && <Button isStretched variant="danger" label="Delete" onPress={deleteRow} />}
          <Button isStretched variant="primary" label="Save" onPress={submitRow} />
        </ButtonRow>
      }
    >
      <TextField
        label="Label"
        autoFocus={row.label === ''}
        autoCapitalize="sentences"
        returnKeyType="next"
        onSubmitEditing={() => valueInputRef.current?.focus()}
        {...form.bindField('label')}
      />
      <TextField
        multiline
        ref={valueInputRef}
        label="Value"
        autoFocus={row.label !== ''}
        {...form.bindField('value')}
      />
    </Sheet>
  );
}

/** Resolves with the edit that the user chose, or with undefined if they cancel. */
export function promptForRow(options: RowPromptOptions): Promise<DatasheetEdit | undefined> {
  return presentOverlay((close) => <RowSheet {...options} onClose={close} />);
}
