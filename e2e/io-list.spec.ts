import { createIoPoint } from '@ferrule/dev/testing/createIoPoint';
import type { IoPoint } from '@ferrule/mobile/src/domain/io/types';

import type { AppDriver, InputFile } from './support/AppDriver';
import { TABLET_VIEWPORT } from './support/browser';
import { capturePrintedReport } from './support/capturePrintedReport';
import { expect, test } from './support/fixtures';
import { inspectScreen } from './support/inspectScreen';

const LONG_TAG = 'Infeed_Conveyor_Backup_Photo_Eye_Blocked';

function createPoints(pointCount: number): IoPoint[] {
  return Array.from({ length: pointCount }, (_, index) => createIoPoint(index));
}

async function enterCheckerName(app: AppDriver): Promise<void> {
  await app.getField('Name').fill('Checker 1');
  await app.pressButtons('Save name');
}

async function createPhoto(app: AppDriver): Promise<InputFile> {
  return { name: 'photo.png', mimeType: 'image/png', buffer: await app.page.screenshot() };
}

/** Recycled rows are not in document order, so the rows are ordered by their position. */
function expectListedTags(app: AppDriver, expectedTags: string[]): Promise<void> {
  const rows = app.page
    .getByRole('button')
    .filter({ has: app.page.getByRole('img', { name: /^[DA][IO], / }) });
  return expect
    .poll(() =>
      rows.evaluateAll((elements) =>
        elements
          .sort((left, right) => left.getBoundingClientRect().top - right.getBoundingClientRect().top)
          .map((element) => (element as HTMLElement).innerText.replaceAll('\u200b', '').split('\n')[0]),
      ),
    )
    .toEqual(expectedTags);
}

test('acceptance 5: two of four points checked show as 50 % checked and 50 % open', async ({ app, page }) => {
  await app.openProject('/project/io');
  await expect(app.getText('No I/Os yet')).toBeVisible();
  await inspectScreen(page, 'io-empty');
  await app.pressButtons('Add a point', 'Add');
  await expect(app.getText('Enter a tag.')).toBeVisible();
  await inspectScreen(page, 'io-add');
  await app.pressButtons('Close');
  for (const tag of ['B1', 'B2', 'B3', 'B4']) {
    await app.pressButtons('Add point');
    await app.getField('Tag').fill(tag);
    await app.pressButtons('Add');
  }
  await app.pressButtons('Select');
  await app.getByRole('checkbox', /^B1/).click();
  await app.getByRole('checkbox', /^B3/).click();
  await inspectScreen(page, 'io-selection');
  await app.pressButtons('Set status', 'Checked');
  await enterCheckerName(app);
  await expect(app.getText('2 of 4 checked')).toBeVisible();

  await app.selectTab('Projects');
  const tile = app.getButton('Open Line 3');
  await expect(tile).toContainText(/Checked\s*50 %/);
  await expect(tile).toContainText(/Open\s*50 %/);
});

