import { convertToNumber } from '../../domain/tags/formatTagValue';
import type { TagReading } from '../../domain/tags/types';
import { CSV_BOM, formatCsvRow } from '../../domain/common/csv';

export const LINE_END = '\r\n';
const TIMESTAMP_LENGTH = '2000-01-01T00:00:00.000Z'.length;

/** Starts the text of a GAP row across which edges and pulses are measured. */
export const STALL_TEXT_PREFIX = 'Late sample:';

export type LogMarker = 'GAP' | 'NOTE';

export type LogRow =
  { type: 'sample'; timeMs: number; values: number[] } | { type: LogMarker; timeMs: number; text: string };

export function formatHeaderRow(tagPaths: readonly string[]): string {
  return CSV_BOM + formatCsvRow(['Timestamp', ...tagPaths]);
}

/** Returns a reading's value for a log or chart. A 64-bit integer stays exact. */
export function getSampleValue(reading: TagReading): number | bigint | undefined {
  if (reading.status !== 'live') return undefined;
  return typeof reading.value === 'bigint' ? reading.value : convertToNumber(reading);
}

/** An undefined value becomes an empty cell. */
export function formatSampleRow(timeMs: number, values: readonly (number | bigint | undefined)[]): string {
  return `${new Date(timeMs).toISOString()},${values.join(',')}${LINE_END}`;
}

/**
 * The text follows the timestamp in the first cell and the tag cells stay empty, because a spreadsheet plots text
 * in a value column as 0. Delimiters are removed from `text`, so that a row is always one unquoted line.
 */
export function formatMarkerRow(timeMs: number, marker: LogMarker, text: string, tagCount: number): string {
  const plainText = text.replace(/[\s",;]+/g, ' ');
  return `${new Date(timeMs).toISOString()} # ${marker}: ${plainText}${','.repeat(tagCount)}${LINE_END}`;
}

/** Returns undefined for a header or a damaged line. An empty cell becomes NaN. */
export function parseLogRow(line: string, tagCount: number): LogRow | undefined {
  const cells = line.split(',');
  if (cells.length !== tagCount + 1 || line[TIMESTAMP_LENGTH - 1] !== 'Z') return undefined;
  const firstCell = cells[0] as string;
  const timeMs = Date.parse(firstCell.slice(0, TIMESTAMP_LENGTH));
  if (Number.isNaN(timeMs)) return undefined;
  if (firstCell.length > TIMESTAMP_LENGTH) {
    const [, marker, text = ''] = /^ # (GAP|NOTE): (.*)$/.exec(firstCell.slice(TIMESTAMP_LENGTH)) ?? [];
    return marker ? { type: marker as LogMarker, timeMs, text } : undefined;
  }
  const values: number[] = [];
  for (let index = 1; index <= tagCount; index += 1) values.push(cells[index] ? Number(cells[index]) : NaN);
  return { type: 'sample', timeMs, values };
}
