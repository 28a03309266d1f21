import { detectSettings } from './buildPreview';
import { LIST_TYPES, type ListType } from './listTypes';
import type { FileContent } from './read/types';
import { listMissingColumns } from './table/detectLayout';
import type { Sheet } from './table/types';

const SAMPLE_ROW_COUNT = 100;
/** One extra column, such as a priority, also occurs in I/O lists. */
const MIN_EXTRA_COLUMN_COUNT = 2;

function listMappedHeaders(sheets: Sheet[], type: ListType): Set<string | undefined> {
  return new Set(
    detectSettings('', { sheets }, type)
      .layouts.filter((layout) => layout.isIncluded && listMissingColumns(layout).length === 0)
      .flatMap(({ headers, columnIndexes }) =>
        Object.values(columnIndexes).flatMap((index) => (index === undefined ? [] : headers[index])),
      ),
  );
}

/** Returns `io` unless another type reads every column that the I/O import would, and several more. */
export function detectListType(content: FileContent): ListType {
  if ('layouts' in content) return LIST_TYPES.find((type) => content.layouts[type]) ?? 'io';
  const sheets = content.sheets.map((sheet) => ({ ...sheet, rows: sheet.rows.slice(0, SAMPLE_ROW_COUNT) }));
  const ioHeaders = [...listMappedHeaders(sheets, 'io')];
  const isBetterMatch = (type: ListType) => {
    const headers = listMappedHeaders(sheets, type);
    return (
      headers.size >= Math.max(ioHeaders.length, 1) + MIN_EXTRA_COLUMN_COUNT &&
      ioHeaders.every((header) => headers.has(header))
    );
  };
  return LIST_TYPES.find((type) => type !== 'io' && isBetterMatch(type)) ?? 'io';
}
