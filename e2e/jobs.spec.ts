import type { AppDriver } from './support/AppDriver';
import { capturePrintedReport } from './support/capturePrintedReport';
import { expect, test } from './support/fixtures';
import { inspectScreen } from './support/inspectScreen';

/** From a fresh, unlicensed install to the I/O List, connected to the simulator. */
async function importIoList(app: AppDriver, rows: readonly string[]): Promise<void> {
  await app.page.goto('/');
  await app.pressButtons('Create a project');
  await app.getField('Name').fill('Line 3');
  await app.chooseFile(() => app.pressButtons('Create', 'Open Line 3', 'Import an I/O list', 'Choose file'), {
    name: 'list.csv',
    buffer: Buffer.from(['Tag;Type;Address;Description;Terminal', ...rows].join('\r\n')),
  });
  await app.pressButtons(/^Import \d/, 'Open I/O list');
  await app.connect();
}

test('a list of 600 points is imported, 20 are checked and the report is printed', async ({ app, page }) => {
  // The first 20 addresses exist on the simulator and exclude its swapped inputs, bits 4 and 5.
  const rows = Array.from({ length: 600 }, (_, index) => {
    const address = `Local:${1 + Math.floor(index / 20)}:I.Data.${6 + (index % 20)}`;
    return `B${index + 1};DI;${address};Sensor ${index + 1};X1:${index + 1}`;
  });
  await page.clock.install();
  await importIoList(app, rows);
  await app.pressButtons('Loop check');
  for (let pointNumber = 1; pointNumber <= 20; pointNumber += 1) {
    await expect(
      app.getButton(new RegExp(`^Operate now Sensor ${pointNumber} .*no change yet`)),
    ).toBeVisible();
    await app.pressButtons('Operate simulated device');
    // Guarantees a poll during the simulated pulse, however loaded the machine is.
    await page.clock.runFor(300);
    await expect(app.getButton(/^Change seen/)).toBeVisible();
    await app.pressButtons('Checked');
    if (pointNumber > 1) continue;
    await app.getField('Name').fill('Checker 1');
    await app.pressButtons('Save name');
  }
  await app.pressButtons('Back');
  await expect(app.getText('20 of 600 checked')).toBeVisible();
  const pageTexts = await capturePrintedReport(page, 'job-io-report', () =>
    app.pressButtons('Print I/O report', 'Print'),
  );
  expect(pageTexts.join('\n')).toContain('Sensor 600');
  expect(pageTexts.at(-1)).toContain('600 I/O points: 20 checked (20 only on the simulator), 580 open');
});

test('a sensor that drops out for 300 ms is found by its device tag', async ({ app, page }) => {
  await page.clock.install();
  await importIoList(app, [
    'PE_204;DI;Local:1:I.Data.9;Bottle at gate;X2:14',
    'PS_101;DI;Air_Pressure_OK;Air supply;X2:1',
  ]);
  await app.pressButtons(/^PS_101/, 'Show in trend', 'Add tag');
  await app.getField('Search or type a path').fill('pe_204');
  await app.pressButtons(/^Local:1:I.Data.9 BOOL · PE_204 · Bottle at gate · X2:14/);
  await page.clock.runFor(21_000);
  await expect(app.getButton(/^Local:1:I.Data.9 PE_204/)).toContainText('0 edges');
  await expect(app.getButton(/^Air_Pressure_OK PS_101 · Air supply · X2:1/)).toContainText(
    /shortest pulse \d+\sms Off/,
  );
  await inspectScreen(page, 'job-dropout');
  const [pageText] = await capturePrintedReport(page, 'job-dropout', () =>
    app.pressButtons('Print trend', 'Print'),
  );
  expect(pageText).toContain('PS_101');
});
