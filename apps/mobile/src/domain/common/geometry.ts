import { clampNumber } from './clampNumber';
import type { Rectangle } from './fields';

export interface Point {
  x: number;
  y: number;
}

export type Size = Pick<Rectangle, 'w' | 'h'>;

export function inflateRectangle({ x, y, w, h }: Rectangle, marginX: number, marginY = marginX): Rectangle {
  return { x: x - marginX, y: y - marginY, w: w + 2 * marginX, h: h + 2 * marginY };
}

export function doRectanglesIntersect(first: Rectangle, second: Rectangle): boolean {
  return (
    first.x < second.x + second.w &&
    second.x < first.x + first.w &&
    first.y < second.y + second.h &&
    second.y < first.y + first.h
  );
}

export function containsRectangle(outer: Rectangle, inner: Rectangle): boolean {
  return (
    inner.x >= outer.x &&
    inner.y >= outer.y &&
    inner.x + inner.w <= outer.x + outer.w &&
    inner.y + inner.h <= outer.y + outer.h
  );
}

/** Returns 0 for a point inside the rectangle. */
export function measureDistance({ x, y, w, h }: Rectangle, point: Point): number {
  return Math.hypot(point.x - clampNumber(point.x, x, x + w), point.y - clampNumber(point.y, y, y + h));
}

/** Returns the bounding box of rectangles or points, or undefined if there are none. */
export function computeBoundingBox(items: readonly (Point & Partial<Rectangle>)[]): Rectangle | undefined {
  if (items.length === 0) return undefined;
  let left = Infinity;
  let top = Infinity;
  let right = -Infinity;
  let bottom = -Infinity;
  for (const { x, y, w = 0, h = 0 } of items) {
    if (x < left) left = x;
    if (y < top) top = y;
    if (x + w > right) right = x + w;
    if (y + h > bottom) bottom = y + h;
  }
  return { x: left, y: top, w: right - left, h: bottom - top };
}
