import type { TaskMonitor } from '../../domain/common/task';
import type { FileStore } from '../FileStore';
import { getLogDirectory } from '../paths';
import { writeProject } from '../projectFiles';
import { runTransfer } from '../transfer';
import { serializeVersionedContent } from '../versionedFile';
import { assertWithinLimits, isProjectFilePath, MANIFEST_NAME } from './archiveFormat';
import {
  getRelativePath,
  listFilesRecursively,
  listMediaPaths,
  type ProjectSnapshot,
} from './ProjectSnapshot';
import { writeZip } from '../zipWriter';
import { readChunks } from './readChunks';

/** Sized so that one chunk takes about 10 ms without a JIT compiler. */
const STORED_CHUNK_BYTE_SIZE = 128 * 1024;
const DEFLATED_CHUNK_BYTE_SIZE = 32 * 1024;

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
  const describeSources = (directory: string, paths: string[], isCompressed: boolean) =>
    paths.map((path) => {
      const byteSize = files.getByteSize(path);
      const chunkByteSize = isCompressed ? DEFLATED_CHUNK_BYTE_SIZE : STORED_CHUNK_BYTE_SIZE;
      const chunks = readChunks(files, path, { offset: 0, length: byteSize }, chunkByteSize);
      return { name: getRelativePath(directory, path), byteSize, chunks, isCompressed };
    });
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
