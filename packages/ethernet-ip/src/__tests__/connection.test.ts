import { createServer, type Socket } from 'node:net';

import { listenOnLoopback } from '@ferrule/dev/bridge/listenOnLoopback';
import { nodeSocketFactory } from '@ferrule/dev/services/nodeSocketFactory';
import {
  SIMULATOR_IDENTITY,
  SIMULATOR_NETWORK_STATUS,
} from '@ferrule/mobile/src/controller/simulator/BottlingLine';

import { DeviceProber } from '../DeviceProber';
import {
  connectToController,
  createTestClient,
  listScalarPaths,
  recordRequests,
  SEND_UNIT_DATA,
  Service,
  startController,
  waitUntil,
} from './testHarness';

const prober = new DeviceProber(nodeSocketFactory);
const SCALAR_PATHS = listScalarPaths(1000);
const SCALAR_VALUES = SCALAR_PATHS.map((_, index) => index);

describe('Forward Open', () => {
  it.each([
    ['lacks Large Forward Open', { supportsLargeForwardOpen: false }, 504],
    ['offers a smaller size', { maxConnectionSize: 500 }, 500],
    ['does both', { supportsLargeForwardOpen: false, maxConnectionSize: 244 }, 244],
  ])('budgets packets and keeps one socket if the controller %s', async (_, options, expectedSize) => {
    const { controller, readValues } = await connectToController({ tagCount: 1000, ...options });
    const sizes: number[] = [];
    controller.setOptions({
      onFrame: ({ request, reply }) => void sizes.push(request.length - 44, reply.length - 44),
    });
    expect(await readValues(SCALAR_PATHS)).toEqual(SCALAR_VALUES);
    expect(Math.max(...sizes)).toBeLessThanOrEqual(expectedSize);
    expect(Math.max(...sizes)).toBeGreaterThan(expectedSize * 0.9);
    expect(controller.getAcceptedSocketCount()).toBe(1);
  });

  it('retries a duplicate connection with a new triad', async () => {
    const triads: string[] = [];
    await connectToController({
      onRequest({ service, data }) {
        if (service === Service.largeForwardOpen && triads.push(data.toString('hex', 10, 18)) < 3)
          return { status: 0x01, extendedStatus: [0x0100] };
      },
    });
    expect(new Set(triads).size).toBe(3);
  });

  it('reports a controller without free connections as refused', async () => {
    await expect(connectToController({ maxConnectionCount: 0 })).rejects.toMatchObject({
      kind: 'refused',
      details: { statusCode: '0x01/0x0113' },
    });
  });

  it.each([
    ['an empty slot behind an Ethernet module', 1, 0],
    ['the slot of the Ethernet module', 1, 1],
    ['an empty slot behind the port of the CPU', undefined, 0],
  ])('names %s in the error, and finds the CPU', async (_, ethernetModuleSlot, slot) => {
    const controller = await startController({ cpuSlot: 3, ethernetModuleSlot });
    const { connect, endpoint } = createTestClient(controller, { slot });
    await expect(connect()).rejects.toMatchObject({
      message: expect.stringContaining(`slot ${slot}`),
      details: { cause: 'route' },
    });
    expect(await prober.findControllerSlots(endpoint)).toMatchObject([
      { slot: 3, identity: { serial: SIMULATOR_IDENTITY.serial } },
    ]);
    await createTestClient(controller, { slot: 3 }).connect();
  });
});

