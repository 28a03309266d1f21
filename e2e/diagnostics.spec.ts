import { SIMULATOR_NETWORK_STATUS } from '@ferrule/mobile/src/controller/simulator/BottlingLine';

import type { AppDriver } from './support/AppDriver';
import { capturePrintedReport } from './support/capturePrintedReport';
import { expect, test } from './support/fixtures';
import { inspectScreen } from './support/inspectScreen';

async function expectItems(app: AppDriver, expectedTexts: Record<string, string | RegExp>): Promise<void> {
  for (const [label, text] of Object.entries(expectedTexts))
    await expect(app.getByRole('group', label)).toContainText(text);
}

test('diagnostics show the status of a controller and report its faults', async ({
  app,
  page,
  controller,
}) => {
  await app.openProject('/live/diagnostics', {
    fields: { controllerIp: '127.0.0.1', port: controller.port },
  });
  await expect(app.getText('No diagnostics yet')).toBeVisible();
  await inspectScreen(page, 'diagnostics-offline');
  await app.connect();
  await expectItems(app, {
    Status: 'Run',
    'Product name': 'Ferrule Simulator',
    Revision: '33.011',
    Serial: '00C0FFEE',
    'Key switch': 'Remote',
    'Fault bits': 'None',
    'Clock drift': /\+2\.\d s/,
    Uptime: 'not reported',
    'Connected for': /\d s/,
    'Latency, mean': /max .* ms · last 20 reads/,
    Subnet: '255.255.255.0',
    MAC: '02:00:00:C0:FF:EE',
    Speed: '100 Mbit/s',
    Duplex: 'Full',
  });
  await expect(app.getText(/rising/)).toHaveCount(0);
  await app.pressButtons('Uptime tag');
  await app.getButton(/^Batch_Name/).hover();
  await app.getSheet().getByLabel('Search or type a path').fill('Uptime');
  await app.pressButtons(/^Uptime_Seconds/);
  await expectItems(app, { Uptime: '3 d 04 h' });
  await inspectScreen(page, 'diagnostics');

  controller.setIdentity({ mode: 'fault', faultBits: ['majorRecoverable'] });
  const ports = SIMULATOR_NETWORK_STATUS.ports.map((port) => ({
    ...port,
    isFullDuplex: false,
    errorCounters: { ...port.errorCounters, fcsErrors: 9 },
  }));
  controller.setOptions({ networkStatus: { ...SIMULATOR_NETWORK_STATUS, ports } });
  await expectItems(app, { Status: 'Fault', 'Fault bits': 'Major recoverable', 'FCS errors': 'rising: +7' });
  await expect(app.getText('Port 1 runs at half duplex')).toBeVisible();
  await expect(app.getText('Errors are rising on port 1')).toBeVisible();
  await inspectScreen(page, 'diagnostics-faults');
  const pages = await capturePrintedReport(page, 'diagnostics', () =>
    app.pressButtons('Print diagnostics', 'Print'),
  );
  expect(pages[0]).toContain('Port 1 runs at half duplex');
  expect(pages[1]).toContain('FCS errors 9 rising: +7');

  await controller.setFault('refuse');
  await expect(app.getText(/^stale · /)).toBeVisible();
  await inspectScreen(page, 'diagnostics-stale');
});

test('a ping needs no connection and reports replies, losses and the identity', async ({
  app,
  page,
  controller,
}) => {
  await app.openProject('/live/diagnostics', {
    fields: { controllerIp: '127.0.0.1', port: controller.port },
  });
  await app.pressButtons('Ping a device');
  await expect(app.getSheet()).toContainText('not an ICMP ping');
  await app.pressButtons('Ping');
  await expectItems(app, {
    Replies: '4 of 4',
    Lost: '0 (0 %)',
    'Round trip, mean': /\d ms/,
    Serial: '00C0FFEE',
  });
  await inspectScreen(page, 'ping');
  await expect.poll(() => controller.getSocketCount()).toBe(0);

  await controller.setFault('refuse');
  await app.pressButtons('Ping');
  await expectItems(app, { Replies: '0 of 4', Lost: /4 \(100 %\)refused/ });
  await app.getField('IP address').fill('');
  await app.pressButtons('Ping');
  await expect(app.getText('Enter an IP address such as 192.168.1.10.')).toBeVisible();
  await app.getSheet().getByRole('button', { name: 'Close', exact: true }).click();
  const pages = await capturePrintedReport(page, 'ping', () =>
    app.pressButtons('Print diagnostics', 'Print'),
  );
  expect(pages[0]).toContain('Ping of 127.0.0.1');
});

test('the simulator reports its own uptime, and its ping sends nothing', async ({ app, controller }) => {
  await app.openProject('/live/diagnostics', { fields: { useSimulator: true, port: controller.port } });
  await app.connect();
  await expectItems(app, { Uptime: '3 d 04 h', 'Clock drift': '+2.4 s', 'Latency, mean': 'max 14 ms' });
  await app.pressButtons('Ping a device');
  await app.getField('IP address').fill('127.0.0.1');
  await app.pressButtons('Ping');
  await expectItems(app, { Replies: '0 of 4', Lost: 'The simulated network has no device at 127.0.0.1' });
  await expect(app.getText('Simulated')).toBeVisible();
  expect(controller.getAcceptedSocketCount()).toBe(0);
});
