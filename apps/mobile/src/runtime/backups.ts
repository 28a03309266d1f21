import { createCopyName, resetMachineRecords } from '../domain/backup/copyProject';
import { createMergeTransaction, type MergeChoices } from '../domain/backup/createMergeTransaction';
import type { MergePlan } from '../domain/backup/planMerge';
import { getTimestamp } from '../domain/common/EditContext';
import { formatDateTime } from '../domain/common/format';
import type { TaskMonitor } from '../domain/common/task';
import { listMediaFiles } from '../domain/project/collections';
import { applyTransaction } from '../domain/project/transaction';
import type { Project } from '../domain/project/types';
import type { ExtractedBackup } from '../storage/backup/extractBackup';
import {
  getRelativePath,
  listFilesRecursively,
  listMediaPaths,
  type ProjectSnapshot,
} from '../storage/backup/ProjectSnapshot';
import { writeBackup } from '../storage/backup/writeBackup';
import { getLogDirectory, getMediaDirectory, getProjectDirectory } from '../storage/paths';
import { loadProject } from '../storage/projectFiles';
import type { ProjectStore } from '../storage/ProjectStore';
import type { AppRuntime } from './AppRuntime';

/** Runs `operation` with the path of a temporary directory, and deletes whatever it leaves there. */
export async function runWithStagingDirectory<Result>(
  { projects, services }: AppRuntime,
  operation: (stagingDirectory: string) => Promise<Result>,
): Promise<Result> {
  const stagingDirectory = projects.createStagingDirectoryPath();
  try {
    return await operation(stagingDirectory);
  } finally {
    services.files.deletePath(stagingDirectory);
  }
}

/** The open project is read from memory, so that edits whose save has failed are included. */
function takeSnapshot({ projects, services }: AppRuntime, projectId: string): ProjectSnapshot {
  const directory = getProjectDirectory(projectId);
  const session = projects.findSession(projectId);
  if (!session) return { ...loadProject(services.files, directory), directory };
  session.flushToDisk();
  const { project, saveError, ...collections } = session.store.getState();
  return { project, collections, directory };
}

export function suggestCopyName({ projects }: AppRuntime, name: string): string {
  return createCopyName(
    name,
    projects.state.getState().summaries.map(({ project }) => project.name),
  );
}

/** Resolves with the path of a temporary zip file. */
export async function exportBackup(
  runtime: AppRuntime,
  projectId: string,
  monitor: TaskMonitor,
): Promise<string> {
  const { files } = runtime.services;
  const snapshot = takeSnapshot(runtime, projectId);
  const createdAt = getTimestamp(runtime.context);
  const archivePath = runtime.createExportPath(
    `${snapshot.project.name} - backup ${formatDateTime(createdAt).replaceAll(':', '')}.zip`,
  );
  try {
    await runWithStagingDirectory(runtime, (stagingDirectory) =>
      writeBackup(files, snapshot, { archivePath, stagingDirectory, createdAt }, monitor),
    );
    return archivePath;
  } catch (error) {
    files.deletePath(archivePath);
    throw error;
  }
}

/** Adds the backup's project under its own ID, which a later merge matches, or as a copy if that ID is in use. */
export function restoreBackup(
  runtime: AppRuntime,
  { project, collections, directory }: ExtractedBackup,
): Project {
  const fields = runtime.services.files.exists(getProjectDirectory(project.id))
    ? { ...project, id: undefined, name: suggestCopyName(runtime, project.name), isSample: false }
    : project;
  return runtime.projects.addProject({ fields, collections, stagingDirectory: directory });
}

/**
 * Applies `plan` in one transaction, and returns the number of changed points. Photos move in first: after an
 * interruption they are unreferenced, and are deleted when the project next opens.
 */
export function mergeBackup(
  { services: { files } }: AppRuntime,
  store: ProjectStore,
  backup: ExtractedBackup,
  plan: MergePlan,
  choices: MergeChoices,
): number {
  const state = store.getState();
  const transaction = createMergeTransaction(store.context, state.changeEntries, plan, choices);
  for (const photoFile of listMediaFiles({ ...state, ...applyTransaction(state, transaction) })) {
    if (files.exists(store.media.getPath(photoFile))) continue;
    const sourcePath = `${getMediaDirectory(backup.directory)}/${photoFile}`;
    if (files.exists(sourcePath)) files.movePath(sourcePath, store.media.getPath(photoFile));
  }
  store.commitTransaction(transaction);
  return transaction.ioPoints.put.length;
}

export interface DuplicateOptions {
  name: string;
  /** Prepares the duplicate for another machine: no results, histories, logs, serial numbers or controller address. */
  resetsChecks: boolean;
}

export function duplicateProject(
  runtime: AppRuntime,
  projectId: string,
  { name, resetsChecks }: DuplicateOptions,
  monitor: TaskMonitor,
): Promise<Project> {
  const { files } = runtime.services;
  return runWithStagingDirectory(runtime, async (stagingDirectory) => {
    const source = takeSnapshot(runtime, projectId);
    const { id, createdAt, updatedAt, isSample, ...settings } = source.project;
    const collections = resetsChecks
      ? resetMachineRecords(source.collections, getTimestamp(runtime.context))
      : source.collections;
    const logPaths = resetsChecks ? [] : listFilesRecursively(files, getLogDirectory(source.directory));
    const paths = [...logPaths, ...listMediaPaths(files, { ...source, collections })];
    for (const [index, path] of paths.entries()) {
      files.copyFile(path, `${stagingDirectory}/${getRelativePath(source.directory, path)}`);
      await monitor.reportProgress((index + 1) / paths.length);
    }
    // With the old address and no serial number, the duplicate would accept the old machine's controller as its own.
    const fields = {
      ...settings,
      name,
      ...(resetsChecks && { controllerIp: undefined, controllerSerial: undefined }),
    };
    return runtime.projects.addProject({ fields, collections, stagingDirectory });
  });
}
