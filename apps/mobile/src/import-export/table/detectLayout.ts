import { countKnownHeaders, EXACT_SCORE, matchHeader, type HeaderMatch } from './matchHeader';
import type { ColumnDefinition, Sheet, SheetRow, TableDefinition, TableLayout } from './types';
import { isPlaceholder } from './vocabulary';

export const HEADER_SEARCH_ROW_COUNT = 30;
const MAX_HEADER_ROW_COUNT = 3;
const SAMPLE_VALUE_COUNT = 60;
/** With fewer values, one mistyped cell would disqualify its column instead of being reported. */
const MIN_CONCLUSIVE_VALUE_COUNT = 3;
const REQUIRED_BONUS = 15;
const VALUE_MATCH_WEIGHT = 70;
const EMPTY_COLUMN_PENALTY = 45;

/** Returns the score of `match` given the column's values, or 0 if the values contradict it. */
function scoreValues(match: HeaderMatch, column: ColumnDefinition, values: readonly string[]): number {
  if (values.length === 0)
    return !match.isCertain && column.matchesValue ? 0 : Math.max(1, match.score - EMPTY_COLUMN_PENALTY);
  if (!column.matchesValue) return match.score;
  const matchRatio = values.filter(column.matchesValue).length / values.length;
  const needsMatch =
    !match.isCertain || (column.requiresMatchingValue && values.length >= MIN_CONCLUSIVE_VALUE_COUNT);
  if (needsMatch && matchRatio === 0) return 0;
  return Math.max(1, match.score - VALUE_MATCH_WEIGHT * (1 - matchRatio) ** 2);
}

/** Assigns each field its best remaining column. Without `getValues`, only the header text counts. */
function mapColumns(
  headers: readonly string[],
  definition: TableDefinition,
  getValues?: (columnIndex: number) => string[],
) {
  const candidates = headers.flatMap((header, columnIndex) => {
    const matches = matchHeader(header, definition);
    const values = matches.length > 0 ? getValues?.(columnIndex) : undefined;
    return matches.flatMap((match) => {
      const column = definition.columns[match.field];
      const score = column && values ? scoreValues(match, column, values) : match.score;
      return score > 0
        ? { field: match.field, columnIndex, score: score + (column?.isRequired ? REQUIRED_BONUS : 0) }
        : [];
    });
  });
  candidates.sort((left, right) => right.score - left.score || left.columnIndex - right.columnIndex);
  const columnIndexes: Record<string, number> = {};
  const usedColumnIndexes = new Set<number>();
  let totalScore = 0;
  for (const { field, columnIndex, score } of candidates) {
    if (field in columnIndexes || usedColumnIndexes.has(columnIndex)) continue;
    columnIndexes[field] = columnIndex;
    usedColumnIndexes.add(columnIndex);
    totalScore += score;
  }
  return { columnIndexes, totalScore };
}

/** Joins stacked header cells. A group title extends over the empty cells to its right that have a subheader. */
function joinHeaderRows(rows: readonly SheetRow[]): string[] {
  const width = Math.max(0, ...rows.map(({ cells }) => cells.length));
  const groupTitles = rows.map(() => '');
  return Array.from({ length: width }, (_, columnIndex) => {
    const parts = rows.map(({ cells }, level) => {
      const text = cells[columnIndex] ?? '';
      const subheader = rows[level + 1]?.cells[columnIndex];
      groupTitles[level] = subheader && subheader !== text ? text || (groupTitles[level] ?? '') : '';
      return text || groupTitles[level];
    });
    return [...new Set(parts)].filter(Boolean).join(' ');
  });
}

/** True if `row` shares a merged cell with the row above, or fills a gap in it. */
function canContinueHeader(row: SheetRow, upperRow: SheetRow): boolean {
  if (row.rowNumber !== upperRow.rowNumber + 1 || upperRow.cells.filter(Boolean).length < 2) return false;
  return (
    row.mergedColumnIndexes !== undefined ||
    (row.cells.some((cell, index) => cell !== '' && !upperRow.cells[index]) &&
      upperRow.cells.some((cell, index) => cell !== '' && !row.cells[index]))
  );
}

/** Includes subheaders that add no field but tell columns apart, such as "Type" and "No." below "Cable". */
function appendSubheaders(
  headerRows: SheetRow[],
  rows: readonly SheetRow[],
  definition: TableDefinition,
): SheetRow[] {
  const lastRow = headerRows.at(-1);
  const nextRow = lastRow && rows[rows.indexOf(lastRow) + 1];
  if (
    !nextRow ||
    !canContinueHeader(nextRow, lastRow) ||
    nextRow.cells.some((cell, index) => /\d/.test(cell) && cell !== lastRow.cells[index])
  )
    return headerRows;
  const countFields = (candidateRows: SheetRow[]) =>
    Object.keys(mapColumns(joinHeaderRows(candidateRows), definition).columnIndexes).length;
  const extendedRows = [...headerRows, nextRow];
  // Without a merged cell, only an empty first cell and a known header tell a subheader from a record.
  const isSubheader =
    nextRow.mergedColumnIndexes !== undefined ||
    (!nextRow.cells[0] && countKnownHeaders(nextRow.cells, [definition]) > 0);
  return isSubheader && countFields(extendedRows) >= countFields(headerRows) ? extendedRows : headerRows;
}

