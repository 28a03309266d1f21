import type { Rectangle } from '../../../../domain/common/fields';
import type { Point } from '../../../../domain/common/geometry';

const MIN_CROP_FRACTION = 0.03;

/** All values are fractions of the image. A drag either moves the crop, or spans it from a fixed `anchor`. */
export type CropDrag = { kind: 'move'; pointerOffset: Point } | { kind: 'span'; anchor: Point };

/** `tolerance` is the distance from a corner within which a drag takes that corner. */
export function startCropDrag({ x, y, w, h }: Rectangle, point: Point, tolerance: Point): CropDrag {
  'worklet';
  const isLeft = point.x < x + w / 2;
  const isTop = point.y < y + h / 2;
  const isOnCorner =
    Math.abs(point.x - (isLeft ? x : x + w)) <= tolerance.x &&
    Math.abs(point.y - (isTop ? y : y + h)) <= tolerance.y;
  if (isOnCorner) return { kind: 'span', anchor: { x: isLeft ? x + w : x, y: isTop ? y + h : y } };
  const isInside = point.x > x && point.x < x + w && point.y > y && point.y < y + h;
  if (isInside && (w < 1 || h < 1))
    return { kind: 'move', pointerOffset: { x: point.x - x, y: point.y - y } };
  return { kind: 'span', anchor: point };
}

export function applyCropDrag(crop: Rectangle, drag: CropDrag, point: Point): Rectangle {
  'worklet';
  const clampFraction = (value: number, max: number) => Math.min(max, Math.max(0, value));
  if (drag.kind === 'move') {
    const x = clampFraction(point.x - drag.pointerOffset.x, 1 - crop.w);
    return { ...crop, x, y: clampFraction(point.y - drag.pointerOffset.y, 1 - crop.h) };
  }
  const computeExtent = (from: number, to: number) => {
    const length = Math.max(MIN_CROP_FRACTION, Math.abs(clampFraction(from, 1) - clampFraction(to, 1)));
    return { start: clampFraction(Math.min(from, to), 1 - length), length };
  };
  const horizontal = computeExtent(drag.anchor.x, point.x);
  const vertical = computeExtent(drag.anchor.y, point.y);
  return { x: horizontal.start, y: vertical.start, w: horizontal.length, h: vertical.length };
}