describe('connection lifetime', () => {
  it('distinguishes a refusal from a timeout', async () => {
    const controller = await startController();
    await controller.setFault('timeout');
    await expect(createTestClient(controller, { timeoutMs: 50 }).connect()).rejects.toMatchObject({
      kind: 'timeout',
    });
    await controller.setFault('refuse');
    await expect(createTestClient(controller).connect()).rejects.toMatchObject({ kind: 'refused' });
  });

  it.each<[string, (socket: Socket) => unknown]>([
    [
      'replies and closes',
      (socket) => socket.once('data', () => socket.end('HTTP/1.1 400 Bad Request\r\n\r\n')),
    ],
    ['sends a short greeting', (socket) => socket.resume().write('SSH-2.0\r\n')],
  ])('reports a server of another protocol that %s as a protocol error', async (_, handleSocket) => {
    const server = createServer((socket) => handleSocket(socket.on('error', () => undefined))).unref();
    const port = await listenOnLoopback(server);
    await expect(createTestClient({ port }).connect()).rejects.toMatchObject({
      kind: 'protocol',
      message: `127.0.0.1:${port} does not speak EtherNet/IP`,
    });
    server.close();
  });

  it('is not connected until a connected request succeeds', async () => {
    const controller = await startController({
      onRequest: ({ context }) => (context.isConnected ? { status: 0x10 } : undefined),
    });
    await expect(createTestClient(controller).connect()).rejects.toMatchObject({
      details: { statusCode: '0x10' },
    });
    await waitUntil(() => controller.getSocketCount() === 0);
  });

  it('aborts a pending connect', async () => {
    const controller = await startController();
    await controller.setFault('timeout');
    const { client, connect } = createTestClient(controller);
    const rejection = expect(connect()).rejects.toMatchObject({ kind: 'refused' });
    await waitUntil(() => controller.getSocketCount() === 1);
    await client.disconnect();
    await rejection;
    await waitUntil(() => controller.getSocketCount() === 0);
  });

  it('closes with Forward Close and without a connectionLost event', async () => {
    const { client, controller, listener } = await connectToController();
    const requests = recordRequests(controller);
    await client.disconnect();
    await waitUntil(() => controller.getSocketCount() === 0);
    expect(requests).toMatchObject([{ service: 0x4e, path: { classId: 0x06 } }]);
    expect(listener.onConnectionLost).not.toHaveBeenCalled();
  });

  it('reports a dropped socket once, and connects again on request', async () => {
    const { controller, listener, connect, readValues } = await connectToController();
    controller.dropConnections();
    await expect(readValues(['Batch_Target'])).rejects.toMatchObject({ kind: 'refused' });
    expect(listener.onConnectionLost).toHaveBeenCalledTimes(1);
    expect(controller.getAcceptedSocketCount()).toBe(1);
    await connect();
    expect(await readValues(['Batch_Target'])).toEqual([24000]);
  });

  it('keeps an idle connection alive, and reports its loss when the keep-alive times out', async () => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
    const { client, controller, listener } = await connectToController({ idleTimeoutMs: 600_000 });
    const requests = recordRequests(controller);
    jest.advanceTimersByTime(10_000);
    await waitUntil(() => requests.length > 0);
    expect(requests).toMatchObject([{ path: { classId: 0x01 }, context: { isConnected: true } }]);
    await client.ping();
    await controller.setFault('timeout');
    await jest.advanceTimersByTimeAsync(45_000);
    expect(listener.onConnectionLost.mock.calls).toMatchObject([[{ kind: 'timeout' }]]);
  });
});