/** Returns the first filled cells of a column. */
export function listSampleValues(
  { sheet, headerRowNumber, headers }: Pick<TableLayout, 'sheet' | 'headerRowNumber' | 'headers'>,
  columnIndex: number,
): string[] {
  const values: string[] = [];
  for (const { rowNumber, cells, mergedColumnIndexes } of sheet.rows) {
    const text = cells[columnIndex];
    if (!text || rowNumber <= headerRowNumber || text === headers[columnIndex]) continue;
    if (isPlaceholder(text) || mergedColumnIndexes?.includes(columnIndex)) continue;
    if (values.push(text) === SAMPLE_VALUE_COUNT) break;
  }
  return values;
}

function createLayout(
  sheet: Sheet,
  definition: TableDefinition,
  headerRows: readonly SheetRow[],
): TableLayout {
  const headerRowNumber = headerRows.at(-1)?.rowNumber ?? 0;
  const headers = joinHeaderRows(headerRows);
  const getValues = (columnIndex: number) =>
    listSampleValues({ sheet, headerRowNumber, headers }, columnIndex);
  const { columnIndexes } = mapColumns(headers, definition, getValues);
  return { sheet, definition, isIncluded: true, headerRowNumber, headers, columnIndexes };
}

/** Maps the columns for a header row that the user chose. Row 0 means that the sheet has no header. */
export function selectHeaderRow({ sheet, definition }: TableLayout, headerRowNumber: number): TableLayout {
  const headerRows = sheet.rows.filter(({ rowNumber }) => rowNumber === headerRowNumber);
  return { ...createLayout(sheet, definition, headerRows), headerRowNumber };
}

/** Finds the header among the first rows. `score` compares sheets and definitions; it is 0 without a known header. */
export function detectLayout(
  sheet: Sheet,
  definition: TableDefinition,
): { layout: TableLayout; score: number } {
  const rows = sheet.rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  // A header in an unknown language is taken to be the first row that is about as wide as the widest.
  const cellCounts = rows.map(({ cells }) => cells.filter(Boolean).length);
  const minCellCount = 0.7 * Math.max(...cellCounts);
  const widestRowIndex = cellCounts.findIndex((cellCount) => cellCount >= minCellCount);
  let best = { score: 0, headerRows: rows.slice(widestRowIndex, widestRowIndex + 1) };

  for (let rowCount = 1; rowCount <= MAX_HEADER_ROW_COUNT; rowCount += 1) {
    for (let start = 0; start + rowCount <= rows.length; start += 1) {
      const headerRows = rows.slice(start, start + rowCount);
      if (
        !headerRows.every((row, index) => index === 0 || canContinueHeader(row, headerRows[index - 1] ?? row))
      )
        continue;
      const { columnIndexes, totalScore } = mapColumns(joinHeaderRows(headerRows), definition);
      // One known word in a title or a data row does not make it the header.
      const isPlausible =
        Object.keys(columnIndexes).length > 1 || start === widestRowIndex || totalScore > EXACT_SCORE;
      if (isPlausible && totalScore > best.score) best = { score: totalScore, headerRows };
    }
  }
  return {
    layout: createLayout(sheet, definition, appendSubheaders(best.headerRows, rows, definition)),
    score: best.score,
  };
}

/** Returns the labels of the required columns that `layout` does not map. */
export function listMissingColumns({ definition, columnIndexes }: TableLayout): string[] {
  return Object.entries(definition.columns)
    .filter(([field, { isRequired }]) => isRequired && columnIndexes[field] === undefined)
    .map(([, { label }]) => label);
}

export function listUnmappedHeaders({ headers, columnIndexes }: TableLayout): string[] {
  const mappedIndexes = new Set(Object.values(columnIndexes));
  return headers.filter((header, columnIndex) => header !== '' && !mappedIndexes.has(columnIndex));
}

/** A sheet whose header scores at least this fraction of the best one continues the same list. */
const MIN_SCORE_RATIO = 0.75;

/** Includes the best sheet and those like it, since lists are often split by cabinet or signal type. */
export function detectListLayouts(sheets: readonly Sheet[], definition: TableDefinition): TableLayout[] {
  const candidates = sheets.map((sheet) => {
    const { layout, score } = detectLayout(sheet, definition);
    const hasRecords = (sheet.rows.at(-1)?.rowNumber ?? 0) > layout.headerRowNumber;
    return {
      layout,
      score,
      isUsable: hasRecords && !sheet.isHidden && listMissingColumns(layout).length === 0,
    };
  });
  const [best] = [...candidates].sort(
    (left, right) =>
      Number(right.isUsable) - Number(left.isUsable) ||
      right.score - left.score ||
      right.layout.sheet.rows.length - left.layout.sheet.rows.length,
  );
  return candidates.map((candidate) => ({
    ...candidate.layout,
    isIncluded:
      candidate === best || (candidate.isUsable && candidate.score >= MIN_SCORE_RATIO * (best?.score ?? 0)),
  }));
}

/** Maps `field` to a column, or to none. Two fields may share a column. */
export function assignColumn(
  layout: TableLayout,
  field: string,
  columnIndex: number | undefined,
): TableLayout {
  return { ...layout, columnIndexes: { ...layout.columnIndexes, [field]: columnIndex } };
}
