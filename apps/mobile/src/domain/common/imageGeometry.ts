import type { Rectangle } from './fields';

export const WHOLE_IMAGE: Rectangle = { x: 0, y: 0, w: 1, h: 1 };

/** Converts a fractional `crop` to source pixels, and gives the output size within `maxEdge`. Never enlarges. */
export function computeResizeGeometry(
  image: { width: number; height: number },
  maxEdge: number,
  crop = WHOLE_IMAGE,
) {
  const originX = Math.min(image.width - 1, Math.floor(crop.x * image.width));
  const originY = Math.min(image.height - 1, Math.floor(crop.y * image.height));
  const width = Math.max(1, Math.min(image.width - originX, Math.round(crop.w * image.width)));
  const height = Math.max(1, Math.min(image.height - originY, Math.round(crop.h * image.height)));
  const scale = Math.min(1, maxEdge / Math.max(width, height));
  return {
    source: { originX, originY, width, height },
    output: {
      width: Math.max(1, Math.round(width * scale)),
      height: Math.max(1, Math.round(height * scale)),
    },
  };
}
