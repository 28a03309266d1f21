import type { CellValue } from '../../domain/common/csv';
import type { SheetRow, TableDefinition, TableLayout } from './types';

export type FixedRow<Field extends string> = Pick<SheetRow, 'rowNumber' | 'error' | 'skipReason'> & {
  values?: Partial<Record<Field, CellValue>>;
};

/** Presents the records of a tool's export as a table, so that they are validated like any other rows. */
export function createFixedLayout<Field extends string>(
  definition: TableDefinition<Field>,
  fixedRows: readonly FixedRow<NoInfer<Field>>[],
): TableLayout {
  const fields = (Object.keys(definition.columns) as Field[]).filter(
    (field) =>
      definition.columns[field].isRequired || fixedRows.some(({ values }) => values?.[field] !== undefined),
  );
  const rows = fixedRows.map(({ values, ...row }): SheetRow => {
    const typedValues: SheetRow['typedValues'] = {};
    const cells = fields.map((field, columnIndex) => {
      const value = values?.[field];
      if (typeof value === 'number') typedValues[columnIndex] = value;
      return String(value ?? '').trim();
    });
    return { ...row, cells, typedValues };
  });
  return {
    sheet: { name: definition.label, rows },
    definition,
    isIncluded: true,
    headerRowNumber: 0,
    headers: [],
    columnIndexes: Object.fromEntries(fields.map((field, columnIndex) => [field, columnIndex])),
  };
}
