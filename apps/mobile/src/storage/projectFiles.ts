import { z } from 'zod';

import { countIoStatuses } from '../domain/io/statusCounts';
import {
  COLLECTION_NAMES,
  RECORD_SCHEMAS,
  type CollectionName,
  type Collections,
} from '../domain/project/collections';
import { applyCollectionEdits } from '../domain/project/transaction';
import { projectSummarySchema, type Project, type ProjectSummary } from '../domain/project/types';
import type { FileStore } from './FileStore';
import { listCollectionEdits, readJournal } from './journal';
import { getCollectionPath, getJournalPath, getSummaryPath } from './paths';
import {
  readUnlessDamaged,
  readVersionedFile,
  StoredFileError,
  writeVersionedFile,
  type DamageListener,
} from './versionedFile';

interface LoadedCollections {
  collections: Collections;
  /** Sequence number of the last stored transaction. */
  sequence: number;
  /** Collections with journal entries that their file does not contain. */
  dirtyCollections: Set<CollectionName>;
}

/** A project is created with all of its files, so a missing one has been lost. */
function readRequiredFile<T>(files: FileStore, path: string, schema: z.ZodType<T>): T {
  const content = readVersionedFile(files, path, schema);
  if (!content) throw new StoredFileError('damaged', path);
  return content;
}

export function readSummary(files: FileStore, directory: string): ProjectSummary {
  return readRequiredFile(files, getSummaryPath(directory), projectSummarySchema);
}

export function writeSummary(files: FileStore, directory: string, summary: ProjectSummary): void {
  writeVersionedFile(files, getSummaryPath(directory), summary);
}

export function writeCollection(
  files: FileStore,
  directory: string,
  name: CollectionName,
  snapshot: { sequence: number; records: readonly unknown[] },
): void {
  writeVersionedFile(files, getCollectionPath(directory, name), snapshot);
}

export function writeCollections(
  files: FileStore,
  directory: string,
  collections: Partial<Collections>,
  sequence: number,
): void {
  for (const name of COLLECTION_NAMES)
    writeCollection(files, directory, name, { sequence, records: collections[name] ?? [] });
}

export function readCollection(files: FileStore, directory: string, name: CollectionName) {
  const snapshotSchema = z.object({ sequence: z.int(), records: z.array(RECORD_SCHEMAS[name]) });
  return readRequiredFile(files, getCollectionPath(directory, name), snapshotSchema);
}

/** Reads the collection files and replays the journal over them. Modifies no file. */
export function loadCollections(
  files: FileStore,
  directory: string,
  onDamage?: DamageListener,
): LoadedCollections {
  const snapshots = COLLECTION_NAMES.map((name) => ({
    name,
    sequence: 0,
    records: [],
    ...readUnlessDamaged(() => readCollection(files, directory, name), onDamage),
  }));
  const checkpointSequence = Math.max(...snapshots.map((snapshot) => snapshot.sequence));
  const journalEntries = readJournal(files, getJournalPath(directory), checkpointSequence, onDamage);
  const dirtyCollections = new Set<CollectionName>();
  const collectionEntries = snapshots.map(({ name, sequence, records }) => {
    const edits = listCollectionEdits(journalEntries, name, sequence);
    if (edits.length > 0) dirtyCollections.add(name);
    return [name, applyCollectionEdits(records, edits)];
  });
  return {
    collections: Object.fromEntries(collectionEntries) as Collections,
    sequence: Math.max(checkpointSequence, journalEntries.at(-1)?.sequence ?? 0),
    dirtyCollections,
  };
}

export function loadProject(files: FileStore, directory: string): LoadedCollections & { project: Project } {
  return { project: readSummary(files, directory).project, ...loadCollections(files, directory) };
}

/** Writes the summary and collection files of a project into an empty directory. */
export function writeProject(
  files: FileStore,
  directory: string,
  project: Project,
  collections: Partial<Collections>,
): void {
  writeCollections(files, directory, collections, 0);
  writeSummary(files, directory, { project, ioCounts: countIoStatuses(collections.ioPoints ?? []) });
}
