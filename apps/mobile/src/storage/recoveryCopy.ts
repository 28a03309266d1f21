import type { Identified } from '../domain/common/lists';
import type { CollectionName, Collections } from '../domain/project/collections';
import { applyCollectionEdits } from '../domain/project/transaction';
import type { FileStore } from './FileStore';
import { listCollectionEdits, readJournal } from './journal';
import { getCollectionPath, getJournalPath } from './paths';
import { readCollection, writeCollections } from './projectFiles';
import { readUnlessDamaged } from './versionedFile';

// A project's recovery copy is an older snapshot of its collections, plus every journal since. A checkpoint only
// renames its journal into it, so a loss of power that destroys the newly written files leaves it intact.

export interface RecoveryLimits {
  maxJournalCount: number;
  maxJournalByteSize: number;
}

function getRecoveryDirectory(projectDirectory: string): string {
  return `${projectDirectory}/recovery`;
}

function getArchiveDirectory(projectDirectory: string): string {
  return `${getRecoveryDirectory(projectDirectory)}/journals`;
}

function getArchivedJournalPath(projectDirectory: string, index: number): string {
  return `${getArchiveDirectory(projectDirectory)}/${index}.jsonl`;
}

/** In ascending order. */
function listJournalIndices(files: FileStore, projectDirectory: string): number[] {
  return files
    .listDirectory(getArchiveDirectory(projectDirectory))
    .filter(({ name }) => /^\d+\.jsonl$/.test(name))
    .map(({ name }) => Number.parseInt(name, 10))
    .sort((left, right) => left - right);
}

/** Moves the journal, whose entries the collection files now contain, into the recovery copy. */
export function archiveJournal(files: FileStore, projectDirectory: string): void {
  const journalPath = getJournalPath(projectDirectory);
  if (!files.exists(journalPath)) return;
  const index = (listJournalIndices(files, projectDirectory).at(-1) ?? 0) + 1;
  files.movePath(journalPath, getArchivedJournalPath(projectDirectory, index));
}

/** True if the recovery copy has no snapshot, or if its journals exceed a limit. */
export function needsRecoveryCopy(
  files: FileStore,
  projectDirectory: string,
  { maxJournalCount, maxJournalByteSize }: RecoveryLimits,
): boolean {
  const indices = listJournalIndices(files, projectDirectory);
  const byteSize = indices.reduce(
    (sum, index) => sum + files.getByteSize(getArchivedJournalPath(projectDirectory, index)),
    0,
  );
  const hasSnapshot = files.exists(getCollectionPath(getRecoveryDirectory(projectDirectory), 'ioPoints'));
  return !hasSnapshot || indices.length > maxJournalCount || byteSize > maxJournalByteSize;
}

/** Replaces the recovery copy by a snapshot without journals. It appears through one directory rename. */
export function writeRecoveryCopy(
  files: FileStore,
  projectDirectory: string,
  collections: Collections,
  sequence: number,
): void {
  const directory = getRecoveryDirectory(projectDirectory);
  const stagingDirectory = `${directory}.tmp`;
  files.deletePath(stagingDirectory);
  try {
    writeCollections(files, `${stagingDirectory}/new`, collections, sequence);
    if (files.exists(directory)) files.movePath(directory, `${stagingDirectory}/old`);
    files.movePath(`${stagingDirectory}/new`, directory);
  } finally {
    files.deletePath(stagingDirectory);
  }
}

/**
 * Rebuilds a collection without its own file. `sequence` is that of the last transaction found, and `isIntact` is
 * false if the snapshot or an earlier transaction is missing. Modifies no file.
 */
export function recoverCollection(files: FileStore, projectDirectory: string, name: CollectionName) {
  let isIntact = true;
  const onDamage = () => (isIntact = false);
  const snapshot = readUnlessDamaged(
    () => readCollection(files, getRecoveryDirectory(projectDirectory), name),
    onDamage,
  );
  let records: readonly Identified[] = snapshot?.records ?? [];
  let sequence = snapshot?.sequence ?? 0;
  const journalPaths = listJournalIndices(files, projectDirectory)
    .map((index) => getArchivedJournalPath(projectDirectory, index))
    .concat(getJournalPath(projectDirectory));
  for (const path of journalPaths) {
    const entries = readJournal(files, path, sequence, onDamage);
    records = applyCollectionEdits(records, listCollectionEdits(entries, name, sequence));
    sequence = Math.max(sequence, entries.at(-1)?.sequence ?? 0);
  }
  return { records, sequence, isIntact };
}