test('the list sorts, searches, filters, flags, exports and edits in bulk', async ({ app, page }) => {
  const ioPoints = [
    createIoPoint(10, { terminal: 'X2:1', status: 'checked' }),
    createIoPoint(2, { terminal: 'X10:1', status: 'problem' }),
    createIoPoint(3, { terminal: 'X2:10', address: 'local:1:i.data.2', plantCode: '=L3+CAB2' }),
    createIoPoint(4, { tag: LONG_TAG, terminal: 'X2:2', address: 'Local:9:I.Data.0' }),
    createIoPoint(5, { tag: 'Fill_Volume', terminal: '', address: '', kind: 'AI', status: 'na' }),
  ];
  await app.openProject('/project/io', { fields: { useSimulator: true }, collections: { ioPoints } });
  await expectListedTags(app, ['Fill_Volume', LONG_TAG, 'PE_2', 'PE_3', 'PE_10']);
  await app.connect();
  await expect(app.getButton(/^Fill_Volume/)).toContainText('500');
  await expect(app.getButton(/^Infeed/)).toContainText('Not in controller');
  await expect(app.getButton(/^PE_2/)).toContainText(/Off.*Address used twice/);
  await inspectScreen(page, 'io-list');

  await app.pressButtons('1 not in controller · 2 share an address');
  await expectListedTags(app, [LONG_TAG, 'PE_2', 'PE_3']);
  await app.pressButtons('Filter: Flagged', 'Filter', /^Sort by/, 'Terminal');
  await inspectScreen(page, 'io-filter');
  await app.pressButtons('Show 5 points');
  await expectListedTags(app, ['PE_10', LONG_TAG, 'PE_3', 'PE_2', 'Fill_Volume']);

  await app.getField('Search points').fill('w103 x2');
  await expectListedTags(app, ['PE_3']);
  await app.getField('Search points').fill('absent');
  await app.pressButtons('Show all points', 'Filter');
  await app.getByRole('checkbox', 'Open').click();
  await app.getByRole('checkbox', '=L3+CAB1').click();
  await app.pressButtons('Show 1 point');
  await expectListedTags(app, [LONG_TAG]);

  const exportedFile = await app.captureSharedFile(() =>
    app.pressButtons('Import and export', 'Export the 1 point shown', 'CSV'),
  );
  expect(exportedFile.buffer.toString()).toContain(LONG_TAG);
  expect(exportedFile.buffer.toString()).not.toContain('PE_');

  await app.pressButtons('Select', 'Select all', 'Set status', 'N/A');
  await expect(app.getText('No points match')).toBeVisible();
  await app.pressButtons('Undo');
  await expectListedTags(app, [LONG_TAG]);
  await app.pressButtons('Select', 'Select all', 'Delete');
  await expect(app.getText(`Delete ${LONG_TAG}?`)).toBeVisible();
  await app.pressButtons('Delete', 'Show all points');
  await expectListedTags(app, ['PE_10', 'PE_3', 'PE_2', 'Fill_Volume']);
});

test('the detail logs each finished edit once, on a phone and beside the list', async ({ app, page }) => {
  await app.openProject('/project/io', {
    fields: { useSimulator: true },
    collections: { ioPoints: createPoints(3) },
  });
  await app.connect();
  await app.pressButtons(/^PE_1/);
  await app.selectSegment('Problem');
  await enterCheckerName(app);
  await app.getField('Terminal').clear();
  await app.getField('Terminal').pressSequentially('X7:12');
  await app.getField('Tag').clear();
  await app.getField('Note').fill('Bracket is loose');
  await expect(page.getByRole('alert').filter({ hasText: 'Tag not changed. Enter a tag.' })).toBeVisible();
  await expect(app.getField('Tag')).toHaveValue('PE_1');
  await app.pressButtons('Back', /^PE_1/);
  await expect(app.getField('Note')).toHaveValue('Bracket is loose');
  await expect(app.getText(/^PE_1 · /)).toHaveText([
    'PE_1 · Note: (empty) → Bracket is loose',
    'PE_1 · Terminal: X1:2 → X7:12',
    'PE_1 · Status: Open → Problem (Checker 1 · Manual)',
  ]);
  await expect(app.getText('Problem found by Checker 1')).toBeVisible();
  await inspectScreen(page, 'io-detail');

  await app.pressButtons('Back');
  await page.setViewportSize(TABLET_VIEWPORT);
  await expect(app.getText('No point selected')).toBeVisible();
  await app.pressButtons(/^PE_0/);
  await app.getField('Cable').fill('W900');
  await app.pressButtons(/^PE_2/);
  await expect(app.getField('Cable')).toHaveValue('W102');
  await expect(app.getButton(/^PE_0/)).toContainText('W900');
  await inspectScreen(page, 'io-split');
  await app.pressButtons('Delete point', 'Delete');
  await expectListedTags(app, ['PE_0', 'PE_1']);
  await page.goto('/project/io/point-2');
  await expect(app.getText('This point has been deleted')).toBeVisible();
});

test('a long list keeps its position and few mounted rows behind the detail', async ({ app, page }) => {
  await app.openProject('/project/io', { collections: { ioPoints: createPoints(600) } });
  await app.getButton(/^PE_1 /).hover();
  await page.mouse.wheel(0, 1500);
  await app.pressButtons(/^PE_21 /);
  await app.selectSegment('N/A');
  await expect(app.getText('PE_21 · Status: Open → N/A')).toBeAttached();
  expect(await page.getByText(/^PE_\d+$/).count()).toBeLessThan(60);
  await app.pressButtons('Back');
  await expect(app.getButton(/^PE_21 .*N\/A$/)).toBeInViewport();
});

