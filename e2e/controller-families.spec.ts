import { LOOPBACK_HOST } from '@ferrule/dev/bridge/listenOnLoopback';
import { startOmronServer } from '@ferrule/dev/SimController/omron/OmronDevice';
import { startPcccServer } from '@ferrule/dev/SimController/pccc/PcccDevice';
import { startSimController } from '@ferrule/dev/SimController/SimController';

import { expect, test as baseTest } from './support/fixtures';
import { inspectScreen } from './support/inspectScreen';

interface TestServer {
  port: number;
  close(): Promise<void>;
}

const test = baseTest.extend<{ connectToServer: (server: TestServer) => Promise<void> }>({
  connectToServer: async ({ app }, provide) => {
    let connectedServer: TestServer | undefined;
    await provide(async (server) => {
      connectedServer = server;
      await app.openProject('/live', { fields: { controllerIp: LOOPBACK_HOST, port: server.port } });
      await app.connect();
    });
    await connectedServer?.close();
  },
});

test('the Tag Browser lists, reads and writes the data files of a MicroLogix', async ({
  app,
  page,
  connectToServer,
}) => {
  const { server, device } = await startPcccServer();
  device.getFileBytes(4).writeInt16LE(250, 4);
  device.getFileBytes(7).writeInt16LE(1000, 400);
  await connectToServer(server);
  await expect(app.getButton(/^N7 INT\[256\]/)).toBeVisible();
  await inspectScreen(page, 'data-files');

  await app.getField('Search tags').fill('T4');
  await app.pressButtons(/^T4 TIMER/, /^T4:0 TIMER/);
  await expect(app.getButton(/^ACC INT 250/)).toBeVisible();

  await app.getField('Search tags').fill('N7:200');
  await expect(app.getButton(/^N7:200 INT 1000/)).toBeVisible();
  await app.pressButtons('Bits of N7:200', /^\/1 BOOL/, 'Write…');
  await app.selectSegment('On');
  await app.pressButtons('Write');
  await expect(app.getText(/^Read back: /)).toBeVisible();
  expect(device.getFileBytes(7).readInt16LE(400)).toBe(1002);
  expect(device.receivedWrites).toHaveLength(1);
});

test('the Tag Browser lists, reads and writes the variables of an Omron NJ', async ({
  app,
  page,
  connectToServer,
}) => {
  const { server, device } = await startOmronServer();
  device.memory.setValue('Axes[0].Position', 12.25);
  await connectToServer(server);
  await app.pressButtons(/^Axes AxisData/, /^\[1\] AxisData/);
  await expect(app.getButton(/^Position LREAL 12.25/)).toBeVisible();
  await inspectScreen(page, 'omron-variables');

  await app.pressButtons(/^Label STRING/, 'Write…');
  await app.getField('New value').fill('主軸');
  await app.pressButtons('Write');
  await expect(app.getText(/^Read back: .*主軸/)).toBeVisible();
  expect(device.memory.readValue('Axes[0].Label').value).toBe('主軸');

  device.memory.setValue('Axes[2].Home.Y', 7.5);
  await app.pressButtons('Done');
  await app.getField('Search tags').fill('home y');
  await expect(app.getButton('Axes[3].Home.Y REAL 7.5')).toBeVisible();
});

test('the Tag Browser says that a generic device has no tags', async ({ app, page, connectToServer }) => {
  await connectToServer(await startSimController({ profile: 'adapter' }));
  await expect(app.getText('This device has no tags to browse')).toBeVisible();
  await inspectScreen(page, 'generic-device');
});
