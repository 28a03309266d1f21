import { memoizeByReference } from '../common/memoizeByReference';
import type { IoStatus, IoStatusCounts } from './types';

export const countIoStatuses = memoizeByReference(
  (points: readonly { status: IoStatus }[]): Readonly<IoStatusCounts> => {
    const counts = { checked: 0, open: 0, na: 0, problem: 0 };
    for (const point of points) counts[point.status] += 1;
    return counts;
  },
);

export function getTotalCount(counts: IoStatusCounts): number {
  return counts.checked + counts.open + counts.na + counts.problem;
}

/** Rounded independently per status, so the four percentages need not sum to 100. */
export function getStatusPercentage(counts: IoStatusCounts, status: IoStatus): number {
  const totalCount = getTotalCount(counts);
  return totalCount === 0 ? 0 : Math.round((counts[status] * 100) / totalCount);
}
