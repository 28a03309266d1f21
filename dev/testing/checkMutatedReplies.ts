import type { EthernetIpClient } from '@ferrule/ethernet-ip';
import fc from 'fast-check';

import type { ServerOptions } from '../SimController/server/types';
import { connectDriverClient, ignoreTypedError, pollValues, replaceCipMessage } from './driverTesting';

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
    const client = await connectDriverClient(server.port);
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
      const values = await pollValues(client, paths).catch(ignoreTypedError);
      values?.forEach((value, index) => {
        if (value instanceof Error) ignoreTypedError(value);
        else if (isTruncated) expect(value).toEqual(Object.values(expectedValuesByPath)[index]);
      });
    } finally {
      server.setOptions({ onFrame: undefined });
      await client.disconnect();
    }
  });
  return fc.assert(property, { numRuns: 60 });
}
