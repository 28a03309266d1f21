import type { ServerOptions } from '@ferrule/dev/SimController/server/types';
import fc from 'fast-check';

import { createTestClient, SEND_UNIT_DATA } from '../../__tests__/testHarness';
import { EthernetIpError } from '../../errors';
import type { EthernetIpClient } from '../../EthernetIpClient';

const HEADER_LENGTH = 24;

/** Rethrows any error that is not an EthernetIpError. */
function ignoreTypedError(error: unknown): undefined {
  if (error instanceof EthernetIpError) return undefined;
  throw error;
}

/** Replaces the CIP message of a reply frame and corrects the lengths, so that the change reaches the driver. */
export function replaceCipMessage(frame: Buffer, mutateMessage: (message: Buffer) => Uint8Array): Buffer {
  const isConnected = frame.readUInt16LE(0) === SEND_UNIT_DATA;
  const itemOffset = isConnected ? 44 : 40;
  const messageOffset = isConnected ? itemOffset + 2 : itemOffset;
  const result = Buffer.concat([
    frame.subarray(0, messageOffset),
    mutateMessage(frame.subarray(messageOffset)),
  ]);
  result.writeUInt16LE(result.length - HEADER_LENGTH, 2);
  result.writeUInt16LE(result.length - itemOffset, itemOffset - 2);
  return result;
}

interface MutationCheck {
  server: { port: number; setOptions(changes: Partial<ServerOptions>): void };
  expectedValuesByPath: Record<string, unknown>;
  /** Further operations, whose results are not compared. */
  listOperations(client: EthernetIpClient): (() => Promise<unknown>)[];
}

/**
 * Asserts that a driver reports only typed errors while replies are truncated or have a byte changed, and that a
 * truncated reply never gives a wrong value. A changed data byte cannot be detected, so those values are not compared.
 */
export function checkMutatedReplies({
  server,
  expectedValuesByPath,
  listOperations,
}: MutationCheck): Promise<void> {
  const paths = Object.keys(expectedValuesByPath);
  const mutation = fc.record({ position: fc.nat(), mask: fc.integer({ min: 1, max: 255 }) });
  const mutationCycle = fc.array(fc.oneof(mutation, { arbitrary: fc.constant(undefined), weight: 3 }), {
    minLength: 5,
    maxLength: 30,
  });
  const property = fc.asyncProperty(fc.boolean(), mutationCycle, async (isTruncated, mutations) => {
    const { client, connect } = createTestClient(server);
    await connect();
    let replyCount = 0;
    server.setOptions({
      onFrame({ reply }) {
        const { position, mask } = mutations[replyCount++ % mutations.length] ?? {};
        if (position === undefined || mask === undefined) return {};
        const mutateMessage = (message: Buffer) =>
          isTruncated
            ? message.subarray(0, position % message.length)
            : message.map((byte, index) => (index === position % message.length ? byte ^ mask : byte));
        return { reply: replaceCipMessage(reply, mutateMessage) };
      },
    });
    try {
      for (const runOperation of listOperations(client)) await runOperation().catch(ignoreTypedError);
      const results = await client.readTags(paths).catch(ignoreTypedError);
      results?.forEach((result, index) => {
        if (result.error) ignoreTypedError(result.error);
        else if (isTruncated) expect(result.value).toEqual(Object.values(expectedValuesByPath)[index]);
      });
    } finally {
      server.setOptions({ onFrame: undefined });
      await client.disconnect();
    }
  });
  return fc.assert(property, { numRuns: 60 });
}
