import { readFileSync } from 'node:fs';
import path from 'node:path';

import { MemoryFileStore } from '@ferrule/dev/services/MemoryFileStore';
import { createTestRuntime, createTestServices } from '@ferrule/dev/testing/createTestRuntime';
import { TEST_LICENCE_CODE } from '@ferrule/dev/testLicence';
import { unzipSync } from 'fflate';

import { NULL_TASK_MONITOR } from '../../domain/common/task';
import { listMediaFiles } from '../../domain/project/collections';
import { AppRuntime } from '../../runtime/AppRuntime';
import { restoreBackup } from '../../runtime/backups';
import { extractBackup } from '../backup/extractBackup';
import type { FileStore } from '../FileStore';
import { getLogDirectory } from '../paths';
import type { ProjectStore } from '../ProjectStore';
import { LINE_END, parseLogRow } from '../trend-log/logFormat';

/** These files were written by version 1.0.0. Every later version must open them, so never regenerate them. */
function readFixture(name: 'device.zip' | 'backup.zip' | 'expected.json'): Buffer {
  return readFileSync(path.join(__dirname, 'fixtures/format-1', name));
}

function expectCompleteProject(files: FileStore, store: ProjectStore): void {
  const state = store.getState();
  const { project, ...collections } = JSON.parse(readFixture('expected.json').toString());
  expect(Object.values(collections)).not.toContainEqual([]);
  expect(state).toMatchObject({ project, ...collections });
  expect(new Set(store.media.listStoredFiles())).toEqual(listMediaFiles(state));

  const logText = files.readText(`${getLogDirectory(store.directory)}/${state.trendSessions[0]?.logFile}`);
  const logRows = logText
    .split(LINE_END)
    .slice(1, -1)
    .map((line) => parseLogRow(line, 3));
  expect(logRows.length).toBeGreaterThan(5);
  expect(logRows).not.toContain(undefined);
}

test('a device in format version 1 opens whole, with its journal, settings and licence', () => {
  const files = new MemoryFileStore();
  for (const [name, bytes] of Object.entries(unzipSync(readFixture('device.zip'))))
    files.writeFile(name, bytes);
  const services = createTestServices(files);
  services.secureStore.setItem(
    'licence',
    `{"code":"${TEST_LICENCE_CODE}","activatedAt":"2027-01-07T08:00:00.000Z"}`,
  );
  const { projects, settings, licence, crashLog } = new AppRuntime(services);

  expectCompleteProject(files, projects.openProject(settings.getSettings().lastOpenProjectId ?? '').store);
  expect(settings.getSettings()).toMatchObject({
    checkerName: 'Shift A',
    appearance: 'light',
    font: 'system',
    preferWifi: false,
  });
  expect(licence.isLicensed()).toBe(true);
  expect(crashLog.state.getState().entries).toMatchObject([{ message: 'Example error' }]);
});

test('a backup in format version 1 restores whole', async () => {
  const runtime = createTestRuntime();
  const { files } = runtime.services;
  files.writeFile('tmp/backup.zip', readFixture('backup.zip'));
  const backup = await extractBackup(files, 'tmp/backup.zip', 'tmp/extracted', NULL_TASK_MONITOR);
  expectCompleteProject(files, runtime.projects.openProject(restoreBackup(runtime, backup).id).store);
});
