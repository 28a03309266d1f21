import { createHallNetwork } from '@ferrule/dev/testing/createHallNetwork';
import { openTestProject } from '@ferrule/dev/testing/createTestRuntime';
import { createBlock } from '@ferrule/mobile/src/domain/schema/createItems';

import { capturePrintedReport } from './support/capturePrintedReport';
import { expect, test } from './support/fixtures';
import { inspectScreen } from './support/inspectScreen';
import { TABLET_VIEWPORT } from './support/browser';
import { renderDrawing } from './support/renderDrawing';
import { SchemaCanvasDriver } from './support/SchemaCanvasDriver';

test('acceptance 8: an exported XLSX restores the blocks, links and zone of a deleted schema', async ({
  app,
  page,
}) => {
  await app.openProject('/schemas', { collections: { schemas: [createHallNetwork()] } });
  const canvas = new SchemaCanvasDriver(page);
  await expect(app.getButton('Open Hall network')).toBeVisible();
  await inspectScreen(page, 'schemas');
  await app.pressButtons('Open Hall network');
  await expect(canvas.getLinks()).toHaveCount(3);
  const getMarkup = () => canvas.getCanvas().locator('svg').innerHTML();
  const originalMarkup = await getMarkup();
  const file = await app.captureSharedFile(() =>
    app.pressButtons('Print, export or import', 'Export', 'Excel (XLSX)'),
  );
  await app.pressButtons('Back', 'Actions for Hall network', 'Delete schema', 'Delete');
  await expect(app.getText('No schemas yet')).toBeVisible();

  await app.pressButtons('Import schema');
  await app.chooseFile(() => app.pressButtons('Choose file'), file);
  await app.pressButtons(/^Import \d/, 'Open schema');
  await expect(canvas.getBlock()).toHaveCount(4);
  await expect(canvas.getCanvas().getByText('Cabinet 2')).toBeVisible();
  await expect.poll(getMarkup).toBe(originalMarkup);
});

test('the inspector validates, shows and hides fields, warns, and names the links it removes', async ({
  app,
  page,
}) => {
  await app.openProject('/schemas/hall?itemId=switch', { collections: { schemas: [createHallNetwork()] } });
  const canvas = new SchemaCanvasDriver(page);
  await app.pressButtons('Edit');
  await app.getField('IP').fill('192.0.2.300');
  await app.getField('MAC').fill('00-1d-9c-c7-b0-70');
  await expect(app.getText('Enter an IP address such as 192.168.1.10.')).toBeVisible();
  await app.pressButtons('Close');
  await inspectScreen(page, 'discard-question', { isPhoneOnly: true });
  await app.pressButtons('Keep editing');
  await app.getField('IP').fill('192.0.2.10');
  await app.getField('Subnet').fill('255.255.255.0');
  await app.getField('Gateway').fill('198.51.100.1');
  await app.getByRole('switch', 'Show MAC').click();
  await app.getByRole('switch', 'Show IP').click();
  await expect(app.getText('Duplicate IP 192.0.2.10: Line PLC, Switch 1')).toBeVisible();
  await inspectScreen(page, 'schema-inspector');

  await app.getField('Ports').fill('3');
  await page.keyboard.press('Enter');
  await expect(app.getSheet()).toContainText('Switch 1 port 4 – Filler drive port 1');
  await app.pressButtons('Cancel');
  await expect(app.getField('Ports')).toHaveValue('5');
  await app.getField('Ports').fill('3');
  await page.keyboard.press('Enter');
  await app.pressButtons('Reduce ports', 'Close');
  await expect(canvas.getLinks()).toHaveCount(2);
  await app.pressButtons('Undo');
  await expect(canvas.getBlock('Switch 1')).toContainText('00:1D:9C:C7:B0:70');
  await expect(canvas.getBlock('Switch 1')).not.toContainText('192.0.2');

  await canvas.drawLink('Line PLC', 1, 'Filler drive', 2);
  await app.pressButtons('3 warnings');
  await expect(app.getText(/gateway 198.51.100.1 is outside the subnet/)).toBeVisible();
  await inspectScreen(page, 'schema-warnings');
  await app.pressButtons('Line PLC port 1 is used twice');
  await expect(app.getByRole('toolbar', 'Selected: Line PLC')).toBeVisible();
  await app.pressButtons('Undo');

  const [drawing, tables] = await capturePrintedReport(page, 'schema', () =>
    app.pressButtons('Print, export or import', 'Print'),
  );
  expect(drawing).toContain('Cabinet 2');
  expect(tables).toContain('W102 Fibre Switch 1 2 Splice box 1');
  expect(tables).toContain('Switch 1 · IP: 192.0.2.2 → 192.0.2.10');
});

test.describe('tablet', () => {
  test.use({ viewport: TABLET_VIEWPORT });

  test('the sidebar saves a typed field when another item is tapped, and edits a link', async ({
    app,
    page,
  }) => {
    await app.openProject('/schemas/hall?itemId=drive', { collections: { schemas: [createHallNetwork()] } });
    const canvas = new SchemaCanvasDriver(page);
    await app.getField('Location').fill('Filler, level 2');
    const port = await canvas.locatePort('Filler drive', 1);
    await page.mouse.click(port.x + 4, port.y - 50);
    await expect(canvas.getBlock('Filler drive')).toContainText('Filler, level 2');
    await app.getField('Cable label').fill('W103');
    await app.selectSegment('Fibre');
    await app.selectSegment('Switch 1 port 5');
    await expect(app.getByRole('heading', 'W103 (Switch 1 port 5 – Filler drive port 1)')).toBeVisible();
    await expect(canvas.getLinks().last()).toHaveAttribute('stroke-dasharray');
    await inspectScreen(page, 'schema-link-inspector');
    await app.pressButtons('Undo', 'Undo', 'Undo');
    await expect(app.getField('Cable label')).toHaveValue('');
  });
});

