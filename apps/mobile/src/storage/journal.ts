import { z } from 'zod';

import { COLLECTION_NAMES, RECORD_SCHEMAS, type CollectionName } from '../domain/project/collections';
import type { Transaction } from '../domain/project/transaction';
import type { FileStore } from './FileStore';
import {
  parseJson,
  readUnlessDamaged,
  serializeVersionedContent,
  StoredFileError,
  validateVersionedContent,
  type DamageListener,
} from './versionedFile';

export interface JournalEntry {
  /** Increases by 1 per transaction over the lifetime of the project. */
  sequence: number;
  transaction: Transaction;
}

export const transactionSchema: z.ZodType<Transaction> = z.object(
  Object.fromEntries(
    COLLECTION_NAMES.map((name) => [
      name,
      z
        .object({ put: z.array(RECORD_SCHEMAS[name]), remove: z.array(z.string()) })
        .partial()
        .optional(),
    ]),
  ),
);

const journalEntrySchema = z.object({ sequence: z.int(), transaction: transactionSchema });

/** Returns the edits of a collection that a snapshot at `snapshotSequence` lacks. */
export function listCollectionEdits(
  entries: readonly JournalEntry[],
  name: CollectionName,
  snapshotSequence: number,
) {
  return entries.flatMap(
    ({ sequence, transaction }) => (sequence > snapshotSequence && transaction[name]) || [],
  );
}

/** The leading line break separates this entry from the remains of an interrupted append. */
export function appendJournalEntry(files: FileStore, path: string, entry: JournalEntry): void {
  files.appendFile(path, `\n${serializeVersionedContent(entry)}`);
}

/**
 * A line that is not JSON is an interrupted append and is skipped, as is a repeated sequence number from a
 * retry. A gap in the sequence numbers means that a completed entry was lost, which is reported as damage.
 */
export function readJournal(
  files: FileStore,
  path: string,
  checkpointSequence: number,
  onDamage?: DamageListener,
): JournalEntry[] {
  if (!files.exists(path)) return [];
  const entries: JournalEntry[] = [];
  // An interrupted append can end inside a UTF-8 sequence, which the native text reader rejects.
  for (const line of new TextDecoder().decode(files.readBytes(path)).split('\n')) {
    const content = line === '' ? undefined : parseJson(line);
    if (content === undefined) continue;
    const entry = readUnlessDamaged(
      () => validateVersionedContent(path, content, journalEntrySchema),
      onDamage,
    );
    if (!entry) continue;
    const previousSequence = entries.at(-1)?.sequence;
    if (entry.sequence > Math.max(previousSequence ?? 0, checkpointSequence) + 1) {
      if (!onDamage) throw new StoredFileError('damaged', path);
      onDamage(path);
    }
    if (entry.sequence !== previousSequence) entries.push(entry);
  }
  return entries;
}
