import { openTestProject } from '@ferrule/dev/testing/createTestRuntime';
import { writeTestLog } from '@ferrule/dev/testing/writeTestLog';
import { unzipSync } from 'fflate';

import type { AppDriver } from './support/AppDriver';
import { TABLET_VIEWPORT } from './support/browser';
import { capturePrintedReport } from './support/capturePrintedReport';
import { expect, test } from './support/fixtures';
import { inspectScreen } from './support/inspectScreen';
import { performTouch } from './support/performTouch';

test.use({ timezoneId: 'UTC' });

function createTrendSetups(...tagPaths: string[]) {
  return { trendSetups: [{ id: 'live', tagPaths, intervalMs: 100 }] };
}

function getChart(app: AppDriver) {
  return app.getByRole('img', /^Trend chart/);
}

async function readLoggedRowCount(app: AppDriver): Promise<number> {
  return Number((await app.getText(/^(Logging|Paused) · /).innerText()).replace(/\D/g, ''));
}

async function waitForMoreRows(app: AppDriver, rowCount: number): Promise<void> {
  const initialCount = await readLoggedRowCount(app);
  await expect
    .poll(() => readLoggedRowCount(app), { intervals: [50] })
    .toBeGreaterThanOrEqual(initialCount + rowCount);
}

test('acceptance 6: a lost connection shows Disconnected, marks values stale and writes a gap row', async ({
  app,
  page,
  controller,
}) => {
  await app.openProject('/live/trends', {
    fields: { controllerIp: '127.0.0.1', port: controller.port },
    collections: createTrendSetups('Tank_Level', 'Batch_Target'),
  });
  await app.connect();
  await app.getByRole('switch', 'Log to CSV').click();
  await waitForMoreRows(app, 10);

  await controller.setFault('refuse');
  await expect(app.getText('Disconnected')).toBeVisible({ timeout: 30_000 });
  await expect(app.getText(/^stale · /)).toHaveCount(2);
  await expect(app.getText(/^Paused · /)).toBeVisible();
  await inspectScreen(page, 'trends-stale');

  await controller.setFault('none');
  await expect(app.getButton('Connection: Connected')).toBeVisible({ timeout: 30_000 });
  await waitForMoreRows(app, 10);
  await expect(app.getText(/^stale · /)).toHaveCount(0);
  await expect(getChart(app)).toContainText('gap');

  await app.getByRole('switch', 'Log to CSV').click();
  await app.pressButtons('Logs', /^Actions for /);
  const { name, buffer } = await app.captureSharedFile(() => app.pressButtons('Share'));
  expect(name).toMatch(/^Line 3 - trend-.*\.csv$/);
  const [header, ...rows] = buffer.toString().trimEnd().split('\r\n');
  expect(header).toBe('\uFEFFTimestamp,Tank_Level,Batch_Target');
  const samplePattern = /^\d{4}-\d\d-\d\dT[\d:.]{12}Z,[\d.]+,24000$/;
  const gapIndex = rows.findIndex((row) => row.endsWith('Z # GAP: Connection lost,,'));
  expect(rows[gapIndex - 1]).toMatch(samplePattern);
  expect(rows[gapIndex + 1]).toMatch(samplePattern);
  expect(rows.filter((row) => !samplePattern.test(row) && !row.includes(' # GAP: '))).toEqual([]);
});

test('the default trend catches a 300 ms dropout, jumps to it and prints it', async ({ app, page }) => {
  await page.clock.install();
  await app.openProject('/live/trends', { fields: { useSimulator: true } });
  await expect(app.getText('No tags in the trend')).toBeVisible();
  await inspectScreen(page, 'trends-empty');
  await app.connect();
  await app.pressButtons('Choose a tag', /^Batch_Name/);
  await expect(app.getText(/cannot be used here$/)).toBeVisible();
  await app.pressButtons(/^Air_Pressure_OK/);
  for (const path of ['Tank_Level', 'Bottle_Count']) {
    await app.pressButtons('Add tag');
    await app.getButton(/^Batch_Name/).hover();
    await app.getSheet().getByLabel('Search or type a path').fill(path);
    await app.pressButtons(new RegExp(`^${path}`));
  }
  // The controlled clock fires every timer on time, however loaded the machine is.
  await page.clock.runFor(45_000);
  await expect(app.getText(/^\d+ edges · shortest pulse \d+ ms Off$/)).toBeVisible();
  await inspectScreen(page, 'trends');

  await app.pressButtons('Go to shortest pulse of Air_Pressure_OK');
  const pressureRow = app.getButton(/^Air_Pressure_OK/);
  await expect(pressureRow).toContainText('Offcursor');
  await inspectScreen(page, 'trends-pulse');
  await app.pressButtons('Previous sample');
  await expect(pressureRow).toContainText('Oncursor');

  const pages = await capturePrintedReport(page, 'trend', () => app.pressButtons('Print trend', 'Print'));
  expect(pages).toHaveLength(1);
  expect(pages[0]).toContain('Simulator, not a real controller');
  expect(pages[0]).toMatch(/Air_Pressure_OK Off On \d+ \d+ ms Off at /);

  await app.pressButtons('Go live', /^Bottle_Count/, 'Remove from trend');
  await expect(app.getButton('Pause chart')).toBeVisible();
  await expect(getChart(app)).not.toContainText('Bottle_Count');
  await expect(pressureRow).toContainText('shortest pulse');
});

