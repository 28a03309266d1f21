import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '../../../components/Button';
import { UndoRedoButtons } from '../../../components/editor/UndoRedoButtons';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { showMessage } from '../../../components/overlay/dialogs';
import { Screen } from '../../../components/Screen';
import { SplitView } from '../../../components/SplitView';
import { listItems } from '../../../domain/schema/items';
import type { NetworkSchema } from '../../../domain/schema/types';
import { useIsTablet } from '../../../hooks/useIsTablet';
import { useProjectState, useSession } from '../../../hooks/useSession';
import { spacing } from '../../../theme';
import { Palette } from './bars/Palette';
import { SelectionBar } from './bars/SelectionBar';
import { SchemaCanvas } from './canvas/SchemaCanvas';
import type { CanvasSize } from './canvas/viewport';
import { InspectorSidebar } from './inspector/InspectorSidebar';
import { SchemaEditor, type EditorProps } from './SchemaEditor';
import { EditorSheets } from './sheets/EditorSheets';
import { useEditorMenus } from './useEditorMenus';

function HeaderActions({ editor }: EditorProps) {
  const { showShareMenu } = useEditorMenus(editor);
  const canUndo = useStore(editor.state, ({ history }) => history.undoStack.length > 0);
  const canRedo = useStore(editor.state, ({ history }) => history.redoStack.length > 0);
  return (
    <>
      <UndoRedoButtons
        canUndo={canUndo}
        canRedo={canRedo}
        onUndo={() => editor.undoEdit()}
        onRedo={() => editor.redoEdit()}
      />
      <IconButton icon="share-outline" label="Print, export or import" onPress={showShareMenu} />
    </>
  );
}

function Workspace({ editor }: EditorProps) {
  const [size, setSize] = useState<CanvasSize>();
  const isEmpty = useStore(
    editor.state,
    ({ schema }) => schema.blocks.length + schema.zones.length + schema.images.length === 0,
  );
  return (
    <View
      style={styles.workspace}
      onLayout={({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height })}
    >
      {size && <SchemaCanvas key={size.width} editor={editor} size={size} />}
      {isEmpty && (
        <View style={[StyleSheet.absoluteFill, styles.hint]}>
          <EmptyState
            icon="git-network-outline"
            title="Add the first block"
            message="Choose one below. Then drag from port to port, or tap a block and choose Connect."
          />
        </View>
      )}
      <View style={styles.bars}>
        <SelectionBar editor={editor} />
        <Palette editor={editor} />
      </View>
    </View>
  );
}

function OpenSchema({ schema, itemId }: { schema: NetworkSchema; itemId?: string }) {
  const isTablet = useIsTablet();
  const { store } = useSession();
  const [editor] = useState(
    () => new SchemaEditor(store, schema, (message) => void showMessage('The schema is full', message)),
  );
  useEffect(() => editor.startEditing(), [editor]);
  useEffect(() => {
    if (!itemId) return;
    // Clearing the parameter lets a second jump to the same item run this effect again.
    router.setParams({ itemId: undefined });
    if (listItems(editor.getState().schema, [itemId]).length === 0) {
      void showMessage(
        'This item was deleted',
        'It is no longer in the schema. The change log shows when it was removed.',
      );
      return;
    }
    editor.selectItems([itemId]);
    editor.revealItems([itemId]);
  }, [editor, itemId]);

  const workspace = <Workspace editor={editor} />;
  return (
    <Screen
      title={schema.name}
      backHref="/schemas"
      layout={isTablet ? 'fill' : 'canvas'}
      actions={<HeaderActions editor={editor} />}
    >
      {isTablet ? (
        <SplitView sidebar={<InspectorSidebar editor={editor} />}>{workspace}</SplitView>
      ) : (
        workspace
      )}
      <EditorSheets editor={editor} />
    </Screen>
  );
}

export function SchemaEditorScreen() {
  const { schemaId, itemId } = useLocalSearchParams<{ schemaId: string; itemId?: string }>();
  const schema = useProjectState((state) => state.schemas.find(({ id }) => id === schemaId));
  if (schema) return <OpenSchema key={schema.id} schema={schema} itemId={itemId} />;
  return (
    <Screen title="Schema" backHref="/schemas">
      <EmptyState icon="trash-outline" title="This schema has been deleted">
        <Button variant="primary" label="Show all schemas" onPress={() => router.dismissTo('/schemas')} />
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  workspace: { flex: 1, justifyContent: 'flex-end' },
  hint: { padding: spacing.lg, pointerEvents: 'none' },
  bars: {
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    pointerEvents: 'box-none',
  },
});
