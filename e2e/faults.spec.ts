import { startSimController } from '@ferrule/dev/SimController/SimController';
import { createAlarmDefinition } from '@ferrule/dev/testing/createAlarmDefinition';

import { capturePrintedReport } from './support/capturePrintedReport';
import { expect, test as baseTest } from './support/fixtures';
import { inspectScreen } from './support/inspectScreen';

/** The line moves only when a test sets `lineClock.elapsedMs`. Tank_Level is 75 + t until 15 s, then 105 − t. */
const test = baseTest.extend<{ lineClock: { elapsedMs: number } }>({
  // eslint-disable-next-line no-empty-pattern
  lineClock: ({}, provide) => provide({ elapsedMs: 0 }),
  controller: async ({ lineClock }, provide) => {
    const controller = await startSimController({ getTimeMs: () => lineClock.elapsedMs });
    await provide(controller);
    await controller.close();
  },
});

test('acceptance 4: an acknowledged high alarm stays active at 79 and clears below 78', async ({
  app,
  page,
  controller,
  lineClock,
}) => {
  await app.openProject('/project/faults', { fields: { controllerIp: '127.0.0.1', port: controller.port } });
  await inspectScreen(page, 'fault-list-empty');
  await app.pressButtons('Add fault');
  await app.getField('Tag').fill('Tank_Level');
  await app.getField('Fault text').fill('Tank level high');
  await app.selectSegment('Analog');
  await app.getField('High').fill('80');
  await app.getField('High-high').fill('70');
  await app.getField('Deadband').fill('2,0');
  await app.pressButtons('Save');
  await expect(app.getText('High-high (70) must be above high (80).')).toBeVisible();
  await inspectScreen(page, 'fault-editor');
  await app.getField('High-high').clear();
  await app.pressButtons('Save', 'Live faults');
  await expect(app.getText('Not monitored')).toBeVisible();
  await app.connect();
  await expect(app.getText('No active faults')).toBeVisible();

  await app.selectTab('Settings');
  lineClock.elapsedMs = 6000;
  await expect(app.getByRole('img', '1 fault, 1 not acknowledged')).toBeVisible();
  await app.selectTab('Live');
  await app.pressButtons('Acknowledge Tank level high', /^Tank level high/);
  for (const [elapsedMs, level] of [
    [6000, '81.0'],
    [26_000, '79.0'],
    [27_000, '78.0'],
  ] as const) {
    lineClock.elapsedMs = elapsedMs;
    await expect(app.getText(level)).toBeVisible();
    await expect(app.getText('Active, acknowledged')).toBeVisible();
  }
  lineClock.elapsedMs = 27_010;
  await expect(app.getText('77.99')).toBeVisible();
  await expect(app.getText('Cleared, acknowledged')).toBeVisible();
  await inspectScreen(page, 'fault-detail');
  await app.pressButtons('Close');
  await expect(app.getText('No active faults')).toBeVisible();
  await expect(app.getByRole('img', /not acknowledged/)).toBeHidden();
  expect(controller.receivedWrites).toEqual([]);
});

