import { capturePrintedReport } from './support/capturePrintedReport';
import { expect, test } from './support/fixtures';
import { inspectScreen } from './support/inspectScreen';

test('a connection error names its reason, and a wrong slot offers to find the right one', async ({
  app,
  page,
  controller,
}) => {
  await app.openProject('/live');
  await expect(app.getText('No tags yet')).toBeVisible();
  await inspectScreen(page, 'tags-empty');
  await app.pressButtons('Connect');
  await app.getField('IP address').fill('127.0.0');
  await app.getField('Slot').fill('17');
  await app.pressButtons('Connect');
  await expect(app.getSheet()).toContainText(/Enter an IP address.*Enter 0 to 16/);

  await app.getField('IP address').fill('127.0.0.1');
  await app.getField('Port').fill(String(controller.port));
  await app.getField('Slot').fill('3');
  for (const [fault, expectedReason] of [
    ['refuse', 'refused'],
    ['timeout', 'timeout'],
  ] as const) {
    await controller.setFault(fault);
    await app.pressButtons('Connect');
    await expect(app.getSheet().getByRole('alert')).toContainText(
      new RegExp(`${expectedReason}.*Wi-Fi.*Local Network`),
    );
  }
  await inspectScreen(page, 'connection-error');

  await controller.setFault('none');
  await app.pressButtons('Connect');
  await expect(app.getSheet()).toContainText('No controller in slot 3');
  await app.pressButtons('Find the slot', 'Slot 0');
  await expect(app.getButton('Batch_Target DINT 24000')).toBeVisible();
});

test('tags expand, search, pin, change radix and print, and are stale after a restart', async ({
  app,
  page,
  controller,
}) => {
  await app.openProject('/live', { fields: { controllerIp: '127.0.0.1', port: controller.port } });
  await app.connect();
  await app.getButton(/^Batch_Name/).hover();
  await page.mouse.wheel(0, 900);
  await expect(app.getButton(/^Work_Light/)).toBeInViewport();
  await app.getField('Search tags').fill('r');
  await expect(app.getButton(/^Air_Pressure_OK/)).toBeInViewport();
  await app.getField('Search tags').fill('setpoint');
  await expect(app.getButton('Motor[1].SpeedSetpoint REAL 32.5')).toBeVisible();
  await app.getField('Search tags').fill('filler_m');
  await app.pressButtons(/^Filler_Motor/);
  await expect(app.getButton('SpeedSetpoint REAL 42.5')).toBeVisible();
  await inspectScreen(page, 'tags');

  await app.getField('Search tags').fill('tank');
  const levelRow = app.getButton(/^Tank_Level REAL · read-only \d/);
  await expect(levelRow).not.toHaveText((await levelRow.textContent()) ?? '');

  await app.getField('Search tags').fill('Motor[9].Speed');
  await expect(app.getButton(/^Motor\[9\]/)).toContainText('Not in controller');
  await app.getField('Search tags').fill('Motor[3].SpeedSetpoint');
  await app.pressButtons('Motor[3].SpeedSetpoint REAL 22.5', 'Pin', 'Close', 'Clear search', /^Batch_Target/);
  await app.selectSegment('Hex');
  await inspectScreen(page, 'tag-detail');
  await app.pressButtons('Close', /^Refresh rate/, '1000 ms');
  await expect(app.getButton('Batch_Target DINT 16#0000_5DC0')).toBeVisible();
  const pageTexts = await capturePrintedReport(page, 'tag-values', () =>
    app.pressButtons('Print tag values', 'Print'),
  );
  expect(pageTexts.join('\n')).toMatch(
    /Controller 127\.0\.0\.1.*Motor\[3\]\.SpeedSetpoint REAL 22\.5.*Work_Light BOOL Off/s,
  );

  await app.pressButtons('Connection: Connected', 'Disconnect', 'Close');
  await expect(app.getButton(/^Batch_Name STRING "Lot 7\/B" stale/)).toBeVisible();
  await page.reload();
  await expect(app.getButton(/^Motor\[3\]\.SpeedSetpoint REAL 22\.5 stale/)).toBeVisible();
  await expect(app.getButton(/^Batch_Target DINT 24000 stale/)).toBeVisible();
  await expect(app.getButton('Refresh rate: 1000 ms')).toBeVisible();
  await inspectScreen(page, 'tags-stale');
});
