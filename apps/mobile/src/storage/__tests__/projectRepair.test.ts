import { createIoPoint } from '@ferrule/dev/testing/createIoPoint';
import {
  createTestRuntime,
  createTestServices,
  openTestProject,
} from '@ferrule/dev/testing/createTestRuntime';
import { FaultyFileStore } from '@ferrule/dev/testing/FaultyFileStore';
import * as fc from 'fast-check';

import { getCollectionPath } from '../paths';
import { planRepair, type RepairPlan } from '../projectRepair';
import { ProjectStore } from '../ProjectStore';

/** Stores point 0 in the collection file and points 1 to 3 in the journal, then edits one file. */
function createDamagedProject(fileName: string, editText: (text: string) => string) {
  const files = new FaultyFileStore();
  const startRuntime = () => createTestRuntime(createTestServices(files));
  const collections = { ioPoints: [createIoPoint(0, { photoFile: 'a.jpg' })] };
  const { store } = openTestProject({ collections }, startRuntime());
  const { id } = store.getState().project;
  files.writeFile(store.media.getPath('a.jpg'), 'photo');
  for (const index of [1, 2, 3]) store.commitTransaction({ ioPoints: { put: [createIoPoint(index)] } });
  const damagedText = editText(files.readText(`${store.directory}/${fileName}`));
  files.writeFile(`${store.directory}/${fileName}`, damagedText);
  const confirmRepair = jest.fn(async (_plan: RepairPlan) => true);
  return {
    files,
    damagedText,
    confirmRepair,
    readAllTexts: () => files.listFilePaths(store.directory).map((path) => files.readText(path)),
    repairProject: () => startRuntime().projects.repairProject(id, confirmRepair),
    loadTags: () =>
      startRuntime()
        .projects.openProject(id)
        .store.getState()
        .ioPoints.map(({ tag }) => tag),
  };
}

const ALL_TAGS = ['PE_0', 'PE_1', 'PE_2', 'PE_3'];

function truncateText(text: string): string {
  return text.slice(0, -5);
}

test.each([
  ['project.json', 'summary', truncateText, ALL_TAGS],
  ['data/alarmEvents.json', 'alarmEvents', truncateText, ALL_TAGS],
  ['data/ioPoints.json', 'ioPoints', truncateText, ALL_TAGS],
  ['journal.jsonl', 'journal', (text: string) => text.replace('"PE_2"', '?'), ['PE_0', 'PE_1', 'PE_3']],
  ['journal.jsonl', 'journal', (text: string) => text.replace('"PE_3"', '3'), ['PE_0', 'PE_1', 'PE_2']],
])(
  'a repair of %s names the %s, keeps all readable records and deletes nothing',
  async (fileName, part, editText, expectedTags) => {
    const { damagedText, confirmRepair, readAllTexts, repairProject, loadTags } = createDamagedProject(
      fileName,
      editText,
    );
    expect(loadTags).toThrow(/is damaged/);
    await repairProject();
    expect(confirmRepair.mock.calls[0]?.[0].damagedParts).toEqual([part]);
    expect(loadTags()).toEqual(expectedTags);
    expect(readAllTexts()).toEqual(expect.arrayContaining([damagedText, 'photo']));
  },
);

test('a declined repair changes no file', async () => {
  const { confirmRepair, readAllTexts, repairProject } = createDamagedProject('project.json', truncateText);
  const previousTexts = readAllTexts();
  confirmRepair.mockResolvedValue(false);
  expect(await repairProject()).toBe(false);
  expect(readAllTexts()).toEqual(previousTexts);
});

test('a project with a file of a newer format is not repaired', async () => {
  const { repairProject } = createDamagedProject('data/schemas.json', () => '{"formatVersion":2}');
  await expect(repairProject()).rejects.toThrow(/newer version/);
});

