import { createIoPoint } from '@ferrule/dev/testing/createIoPoint';
import { createTestRuntime, createTestServices } from '@ferrule/dev/testing/createTestRuntime';
import type { FileFault } from '@ferrule/dev/testing/FaultyFileStore';

import { planMerge } from '../../../domain/backup/planMerge';
import { createChangeEntry } from '../../../domain/changes/types';
import { NULL_TASK_MONITOR } from '../../../domain/common/task';
import { duplicateProject, exportBackup, mergeBackup, restoreBackup } from '../../../runtime/backups';
import { getProjectDirectory } from '../../paths';
import { readSummary } from '../../projectFiles';
import { ARCHIVE_PATH, createDeviceWithProject, PROJECT_ID, type TestDevice } from './backupTestDevice';

let archive: Uint8Array;
beforeAll(async () => {
  const { files, runtime, exportArchive } = createDeviceWithProject();
  const { store } = runtime.projects.openProject(PROJECT_ID);
  const points = [0, 1, 9].map((index) =>
    createIoPoint(index, { status: 'problem', photoFile: `new-${index}.jpg` }),
  );
  for (const { photoFile = '' } of points) files.writeFile(store.media.getPath(photoFile), photoFile);
  store.commitTransaction({
    ioPoints: { put: points },
    changeEntries: {
      put: [createChangeEntry(store.context, { targetType: 'io', text: '3 points → Problem' })],
    },
  });
  archive = await exportArchive();
});

function prepareDevice(): TestDevice {
  const device = createDeviceWithProject();
  device.runtime.projects
    .openProject(PROJECT_ID)
    .store.commitTransaction({ ioPoints: { put: [createIoPoint(4)] } });
  device.files.writeFile(ARCHIVE_PATH, archive);
  return device;
}

/** Restarts the app and opens every project. The result omits generated IDs and timestamps. */
function reopenProjects({ files, readContent }: TestDevice) {
  const { projects } = createTestRuntime(createTestServices(files));
  expect(projects.state.getState().unreadableProjects).toEqual([]);
  expect(files.listFilePaths('tmp')).toEqual([]);
  return projects.state.getState().summaries.map(({ project: { id, name } }) => {
    projects.openProject(id);
    const { collections, attachments } = readContent(id);
    const { ioCounts } = readSummary(files, getProjectDirectory(id));
    return {
      name,
      ioCounts,
      attachments,
      ...collections,
      changeEntries: collections.changeEntries.map(({ text }) => text),
    };
  });
}

const OPERATIONS: Record<string, (device: TestDevice) => Promise<unknown>> = {
  export: ({ runtime }) => exportBackup(runtime, PROJECT_ID, NULL_TASK_MONITOR),
  restore: ({ runtime, applyArchive }) => applyArchive((backup) => restoreBackup(runtime, backup)),
  duplicate: ({ runtime }) =>
    duplicateProject(runtime, PROJECT_ID, { name: 'Line 4', resetsChecks: false }, NULL_TASK_MONITOR),
  merge: ({ runtime, applyArchive }) =>
    applyArchive((backup) => {
      const { store } = runtime.projects.openProject(PROJECT_ID);
      mergeBackup(runtime, store, backup, planMerge(store.getState(), backup.collections), new Map());
    }),
};

test('a merge brings the photos of its results, and deletes the photo that it replaces', async () => {
  const device = prepareDevice();
  await OPERATIONS.merge?.(device);
  const { attachments } = device.readContent();
  expect(attachments).toMatchObject({ 'media/new-0.jpg': 'new-0.jpg', 'media/new-9.jpg': 'new-9.jpg' });
  expect(Object.keys(attachments)).not.toContain('media/photo.jpg');
  expect(reopenProjects(device)).toMatchObject([{ ioCounts: { checked: 0, open: 3, na: 0, problem: 3 } }]);
});

describe.each<FileFault>(['kill', 'diskFull'])('with a %s fault at every step', (fault) => {
  test.each(Object.entries(OPERATIONS))(
    '%s leaves every project in its old or its new state',
    async (_name, runOperation) => {
      const oldState = reopenProjects(prepareDevice());
      const referenceDevice = prepareDevice();
      await runOperation(referenceDevice);
      const newState = reopenProjects(referenceDevice);

      for (let stepCount = 0; ; stepCount += 1) {
        const device = prepareDevice();
        device.files.scheduleFault(fault, stepCount);
        const [{ status }] = await Promise.allSettled([runOperation(device)]);
        device.files.clearFault();
        const saveError = device.runtime.projects.findSession(PROJECT_ID)?.store.getState().saveError;
        const isFailureReported = status === 'rejected' || saveError !== undefined;
        expect(isFailureReported ? [oldState, newState] : [newState]).toContainEqual(reopenProjects(device));
        if (!device.files.hasFailed) return expect(stepCount).toBeGreaterThan(10);
      }
    },
  );
});
