import { getTimestamp, type EditContext } from '../domain/common/EditContext';
import { countIoStatuses } from '../domain/io/statusCounts';
import {
  COLLECTION_NAMES,
  listMediaFiles,
  type CollectionName,
  type Collections,
} from '../domain/project/collections';
import { projectSchema, type Project } from '../domain/project/types';
import type { FileStore } from './FileStore';
import {
  getCollectionPath,
  getFileName,
  getJournalPath,
  getMediaDirectory,
  getProjectDirectory,
  getSummaryPath,
} from './paths';
import { loadCollections, readSummary, writeCollections, writeSummary } from './projectFiles';
import { recoverCollection, renewRecoveryCopy } from './recoveryCopy';
import { readUnlessDamaged } from './versionedFile';

/** The content of one project file. */
export type ProjectPart = CollectionName | 'summary' | 'journal';

/** What can still be read of a damaged project. */
export interface RepairPlan {
  directory: string;
  damagedParts: ProjectPart[];
  /** The damaged parts that the recovery copy restores completely. */
  restoredParts: ProjectPart[];
  project: Project;
  collections: Collections;
  sequence: number;
}

const PROJECT_PARTS: readonly ProjectPart[] = ['summary', ...COLLECTION_NAMES, 'journal'];

function getPartPath(directory: string, part: ProjectPart): string {
  if (part === 'summary') return getSummaryPath(directory);
  return part === 'journal' ? getJournalPath(directory) : getCollectionPath(directory, part);
}

/** Modifies no file. Throws StoredFileError if any file has a newer format. */
export function planRepair(files: FileStore, projectId: string, context: EditContext): RepairPlan {
  const directory = getProjectDirectory(projectId);
  const damagedPaths = new Set<string>();
  const onDamage = (path: string) => damagedPaths.add(path);
  const timestamp = getTimestamp(context);
  // The replacement is read-only, because the lost settings may have blocked writes.
  const project =
    readUnlessDamaged(() => readSummary(files, directory), onDamage)?.project ??
    projectSchema.parse({
      id: projectId,
      name: 'Repaired project',
      order: -1,
      isReadOnly: true,
      createdAt: timestamp,
      updatedAt: timestamp,
    });
  const loaded = loadCollections(files, directory, onDamage);
  const damagedParts = PROJECT_PARTS.filter((part) => damagedPaths.has(getPartPath(directory, part)));
  const recoveries = COLLECTION_NAMES.filter((name) => damagedParts.includes(name)).map((name) => ({
    name,
    ...recoverCollection(files, directory, name),
  }));
  // If only a damaged file held the last checkpoint's sequence number, the journal seems to start after a gap.
  const isJournalIntact = recoveries.some(({ isIntact }) => isIntact);
  return {
    directory,
    damagedParts: damagedParts.filter((part) => part !== 'journal' || !isJournalIntact),
    restoredParts: recoveries
      .filter(({ isIntact, sequence }) => isIntact && sequence >= loaded.sequence)
      .map(({ name }) => name),
    project,
    collections: {
      ...loaded.collections,
      ...Object.fromEntries(recoveries.map(({ name, records }) => [name, records])),
    },
    sequence: Math.max(loaded.sequence, ...recoveries.map(({ sequence }) => sequence)),
  };
}

/**
 * Rewrites the project from `plan`. The damaged files, and the images that only they may reference, are kept under
 * `damaged/`. An interrupted repair can be repeated.
 */
export function applyRepair(
  files: FileStore,
  { directory, damagedParts, project, collections, sequence }: RepairPlan,
  context: EditContext,
): void {
  const quarantineDirectory = `${directory}/damaged/${context.generateId()}`;
  for (const path of damagedParts.map((part) => getPartPath(directory, part)))
    if (files.exists(path)) files.copyFile(path, `${quarantineDirectory}/${getFileName(path)}`);
  const referencedFiles = listMediaFiles(collections);
  const mediaDirectory = getMediaDirectory(directory);
  for (const { name } of files.listDirectory(mediaDirectory))
    if (!referencedFiles.has(name))
      files.movePath(`${mediaDirectory}/${name}`, `${quarantineDirectory}/${name}`);

  writeSummary(files, directory, { project, ioCounts: countIoStatuses(collections.ioPoints) });
  writeCollections(files, directory, collections, sequence);
  renewRecoveryCopy(files, directory, { collections, sequence });
  files.deletePath(getJournalPath(directory));
}