test('a photo and a cropped plan clip are inserted, and undo restores a deleted image', async ({
  app,
  page,
}) => {
  const drawing = await renderDrawing(page, 'plan.jpg');
  await app.openDevice('/schemas/hall', (runtime) => {
    const planPages = Array.from({ length: 30 }, (_, index) => ({
      id: `page-${index}`,
      name: index === 29 ? 'Feeder' : `Sheet ${index}`,
      notes: '',
      imageFile: 'plan.jpg',
    }));
    const { store } = openTestProject(
      { collections: { schemas: [createHallNetwork()], planPages } },
      runtime,
    );
    runtime.services.files.writeFile(store.media.getPath('plan.jpg'), drawing.buffer);
  });
  const canvas = new SchemaCanvasDriver(page);
  const images = canvas.getCanvas().locator('img');
  const measureAspectRatio = () =>
    images.first().evaluate((image: HTMLImageElement) => image.naturalWidth / image.naturalHeight);

  await app.pressButtons('Add image', 'Clip of the distribution plan');
  await app.getField('Search pages').fill('feed');
  await inspectScreen(page, 'schema-clip-pages');
  await app.pressButtons('Feeder');
  await expect(page.getByTestId('crop-frame')).toBeVisible();
  await app.pressButtons('Zoom to the frame');
  await inspectScreen(page, 'schema-crop');
  const frame = await canvas.measureElement(page.getByTestId('crop-frame'));
  await canvas.dragByOffset(
    { x: frame.x + frame.width / 2, y: frame.y + frame.height / 2 },
    frame.height - frame.width,
    0,
  );
  await app.pressButtons('Insert clip');
  await expect.poll(measureAspectRatio).toBeCloseTo(1, 1);
  await app.pressButtons('Delete');
  await expect(images).toHaveCount(0);
  await app.pressButtons('Undo');
  await expect(images).toHaveCount(1);
  await page.reload();
  await expect.poll(measureAspectRatio).toBeCloseTo(1, 1);

  await app.pressButtons('Add image', 'Photo');
  await app.chooseFile(() => app.pressButtons('Pick from library'), drawing);
  await expect(app.getByRole('toolbar', 'Selected: Image 2')).toBeVisible();
  await app.pressButtons('Fit to screen');
  await expect(images).toHaveCount(2);
  await inspectScreen(page, 'schema-images');
  await capturePrintedReport(page, 'schema-images', () =>
    app.pressButtons('Print, export or import', 'Print'),
  );
  expect((await page.locator('#print-frame').getAttribute('srcdoc'))?.match(/<image /g)).toHaveLength(2);
  await app.pressButtons('Print, export or import', 'Export');
  await expect(app.getSheet()).toContainText('Without the 2 images');
});

test('on the simulator, Check devices marks each block and opens no socket', async ({ app, page }) => {
  const socketUrls: string[] = [];
  // A routed WebSocket never reaches the bridge, so a regression cannot send to the blocks' addresses.
  await page.routeWebSocket(/./, (socket) => void socketUrls.push(socket.url()));
  await app.openProject('/schemas/hall', {
    fields: { useSimulator: true },
    collections: { schemas: [createHallNetwork()] },
  });
  await app.pressButtons('Schema tools', 'Check devices', 'Start check');
  await expect(app.getText('3 of 3 checked · 2 answered · 1 block without IP')).toBeVisible();
  await expect(app.getText(/No EtherNet\/IP answer \(simulated\)/)).toBeVisible();
  await inspectScreen(page, 'schema-device-check');
  await app.pressButtons('Close');
  await expect(page.getByTestId('badge-answered')).toHaveCount(2);
  await expect(page.getByTestId('badge-unanswered')).toHaveCount(1);
  await inspectScreen(page, 'schema-badges');
  expect(socketUrls).toEqual([]);
});

test('Check devices can be cancelled, and fills in a block from a device that answers', async ({
  app,
  page,
  controller,
}) => {
  const blocks = [createBlock({ id: 'plc', type: 'plc', name: 'Line PLC', ip: '127.0.0.1' })];
  await app.openProject('/schemas/hall', {
    fields: { controllerIp: '127.0.0.1', port: controller.port, useSimulator: false, timeoutMs: 30000 },
    collections: { schemas: [createHallNetwork({ blocks, links: [] })] },
  });
  await controller.setFault('timeout');
  await app.pressButtons('Schema tools', 'Check devices', 'Start check');
  await expect(app.getByRole('progressbar', 'Checking devices')).toBeVisible();
  await app.pressButtons('Cancel');
  await expect(app.getText(/Not checked/)).toBeVisible();
  await controller.setFault('refuse');
  await app.pressButtons('Start check');
  await expect(app.getText(/No EtherNet\/IP answer/)).toBeVisible();
  await controller.setFault('none');
  await app.pressButtons('Check again', 'Fill in');
  await expect(app.getText(/Hostname: \(empty\) → bottling-plc/)).toBeVisible();
  await app.pressButtons('Fill in', 'Close');
  await expect(new SchemaCanvasDriver(page).getBlock('Line PLC')).toContainText('bottling-plc');
});
