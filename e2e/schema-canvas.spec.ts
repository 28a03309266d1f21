import { createHallNetwork } from '@ferrule/dev/testing/createHallNetwork';
import { generateSchema } from '@ferrule/dev/testing/generateSchema';

import { capturePrintedReport } from './support/capturePrintedReport';
import { expect, test } from './support/fixtures';
import { inspectScreen } from './support/inspectScreen';
import { performTouch } from './support/performTouch';
import { SchemaCanvasDriver } from './support/SchemaCanvasDriver';

function listLinkPaths(canvas: SchemaCanvasDriver): Promise<string[]> {
  return canvas.getLinks().evaluateAll((paths) => paths.map((path) => path.getAttribute('d') ?? ''));
}

test('acceptance 7: two crossing links are orthogonal and get one bridge arc', async ({ app, page }) => {
  await app.openProject('/schemas/hall', { collections: { schemas: [createHallNetwork({ links: [] })] } });
  const canvas = new SchemaCanvasDriver(page);
  await canvas.drawLink('Line PLC', 1, 'Splice box', 3);
  await expect(canvas.getLinks()).toHaveCount(1);
  await canvas.drawLink('Switch 1', 2, 'Filler drive', 2);
  await expect(canvas.getLinks()).toHaveCount(2);

  const paths = await listLinkPaths(canvas);
  expect(paths.map((path) => path.replace(/[^A-Za-z]/g, '')).sort()).toEqual(['MVHAHV', 'MVHV']);
  await page.reload();
  await expect.poll(() => listLinkPaths(canvas)).toEqual(paths);
});

test('a pan moves no block, and a drag of a selected block is one undo step', async ({ app, page }) => {
  await app.openProject('/schemas/hall', { collections: { schemas: [createHallNetwork()] } });
  const canvas = new SchemaCanvasDriver(page);
  await expect(canvas.getLinks()).toHaveCount(3);
  await inspectScreen(page, 'schema-editor');
  const outline = await canvas.getOutline('Filler drive');
  const originalPaths = await listLinkPaths(canvas);

  await app.pressButtons('Fit to screen');
  const start = await canvas.measureBlock('Filler drive');
  await canvas.dragByOffset(start, 40, -90);
  expect((await canvas.measureBlock('Filler drive')).y).toBeLessThan(start.y - 60);
  expect(await canvas.getOutline('Filler drive')).toBe(outline);
  await expect(app.getButton('Undo')).toBeDisabled();

  await canvas.tapBlock('Filler drive');
  await expect(app.getByRole('toolbar', 'Selected: Filler drive')).toBeVisible();
  const selected = await canvas.measureBlock('Filler drive');
  const scale = selected.width / 144;
  await canvas.dragByOffset(selected, 35 * scale, 61 * scale);
  await expect(app.getButton('Undo')).toBeEnabled();
  expect(await listLinkPaths(canvas)).not.toEqual(originalPaths);
  await app.pressButtons('Undo');
  await expect(app.getButton('Undo')).toBeDisabled();
  expect(await canvas.getOutline('Filler drive')).toBe(outline);
  await expect.poll(() => listLinkPaths(canvas)).toEqual(originalPaths);

  await app.pressButtons('Redo');
  await canvas.tapBlock('Switch 1');
  await app.pressButtons('Schema tools', 'Change log');
  await app.getText('Moved Filler drive: (0, 288) → (32, 352)').click();
  await expect(app.getByRole('toolbar', 'Selected: Filler drive')).toBeVisible();
});

