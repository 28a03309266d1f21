import { LOOPBACK_HOST } from '@ferrule/dev/bridge/listenOnLoopback';
import { nodeSocketFactory } from '@ferrule/dev/services/nodeSocketFactory';
import type { CipRequest } from '@ferrule/dev/SimController/server/messages';
import {
  startSimController,
  type SimController,
  type SimControllerOptions,
} from '@ferrule/dev/SimController/SimController';
import { createTagDefinition, type DataType } from '@ferrule/mobile/src/controller/simulator/dataTypes';
import type { TagMemory } from '@ferrule/mobile/src/controller/simulator/TagMemory';

import type { ReadResult } from '../drivers/Driver';
import { EthernetIpClient } from '../EthernetIpClient';
import type { ScalarValue } from '../types';

export const Service = {
  readTag: 0x4c,
  readModifyWrite: 0x4e,
  readFragmented: 0x52,
  forwardOpen: 0x54,
  listSymbols: 0x55,
  largeForwardOpen: 0x5b,
};
export const SEND_UNIT_DATA = 0x70;

/** Tag types by name. An array type is followed by its dimensions. */
export type TagTypes = Record<string, DataType | [DataType, ...number[]]>;

const cleanups: (() => unknown)[] = [];

export async function releaseResources(): Promise<void> {
  for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
}

afterEach(async () => {
  jest.useRealTimers();
  await releaseResources();
});

export function defineTags(memory: TagMemory, tags: TagTypes): void {
  for (const [name, type] of Object.entries(tags)) {
    const [dataType, ...dimensions] = Array.isArray(type) ? type : [type];
    memory.defineTag(createTagDefinition(name, dataType, { dimensions }));
  }
}

/** Starts a controller whose clock stands still. */
export async function startController(
  options: SimControllerOptions = {},
  tags: TagTypes = {},
): Promise<SimController> {
  const controller = await startSimController({ getTimeMs: () => 0, ...options });
  cleanups.push(() => controller.close());
  defineTags(controller.line.memory, tags);
  return controller;
}

/** Returns the value, or the status code or message of the error. */
export function summarizeResult(result: ReadResult): unknown {
  return result.error ? { error: result.error.details.statusCode ?? result.error.message } : result.value;
}

export function createTestClient(
  { port }: { port: number },
  { slot = 0, timeoutMs = 30_000, typeLookupTimeoutMs = Infinity } = {},
) {
  const listener = { onConnectionLost: jest.fn(), onProgramChanged: jest.fn(), onReadCompleted: jest.fn() };
  const client = new EthernetIpClient(nodeSocketFactory, { ...listener, typeLookupTimeoutMs });
  /** A test can shorten `timeoutMs` for the one request that it expects to time out. */
  const endpoint = { host: LOOPBACK_HOST, port, timeoutMs };
  cleanups.push(() => client.disconnect());
  return {
    client,
    listener,
    endpoint,
    connect: () => client.connect(endpoint, slot),
    readValues: async (paths: readonly string[]) => (await client.readTags(paths)).map(summarizeResult),
    writeValue: async (path: string, value: ScalarValue) =>
      client.writeTag(path, (await client.readTag(path)).type, value),
  };
}

export async function connectToController(options: SimControllerOptions = {}, tags: TagTypes = {}) {
  const controller = await startController(options, tags);
  const testClient = createTestClient(controller);
  await testClient.connect();
  return { ...testClient, controller, memory: controller.line.memory };
}

/** Collects the CIP requests from now on, including the items of Multiple Service Packets. */
export function recordRequests(controller: SimController, service?: number): CipRequest[] {
  const requests: CipRequest[] = [];
  controller.setOptions({
    onRequest(request) {
      if ((service ?? request.service) === request.service) requests.push(request);
    },
  });
  return requests;
}

export function listScalarPaths(count: number): string[] {
  return Array.from({ length: count }, (_, index) => `Tag_${index}`);
}

/** Repeats `action` until `condition` holds. The test's own timeout bounds it. */
export async function waitUntil(condition: () => boolean, action?: () => unknown): Promise<void> {
  while (!condition()) {
    await action?.();
    await new Promise((resolve) => setImmediate(resolve));
  }
}
