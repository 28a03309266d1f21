import { addDocumentedProject } from '@ferrule/dev/testing/addDocumentedProject';
import { createTestRuntime, createTestServices } from '@ferrule/dev/testing/createTestRuntime';
import { FaultyFileStore } from '@ferrule/dev/testing/FaultyFileStore';

import { NULL_TASK_MONITOR } from '../../../domain/common/task';
import { exportBackup, restoreBackup, runWithStagingDirectory } from '../../../runtime/backups';
import { getLogDirectory, getMediaDirectory, getProjectDirectory } from '../../paths';
import { loadProject } from '../../projectFiles';
import { extractBackup, type ExtractedBackup } from '../extractBackup';

export const PROJECT_ID = 'line-3';
export const ARCHIVE_PATH = 'picked.zip';

/** Holds every zip signature, as a JPEG may by chance. */
const IMAGE_BYTES = Buffer.from('PK\x03\x04 PK\x07\x08 PK\x01\x02 PK\x05\x06 '.repeat(8));

export function createEmptyDevice() {
  const files = new FaultyFileStore();
  const runtime = createTestRuntime(createTestServices(files));
  const applyArchive = <Result>(
    applyBackup: (backup: ExtractedBackup) => Result,
    monitor = NULL_TASK_MONITOR,
  ) =>
    runWithStagingDirectory(runtime, async (directory) =>
      applyBackup(await extractBackup(files, ARCHIVE_PATH, directory, monitor)),
    );
  return {
    files,
    runtime,
    applyArchive,
    exportArchive: async () => files.readBytes(await exportBackup(runtime, PROJECT_ID, NULL_TASK_MONITOR)),
    restoreArchive(archive: Uint8Array, monitor = NULL_TASK_MONITOR) {
      files.writeFile(ARCHIVE_PATH, archive);
      return applyArchive((backup) => restoreBackup(runtime, backup), monitor);
    },
    /** Reads a project from disk: its records, and its images and logs by relative path. */
    readContent(projectId = PROJECT_ID) {
      const directory = getProjectDirectory(projectId);
      const { project, collections } = loadProject(files, directory);
      const attachments = [getMediaDirectory(directory), getLogDirectory(directory)]
        .flatMap((path) => files.listFilePaths(path))
        .map(
          (path) =>
            [
              path.slice(directory.length + 1),
              Buffer.from(files.readBytes(path)).toString('latin1'),
            ] as const,
        );
      return { project, collections, attachments: Object.fromEntries(attachments) };
    },
  };
}

export type TestDevice = ReturnType<typeof createEmptyDevice>;

export function createDeviceWithProject(imageBytes: Uint8Array = IMAGE_BYTES): TestDevice {
  const device = createEmptyDevice();
  addDocumentedProject(device.runtime, imageBytes);
  return device;
}