test('a running log survives other tabs, notes the end of background time and guards the project', async ({
  app,
  page,
}) => {
  await app.openDevice('/live/trends', (runtime) => {
    runtime.projects.addProject({ fields: { name: 'Palletiser' } });
    openTestProject(
      { fields: { name: 'Line 3', useSimulator: true }, collections: createTrendSetups('Lifetime_Count') },
      runtime,
    );
  });
  await expect(app.getByRole('switch', 'Log to CSV')).toBeDisabled();
  await inspectScreen(page, 'trends-offline');
  await app.connect();
  await app.getByRole('switch', 'Log to CSV').click();
  await waitForMoreRows(app, 3);
  await app.setForeground(false);
  await page.evaluate(() => window.dispatchEvent(new Event('ferrule:expire-background-task')));
  await app.setForeground(true);
  await waitForMoreRows(app, 3);

  await app.selectTab('Projects');
  await app.pressButtons(/^(Open )?Palletiser/);
  await expect(app.getSheet()).toContainText('A trend log is running in “Line 3”');
  await app.pressButtons('Cancel');
  await app.selectTab('Live');
  await waitForMoreRows(app, 10);

  await page.reload();
  await app.pressButtons('Logs');
  await expect(app.getText('Interrupted')).toBeVisible();
  await app.pressButtons(/^Actions for /);
  const { name, buffer } = await app.captureSharedFile(() => app.pressButtons('Share'));
  expect(name).toContain('simulator');
  expect(buffer.toString()).toMatch(
    /NOTE: Simulator values.*Z,9007199254\d{6}\r.*NOTE: Background time ended.*Z,9007199254\d{6}\r/s,
  );

  await app.pressButtons('Back');
  await app.connect();
  await app.getByRole('switch', 'Log to CSV').click();
  await app.selectTab('Projects');
  await app.pressButtons(/^(Open )?Palletiser/, 'Stop and open');
  await expect(app.getByRole('heading', 'Palletiser')).toBeVisible();
});

