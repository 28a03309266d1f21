import { createServer } from 'node:http';
import { setTimeout as delay } from 'node:timers/promises';
import { parseArgs } from 'node:util';

import { getErrorMessage } from '@ferrule/mobile/src/domain/common/format';
import { DEFAULT_PORT } from '@ferrule/mobile/src/domain/project/types';

import { attachBridge } from '../bridge/attachBridge';
import { listenOnLoopback, LOOPBACK_HOST } from '../bridge/listenOnLoopback';
import { startSimController } from '../SimController/SimController';
import { TEST_LICENCE_CODE } from '../testLicence';
import { spawnExpo } from './spawnExpo';

async function waitUntilReachable(url: string): Promise<void> {
  while (!(await fetch(url).catch(() => undefined))) await delay(250);
}

async function startDevelopment(): Promise<void> {
  const { values } = parseArgs({
    options: {
      port: { type: 'string', default: '8081' },
      'controller-port': { type: 'string', default: String(DEFAULT_PORT) },
      'allow-host': { type: 'string', multiple: true },
    },
  });
  const controller = await startSimController({ port: Number(values['controller-port']) });
  const allowedOrigins = ['localhost', LOOPBACK_HOST].map((host) => `http://${host}:${values.port}`);
  const bridgeServer = createServer((_request, response) => response.writeHead(404).end());
  const bridgePort = await listenOnLoopback(bridgeServer);
  attachBridge(bridgeServer, { allowedOrigins, allowedHosts: values['allow-host'] });

  const expoProcess = spawnExpo('dev', ['start', '--web', '--localhost', '--port', values.port], {
    EXPO_PUBLIC_BRIDGE_URL: `ws://${LOOPBACK_HOST}:${bridgePort}`,
    // Without this, the Expo CLI downloads and launches a standalone DevTools shell.
    EXPO_UNSTABLE_HEADLESS: '1',
    BROWSER: process.env.BROWSER ?? 'none',
  });
  expoProcess.on('exit', () => process.exit());
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const)
    process.on(signal, () => expoProcess.kill(signal));

  await waitUntilReachable(`${allowedOrigins[0]}/status`);
  console.log(`
  Ferrule       ${allowedOrigins[0]}
  Controller    ${LOOPBACK_HOST}, port ${controller.port}, slot 0
  Test licence  ${TEST_LICENCE_CODE}

  Ctrl-C stops the app, the bridge and the controller.
`);
}

startDevelopment().catch((error: unknown) => {
  console.error(getErrorMessage(error));
  process.exit(1);
});
