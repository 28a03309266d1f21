import type { Identified } from '../common/lists';
import type { CollectionName, CollectionRecord, Collections } from './collections';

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
  // Only the edited IDs are indexed, so that a small edit of a large collection allocates little.
  const removedIds = new Set<string>();
  const putRecordsById = new Map<string, Identified>();
  for (const { put = [], remove = [] } of edits) {
    for (const id of remove) {
      removedIds.add(id);
      putRecordsById.delete(id);
    }
    for (const record of put) putRecordsById.set(record.id, record);
  }
  const result = removedIds.size > 0 ? records.filter(({ id }) => !removedIds.has(id)) : records.slice();
  for (let index = 0; index < result.length && putRecordsById.size > 0; index += 1) {
    const replacement = putRecordsById.get((result[index] as Identified).id);
    if (!replacement) continue;
    result[index] = replacement;
    putRecordsById.delete(replacement.id);
  }
  for (const record of putRecordsById.values()) result.push(record);
  return result;
}

/** Returns one transaction with the effect of `first` followed by `second`. */
export function combineTransactions(first: Transaction, second: Transaction): Transaction {
  const combinedEdits = listEditedCollections(second).map((name) => [
    name,
    {
      remove: [...new Set([...(first[name]?.remove ?? []), ...(second[name]?.remove ?? [])])],
      put: applyCollectionEdits(first[name]?.put ?? [], [second[name] ?? {}]),
    },
  ]);
  return { ...first, ...Object.fromEntries(combinedEdits) };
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
