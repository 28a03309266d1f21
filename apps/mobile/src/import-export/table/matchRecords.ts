import { describeFieldChange } from '../../domain/changes/types';
import { indexUniqueItems } from '../../domain/common/lists';
import type { RowLocation, TableDefinition } from './types';

/** A valid row with the record that the project would hold after the import. */
export interface PlannedRow<Fields> {
  location: RowLocation;
  fields: Fields;
  /** The record that the row duplicates. */
  existingId?: string;
  /** Empty for a new record and for a duplicate that changes nothing. */
  changeText: string;
}

/**
 * Pairs rows with records, one to one. `getIdentity` always pairs. Each of `fallbackKeys` then pairs only where its
 * value occurs once in the file and once in the project, so that a repeated tag never updates the wrong signal.
 */
export function matchRecords<Row, Stored extends Row>(
  rows: readonly Row[],
  records: readonly Stored[],
  getIdentity: (row: Row) => string,
  fallbackKeys: readonly ((row: Row) => string)[],
): Map<Row, Stored> {
  const matches = new Map<Row, Stored>();
  const unmatchedRecords = new Set(records);
  const pairRecord = (row: Row | undefined, record: Stored | undefined) => {
    if (row && record && !matches.has(row) && unmatchedRecords.delete(record)) matches.set(row, record);
  };
  if (records.length === 0) return matches;
  const recordsByIdentity = new Map(records.map((record) => [getIdentity(record), record]));
  for (const row of rows) pairRecord(row, recordsByIdentity.get(getIdentity(row)));
  for (const getKey of fallbackKeys) {
    if (unmatchedRecords.size === 0 || matches.size === rows.length) break;
    const recordsByKey = indexUniqueItems<Stored>(records, getKey);
    for (const [key, row] of indexUniqueItems(rows, getKey)) pairRecord(row, recordsByKey.get(key));
  }
  return matches;
}

/** Describes the differences in the fields that `definition` has columns for. Surrounding whitespace is none. */
export function describeChanges({ columns }: TableDefinition, before: object, after: object): string {
  const changes: string[] = [];
  for (const field in columns) {
    const [oldValue, newValue]: unknown[] = [Reflect.get(before, field), Reflect.get(after, field)];
    if (oldValue === newValue) continue;
    const [oldText, newText] = [String(oldValue ?? '').trim(), String(newValue ?? '').trim()];
    if (oldText !== newText)
      changes.push(describeFieldChange(columns[field]?.label ?? field, oldText, newText));
  }
  return changes.join(' · ');
}
