import { ControllerError, type ControllerClient } from '@ferrule/mobile/src/controller/ControllerClient';
import { createEthernetIpClient } from '@ferrule/mobile/src/controller/ethernetIp';

import { DEFAULT_PORT, DEFAULT_TIMEOUT_MS } from '@ferrule/mobile/src/domain/project/types';
import { nodeSocketFactory } from '../services/nodeSocketFactory';
import { parseIntegerOption } from './parseIntegerOption';

export const CONTROLLER_OPTIONS = {
  host: { type: 'string', default: '127.0.0.1' },
  port: { type: 'string', default: String(DEFAULT_PORT) },
  slot: { type: 'string', default: '0' },
  'timeout-ms': { type: 'string', default: String(DEFAULT_TIMEOUT_MS) },
} as const;

/** Connects, runs `operation` and disconnects. */
export async function runControllerSession<Result>(
  options: Record<keyof typeof CONTROLLER_OPTIONS, string>,
  operation: (client: ControllerClient) => Promise<Result>,
): Promise<Result> {
  const port = parseIntegerOption('port', options.port, 1, 65_535);
  const slot = parseIntegerOption('slot', options.slot, 0, 255);
  const timeoutMs = parseIntegerOption('timeout-ms', options['timeout-ms'], 1, 600_000);
  // A script has no later cycle in which to receive a value, so a read waits for its data type.
  const client = createEthernetIpClient(nodeSocketFactory, Infinity);
  try {
    await client.connect(options.host, port, slot, timeoutMs);
    return await operation(client);
  } catch (error) {
    throw error instanceof ControllerError ? new Error(`${error.kind}: ${describeError(error)}`) : error;
  } finally {
    await client.disconnect();
  }
}

export function describeError({ message, details: { statusCode } }: ControllerError): string {
  return statusCode === undefined || message.includes(statusCode)
    ? message
    : `${message} (status ${statusCode})`;
}
