import { clampNumber } from '../../../../domain/common/clampNumber';
import type { Rectangle } from '../../../../domain/common/fields';
import { containsRectangle, type Point } from '../../../../domain/common/geometry';

/** Maps drawing units to canvas points: `canvas = drawing × scale + (x, y)`. */
export interface Viewport extends Point {
  scale: number;
}

export interface CanvasSize {
  width: number;
  height: number;
}

const MIN_SCALE = 0.005;
const MAX_SCALE = 3;
/** From this scale, text is legible and a finger can start a link on a port. */
export const DETAIL_SCALE = 0.5;
const SIDE_INSET = 8;
/** The heights that the floating bars cover. */
const TOP_INSET = 56;
const BOTTOM_INSET = 144;

export function convertToDrawingPoint({ x, y, scale }: Viewport, point: Point): Point {
  'worklet';
  return { x: (point.x - x) / scale, y: (point.y - y) / scale };
}

/** Returns the viewport that shows the drawing point `anchor` at the canvas point `focalPoint`. */
export function createAnchoredViewport(anchor: Point, focalPoint: Point, requestedScale: number): Viewport {
  'worklet';
  const scale = Math.min(MAX_SCALE, Math.max(MIN_SCALE, requestedScale));
  return { x: focalPoint.x - anchor.x * scale, y: focalPoint.y - anchor.y * scale, scale };
}

/** Returns the visible part of the drawing, extended by `margin` canvas points on each side. */
export function getVisibleRegion(
  { x, y, scale }: Viewport,
  { width, height }: CanvasSize,
  margin: number,
): Rectangle {
  return {
    x: (-margin - x) / scale,
    y: (-margin - y) / scale,
    w: (width + 2 * margin) / scale,
    h: (height + 2 * margin) / scale,
  };
}

function getUncoveredArea({ width, height }: CanvasSize): Rectangle {
  return {
    x: SIDE_INSET,
    y: TOP_INSET,
    w: width - 2 * SIDE_INSET,
    h: Math.max(height / 3, height - TOP_INSET - BOTTOM_INSET),
  };
}

function getCentre({ x, y, w, h }: Rectangle): Point {
  return { x: x + w / 2, y: y + h / 2 };
}

export function getCanvasCentre(size: CanvasSize): Point {
  return getCentre(getUncoveredArea(size));
}

export function fitViewport(area: Rectangle | undefined, size: CanvasSize, maxScale = 1): Viewport {
  if (!area) return { x: 0, y: 0, scale: 1 };
  const { w, h } = getUncoveredArea(size);
  return createAnchoredViewport(
    getCentre(area),
    getCanvasCentre(size),
    Math.min(maxScale, w / area.w, h / area.h),
  );
}

/** Returns a viewport in which `area` is legible: the current one, the whole drawing, or one centred on `area`. */
export function revealArea(
  current: Viewport,
  area: Rectangle,
  drawingBounds: Rectangle | undefined,
  size: CanvasSize,
): Viewport {
  const { x, y, scale } = current;
  const canvasArea = { x: area.x * scale + x, y: area.y * scale + y, w: area.w * scale, h: area.h * scale };
  if (scale >= DETAIL_SCALE && containsRectangle(getUncoveredArea(size), canvasArea)) return current;
  const wholeDrawing = fitViewport(drawingBounds, size);
  if (wholeDrawing.scale >= DETAIL_SCALE) return wholeDrawing;
  return fitViewport(area, size, clampNumber(scale, 1.5 * DETAIL_SCALE, 1));
}