test('a log of several files opens in the chart, can be navigated, shared and deleted', async ({
  app,
  page,
}) => {
  const sensorPath = 'Program:Infeed.Conveyor[12].Photo_Eye_OK';
  await app.openDevice('/live/logs', (runtime) => {
    const { session, store } = openTestProject({}, runtime);
    const log = writeTestLog(session.trends.logFiles, {
      fields: { tagPaths: [sensorPath, 'Flow', 'Ratio'], booleanPaths: [sensorPath] },
      rowCount: 72_001,
      maxFileByteSize: 1_000_000,
      getValues: (rowIndex) =>
        rowIndex > 50_000 && rowIndex < 54_000
          ? undefined
          : [
              rowIndex >= 6000 && rowIndex < 6003 ? 0 : 1,
              rowIndex === 30_001 ? 10_000 : Math.round(4000 + 1500 * Math.sin(rowIndex / 2500)),
              (rowIndex % 9000) / 10_000,
            ],
    });
    store.commitTransaction({ trendSessions: { put: [log] } });
  });
  await expect(app.getText(/^2 h 00 min · [\d.]+ MB · 3 files$/)).toBeVisible();
  await inspectScreen(page, 'logs');
  await app.pressButtons(/^2026-03-09 06:00:00/);
  const expectRange = (range: string | RegExp) =>
    expect(getChart(app)).toHaveAccessibleName(
      typeof range === 'string' ? `Trend chart from ${range}` : range,
    );
  await expectRange('06:00:00 to 08:00:00');
  await expect(app.getText('2 edges · shortest pulse 300 ms Off')).toBeVisible();
  await expect(app.getText('min 2500 · max 10000')).toBeVisible();
  await inspectScreen(page, 'log');
  const pages = await capturePrintedReport(page, 'trend-log', () => app.pressButtons('Print trend', 'Print'));
  expect(pages[0]).toContain('300 ms Off at 06:10:00.000');
  expect(pages.join()).toContain('2026-03-09 07:23:20 2026-03-09 07:30:00 6 min 40 s');

  await app.pressButtons('Zoom in');
  await expectRange('06:30:00 to 07:30:00');
  await app.pressButtons('Later');
  await expectRange('07:00:00 to 08:00:00');
  const { x, y } = (await getChart(app).boundingBox()) ?? { x: 0, y: 0 };
  await page.mouse.move(x + 80, y + 60);
  // Sent together, so that a slow machine cannot turn the drag into a long press.
  await Promise.all([page.mouse.down(), page.mouse.move(x + 100, y + 60)]);
  await page.mouse.move(x + 240, y + 60, { steps: 5 });
  await page.mouse.up();
  await expectRange(/from 06:[23]\d:\d\d to 07:[23]/);
  await app.pressButtons('Show all');
  const devTools = await page.context().newCDPSession(page);
  for (const [index, radius] of [20, 40, 60, 80, 100, 120].entries()) {
    await devTools.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [-radius, radius].map((offset, id) => ({ id, x: x + 170 + offset, y: y + 60 })),
    });
  }
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expectRange(/from 06:[1-5].* to 07:/);
  await getChart(app).click();
  await expect(app.getText('Cursor · 2026-03-09')).toBeVisible();

  await app.pressButtons(`Go to shortest pulse of ${sensorPath}`);
  await expect(app.getText('Every row is shown.')).toBeVisible();
  await app.pressButtons('Next sample', 'Next sample', 'Next sample');
  await expect(app.getText('06:10:00.300')).toBeVisible();
  await expect(app.getButton(/^Program:Infeed/)).toContainText('Oncursor');
  await expect(app.getButton(/^Ratio/)).toContainText('0.6003cursor');

  const archive = await app.captureSharedFile(() => app.pressButtons('Share CSV', 'All 3 files as ZIP'));
  expect(Object.keys(unzipSync(archive.buffer))).toHaveLength(3);
  await app.pressButtons('Delete log', 'Delete');
  await expect(app.getText('No logs yet')).toBeVisible();
  await inspectScreen(page, 'logs-empty');
});

test.describe('on a tablet with touch input', () => {
  test.use({ viewport: TABLET_VIEWPORT, hasTouch: true });

  test('hold and drag moves the cursor, and a pinch keeps the time at its centre', async ({ app, page }) => {
    await app.openDevice('/live/logs', (runtime) => {
      const { session, store } = openTestProject({}, runtime);
      const log = writeTestLog(session.trends.logFiles, {
        fields: { tagPaths: ['Row_Index'], booleanPaths: [] },
        rowCount: 1000,
        getValues: (rowIndex) => [rowIndex],
      });
      store.commitTransaction({ trendSessions: { put: [log] } });
    });
    await app.pressButtons(/^2026-03-09 06:00:00/);
    await getChart(app).hover();
    const { x, y } = (await getChart(app).boundingBox()) ?? { x: 0, y: 0 };
    const locatePoint = (offsetX: number) => ({ x: x + offsetX, y: y + 60 });
    const readCursorRowIndex = async () =>
      Number(/(\d+)\s+cursor/.exec(await app.getButton(/^Row_Index.*cursor/).innerText())?.[1]);

    await performTouch(page, (fraction) => [locatePoint(500 - 300 * fraction)], 800);
    await expect.poll(readCursorRowIndex).toBeLessThan(280);
    const centreRowIndex = await readCursorRowIndex();
    await performTouch(page, (fraction) =>
      [-1, 1].map((side) => locatePoint(200 + side * (30 + 90 * fraction))),
    );
    await expect(app.getButton('Show all')).toBeVisible();
    await getChart(app).tap({ position: { x: 600, y: 60 } });
    await expect.poll(readCursorRowIndex).toBeGreaterThan(centreRowIndex + 100);
    await getChart(app).tap({ position: { x: 200, y: 60 } });
    await expect.poll(async () => Math.abs((await readCursorRowIndex()) - centreRowIndex)).toBeLessThan(20);
  });
});
