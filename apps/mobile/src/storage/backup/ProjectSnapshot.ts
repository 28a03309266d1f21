import { listMediaFiles, type Collections } from '../../domain/project/collections';
import type { Project } from '../../domain/project/types';
import type { FileStore } from '../FileStore';
import { getMediaDirectory } from '../paths';

/** A project's records at one instant, and the directory that holds its media and logs. */
export interface ProjectSnapshot {
  project: Project;
  collections: Collections;
  directory: string;
}

export function listFilesRecursively(files: FileStore, directory: string): string[] {
  return files
    .listDirectory(directory)
    .flatMap(({ name, isDirectory }) =>
      isDirectory ? listFilesRecursively(files, `${directory}/${name}`) : `${directory}/${name}`,
    );
}

/** Lists the stored images that a record references. */
export function listMediaPaths(files: FileStore, { collections, directory }: ProjectSnapshot): string[] {
  const referencedFiles = listMediaFiles(collections);
  const mediaDirectory = getMediaDirectory(directory);
  return files
    .listDirectory(mediaDirectory)
    .filter(({ name }) => referencedFiles.has(name))
    .map(({ name }) => `${mediaDirectory}/${name}`);
}

export function getRelativePath(directory: string, path: string): string {
  return path.slice(directory.length + 1);
}
