import { SegmentedField } from '../../../../components/form/SegmentedField';
import { parseLabel } from '../../../../domain/schema/blockForm';
import { updateLink } from '../../../../domain/schema/edits/updateItems';
import { MEDIUM_LABELS, type Link, type Topology } from '../../../../domain/schema/types';
import type { EditorProps } from '../SchemaEditor';
import { InspectorField } from './InspectorField';
import { PortPicker } from './PortPicker';

export const MEDIUM_OPTIONS = (['copper', 'fibre'] as const).map((value) => ({
  value,
  label: MEDIUM_LABELS[value],
}));

interface LinkInspectorProps extends EditorProps {
  topology: Topology;
  link: Link;
}

export function LinkInspector({ editor, topology, link }: LinkInspectorProps) {
  const saveFields = (fields: Parameters<typeof updateLink>[2]) =>
    editor.applyEdit((schema) => updateLink(schema, link.id, fields));
  // The link's own ports count as free.
  const otherTopology = { blocks: topology.blocks, links: topology.links.filter(({ id }) => id !== link.id) };
  return (
    <>
      <InspectorField
        isWrapping
        label="Cable label"
        autoCapitalize="characters"
        value={link.label}
        parseText={parseLabel}
        onSave={(label) => saveFields({ label })}
      />
      <SegmentedField
        label="Medium"
        options={MEDIUM_OPTIONS}
        value={link.medium}
        onChange={(medium) => saveFields({ medium })}
      />
      <PortPicker
        topology={otherTopology}
        blockId={link.fromBlock}
        value={link.fromPort}
        onChange={(fromPort) => saveFields({ fromPort })}
      />
      <PortPicker
        topology={otherTopology}
        blockId={link.toBlock}
        value={link.toPort}
        onChange={(toPort) => saveFields({ toPort })}
      />
    </>
  );
}
