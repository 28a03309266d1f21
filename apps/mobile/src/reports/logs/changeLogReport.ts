import type { ChangeEntry } from '../../domain/changes/types';
import { formatCount, joinDetails } from '../../domain/common/format';
import { buildChangeLogSection } from './changeLogSection';
import type { ReportContent } from '../types';

/** `filterDescription` marks a report that holds only part of the log. */
export function buildChangeLogReport(
  entries: readonly ChangeEntry[],
  filterDescription?: string,
): ReportContent {
  const title = joinDetails(
    formatCount(entries.length, 'change'),
    filterDescription && `filter: ${filterDescription}`,
  );
  return { title: 'Change log', sections: [{ ...buildChangeLogSection(entries), title }] };
}
