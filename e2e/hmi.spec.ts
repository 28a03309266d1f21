import { createIoPoint } from '@ferrule/dev/testing/createIoPoint';
import { createTestContext } from '@ferrule/dev/testing/createTestContext';
import { appendElements } from '@ferrule/mobile/src/domain/hmi/elements';
import type { Locator, Page } from '@playwright/test';

import { TABLET_VIEWPORT } from './support/browser';
import { capturePrintedReport } from './support/capturePrintedReport';
import { expect, test } from './support/fixtures';
import { inspectScreen } from './support/inspectScreen';

function createProject(port: number) {
  const context = createTestContext();
  const elements = appendElements(
    context,
    [],
    [
      { kind: 'lamp', tagPath: 'Line_Running', label: 'Line', onText: 'Running', offText: 'Stopped' },
      {
        kind: 'lamp',
        tagPath: 'Local:1:I.Data.0',
        label: 'Bottle present at the infeed star wheel',
        colour: 'amber',
      },
      { kind: 'value', tagPath: 'Tank_Level', label: 'Tank level', unit: '%', decimalCount: 1, barMax: 100 },
      { kind: 'value', tagPath: 'Batch_Target', label: 'Batch target', unit: 'pcs' },
      { kind: 'lamp', tagPath: 'Missing_Tag', label: 'Overload', colour: 'red', w: 112 },
      { kind: 'value', tagPath: 'Lifetime_Count', label: 'Lifetime count', w: 224 },
      { kind: 'button', tagPath: 'Work_Light', label: 'Work light' },
      { kind: 'button', tagPath: 'Batch_Target', label: 'Short batch', writeText: '500' },
    ],
  );
  return {
    fields: { controllerIp: '127.0.0.1', port },
    collections: {
      hmiScreens: [
        { id: 'filler', name: 'Filler', elements },
        { id: 'capper', name: 'Capper', elements: [] },
      ],
      ioPoints: [createIoPoint(0), createIoPoint(1, { kind: 'DO', address: 'Work_Light' })],
    },
  };
}

async function getBounds(locator: Locator) {
  const { x = NaN, y = NaN, width = NaN, height = NaN } = (await locator.boundingBox()) ?? {};
  return { x, y, width, height };
}

async function dragPointer(page: Page, x: number, y: number, deltaX: number, deltaY: number): Promise<void> {
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + deltaX, y + deltaY, { steps: 8 });
  await page.mouse.up();
}

test('acceptance 10: Simulation lights every element under a watermark and sends nothing', async ({
  app,
  page,
  controller,
}) => {
  await app.openProject('/live/hmi', createProject(controller.port));
  const simulationToggle = app.getByRole('checkbox', 'Simulation');
  await simulationToggle.click();
  await expect(app.getButton(/, simulated/)).toHaveCount(8);
  await simulationToggle.click();
  await app.connect();
  await expect(app.getButton(/^Bottle present.*: Off$/)).toBeVisible();

  await simulationToggle.click();
  await expect(app.getButton(/: (On|Running|888\.8.*), simulated/)).toHaveCount(8);
  await expect(app.getByRole('img', 'Simulation watermark')).toBeVisible();
  await inspectScreen(page, 'hmi-simulation');
  controller.line.memory.setValue('Batch_Target', 7);
  await app.pressButtons(/^Work light/, /^Short batch/);
  await expect(app.getText('Simulation: nothing was sent')).toBeVisible();
  await expect(app.getSheet()).toBeHidden();
  await app.pressButtons(/^Batch target/, 'Close');
  const pageTexts = await capturePrintedReport(page, 'hmi-simulation', () =>
    app.pressButtons('Print screen', 'Print'),
  );
  expect(pageTexts[0]).toContain('no value is real');
  expect(controller.receivedWrites).toEqual([]);

  // The stale value is the one from before Simulation, so the tag was not read during it.
  await app.pressButtons(/^Connection: /, 'Disconnect', 'Close');
  await simulationToggle.click();
  await expect(app.getButton('Batch target: 24000 pcs, stale')).toBeVisible();
  await expect(app.getByRole('img', 'Simulation watermark')).toBeHidden();
});

test('a live screen documents its points, writes only after confirmation and marks stale values', async ({
  app,
  page,
  controller,
}) => {
  await app.openProject('/live/hmi', createProject(controller.port));
  await app.connect();
  await expect(app.getButton('Overload: no such tag')).toBeVisible();
  await inspectScreen(page, 'hmi-live');
  await app.pressButtons(/^Bottle present/);
  await expect(app.getSheet()).toContainText(/PE_0.*X1:1.*W100/);
  await inspectScreen(page, 'hmi-point');
  await app.pressButtons('Close', 'I/O point PE_1');
  await expect(app.getSheet()).toContainText('W101');

  await app.pressButtons('Close', 'Work light: Off, Toggle', 'Cancel', /^Short batch/);
  await expect(app.getText('You are writing to a live controller')).toBeVisible();
  expect(controller.receivedWrites).toEqual([]);
  await app.pressButtons('Write', 'Done', 'Work light: Off, Toggle', 'Write', 'Done');
  await expect(app.getButton('Batch target: 500 pcs')).toBeVisible();
  await expect(app.getButton('Work light: On, Toggle')).toBeVisible();
  const pageTexts = await capturePrintedReport(page, 'hmi-live', () =>
    app.pressButtons('Print screen', 'Print'),
  );
  expect(pageTexts.join()).toContain('Work_Light PE_1 X1:2 W101 On');

  await controller.setFault('refuse');
  await expect(app.getButton('Line: Running, stale')).toBeVisible();
  await inspectScreen(page, 'hmi-stale');
  await app.pressButtons(/^Work light/);
  await expect(app.getText(/^A toggle needs the live state/)).toBeVisible();
  await inspectScreen(page, 'message');
  expect(controller.receivedWrites.map(({ path }) => path)).toEqual(['Batch_Target', 'Work_Light']);
  await app.pressButtons('OK', 'Screen: Filler', 'Capper', 'Add elements');
  await app.pressButtons('Add lamp');
  await inspectScreen(page, 'hmi-lamp-inspector');
  await app.pressButtons('Done', 'Done', 'Add button');
  await inspectScreen(page, 'hmi-button-inspector');
  await app.pressButtons('Choose a tag');
  await app.getField('Search or type a path').fill('Work_Light');
  await app.pressButtons(/^Work_Light/);
  await expect(app.getField('Label')).toHaveValue('Conveyor 1 photo eye 2');
});

