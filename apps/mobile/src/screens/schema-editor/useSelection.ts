import { useStore } from 'zustand';

import { formatCount } from '../../domain/common/format';
import { describeItem, listItems } from '../../domain/schema/items';
import { getItemTypeLabel } from './itemPresentation';
import type { SchemaEditor } from './SchemaEditor';

/** Returns the selected items with the `label` and `title` that head them. */
export function useSelection(editor: SchemaEditor) {
  const schema = useStore(editor.state, (state) => state.schema);
  const selectedIds = useStore(editor.state, (state) => state.selectedIds);
  const items = listItems(schema, selectedIds);
  const item = items.length === 1 ? items[0] : undefined;
  return {
    schema,
    selectedIds,
    items,
    label: item ? getItemTypeLabel(item) : 'Selection',
    title: item ? describeItem(schema, item) : formatCount(items.length, 'item'),
  };
}
