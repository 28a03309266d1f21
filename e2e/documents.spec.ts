import { addDocumentedProject } from '@ferrule/dev/testing/addDocumentedProject';

import type { AppDriver } from './support/AppDriver';
import { TABLET_VIEWPORT } from './support/browser';
import { capturePrintedReport } from './support/capturePrintedReport';
import { expect, test } from './support/fixtures';
import { inspectScreen } from './support/inspectScreen';
import { renderDrawing } from './support/renderDrawing';

async function openDocumentedProject(app: AppDriver, route: string) {
  const { buffer } = await renderDrawing(app.page, 'drawing.jpg');
  await app.openDevice(route, (runtime) =>
    runtime.projects.openProject(addDocumentedProject(runtime, buffer).id),
  );
}

function listPageLabels(app: AppDriver) {
  return app
    .getButton(/^Open /)
    .evaluateAll((rows) =>
      rows
        .sort((left, right) => left.getBoundingClientRect().y - right.getBoundingClientRect().y)
        .map((row) => row.ariaLabel?.slice('Open '.length)),
    );
}

test('plan pages come from a PDF range, and are named, annotated, reordered, printed and deleted', async ({
  app,
  page,
}) => {
  const pdf = await renderDrawing(page, 'Cabinet 2.pdf', 60);
  await app.openProject('/project/plan');
  await inspectScreen(page, 'plan-empty');
  await app.chooseFile(() => app.pressButtons('From a PDF'), {
    name: 'list.csv',
    buffer: Buffer.from('Tag;Kind'),
  });
  await expect(app.getSheet()).toContainText('list.csv is not a PDF file.');
  // The progress sheet stays open while the request for the PDF renderer is pending.
  await page.route('**/pdfjs.mjs', () => undefined);
  await app.chooseFile(() => app.pressButtons('OK', 'From a PDF'), {
    ...pdf,
    buffer: pdf.buffer.subarray(0, 200),
  });
  await expect(app.getByRole('dialog', 'Opening the PDF')).toBeVisible();
  await inspectScreen(page, 'task-progress');
  await page.unroute('**/pdfjs.mjs');
  await expect(app.getSheet()).toContainText('has a password or is damaged');

  await app.chooseFile(() => app.pressButtons('OK', 'From a PDF'), pdf);
  await expect(app.getField('Pages')).toHaveValue('1-60');
  await app.pressButtons('Import', 'Cancel');
  await expect(app.getText('No plan pages yet')).toBeVisible();

  await app.chooseFile(() => app.pressButtons('From a PDF'), pdf);
  await app.getField('Pages').fill('2-61');
  await app.pressButtons('Import');
  await expect(app.getText('There are only pages 1 to 60.')).toBeVisible();
  await app.getField('Pages').fill('2 - 3, 7');
  await inspectScreen(page, 'plan-range');
  await app.pressButtons('Import', 'More for Cabinet 2 p. 7', 'Move up', 'More for Cabinet 2 p. 2', 'Rename');
  await app.getField('Name').fill('Conveyor drives and their motor protection');
  await app.pressButtons('Rename');
  await expect
    .poll(() => listPageLabels(app))
    .toEqual(['Conveyor drives and their motor protection', 'Cabinet 2 p. 7', 'Cabinet 2 p. 3']);
  await inspectScreen(page, 'plan-list');

  await app.pressButtons('Open Cabinet 2 p. 7', 'Zoom in');
  await expect(app.getByRole('img', 'Cabinet 2 p. 7')).toHaveJSProperty('naturalWidth', 3000);
  await app.getField('Notes').fill('-Q72 is set to 4 A <was 6 A>');
  await inspectScreen(page, 'plan-page');
  await app.pressButtons('Next page');
  await expect(app.getField('Notes')).toHaveValue('');
  await app.pressButtons('Page menu', 'Delete', 'Delete');
  const pageTexts = await capturePrintedReport(page, 'plan', () =>
    app.pressButtons('Print distribution plan', 'Print'),
  );
  expect(pageTexts).toHaveLength(2);
  expect(pageTexts[1]).toMatch(/2\. Cabinet 2 p\. 7\s+-Q72 is set to 4 A <was 6 A>/);

  await page.reload();
  await app.pressButtons('Change log');
  await expect(app.getText('5 of 5 · Distribution plan')).toBeVisible();
  await expect(app.getButton(/^Deleted page Cabinet 2 p. 3/)).toContainText(/Deleted$/);
  await app.pressButtons(/Notes: \(empty\) → -Q72/);
  await expect(app.getField('Notes')).toHaveValue('-Q72 is set to 4 A <was 6 A>');
});

