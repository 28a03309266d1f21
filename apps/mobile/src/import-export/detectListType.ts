import { LIMIT_LEVELS } from '../domain/alarms/types';
import { detectSettings } from './buildPreview';
import { LIST_TYPES, type ListType } from './listTypes';
import type { FileContent } from './read/types';
import { listMissingColumns } from './table/detectLayout';
import type { Sheet } from './table/types';

const SAMPLE_ROW_COUNT = 100;
/** One extra column, such as a priority, also occurs in I/O lists. So do the limits, which count as one. */
const MIN_EXTRA_COLUMN_COUNT = 2;
const LIMIT_COLUMNS: readonly string[] = LIMIT_LEVELS;

/** Maps each header that `type` reads to the name of its column. */
function indexColumnsByHeader(sheets: Sheet[], type: ListType): Map<string | undefined, string> {
  return new Map(
    detectSettings('', { sheets }, type)
      .layouts.filter((layout) => layout.isIncluded && listMissingColumns(layout).length === 0)
      .flatMap(({ headers, columnIndexes }) =>
        Object.entries(columnIndexes).flatMap(([column, index]) =>
          index === undefined ? [] : [[headers[index], column] as const],
        ),
      ),
  );
}

/** Returns `io` unless another type reads every column that the I/O import would, and several more. */
export function detectListType(content: FileContent): ListType {
  if ('layouts' in content) return LIST_TYPES.find((type) => content.layouts[type]) ?? 'io';
  const sheets = content.sheets.map((sheet) => ({ ...sheet, rows: sheet.rows.slice(0, SAMPLE_ROW_COUNT) }));
  const ioHeaders = [...indexColumnsByHeader(sheets, 'io').keys()];
  const isBetterMatch = (type: ListType) => {
    const columnsByHeader = indexColumnsByHeader(sheets, type);
    const limitCount = [...columnsByHeader.values()].filter((column) =>
      LIMIT_COLUMNS.includes(column),
    ).length;
    const columnCount = columnsByHeader.size - Math.max(0, limitCount - 1);
    return (
      columnCount >= Math.max(ioHeaders.length, 1) + MIN_EXTRA_COLUMN_COUNT &&
      ioHeaders.every((header) => columnsByHeader.has(header))
    );
  };
  return LIST_TYPES.find((type) => type !== 'io' && isBetterMatch(type)) ?? 'io';
}
