/** A number is written as a number; a string always stays text. */
export type CellValue = string | number | undefined;

/** Without the byte order mark, Excel reads a CSV file in the system's legacy code page. */
export const CSV_BOM = '\uFEFF';
export const CSV_MIME_TYPE = 'text/csv';

/** Includes text that already has apostrophes before the operator, so that `removeFormulaGuard` is an exact inverse. */
const FORMULA_PATTERN = /^['\s]*[=+\-@]/;
/** Includes the delimiters of other locales, whose spreadsheets would otherwise split the cell. */
const QUOTED_PATTERN = /[",;\t\r\n]/;

function escapeCsvCell(value: CellValue): string {
  if (typeof value !== 'string') return String(value ?? '');
  const text = FORMULA_PATTERN.test(value) ? `'${value}` : value;
  return QUOTED_PATTERN.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
}

/** Returns one line including its CRLF. Text that a spreadsheet would run as a formula gets a leading apostrophe. */
export function formatCsvRow(cells: readonly CellValue[]): string {
  return `${cells.map(escapeCsvCell).join(',')}\r\n`;
}

export function removeFormulaGuard(text: string): string {
  return text[0] === "'" && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}
