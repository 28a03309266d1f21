import { truncateText } from '../../domain/common/format';
import { forEachRow, scaleProgress, type TaskMonitor } from '../../domain/common/task';
import { assertRowCount } from '../limits';
import { collapseWhitespace } from '../read/cleanCellText';
import { RowError, RowReader } from './RowReader';
import type { ParsedRow, RowLocation, RowMessages, SheetRow, TableDefinition, TableLayout } from './types';

/** The inputs of one preview, and the messages that it collects. */
export interface ParseContext {
  /** The included layouts. */
  layouts: readonly TableLayout[];
  messages: RowMessages;
  monitor: TaskMonitor;
}

/** Returned by a row parser for a row that holds no record. */
export class SkippedRow {
  constructor(readonly reason: string) {}
}

const MAX_EXCERPT_LENGTH = 90;
const TOTAL_PATTERN = /^((grand |sub)?totals?|sum|(zwischen|gesamt)?summe|gesamt)(:.*)?$/i;
const RULE_PATTERN = /^[-=_*`\x1a]+$/;

export function createExcerpt(cells: readonly string[]): string {
  const text = cells.filter(Boolean).join(' · ');
  return collapseWhitespace(truncateText(text, MAX_EXCERPT_LENGTH));
}

/** Returns a function that recognizes a repetition of the header, and returns the column indexes that it sets. */
function createHeaderDetector({ headers, columnIndexes }: TableLayout) {
  const lowerCaseHeaders = headers.map((header) => header.toLowerCase());
  const mappedHeaders = new Set(
    Object.values(columnIndexes).flatMap((index) => lowerCaseHeaders[index ?? -1] || []),
  );
  const minMatchCount = Math.max(Math.min(2, mappedHeaders.size), Math.ceil(mappedHeaders.size / 2), 1);
  return ({ cells }: SheetRow): TableLayout['columnIndexes'] | undefined => {
    let matchCount = 0;
    for (const cell of cells) if (cell !== '' && mappedHeaders.has(cell.toLowerCase())) matchCount += 1;
    if (matchCount < minMatchCount) return undefined;
    const texts = cells.map((cell) => cell.toLowerCase());
    if ([...mappedHeaders].filter((header) => texts.includes(header)).length < minMatchCount)
      return undefined;
    const findColumn = (index = -1) => {
      const header = lowerCaseHeaders[index];
      const newIndex = !header || texts[index] === header ? index : texts.indexOf(header);
      return newIndex < 0 ? undefined : newIndex;
    };
    return Object.fromEntries(
      Object.entries(columnIndexes).map(([field, index]) => [field, findColumn(index)]),
    );
  };
}

/** True for a lower row of a header whose cells are merged downwards. */
function isHeaderContinuation({ cells, mergedColumnIndexes }: SheetRow, { headers }: TableLayout): boolean {
  return mergedColumnIndexes?.some((index) => cells[index] === headers[index]) ?? false;
}

/** Recognizes the rows that structure a list for its reader. */
function getSkipReason({ cells, skipReason }: SheetRow): string | undefined {
  if (skipReason) return skipReason;
  const firstCell = cells.find(Boolean) ?? '';
  if (RULE_PATTERN.test(firstCell) && RULE_PATTERN.test(cells.join(''))) return 'Separator line.';
  if (TOTAL_PATTERN.test(firstCell) && cells.every((cell) => cell === firstCell || /^(-?\d.*)?$/.test(cell)))
    return 'Total.';
  if (/^(#|\/\/) /.test(cells[0] ?? '') && cells.filter(Boolean).length === 1) return 'Comment.';
  return undefined;
}

function assertRowShape(
  { cells, error }: SheetRow,
  headerWidth: number,
  delimiter: string | undefined,
): void {
  if (error) throw new RowError(error);
  if (delimiter === undefined || headerWidth === 0 || cells.length <= headerWidth) return;
  if (!cells.slice(headerWidth).some(Boolean)) return;
  const delimiterName = delimiter === '\t' ? 'a tab' : `“${delimiter}”`;
  throw new RowError(
    `The row has more cells than the header. Put text that contains ${delimiterName} in quotation marks.`,
  );
}

/** Parses every included table of `definition`. Each non-empty row becomes a record, an error or a skipped row. */
export async function parseRows<Field extends string, Fields>(
  { layouts, messages, monitor }: ParseContext,
  definition: TableDefinition<Field>,
  parseRow: (reader: RowReader<Field>, location: RowLocation) => Fields | SkippedRow,
): Promise<ParsedRow<Fields>[]> {
  const parsedRows: ParsedRow<Fields>[] = [];
  for (const layout of layouts) {
    if (layout.definition !== definition) continue;
    const { rows, name, delimiter } = layout.sheet;
    const hasSheetName = layouts.length > 1 && delimiter === undefined;
    const reader = new RowReader<Field>(layout);
    const detectHeader = createHeaderDetector(layout);
    let headerWidth = layout.headers.length;

    const readRow = (row: SheetRow, location: RowLocation) => {
      if (isHeaderContinuation(row, layout)) return new SkippedRow('Part of the header.');
      const columnIndexes = detectHeader(row);
      if (columnIndexes) {
        reader.columnIndexes = columnIndexes;
        headerWidth = row.cells.length;
        return new SkippedRow('Repeated header.');
      }
      const skipReason = getSkipReason(row);
      if (skipReason) return new SkippedRow(skipReason);
      assertRowShape(row, headerWidth, delimiter);
      reader.selectRow(row);
      return parseRow(reader, location);
    };

    const position = layouts.indexOf(layout);
    await forEachRow(
      rows,
      scaleProgress(monitor, position / layouts.length, (position + 1) / layouts.length),
      (row) => {
        if (row.rowNumber <= layout.headerRowNumber) return;
        const location = hasSheetName
          ? { rowNumber: row.rowNumber, sheetName: name }
          : { rowNumber: row.rowNumber };
        try {
          const result = readRow(row, location);
          if (result instanceof SkippedRow) {
            messages.skippedRows.push({
              ...location,
              message: result.reason,
              excerpt: createExcerpt(row.cells),
            });
            return;
          }
          parsedRows.push({ location, fields: result });
          for (const message of reader.warnings) messages.warnings.push({ ...location, message });
        } catch (error) {
          if (!(error instanceof RowError)) throw error;
          messages.errors.push({ ...location, message: error.message, excerpt: createExcerpt(row.cells) });
        }
        assertRowCount(parsedRows.length + messages.errors.length);
      },
    );
  }
  return parsedRows;
}

/** Refers to a row within a sentence: "row 12", or "row 12 of Cabinet 2". */
export function describeLocation({ rowNumber, sheetName }: RowLocation): string {
  return sheetName === undefined ? `row ${rowNumber}` : `row ${rowNumber} of ${sheetName}`;
}
