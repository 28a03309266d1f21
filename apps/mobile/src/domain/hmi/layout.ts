import { clampNumber } from '../common/clampNumber';
import type { Rectangle } from '../common/fields';
import { doRectanglesIntersect, type Point, type Size } from '../common/geometry';
import type { HmiElementKind } from './types';

/** One canvas unit is one point on a phone that is 360 wide. The canvas has 12 columns and grows downwards. */
export const GRID_SIZE = 28;
export const CANVAS_WIDTH = 12 * GRID_SIZE;
/** Each element is drawn this far inside its rectangle, so that adjacent elements have a gap. */
export const ELEMENT_INSET = 4;
const MAX_ELEMENT_HEIGHT = 12 * GRID_SIZE;
const MAX_VERTICAL_SCALE = 1.25;

/** A lamp or value needs space for its label, its value and the stale note; a button, for a touch target. */
export const MIN_ELEMENT_SIZES: Record<HmiElementKind, Size> = {
  lamp: { w: 4 * GRID_SIZE, h: 3 * GRID_SIZE },
  value: { w: 4 * GRID_SIZE, h: 3 * GRID_SIZE },
  button: { w: 4 * GRID_SIZE, h: 2 * GRID_SIZE },
};

/** Points per canvas unit. Heights and text grow less than widths, so that a tablet shows as many rows as it can. */
export function computeCanvasScale(viewWidth: number): Point {
  const x = viewWidth / CANVAS_WIDTH;
  return { x, y: clampNumber(x, 1, MAX_VERTICAL_SCALE) };
}

export function scaleRectangle({ x, y, w, h }: Rectangle, scale: Point): Rectangle {
  'worklet';
  return { x: x * scale.x, y: y * scale.y, w: w * scale.x, h: h * scale.y };
}

function snapToRange(value: number, step: number, min: number, max: number): number {
  'worklet';
  return Math.max(min, Math.min(Math.round(value / step) * step, max));
}

export function moveRectangle({ x, y, w, h }: Rectangle, delta: Point, snapStep: number): Rectangle {
  'worklet';
  return {
    x: snapToRange(x + delta.x, snapStep, 0, CANVAS_WIDTH - w),
    y: snapToRange(y + delta.y, snapStep, 0, Infinity),
    w,
    h,
  };
}

/** Moves the bottom right corner. */
export function resizeRectangle(
  { x, y, w, h }: Rectangle,
  delta: Point,
  snapStep: number,
  minSize: Size,
): Rectangle {
  'worklet';
  return {
    x,
    y,
    w: snapToRange(x + w + delta.x, snapStep, x + minSize.w, CANVAS_WIDTH) - x,
    h: snapToRange(y + h + delta.y, snapStep, y + minSize.h, y + MAX_ELEMENT_HEIGHT) - y,
  };
}

export function measureContentHeight(rectangles: readonly Rectangle[]): number {
  return rectangles.reduce((height, { y, h }) => Math.max(height, y + h), 0);
}

/** Returns the first free grid position in reading order, from the row at or after `minY`. */
export function findFreeRectangle(occupied: readonly Rectangle[], { w, h }: Size, minY = 0): Rectangle {
  for (let y = Math.ceil(minY / GRID_SIZE) * GRID_SIZE; ; y += GRID_SIZE) {
    const row = { x: 0, y, w: CANVAS_WIDTH, h };
    const obstacles = occupied.filter((rectangle) => doRectanglesIntersect(rectangle, row));
    for (let x = 0; x === 0 || x + w <= CANVAS_WIDTH; x += GRID_SIZE) {
      const candidate = { x, y, w, h };
      if (!obstacles.some((rectangle) => doRectanglesIntersect(rectangle, candidate))) return candidate;
    }
  }
}

export function sortInReadingOrder<Item extends Rectangle>(items: readonly Item[]): Item[] {
  return [...items].sort((left, right) => left.y - right.y || left.x - right.x);
}
