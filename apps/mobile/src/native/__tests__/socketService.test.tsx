import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

import type { SocketService } from '../../services';

// These tests run the library's JavaScript. The stand-in replaces its native module, whose events they restate.
const nativeModule = {
  connect: jest.fn(),
  write: jest.fn(),
  setNoDelay: jest.fn(),
  end: jest.fn(),
  destroy: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
NativeModules.TcpSockets = nativeModule;
const { socketService } = jest.requireActual<{ socketService: SocketService }>('../socketService');

const HOST = '127.0.0.1';

beforeEach(() => jest.clearAllMocks());

/** Sends a native event to the latest socket. */
function emitEvent(name: string, fields: object = {}): void {
  DeviceEventEmitter.emit(name, { id: nativeModule.connect.mock.lastCall[0], connection: {}, ...fields });
}

function openSocket(preferWifi = false) {
  const handlers = { onConnect: jest.fn(), onData: jest.fn(), onClose: jest.fn() };
  const options = { host: HOST, port: 44818, connectTimeoutMs: 500, preferWifi };
  return { ...handlers, socket: socketService.openSocket(options, handlers) };
}

function listRequestedInterfaces(): unknown[] {
  return nativeModule.connect.mock.calls.map(([, , , options]) => options.interface);
}

test('connects with a timeout of whole seconds, disables Nagle and passes bytes unchanged', () => {
  const { socket, onConnect, onData } = openSocket();
  expect(nativeModule.connect.mock.lastCall).toMatchObject([
    expect.any(Number),
    HOST,
    44818,
    { connectTimeout: 1000 },
  ]);
  emitEvent('connect');
  expect(onConnect).toHaveBeenCalledTimes(1);
  expect(nativeModule.setNoDelay).toHaveBeenCalledWith(expect.any(Number), true);
  socket.write(Uint8Array.of(1, 0, 0xff, 0x80, 2).subarray(1, 4));
  emitEvent('data', { data: 'AP+A' });
  expect(nativeModule.write.mock.calls.map(([, data]) => data)).toEqual(['AP+A']);
  expect(onData.mock.calls).toEqual([[Uint8Array.of(0, 0xff, 0x80)]]);
});

test('a refused connection is reported once, with its cause', () => {
  const { onConnect, onClose } = openSocket();
  emitEvent('error', { error: 'Connection refused' });
  emitEvent('close', { hadError: true });
  expect(onClose.mock.calls).toEqual([[new Error('Connection refused')]]);
  expect(onConnect).not.toHaveBeenCalled();
});

// On Android, a write to a socket that the native module has removed throws outside JavaScript and ends the app.
test.each(['end', 'error', 'close'])(
  'after the event %s, the loss is reported once and nothing is written',
  (name) => {
    const { socket, onClose } = openSocket();
    for (const eventName of ['connect', name, 'close']) emitEvent(eventName);
    socket.write(Uint8Array.of(1));
    expect(onClose).toHaveBeenCalledTimes(1);
    expect(nativeModule.write).not.toHaveBeenCalled();
  },
);

test('a socket that was closed while connecting is destroyed when it connects, and calls no handler', () => {
  const { socket, ...handlers } = openSocket();
  socket.write(Uint8Array.of(1));
  socket.close();
  for (const name of ['connect', 'data', 'close']) emitEvent(name, { data: 'AA==' });
  socket.close();
  expect(nativeModule.destroy).toHaveBeenCalledTimes(1);
  for (const mock of [nativeModule.write, ...Object.values(handlers)]) expect(mock).not.toHaveBeenCalled();
});

if (Platform.OS === 'android') {
  test('without Wi-Fi, the default route is used', () => {
    const { socket, onConnect, onClose } = openSocket(true);
    emitEvent('error', { error: 'Interface wifi unreachable' });
    emitEvent('connect');
    socket.write(Uint8Array.of(1));
    expect(listRequestedInterfaces()).toEqual(['wifi', undefined]);
    expect([onConnect.mock.calls, onClose.mock.calls]).toEqual([[[]], []]);
    expect(nativeModule.write.mock.lastCall[0]).toBe(nativeModule.connect.mock.lastCall[0]);
  });

  test('a long outage renews the Wi-Fi binding every two minutes', () => {
    jest.useFakeTimers();
    openSocket(true);
    emitEvent('connect');
    for (let attemptCount = 0; attemptCount < 31; attemptCount += 1) openSocket(true);
    jest.advanceTimersByTime(120_000);
    openSocket(true);
    expect(listRequestedInterfaces().slice(-3)).toEqual(['wifi', undefined, 'wifi']);
  });
} else {
  test('no interface is requested', () => {
    openSocket(true);
    expect(listRequestedInterfaces()).toEqual([undefined]);
  });
}
