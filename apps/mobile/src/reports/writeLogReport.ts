import { formatCount, formatDateTime, joinDetails } from '../domain/common/format';
import type { WriteLogEntry } from '../domain/tags/records';
import type { ReportContent, ReportTone } from './types';

const COLUMNS = [
  { header: 'Time', weight: 4 },
  { header: 'Tag', weight: 6 },
  { header: 'Old value', weight: 3 },
  { header: 'New value', weight: 3 },
  { header: 'Outcome', weight: 4 },
  { header: 'Detail', weight: 6 },
  { header: 'Controller', weight: 5 },
];

interface WriteLogReportInput {
  entries: readonly WriteLogEntry[];
  outcomes: Record<WriteLogEntry['outcome'], { title: string; tone: ReportTone }>;
  /** Marks a report that holds only part of the log. */
  filterDescription?: string;
}

export function buildWriteLogReport({
  entries,
  outcomes,
  filterDescription,
}: WriteLogReportInput): ReportContent {
  const rows = entries.map(({ at, path, oldValue, newValue, outcome, detail, controller }) => [
    formatDateTime(at),
    path,
    oldValue,
    newValue,
    { text: outcomes[outcome].title, tone: outcomes[outcome].tone },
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