test('a repair that is killed at any step can be repeated without loss', async () => {
  for (let stepCount = 0; ; stepCount += 1) {
    const { files, confirmRepair, readAllTexts, repairProject, loadTags } = createDamagedProject(
      'data/ioPoints.json',
      truncateText,
    );
    confirmRepair.mockImplementationOnce(async () => {
      files.scheduleFault('kill', stepCount);
      return true;
    });
    if (await repairProject().catch(() => false)) return expect(stepCount).toBeGreaterThan(0);
    files.clearFault();
    await repairProject();
    expect(loadTags()).toEqual(ALL_TAGS);
    expect(readAllTexts()).toContain('photo');
  }
});

describe('a destroyed ioPoints.json', () => {
  function openProject() {
    const files = new FaultyFileStore();
    const collections = { ioPoints: [createIoPoint(0)] };
    const { store } = openTestProject({ collections }, createTestRuntime(createTestServices(files)));
    const { id } = store.getState().project;
    return {
      files,
      store,
      reopenStore: () => new ProjectStore(files, id, store.context),
      planRepairAfterLoss() {
        files.writeFile(getCollectionPath(store.directory, 'ioPoints'), '');
        return planRepair(files, id, store.context);
      },
    };
  }

  test('is restored completely after any edits, checkpoints and kills', () => {
    const stepArbitrary = fc.record({
      action: fc.constantFrom('put', 'remove', 'editOther', 'checkpoint'),
      index: fc.nat(4),
      killAfterStepCount: fc.option(fc.nat(10), { freq: 2 }),
    });
    fc.assert(
      fc.property(fc.array(stepArbitrary, { minLength: 10, maxLength: 25 }), (steps) => {
        const { files, reopenStore, planRepairAfterLoss } = openProject();
        let store = reopenStore();
        steps.forEach(({ action, index, killAfterStepCount }, stepIndex) => {
          const point = createIoPoint(index, { note: String(stepIndex) });
          if (killAfterStepCount !== null) files.scheduleFault('kill', killAfterStepCount);
          if (action === 'checkpoint') store.writeCheckpoint();
          else if (action === 'editOther') store.commitTransaction({ pinnedTags: { remove: ['absent'] } });
          else
            store.commitTransaction({
              ioPoints: action === 'put' ? { put: [point] } : { remove: [point.id] },
            });
          files.clearFault();
          if (killAfterStepCount !== null) store = reopenStore();
        });
        const { collections, restoredParts } = planRepairAfterLoss();
        expect([collections.ioPoints, restoredParts]).toEqual([store.getState().ioPoints, ['ioPoints']]);
      }),
      { numRuns: 40 },
    );
  });

  test('does not make an intact journal count as damaged', () => {
    const { store, planRepairAfterLoss } = openProject();
    store.commitTransaction({ ioPoints: { put: [createIoPoint(1)] } });
    store.writeCheckpoint();
    store.commitTransaction({ ioPoints: { put: [createIoPoint(2)] } });
    expect(planRepairAfterLoss()).toMatchObject({ damagedParts: ['ioPoints'], restoredParts: ['ioPoints'] });
  });

  test('is restored from a recovery copy of bounded size', () => {
    const { files, store, planRepairAfterLoss } = openProject();
    for (let index = 0; index < 25; index += 1) {
      store.commitTransaction({ ioPoints: { put: [createIoPoint(1, { note: String(index).padEnd(1e6) })] } });
      store.writeCheckpoint();
    }
    expect(files.listFilePaths(`${store.directory}/recovery/journals`)).toHaveLength(5);
    expect(planRepairAfterLoss().collections.ioPoints.map(({ note }) => note.trim())).toEqual(['', '24']);
  });

  test.each([1, 2])('is not reported as restored if archived journal %d is lost too', (lostIndex) => {
    const { files, store, planRepairAfterLoss } = openProject();
    for (const index of [1, 2]) {
      store.commitTransaction({ ioPoints: { put: [createIoPoint(index)] }, changeEntries: { put: [] } });
      store.writeCheckpoint();
    }
    files.deletePath(`${store.directory}/recovery/journals/${lostIndex}.jsonl`);
    expect(planRepairAfterLoss()).toMatchObject({
      restoredParts: [],
      collections: { ioPoints: [{ tag: 'PE_0' }, { tag: `PE_${3 - lostIndex}` }] },
    });
  });
});
