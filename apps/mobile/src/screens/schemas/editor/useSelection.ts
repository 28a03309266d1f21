import { useStore } from 'zustand';

import { formatCount, joinDetails } from '../../../domain/common/format';
import { describeItem, listItems } from '../../../domain/schema/items';
import { getItemTypeLabel } from './itemPresentation';
import type { SchemaEditor } from './SchemaEditor';
import { useWarnings } from './useWarnings';

/** Returns the selected items with the `label` and `title` that head them. */
export function useSelection(editor: SchemaEditor) {
  const schema = useStore(editor.state, (state) => state.schema);
  const selectedIds = useStore(editor.state, (state) => state.selectedIds);
  const items = listItems(schema, selectedIds);
  const item = items.length === 1 ? items[0] : undefined;
  const warnings = useWarnings(editor).filter(({ itemIds }) => item && itemIds.includes(item.id));
  return {
    warnings,
    schema,
    selectedIds,
    items,
    label: item
      ? joinDetails(getItemTypeLabel(item), warnings.length > 0 && formatCount(warnings.length, 'warning'))
      : 'Selection',
    title: item ? describeItem(schema, item) : formatCount(items.length, 'item'),
  };
}