describe('request scheduling', () => {
  it('keeps one request in flight per connection', async () => {
    const { client } = await connectToController({
      tagCount: 20,
      latencyMs: 2,
      dropsOverlappingRequests: true,
    });
    const results = await Promise.all(listScalarPaths(20).map((path) => client.readTag(path)));
    expect(results.map(({ value }) => value)).toEqual(SCALAR_VALUES.slice(0, 20));
  });

  it('discards a late reply', async () => {
    const { controller, endpoint, readValues } = await connectToController({ tagCount: 3 });
    let lateReply: Buffer | undefined;
    controller.setOptions({
      onFrame({ reply }) {
        if (lateReply) return { reply: Buffer.concat([lateReply, reply]) };
        lateReply = reply;
        return { reply: null };
      },
    });
    endpoint.timeoutMs = 20;
    await expect(readValues(['Tag_1'])).rejects.toMatchObject({ kind: 'timeout' });
    endpoint.timeoutMs = 30_000;
    expect(await readValues(['Tag_2'])).toEqual([2]);
  });

  it('fails the queued packets of a cycle with the first timeout', async () => {
    const { client, controller, endpoint, readValues } = await connectToController({
      tagCount: 1000,
      supportsLargeForwardOpen: false,
    });
    let frameCount = 0;
    controller.setOptions({ onFrame: () => ((frameCount += 1) === 1 ? { reply: null } : undefined) });
    endpoint.timeoutMs = 20;
    await expect(readValues(SCALAR_PATHS)).rejects.toMatchObject({ kind: 'timeout' });
    endpoint.timeoutMs = 30_000;
    await client.ping();
    expect(frameCount).toBe(2);
  });

  it('serves a read and a write between the pages of a listing', async () => {
    const { client, readValues, writeValue } = await connectToController({
      tagCount: 1000,
      supportsLargeForwardOpen: false,
    });
    let listedCount = 0;
    const listing = client.listTags((page) => (listedCount += page.length));
    await writeValue('Tag_999', 5);
    expect(await readValues(['Tag_999'])).toEqual([5]);
    expect(listedCount).toBeLessThan(100);
    expect(await listing).toHaveLength(listedCount);
  });

  it('does not delay a poll cycle for a structure whose symbol is not listed yet', async () => {
    const controller = await startController();
    const { connect, readValues } = createTestClient(controller, { typeLookupTimeoutMs: 0 });
    await connect();
    controller.setLatency(10);
    const paths = ['Batch_Target', 'Fill_Timer'];
    let values = await readValues(paths);
    expect(values).toEqual([24000, { error: 'The data type is still loading' }]);
    await waitUntil(
      () => !('error' in (values[1] as object)),
      async () => (values = await readValues(paths)),
    );
    expect(values).toMatchObject([24000, { PRE: 1500 }]);
  });
});

describe('connection pool', () => {
  it('opens three sockets only for a cycle of several packets, and keeps them', async () => {
    const { controller, readValues } = await connectToController({ tagCount: 1000 });
    await readValues(SCALAR_PATHS.slice(0, 200));
    await readValues(SCALAR_PATHS.slice(0, 200));
    expect(controller.getAcceptedSocketCount()).toBe(1);
    await waitUntil(
      () => controller.getConnectionCount() === 3,
      () => readValues(SCALAR_PATHS),
    );
    for (const paths of [['Tag_0'], SCALAR_PATHS, [...SCALAR_PATHS]])
      expect(await readValues(paths)).toEqual(SCALAR_VALUES.slice(0, paths.length));
    expect([controller.getAcceptedSocketCount(), controller.getSocketCount()]).toEqual([3, 3]);
  });

  it.each([{ maxConnectionCount: 2 }, { maxSocketCount: 1 }])(
    'returns to one socket with %j',
    async (options) => {
      const { controller, listener, readValues } = await connectToController({ tagCount: 1000, ...options });
      for (let cycleCount = 0; cycleCount < 5; cycleCount += 1)
        expect(await readValues([...SCALAR_PATHS])).toEqual(SCALAR_VALUES);
      await waitUntil(() => controller.getSocketCount() === 1);
      expect(controller.getAcceptedSocketCount()).toBeLessThanOrEqual(3);
      expect(listener.onConnectionLost).not.toHaveBeenCalled();
    },
  );

  it('returns to one socket and repeats the read when the controller is out of resources', async () => {
    const { controller, readValues } = await connectToController({ tagCount: 1000 });
    await waitUntil(
      () => controller.getConnectionCount() === 3,
      () => readValues(SCALAR_PATHS),
    );
    let refusalCount = 0;
    controller.setOptions({
      onRequest: ({ service }) => (service === 0x0a && refusalCount++ < 1 ? { status: 0x02 } : undefined),
    });
    expect(await readValues(SCALAR_PATHS)).toEqual(SCALAR_VALUES);
    await waitUntil(() => controller.getSocketCount() === 1);
  });
});

