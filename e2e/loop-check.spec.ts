import { createIoPoint } from '@ferrule/dev/testing/createIoPoint';
import { openTestProject } from '@ferrule/dev/testing/createTestRuntime';
import type { IoPoint } from '@ferrule/mobile/src/domain/io/types';
import type { ConnectionSettings } from '@ferrule/mobile/src/runtime/ProjectSession';
import type { Page } from '@playwright/test';

import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { inspectScreen } from './support/inspectScreen';
import { renderDrawing } from './support/renderDrawing';

async function openLoopCheck(
  app: AppDriver,
  settings: ConnectionSettings,
  ioPoints: IoPoint[],
): Promise<void> {
  await app.openDevice('/project/io', (runtime) => {
    runtime.settings.updateSettings({ checkerName: 'Checker 1' });
    openTestProject({ fields: { name: 'Line 3', ...settings }, collections: { ioPoints } }, runtime);
  });
  await app.connect();
  await app.pressButtons('Loop check');
  await expect(app.getText('Listening')).toBeVisible();
}

async function recordHaptics(page: Page): Promise<string[]> {
  const kinds: string[] = [];
  await page.exposeFunction('reportHaptic', (kind: string) => kinds.push(kind));
  await page.evaluate("addEventListener('ferrule:haptic', (event) => reportHaptic(event.detail))");
  return kinds;
}

test('a loop check confirms a good input and finds swapped ones', async ({ app, page, controller }) => {
  const setInput = (bitIndex: number, value: boolean) =>
    controller.line.memory.setValue(`Local:1:I.Data.${bitIndex}`, value);
  const ioPoints = [3, 4, 5, 6].map((index) => createIoPoint(index));
  await openLoopCheck(app, { controllerIp: '127.0.0.1', port: controller.port }, ioPoints);
  const haptics = await recordHaptics(page);
  await expect(app.getButton(/^Operate now.*PE_3/i)).toContainText('no change yet');

  setInput(3, true);
  await expect(app.getText('off → on')).toBeVisible();
  setInput(3, false);
  await expect(app.getButton(/^Change seen.*PE_3/i)).toContainText('off → on → off');
  await expect.poll(() => haptics).toContain('success');
  await expect(app.getByRole('img', /^0 Checked, 4 Open/)).toBeVisible();
  await inspectScreen(page, 'loop-change-seen');
  await app.pressButtons('Checked');

  await expect(app.getButton(/^Operate now.*PE_4/i)).toBeVisible();
  // The simulated operation is a pulse, which a starved browser could miss.
  await expect(async () => {
    controller.line.operateFieldDevice('Local:1:I.Data.4');
    await expect(app.getText('PE_5 changed instead')).toBeVisible({ timeout: 1000 });
  }).toPass();
  await expect(app.getText('X1:6 · check for swapped wires')).toBeVisible();
  await expect(app.getButton(/^Operate now.*PE_4/i)).toContainText('no change yet');
  await expect.poll(() => haptics).toContain('warning');
  await inspectScreen(page, 'loop-swapped');
  await app.pressButtons('Problem');
  await app.getByRole('checkbox', 'Wires swapped').click();
  await expect(app.getField('Note')).toHaveValue('PE_5 (X1:6) changed instead. Wires swapped.');
  await inspectScreen(page, 'loop-problem');
  await app.pressButtons('Save problem');

  await expect(app.getButton(/^Operate now.*PE_5/i)).toBeVisible();
  await app.chooseFile(
    () => app.pressButtons(/^Operate now.*PE_5/i, 'Add photo', 'Take a photo'),
    await renderDrawing(page, 'photo.jpg'),
  );
  await expect(app.getButton('View photo')).toBeVisible();
  await app.pressButtons('Mark as N/A');
  await expect(app.getButton(/^Operate now.*PE_6/i)).toContainText('Offno change yet');
  await controller.setFault('refuse');
  await expect(app.getText('Not watching')).toBeVisible();
  setInput(6, true);
  await controller.setFault('none');
  await expect(app.getText(/^From [\d:]{8} to [\d:]{8}: no connection\./m)).toBeVisible();
  await expect(app.getButton(/^Operate now.*PE_6/i)).toContainText('Onno change yet');
  await inspectScreen(page, 'loop-gap');
  await app.pressButtons('Checked', 'Mark checked');
  await expect(app.getText('2 checked · 1 N/A · 1 problem')).toBeVisible();
  await inspectScreen(page, 'loop-end');
  await app.pressButtons('Undo last result');
  await expect(app.getByRole('img', /^1 Checked, 1 Open, 1 N\/A/)).toBeVisible();

  await app.pressButtons('Back', /^PE_3/);
  await expect(app.getText('Checked by Checker 1')).toBeVisible();
  await expect(app.getText(/Live, serial [0-9A-F]{8} · off → on → off$/)).toBeVisible();
  expect(controller.receivedWrites).toEqual([]);
});

