import type { TaskMonitor } from '../../domain/common/task';
import type { FileStore } from '../FileStore';
import { getLogDirectory } from '../paths';
import { writeProject } from '../projectFiles';
import { serializeVersionedContent } from '../versionedFile';
import { assertWithinLimits, isProjectFilePath, MANIFEST_NAME, runTransfer } from './archiveFormat';
import {
  getRelativePath,
  listFilesRecursively,
  listMediaPaths,
  type ProjectSnapshot,
} from './ProjectSnapshot';
import { writeZip, type ZipSource } from './zipWriter';

interface BackupOptions {
  archivePath: string;
  /** An empty directory for the serialized records. The caller deletes it. */
  stagingDirectory: string;
  createdAt: string;
}

/** File sizes are taken before the first yield, so a log that is being written ends at a complete row. */
export async function writeBackup(
  files: FileStore,
  snapshot: ProjectSnapshot,
  { archivePath, stagingDirectory, createdAt }: BackupOptions,
  monitor: TaskMonitor,
): Promise<void> {
  const describeSources = (directory: string, paths: string[], isCompressed: boolean): ZipSource[] =>
    paths.map((path) => ({
      name: getRelativePath(directory, path),
      path,
      byteSize: files.getByteSize(path),
      isCompressed,
    }));
  const { project, collections, directory } = snapshot;
  writeProject(files, stagingDirectory, project, collections);
  const projectSources = [
    ...describeSources(stagingDirectory, listFilesRecursively(files, stagingDirectory), true),
    ...describeSources(directory, listMediaPaths(files, snapshot), false),
    ...describeSources(directory, listFilesRecursively(files, getLogDirectory(directory)), true),
  ].filter(({ name }) => isProjectFilePath(name));

  const manifestPath = `${stagingDirectory}/${MANIFEST_NAME}`;
  files.writeFile(
    manifestPath,
    serializeVersionedContent({ createdAt, files: projectSources.map(({ name }) => name) }),
  );
  const sources = [...describeSources(stagingDirectory, [manifestPath], true), ...projectSources];
  assertWithinLimits(sources);
  await runTransfer(writeZip(files, archivePath, sources), sources, monitor);
}
