import { createTextMatcher } from '../common/textSearch';
import type { ChangeEntry } from './types';

export interface ChangeFilter {
  targetType?: ChangeEntry['targetType'];
  targetId?: string;
  query?: string;
}

/** Keeps the order of `entries`. A point's entries include the bulk edits and imports that changed its result. */
export function filterChanges(
  entries: readonly ChangeEntry[],
  { targetType, targetId, query = '' }: ChangeFilter,
): ChangeEntry[] {
  const matchesQuery = createTextMatcher(query);
  return entries.filter(
    (entry) =>
      (targetType === undefined || entry.targetType === targetType) &&
      (targetId === undefined || entry.targetId === targetId || entry.resultPointIds?.includes(targetId)) &&
      matchesQuery(entry.text),
  );
}