test('600 points are edited, restored and deleted at once', async ({ app }) => {
  await app.openProject('/project/io', { collections: { ioPoints: createPoints(600) } });
  await app.pressButtons('Select', 'Select all', 'Set status', 'Checked');
  await enterCheckerName(app);
  await expect(app.getText('600 of 600 checked')).toBeVisible();
  await app.pressButtons('Undo');
  await expect(app.getText('0 of 600 checked')).toBeVisible();
  await app.pressButtons('Select', 'Select all', 'Delete');
  await expect(app.getText('Delete 600 points?')).toBeVisible();
  await app.pressButtons('Delete');
  await expect(app.getText('No I/Os yet')).toBeVisible();
});

test('acceptance 11: the I/O report has landscape pages, statistics and a change log', async ({
  app,
  page,
}) => {
  const check = { at: '2027-01-04T09:30:00.000Z', checker: 'Checker 2', observedValues: 'off → on → off' };
  const variants: Partial<IoPoint>[] = [
    {},
    { status: 'checked', check: { ...check, source: 'live', controllerSerial: '00A1B2C3' } },
    { status: 'checked', check: { ...check, source: 'simulator' } },
    { status: 'problem', note: 'Cable <b>crushed</b> & wet. '.repeat(8) },
    {
      status: 'na',
      tag: LONG_TAG,
      description: 'Füllstand 液位传感器液位传感器液位传感器 ≥ 80 % '.repeat(3),
      note: 'Spare',
    },
  ];
  const ioPoints = createPoints(150).map((point, index) => ({
    ...point,
    ...variants[index < 5 ? index : index % 2],
  }));
  await app.openProject('/project/io', { collections: { ioPoints } });
  await app.pressButtons(/^PE_0/);
  await app.getField('Cable').fill('W900');
  await app.chooseFile(() => app.pressButtons('Add photo', 'Pick from library'), await createPhoto(app));
  await expect(app.getButton('View photo')).toBeVisible();
  await app.pressButtons('Back', 'Print I/O report');
  await app.getByRole('switch', 'Include photos').click();
  await inspectScreen(page, 'io-report-options');

  const pageTexts = await capturePrintedReport(page, 'io-report', () => app.pressButtons('Print'));
  for (const text of [
    'Line 3',
    'Statistics',
    '50 %',
    'Per plant code',
    '=L3+CAB2',
    '74 live, 0 manual, 1 on the simulator',
  ])
    expect(pageTexts[0]).toContain(text);
  const pointPages = pageTexts.filter((text) => /^PE_\d+ DI /m.test(text));
  expect(pointPages.length).toBeGreaterThan(3);
  for (const text of pointPages) expect(text).toContain('Source, values seen');
  const reportText = pageTexts.join('\n');
  expect(reportText.match(/^PE_\d+ DI /gm)).toHaveLength(149);
  for (const text of [
    'Live, serial 00A1B2C3',
    'SIMULATOR',
    'Open problems',
    '<b>crushed</b>',
    'Photos',
    'Change log',
    'PE_0 · Cable: W100 → W900',
    'Accepted by',
  ])
    expect(reportText).toContain(text);
});

test('acceptance 12: a denied camera gives the settings hint, and the library works', async ({
  app,
  page,
}) => {
  await app.denyCamera();
  await app.openProject('/project/io/point-0', { collections: { ioPoints: createPoints(1) } });
  await app.pressButtons('Add photo', 'Take a photo');
  await expect(app.getText(/Allow the camera for Ferrule in your device's settings/)).toBeVisible();
  await expect(app.getButton('Open settings')).toBeVisible();
  await inspectScreen(page, 'io-camera-denied');
  await app.chooseFile(() => app.pressButtons('Pick from library'), await createPhoto(app));
  await expect(app.getButton('View photo').locator('img')).toBeVisible();
  await app.pressButtons('View photo');
  await expect(app.getSheet().locator('img')).toBeVisible();
  await inspectScreen(page, 'io-photo');
  await app.pressButtons('Close', 'Remove photo', 'Remove');
  await expect(app.getText(/^PE_0 · Photo/)).toHaveText(['PE_0 · Photo removed', 'PE_0 · Photo added']);
});
