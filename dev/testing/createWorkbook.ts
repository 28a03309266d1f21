import { utils, write, type BookType, type CellObject } from 'xlsx';

type WorkbookRows = (string | number | boolean | CellObject | undefined)[][];

interface WorkbookOptions {
  /** Ranges of the first sheet, such as `A1:A2`. */
  mergedRanges?: string[];
  hiddenSheetName?: string;
  bookType?: BookType;
}

/** Builds a workbook without the app's exporter. */
export function createWorkbook(
  rowsBySheetName: Record<string, WorkbookRows>,
  { mergedRanges = [], hiddenSheetName, bookType = 'xlsx' }: WorkbookOptions = {},
): Uint8Array {
  const workbook = utils.book_new();
  Object.entries(rowsBySheetName).forEach(([name, rows], index) => {
    const sheet = utils.aoa_to_sheet(rows);
    if (index === 0) sheet['!merges'] = mergedRanges.map(utils.decode_range);
    utils.book_append_sheet(workbook, sheet, name);
  });
  workbook.Workbook = {
    Sheets: workbook.SheetNames.map((name) => ({ Hidden: name === hiddenSheetName ? 1 : 0 })),
  };
  return new Uint8Array(write(workbook, { type: 'array', bookType, bookSST: true, compression: true }));
}
