import { setTimeout as sleep } from 'node:timers/promises';

import type { WriteResult } from '@ferrule/mobile/src/controller/performWrite';
import type { TrendSession } from '@ferrule/mobile/src/domain/trends/types';
import Papa from 'papaparse';

import { measureRetainedMegabytes } from '../testing/measureRetainedMegabytes';
import type { SoakContext } from './activities';
import { TANK_ALARM, WRITE_PATH } from './plant';

const RESOURCE_SAMPLE_INTERVAL_MS = 5000;
/** A new socket may be accepted before the close of the previous one has arrived. */
const MAX_SOCKET_COUNT = 2;
/** Alarms, trend, Tag Browser and the soak's own observer. */
const MAX_SUBSCRIPTION_COUNT = 4;
/** Allows for compiled code and for the records that a run adds: alarm events, writes and poll times. */
const MAX_MEMORY_GROWTH_MEGABYTES = 3;
const MAX_UNMARKED_BREAK_MS = 4000;

/** Resolves with the growth of retained memory after the first quarter of the run, in MB. */
export async function monitorResources({
  controller,
  session,
  endTimeMs,
  reportViolation,
}: SoakContext): Promise<number> {
  const samples: number[] = [];
  while (Date.now() < endTimeMs) {
    await sleep(RESOURCE_SAMPLE_INTERVAL_MS);
    samples.push(measureRetainedMegabytes());
    const socketCount = controller.getSocketCount();
    const subscriptionCount = session.poller.getSubscriptionCount();
    if (socketCount > MAX_SOCKET_COUNT) reportViolation(`socketCount is ${socketCount}`);
    if (subscriptionCount > MAX_SUBSCRIPTION_COUNT)
      reportViolation(`subscriptionCount is ${subscriptionCount}`);
  }
  const growthMegabytes = (samples.at(-1) ?? 0) - (samples[samples.length >> 2] ?? 0);
  if (growthMegabytes > MAX_MEMORY_GROWTH_MEGABYTES) reportViolation(`Memory grew by ${growthMegabytes} MB`);
  return growthMegabytes;
}

export function checkWrites(
  { controller, reportViolation }: SoakContext,
  outcomes: readonly WriteResult['outcome'][],
): void {
  const receivedValues = controller.receivedWrites.map(({ path, data }) => {
    const value = data.readInt32LE(data.length - 4);
    if (path !== WRITE_PATH || !outcomes[value - 1])
      reportViolation(`Unrequested write of ${value} to ${path}`);
    return value;
  });
  const allowedCounts = { confirmed: [1], unknown: [0, 1], blocked: [0], differs: [], refused: [] };
  outcomes.forEach((outcome, index) => {
    const count = receivedValues.filter((value) => value === index + 1).length;
    if (!allowedCounts[outcome].some((allowedCount) => allowedCount === count))
      reportViolation(`The write of ${index + 1} arrived ${count} times and has the outcome "${outcome}"`);
  });
}

export function checkAlarms({ session, incrementCount, reportViolation }: SoakContext): void {
  const { alarmEvents } = session.store.getState();
  incrementCount('alarm events', alarmEvents.length);
  if (alarmEvents.length === 0) reportViolation('The tank alarm was never raised');
  if (alarmEvents.filter(({ state }) => state !== 'cleared').length > 1)
    reportViolation('An active alarm is duplicated');
  for (const { defId, text, valueText, limit } of alarmEvents)
    if (defId !== TANK_ALARM.id || Number(valueText) < limit)
      reportViolation(`"${text}" was raised at ${valueText}`);
}

/** Parses the log independently of the app. `pollTimesMs` holds the time of every successful poll cycle. */
export function checkLog(
  { session, incrementCount, reportViolation }: SoakContext,
  pollTimesMs: readonly number[],
  writeOutcomes: readonly WriteResult['outcome'][],
): void {
  const { logFiles } = session.trends;
  const log = session.store.getState().trendSessions[0] as TrendSession;
  if (log.stopReason !== 'projectClosed') reportViolation(`The log has the stopReason "${log.stopReason}"`);
  const rows = logFiles
    .listFiles(log)
    .flatMap(({ path }) => Papa.parse<string[]>(logFiles.files.readText(path).trimEnd()).data.slice(1));
  const loggedTimesMs: number[] = [];
  let isInGap = true;
  let previousWrittenValue = 0;
  for (const [firstCell = '', ...cells] of rows) {
    if (firstCell.includes(' # ')) {
      if (!firstCell.includes(' # GAP: ')) reportViolation(`Unexpected log row: ${firstCell}`);
      incrementCount('log gaps');
      isInGap = true;
      continue;
    }
    const timeMs = Date.parse(firstCell);
    const previousTimeMs = loggedTimesMs.at(-1) ?? 0;
    const [clockMs = NaN, writtenValue = NaN, tag17, tag599, tankLevel = NaN, bit] = cells.map(parseFloat);
    const isValid =
      clockMs >= previousTimeMs &&
      clockMs <= timeMs &&
      writtenValue >= previousWrittenValue &&
      writtenValue <= writeOutcomes.length &&
      writeOutcomes[writtenValue - 1] !== 'blocked' &&
      Math.abs(tankLevel - 80) <= 10 &&
      [tag17, tag599, bit].join() === '17,599,1';
    if (!isValid) reportViolation(`Wrong value in the log row ${firstCell},${cells.join()}`);
    if (!isInGap && timeMs - previousTimeMs > MAX_UNMARKED_BREAK_MS)
      reportViolation(`No gap row marks the ${timeMs - previousTimeMs} ms before ${firstCell}`);
    loggedTimesMs.push(timeMs);
    previousWrittenValue = writtenValue;
    isInGap = false;
  }
  incrementCount('log rows', loggedTimesMs.length);
  if (loggedTimesMs.length === 0 || loggedTimesMs.join() !== pollTimesMs.join())
    reportViolation(
      `The log's ${loggedTimesMs.length} rows differ from the ${pollTimesMs.length} poll cycles`,
    );
}