test('the editor adds, drags, resizes, duplicates, deletes and undoes', async ({ app, page }) => {
  await app.openProject('/live/hmi', { fields: { useSimulator: true } });
  await app.connect();
  await inspectScreen(page, 'hmi-empty');
  await app.pressButtons('New screen', 'Create', 'Add value', 'Choose a tag');
  await app.getField('Search or type a path').fill('Fill_Vol');
  await app.pressButtons(/^Fill_Volume/);
  await app.getField('Label').pressSequentially('Dose');
  await app.getField('Unit').fill('ml');
  await app.getField('Bar to').fill('750');
  await inspectScreen(page, 'hmi-inspector');
  await app.pressButtons('Done');

  const selection = app.getByRole('group', 'Selected: Dose');
  await expect.poll(() => getBounds(selection)).toMatchObject({ width: 168, height: 84 });
  const { x, y } = await getBounds(selection);
  const expectRectangle = (left: number, top: number, width: number, height: number) =>
    expect.poll(() => getBounds(selection)).toEqual({ x: x + left, y: y + top, width, height });
  await dragPointer(page, x + 40, y + 30, 60, 80);
  await expectRectangle(56, 84, 168, 84);
  await dragPointer(page, x + 210, y + 154, 50, 30);
  await expectRectangle(56, 84, 224, 112);
  await app.pressButtons('Undo');
  await expectRectangle(56, 84, 168, 84);
  await app.pressButtons('Redo', 'Move', 'Left', 'Up', 'Done', 'Size', 'Wider', 'Done');
  await expectRectangle(28, 56, 252, 112);
  await app.pressButtons('Duplicate');
  await expectRectangle(0, 168, 252, 112);
  await inspectScreen(page, 'hmi-editor');
  await app.getByRole('checkbox', 'Snap').click();
  await expectRectangle(0, 168, 252, 112);
  await dragPointer(page, x + 40, y + 200, 250, 10);
  await expectRectangle(84, 178, 252, 112);
  await app.pressButtons('Delete');
  await expect(selection).toBeHidden();
  await app.pressButtons('Undo', 'Live');
  await expect(app.getButton('Dose: 500 ml')).toHaveCount(2);
  await page.setViewportSize(TABLET_VIEWPORT);
  await expect
    .poll(() => getBounds(app.getButton('Dose: 500 ml').first()))
    .toMatchObject({ width: 750, height: 140 });
});

test('a screen is generated from selected I/O points, printed, renamed and deleted', async ({
  app,
  page,
}) => {
  const ioPoints = Array.from({ length: 240 }, (_, index) =>
    createIoPoint(index, { plantCode: index < 20 ? '=INFEED' : '=FILLER', kind: index === 1 ? 'AI' : 'DI' }),
  );
  await app.openProject('/project/hmi', { collections: { ioPoints } });
  await app.pressButtons('From I/O points', 'Select all');
  await expect(app.getButton('Use 240 points')).toBeDisabled();
  await app.pressButtons('Select none');
  await app.getField('Search I/O points').fill('infeed');
  await inspectScreen(page, 'hmi-point-picker');
  await app.pressButtons('Select all');
  await app.getByRole('checkbox', /^PE_0 /).click();
  await app.pressButtons('Use 19 points', 'Create');
  await expect(app.getButton('Value: Conveyor 1 photo eye 2')).toBeVisible();
  await page.mouse.move(180, 400);
  await page.mouse.wheel(0, 500);
  await expect(app.getButton('Lamp: Conveyor 3 photo eye 4')).toBeInViewport();
  await app.pressButtons('Back');
  await expect(app.getText('19 elements')).toBeVisible();
  await inspectScreen(page, 'hmi-list');
  const pageTexts = await capturePrintedReport(page, 'hmi-design', () =>
    app.pressButtons('Print all screens', 'Print'),
  );
  expect(pageTexts.join()).toContain('Local:1:I.Data.19 PE_19 X1:20 W119');
  await app.pressButtons('Actions for =INFEED', 'Rename screen');
  await app.getField('Name').fill('Infeed');
  await app.pressButtons('Rename', 'Actions for Infeed', 'Delete screen', 'Delete');
  await expect(app.getText('No HMI screens yet')).toBeVisible();
});
