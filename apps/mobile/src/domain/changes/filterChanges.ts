import type { ChangeEntry } from './types';

export interface ChangeFilter {
  targetType?: ChangeEntry['targetType'];
  targetId?: string;
  query?: string;
}

/** Returns a predicate that is true for text with every word of `query`, in any order and letter case. */
export function createTextMatcher(query: string): (text: string) => boolean {
  const words = query.toLowerCase().match(/\S+/g);
  if (!words) return () => true;
  return (text) => {
    const lowerCaseText = text.toLowerCase();
    return words.every((word) => lowerCaseText.includes(word));
  };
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
