import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { DeferredContent } from '../../../../components/DeferredContent';
import { IconButton } from '../../../../components/IconButton';
import { ScrollColumn } from '../../../../components/Screen';
import { Text } from '../../../../components/Text';
import { ItemList } from '../ItemList';
import type { EditorProps } from '../SchemaEditor';
import { useSelection } from '../useSelection';
import { Inspector } from './Inspector';

/** The tablet's sidebar: the inspector, or the item list while there is an item to choose. */
export function InspectorSidebar({ editor }: EditorProps) {
  const { items, label, title } = useSelection(editor);
  const isConnecting = useStore(editor.state, (state) => state.mode === 'connect');
  if (items.length === 0 || isConnecting)
    return (
      <DeferredContent>
        <ItemList editor={editor} />
      </DeferredContent>
    );
  return (
    <>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text variant="label">{label}</Text>
          <Text role="heading" variant="headline" numberOfLines={3}>
            {title}
          </Text>
        </View>
        <IconButton icon="close" color="muted" label="Deselect" onPress={() => editor.selectItems([])} />
      </View>
      <ScrollColumn>
        <Inspector editor={editor} />
      </ScrollColumn>
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  titles: { flex: 1, minWidth: 0 },
});
