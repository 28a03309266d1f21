import { getBlockLayouts, getPortPosition, listPorts, PORT_SIZE } from './blockGeometry';
import { cullScene } from './drawing/scene';
import { computeBoundingBox, inflateRectangle, measureDistance, type Point } from '../common/geometry';
import type { Routes } from './routing/RouteTable';
import type { NetworkSchema, PortReference } from './types';

/** Of equally near candidates the last wins, because it is drawn on top. */
function findNearest<Value>(candidates: { value: Value; distance: number }[], tolerance: number) {
  let nearest: { value?: Value; distance: number } = { distance: tolerance };
  for (const candidate of candidates) if (candidate.distance <= nearest.distance) nearest = candidate;
  return nearest.value;
}

export function findPortAt(
  schema: NetworkSchema,
  point: Point,
  tolerance: number,
): PortReference | undefined {
  const candidates = [...getBlockLayouts(schema).values()]
    .filter(({ bounds }) => measureDistance(bounds, point) <= tolerance)
    .flatMap(({ block, topPortMask }) =>
      listPorts(block).map((port) => {
        const { x, y } = getPortPosition(block, topPortMask, port);
        return { value: { blockId: block.id, port }, distance: Math.hypot(x - point.x, y - point.y) };
      }),
    );
  return findNearest(candidates, tolerance);
}

export function findBlockAt(schema: NetworkSchema, point: Point, tolerance: number): string | undefined {
  const candidates = Array.from(getBlockLayouts(schema), ([value, { bounds }]) => ({
    value,
    distance: measureDistance(bounds, point),
  }));
  return findNearest(candidates, tolerance);
}

/** Returns the ID of the nearest block or link within `tolerance`, or else of the smallest zone or image there. */
export function findItemAt(schema: NetworkSchema, routes: Routes, point: Point, tolerance: number) {
  const blockId = findBlockAt(schema, point, Math.max(PORT_SIZE / 2, tolerance / 2));
  if (blockId) return blockId;
  const scene = cullScene(schema, routes, inflateRectangle({ ...point, w: 0, h: 0 }, tolerance));
  const segments = scene.links.flatMap(({ link, route: { points } }) =>
    points.slice(1).map((to, index) => ({
      value: link.id,
      distance: measureDistance(computeBoundingBox([points[index]!, to])!, point),
    })),
  );
  const areas = [...scene.images, ...scene.zones]
    .filter((area) => measureDistance(area, point) <= tolerance)
    .map(({ id, w, h }) => ({ value: id, distance: w * h }));
  return (
    findNearest(segments, tolerance) ?? findBlockAt(schema, point, tolerance) ?? findNearest(areas, Infinity)
  );
}