describe('a frame that the device rejects', () => {
  function rejectListing({ command, request, reply }: { command: number; request: Buffer; reply: Buffer }) {
    if (command !== SEND_UNIT_DATA || request[46] !== Service.listSymbols) return undefined;
    const header = Buffer.from(reply.subarray(0, 24));
    header.writeUInt16LE(0, 2);
    header.writeUInt32LE(0x08, 8);
    return { reply: header };
  }

  it('fails only its own query, which is not sent again', async () => {
    const { client, controller, listener, readValues } = await connectToController({
      onFrame: rejectListing,
    });
    for (let attemptCount = 0; attemptCount < 3; attemptCount += 1) {
      const rejection = expect(client.listTags()).rejects.toMatchObject({ details: { statusCode: '0x08' } });
      expect(await readValues(['Batch_Target'])).toEqual([24000]);
      await rejection;
    }
    expect(controller.getAcceptedSocketCount()).toBe(2);
    expect(listener.onConnectionLost).not.toHaveBeenCalled();
  });

  it('ends the connection if another controller answers the new session', async () => {
    const { client, controller, listener, readValues } = await connectToController({
      onFrame: rejectListing,
    });
    controller.setSerial('1234');
    await expect(client.listTags()).rejects.toThrow();
    await expect(readValues(['Batch_Target'])).rejects.toThrow('Another device');
    expect(listener.onConnectionLost).toHaveBeenCalledTimes(1);
  });
});

describe('status objects', () => {
  it('takes the mode from the CPU behind an Ethernet module', async () => {
    const { client, controller } = await connectToController({ ethernetModuleSlot: 1 });
    expect(await client.getIdentity()).toEqual(SIMULATOR_IDENTITY);
    controller.setIdentity({ mode: 'program', keySwitch: 'program', faultBits: ['minorRecoverable'] });
    expect(await client.getIdentity()).toMatchObject({
      mode: 'program',
      keySwitch: 'program',
      faultBits: ['minorRecoverable'],
    });
    controller.setIdentity({ faultBits: ['majorRecoverable'] });
    expect(await client.getIdentity()).toMatchObject({ mode: 'fault' });
  });

  it.each(['logix', 'micro800'] as const)('reads UTC from a %s in the zone UTC+3', async (profile) => {
    const { client, controller } = await connectToController({
      profile,
      utcOffsetMinutes: 180,
      getTimeMs: () => Date.UTC(2026, 0, 1, 17),
    });
    expect(await client.readClock()).toBe(controller.line.getClockMs());
  });

  it('reads the network objects with and without a connection', async () => {
    const { client, endpoint } = await connectToController();
    expect(await client.readNetworkStatus()).toMatchObject(SIMULATOR_NETWORK_STATUS);
    expect(await prober.readNetworkStatus(endpoint)).toMatchObject(SIMULATOR_NETWORK_STATUS);
    expect(await prober.pingDevice(endpoint)).toMatchObject({
      identity: { serial: SIMULATOR_IDENTITY.serial },
    });
  });

  it('gives identity and diagnostics for a device without tags', async () => {
    const { client, controller, readValues } = await connectToController({ profile: 'adapter' });
    expect(await client.getIdentity()).toMatchObject({
      family: 'generic',
      productName: '1734-AENT/B Ethernet Adapter',
    });
    expect(await client.readNetworkStatus()).toMatchObject(SIMULATOR_NETWORK_STATUS);
    expect(await client.listTags()).toEqual([]);
    expect(await readValues(['A'])).toEqual([{ error: 'This device has no tags to browse' }]);
    expect(controller.getConnectionCount()).toBe(0);
  });
});
