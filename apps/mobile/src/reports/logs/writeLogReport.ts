import { formatCount, formatDateTime, joinDetails } from '../../domain/common/format';
import { WRITE_OUTCOMES, type WriteLogEntry } from '../../domain/tags/records';
import type { ReportContent } from '../types';

const COLUMNS = [
  { header: 'Time', weight: 4 },
  { header: 'Tag', weight: 6 },
  { header: 'Old value', weight: 3 },
  { header: 'New value', weight: 3 },
  { header: 'Outcome', weight: 4 },
  { header: 'Detail', weight: 6 },
  { header: 'Controller', weight: 5 },
];

/** `filterDescription` marks a report that holds only part of the log. */
export function buildWriteLogReport(
  entries: readonly WriteLogEntry[],
  filterDescription?: string,
): ReportContent {
  const rows = entries.map(({ at, path, oldValue, newValue, outcome, detail, controller }) => [
    formatDateTime(at),
    path,
    oldValue,
    newValue,
    { text: WRITE_OUTCOMES[outcome].title, tone: WRITE_OUTCOMES[outcome].tone },
    detail,
    controller,
  ]);
  const title = joinDetails(
    formatCount(entries.length, 'write'),
    filterDescription && `filter: ${filterDescription}`,
  );
  return {
    title: 'Write log',
    sections: [
      { title, blocks: [{ type: 'table', columns: COLUMNS, rows, emptyText: 'No writes recorded.' }] },
    ],
  };
}
