import { NULL_TASK_MONITOR, type TaskMonitor } from '../../domain/common/task';
import type { FileStore } from '../FileStore';
import { getFileName } from '../paths';
import { loadProject } from '../projectFiles';
import { runTransfer } from '../transfer';
import { parseJson, StoredFileError, validateVersionedContent } from '../versionedFile';
import {
  assertWithinLimits,
  isEscapingPath,
  isProjectFilePath,
  MANIFEST_NAME,
  manifestSchema,
} from './archiveFormat';
import { BackupError } from './BackupError';
import type { ProjectSnapshot } from './ProjectSnapshot';
import { extractZipEntry, readZipDirectory, type ZipEntry } from './zipReader';

export interface ExtractedBackup extends ProjectSnapshot {
  createdAt: string;
}

function translateStoredFileError<Result>(readFile: () => Result): Result {
  try {
    return readFile();
  } catch (error) {
    throw error instanceof StoredFileError ? new BackupError(error.reason) : error;
  }
}

/**
 * Returns the entries by their path relative to the manifest. A backup that was unpacked and zipped again on a
 * computer has its files inside a directory.
 */
function indexEntries(entries: readonly ZipEntry[]): Map<string, ZipEntry> {
  const manifestEntry = entries.find(({ name }) => getFileName(name) === MANIFEST_NAME);
  if (!manifestEntry) throw new BackupError('notBackup');
  const rootPrefix = manifestEntry.name.slice(0, -MANIFEST_NAME.length);
  const entriesByName = new Map<string, ZipEntry>();
  for (const entry of entries) {
    if (isEscapingPath(entry.name)) throw new BackupError('unsafePath');
    const name = entry.name.slice(rootPrefix.length);
    if (entry.name.startsWith(rootPrefix)) entriesByName.set(name, { ...entry, name });
  }
  return entriesByName;
}

/**
 * Verifies an archive while it streams the project into `outputDirectory`, and writes nowhere else. Throws
 * BackupError if the archive is refused. The caller deletes `outputDirectory`.
 */
export async function extractBackup(
  files: FileStore,
  archivePath: string,
  outputDirectory: string,
  monitor: TaskMonitor,
): Promise<ExtractedBackup> {
  const entriesByName = indexEntries(readZipDirectory(files, archivePath));
  const getEntry = (name: string) => {
    const entry = entriesByName.get(name);
    if (!entry) throw new BackupError('damaged', `${name} is missing.`);
    return entry;
  };
  function* extractEntries(entries: readonly ZipEntry[]) {
    for (const entry of entries)
      yield* extractZipEntry(files, archivePath, entry, `${outputDirectory}/${entry.name}`);
  }
  const extractFiles = (names: readonly string[], progressMonitor: TaskMonitor) => {
    const entries = names.map(getEntry);
    assertWithinLimits(entries);
    return runTransfer(extractEntries(entries), entries, progressMonitor);
  };

  await extractFiles([MANIFEST_NAME], NULL_TASK_MONITOR);
  const manifestPath = `${outputDirectory}/${MANIFEST_NAME}`;
  const manifest = translateStoredFileError(() =>
    validateVersionedContent(manifestPath, parseJson(files.readText(manifestPath)), manifestSchema),
  );
  files.deletePath(manifestPath);
  if (!manifest.files.every(isProjectFilePath)) throw new BackupError('unsafePath');

  await extractFiles(manifest.files, monitor);
  const { project, collections } = translateStoredFileError(() => loadProject(files, outputDirectory));
  return { project, collections, directory: outputDirectory, createdAt: manifest.createdAt };
}