test('the live view reports coverage, filters, exports and prints, and separates the sources', async ({
  app,
  page,
  controller,
  lineClock,
}) => {
  const alarmDefinitions = [
    createAlarmDefinition('Motor[1].Tripped', { text: 'Capper motor tripped' }),
    createAlarmDefinition('Fault_Bits[0]', {
      text: '=L3 guard door open at the discharge conveyor of the labeller',
    }),
    createAlarmDefinition('Line_Running', { text: 'Line is running', severity: 'info' }),
    createAlarmDefinition('Tank_Level', {
      text: 'Tank level high',
      kind: 'analog',
      h: 80,
      severity: 'warning',
    }),
    createAlarmDefinition('Palletiser_Infeed_Conveyor_Overload_Trip', { text: 'Overload' }),
  ];
  await app.openProject('/live/faults', {
    fields: { controllerIp: '127.0.0.1', port: controller.port, useSimulator: true },
    collections: { alarmDefinitions },
  });
  await app.connect();
  await expect(app.getButton(/^Line is running.*Active.*Simulator/)).toBeVisible();

  controller.line.memory.setValue('Line_Running', false);
  await app.pressButtons(/^Connection: /);
  await app.getByRole('switch', 'Simulator').click();
  await app.pressButtons('Reconnect');
  await expect(app.getText('None among the 4 monitored')).toBeVisible();
  await expect(app.getButton(/^Line is running.*Not monitored.*Simulator/)).toBeVisible();
  await app.pressButtons(/^1 of 5 faults not monitored/);
  await expect(app.getText(/The tag is not in the controller/)).toBeVisible();
  await inspectScreen(page, 'faults-unmonitored');
  await app.pressButtons('Close');

  controller.line.memory.setValue('Fault_Bits[0]', true);
  await expect(app.getButton(/^=L3 guard.*Active/)).toBeVisible();
  controller.line.memory.setValue('Fault_Bits[0]', false);
  controller.line.memory.setValue('Motor[1].Tripped', true);
  lineClock.elapsedMs = 6400;
  await expect(app.getButton(/^=L3 guard.*Cleared unseen/)).toBeVisible();
  await app.getButton('Acknowledge Capper motor tripped').click();
  await expect(app.getByRole('img', '3 faults, 2 not acknowledged')).toBeVisible();
  await inspectScreen(page, 'faults-live');
  const pageTexts = await capturePrintedReport(page, 'faults', () =>
    app.pressButtons('Print faults', 'Print'),
  );
  for (const text of ['1 of 5 faults not monitored', 'High: 81.4 ≥ 80', 'Cleared, not acknowledged'])
    expect(pageTexts[0]?.replaceAll('\n', ' ')).toContain(text);

  await app.pressButtons('Acknowledge all', 'Filter history');
  await app.getField('Search text or tag').fill('GUARD');
  await app.selectSegment('Controller');
  await inspectScreen(page, 'faults-filter');
  await app.pressButtons('Show 1 fault');
  const { buffer } = await app.captureSharedFile(() => app.pressButtons('Export history', 'CSV'));
  const [, ...rows] = buffer.toString().trim().split('\r\n');
  expect(rows).toEqual([expect.stringMatching(/'=L3 guard door.*Cleared, acknowledged.*Controller/)]);

  await controller.setFault('refuse');
  await expect(app.getButton(/^Capper motor tripped.*Not monitored/)).toBeVisible();
  await inspectScreen(page, 'faults-stale');
  await controller.setFault('none');
  await page.reload();
  await app.connect();
  await expect(app.getText('1 of 5 faults not monitored')).toBeVisible();
  await expect(app.getByRole('img', '2 faults, 0 not acknowledged')).toBeVisible();
});

test('the Fault List searches, copies, deletes, restores and prints definitions', async ({ app, page }) => {
  const alarmDefinitions = [
    createAlarmDefinition('Tank_Level', {
      text: 'Tank level',
      kind: 'analog',
      ll: 5,
      l: 10,
      h: 80,
      hh: 90.5,
      deadband: 2,
      severity: 'warning',
    }),
    ...Array.from({ length: 60 }, (_, index) =>
      createAlarmDefinition(`Fault_Bits[${index}]`, { text: `Drive ${index} overload` }),
    ),
  ];
  await app.openProject('/project/faults', { collections: { alarmDefinitions } });
  await expect(app.getText('61 faults')).toBeVisible();
  await inspectScreen(page, 'fault-list');
  await app.getField('Search text or tag').fill('drive 59');
  await app.pressButtons(/^Drive 59 overload/);
  await app.getField('Fault text').fill('Drive 59 overheated');
  await app.pressButtons('Save as copy', /^Drive 59 overload/, 'Delete fault');
  await expect(app.getButton(/^Drive 59/)).toHaveCount(1);
  await app.pressButtons('Undo');
  await expect(app.getButton(/^Drive 59/)).toHaveCount(2);
  const pageTexts = await capturePrintedReport(page, 'fault-list', () =>
    app.pressButtons('Print fault list', 'Print'),
  );
  expect(pageTexts[0]).toContain('Tank level Tank_Level Warning Analog 5 10 80 90.5 2');
  expect(pageTexts.join()).toContain('Drive 59 overheated');
});
