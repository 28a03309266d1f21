import { once } from 'node:events';
import http from 'node:http';
import net from 'node:net';

import { WebSocket } from 'ws';

import { attachBridge, isHostAllowed } from '../attachBridge';
import { listenOnLoopback } from '../listenOnLoopback';

const PAGE_ORIGIN = 'http://localhost:8081';
const echoServer = net.createServer((socket) => socket.pipe(socket));
const bridgeServer = http.createServer();
let echoPort: number;
let bridgePort: number;

beforeAll(async () => {
  echoPort = await listenOnLoopback(echoServer);
  bridgePort = await listenOnLoopback(bridgeServer);
  attachBridge(bridgeServer, { allowedOrigins: [PAGE_ORIGIN] });
});
afterAll(() => Promise.all([once(echoServer.close(), 'close'), once(bridgeServer.close(), 'close')]));

function openWebSocket(host: string, origin?: string): WebSocket {
  return new WebSocket(`ws://127.0.0.1:${bridgePort}/tcp?host=${host}&port=${echoPort}`, { origin });
}

test('relays bytes to a loopback server and back', async () => {
  const webSocket = openWebSocket('127.0.0.1', PAGE_ORIGIN);
  expect(String((await once(webSocket, 'message'))[0])).toBe('connected');
  webSocket.send(Buffer.of(0, 255, 1));
  expect((await once(webSocket, 'message'))[0]).toEqual(Buffer.of(0, 255, 1));
  webSocket.close();
});

test.each(['http://localhost:8082', undefined])('rejects the origin %s', async (origin) => {
  await expect(once(openWebSocket('127.0.0.1', origin), 'open')).rejects.toThrow('401');
});

test('rejects a host name, even one that resolves to loopback', async () => {
  const [code, reason] = await once(openWebSocket('localhost', PAGE_ORIGIN), 'close');
  expect([code, String(reason)]).toEqual([1008, expect.stringContaining('--allow-host')]);
});

test.each([
  ['127.0.0.2', true],
  ['192.0.2.10', true],
  ['192.0.2.11', false],
  ['127.0.0.1.example.com', false],
  ['', false],
])('isHostAllowed(%j) is %s when 192.0.2.10 is allowed', (host, expected) => {
  expect(isHostAllowed(host, ['192.0.2.10'])).toBe(expected);
});
