import { createIoPoint } from '@ferrule/dev/testing/createIoPoint';
import { createTestServices } from '@ferrule/dev/testing/createTestRuntime';
import { unzipSync, zipSync } from 'fflate';

import { NULL_TASK_MONITOR, TaskCancelledError, type TaskMonitor } from '../../../domain/common/task';
import { AppRuntime } from '../../../runtime/AppRuntime';
import { duplicateProject, exportBackup, restoreBackup } from '../../../runtime/backups';
import { extractBackup } from '../extractBackup';
import { createDeviceWithProject, createEmptyDevice, PROJECT_ID } from './backupTestDevice';

const CANCELLING_MONITOR: TaskMonitor = {
  reportProgress: (fraction) =>
    fraction > 0.5 ? Promise.reject(new TaskCancelledError()) : Promise.resolve(),
};

afterEach(() => jest.useRealTimers());

test('a closed project restores identically, with files of several chunks and an empty log', async () => {
  const source = createDeviceWithProject(Uint8Array.from({ length: 256 * 1024 }, (_, index) => index % 251));
  const logRows = Array.from({ length: 40_000 }, (_, index) => `${index},${Math.sin(index)}\r\n`);
  source.files.writeFile('projects/line-3/logs/long.csv', logRows.join(''));
  source.files.writeFile('projects/line-3/logs/constant.csv', '0,0\r\n'.repeat(1e6));
  source.files.writeFile('projects/line-3/logs/empty.csv', '');
  const target = createEmptyDevice();
  await target.restoreArchive(await source.exportArchive());
  expect(Object.keys(target.readContent().attachments)).toHaveLength(8);
  expect(target.readContent()).toEqual(source.readContent());
  expect(target.files.listFilePaths('tmp')).toEqual([]);
});

test('the backup of an open project holds its latest edit, and no cache or unreferenced image', async () => {
  const source = createDeviceWithProject();
  const { store } = source.runtime.projects.openProject(PROJECT_ID);
  store.commitTransaction(
    { ioPoints: { put: [createIoPoint(0, { status: 'problem' })] } },
    { retainMedia: true },
  );
  source.files.writeFile(store.media.getThumbnailPath('plan.jpg'), 'thumbnail');
  const archive = await source.exportArchive();
  expect(Object.keys(unzipSync(archive)).filter((name) => /cache|photo|journal/.test(name))).toEqual([]);
  const target = createEmptyDevice();
  await target.restoreArchive(archive);
  expect(target.readContent().collections.ioPoints).toEqual(store.getState().ioPoints);
});

test('a running trend log is backed up to its latest row, and opens as stopped on the other device', async () => {
  jest.useFakeTimers();
  const source = createDeviceWithProject();
  const session = source.runtime.projects.openProject(PROJECT_ID);
  session.trends.updateSetup({ tagPaths: ['Tank_Level'] });
  await session.connect({ useSimulator: true });
  session.trends.startLog();
  await jest.advanceTimersByTimeAsync(1550);
  const target = createEmptyDevice();
  await target.restoreArchive(await source.exportArchive());

  const [log] = target.runtime.projects.openProject(PROJECT_ID).store.getState().trendSessions;
  const valueRows = target.readContent().attachments[`logs/${log?.logFile}`]?.match(/Z,[\d.]+\r\n/g);
  expect(valueRows).toHaveLength(session.trends.getSnapshot().loggedSampleCount);
  expect(log?.stoppedAt).toBeDefined();
  expect(session.store.getState().trendSessions[0]?.stoppedAt).toBeUndefined();
});

test.each(['/', '\\'])(
  'a backup that was unpacked and zipped again with the separator %s restores identically',
  async (separator) => {
    const source = createDeviceWithProject();
    const entries = Object.entries(unzipSync(await source.exportArchive())).map(([name, bytes]) => [
      `Line 3/${name}`.replaceAll('/', separator),
      bytes,
    ]);
    const metadata = {
      '__MACOSX/Line 3/._ferrule-backup.json': Uint8Array.of(0),
      'Line 3/.DS_Store': Uint8Array.of(0),
    };
    const target = createEmptyDevice();
    await target.restoreArchive(zipSync({ ...metadata, ...Object.fromEntries(entries) }));
    expect(target.readContent()).toEqual(source.readContent());
  },
);

