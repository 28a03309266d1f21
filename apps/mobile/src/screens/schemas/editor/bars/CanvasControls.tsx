import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Icon } from '../../../../components/Icon';
import { IconButton } from '../../../../components/IconButton';
import { ProgressBar } from '../../../../components/ProgressBar';
import { Text } from '../../../../components/Text';
import { Touchable } from '../../../../components/Touchable';
import { ZoomButtons } from '../../../../components/zoom/ZoomButtons';
import { formatCount } from '../../../../domain/common/format';
import { spacing, TOUCH_TARGET } from '../../../../theme';
import type { EditorProps } from '../SchemaEditor';
import { useEditorMenus } from '../useEditorMenus';
import { useWarnings } from '../useWarnings';
import { Toolbar } from '../../../../components/editor/Toolbar';

const ZOOM_STEP = 1.5;

function WarningButton({ editor }: EditorProps) {
  const warningCount = useWarnings(editor).length;
  if (warningCount === 0) return null;
  return (
    <Toolbar label="Warnings">
      <Touchable
        aria-label={formatCount(warningCount, 'warning')}
        onPress={() => editor.openSheet({ kind: 'warnings' })}
        style={styles.warningButton}
      >
        <Icon name="warning-outline" color="warning" />
        <Text variant="bodyStrong" color="warning">
          {warningCount}
        </Text>
      </Touchable>
    </Toolbar>
  );
}

function RoutingProgress({ editor }: EditorProps) {
  const progress = useStore(editor.routing.state, (state) => state.progress);
  if (progress === undefined) return null;
  return (
    <Toolbar label="Progress" style={styles.progress}>
      <Text variant="caption">Routing links…</Text>
      <ProgressBar label="Routing links" fraction={progress} />
    </Toolbar>
  );
}

interface CanvasControlsProps extends EditorProps {
  onZoom: (factor: number) => void;
  onFit: () => void;
}

export function CanvasControls({ editor, onZoom, onFit }: CanvasControlsProps) {
  const { showToolsMenu } = useEditorMenus(editor);
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <WarningButton editor={editor} />
        <Toolbar label="View" style={styles.viewBar}>
          <ZoomButtons step={ZOOM_STEP} onZoom={onZoom} onFit={onFit} />
          <IconButton icon="ellipsis-horizontal" label="Schema tools" onPress={showToolsMenu} />
        </Toolbar>
      </View>
      <RoutingProgress editor={editor} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    top: spacing.xs,
    left: spacing.md,
    right: spacing.md,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  row: { flexDirection: 'row', pointerEvents: 'box-none' },
  viewBar: { marginLeft: 'auto' },
  warningButton: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
  },
  progress: {
    alignSelf: 'flex-end',
    flexDirection: 'column',
    alignItems: 'stretch',
    gap: spacing.xs,
    padding: spacing.md,
    pointerEvents: 'none',
  },
});
