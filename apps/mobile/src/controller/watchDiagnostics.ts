import { catchError, defer, EMPTY, repeat, type Observable } from 'rxjs';

import { computeClockDriftMs, type DiagnosticsSnapshot } from '../domain/diagnostics/snapshot';
import { toControllerError, type ControllerClient } from './ControllerClient';
import type { ControllerConnection } from './ControllerConnection';

export const DIAGNOSTICS_INTERVAL_MS = 2000;
const PING_SAMPLE_COUNT = 20;

async function measureClock(client: ControllerClient): Promise<DiagnosticsSnapshot['clock']> {
  const startMs = Date.now();
  const controllerTimeMs = await client.readClock();
  if (controllerTimeMs === undefined) return undefined;
  return { controllerTimeMs, driftMs: computeClockDriftMs(controllerTimeMs, startMs, Date.now()) };
}

/** A protocol error affects only its own part. A timeout or lost connection rejects. */
async function readParts(client: ControllerClient) {
  const failures: DiagnosticsSnapshot['failures'] = {};
  const recordFailure = (part: keyof typeof failures) => (error: unknown) => {
    const { kind, message } = toControllerError(error);
    if (kind !== 'protocol') throw error;
    failures[part] = message;
    return undefined;
  };
  return {
    clock: await measureClock(client).catch(recordFailure('clock')),
    uptimeSeconds: await client.readUptimeSeconds().catch(recordFailure('uptime')),
    network: await client.readNetworkStatus().catch(recordFailure('network')),
    failures,
  };
}

/**
 * Emits the diagnostics of `client` periodically. A failed round emits nothing, because the connection's own status
 * reads detect a lost link.
 */
export function watchDiagnostics(
  connection: ControllerConnection,
  client: ControllerClient,
): Observable<DiagnosticsSnapshot> {
  let pingSamplesMs: number[] = [];
  return defer(async () => {
    const parts = await readParts(client);
    const readSamplesMs = connection.getLatencySamples();
    // A device without readable tags gets no tag reads, so reading its identity is timed instead.
    if (readSamplesMs.length === 0)
      pingSamplesMs = [...pingSamplesMs, await client.ping()].slice(-PING_SAMPLE_COUNT);
    const state = connection.state.getState();
    const { identity, connectedAtMs } = state;
    if (state.client !== client || !identity || connectedAtMs === undefined)
      throw new Error('client was replaced during the read');
    const latencySamplesMs = readSamplesMs.length > 0 ? readSamplesMs : pingSamplesMs;
    return { ...parts, identity, connectedAtMs, latencySamplesMs, readAtMs: Date.now() };
  }).pipe(
    catchError(() => EMPTY),
    repeat({ delay: DIAGNOSTICS_INTERVAL_MS }),
  );
}
