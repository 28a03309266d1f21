import { getBlockBounds, getBlockLayouts, getPortPosition } from '../blockGeometry';
import type { Routes } from '../routing/RouteTable';
import type { Topology } from '../types';

function listSegments(routes: Routes) {
  return [...routes].flatMap(([linkId, { points }]) =>
    points.slice(1).map((to, index) => {
      const from = points[index]!;
      return {
        linkId,
        isHorizontal: from.y === to.y,
        left: Math.min(from.x, to.x),
        right: Math.max(from.x, to.x),
        top: Math.min(from.y, to.y),
        bottom: Math.max(from.y, to.y),
      };
    }),
  );
}

/** Checks the rules that hold even for overlapping blocks and ports that are used twice. */
export function listShapeViolations(topology: Topology, routes: Routes): string[] {
  const violations: string[] = [];
  for (const link of topology.links) {
    const points = routes.get(link.id)?.points ?? [];
    const ends = [
      [link.fromBlock, link.fromPort, points[0], points[1]],
      [link.toBlock, link.toPort, points.at(-1), points.at(-2)],
    ] as const;
    for (const [blockId, port, endpoint, bend] of ends) {
      const { block, topPortMask } = getBlockLayouts(topology).get(blockId)!;
      const { x, y, direction } = getPortPosition(block, topPortMask, port);
      if (endpoint?.x !== x || endpoint.y !== y) violations.push(`${link.id} does not end at its port`);
      if (bend?.x !== x || Math.sign(bend.y - y) !== direction)
        violations.push(`${link.id} does not leave outward`);
    }
    points.slice(1).forEach((to, index) => {
      const from = points[index]!;
      const isValid =
        index % 2 === 0 ? from.x === to.x && from.y !== to.y : from.y === to.y && from.x !== to.x;
      if (!isValid) violations.push(`${link.id} segment ${index} is not perpendicular to its predecessor`);
    });
  }
  return violations;
}

/** Checks by brute force that routes avoid blocks and each other, and that each crossing has one bridge. */
export function listSeparationViolations(topology: Topology, routes: Routes, minSpacing = 1e-6): string[] {
  const violations: string[] = [];
  const segments = listSegments(routes);
  const blockBounds = topology.blocks.map(getBlockBounds);
  const crossings: string[] = [];
  segments.forEach((first, index) => {
    const { left, right, top, bottom } = first;
    if (blockBounds.some(({ x, y, w, h }) => left < x + w && right > x && top < y + h && bottom > y))
      violations.push(`${first.linkId} passes through a block`);
    for (const second of segments.slice(index + 1)) {
      const gapX = Math.max(left, second.left) - Math.min(right, second.right);
      const gapY = Math.max(top, second.top) - Math.min(bottom, second.bottom);
      if (first.isHorizontal === second.isHorizontal) {
        const [axialGap, spacing] = first.isHorizontal ? [gapX, gapY] : [gapY, gapX];
        if (first.linkId !== second.linkId && axialGap <= 0 && spacing < minSpacing)
          violations.push(`${first.linkId} and ${second.linkId} are ${spacing} apart`);
      } else if (gapX <= 0 && gapY <= 0) {
        const [row, column] = first.isHorizontal ? [first, second] : [second, first];
        if (first.linkId !== second.linkId || (column.left > row.left && column.left < row.right))
          crossings.push(`${column.left},${row.top}`);
      }
    }
  });
  const bridges = [...routes.values()].flatMap((route) => route.bridges.map(({ x, y }) => `${x},${y}`));
  if (bridges.sort().join(' ') !== crossings.sort().join(' '))
    violations.push(`${bridges.length} bridges do not match ${crossings.length} crossings`);
  return violations;
}
