import { getErrorMessage } from '../domain/common/format';
import type { ProjectSummary } from '../domain/project/types';
import type { FileStore } from './FileStore';
import { getProjectDirectory, PROJECTS_DIRECTORY, TEMPORARY_DIRECTORY } from './paths';
import { readSummary } from './projectFiles';

export interface UnreadableProject {
  id: string;
  reason: string;
}

export interface ProjectCatalog {
  /** In tile order. */
  summaries: readonly ProjectSummary[];
  unreadableProjects: readonly UnreadableProject[];
}

/** Reads the summary file of every project, and no other file. */
export function readProjectCatalog(files: FileStore): ProjectCatalog {
  const summaries: ProjectSummary[] = [];
  const unreadableProjects: UnreadableProject[] = [];
  for (const entry of files.listDirectory(PROJECTS_DIRECTORY)) {
    if (!entry.isDirectory) continue;
    try {
      summaries.push(readSummary(files, getProjectDirectory(entry.name)));
    } catch (error) {
      unreadableProjects.push({ id: entry.name, reason: getErrorMessage(error) });
    }
  }
  summaries.sort((left, right) => left.project.order - right.project.order);
  return { summaries, unreadableProjects };
}

/** Renames the directory first, so that an interrupted deletion leaves no partial project. */
export function deleteProjectFiles(files: FileStore, projectId: string): void {
  const deletedDirectory = `${TEMPORARY_DIRECTORY}/deleted-${projectId}`;
  files.deletePath(deletedDirectory);
  files.movePath(getProjectDirectory(projectId), deletedDirectory);
  files.deletePath(deletedDirectory);
}
