import type { Rectangle } from '../../common/fields';
import { measureText } from '../blockGeometry';
import { ensureContrast } from '../colours';
import type { Route } from '../routing/RouteTable';
import type { Link, Point } from '../types';
import { createRectanglePath, MIN_LINE_CONTRAST, type DrawingPalette, type Shape } from './shapes';

const MAX_BRIDGE_RADIUS = 6;
const LABEL_FONT_SIZE = 10;
const LABEL_PADDING = 4;
/** Clears the port's box. */
const LABEL_PORT_DISTANCE = 14;

export const FIBRE_DASH_PATTERN = '12 4';

/** Returns the x coordinates of a horizontal segment's ends and of the bridges between them, in travel order. */
function listStops(from: Point, to: Point, bridges: readonly Point[]): number[] {
  const direction = Math.sign(to.x - from.x);
  const bridgeXs = bridges
    .filter(({ x, y }) => y === from.y && (x - from.x) * (x - to.x) < 0)
    .map(({ x }) => x)
    .sort((left, right) => (left - right) * direction);
  return [from.x, ...bridgeXs, to.x];
}

export function createRoutePath(points: readonly Point[], bridges: readonly Point[] = []): string {
  let d = '';
  points.forEach((to, pointIndex) => {
    const from = points[pointIndex - 1];
    if (!from) d += `M${to.x} ${to.y}`;
    else if (from.x === to.x) d += `V${to.y}`;
    else {
      const direction = Math.sign(to.x - from.x);
      const stops = listStops(from, to, bridges);
      for (let index = 1; index < stops.length - 1; index += 1) {
        const x = stops[index]!;
        const gap = Math.min(Math.abs(x - stops[index - 1]!), Math.abs(stops[index + 1]! - x));
        const radius = Math.min(MAX_BRIDGE_RADIUS, gap / 2);
        d += `H${x - direction * radius}A${radius} ${radius} 0 0 ${direction > 0 ? 1 : 0} ${x + direction * radius} ${to.y}`;
      }
      d += `H${to.x}`;
    }
  });
  return d;
}

/** Bridges outside `region` are omitted. */
export function drawLink(link: Link, route: Route, region: Rectangle, palette: DrawingPalette): Shape {
  const bridges = route.bridges.filter(
    ({ x, y }) => x >= region.x && x <= region.x + region.w && y >= region.y && y <= region.y + region.h,
  );
  return {
    kind: 'path',
    d: createRoutePath(route.points, bridges),
    stroke: ensureContrast(link.colour, palette.background, MIN_LINE_CONTRAST),
    strokeWidth: 1.75,
    strokeDasharray: link.medium === 'fibre' ? FIBRE_DASH_PATTERN : undefined,
  };
}

/** Draws the label on the longest horizontal stretch without a bridge or, if it does not fit, beside a vertical one. */
export function drawLinkLabel({ label }: Link, { points, bridges }: Route, palette: DrawingPalette): Shape[] {
  if (!label) return [];
  const width = measureText(label, LABEL_FONT_SIZE);
  let row = { x: 0, y: 0, length: 0 };
  let column = { x: 0, y: 0, length: -Infinity };
  for (let index = 1; index < points.length; index += 1) {
    const [from, to] = [points[index - 1]!, points[index]!];
    if (from.x === to.x) {
      const inset = Math.sign(to.y - from.y) * LABEL_PORT_DISTANCE;
      const startY = from.y + (index === 1 ? inset : 0);
      const endY = to.y - (index === points.length - 1 ? inset : 0);
      const length = (endY - startY) * Math.sign(inset);
      // Other links cross mostly in the middle between two blocks, so the label keeps close to a port.
      const offset = (Math.sign(inset) * Math.min(width + 2 * LABEL_PADDING, length)) / 2;
      const y = index === points.length - 1 ? endY - offset : startY + offset;
      if (length >= column.length) column = { x: from.x, y, length };
      continue;
    }
    listStops(from, to, bridges).forEach((x, stopIndex, stops) => {
      const previousX = stops[stopIndex - 1] ?? x;
      const length = Math.abs(x - previousX);
      if (length > row.length) row = { x: (x + previousX) / 2, y: from.y, length };
    });
  }
  const text = { kind: 'text', text: label, fontSize: LABEL_FONT_SIZE, fill: palette.text } as const;
  if (row.length < width + 4 * LABEL_PADDING && (column.length > row.length || row.length === 0)) {
    const transform = `translate(${column.x - LABEL_PADDING} ${column.y + width / 2}) rotate(-90)`;
    return [{ ...text, x: 0, y: 0, transform }];
  }
  const x = row.x - width / 2;
  const background = { x: x - LABEL_PADDING, y: row.y - 6, w: width + 2 * LABEL_PADDING, h: 12 };
  return [
    { kind: 'path', d: createRectanglePath(background, 4), fill: palette.background },
    { ...text, x, y: row.y + 3.6 },
  ];
}
