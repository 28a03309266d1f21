import type { Rectangle } from '../../common/fields';
import { getPortPosition, type BlockLayout, type PortPosition } from '../blockGeometry';
import { TRACK_PITCH, type RoutingSpace } from './RoutingSpace';
import type { SpanIndex } from './SpanIndex';
import { EDGE_OFFSET } from './TrackSet';

/** The length in front of a used port that is reserved for its link. */
const STUB_LENGTH = 16;
/** The minimum distance between the segment that leaves a port and a parallel segment. */
const EXIT_SPACING = 6;
/** Blocks that are closer than this count as overlapping. */
const MIN_BLOCK_GAP = 4 * EDGE_OFFSET;

export interface Interval {
  min: number;
  max: number;
}

/** One end of a link. */
export interface Terminal extends PortPosition {
  bounds: Rectangle;
  /** Where open space begins. It differs from `y` if other blocks cover the port. */
  exitY: number;
  /** The distance from `exitY` to the next block. */
  blockDistance: number;
  stubLength: number;
  /** The numbers of used ports before and after this one, which order parallel links without crossings. */
  leftPortCount: number;
  rightPortCount: number;
}

export interface RouteRequest {
  source: Terminal;
  target: Terminal;
  /** The y coordinates at which the first and the last bend may lie. */
  sourceRange: Interval;
  targetRange: Interval;
}

interface Ray {
  coordinate: number;
  origin: number;
  direction: number;
  halfWidth: number;
}

/** Returns the distance to the first span that the ray hits. It is negative if a span contains the origin. */
export function castRay(index: SpanIndex, ray: Ray, ignoredOwnerId?: string): number {
  const { coordinate, origin, direction, halfWidth } = ray;
  const spans = index.findSpans(
    coordinate - halfWidth,
    coordinate + halfWidth,
    direction > 0 ? origin : -Infinity,
    direction > 0 ? Infinity : origin,
  );
  let minDistance = Infinity;
  for (let spanIndex = 0; spanIndex < spans.length; spanIndex += 1) {
    const span = spans[spanIndex]!;
    const distance = direction > 0 ? span.start - origin : origin - span.end;
    if (distance < minDistance && span.ownerId !== ignoredOwnerId) minDistance = distance;
  }
  return minDistance;
}

export function createTerminal({ vertical }: RoutingSpace, layout: BlockLayout, port: number): Terminal {
  const { x, y, direction } = getPortPosition(layout.block, layout.topPortMask, port);
  let exitY = y;
  for (;;) {
    const [coveringBlock] = vertical.blocks.findSpans(
      x - EXIT_SPACING,
      x + EXIT_SPACING,
      direction > 0 ? exitY : exitY - MIN_BLOCK_GAP,
      direction > 0 ? exitY + MIN_BLOCK_GAP : exitY,
    );
    if (!coveringBlock) break;
    exitY = direction > 0 ? coveringBlock.end : coveringBlock.start;
  }
  const ray = { coordinate: x, origin: exitY, direction, halfWidth: EXIT_SPACING };
  const blockDistance = castRay(vertical.blocks, ray);
  const leftPortCount = layout.usedPorts.filter((usedPort) => usedPort < port).length;
  return {
    x,
    y,
    direction,
    bounds: layout.bounds,
    exitY,
    blockDistance,
    // A third of the gap leaves room for the stub of a port directly opposite.
    stubLength: Math.min(STUB_LENGTH, blockDistance / 3),
    leftPortCount,
    rightPortCount: layout.usedPorts.length - 1 - leftPortCount,
  };
}

/** Returns the y coordinates that a straight segment from the terminal can reach. */
export function findExitRange({ vertical }: RoutingSpace, terminal: Terminal, linkId: string): Interval {
  const { x, exitY, direction, blockDistance, stubLength } = terminal;
  const ray = { coordinate: x, origin: exitY, direction, halfWidth: EXIT_SPACING };
  const segmentDistance = castRay(vertical.segments, ray, linkId) - TRACK_PITCH;
  const length = Math.max(stubLength, Math.min(blockDistance, segmentDistance));
  return direction > 0 ? { min: exitY, max: exitY + length } : { min: exitY - length, max: exitY };
}
