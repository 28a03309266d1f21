import { addDocumentedProject } from '@ferrule/dev/testing/addDocumentedProject';
import { createIoPoint } from '@ferrule/dev/testing/createIoPoint';
import { createTestRuntime } from '@ferrule/dev/testing/createTestRuntime';
import { createChangeEntry } from '@ferrule/mobile/src/domain/changes/types';
import { NULL_TASK_MONITOR } from '@ferrule/mobile/src/domain/common/task';
import type { IoPoint } from '@ferrule/mobile/src/domain/io/types';
import type { AppRuntime } from '@ferrule/mobile/src/runtime/AppRuntime';
import { exportBackup } from '@ferrule/mobile/src/runtime/backups';
import { unzipSync } from 'fflate';

import type { AppDriver, InputFile } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { inspectScreen } from './support/inspectScreen';
import { renderDrawing } from './support/renderDrawing';

function shareBackup(app: AppDriver) {
  return app.captureSharedFile(() => app.pressButtons('More for Line 3', 'Back up'));
}

function readProjectFiles({ buffer }: InputFile) {
  const { 'ferrule-backup.json': manifest, ...projectFiles } = unzipSync(buffer);
  return projectFiles;
}

/** Adds the project, and stores each of `points` as one edit at `timeMs`. */
function prepareDevice(runtime: AppRuntime, imageBytes: Uint8Array, timeMs: number, points: IoPoint[]) {
  const { store } = runtime.projects.openProject(addDocumentedProject(runtime, imageBytes).id);
  const context = { ...store.context, getTimeMs: () => timeMs };
  for (const point of points) {
    const entry = createChangeEntry(context, {
      targetType: 'io',
      targetId: point.id,
      text: `${point.tag} · ${point.status}`,
    });
    store.commitTransaction({ ioPoints: { put: [point] }, changeEntries: { put: [entry] } });
  }
}

test('a backup restores identically without a licence, and a truncated one changes nothing', async ({
  app,
  page,
}) => {
  const photo = await renderDrawing(page, 'photo.jpg');
  await app.openDevice('/', (runtime) => addDocumentedProject(runtime, photo.buffer), { isLicensed: false });
  const backup = await shareBackup(app);
  expect(backup.name).toMatch(/^Line 3 - backup [\d -]+\.zip$/);
  await app.chooseFile(() => app.pressButtons('Import project'), backup);
  await app.pressButtons('Import as a copy');
  await expect(app.getSheet()).toContainText('Licence needed');
  await app.pressButtons('Close', 'More for Line 3', 'Duplicate');
  await expect(app.getSheet()).toContainText('Licence needed');
  await app.pressButtons('Close', 'More for Line 3', 'Delete', 'Delete');

  await app.chooseFile(() => app.pressButtons('Import a backup'), {
    ...backup,
    buffer: backup.buffer.subarray(0, -500),
  });
  await expect(app.getSheet()).toContainText('The backup is incomplete');
  await app.chooseFile(() => app.pressButtons('OK', 'Import a backup'), backup);
  await expect(app.getButton('Open Line 3')).toContainText('Checked 25 %');
  expect(readProjectFiles(await shareBackup(app))).toEqual(readProjectFiles(backup));
  await page.reload();
  await app.pressButtons('Open Line 3', 'Infeed logic');
  await expect(app.getByRole('img', 'Infeed logic')).toHaveJSProperty('naturalWidth', 800);
});

test('a merge lists the points changed on both phones, and a duplicate starts with open points', async ({
  app,
  page,
}) => {
  const photo = await renderDrawing(page, 'photo.jpg');
  const otherDevice = createTestRuntime();
  prepareDevice(otherDevice, photo.buffer, Date.UTC(2026, 2, 3, 11), [
    createIoPoint(1, { status: 'checked' }),
    createIoPoint(2, { status: 'problem', note: 'Reflector is cracked' }),
    createIoPoint(3, { status: 'na' }),
  ]);
  const archivePath = await exportBackup(otherDevice, 'line-3', NULL_TASK_MONITOR);
  const backup = {
    name: 'Line 3.zip',
    buffer: Buffer.from(otherDevice.services.files.readBytes(archivePath)),
  };
  await app.openDevice('/', (runtime) =>
    prepareDevice(
      runtime,
      photo.buffer,
      Date.UTC(2026, 2, 3, 10),
      [2, 3].map((index) => createIoPoint(index, { status: 'checked' })),
    ),
  );

  await app.chooseFile(() => app.pressButtons('Import project'), backup);
  await expect(app.getSheet()).toContainText('“Line 3” is already here');
  await inspectScreen(page, 'backup-mode');
  await app.pressButtons('Merge I/O results');
  await expect(app.getText('2 points to review')).toBeVisible();
  await expect(app.getByRole('radio', /^Backup: Problem/)).toBeChecked();
  await inspectScreen(page, 'backup-merge');
  await app.getByRole('radiogroup', 'PE_3').getByRole('radio', { name: 'This device' }).click();
  await app.pressButtons('Merge');
  await expect(app.getButton('Open Line 3')).toContainText(/Checked 75 %.*N\/A 0 %.*Problem 25 %/);
  await app.chooseFile(() => app.pressButtons('Import project'), backup);
  await app.pressButtons('Merge I/O results');
  await expect(app.getSheet()).toContainText('Nothing to merge');

  await app.chooseFile(() => app.pressButtons('OK', 'Import project'), backup);
  await app.pressButtons('Import as a copy');
  await expect(app.getButton('Open Line 3 (copy)')).toContainText(/Checked 50 %.*N\/A 25 %/);
  await app.pressButtons('Open Line 3', 'Project menu', 'Duplicate');
  await expect(app.getField('Name')).toHaveValue('Line 3 (copy 2)');
  await app.getField('Name').fill('Line 4');
  await inspectScreen(page, 'project-duplicate');
  await app.pressButtons('Duplicate');
  await expect(app.getButton('Open Line 4')).toContainText('Open 100 %');
});

test('project tiles in one row are equally high', async ({ app }) => {
  await app.openDevice('/', ({ projects }) => {
    projects.addProject({ fields: { name: 'CIP skid' } });
    projects.addProject({
      fields: { name: 'Palletiser and stretch wrapper' },
      collections: { ioPoints: [createIoPoint(0)] },
    });
  });
  const tiles = app.getButton(/^Open /);
  await expect(tiles).toHaveCount(2);
  await expect
    .poll(() => tiles.evaluateAll((elements) => new Set(elements.map((tile) => tile.clientHeight)).size))
    .toBe(1);
});