test('a logic page from a photo gets a quick link, which says so once the page is deleted', async ({
  app,
  page,
}) => {
  const photo = await renderDrawing(page, 'rung.jpg');
  await openDocumentedProject(app, '/project');
  await expect(app.getButton('Infeed logic')).toBeVisible();
  await inspectScreen(page, 'project-home-full');
  await app.chooseFile(
    () => app.pressButtons('Logic Pages', 'Add pages', 'From a photo', 'Pick from library'),
    photo,
  );
  await app.getField('Name').fill('Capper interlock');
  await app.pressButtons('Save', 'More for Capper interlock');
  await inspectScreen(page, 'logic-menu');
  await app.chooseFile(() => app.pressButtons('Replace image', 'From a photo', 'Pick from library'), photo);
  const pageTexts = await capturePrintedReport(page, 'logic', () =>
    app.pressButtons('Print logic pages', 'Print'),
  );
  expect(pageTexts).toEqual([
    expect.stringContaining('Rung 12 holds'),
    expect.stringContaining('2. Capper interlock'),
  ]);

  await app.pressButtons('Back', 'Project menu', 'Quick links', 'Add a quick link', 'Capper interlock');
  await app.pressButtons('Project menu', 'Quick links', 'Capper interlock', 'Rename');
  await app.getField('Name').fill('Capper');
  await app.pressButtons('Rename', 'Capper');
  await expect(app.getByRole('heading', 'Capper interlock')).toBeVisible();
  await app.pressButtons('Page menu', 'Delete', 'Delete', 'Capper (deleted)');
  await expect(app.getSheet()).toContainText('The logic page behind this link has been deleted.');
  await app.pressButtons('Remove link');
  await expect(app.getButton(/^Capper/)).toHaveCount(0);
  await app.pressButtons('Change Log');
  await expect(app.getText('Capper interlock · Image replaced')).toBeVisible();
});

test('on a tablet, a long plan is searched, rearranged and printed in ranges beside the open page', async ({
  app,
  page,
}) => {
  const planPages = Array.from({ length: 45 }, (_, index) => ({
    id: `page-${index + 1}`,
    name: `Sheet ${index + 1}`,
    notes: index === 43 ? 'Capper drive' : '',
  }));
  await page.setViewportSize(TABLET_VIEWPORT);
  await app.openProject('/project/plan/deleted-page', { collections: { planPages } });
  await expect(app.getText('This page has been deleted')).toBeVisible();
  await app.pressButtons('Show all pages');
  await app.getField('Search pages').fill('capper');
  await app.pressButtons('Open Sheet 44', 'More for Sheet 44', 'Move to…');
  await app.getField('Page number').fill('2');
  await app.pressButtons('Move', 'Clear search');
  await expect(app.getText('2 of 45')).toBeVisible();
  await app.pressButtons('Previous page', 'More for Sheet 1', 'Delete', 'Delete');
  await expect(app.getField('Notes')).toHaveValue('Capper drive');
  await app.pressButtons('Print distribution plan');
  await app.getField('Pages').fill('1, 44');
  const pageTexts = await capturePrintedReport(page, 'plan-range', () =>
    app.pressButtons('Continue', 'Print'),
  );
  expect(pageTexts).toEqual([
    expect.stringContaining('1. Sheet 44'),
    expect.stringContaining('44. Sheet 45'),
  ]);
});

