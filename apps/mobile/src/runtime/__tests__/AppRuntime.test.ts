import { createIoPoint } from '@ferrule/dev/testing/createIoPoint';
import {
  createTestRuntime,
  createTestServices,
  openTestProject,
} from '@ferrule/dev/testing/createTestRuntime';
import { FaultyFileStore } from '@ferrule/dev/testing/FaultyFileStore';
import { TEST_LICENCE_CODE } from '@ferrule/dev/testLicence';

import { listFilesRecursively } from '../../storage/backup/ProjectSnapshot';
import { measureProjectUsage } from '../../storage/measureUsage';
import { AppRuntime } from '../AppRuntime';

function createDevice() {
  const files = new FaultyFileStore();
  return { files, services: createTestServices(files) };
}

function listProjectNames(runtime: AppRuntime): string[] {
  return runtime.projects.state.getState().summaries.map(({ project }) => project.name);
}

test('without a licence, a second project and every socket are refused, and existing projects open', async () => {
  const { services } = createDevice();
  const openSocket = jest.spyOn(services.sockets, 'openSocket');
  const runtime = new AppRuntime(services);
  const { session } = openTestProject({}, runtime);
  expect(() => runtime.projects.addProject({ fields: { name: 'Second' } })).toThrow(/holds one project/);

  await session.connect({ controllerIp: '127.0.0.1' });
  expect(session.connection.state.getState().error?.message).toMatch(/simulator only/);
  runtime.licence.activateLicence(TEST_LICENCE_CODE);
  await session.connect();
  expect(session.connection.state.getState().error?.message).toMatch(/safety notice/);
  expect(openSocket).not.toHaveBeenCalled();

  const { id } = runtime.projects.addProject({ fields: { name: 'Second' } });
  const unlicensedRuntime = new AppRuntime(createTestServices(services.files));
  expect(unlicensedRuntime.projects.openProject(id).store.getState().project.name).toBe('Second');
});

test('a start reads the summaries and the last open project only', () => {
  const { files, services } = createDevice();
  const runtime = createTestRuntime(services);
  const collections = { ioPoints: [createIoPoint(0)] };
  const closedProject = runtime.projects.addProject({ fields: { name: 'Closed' }, collections });
  openTestProject({ collections }, runtime);

  const readText = jest.spyOn(files, 'readText');
  const restartedRuntime = new AppRuntime(services);
  expect(restartedRuntime.projects.state.getState().session?.store.getState().project.name).toBe('Line 3');
  expect(readText.mock.calls.flat().filter((path) => path.includes(`${closedProject.id}/`))).toEqual([
    `projects/${closedProject.id}/project.json`,
  ]);
});

test('a kill at any step of adding or deleting a project leaves no partial project', () => {
  for (let stepCount = 0; ; stepCount += 1) {
    const { files, services } = createDevice();
    const { projects } = createTestRuntime(services);
    files.scheduleFault('kill', stepCount);
    try {
      projects.deleteProject(
        projects.addProject({ fields: { name: 'A' }, collections: { ioPoints: [createIoPoint(0)] } }).id,
      );
      return expect(stepCount).toBeGreaterThan(5);
    } catch {
      files.clearFault();
    }
    const restartedProjects = new AppRuntime(services).projects;
    const { summaries, unreadableProjects } = restartedProjects.state.getState();
    expect(unreadableProjects).toEqual([]);
    expect(files.exists('tmp')).toBe(false);
    for (const { project } of summaries)
      expect(restartedProjects.openProject(project.id).store.getState().ioPoints).toHaveLength(1);
  }
});

test('a project with unsaved edits stays open', () => {
  const { files, services } = createDevice();
  const { runtime, store } = openTestProject({}, createTestRuntime(services));
  const otherProject = runtime.projects.addProject({ fields: { name: 'Other' } });
  files.scheduleFault('diskFull', 0);
  store.commitTransaction({ ioPoints: { put: [createIoPoint(0)] } });
  expect(() => runtime.projects.openProject(otherProject.id)).toThrow(/could not be saved/);

  files.clearFault();
  runtime.projects.openProject(otherProject.id);
  expect(runtime.projects.openProject(store.getState().project.id).store.getState().ioPoints).toHaveLength(1);
});

test('a damaged summary or settings file does not hide other projects and is not overwritten', () => {
  const { files, services } = createDevice();
  const { runtime, store } = openTestProject({}, createTestRuntime(services));
  const intactProject = runtime.projects.addProject({ fields: { name: 'Intact' } });
  files.writeFile(`${store.directory}/project.json`, '{');
  files.writeFile('settings.json', '{"formatVersion":2}');

  const restartedRuntime = new AppRuntime(services);
  restartedRuntime.projects.openProject(intactProject.id);
  expect(listProjectNames(restartedRuntime)).toEqual(['Intact']);
  expect(restartedRuntime.projects.state.getState().unreadableProjects).toHaveLength(1);
  expect(restartedRuntime.settings.state.getState().loadError).toMatch(/newer version/);
  expect(files.readText('settings.json')).toBe('{"formatVersion":2}');
});

test('the crash log keeps the newest 50 entries and tolerates a full disk', () => {
  const { files, services } = createDevice();
  const { crashLog } = new AppRuntime(services);
  for (let index = 0; index < 60; index += 1) crashLog.recordError(new Error(`Error ${index}`));
  files.scheduleFault('diskFull', 0);
  crashLog.recordError('x'.repeat(100_000));
  expect(crashLog.state.getState().entries[0]?.message).toHaveLength(4000);

  const { entries } = new AppRuntime(services).crashLog.state.getState();
  expect([entries.length, entries[0]?.message]).toEqual([50, 'Error 59']);
});

test('usage is split into data, photos and logs', () => {
  const { runtime, store } = openTestProject();
  const { files } = runtime.services;
  const dataBytes = listFilesRecursively(files, store.directory).reduce(
    (sum, path) => sum + files.getByteSize(path),
    0,
  );
  files.writeFile(store.media.getPath('a.jpg'), new Uint8Array(1000));
  files.writeFile(store.media.getThumbnailPath('a.jpg'), new Uint8Array(100));
  files.writeFile(`${store.directory}/logs/a/b.csv`, new Uint8Array(20));
  expect(measureProjectUsage(files, store.getState().project.id)).toEqual({
    dataBytes,
    photoBytes: 1100,
    logBytes: 20,
  });
});

test('leases share one background task, which restarts in the foreground after it expired', async () => {
  const { services } = createDevice();
  const startTask = jest.spyOn(services.backgroundTask, 'startTask');
  const stopTask = jest.spyOn(services.backgroundTask, 'stopTask');
  const runtime = new AppRuntime(services);
  const waitForOperations = () => new Promise((resolve) => setTimeout(resolve));
  const onSuspend = jest.fn();
  const releaseFunctions = ['Log', 'Check'].map((description) =>
    runtime.backgroundExecution.acquireLease({ description, onSuspend }),
  );
  await waitForOperations();
  runtime.setForeground(false);
  expect([startTask.mock.calls.length, onSuspend.mock.calls.length]).toEqual([1, 0]);

  startTask.mock.calls[0]?.[1]();
  expect(onSuspend).toHaveBeenCalledTimes(2);
  runtime.setForeground(true);
  await waitForOperations();
  expect(startTask).toHaveBeenCalledTimes(2);
  releaseFunctions.forEach((releaseLease) => releaseLease());
  await waitForOperations();
  expect(stopTask).toHaveBeenCalledTimes(2);
});
