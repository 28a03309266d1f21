import { TEST_LICENCE_CODE } from '@ferrule/dev/testLicence';
import { addSampleProject } from '@ferrule/mobile/src/runtime/addSampleProject';
import { toBuffer as createQrImage } from 'qrcode';

import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { inspectScreen } from './support/inspectScreen';

async function scanQrCode(app: AppDriver, text: string) {
  await app.chooseFile(() => app.pressButtons('Scan an image'), {
    name: 'code.png',
    mimeType: 'image/png',
    buffer: await createQrImage(text),
  });
}

test('without a licence, a second project and the network lead to activation', async ({
  app,
  page,
  controller,
}) => {
  await page.goto('/');
  await app.pressButtons('Create a project');
  await app.getField('Name').fill('Line 3');
  await app.pressButtons('Create', 'New project');
  await expect(app.getSheet()).toContainText('Without a licence, Ferrule holds one project');
  await inspectScreen(page, 'licence-needed');
  await app.pressButtons('Close', 'Open Line 3', 'Connect');
  await expect(app.getByRole('switch', 'Simulator')).toBeChecked();
  await app.getByRole('switch', 'Simulator').click();
  await app.getField('IP address').fill('127.0.0.1');
  await app.getField('Port').fill(String(controller.port));
  await app.pressButtons('Connect');
  await expect(app.getSheet()).toContainText('works with the simulator only');
  expect(controller.getSocketCount()).toBe(0);

  await app.pressButtons('Activate a licence');
  await app.getField('Licence code').fill(TEST_LICENCE_CODE.replace('TEST', 'TETS'));
  await app.pressButtons('Activate');
  await expect(app.getText(/has a typing error/)).toBeVisible();
  await inspectScreen(page, 'licence');
  await app.getField('Licence code').fill(TEST_LICENCE_CODE.toLowerCase().replaceAll('-', ' '));
  await app.pressButtons('Activate', 'Done');

  await expect(app.getField('IP address')).toHaveValue('127.0.0.1');
  await app.pressButtons('Connect');
  await expect(app.getSheet()).toContainText('at your own risk');
  expect(controller.getSocketCount()).toBe(0);
  await app.pressButtons('I understand');
  await expect(app.getButton(/^Batch_Target/)).toContainText('24000');

  await page.reload();
  await app.connect();
});

test('a scanned licence activates, and another QR code does not', async ({ app, page }) => {
  await page.goto('/settings');
  await app.pressButtons('Licence: none', 'Scan the QR code');
  await scanQrCode(app, 'https://example.com/manual');
  await expect(app.getText('Not a licence code')).toBeVisible();
  await inspectScreen(page, 'licence-scanner');
  await scanQrCode(app, TEST_LICENCE_CODE);
  await expect(app.getText('Licence active')).toBeVisible();
  await expect(page.locator('body')).not.toContainText('TEST');
  await inspectScreen(page, 'licence-active');
  await app.pressButtons('Done');
  await expect(app.getButton('Licence: active')).toBeVisible();
});

test('a denied camera leaves typing the licence code', async ({ app, page }) => {
  await app.denyCamera();
  await page.goto('/licence');
  await app.pressButtons('Scan the QR code');
  await expect(app.getText(/type the code below/)).toBeVisible();
  await app.getField('Licence code').fill(TEST_LICENCE_CODE);
  await app.pressButtons('Activate');
  await expect(app.getText('Licence active')).toBeVisible();
});

test('appearance, font and checker name survive a restart', async ({ app, page }) => {
  await page.goto('/settings');
  await app.getField("Checker's name").fill('Shift B');
  await inspectScreen(page, 'settings');
  await app.selectSegment('Light');
  await app.selectSegment('System font');
  await expect(app.getByRole('radio', 'System font')).toBeChecked();
  await page.reload();
  await expect(app.getField("Checker's name")).toHaveValue('Shift B');
  await expect(app.getByRole('heading', 'Settings')).toHaveCSS('color', 'rgb(16, 32, 48)');
  await expect(app.getByRole('heading', 'Settings')).not.toHaveCSS('font-family', /JetBrains/);
});

test('a screen that fails to render offers a way back', async ({ app, page, pageErrors }) => {
  await app.openDevice('/', addSampleProject);
  await page.evaluate(() => {
    URL.createObjectURL = () => {
      throw new Error('Render failure');
    };
  });
  await app.pressButtons('Open Bottling line', 'Distribution Plan', 'Open Motor feeders');
  await expect(app.getText('This screen stopped working')).toBeVisible();
  await inspectScreen(page, 'recovery');
  expect(pageErrors.splice(0)).toContainEqual(expect.stringContaining('Render failure'));
  await app.pressButtons('Back to Projects');
  await expect(app.getButton('Open Bottling line')).toBeVisible();
});

test('uncaught errors and rejections are logged, shared and cleared', async ({ app, page, pageErrors }) => {
  await app.openProject('/settings/storage');
  await expect(app.getText('No crashes recorded')).toBeVisible();
  await expect(app.getText(/^Data \d+ k?B\s+Photos 0 B\s+Logs 0 B$/)).toBeVisible();
  await page.addScriptTag({
    content: "Promise.reject(new Error('Test rejection')); throw new Error('Test exception');",
  });
  await expect.poll(() => pageErrors.length).toBe(2);
  pageErrors.length = 0;
  await expect(app.getText('Test rejection')).toBeVisible();

  await page.reload();
  await expect(app.getText('Test exception')).toBeVisible();
  await inspectScreen(page, 'storage');
  const sharedLog = await app.captureSharedFile(() => app.pressButtons('Share'));
  expect(sharedLog.buffer.toString()).toMatch(/^Ferrule \d+\.\d+\.\d+.*Test rejection.*Test exception/s);
  await app.pressButtons('Clear', 'Clear');
  await expect(app.getText('No crashes recorded')).toBeVisible();
});