test('outputs left changed are listed on every exit and restored one by one', async ({
  app,
  page,
  controller,
}) => {
  const readOutputs = () =>
    ['Local:2:O.Data.0', 'Local:4:O.Ch0Data'].map((path) => controller.line.memory.readValue(path).value);
  await openLoopCheck(app, { controllerIp: '127.0.0.1', port: controller.port }, [
    createIoPoint(0, { tag: 'Y1', kind: 'DO', address: 'Local:2:O.Data.0', description: 'Fill valve' }),
    createIoPoint(1, { tag: 'Y2', kind: 'AO', address: 'Local:4:O.Ch0Data', description: 'Pump speed' }),
  ]);
  await app.pressButtons('Switch on…', 'Cancel');
  expect(controller.receivedWrites).toEqual([]);
  await app.pressButtons('Switch on…', 'Write', 'Done');
  await expect(app.getText('off → on')).toBeVisible();
  await inspectScreen(page, 'loop-output');
  await app.pressButtons('Checked', 'Set output…');
  await app.getField('New value').fill('12,5');
  await app.pressButtons('Write', 'Done');
  await expect(app.getText('min 0.0, max 12.5')).toBeVisible();
  expect(readOutputs()).toEqual([true, 12.5]);

  const outputSheet = app.getByRole('dialog', 'Outputs left changed');
  await app.selectTab('Settings');
  await expect(outputSheet).toContainText(/Y1.*Y2/);
  await app.pressButtons('Later');
  await app.selectTab('Projects');
  await expect(app.getText(/you left the loop check/)).toBeVisible();
  await app.pressButtons('Back');
  await expect(outputSheet).toBeVisible();
  await inspectScreen(page, 'loop-outputs-left');
  await app.pressButtons('Later', 'Loop check');
  await expect(app.getText('Listening')).toBeVisible();
  await page.goBack();
  await expect(outputSheet).toBeVisible();

  await page.goto('/project/io');
  await app.pressButtons('2 outputs left changed');
  await expect(app.getButton('Restore Y1 to Off')).toBeDisabled();
  await app.connect();
  await app.pressButtons('Restore Y1 to Off', 'Write', 'Done');
  expect(readOutputs()).toEqual([false, 12.5]);
  await app.pressButtons('Restore Y2 to 0.0', 'Write', 'Done');
  expect(readOutputs()).toEqual([false, 0]);
  expect(controller.receivedWrites).toHaveLength(4);
  await expect(app.getButton('Loop check')).toBeVisible();
  await expect(app.getButton(/left changed$/)).toBeHidden();
});

test('the simulator operates devices, mutes a toggling input and reports suspension', async ({
  app,
  page,
}) => {
  await openLoopCheck(app, { useSimulator: true }, [
    createIoPoint(0),
    createIoPoint(1, { tag: 'PT_1', kind: 'AI', address: 'Fill_Volume', description: 'Fill volume' }),
    createIoPoint(2, { tag: 'ZS_1', address: 'Bottle_Present' }),
  ]);
  await expect(app.getText('X1:3 · keeps toggling')).toBeVisible();
  await inspectScreen(page, 'loop-toggling');
  await app.pressButtons('Mute this input');
  await expect(async () => {
    await app.pressButtons('Operate simulated device');
    await expect(app.getText('Change seen')).toBeVisible({ timeout: 1000 });
  }).toPass();
  await expect(app.getText(/^ZS_1 changed/)).toBeHidden();
  await app.pressButtons('Checked');

  await expect(app.getText('min 500, max 500')).toBeVisible();
  await expect(async () => {
    await app.pressButtons('Operate simulated device');
    await expect(app.getText('min 500, max 510')).toBeVisible({ timeout: 1000 });
  }).toPass();
  await inspectScreen(page, 'loop-analog');
  await app.setForeground(false);
  await app.pressButtons('Unmute ZS_1');
  await expect(app.getText('ZS_1 changed as well')).toBeVisible();
  await page.evaluate(() => dispatchEvent(new Event('ferrule:expire-background-task')));
  await expect(app.getText('Not listening')).toBeVisible();
  await app.setForeground(true);
  await expect(app.getText(/From [\d:]{8} to [\d:]{8}: the phone paused Ferrule/)).toBeVisible();

  await app.pressButtons('Go to a point', 'PE_0 · X1:1 · Checked');
  await expect(app.getText('1 of 3 · =L3+CAB1')).toBeVisible();
  await app.pressButtons('Back', /^PE_0/);
  await expect(app.getText(/\nSimulator · off → on/)).toBeVisible();
});