test.describe('touch input', () => {
  test.use({ hasTouch: true });

  test('a pinch keeps its focal point and moves no block', async ({ app, page }) => {
    await app.openProject('/schemas/hall?itemId=splice', { collections: { schemas: [createHallNetwork()] } });
    const canvas = new SchemaCanvasDriver(page);
    const before = await canvas.measureBlock('Splice box');
    await performTouch(page, (fraction) =>
      [-1, 1].map((side) => ({
        x: before.x + side * (20 + 45 * fraction),
        y: before.y + side * 90 * fraction,
      })),
    );
    const after = await canvas.measureBlock('Splice box');
    expect(after.width).toBeGreaterThan(1.8 * before.width);
    expect(Math.hypot(after.x - before.x, after.y - before.y)).toBeLessThan(2);
    await expect(app.getButton('Undo')).toBeDisabled();

    await app.pressButtons('Fit to screen');
    expect((await canvas.measureBlock('Splice box')).width).toBeCloseTo(before.width, 0);
    await app.pressButtons('Zoom out');
    expect((await canvas.measureBlock('Splice box')).width).toBeCloseTo(before.width / 1.5, 0);
    await app.pressButtons('Zoom in');

    const splice = await canvas.measureBlock('Splice box');
    await page.touchscreen.tap(splice.x, splice.y);
    await expect(app.getField('Name')).toHaveValue('Splice box');
    await app.pressButtons('Close');
    await expect(app.getButton('Undo')).toBeDisabled();

    const plc = await canvas.measureBlock('Line PLC');
    await performTouch(page, (fraction) => [{ x: plc.x, y: plc.y + 48 * fraction }], 800);
    await expect(app.getByRole('toolbar', 'Selected: Splice box')).toBeVisible();
    const pannedPlc = await canvas.measureBlock('Line PLC');
    expect(pannedPlc.y).toBeGreaterThan(plc.y + 20);
    await performTouch(page, () => [pannedPlc], 800);
    await expect(app.getByRole('toolbar', 'Selected: 2 items')).toBeVisible();
  });
});

test('blocks are grouped, zoned, coloured, duplicated and deleted', async ({ app, page }) => {
  await app.openProject('/schemas/hall?itemId=drive', { collections: { schemas: [createHallNetwork()] } });
  const canvas = new SchemaCanvasDriver(page);
  await app.pressButtons('Select more');
  await canvas.tapBlock('Splice box');
  await app.pressButtons('Group');
  await inspectScreen(page, 'schema-multi-select');
  await app.pressButtons('Add zone', 'Edit');
  await app.getField('Label').fill('Field');
  await app.selectSegment('Red');
  await inspectScreen(page, 'schema-zone-inspector');
  await app.pressButtons('Close');
  await expect(canvas.getCanvas().getByText('Field')).toBeVisible();
  const zone = canvas.getCanvas().locator('path[fill="#E5484D"]');
  const { height } = await canvas.measureElement(zone);
  await canvas.dragByOffset(await canvas.measureElement(page.getByTestId('resize-handle')), 0, 40);
  expect((await canvas.measureElement(zone)).height).toBeGreaterThan(height + 25);

  await canvas.tapBlock('Filler drive');
  await expect(app.getByRole('toolbar', 'Selected: Filler drive')).toBeVisible();
  const splice = await canvas.measureBlock('Splice box');
  await canvas.dragByOffset(await canvas.measureBlock('Filler drive'), 0, -40);
  expect((await canvas.measureBlock('Splice box')).y).toBeLessThan(splice.y - 25);

  await app.pressButtons('Duplicate');
  await expect(canvas.getBlock('Filler drive 2')).toBeVisible();
  await app.pressButtons('Fit to screen');
  await canvas.tapBlock('Switch 1');
  await app.pressButtons('Delete');
  await expect(app.getSheet()).toContainText('This also removes 3 links');
  await expect(app.getSheet()).toContainText('W101 (Line PLC port 1 – Switch 1 port 1)');
  await app.pressButtons('Delete');
  await expect(canvas.getBlock()).toHaveCount(4);
  await expect(canvas.getLinks()).toHaveCount(0);
  await app.pressButtons('Undo');
  await expect(canvas.getLinks()).toHaveCount(3);
});

