import { DEFAULT_PORT } from '@ferrule/mobile/src/domain/project/types';
import { parseArgs } from 'node:util';

import { getErrorMessage } from '@ferrule/mobile/src/domain/common/format';

import { LOOPBACK_HOST } from '../bridge/listenOnLoopback';
import { parseIntegerOption } from '../cli/parseIntegerOption';
import { startSimController } from './SimController';

/** Keeps every symbol instance ID within 16 bits. */
const MAX_TAG_COUNT = 50_000;

async function runSimController(): Promise<void> {
  const { values } = parseArgs({
    options: {
      port: { type: 'string', default: String(DEFAULT_PORT) },
      'tag-count': { type: 'string', default: '0' },
      'latency-ms': { type: 'string', default: '0' },
    },
  });
  const controller = await startSimController({
    port: parseIntegerOption('port', values.port, 0, 65_535),
    tagCount: parseIntegerOption('tag-count', values['tag-count'], 0, MAX_TAG_COUNT),
    latencyMs: parseIntegerOption('latency-ms', values['latency-ms'], 0, 60_000),
  });
  console.log(`SimController is listening on ${LOOPBACK_HOST}:${controller.port}`);
}

runSimController().catch((error: unknown) => {
  console.error(getErrorMessage(error));
  process.exitCode = 1;
});
