import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '../../../../components/Button';
import { Text } from '../../../../components/Text';
import { duplicateItems } from '../../../../domain/schema/edits/addItems';
import { groupBlocks, ungroupBlocks } from '../../../../domain/schema/edits/arrangeItems';
import { useIsTablet } from '../../../../hooks/useIsTablet';
import { spacing } from '../../../../theme';
import { deleteSelection } from '../editorActions';
import { ITEM_ICONS } from '../itemPresentation';
import type { EditorProps } from '../SchemaEditor';
import { useSelection } from '../useSelection';
import { Toolbar, ToolButton } from '../../../../components/editor/Toolbar';

/** The actions for the selected items. */
export function SelectionBar({ editor }: EditorProps) {
  const isTablet = useIsTablet();
  const { selectedIds, items, title } = useSelection(editor);
  const mode = useStore(editor.state, (state) => state.mode);
  if (items.length === 0) return null;
  if (mode === 'connect') {
    return (
      <Toolbar label="Connect" style={styles.connectBar}>
        <Text role="status" variant="caption" color="main" numberOfLines={3} style={styles.hint}>
          {`Tap a block, or add one below, to link it to ${title}`}
        </Text>
        <Button variant="primary" label="Done" onPress={() => editor.selectItems([])} />
      </Toolbar>
    );
  }

  const groupIds = items.flatMap((item) => (item.kind === 'block' ? [item.block.groupId] : []));
  const isOneGroup = groupIds[0] !== undefined && groupIds.every((groupId) => groupId === groupIds[0]);
  const isMultiSelect = mode === 'multiSelect';
  return (
    <>
      {isMultiSelect && (
        <Toolbar label="Selection" style={styles.countBar}>
          <Text role="status" variant="caption" color="main">
            {`${items.length} selected. Tap to add or remove.`}
          </Text>
        </Toolbar>
      )}
      <Toolbar label={`Selected: ${title}`}>
        {!isTablet && (
          <ToolButton
            icon="create-outline"
            label="Edit"
            onPress={() => editor.openSheet({ kind: 'inspector' })}
          />
        )}
        {!isMultiSelect && groupIds.length === 1 && (
          <ToolButton icon={ITEM_ICONS.link} label="Connect" onPress={() => editor.setMode('connect')} />
        )}
        {!isMultiSelect && (
          <ToolButton
            icon="checkmark-done-outline"
            label="Select"
            accessibilityLabel="Select more"
            onPress={() => editor.setMode('multiSelect')}
          />
        )}
        {isMultiSelect && isOneGroup && (
          <ToolButton
            icon="unlink-outline"
            label="Ungroup"
            onPress={() => editor.applyEdit((current) => ungroupBlocks(current, selectedIds))}
          />
        )}
        {groupIds.length > 1 && !isOneGroup && (
          <ToolButton
            icon="link-outline"
            label="Group"
            onPress={() => editor.applyEdit((current, context) => groupBlocks(current, context, selectedIds))}
          />
        )}
        {items.some(({ kind }) => kind !== 'link') && (
          <ToolButton
            icon="copy-outline"
            label="Duplicate"
            onPress={() =>
              editor.insertItems((current, context) => duplicateItems(current, context, selectedIds))
            }
          />
        )}
        <ToolButton
          icon="trash-outline"
          label="Delete"
          color="error"
          onPress={() => deleteSelection(editor)}
        />
        {isMultiSelect && (
          <ToolButton icon="checkmark-circle" label="Done" onPress={() => editor.selectItems([])} />
        )}
      </Toolbar>
    </>
  );
}

const styles = StyleSheet.create({
  countBar: { alignSelf: 'center', paddingHorizontal: spacing.md, pointerEvents: 'none' },
  connectBar: { gap: spacing.sm, padding: spacing.xs, paddingLeft: spacing.md },
  hint: { flex: 1 },
});