test('a project that is already there is restored as a copy with its own ID and name', async () => {
  const device = createDeviceWithProject();
  const original = device.readContent();
  const archive = await device.exportArchive();
  const copies = [await device.restoreArchive(archive), await device.restoreArchive(archive)];
  expect(copies.map(({ name }) => name)).toEqual(['Line 3 (copy)', 'Line 3 (copy 2)']);
  expect(device.readContent(copies[0]?.id)).toEqual({ ...original, project: copies[0] });
  expect(device.readContent()).toEqual(original);
});

test('a backup restores beside the unreadable project that it came from', async () => {
  const device = createDeviceWithProject();
  const archive = await device.exportArchive();
  device.files.writeFile('projects/line-3/project.json', '{');
  const { id } = await device.restoreArchive(archive);
  expect(device.readContent(id).collections.ioPoints).toHaveLength(4);
  expect(device.files.readText('projects/line-3/project.json')).toBe('{');
});

test('a plain duplicate holds every record and file', async () => {
  const device = createDeviceWithProject();
  const project = await duplicateProject(
    device.runtime,
    PROJECT_ID,
    { name: 'Line 4', resetsChecks: false },
    NULL_TASK_MONITOR,
  );
  expect(project).toMatchObject({ name: 'Line 4', controllerSerial: '00C0FFEE' });
  expect(device.readContent(project.id)).toEqual({ ...device.readContent(), project });
});

test('a duplicate with reset checks keeps the design and nothing of the old machine', async () => {
  const device = createDeviceWithProject();
  const original = device.readContent();
  const { id } = await duplicateProject(
    device.runtime,
    PROJECT_ID,
    { name: 'Line 4', resetsChecks: true },
    NULL_TASK_MONITOR,
  );
  const { project, collections, attachments } = device.readContent(id);
  expect(JSON.stringify([project, collections])).not.toMatch(/00C0FFEE|192\.0\.2\.10/);
  expect(collections.ioPoints).toEqual(
    [0, 1, 2, 3].map((index) => createIoPoint(index, { updatedAt: expect.any(String) })),
  );
  expect(collections).toMatchObject({
    changeEntries: [],
    writeLogEntries: [],
    schemas: original.collections.schemas,
  });
  expect(collections.datasheetSections[0]?.rows.map(({ value }) => value)).toEqual(['1769-L33ER', '']);
  expect(Object.keys(attachments)).toEqual(['media/logic.jpg', 'media/plan.jpg', 'media/nameplate.jpg']);
  expect(device.readContent()).toEqual(original);
});

test('without a licence a project exports, but neither a restore nor a duplicate adds a second one', async () => {
  const { files } = createDeviceWithProject();
  const runtime = new AppRuntime(createTestServices(files));
  const archivePath = await exportBackup(runtime, PROJECT_ID, NULL_TASK_MONITOR);
  const backup = await extractBackup(files, archivePath, 'tmp/staging', NULL_TASK_MONITOR);
  expect(() => restoreBackup(runtime, backup)).toThrow('Without a licence');
  await expect(
    duplicateProject(runtime, PROJECT_ID, { name: 'Line 4', resetsChecks: true }, NULL_TASK_MONITOR),
  ).rejects.toThrow('Without a licence');
  expect(files.listDirectory('projects')).toHaveLength(1);
});

test('a cancelled export, duplicate or restore leaves no file', async () => {
  const archive = await createDeviceWithProject().exportArchive();
  const { files, runtime, restoreArchive } = createDeviceWithProject();
  const operations = [
    () => exportBackup(runtime, PROJECT_ID, CANCELLING_MONITOR),
    () => duplicateProject(runtime, PROJECT_ID, { name: 'Line 4', resetsChecks: false }, CANCELLING_MONITOR),
    () => restoreArchive(archive, CANCELLING_MONITOR),
  ];
  for (const runOperation of operations) {
    await expect(runOperation()).rejects.toThrow(TaskCancelledError);
    expect(files.listFilePaths('tmp')).toEqual([]);
    expect(files.listDirectory('projects')).toHaveLength(1);
  }
});
