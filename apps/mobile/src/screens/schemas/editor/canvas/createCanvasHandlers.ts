import { showToast } from '../../../../components/overlay/Toast';
import type { Point } from '../../../../domain/common/geometry';
import { addLink } from '../../../../domain/schema/edits/addItems';
import { moveItems, resizeItem } from '../../../../domain/schema/edits/arrangeItems';
import { findBlockAt, findItemAt, findPortAt } from '../../../../domain/schema/hitTest';
import type { NetworkSchema } from '../../../../domain/schema/types';
import type { SystemService } from '../../../../services';
import { activateItem } from '../editorActions';
import type { SchemaEditor } from '../SchemaEditor';
import { PORT_HIT_RADIUS, type Drag } from './dragTargets';

/** In canvas points. */
const TAP_TOLERANCE = 20;

/** The JavaScript side of the canvas gestures. Points are in drawing units. */
export interface CanvasHandlers {
  handleTap: (point: Point, scale: number) => void;
  handleLongPress: (point: Point, scale: number) => void;
  handleDragUpdate: (drag: Drag) => void;
  handleDrop: (drag: Drag, scale: number) => void;
  handleDragCancel: () => void;
}

function dropLink(editor: SchemaEditor, { start, current }: Drag, scale: number): void {
  const { schema } = editor.getState();
  const tolerance = Math.max(PORT_HIT_RADIUS, TAP_TOLERANCE / scale);
  const source = findPortAt(schema, start, 1);
  const toBlock = findBlockAt(schema, current, tolerance);
  // Inside a block, only a drop close to a port means that port.
  const target = findPortAt(schema, current, findBlockAt(schema, current, 0) ? PORT_HIT_RADIUS : tolerance);
  if (!source) return;
  const from = { fromBlock: source.blockId, fromPort: source.port };
  if (!toBlock || (target?.blockId ?? toBlock) === source.blockId)
    showToast('To draw a link, drop it on another block.');
  else if (!target) editor.openSheet({ kind: 'connect', ...from, toBlock });
  else
    editor.applyEdit((stored, context) =>
      addLink(stored, context, { ...from, toBlock: target.blockId, toPort: target.port }),
    );
}

export function createCanvasHandlers(editor: SchemaEditor, system: SystemService): CanvasHandlers {
  let latestDrag: Drag | undefined;
  let previewText: string | undefined;

  const findItem = (point: Point, scale: number) =>
    findItemAt(
      editor.getState().schema,
      editor.routing.state.getState().routes,
      point,
      TAP_TOLERANCE / scale,
    );

  const createDragEdit = (schema: NetworkSchema, { kind, start, current }: Drag) => {
    const { selectedIds, isSnapEnabled } = editor.getState();
    const offset = { x: current.x - start.x, y: current.y - start.y };
    return kind === 'resize'
      ? resizeItem(schema, selectedIds[0] ?? '', offset, isSnapEnabled)
      : moveItems(schema, selectedIds, offset, isSnapEnabled);
  };

  const previewLatestDrag = () => {
    if (!latestDrag) return;
    const edit = createDragEdit(editor.getState().schema, latestDrag);
    latestDrag = undefined;
    // The text names the destination, so it changes once per grid step.
    if (edit?.text !== previewText) editor.showPreview(edit?.schema);
    previewText = edit?.text;
  };

  return {
    handleTap: (point, scale) => {
      const { schema, mode, selectedIds } = editor.getState();
      const itemId =
        mode === 'connect' ? findBlockAt(schema, point, TAP_TOLERANCE / scale) : findItem(point, scale);
      if (mode === 'select' && !itemId) editor.selectItems([]);
      else if (mode === 'select' && itemId === selectedIds[0]) editor.openSheet({ kind: 'inspector' });
      else if (itemId) activateItem(editor, itemId);
    },
    handleLongPress: (point, scale) => {
      const itemId = findItem(point, scale);
      if (!itemId) return;
      system.playHaptic('selection');
      const { mode, selectedIds } = editor.getState();
      if (mode === 'connect') activateItem(editor, itemId);
      else if (selectedIds.includes(itemId)) editor.setMode('multiSelect');
      else editor.toggleItem(itemId);
    },
    // Updates that arrive while a step is being routed are coalesced.
    handleDragUpdate: (drag) => {
      if (!latestDrag) requestAnimationFrame(previewLatestDrag);
      latestDrag = drag;
    },
    handleDrop: (drag, scale) => {
      latestDrag = previewText = undefined;
      if (drag.kind === 'link') dropLink(editor, drag, scale);
      else editor.applyEdit((schema) => createDragEdit(schema, drag));
    },
    handleDragCancel: () => {
      latestDrag = previewText = undefined;
      editor.cancelPreview();
    },
  };
}
