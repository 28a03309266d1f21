import { truncateText } from '../../domain/common/format';
import { listDecimalSeparators, parseCellNumber, type DecimalSeparator } from './parseCellNumber';
import type { SheetRow, TableLayout } from './types';
import { isPlaceholder } from './vocabulary';

/** Rejects one row. The message is for the user. */
export class RowError extends Error {}

const MAX_QUOTED_LENGTH = 60;
/** The longest text that a spreadsheet cell can hold, so that every imported value can be exported. */
const MAX_CELL_LENGTH = 32_767;
const FORMULA_ERROR_PATTERN = /^#(N\/A|NV|NAME\?|(REF|VALUE|DIV\/0|NUM|NULL|CALC|SPILL|BEZUG|WERT|ZAHL)!)$/;
/** Excludes an instrument tag that is written with a space, such as `LSH 101`. */
const TITLE_PATTERN = /^(?![A-Z]{1,4} \d{2,}\w*$)(\S+\s|\[.*\]$|.*:$)/;

/** Quotes a cell for a message. */
export function quoteCell(text: string): string {
  return `“${truncateText(text, MAX_QUOTED_LENGTH)}”`;
}

/** Reads the cells of one table by field, one row at a time. Its getters throw RowError for an invalid cell. */
export class RowReader<Field extends string> {
  /** A repeated header may reorder the columns. */
  columnIndexes: TableLayout['columnIndexes'];
  warnings: string[] = [];
  private row: SheetRow = { rowNumber: 0, cells: [] };
  private decimalSeparators?: DecimalSeparator[];

  constructor(readonly layout: TableLayout) {
    this.columnIndexes = layout.columnIndexes;
  }

  selectRow(row: SheetRow): void {
    this.row = row;
    this.warnings = [];
  }

  hasColumn(field: Field): boolean {
    return this.columnIndexes[field] !== undefined;
  }

  /** True if the cell is part of a merged cell that starts in an earlier row. */
  isMerged(field: Field): boolean {
    return this.row.mergedColumnIndexes?.includes(this.columnIndexes[field] ?? -1) ?? false;
  }

  /**
   * True if the row's only text is a title. In the column of `keyField`, a title differs from a key by a space,
   * brackets or a colon at its end. In another mapped column it is a record without its key.
   */
  isHeading(keyField: Field): boolean {
    const { cells } = this.row;
    const columnIndex = cells.findIndex(Boolean);
    if (this.layout.headers.length < 2 || cells.some((cell, index) => index > columnIndex && cell !== ''))
      return false;
    if (columnIndex === this.columnIndexes[keyField]) return TITLE_PATTERN.test(cells[columnIndex] ?? '');
    return !Object.values(this.columnIndexes).includes(columnIndex);
  }

  /** Returns undefined for an empty cell and for a field without a column. */
  getText(field: Field): string | undefined {
    const columnIndex = this.columnIndexes[field];
    const text = columnIndex === undefined ? undefined : this.row.cells[columnIndex];
    if (!text) return undefined;
    if (text.length > MAX_CELL_LENGTH) throw this.createCellError(field, 'is too long for one cell.');
    if (text[0] === '#' && FORMULA_ERROR_PATTERN.test(text))
      throw this.createCellError(
        field,
        'is a formula without a result. Correct it in the spreadsheet and save again.',
      );
    return text;
  }

  /** Reads text that a spreadsheet may have turned into a date when it was typed, such as the terminal 1-2. */
  getIdentifier(field: Field): string | undefined {
    const text = this.getText(field);
    if (text !== undefined && this.getTypedValue(field) === 'date')
      this.warnings.push(
        this.describeCell(
          field,
          'is stored as a date or time. Check that the spreadsheet has not changed it.',
        ),
      );
    return text;
  }

  getNumber(field: Field): number | undefined {
    const text = this.getText(field);
    if (text === undefined || isPlaceholder(text)) return undefined;
    const value = this.getTypedValue(field) ?? parseCellNumber(text, () => this.getDecimalSeparator(text));
    if (typeof value === 'number' && Number.isFinite(value)) return value;
    if (value === 'date') throw this.createCellError(field, 'is stored as a date, not as a number.');
    if (value !== 'ambiguous') throw this.createCellError(field, 'is not a number.');
    throw this.createCellError(
      field,
      'could have a decimal or a thousands separator. Remove the separator, or add a zero at the end.',
    );
  }

  /** `expectedValues` completes the sentence "Use …" for a cell that `parseTerm` does not recognize. */
  getTerm<Value>(
    field: Field,
    parseTerm: (text: string) => Value | undefined,
    expectedValues: string,
  ): Value | undefined {
    const text = this.getText(field);
    if (text === undefined) return undefined;
    const value = parseTerm(text);
    if (value !== undefined || isPlaceholder(text)) return value;
    throw this.createCellError(field, `is not known. Use ${expectedValues}.`);
  }

  rejectMissing(field: Field): never {
    throw new RowError(`${this.getLabel(field)} is missing.`);
  }

  /** `predicate` completes a sentence that starts with the column's label and the cell's text. */
  describeCell(field: Field, predicate: string): string {
    return `${this.getLabel(field)} ${quoteCell(this.row.cells[this.columnIndexes[field] ?? -1] ?? '')} ${predicate}`;
  }

  createCellError(field: Field, predicate: string): RowError {
    return new RowError(this.describeCell(field, predicate));
  }

  private getLabel(field: Field): string {
    return this.layout.definition.columns[field]?.label ?? field;
  }

  private getTypedValue(field: Field): number | 'date' | undefined {
    return this.row.typedValues?.[this.columnIndexes[field] ?? -1];
  }

  /** The table's other numbers decide. Without any, only a point in a comma-separated file is certain. */
  private getDecimalSeparator(text: string): DecimalSeparator | undefined {
    const { sheet, definition, columnIndexes } = this.layout;
    this.decimalSeparators ??= listDecimalSeparators(
      Object.entries(columnIndexes).flatMap(([field, columnIndex]) =>
        definition.columns[field]?.isNumeric && columnIndex !== undefined
          ? sheet.rows.flatMap(
              ({ cells, typedValues }) =>
                (typedValues?.[columnIndex] === undefined && cells[columnIndex]) || [],
            )
          : [],
      ),
    );
    if (this.decimalSeparators.length > 1) return undefined;
    return this.decimalSeparators[0] ?? (sheet.delimiter === ',' && text.includes('.') ? '.' : undefined);
  }
}
