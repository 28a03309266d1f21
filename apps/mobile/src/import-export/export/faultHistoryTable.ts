import {
  describeDuration,
  describeSource,
  describeState,
  getDurationMs,
} from '../../domain/alarms/describeAlarms';
import { ALARM_SEVERITY_LABELS, LEVEL_LABELS, type AlarmEvent } from '../../domain/alarms/types';
import { formatDateTime } from '../../domain/common/format';
import { parseDecimal } from '../../domain/common/parseDecimal';
import type { CellValue } from '../../domain/common/csv';
import type { ExportTable } from './writeTables';

/** Empty unless the start and the end were both observed, so that a sum over the column is not wrong. */
function getExactDurationSeconds(event: AlarmEvent): CellValue {
  const durationMs = getDurationMs(event);
  return durationMs === undefined || event.isRaisedAfterGap || event.isClearedAfterGap
    ? ''
    : durationMs / 1000;
}

/** A LINT beyond 2^53 stays text, because a spreadsheet would round it. */
function createValueCell({ valueText }: AlarmEvent): CellValue {
  const value = parseDecimal(valueText);
  return value !== undefined && Math.abs(value) <= Number.MAX_SAFE_INTEGER ? value : valueText;
}

const COLUMNS: Record<string, (event: AlarmEvent) => CellValue> = {
  Raised: ({ raisedAt }) => formatDateTime(raisedAt),
  Cleared: ({ clearedAt }) => (clearedAt ? formatDateTime(clearedAt) : ''),
  Acknowledged: ({ ackAt }) => (ackAt ? formatDateTime(ackAt) : ''),
  Text: ({ text }) => text,
  Tag: ({ tagPath }) => tagPath,
  Severity: ({ severity }) => ALARM_SEVERITY_LABELS[severity],
  Level: ({ level }) => LEVEL_LABELS[level],
  Limit: ({ limit }) => limit,
  Value: createValueCell,
  Duration: describeDuration,
  Seconds: getExactDurationSeconds,
  // An uncleared event is in the history only while the other source is selected.
  State: (event) => describeState(event, false),
  Source: describeSource,
  'Raised (UTC)': ({ raisedAt }) => raisedAt,
};

export function createFaultHistoryTable(history: readonly AlarmEvent[]): ExportTable {
  const cellFactories = Object.values(COLUMNS);
  let rows: CellValue[][] | undefined;
  return {
    name: 'Fault history',
    headers: Object.keys(COLUMNS),
    // A getter defers the formatting until the export runs behind its progress sheet.
    get rows() {
      rows ??= history.map((event) => cellFactories.map((createCell) => createCell(event)));
      return rows;
    },
  };
}
