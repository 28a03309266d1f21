export interface SheetRow {
  /** As the spreadsheet shows it, starting at 1. For XML it is the line number. */
  rowNumber: number;
  /** Trimmed display text. */
  cells: string[];
  /** By column index: the exact value of a workbook's numeric cell, or `date` for a date or time. */
  typedValues?: Record<number, number | 'date'>;
  /** The columns whose text comes from a merged cell that starts in an earlier row. */
  mergedColumnIndexes?: number[];
  /** Set by a reader that already knows that the row cannot be imported. */
  error?: string;
  /** Set by a reader that already knows that the row holds no record. */
  skipReason?: string;
}

export interface Sheet {
  name: string;
  /** Without the empty rows. */
  rows: SheetRow[];
  /** Present for a text file. */
  delimiter?: string;
  isHidden?: boolean;
}

export interface ColumnDefinition {
  /** The exported header, and the best match on import. */
  label: string;
  /** Other headers in descending priority. They also match abbreviated or with words added. */
  names?: readonly string[];
  /** Headers that usually mean something else. They match exactly, and only if no better column exists. */
  fallbackNames?: readonly string[];
  isRequired?: boolean;
  /** The values of these columns show which decimal separator the table uses. */
  isNumeric?: boolean;
  /** Written by the export for the round trip: matched by its label only, and absent from templates. */
  isInternal?: boolean;
  /** Recognizes a typical value, to choose between columns and to verify an inexact header match. */
  matchesValue?(text: string): boolean;
  /** Applies that verification to an exact header match too. */
  requiresMatchingValue?: boolean;
}

export interface TableDefinition<Field extends string = string> {
  label: string;
  /** In export order. */
  columns: Record<Field, ColumnDefinition>;
}

/** How one sheet is read. Detection proposes it and the user can correct it. */
export interface TableLayout {
  sheet: Sheet;
  definition: TableDefinition;
  isIncluded: boolean;
  /** The last row of the header; 0 if the sheet has none. */
  headerRowNumber: number;
  headers: readonly string[];
  columnIndexes: Readonly<Record<string, number | undefined>>;
}

export interface RowLocation {
  rowNumber: number;
  /** Present if several sheets of a workbook are read. */
  sheetName?: string;
}

export interface RowMessage extends RowLocation {
  message: string;
  /** The start of the row, so that the user can recognize it without opening the file. */
  excerpt?: string;
}

export interface RowMessages {
  /** Rows that are not imported because they are invalid. */
  errors: RowMessage[];
  /** Rows that are imported but should be reviewed. */
  warnings: RowMessage[];
  /** Rows that hold no record: headings, repeated headers, totals. */
  skippedRows: RowMessage[];
}

export interface ParsedRow<Fields> {
  location: RowLocation;
  fields: Fields;
}
