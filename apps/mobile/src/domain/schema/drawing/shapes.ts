import type { Rectangle } from '../../common/fields';

/** The screen and the print both draw these shapes, each with its own palette. */
export type Shape = PathShape | TextShape;

interface PathShape {
  kind: 'path';
  d: string;
  fill?: string;
  fillOpacity?: number;
  stroke?: string;
  strokeWidth?: number;
  strokeDasharray?: string;
}

interface TextShape {
  kind: 'text';
  text: string;
  /** The left edge of the text, or of each of its characters. */
  x: number | number[];
  /** The baseline. */
  y: number;
  fontSize: number;
  fill: string;
  isBold?: boolean;
  transform?: string;
}

/** Opaque `#RRGGBB` colours. */
export interface DrawingPalette {
  background: string;
  surface: string;
  text: string;
  secondaryText: string;
}

export const MIN_LINE_CONTRAST = 3;
export const MIN_TEXT_CONTRAST = 4.5;

export function createRectanglePath({ x, y, w, h }: Rectangle, radius = 0): string {
  if (radius === 0) return `M${x} ${y}h${w}v${h}h${-w}z`;
  const createCorner = (deltaX: number, deltaY: number) => `a${radius} ${radius} 0 0 1 ${deltaX} ${deltaY}`;
  const [width, height] = [w - 2 * radius, h - 2 * radius];
  return (
    `M${x + radius} ${y}h${width}${createCorner(radius, radius)}v${height}${createCorner(-radius, radius)}` +
    `h${-width}${createCorner(-radius, -radius)}v${-height}${createCorner(radius, -radius)}z`
  );
}
