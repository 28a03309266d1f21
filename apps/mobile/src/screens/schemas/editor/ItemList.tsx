import { useDeferredValue, useState } from 'react';
import { useStore } from 'zustand';

import { EmptyState } from '../../../components/EmptyState';
import { GroupedList } from '../../../components/list/GroupedList';
import { Row } from '../../../components/Row';
import { SearchField } from '../../../components/form/TextField';
import { joinDetails } from '../../../domain/common/format';
import { describeItem, searchItems } from '../../../domain/schema/items';
import { activateItem } from './editorActions';
import { getItemIcon, getItemTypeLabel } from './itemPresentation';
import type { EditorProps } from './SchemaEditor';

/** Every item as a row that acts like a tap on the canvas. It also makes the schema usable with a screen reader. */
export function ItemList({ editor }: EditorProps) {
  const schema = useStore(editor.state, (state) => state.schema);
  const isConnecting = useStore(editor.state, (state) => state.mode === 'connect');
  const [query, setQuery] = useState('');
  const items = searchItems(schema, useDeferredValue(query), isConnecting);
  const chooseItem = (itemId: string) => {
    editor.closeSheet();
    activateItem(editor, itemId);
    editor.revealItems([itemId]);
  };
  return (
    <>
      <SearchField
        label="Search name, IP or cable"
        placeholder="Name, IP or cable"
        value={query}
        onChangeText={setQuery}
      />
      {items.length === 0 ? (
        <EmptyState
          icon={query ? 'search-outline' : 'list-outline'}
          title={query ? 'Nothing matches' : 'No items yet'}
          message={query ? 'Try fewer or other words.' : 'Blocks, zones and links are listed here.'}
        />
      ) : (
        <GroupedList
          scrollResetKey={query}
          data={items}
          keyExtractor={({ id }) => id}
          renderRow={(item) => (
            <Row
              icon={getItemIcon(item)}
              title={describeItem(schema, item)}
              subtitle={joinDetails(getItemTypeLabel(item), item.kind === 'block' && item.block.ip)}
              onPress={() => chooseItem(item.id)}
            />
          )}
        />
      )}
    </>
  );
}
