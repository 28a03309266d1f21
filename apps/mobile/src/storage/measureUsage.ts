import type { FileStore } from './FileStore';
import { getLogDirectory, getMediaDirectory, getProjectDirectory, getThumbnailDirectory } from './paths';

export interface StorageUsage {
  dataBytes: number;
  photoBytes: number;
  logBytes: number;
}

export function measureProjectUsage(files: FileStore, projectId: string): StorageUsage {
  const projectDirectory = getProjectDirectory(projectId);
  const categoriesByDirectory: Record<string, keyof StorageUsage> = {
    [getMediaDirectory(projectDirectory)]: 'photoBytes',
    [getThumbnailDirectory(projectDirectory)]: 'photoBytes',
    [getLogDirectory(projectDirectory)]: 'logBytes',
  };
  const usage = { dataBytes: 0, photoBytes: 0, logBytes: 0 };
  const addDirectory = (directory: string, category: keyof StorageUsage) => {
    for (const { name, isDirectory } of files.listDirectory(directory)) {
      const path = `${directory}/${name}`;
      if (isDirectory) addDirectory(path, categoriesByDirectory[path] ?? category);
      else usage[category] += files.getByteSize(path);
    }
  };
  addDirectory(projectDirectory, 'dataBytes');
  return usage;
}
