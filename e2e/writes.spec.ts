import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { inspectScreen } from './support/inspectScreen';

async function enterValue(app: AppDriver, row: RegExp, text: string) {
  await app.pressButtons(row, 'Write…');
  await app.getField('New value').fill(text);
}

async function connectToSimulator(app: AppDriver) {
  await app.openProject('/live', { fields: { useSimulator: true } });
  await app.connect();
}

test('acceptance 2: a confirmed write of 42 to a DINT reads back 42', async ({ app }) => {
  await connectToSimulator(app);
  await enterValue(app, /^Batch_Target/, '42');
  await app.pressButtons('Write');
  await expect(app.getText('Read back: 42')).toBeVisible();
  await app.pressButtons('Done');
  await expect(app.getButton('Batch_Target DINT 42')).toBeVisible();
});

test('acceptance 3: 40000 for an INT is blocked with a range message', async ({ app, page }) => {
  await connectToSimulator(app);
  await enterValue(app, /^Fill_Volume/, '40000');
  await expect(app.getText('Out of range: INT holds -32768 to 32767.')).toBeVisible();
  await inspectScreen(page, 'write-out-of-range');
  await expect(app.getButton('Write')).toBeDisabled();
  await app.pressButtons('Cancel');
  await expect(app.getButton('Fill_Volume INT 500')).toBeVisible();
});

test.describe('over EtherNet/IP', () => {
  test.beforeEach(async ({ app, controller }) => {
    await app.openProject('/live', { fields: { controllerIp: '127.0.0.1', port: controller.port } });
    await app.connect();
  });

  test('only the Write button sends, and it sends once', async ({ app, page, controller }) => {
    await app.pressButtons(/^Batch_Name/, 'Write…');
    await expect(app.getField('New value')).toHaveValue('Lot 7/B');
    await expect(app.getSheet()).toContainText('New–');
    await app.getField('New value').clear();
    await expect(app.getSheet()).toContainText('New""');
    await app.getField('New value').fill('Lot 8');
    await app.getField('New value').press('Enter');
    await expect(app.getText('You are writing to a live controller')).toBeVisible();
    await expect(app.getButton('Write')).toBeEnabled();
    await inspectScreen(page, 'write');
    await app.pressButtons('Cancel');
    expect(controller.receivedWrites).toHaveLength(0);

    await app.pressButtons('Bits of Batch_Target', /^\.0 /, 'Write…');
    await app.selectSegment('On');
    await app.getButton('Write').dblclick();
    await expect.poll(() => controller.line.memory.readValue('Batch_Target').value).toBe(24001);
    expect(controller.receivedWrites).toHaveLength(1);
  });

  test('a refusal shows the status code, and an overwritten value is explained', async ({ app, page }) => {
    await enterValue(app, /^Bottle_Count/, '0');
    await app.pressButtons('Write');
    await expect(app.getSheet()).toContainText('the program may have overwritten it');
    await inspectScreen(page, 'write-result');
    await app.pressButtons('Done');

    await app.getField('Search tags').fill('Uptime_Seconds.30');
    await app.pressButtons(/^Uptime_Seconds\.30 BOOL/, 'Write…');
    await app.selectSegment('On');
    await app.pressButtons('Write');
    await expect(app.getSheet()).toContainText(/Status 0x0F.*The old value stays/);
  });

  test('a read-only project and a different controller block writes', async ({ app, page, controller }) => {
    await app.pressButtons('Connection: Connected');
    await app.getByRole('switch', 'Read-only').click();
    await app.pressButtons('Close');
    await enterValue(app, /^Batch_Target/, '1');
    await expect(app.getSheet()).toContainText('This project is read-only');
    await expect(app.getButton('Write')).toBeDisabled();
    await app.pressButtons('Cancel', 'Connection: Connected');
    await app.getByRole('switch', 'Read-only').click();
    await app.pressButtons('Close');

    await enterValue(app, /^Batch_Target/, '1');
    controller.setSerial('0BADCAFE');
    controller.dropConnections();
    controller.line.memory.setValue('Batch_Target', 7);
    await expect(app.getSheet()).toContainText('A different controller answered');
    await expect(app.getButton('Write')).toBeDisabled();
    await app.pressButtons('Cancel');
    await expect(app.getButton(/^Batch_Target DINT 24000 stale/)).toBeVisible();

    await app.pressButtons('Connection: Different controller');
    await inspectScreen(page, 'connection-different-controller');
    await app.pressButtons('Accept this controller');
    await expect(app.getButton('Batch_Target DINT 7')).toBeVisible();
    expect(controller.receivedWrites).toHaveLength(0);
  });
});
