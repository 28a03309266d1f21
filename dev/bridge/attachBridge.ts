import type { Server } from 'node:http';
import net from 'node:net';

import { WebSocketServer, type WebSocket } from 'ws';

const CLOSE_NORMAL = 1000;
const CLOSE_POLICY_VIOLATION = 1008;
/** The WebSocket protocol limits a close reason to 123 bytes. */
const MAX_REASON_LENGTH = 120;

export interface BridgeOptions {
  /** The origins of the pages that may use the bridge. */
  allowedOrigins: readonly string[];
  /** Hosts that may be reached in addition to loopback. */
  allowedHosts?: readonly string[];
}

export function isHostAllowed(host: string, allowedHosts: readonly string[]): boolean {
  return (net.isIPv4(host) && host.startsWith('127.')) || allowedHosts.includes(host);
}

function relayTcpStream(webSocket: WebSocket, host: string, port: number): void {
  const socket = net.connect({ host, port, noDelay: true }, () => webSocket.send('connected'));
  socket.on('data', (chunk) => webSocket.send(chunk));
  socket.on('error', (error) => webSocket.close(CLOSE_NORMAL, error.message.slice(0, MAX_REASON_LENGTH)));
  socket.on('close', () => webSocket.close(CLOSE_NORMAL));
  webSocket.on('message', (chunk: Buffer) => socket.write(chunk));
  webSocket.on('close', () => (socket.connecting ? socket.destroy() : socket.destroySoon()));
}

/** Relays each WebSocket at `/tcp?host=…&port=…` on `server` to one TCP connection. */
export function attachBridge(
  server: Server,
  { allowedOrigins, allowedHosts = [] }: BridgeOptions,
): WebSocketServer {
  const bridge = new WebSocketServer({
    server,
    path: '/tcp',
    verifyClient: ({ origin }: { origin: string }) => allowedOrigins.includes(origin),
  });
  return bridge.on('connection', (webSocket, request) => {
    const parameters = new URLSearchParams(request.url?.split('?')[1]);
    const host = parameters.get('host') ?? '';
    const port = Number(parameters.get('port'));
    webSocket.on('error', () => webSocket.terminate());
    if (!Number.isInteger(port) || port < 1 || port > 65535)
      webSocket.close(CLOSE_POLICY_VIOLATION, 'port must be from 1 to 65535');
    else if (isHostAllowed(host, allowedHosts)) relayTcpStream(webSocket, host, port);
    else
      webSocket.close(
        CLOSE_POLICY_VIOLATION,
        'The development bridge reaches this host only with --allow-host',
      );
  });
}
