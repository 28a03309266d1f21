import { createIoPoint } from '@ferrule/dev/testing/createIoPoint';
import {
  createTestRuntime,
  createTestServices,
  openTestProject,
} from '@ferrule/dev/testing/createTestRuntime';
import { FaultyFileStore } from '@ferrule/dev/testing/FaultyFileStore';

import type { RepairPlan } from '../projectRepair';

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
  ['data/ioPoints.json', 'ioPoints', truncateText, ['PE_1', 'PE_2', 'PE_3']],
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
    expect(loadTags()).toEqual(['PE_1', 'PE_2', 'PE_3']);
    expect(readAllTexts()).toContain('photo');
  }
});
