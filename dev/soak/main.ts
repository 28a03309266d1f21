import { createHash } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';

import { SIMULATOR_IDENTITY } from '@ferrule/mobile/src/controller/simulator/BottlingLine';

import { DiskFileStore } from '../services/DiskFileStore';
import { createTestRuntime, createTestServices, openTestProject } from '../testing/createTestRuntime';
import { runInTemporaryDirectory } from '../testing/runInTemporaryDirectory';
import { browseTags, injectFaults, writeValues, type SoakContext } from './activities';
import { checkAlarms, checkLog, checkWrites, monitorResources } from './checks';
import { CONSTANT_ALARMS, LOGGED_PATHS, startSoakController, TANK_ALARM } from './plant';

const LOG_INTERVAL_MS = 100;
const REQUEST_TIMEOUT_MS = 1000;
/** One persistent retry delay, and time for the connection attempt. */
const RECOVERY_TIME_MS = 13_000;
const CLOSE_TIME_MS = 2000;
const MAX_PRINTED_VIOLATION_COUNT = 20;

/** The same `seed` gives the same sequence. */
function createIntegerPicker(seed: string): SoakContext['pickInteger'] {
  let drawCount = 0;
  return (min, max) =>
    min +
    (createHash('sha256')
      .update(`${seed}:${(drawCount += 1)}`)
      .digest()
      .readUInt32LE() %
      (max - min + 1));
}

function openSoakProject(directory: string, port: number) {
  return openTestProject(
    {
      fields: {
        name: 'Soak',
        controllerIp: '127.0.0.1',
        port,
        timeoutMs: REQUEST_TIMEOUT_MS,
        controllerSerial: SIMULATOR_IDENTITY.serial,
      },
      collections: {
        alarmDefinitions: [TANK_ALARM, ...CONSTANT_ALARMS],
        trendSetups: [{ id: 'live', tagPaths: LOGGED_PATHS, intervalMs: LOG_INTERVAL_MS }],
      },
    },
    createTestRuntime(createTestServices(new DiskFileStore(directory))),
  ).session;
}

async function runSoak(directory: string, minutes: number, seed: string): Promise<void> {
  const controller = await startSoakController();
  const session = openSoakProject(directory, controller.port);
  const counts: Record<string, number> = {};
  const violations: string[] = [];
  const context: SoakContext = {
    controller,
    session,
    endTimeMs: Date.now() + minutes * 60_000,
    pickInteger: createIntegerPicker(seed),
    incrementCount: (name, count = 1) => (counts[name] = (counts[name] ?? 0) + count),
    reportViolation: (message) => violations.push(message),
  };
  const pollTimesMs: number[] = [];
  const observer = session.poller.watchTags(LOGGED_PATHS, LOG_INTERVAL_MS).subscribe(({ atMs, readings }) => {
    if (readings.some(({ status }) => status === 'live')) pollTimesMs.push(atMs);
  });
  session.trends.startLog();
  await session.connect();

  // Each activity has its own random sequence, so that their interleaving does not change the draws.
  const [writeOutcomes, memoryGrowthMegabytes] = await Promise.all([
    writeValues({ ...context, pickInteger: createIntegerPicker(`${seed}:write`) }),
    monitorResources(context),
    browseTags({ ...context, pickInteger: createIntegerPicker(`${seed}:browse`) }),
    injectFaults(context),
  ]);
  await sleep(RECOVERY_TIME_MS);
  if (!session.connection.state.getState().client) violations.push('The connection did not recover');
  observer.unsubscribe();
  session.close();
  await sleep(CLOSE_TIME_MS);
  const remainingCounts = {
    sockets: controller.getSocketCount(),
    subscriptions: session.poller.getSubscriptionCount(),
  };
  for (const [name, count] of Object.entries(remainingCounts))
    if (count > 0) violations.push(`${count} ${name} remain after closing the project`);
  await controller.close();

  checkWrites(context, writeOutcomes);
  checkAlarms(context);
  checkLog(context, pollTimesMs, writeOutcomes);
  const summary = {
    minutes,
    seed,
    counts: Object.fromEntries(Object.entries(counts).sort()),
    memoryGrowthMegabytes: Number(memoryGrowthMegabytes.toFixed(2)),
    violationCount: violations.length,
    violations: violations.slice(0, MAX_PRINTED_VIOLATION_COUNT),
  };
  console.log(JSON.stringify(summary, undefined, 2));
  if (violations.length > 0) process.exitCode = 1;
}

const { values: options } = parseArgs({
  options: { minutes: { type: 'string', default: '10' }, seed: { type: 'string', default: '1' } },
});
if (!(Number(options.minutes) >= 1)) {
  console.error(`--minutes must be a number of at least 1, got "${options.minutes}"`);
  process.exit(1);
}
void runInTemporaryDirectory((directory) => runSoak(directory, Number(options.minutes), options.seed));
