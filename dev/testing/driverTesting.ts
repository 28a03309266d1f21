import { EthernetIpClient, EthernetIpError } from '@ferrule/ethernet-ip';

import { LOOPBACK_HOST } from '../bridge/listenOnLoopback';
import { nodeSocketFactory } from '../services/nodeSocketFactory';

const SEND_UNIT_DATA = 0x70;
const HEADER_LENGTH = 24;

/** The timeouts are long enough that a loaded machine never reaches them. */
export async function connectDriverClient(
  port: number,
  onProgramChanged = () => {},
): Promise<EthernetIpClient> {
  const client = new EthernetIpClient(nodeSocketFactory, {
    typeLookupTimeoutMs: Infinity,
    onConnectionLost() {},
    onReadCompleted() {},
    onProgramChanged,
  });
  await client.connect({ host: LOOPBACK_HOST, port, timeoutMs: 30_000 }, 0);
  return client;
}

/** Polls `paths` once, and returns the value or the error of each. */
export async function pollValues(client: EthernetIpClient, paths: readonly string[]): Promise<unknown[]> {
  return (await client.readTags(paths)).map((result) => result.error ?? result.value);
}

/** Rethrows any error that is not an EthernetIpError. */
export function ignoreTypedError(error: unknown): undefined {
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
