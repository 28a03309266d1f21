import { unzipSync, zipSync } from 'fflate';
import type { CellObject } from 'xlsx';

import { forEachRow, NULL_TASK_MONITOR, type TaskMonitor } from '../../domain/common/task';
import { CSV_BOM, CSV_MIME_TYPE, formatCsvRow, type CellValue } from '../../domain/common/csv';

export interface ExportTable {
  /** The sheet name: at most 31 characters, and none of `\ / ? * [ ] :`. */
  name: string;
  headers: readonly string[];
  rows: readonly (readonly CellValue[])[];
}

export type ExportFormat = 'xlsx' | 'csv';

export const EXPORT_MIME_TYPES: Record<ExportFormat, string> = {
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  csv: CSV_MIME_TYPE,
};

const TEXT_NUMBER_FORMAT = '@';
/** The number of text-formatted rows in a table without records. */
const TEMPLATE_ROW_COUNT = 500;
const MIN_COLUMN_WIDTH = 10;
const MAX_COLUMN_WIDTH = 60;
/** OOXML reads `_x0041_` as "A" unless its first underscore is escaped. */
const OOXML_ESCAPE_PATTERN = /_(?=x[\da-f]{4}_)/gi;

/** Several tables become sections, each headed by its name in square brackets. */
async function writeCsv(tables: readonly ExportTable[], monitor: TaskMonitor): Promise<Uint8Array> {
  const sections: string[] = [];
  for (const { name, headers, rows } of tables) {
    const lines = [tables.length > 1 ? formatCsvRow([`[${name}]`]) : '', formatCsvRow(headers)];
    await forEachRow(rows, monitor, (row) => lines.push(formatCsvRow(row)));
    sections.push(lines.join(''));
  }
  return new TextEncoder().encode(CSV_BOM + sections.join('\r\n'));
}

function createCell(value: CellValue): CellObject {
  if (typeof value === 'number') return { t: 'n', v: value };
  if (value === undefined) return { t: 'z' };
  // An empty cell keeps the text format, so that `007` typed into it later stays text.
  return { t: 's', v: value.replace(OOXML_ESCAPE_PATTERN, '_x005F_'), z: TEXT_NUMBER_FORMAT };
}

async function writeWorkbook(tables: readonly ExportTable[], monitor: TaskMonitor): Promise<Uint8Array> {
  const { utils, write } = await import('xlsx');
  const workbook = utils.book_new();
  for (const { name, headers, rows } of tables) {
    const emptyRows = Array.from({ length: rows.length === 0 ? TEMPLATE_ROW_COUNT : 0 }, () =>
      headers.map(() => ''),
    );
    const allRows = [headers, ...rows, ...emptyRows];
    const measureColumn = (columnIndex: number) =>
      allRows.reduce(
        (width, row) => Math.max(width, String(row[columnIndex] ?? '').length),
        MIN_COLUMN_WIDTH,
      );
    const sheet = {
      '!ref': utils.encode_range({ r: 0, c: 0 }, { r: allRows.length - 1, c: headers.length - 1 }),
      '!data': allRows.map((row) => row.map(createCell)),
      '!cols': headers.map((_, index) => ({ wch: Math.min(MAX_COLUMN_WIDTH, measureColumn(index) + 2) })),
    };
    utils.book_append_sheet(workbook, sheet, name);
  }
  await monitor.reportProgress(0.1);
  const archive = new Uint8Array(write(workbook, { type: 'array', bookType: 'xlsx', bookSST: true }));
  await monitor.reportProgress(0.8);
  // The writer's own compression gives files of over twice the size, which a long list could not import again.
  return zipSync(unzipSync(archive), { level: 1 });
}

export function writeTables(
  tables: readonly ExportTable[],
  format: ExportFormat,
  monitor = NULL_TASK_MONITOR,
): Promise<Uint8Array> {
  return format === 'csv' ? writeCsv(tables, monitor) : writeWorkbook(tables, monitor);
}
