import type { ControllerIdentity, ErrorCounterName, NetworkStatus } from './types';

/** An optional value is undefined when the controller does not report it, or when it is in `failures`. */
export interface DiagnosticsSnapshot {
  readAtMs: number;
  connectedAtMs: number;
  identity: ControllerIdentity;
  /** The round-trip times of the last read requests, oldest first. */
  latencySamplesMs: readonly number[];
  clock?: { controllerTimeMs: number; driftMs: number };
  uptimeSeconds?: number;
  network?: NetworkStatus;
  /** The reason for each part whose request failed. */
  failures: Partial<Record<'clock' | 'uptime' | 'network', string>>;
}

/** Positive if the controller's clock is ahead of this device's at the midpoint of the request. */
export function computeClockDriftMs(
  controllerTimeMs: number,
  requestStartMs: number,
  requestEndMs: number,
): number {
  return controllerTimeMs - (requestStartMs + requestEndMs) / 2;
}

/** The last value of each error counter, and its total increase while it was watched. */
export type CounterHistory = Readonly<Record<string, { value: number; increase: number }>>;

export function getCounterKey(portNumber: number, name: ErrorCounterName): string {
  return `${portNumber}:${name}`;
}

/** A counter that decreased was reset or wrapped around, so all of its value is new. */
export function updateCounterHistory(
  history: CounterHistory,
  network: NetworkStatus | undefined,
): CounterHistory {
  const nextHistory = { ...history };
  for (const { portNumber, errorCounters } of network?.ports ?? []) {
    for (const [name, value] of Object.entries<number | undefined>(errorCounters)) {
      if (value === undefined) continue;
      const key = getCounterKey(portNumber, name as ErrorCounterName);
      const previous = history[key] ?? { value, increase: 0 };
      nextHistory[key] = {
        value,
        increase: previous.increase + value - (value < previous.value ? 0 : previous.value),
      };
    }
  }
  return nextHistory;
}
