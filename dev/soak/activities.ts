import { setTimeout as sleep } from 'node:timers/promises';

import type { WriteResult } from '@ferrule/mobile/src/controller/performWrite';
import { DINT } from '@ferrule/mobile/src/controller/simulator/dataTypes';
import type { ProjectSession } from '@ferrule/mobile/src/runtime/ProjectSession';

import type { SimController } from '../SimController/SimController';
import { CONSTANT_TAG_COUNT, WRITE_PATH } from './plant';

export interface SoakContext {
  controller: SimController;
  session: ProjectSession;
  endTimeMs: number;
  /** Both limits are inclusive. */
  pickInteger(min: number, max: number): number;
  incrementCount(name: string, count?: number): void;
  reportViolation(message: string): void;
}

async function holdFault({ controller }: SoakContext, fault: 'timeout' | 'refuse', durationMs: number) {
  await controller.setFault(fault);
  await sleep(durationMs);
  await controller.setFault('none');
}

const FAULTS: Record<string, (context: SoakContext) => unknown> = {
  drop: ({ controller }) => controller.dropConnections(),
  download: ({ controller }) => controller.downloadProgram(),
  timeout: (context) => holdFault(context, 'timeout', context.pickInteger(200, 4000)),
  // The longest outages exceed the backoff of 8 s, so that the log's persistent retry takes over.
  refusal: (context) => holdFault(context, 'refuse', context.pickInteger(500, 10_000)),
  async delay({ controller, pickInteger }) {
    controller.setLatency(pickInteger(5, 40) ** 2);
    await sleep(pickInteger(1000, 4000));
    controller.setLatency(0);
  },
};

export async function injectFaults(context: SoakContext): Promise<void> {
  const faults = Object.entries(FAULTS);
  while (Date.now() < context.endTimeMs) {
    await sleep(context.pickInteger(1000, 8000));
    const [name, injectFault] = faults[context.pickInteger(0, faults.length - 1)] as (typeof faults)[number];
    context.incrementCount(`fault: ${name}`);
    await injectFault(context);
  }
}

/** Watches a different range of tags every few seconds, as a user who scrolls the Tag Browser does. */
export async function browseTags(context: SoakContext): Promise<void> {
  const { session, pickInteger } = context;
  const stopObserving = session.catalog.observeTags();
  while (Date.now() < context.endTimeMs) {
    const firstIndex = pickInteger(0, CONSTANT_TAG_COUNT - 100);
    const paths = Array.from({ length: pickInteger(1, 100) }, (_, index) => `Tag_${firstIndex + index}`);
    const subscription = session.poller.watchTags(paths, 250).subscribe(({ readings }) => {
      readings.forEach((reading, index) => {
        if (reading.status === 'unreadable') context.reportViolation(`${paths[index]}: ${reading.reason}`);
        if (reading.status === 'live') context.incrementCount('checked values');
        if ('value' in reading && reading.value !== firstIndex + index)
          context.reportViolation(`${paths[index]} was read as ${String(reading.value)}`);
      });
    });
    await sleep(pickInteger(100, 3000));
    subscription.unsubscribe();
  }
  stopObserving();
}

/** Drops the connection after the write has arrived and before its reply leaves. */
async function dropWriteReply({ controller }: SoakContext, write: Promise<unknown>): Promise<void> {
  const initialWriteCount = controller.receivedWrites.length;
  let isSettled = false;
  void write.finally(() => (isSettled = true));
  controller.setLatency(50);
  while (!isSettled && controller.receivedWrites.length === initialWriteCount) await sleep(2);
  if (!isSettled) controller.dropConnections();
  controller.setLatency(0);
}

/** Writes 1, 2, 3 and so on. Resolves with the outcome of the value N at index N - 1. */
export async function writeValues(context: SoakContext): Promise<WriteResult['outcome'][]> {
  const { session, pickInteger } = context;
  const outcomes: WriteResult['outcome'][] = [];
  while (Date.now() < context.endTimeMs) {
    // The client is taken before the delay, as the write sheet takes it before the user confirms.
    const { client } = session.connection.state.getState();
    await sleep(pickInteger(500, 3000));
    if (!client) continue;
    const text = String(outcomes.length + 1);
    const write = session.writer.writeConfirmedValue({ client, path: WRITE_PATH, type: DINT.type, text });
    if (pickInteger(1, 10) === 1) await dropWriteReply(context, write);
    const { outcome } = await write;
    outcomes.push(outcome);
    context.incrementCount(`write: ${outcome}`);
  }
  return outcomes;
}
