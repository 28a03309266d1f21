import { createTextMatcher } from '../common/textSearch';
import type { DocumentPage } from './types';

/** Fewer pages fit on the screen, and need no search field. */
export const MIN_SEARCHABLE_PAGE_COUNT = 7;

export function createPageMatcher(query: string): (page: DocumentPage) => boolean {
  const matchesText = createTextMatcher(query);
  return ({ name, notes }) => matchesText(`${name} ${notes}`);
}
