import { createServer } from 'node:http';
import path from 'node:path';

import { attachBridge } from '@ferrule/dev/bridge/attachBridge';
import { listenOnLoopback, LOOPBACK_HOST } from '@ferrule/dev/bridge/listenOnLoopback';
import sirv from 'sirv';

/** Serves the web export and the bridge on one free loopback port. */
export async function startWebServer() {
  const server = createServer(
    sirv(path.resolve(__dirname, '../../dev/dist'), { single: true, dev: true, dotfiles: true }),
  );
  const origin = `http://${LOOPBACK_HOST}:${await listenOnLoopback(server)}`;
  const bridge = attachBridge(server, { allowedOrigins: [origin] });
  return {
    origin,
    close() {
      bridge.clients.forEach((client) => client.terminate());
      server.close().closeAllConnections();
    },
  };
}