test('datasheet rows and images are edited, logged and printed', async ({ app, page }) => {
  const photo = await renderDrawing(page, 'nameplate.jpg');
  await app.openProject('/project');
  await app.pressButtons('Datasheet');
  await inspectScreen(page, 'datasheet-empty');
  await app.selectSegment('Supply');
  await app.pressButtons('Rated voltage');
  await app.getField('Value').fill('230 V');
  await app.pressButtons('Save', 'Rated voltage: 230 V');
  await app.getField('Value').fill('3 × 400 V');
  await inspectScreen(page, 'datasheet-row');
  await app.pressButtons(
    'Save',
    'Frequency',
    'Save',
    'Frequency: empty',
    'Delete',
    'Delete',
    'Add row',
    'Save',
  );
  await expect(app.getText('Enter a label.')).toBeVisible();
  await app.getField('Label').fill('Isolator');
  await app.getField('Value').fill('Main distribution board, hall 4 north, field 7');
  await app.chooseFile(() => app.pressButtons('Save', 'Add image', 'Pick from library'), photo);
  await expect(app.getButton('Open Supply image 1')).toBeVisible();
  const [pageText] = await capturePrintedReport(page, 'datasheet', () =>
    app.pressButtons('Print datasheet', 'Print'),
  );
  expect(pageText).toMatch(/Rated voltage 3 × 400 V\s+Isolator Main distribution.*\s+Supply image 1/);

  await app.pressButtons('Change log', /^Supply · Rated voltage: 230 V → 3 × 400 V/);
  await expect(app.getButton('Rated voltage: 3 × 400 V')).toBeInViewport();
  await inspectScreen(page, 'datasheet');
  await app.pressButtons('Open Supply image 1', 'Delete image', 'Delete');
  await expect(app.getButton('Add image')).toBeVisible();
  await expect(app.getButton('Open Supply image 1')).toHaveCount(0);
});

test('the change log filters, searches, jumps and prints', async ({ app, page }) => {
  await openDocumentedProject(app, '/project/changes?targetType=schema&targetId=schema-1');
  await expect(app.getText('2 of 5 · Schema · Hall network')).toBeVisible();
  await app.getField('Search changes').fill('supply');
  await app.pressButtons('Show all changes');
  await inspectScreen(page, 'change-log');
  await app.pressButtons(/^Deleted Switch 2/);
  await expect(app.getText('This item has been deleted.')).toBeVisible();
  await app.getField('Search changes').fill('ADDED');
  await app.pressButtons('Filter', 'Schema');
  const [pageText] = await capturePrintedReport(page, 'change-log', () =>
    app.pressButtons('Print change log', 'Print'),
  );
  expect(pageText).toMatch(/1 change · filter: Schema · “ADDED”[^]*Added Switch 1/);
  await app.pressButtons('Clear search', 'Filter', 'Everything', /^Added page Main supply/);
  await expect(app.getByRole('heading', 'Main supply')).toBeVisible();
  await app.pressButtons('Back', /^PE_0 · Status/);
  await expect(app.getByRole('heading', 'PE_0')).toBeVisible();
  await app.pressButtons('Back', /^Added Switch 1/);
  await expect(app.getByRole('toolbar', 'Selected: Switch 1')).toBeVisible();
  await app.pressButtons('Back');
  await expect(app.getByRole('heading', 'Change Log')).toBeVisible();
});

test('project home opens a schema by its quick link, and prints the reports of other screens', async ({
  app,
  page,
}) => {
  await openDocumentedProject(app, '/project');
  await app.pressButtons('Print reports');
  await expect(app.getButton('Fault list')).toBeDisabled();
  await inspectScreen(page, 'project-reports');
  const ioPageTexts = await capturePrintedReport(page, 'home-io', () =>
    app.pressButtons('I/O report', 'Print'),
  );
  expect(ioPageTexts.join()).toContain('PE_3');
  const schemaPageTexts = await capturePrintedReport(page, 'home-schema', () =>
    app.pressButtons('Print reports', 'Schemas', 'Print'),
  );
  expect(schemaPageTexts.join()).toContain('Added Switch 1');
  await app.pressButtons('Hall network');
  await expect(app.getByRole('heading', 'Hall network')).toBeVisible();
  await app.selectTab('Projects');
  await app.pressButtons('Schemas');
  await expect(app.getByRole('heading', 'Schemas')).toBeVisible();
});

test('the write log shows each outcome, filters and prints', async ({ app, page }) => {
  await openDocumentedProject(app, '/project');
  const [pageText] = await capturePrintedReport(page, 'write-log', () =>
    app.pressButtons('Print reports', 'Write log', 'Print'),
  );
  expect(pageText).toMatch(/Batch_Target 500 42 Written[^]*Status 0x0F/);
  await app.pressButtons('Write Log');
  await expect(app.getText('500 → 42')).toBeVisible();
  await inspectScreen(page, 'write-log');
  await app.pressButtons('Filter', 'The controller refused the write');
  await expect(app.getText(/^Status 0x0F/)).toBeVisible();
  await expect(app.getText('500 → 42')).toHaveCount(0);
});
