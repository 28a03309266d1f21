import Papa from 'papaparse';

import type { TaskMonitor } from '../../domain/common/task';
import { removeFormulaGuard } from '../../domain/common/csv';
import { assertRowCount, MAX_SHEET_ROW_COUNT } from '../limits';
import { TABLE_DEFINITIONS } from '../listTypes';
import { countKnownHeaders } from '../table/matchHeader';
import type { Sheet, SheetRow } from '../table/types';
import { cleanCellText } from './cleanCellText';

const DELIMITERS = [';', '\t', ',', '|'];
const SEPARATOR_LINE_PATTERN = /^"?sep=(.)"?[,;\t]*\n/i;
const SAMPLE_ROW_COUNT = 50;
const CHUNK_LENGTH = 16_384;

/**
 * The delimiter is the one that yields a row of known headers or, failing that, the most rows of one width.
 * The parser's own guess fails on title rows and on decimal commas.
 */
function detectDelimiter(text: string): string {
  const definitions = Object.values(TABLE_DEFINITIONS).flat();
  const scores = DELIMITERS.map((delimiter) => {
    const sample = Papa.parse<string[]>(text.slice(0, 4 * CHUNK_LENGTH), {
      delimiter,
      newline: '\n',
      preview: SAMPLE_ROW_COUNT,
    });
    const rowCountsByWidth = new Map<number, number>();
    let headerCount = 1;
    for (const cells of sample.data.filter(({ length }) => length > 1)) {
      rowCountsByWidth.set(cells.length, (rowCountsByWidth.get(cells.length) ?? 0) + 1);
      headerCount = Math.max(headerCount, countKnownHeaders(cells, definitions));
    }
    return headerCount * (SAMPLE_ROW_COUNT + 1) + Math.max(0, ...rowCountsByWidth.values());
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ',';
}

/** The parser recognizes a quoted cell only if the quotation mark is its first character. */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  if (!text.includes(' "') || !DELIMITERS.includes(delimiter)) return text;
  const pattern = new RegExp(`(^|[${delimiter}]) *("[^"]*(?:""[^"]*)*") *(?=[${delimiter}]|$)`, 'gm');
  return text.replace(pattern, '$1$2');
}

function createRow(rowNumber: number, { data, errors }: Papa.ParseStepResult<string[]>): SheetRow {
  const cells = data.map((cell) => {
    const text = cleanCellText(cell);
    return text[0] === "'" ? removeFormulaGuard(text).trim() : text;
  });
  if (errors.length === 0) return { rowNumber, cells };
  // Beyond an unclosed quotation mark, the boundaries of all following rows are unknown.
  if (cells.some((cell) => cell.includes('\n')))
    throw new Error(
      `Row ${rowNumber} opens a quotation mark (") and does not close it at the end of the cell. Correct that row.`,
    );
  return { rowNumber, cells, error: 'A quotation mark (") is not closed at the end of its cell.' };
}

/** Calls `onRow` for each non-empty row of `text`, whose line breaks must be LF. */
export async function parseCsvRows(
  text: string,
  delimiter: string,
  monitor: TaskMonitor,
  onRow: (row: SheetRow) => void,
): Promise<void> {
  const input = removeSpacesBeforeQuotes(text, delimiter);
  let rowNumber = 0;
  let chunkLength = CHUNK_LENGTH;
  for (let offset = 0; offset < input.length;) {
    await monitor.reportProgress(offset / input.length);
    const records: Papa.ParseStepResult<string[]>[] = [];
    // The leading line break stops the parser from removing a byte order mark, which would shift its cursor.
    Papa.parse<string[]>(`\n${input.slice(offset, offset + chunkLength)}`, {
      delimiter,
      newline: '\n',
      step: (record) => records.push(record),
    });
    records.shift();
    const isLastChunk = offset + chunkLength >= input.length;
    // The last record of a chunk may be incomplete, so the next chunk starts with it.
    if (!isLastChunk) records.pop();
    for (const record of records) {
      const row = createRow((rowNumber += 1), record);
      if (row.cells.some(Boolean)) onRow(row);
    }
    if (isLastChunk) return;
    offset += (records.at(-1)?.meta.cursor ?? 1) - 1;
    chunkLength = records.length > 0 ? CHUNK_LENGTH : 2 * chunkLength;
  }
}

export async function readCsv(text: string, name: string, monitor: TaskMonitor): Promise<Sheet> {
  // Excel does not show the `sep=` line, so it has no row number.
  const separatorLine = SEPARATOR_LINE_PATTERN.exec(text);
  const content = separatorLine ? text.slice(separatorLine[0].length) : text;
  const delimiter = separatorLine?.[1] ?? detectDelimiter(content);
  const rows: SheetRow[] = [];
  await parseCsvRows(content, delimiter, monitor, (row) =>
    assertRowCount(rows.push(row), MAX_SHEET_ROW_COUNT),
  );
  return { name, rows, delimiter };
}
