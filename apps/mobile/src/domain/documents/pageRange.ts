import { z } from 'zod';

import { formatCount } from '../common/format';

/** Returns the zero-based indices in the typed order without repetitions, or a message for the user. */
function parsePageRange(text: string, pageCount: number, maxSelectedCount: number): number[] | string {
  const formatHint = maxSelectedCount === 1 ? 'Enter one page number.' : 'Enter pages such as 1-4, 7.';
  const parts = text.replace(/\s*[-–—]\s*/g, '-').match(/[^\s,;]+/g);
  if (!parts) return formatHint;
  const pageIndices = new Set<number>();
  for (const part of parts) {
    const [, firstText, dash, lastText] = /^(\d+)(?:(-)(\d*))?$/.exec(part) ?? [];
    if (!firstText) return formatHint;
    const first = Number(firstText);
    const last = dash ? Number(lastText || pageCount) : first;
    if (Math.min(first, last) < 1 || Math.max(first, last) > pageCount)
      return pageCount === 1 ? 'There is only page 1.' : `There are only pages 1 to ${pageCount}.`;
    if (first > last) return `Put the lower page first: ${last}-${first}.`;
    for (let pageNumber = first; pageNumber <= last; pageNumber += 1) {
      if (pageIndices.add(pageNumber - 1).size <= maxSelectedCount) continue;
      return maxSelectedCount === 1
        ? formatHint
        : `Choose up to ${formatCount(maxSelectedCount, 'page')} at a time.`;
    }
  }
  return [...pageIndices];
}

/** A text field that holds page numbers as in a print dialog, such as `1-4, 7, 10-`. */
export function createPageRangeField(pageCount: number, maxSelectedCount: number) {
  return z.string().transform((text, context) => {
    const result = parsePageRange(text, pageCount, maxSelectedCount);
    if (typeof result !== 'string') return result;
    context.addIssue(result);
    return z.NEVER;
  });
}
