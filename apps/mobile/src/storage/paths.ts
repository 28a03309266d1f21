import type { CollectionName } from '../domain/project/collections';

export const PROJECTS_DIRECTORY = 'projects';
export const SETTINGS_PATH = 'settings.json';
/** Picked files, exports and staged projects. Deleted at every start. */
export const TEMPORARY_DIRECTORY = 'tmp';
const MAX_FILE_NAME_BYTE_SIZE = 255;

export function getProjectDirectory(projectId: string): string {
  return `${PROJECTS_DIRECTORY}/${projectId}`;
}

export function getSummaryPath(projectDirectory: string): string {
  return `${projectDirectory}/project.json`;
}

export function getJournalPath(projectDirectory: string): string {
  return `${projectDirectory}/journal.jsonl`;
}

export function getCollectionPath(projectDirectory: string, name: CollectionName): string {
  return `${projectDirectory}/data/${name}.json`;
}

export function getMediaDirectory(projectDirectory: string): string {
  return `${projectDirectory}/media`;
}

export function getLogDirectory(projectDirectory: string): string {
  return `${projectDirectory}/logs`;
}

/** Derived files that a backup omits. */
export function getCacheDirectory(projectDirectory: string): string {
  return `${projectDirectory}/cache`;
}

export function getThumbnailDirectory(projectDirectory: string): string {
  return `${getCacheDirectory(projectDirectory)}/thumbnails`;
}

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

/** Replaces the characters that a file system or a file URI does not accept, and shortens a long name in its middle. */
export function sanitizeFileName(name: string): string {
  const characters = [...name.replace(/[^\p{L}\p{N} ._()+=-]+/gu, '_').replace(/^[. ]+|^$/, '_')];
  characters.splice(MAX_FILE_NAME_BYTE_SIZE >> 1, characters.length - MAX_FILE_NAME_BYTE_SIZE);
  const encoder = new TextEncoder();
  while (encoder.encode(characters.join('')).length > MAX_FILE_NAME_BYTE_SIZE)
    characters.splice(characters.length >> 1, 1);
  return characters.join('');
}
