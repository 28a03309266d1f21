import { EthernetIpError } from '../errors';

const LOOKUP_PENDING_ERROR = new EthernetIpError('protocol', 'The data type is still loading');

export interface PendingLookup {
  completion: Promise<unknown>;
  startedAtMs: number;
}

/**
 * Starts `lookUp` unless the variable has a pending lookup, and waits until that is `timeoutMs` old. A lookup can
 * take as long as the listing, so it continues after the timeout while the other paths are polled.
 */
export async function runLookup(
  variable: { pendingLookup?: PendingLookup },
  timeoutMs: number,
  lookUp: () => Promise<unknown>,
): Promise<void> {
  const { completion, startedAtMs } = (variable.pendingLookup ??= {
    startedAtMs: performance.now(),
    completion: lookUp().finally(() => {
      variable.pendingLookup = undefined;
    }),
  });
  let timer: ReturnType<typeof setTimeout> | undefined;
  const expiry = new Promise((_, reject) => {
    const remainingMs = Math.max(0, startedAtMs + timeoutMs - performance.now());
    if (Number.isFinite(remainingMs)) timer = setTimeout(() => reject(LOOKUP_PENDING_ERROR), remainingMs);
  });
  await Promise.race([completion, expiry]).finally(() => clearTimeout(timer));
}