test('a network of 15 devices is drawn and printed', async ({ app, page }) => {
  await app.openProject('/schemas');
  const canvas = new SchemaCanvasDriver(page);
  await expect(app.getText('No schemas yet')).toBeVisible();
  await inspectScreen(page, 'schemas-empty');
  await app.pressButtons('New schema', 'Create');
  await expect(app.getText('Add the first block')).toBeVisible();
  await inspectScreen(page, 'schema-editor-empty');

  await app.pressButtons('Add switch', 'Connect', 'Add PLC', 'Add PLC', 'Add PLC', 'Add splice box');
  await app.pressButtons('Add custom block');
  await app.getField('Name').fill('Drive 1');
  await app.getField('Ports').fill('65');
  await app.pressButtons('Add block');
  await expect(app.getText('Enter 1 to 64.')).toBeVisible();
  await inspectScreen(page, 'schema-custom-block');
  await app.getField('Ports').fill('2');
  await app.pressButtons('Add block', 'Add custom block', 'Add block', 'Add switch', 'Done');
  await canvas.tapBlock('Switch 2');
  await app.pressButtons('Connect', ...Array<string>(7).fill('Add PLC'), 'Add PLC');
  await expect(app.getText('Switch 2 has no free port')).toBeVisible();
  await app.pressButtons('Use 16 ports', 'Done', 'Fit to screen');
  await expect(canvas.getBlock()).toHaveCount(16);
  await app.pressButtons('Undo', 'Undo', 'Fit to screen');
  await expect(canvas.getBlock()).toHaveCount(15);

  await canvas.tapBlock('Drive 1');
  await app.pressButtons('Connect');
  await canvas.tapBlock('Drive 2');
  await expect(app.getByRole('radio', 'Drive 2 port 2')).toBeChecked();
  await expect(app.getByRole('radio', 'Drive 2 port 1')).toHaveCount(0);
  await app.getField('Cable label').fill('W7');
  await inspectScreen(page, 'schema-connect');
  await app.pressButtons('Add link', 'Fit to screen');
  await expect(canvas.getLinks()).toHaveCount(15);
  await inspectScreen(page, 'schema-connect-mode');

  const pageTexts = await capturePrintedReport(page, 'schema-15-devices', () =>
    app.pressButtons('Print, export or import', 'Print'),
  );
  expect(pageTexts[0]).toContain('1 of 1');
  expect(pageTexts[0]).toContain('PLC 10');
  expect(pageTexts.join('\n')).toMatch(/W7 Copper Drive 1 2 Drive 2 2/);
  expect(pageTexts.join('\n')).toContain('Created schema Network 1');
});

test('a jump link reveals its block in a large schema, which prints on tiles', async ({ app, page }) => {
  const schema = generateSchema({ blockCount: 200, linkCount: 300, maxLinkLength: 900 });
  await app.openProject('/schemas/generated?itemId=block-149', { collections: { schemas: [schema] } });
  const canvas = new SchemaCanvasDriver(page);
  await expect(app.getByRole('toolbar', 'Selected: Device 150')).toBeVisible();
  await expect(canvas.getBlock('Device 150')).toBeInViewport({ ratio: 0.99 });
  expect(await canvas.getBlock().count()).toBeLessThan(40);
  await inspectScreen(page, 'schema-large');

  await app.pressButtons('Schema tools', 'Find an item');
  await app.getField('Search name, IP or cable').fill('device 17');
  await inspectScreen(page, 'schema-find');
  await app.getText('Device 17').click();
  await expect(canvas.getBlock('Device 17')).toBeInViewport({ ratio: 0.99 });

  const pageTexts = await capturePrintedReport(page, 'schema-tiled', () =>
    app.pressButtons('Print, export or import', 'Print'),
  );
  expect(pageTexts[0]).toContain('Overview');
  const drawingText = pageTexts.filter((text) => text.includes('Drawing, sheet')).join('\n');
  expect(schema.blocks.filter(({ name }) => !new RegExp(`${name}\\b`).test(drawingText))).toEqual([]);

  await page.goto('/schemas/generated?itemId=deleted');
  await expect(app.getText('This item was deleted')).toBeVisible();
  await app.pressButtons('OK');
  await inspectScreen(page, 'schema-overview');
  await page.goto('/schemas/deleted');
  await app.pressButtons('Show all schemas');
  await expect(app.getButton('Open Plant network')).toBeVisible();
});
