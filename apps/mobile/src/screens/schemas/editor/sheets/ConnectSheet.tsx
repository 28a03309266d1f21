import { useState } from 'react';
import { useStore } from 'zustand';

import { Button } from '../../../../components/Button';
import { Sheet } from '../../../../components/overlay/Sheet';
import { SegmentedField } from '../../../../components/form/SegmentedField';
import { TextField } from '../../../../components/form/TextField';
import { MAX_NAME_LENGTH } from '../../../../domain/project/types';
import { addLink, suggestMedium } from '../../../../domain/schema/edits/addItems';
import { getBlock, listFreePorts } from '../../../../domain/schema/items';
import { MEDIUM_OPTIONS } from '../inspector/LinkInspector';
import { PortPicker } from '../inspector/PortPicker';
import type { EditorProps, EditorSheet } from '../SchemaEditor';

interface ConnectSheetProps extends EditorProps {
  request: Extract<EditorSheet, { kind: 'connect' }>;
}

/** Starts with the first free port of each block, so that one tap completes the link. */
export function ConnectSheet({ editor, request }: ConnectSheetProps) {
  const { fromBlock, toBlock } = request;
  const schema = useStore(editor.state, (state) => state.schema);
  const [fromPort, setFromPort] = useState(
    () => request.fromPort ?? listFreePorts(schema, fromBlock)[0] ?? 1,
  );
  const [toPort, setToPort] = useState(() => listFreePorts(schema, toBlock)[0] ?? 1);
  const [medium, setMedium] = useState(() => suggestMedium(schema, [fromBlock, toBlock]));
  const [label, setLabel] = useState('');
  const saveLink = () => {
    editor.closeSheet();
    const fields = { fromBlock, fromPort, toBlock, toPort, medium, label: label.trim() };
    editor.applyEdit((current, context) => addLink(current, context, fields));
  };
  return (
    <Sheet
      label="New link"
      title={`${getBlock(schema, fromBlock).name} – ${getBlock(schema, toBlock).name}`}
      isDirty={label !== ''}
      onClose={() => editor.closeSheet()}
      footer={<Button variant="primary" label="Add link" onPress={saveLink} />}
    >
      <PortPicker topology={schema} blockId={fromBlock} value={fromPort} onChange={setFromPort} />
      <PortPicker topology={schema} blockId={toBlock} value={toPort} onChange={setToPort} />
      <TextField
        label="Cable label"
        placeholder="Optional"
        autoCapitalize="characters"
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="done"
        value={label}
        onChangeText={setLabel}
      />
      <SegmentedField label="Medium" options={MEDIUM_OPTIONS} value={medium} onChange={setMedium} />
    </Sheet>
  );
}
