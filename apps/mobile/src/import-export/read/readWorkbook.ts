import { strFromU8, unzipSync } from 'fflate';
import type { CellObject, Range, WorkSheet } from 'xlsx';

import { assertByteSize, assertRowCount, MAX_SHEET_ROW_COUNT } from '../limits';
import type { Sheet, SheetRow } from '../table/types';
import { cleanCellText, normalizeLineBreaks } from './cleanCellText';

/** No smaller worksheet part can exceed MAX_SHEET_ROW_COUNT by enough to delay its refusal. */
const ROW_COUNT_CHECK_BYTE_SIZE = 4_000_000;
const SIGNIFICANT_DIGIT_COUNT = 15;
/** A reference designation such as `=A1+S2-K1`, which a spreadsheet stores as a formula when it is typed. */
const DESIGNATION_FORMULA_PATTERN = /^[\w.:+-]+$/;

/** The functions of the lazily loaded parser that convert a cell. */
interface CellFormatter {
  formatCell(cell: CellObject): string;
  isDateFormat(numberFormat: string | number): boolean;
}

function runParser<Result>(parse: () => Result): Result {
  try {
    return parse();
  } catch (cause) {
    const message = /password|encrypt/i.test(String(cause))
      ? 'This workbook is protected by a password. Save a copy without the password.'
      : 'This file is damaged or is not a workbook. Open it in Excel and save it as XLSX or CSV.';
    throw new Error(message, { cause });
  }
}

/** Checks the limits from the ZIP directory and the raw XML, which is far quicker than parsing the workbook. */
function assertArchiveLimits(bytes: Uint8Array): void {
  let unpackedByteSize = 0;
  runParser(() =>
    unzipSync(bytes, {
      filter: ({ originalSize }) => {
        unpackedByteSize += originalSize;
        return false;
      },
    }),
  );
  assertByteSize('unpackedWorkbook', unpackedByteSize);
  const largeSheets = runParser(() =>
    unzipSync(bytes, {
      filter: ({ name, originalSize }) =>
        /worksheets\/.*\.xml$/.test(name) && originalSize > ROW_COUNT_CHECK_BYTE_SIZE,
    }),
  );
  for (const content of Object.values(largeSheets)) {
    const rows = strFromU8(content, true).split('</row>');
    assertRowCount(
      rows.filter((row) => row.includes('</v>') || row.includes('</is>')).length,
      MAX_SHEET_ROW_COUNT,
    );
  }
}

function roundToCellPrecision(value: number): number {
  return Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT));
}

function getCellText(cell: CellObject, { formatCell }: CellFormatter): string {
  const { t: type, v: value, f: formula, z: numberFormat } = cell;
  if (formula && (type === 'z' || type === 'e' || value === 0) && DESIGNATION_FORMULA_PATTERN.test(formula))
    return `=${formula}`;
  // A formula without a stored result, as scripts write them.
  if (type === 'z') return formula ? '#CALC!' : '';
  if (type === 'e') return formatCell(cell) || '#VALUE!';
  // The General format abbreviates long numbers, which would change an identifier.
  if (typeof value === 'number' && (numberFormat ?? 'General') === 'General')
    return String(roundToCellPrecision(value));
  return cleanCellText(normalizeLineBreaks(typeof value === 'string' ? value : formatCell(cell)));
}

function convertRow(cells: readonly CellObject[], rowNumber: number, formatter: CellFormatter): SheetRow {
  const row: SheetRow = { rowNumber, cells: [] };
  cells.forEach((cell, columnIndex) => {
    const text = getCellText(cell, formatter);
    if (text === '') return;
    setCellText(row, columnIndex, text);
    if (cell.t !== 'n' || typeof cell.v !== 'number') return;
    const value = text.endsWith('%') ? roundToCellPrecision(cell.v * 100) : cell.v;
    (row.typedValues ??= {})[columnIndex] = cell.z && formatter.isDateFormat(cell.z) ? 'date' : value;
  });
  return row;
}

function setCellText({ cells }: SheetRow, columnIndex: number, text: string): void {
  while (cells.length < columnIndex) cells.push('');
  cells[columnIndex] = text;
}

/** A cell that is merged downwards applies to each of its rows. */
function fillMergedCells(rowsByIndex: ReadonlyMap<number, SheetRow>, merges: readonly Range[]): void {
  for (const { s: start, e: end } of merges) {
    const sourceRow = rowsByIndex.get(start.r);
    const text = sourceRow?.cells[start.c];
    if (!text) continue;
    const typedValue = sourceRow.typedValues?.[start.c];
    for (let rowIndex = start.r + 1; rowIndex <= end.r; rowIndex += 1) {
      const row = rowsByIndex.get(rowIndex);
      if (!row) continue;
      setCellText(row, start.c, text);
      (row.mergedColumnIndexes ??= []).push(start.c);
      if (typedValue !== undefined) (row.typedValues ??= {})[start.c] = typedValue;
    }
  }
}

function convertRows(sheet: WorkSheet | undefined, formatter: CellFormatter): SheetRow[] {
  const rowsByIndex = new Map<number, SheetRow>();
  sheet?.['!data']?.forEach((cells, rowIndex) => {
    const row = convertRow(cells, rowIndex + 1, formatter);
    if (row.cells.length > 0) rowsByIndex.set(rowIndex, row);
  });
  fillMergedCells(rowsByIndex, sheet?.['!merges'] ?? []);
  return [...rowsByIndex.values()];
}

/** Reads XLSX, XLS or ODS bytes, or the text of an HTML table or an Excel 2003 XML file. */
export async function readWorkbook(content: Uint8Array | string, isZipArchive: boolean): Promise<Sheet[]> {
  if (isZipArchive && typeof content !== 'string') assertArchiveLimits(content);
  const { read, SSF, utils } = await import('xlsx');
  const workbook = runParser(() => {
    const parsedWorkbook = read(content, {
      type: typeof content === 'string' ? 'string' : 'array',
      dense: true,
      raw: true,
      cellNF: true,
      cellHTML: false,
      cellText: false,
      sheetStubs: true,
    });
    // The parser omits a sheet that it cannot read, without throwing.
    const damagedName = parsedWorkbook.SheetNames.find((name) => !parsedWorkbook.Sheets[name]);
    if (damagedName !== undefined) throw new Error(`Sheet "${damagedName}" could not be parsed`);
    return parsedWorkbook;
  });
  return workbook.SheetNames.map((name, index) => ({
    name,
    rows: convertRows(workbook.Sheets[name], { formatCell: utils.format_cell, isDateFormat: SSF.is_date }),
    isHidden: Boolean(workbook.Workbook?.Sheets?.[index]?.Hidden),
  }));
}
