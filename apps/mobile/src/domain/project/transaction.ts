import type { CollectionName, CollectionRecord, Collections } from './collections';

interface Identified {
  id: string;
}

/** `remove` applies first. `put` replaces a record with the same ID at its index, or appends it. */
interface CollectionEdit<T> {
  put?: readonly T[];
  remove?: readonly string[];
}

/** An edit of any number of collections that is stored completely or not at all. */
export type Transaction = { [Name in CollectionName]?: CollectionEdit<CollectionRecord<Name>> };

export function listEditedCollections(transaction: Transaction): CollectionName[] {
  return (Object.keys(transaction) as CollectionName[]).filter((name) => transaction[name]);
}

/** Applies `edits` in order, in time linear in the record count plus the edit sizes. */
export function applyCollectionEdits(
  records: readonly Identified[],
  edits: readonly CollectionEdit<Identified>[],
): readonly Identified[] {
  if (edits.length === 0) return records;
  const recordsById = new Map<string, Identified>();
  for (const record of records) recordsById.set(record.id, record);
  for (const { put = [], remove = [] } of edits) {
    for (const id of remove) recordsById.delete(id);
    for (const record of put) recordsById.set(record.id, record);
  }
  return Array.from(recordsById.values());
}

/** Returns the edited collections only. */
export function applyTransaction(collections: Collections, transaction: Transaction): Partial<Collections> {
  return Object.fromEntries(
    listEditedCollections(transaction).map((name) => [
      name,
      applyCollectionEdits(collections[name], [transaction[name] ?? {}]),
    ]),
  );
}
