import { startTransition, useEffect, useEffectEvent, useState } from 'react';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getBlockBounds, PORT_SIZE } from '../../../../domain/schema/blockGeometry';
import { computeDrawingBounds } from '../../../../domain/schema/drawing/scene';
import { getBlock, listItems } from '../../../../domain/schema/items';
import { computeBoundingBox, inflateRectangle } from '../../../../domain/common/geometry';
import type { SchemaEditor } from '../SchemaEditor';
import {
  convertToDrawingPoint,
  createAnchoredViewport,
  fitViewport,
  getCanvasCentre,
  revealArea,
  type CanvasSize,
  type Viewport,
} from './viewport';

/** The drawing is rendered this many points beyond each edge of the canvas. */
export const OVERSCAN = 160;
const MAX_STALE_SCALE_RATIO = 1.4;

function getDrawingBounds(editor: SchemaEditor) {
  return computeDrawingBounds(editor.getState().schema, editor.routing.state.getState().routes);
}

function revealItems(
  editor: SchemaEditor,
  ids: readonly string[],
  current: Viewport,
  size: CanvasSize,
): Viewport {
  const { schema } = editor.getState();
  const area = computeBoundingBox(
    listItems(schema, ids).flatMap((item) =>
      item.kind === 'link'
        ? [item.link.fromBlock, item.link.toBlock].map((id) => getBlockBounds(getBlock(schema, id)))
        : item.bounds,
    ),
  );
  return area
    ? revealArea(current, inflateRectangle(area, PORT_SIZE), getDrawingBounds(editor), size)
    : current;
}

/**
 * `liveViewport` follows the fingers on the UI thread and transforms what is already rendered.
 * `renderedViewport` catches up with it, which makes the drawing sharp again and renders what came into view.
 */
export function useViewport(editor: SchemaEditor, size: CanvasSize) {
  const [renderedViewport, setRenderedViewport] = useState(() =>
    revealItems(editor, editor.getState().selectedIds, fitViewport(getDrawingBounds(editor), size), size),
  );
  const liveViewport = useSharedValue(renderedViewport);
  const requestedViewport = useSharedValue(renderedViewport);

  const renderViewport = (viewport: Viewport) => startTransition(() => setRenderedViewport(viewport));
  const requestRender = () => {
    'worklet';
    requestedViewport.set(liveViewport.get());
    scheduleOnRN(renderViewport, liveViewport.get());
  };
  useAnimatedReaction(
    () => liveViewport.get(),
    (live) => {
      const requested = requestedViewport.get();
      const centre = { x: size.width / 2, y: size.height / 2 };
      const liveCentre = convertToDrawingPoint(live, centre);
      const requestedCentre = convertToDrawingPoint(requested, centre);
      const distance =
        Math.hypot(liveCentre.x - requestedCentre.x, liveCentre.y - requestedCentre.y) * live.scale;
      const scaleRatio = Math.max(live.scale / requested.scale, requested.scale / live.scale);
      if (distance > OVERSCAN / 2 || scaleRatio > MAX_STALE_SCALE_RATIO) requestRender();
    },
  );

  const setViewport = (viewport: Viewport) => {
    requestedViewport.set(viewport);
    liveViewport.set(viewport);
    renderViewport(viewport);
  };
  const handleRevealRequest = useEffectEvent((ids: readonly string[]) =>
    setViewport(revealItems(editor, ids, renderedViewport, size)),
  );
  useEffect(
    () =>
      editor.state.subscribe(({ revealedIds }, previousState) => {
        if (revealedIds !== previousState.revealedIds) handleRevealRequest(revealedIds);
      }),
    [editor],
  );
  useEffect(
    () => editor.setViewCentre(convertToDrawingPoint(renderedViewport, getCanvasCentre(size))),
    [editor, renderedViewport, size],
  );

  return {
    liveViewport,
    renderedViewport,
    requestRender,
    fitDrawing: () => setViewport(fitViewport(getDrawingBounds(editor), size)),
    zoomViewport: (factor: number) => {
      const current = liveViewport.get();
      const centre = getCanvasCentre(size);
      setViewport(
        createAnchoredViewport(convertToDrawingPoint(current, centre), centre, current.scale * factor),
      );
    },
  };
}
