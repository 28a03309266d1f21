import type { Identified } from '../domain/common/lists';
import { COLLECTION_NAMES, type CollectionName, type Collections } from '../domain/project/collections';
import { applyCollectionEdits } from '../domain/project/transaction';
import type { FileStore } from './FileStore';
import { listCollectionEdits, readJournal } from './journal';
import { getCollectionPath, getJournalPath, TEMPORARY_DIRECTORY } from './paths';
import { readCollection, writeCollections } from './projectFiles';
import { readUnlessDamaged } from './versionedFile';

// A project's recovery copy is an older snapshot of its collections, plus every journal since. A checkpoint only
// renames its journal into it, so a loss of power that destroys the newly written files leaves it intact.

const STAGING_DIRECTORY = `${TEMPORARY_DIRECTORY}/recovery`;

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

/** Returns true if there was a recovery copy and its space is now free. Never throws. */
export function deleteRecoveryCopy(files: FileStore, projectDirectory: string): boolean {
  const directory = getRecoveryDirectory(projectDirectory);
  try {
    if (!files.exists(directory)) return false;
    files.deletePath(directory);
    return true;
  } catch {
    return false;
  }
}

/** The copy is optional, so a failed update deletes it instead of throwing. The next checkpoint or opening retries. */
function updateRecoveryCopy(files: FileStore, projectDirectory: string, applyUpdate: () => void): void {
  try {
    applyUpdate();
  } catch {
    deleteRecoveryCopy(files, projectDirectory);
  }
}

/** Removes the journal, whose entries the collection files now contain, and adds it to the recovery copy. */
export function archiveJournal(files: FileStore, projectDirectory: string): void {
  const journalPath = getJournalPath(projectDirectory);
  if (!files.exists(journalPath)) return;
  updateRecoveryCopy(files, projectDirectory, () => {
    const index = (listJournalIndices(files, projectDirectory).at(-1) ?? 0) + 1;
    files.movePath(journalPath, getArchivedJournalPath(projectDirectory, index));
  });
  files.deletePath(journalPath);
}

/** True if the recovery copy has no complete snapshot, or if its journals exceed a limit. */
function needsRenewal(
  files: FileStore,
  projectDirectory: string,
  { maxJournalCount, maxJournalByteSize }: RecoveryLimits,
): boolean {
  const indices = listJournalIndices(files, projectDirectory);
  const byteSize = indices.reduce(
    (sum, index) => sum + files.getByteSize(getArchivedJournalPath(projectDirectory, index)),
    0,
  );
  const hasSnapshot = COLLECTION_NAMES.every((name) =>
    files.exists(getCollectionPath(getRecoveryDirectory(projectDirectory), name)),
  );
  return !hasSnapshot || indices.length > maxJournalCount || byteSize > maxJournalByteSize;
}

/**
 * Replaces the recovery copy by a snapshot without journals, unless it is complete and within `limits`. The snapshot
 * appears through one directory rename. Never throws.
 */
export function renewRecoveryCopy(
  files: FileStore,
  projectDirectory: string,
  { collections, sequence }: { collections: Collections; sequence: number },
  limits?: RecoveryLimits,
): void {
  const directory = getRecoveryDirectory(projectDirectory);
  updateRecoveryCopy(files, projectDirectory, () => {
    if (limits && !needsRenewal(files, projectDirectory, limits)) return;
    try {
      writeCollections(files, STAGING_DIRECTORY, collections, sequence);
      files.deletePath(directory);
      files.movePath(STAGING_DIRECTORY, directory);
    } finally {
      files.deletePath(STAGING_DIRECTORY);
    }
  });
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
