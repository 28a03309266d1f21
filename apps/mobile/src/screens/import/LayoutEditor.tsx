import { RowGroup, Section } from '../../components/Card';
import { showMenu } from '../../components/overlay/dialogs';
import { Row } from '../../components/Row';
import { SwitchRow } from '../../components/form/SwitchRow';
import { joinDetails } from '../../domain/common/format';
import { collapseWhitespace } from '../../import-export/read/cleanCellText';
import {
  assignColumn,
  detectLayout,
  HEADER_SEARCH_ROW_COUNT,
  listSampleValues,
  selectHeaderRow,
} from '../../import-export/table/detectLayout';
import { createExcerpt } from '../../import-export/table/parseRows';
import type { TableDefinition, TableLayout } from '../../import-export/table/types';

interface LayoutEditorProps {
  layout: TableLayout;
  /** The tables that the sheet can be read as. */
  definitions: readonly TableDefinition[];
  isOnlySheet: boolean;
  onChange: (layout: TableLayout) => void;
}

const NOT_IMPORTED = 'Not imported';
const EXAMPLE_VALUE_COUNT = 3;

/** Returns a spreadsheet's column name: A to Z, then AA. */
function formatColumnLetters(columnIndex: number): string {
  const letter = String.fromCharCode(65 + (columnIndex % 26));
  return columnIndex < 26 ? letter : formatColumnLetters(Math.floor(columnIndex / 26) - 1) + letter;
}

function describeColumn({ headers }: TableLayout, columnIndex: number): string {
  return joinDetails(formatColumnLetters(columnIndex), collapseWhitespace(headers[columnIndex] ?? ''));
}

/** Lets the user correct whether a sheet is read, where its header is, and which column gives which field. */
export function LayoutEditor({ layout, definitions, isOnlySheet, onChange }: LayoutEditorProps) {
  const { sheet, definition, isIncluded, headerRowNumber, columnIndexes } = layout;

  const chooseDefinition = () =>
    showMenu(
      'Read as',
      definitions.map((candidate) => ({
        label: candidate.label,
        isSelected: candidate === definition,
        onSelect: () => onChange(detectLayout(sheet, candidate).layout),
      })),
    );

  const chooseHeaderRow = () =>
    showMenu(
      'Header row',
      [{ rowNumber: 0, cells: [] }, ...sheet.rows.slice(0, 2 * HEADER_SEARCH_ROW_COUNT)].map(
        ({ rowNumber, cells }) => ({
          label: rowNumber === 0 ? 'No header' : `Row ${rowNumber}`,
          description: createExcerpt(cells),
          isSelected: rowNumber === headerRowNumber,
          onSelect: () => onChange(selectHeaderRow(layout, rowNumber)),
        }),
      ),
    );

  const chooseColumn = (field: string, label: string) => {
    const columnCount = sheet.rows.reduce((count, { cells }) => Math.max(count, cells.length), 0);
    const createChoice = (columnIndex: number | undefined) => ({
      isSelected: columnIndex === columnIndexes[field],
      onSelect: () => onChange(assignColumn(layout, field, columnIndex)),
    });
    showMenu(`Column for “${label}”`, [
      { label: NOT_IMPORTED, ...createChoice(undefined) },
      ...Array.from({ length: columnCount }, (_, columnIndex) => {
        const description = createExcerpt(
          [...new Set(listSampleValues(layout, columnIndex))].slice(0, EXAMPLE_VALUE_COUNT),
        );
        const isUsed = description !== '' || Boolean(layout.headers[columnIndex]);
        return (
          isUsed && { label: describeColumn(layout, columnIndex), description, ...createChoice(columnIndex) }
        );
      }),
    ]);
  };

  return (
    <Section title={isOnlySheet ? 'Columns' : sheet.name}>
      <RowGroup>
        {!isOnlySheet && (
          <SwitchRow
            title={`Read ${sheet.name}`}
            value={isIncluded}
            onValueChange={(value) => onChange({ ...layout, isIncluded: value })}
          />
        )}
        {isIncluded && definitions.length > 1 && (
          <Row title="Read as" value={definition.label} hasChevron onPress={chooseDefinition} />
        )}
        {isIncluded && (
          <Row
            title="Header row"
            value={headerRowNumber === 0 ? 'None' : `Row ${headerRowNumber}`}
            hasChevron
            onPress={chooseHeaderRow}
          />
        )}
      </RowGroup>
      {isIncluded && (
        <RowGroup>
          {Object.entries(definition.columns).map(([field, { label, isRequired, isInternal }]) => {
            const columnIndex = columnIndexes[field];
            const emptyValue = isRequired ? 'Choose a column' : NOT_IMPORTED;
            return (
              (!isInternal || columnIndex !== undefined) && (
                <Row
                  key={field}
                  title={label}
                  color={columnIndex !== undefined ? 'main' : isRequired ? 'error' : 'muted'}
                  subtitle={columnIndex === undefined ? emptyValue : describeColumn(layout, columnIndex)}
                  hasChevron
                  onPress={() => chooseColumn(field, label)}
                />
              )
            );
          })}
        </RowGroup>
      )}
    </Section>
  );
}
