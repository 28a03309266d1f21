import type { Rectangle } from '../../common/fields';
import type { Point } from '../../common/geometry';
import { ensureContrast } from '../colours';
import type { Route } from '../routing/RouteTable';
import type { Link } from '../types';
import { MIN_LINE_CONTRAST, type DrawingPalette, type Shape } from './shapes';

export const MAX_BRIDGE_RADIUS = 6;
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
