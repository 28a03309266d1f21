import { useDeferredValue } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Button } from '../../../../components/Button';
import { Notice } from '../../../../components/Notice';
import { formatCount } from '../../../../domain/common/format';
import { parseLabel } from '../../../../domain/schema/blockForm';
import { ungroupBlocks } from '../../../../domain/schema/edits/arrangeItems';
import { renameZone, setItemColour } from '../../../../domain/schema/edits/updateItems';
import { expandToGroups, listItems, type SchemaItem } from '../../../../domain/schema/items';
import { containsRectangle } from '../../../../domain/common/geometry';
import type { Zone } from '../../../../domain/schema/types';
import type { EditorProps } from '../SchemaEditor';
import { useSelection } from '../useSelection';
import { ArrangeControls } from './ArrangeControls';
import { BlockInspector } from './BlockInspector';
import { ColourPicker } from './ColourPicker';
import { InspectorField } from './InspectorField';
import { LinkInspector } from './LinkInspector';

function ZoneInspector({ editor, zone }: EditorProps & { zone: Zone }) {
  const selectContents = () => {
    const items = listItems(editor.getState().schema).filter(
      ({ bounds }) => bounds && containsRectangle(zone, bounds),
    );
    editor.closeSheet();
    editor.selectItems(items.map(({ id }) => id));
  };
  return (
    <>
      <InspectorField
        selectTextOnFocus
        label="Label"
        autoCapitalize="sentences"
        value={zone.label}
        parseText={parseLabel}
        onSave={(label) => editor.applyEdit((schema) => renameZone(schema, zone.id, label))}
      />
      <Button icon="checkmark-done-outline" label="Select with contents" onPress={selectContents} />
    </>
  );
}

function getItemColour(item: SchemaItem): string | undefined {
  if (item.kind === 'block') return item.block.colour;
  if (item.kind === 'link') return item.link.colour;
  return item.kind === 'zone' ? item.zone.colour : undefined;
}

function InspectorFields({ editor }: EditorProps) {
  const { schema, items, selectedIds, warnings } = useSelection(editor);
  const item = items.length === 1 ? items[0] : undefined;
  const colours = [...new Set(items.flatMap((selectedItem) => getItemColour(selectedItem) ?? []))];
  const groupSize = item ? expandToGroups(schema, selectedIds).length : 0;
  return (
    <>
      {item?.kind === 'block' && <BlockInspector key={item.id} editor={editor} block={item.block} />}
      {item?.kind === 'link' && (
        <LinkInspector key={item.id} editor={editor} topology={schema} link={item.link} />
      )}
      {item?.kind === 'zone' && <ZoneInspector key={item.id} editor={editor} zone={item.zone} />}
      {/* Below the fields, so that a new warning does not shift the one that is being tapped. */}
      {warnings.map(({ message }) => (
        <Notice key={message} tone="warning" title={message} />
      ))}
      {colours.length > 0 && (
        <ColourPicker
          value={colours.length === 1 ? colours[0] : undefined}
          onChange={(colour) => editor.applyEdit((current) => setItemColour(current, selectedIds, colour))}
        />
      )}
      <ArrangeControls editor={editor} items={items} />
      {groupSize > 1 && (
        <Button
          icon="unlink-outline"
          label={`Ungroup ${formatCount(groupSize, 'block')}`}
          onPress={() => editor.applyEdit((current) => ungroupBlocks(current, selectedIds))}
        />
      )}
    </>
  );
}

/** The fields of the selected items, for a sheet or the sidebar. They mount after the tap has been answered. */
export function Inspector({ editor }: EditorProps) {
  const { height } = useWindowDimensions();
  const { items } = useSelection(editor);
  const item = items.length === 1 ? items[0] : undefined;
  const blockId = item?.kind === 'block' ? item.id : '';
  const deferredBlockId = useDeferredValue(blockId, '');
  // Only a block has enough fields to delay a frame. They overflow a sheet, as this spacer does.
  return blockId && blockId !== deferredBlockId ? (
    <View style={{ height }} />
  ) : (
    <InspectorFields editor={editor} />
  );
}
