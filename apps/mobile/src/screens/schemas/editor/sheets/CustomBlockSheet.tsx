import { useStore } from 'zustand';

import { Button } from '../../../../components/Button';
import { Sheet } from '../../../../components/overlay/Sheet';
import { TextField } from '../../../../components/form/TextField';
import { blockFormSchema } from '../../../../domain/schema/blockForm';
import { suggestBlockName } from '../../../../domain/schema/edits/addItems';
import { MAX_PORT_COUNT } from '../../../../domain/schema/types';
import { useForm } from '../../../../hooks/useForm';
import { insertBlock } from '../editorActions';
import type { EditorProps } from '../SchemaEditor';

export function CustomBlockSheet({ editor }: EditorProps) {
  const schema = useStore(editor.state, (state) => state.schema);
  const form = useForm(blockFormSchema, { name: suggestBlockName(schema, 'custom'), ports: '2' });
  const submitBlock = () =>
    form.submitForm((fields) => {
      editor.closeSheet();
      void insertBlock(editor, { type: 'custom', ...fields });
    });
  return (
    <Sheet
      title="Custom block"
      isDirty={form.isDirty}
      onClose={() => editor.closeSheet()}
      footer={<Button variant="primary" label="Add block" onPress={submitBlock} />}
    >
      <TextField
        autoFocus
        selectTextOnFocus
        label="Name"
        autoCapitalize="sentences"
        returnKeyType="done"
        onSubmitEditing={submitBlock}
        {...form.bindField('name')}
      />
      <TextField
        selectTextOnFocus
        label="Ports"
        hint={`1 to ${MAX_PORT_COUNT}`}
        keyboardType="number-pad"
        onSubmitEditing={submitBlock}
        {...form.bindField('ports')}
      />
    </Sheet>
  );
}
