import { clampNumber } from '../../common/clampNumber';
import type { Point } from '../../common/geometry';
import { nudgePath } from './nudgePath';
import { TRACK_PITCH, type RoutingSpace } from './RoutingSpace';
import { searchPath, type Path, type ProbeBudget } from './searchPath';
import type { RouteRequest, Terminal } from './terminals';
import { findIntervalOffset, type TrackSet } from './TrackSet';

/** The preferred distance from a port to the first bend. */
const EXIT_LENGTH = 24;
const MIN_NUDGED_SPACING = TRACK_PITCH / 2;
/** A detour with more additional bends is harder to follow than a tightly spaced run. */
const MAX_DETOUR_BEND_COUNT = 4;
const MAX_ROW_ATTEMPTS = 128;
const LATTICE_SEARCH_MARGIN = 288;
const MAX_LATTICE_PROBES = 10_000;
const MAX_EDGE_PROBES = 400_000;

/** Depends on the two terminals only, and staggers the links of one block so that they nest. */
function computePreferredY({ source, target }: RouteRequest): number {
  const countPortsAhead = (terminal: Terminal, peer: Terminal) =>
    peer.x > terminal.x ? terminal.rightPortCount : terminal.leftPortCount;
  const sourceRank = countPortsAhead(source, target);
  const targetRank = countPortsAhead(target, source);
  const { direction } = source;
  if (direction === target.direction) {
    const outerY = direction * Math.max(direction * source.exitY, direction * target.exitY);
    return outerY + direction * (EXIT_LENGTH + Math.min(sourceRank, targetRank) * TRACK_PITCH);
  }
  if (direction * (target.y - source.y) < 0) return target.exitY + target.direction * EXIT_LENGTH;
  const centreRank = (rank: number, terminal: Terminal) =>
    rank - (terminal.leftPortCount + terminal.rightPortCount) / 2;
  const rankOffset = centreRank(sourceRank, source) - centreRank(targetRank, target);
  return (source.y + target.y) / 2 + direction * rankOffset * TRACK_PITCH;
}

/** Returns a path with at most two bends, on the free row nearest to `preferredY`. */
function findSimplePath(request: RouteRequest, rows: TrackSet, preferredY: number): Path | undefined {
  const { source, target, sourceRange, targetRange } = request;
  const minY = Math.max(sourceRange.min, targetRange.min);
  const maxY = Math.min(sourceRange.max, targetRange.max);
  if (minY >= maxY) return undefined;
  if (source.x === target.x)
    return source.direction === target.direction ? createDirectPath(request) : [source.x];
  const firstIndex = rows.findFirstIndex(minY);
  const lastIndex = rows.findLastIndex(maxY);
  const preferredIndex = clampNumber(rows.findFirstIndex(preferredY), firstIndex, lastIndex);
  const attemptCount = Math.min(MAX_ROW_ATTEMPTS, 2 * (lastIndex - firstIndex) + 1);
  for (let attempt = 0; attempt < attemptCount; attempt += 1) {
    const index = preferredIndex + (attempt % 2 === 0 ? -attempt / 2 : (attempt + 1) / 2);
    if (index < firstIndex || index > lastIndex) continue;
    const intervals = rows.getFreeIntervals(index);
    const offset = findIntervalOffset(intervals, source.x);
    if (offset >= 0 && intervals[offset]! <= target.x && target.x <= intervals[offset + 1]!)
      return [source.x, rows.getCoordinate(index), target.x];
  }
  return undefined;
}

/** Leaves both ports outward, and ignores every obstacle. */
function createDirectPath({ source, target }: RouteRequest): Path {
  if (source.direction !== target.direction && source.direction * (target.y - source.y) > 0)
    return [source.x, (source.y + target.y) / 2, target.x];
  const { x, w } = source.bounds;
  return [
    source.x,
    source.y + source.direction * EXIT_LENGTH,
    target.x < source.x ? x - 1.5 * TRACK_PITCH : x + w + 1.5 * TRACK_PITCH,
    target.y + target.direction * (EXIT_LENGTH + TRACK_PITCH),
    target.x,
  ];
}

function findPath(space: RoutingSpace, request: RouteRequest, totalBudget: ProbeBudget): Path {
  const { horizontal, vertical } = space;
  const preferredY = computePreferredY(request);
  const searchTracks = (rows: TrackSet, columns: TrackSet, margin: number, maxProbeCount: number) => {
    const probeCount = Math.min(maxProbeCount, totalBudget.probeCount);
    const budget = { probeCount };
    const path = searchPath(request, { rows, columns, margin, preferredY, budget });
    totalBudget.probeCount -= probeCount - Math.max(0, budget.probeCount);
    return path;
  };
  const searchLattice = (rows: TrackSet, columns: TrackSet) =>
    searchTracks(rows, columns, LATTICE_SEARCH_MARGIN, MAX_LATTICE_PROBES);

  const simplePath = findSimplePath(request, horizontal.lattices[0]!, preferredY);
  if (simplePath) return simplePath;
  // A course chosen without regard to other links does not change when they move; only its tracks may shift.
  const independentPath = searchLattice(horizontal.emptyLattice, vertical.emptyLattice);
  const nudgedPath = independentPath && nudgePath(space, request, independentPath, MIN_NUDGED_SPACING);
  if (nudgedPath) return nudgedPath;
  // A channel on that course is full, so the link looks for a way around the others.
  for (const [level, rows] of horizontal.lattices.entries()) {
    const path = findSimplePath(request, rows, preferredY) ?? searchLattice(rows, vertical.lattices[level]!);
    if (path && independentPath && path.length > independentPath.length + MAX_DETOUR_BEND_COUNT)
      return nudgePath(space, request, independentPath, MIN_NUDGED_SPACING / 2) ?? path;
    if (path) return path;
    if (totalBudget.probeCount <= 0) return independentPath ?? createDirectPath(request);
  }
  // The edge tracks hold no path only if overlapping blocks enclose a port.
  const path =
    searchTracks(horizontal.getEdgeTracks(), vertical.getEdgeTracks(), Infinity, MAX_EDGE_PROBES) ??
    createDirectPath(request);
  return nudgePath(space, request, path, 0) ?? path;
}

/** Returns the endpoints and bends of a route. Once `budget` is spent, the route may ignore obstacles. */
export function findRoutePoints(space: RoutingSpace, request: RouteRequest, budget: ProbeBudget): Point[] {
  const coordinates = [request.source.y, ...findPath(space, request, budget), request.target.y];
  const points: Point[] = [];
  for (let index = 1; index < coordinates.length; index += 1) {
    const x = coordinates[index % 2 === 1 ? index : index - 1]!;
    const y = coordinates[index % 2 === 1 ? index - 1 : index]!;
    // A zero-length segment makes its neighbours collinear; they merge into one.
    const secondLast = points.at(-2);
    if (secondLast && (secondLast.x === x || secondLast.y === y)) points.pop();
    const last = points.at(-1);
    if (last?.x !== x || last.y !== y) points.push({ x, y });
  }
  return points;
}
