import net from 'node:net';

import { Controller } from 'st-ethernet-ip';

import { LOOPBACK_HOST } from '../../bridge/listenOnLoopback';
import { startSimController, type SimController } from '../SimController';

describe('SimController with the st-ethernet-ip client', () => {
  let controller: SimController;
  let client: Controller;

  beforeAll(async () => {
    controller = await startSimController({ tagCount: 300, getTimeMs: () => 0, idleTimeoutMs: 600_000 });
    // The client has no port setting.
    const connectSocket: (options: net.TcpSocketConnectOpts, listener?: () => void) => net.Socket =
      net.Socket.prototype.connect;
    jest.spyOn(net.Socket.prototype, 'connect').mockImplementationOnce(function (
      this: net.Socket,
      _options,
      listener,
    ) {
      return connectSocket.call(this, { host: LOOPBACK_HOST, port: controller.port }, listener);
    });
    // The client never clears its request timers, which would keep the process alive.
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'], advanceTimers: true });
    client = new Controller();
    await client.connect(LOOPBACK_HOST);
  });

  afterAll(async () => {
    await client.disconnect();
    await controller.close();
    jest.useRealTimers();
    jest.restoreAllMocks();
  });

  it('lists controller and program tags across several pages', () => {
    expect(client.tagList.filter(({ name }) => name.startsWith('Tag_'))).toHaveLength(300);
    expect(client.tagList).toContainEqual(expect.objectContaining({ name: 'Step', program: 'Filler' }));
  });

  it.each([
    ['Tag_299', 299],
    ['Tank_Level', 75],
    ['Line_Running', true],
    ['Batch_Name', 'Lot 7/B'],
    ['Fill_Timer', expect.objectContaining({ PRE: 1500, ACC: 0, EN: true, TT: true, DN: false })],
    ['Filler_Motor', expect.objectContaining({ Running: true, Tripped: false, SpeedSetpoint: 42.5 })],
  ])('reads %s', async (path, expectedValue) => {
    const tag = client.newTag(path);
    await client.readTag(tag);
    expect(tag.value).toEqual(expectedValue);
  });

  it.each([
    ['Batch_Target', -7],
    ['Motor[2].SpeedSetpoint', 1.5],
    ['Recipe[8].3', true],
    ['Batch_Name', 'Lot 8'],
  ])('writes %s', async (path, value) => {
    const tag = client.newTag(path);
    await client.readTag(tag);
    tag.value = value;
    await client.writeTag(tag);
    expect(controller.line.memory.readValue(path).value).toBe(value);
  });
});
