import { indexById } from '../../common/lists';
import { clearFilters, filterPoints, type IoQuery } from '../pointQuery';
import { sortPoints } from '../sortPoints';
import type { IoPoint } from '../types';

/** The points that matched `query` at the start. They stay in the sequence when their status changes. */
export interface CheckSequence {
  query: IoQuery;
  points: readonly IoPoint[];
  /** Equals `points.length` after the last point. */
  index: number;
}

/** Checked and N/A points are skipped, unless the status filter selects them. */
function needsCheck({ status }: IoPoint, { statuses }: IoQuery): boolean {
  return status === 'open' || status === 'problem' || statuses.includes(status);
}

/** Returns the first index from `startIndex` whose point needs a check, or `points.length`. */
export function findPendingIndex(
  { points, query }: Omit<CheckSequence, 'index'>,
  startIndex: number,
): number {
  const index = points.findIndex((point, pointIndex) => pointIndex >= startIndex && needsCheck(point, query));
  return index < 0 ? points.length : index;
}

/** Starts at the first point that needs a check, or at `startPointId`. Filters that exclude that point are cleared. */
export function createCheckSequence(
  allPoints: readonly IoPoint[],
  query: IoQuery,
  missingPaths: ReadonlySet<string>,
  startPointId?: string,
): CheckSequence {
  const points = sortPoints(filterPoints(allPoints, query, missingPaths), query.sortField);
  const startIndex = points.findIndex(({ id }) => id === startPointId);
  if (startPointId !== undefined && startIndex < 0 && points.length < allPoints.length)
    return createCheckSequence(allPoints, clearFilters(query), missingPaths, startPointId);
  return { query, points, index: startIndex < 0 ? findPendingIndex({ query, points }, 0) : startIndex };
}

/** Applies edits and deletions of the project's points. After a deleted current point, its successor is current. */
export function refreshSequence(sequence: CheckSequence, allPoints: readonly IoPoint[]): CheckSequence {
  const pointsById = indexById(allPoints);
  const points: IoPoint[] = [];
  let { index } = sequence;
  sequence.points.forEach(({ id }, previousIndex) => {
    const point = pointsById.get(id);
    if (point) points.push(point);
    else if (previousIndex < sequence.index) index -= 1;
  });
  return { ...sequence, points, index };
}
