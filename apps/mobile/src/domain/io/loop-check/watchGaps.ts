const MAX_GAP_COUNT = 10;
/** A longer interval between two live cycles means that timers were suspended without notice. */
const MAX_CYCLE_INTERVAL_MS = 5000;

export type GapCause = 'connection' | 'background' | 'hidden' | 'stalled';

/** A period in which changes could not be seen. `endMs` is undefined while it lasts. */
export interface WatchGap {
  cause: GapCause;
  startMs: number;
  endMs?: number;
}

export function hasOpenGap(gaps: readonly WatchGap[]): boolean {
  return gaps.length > 0 && gaps.at(-1)?.endMs === undefined;
}

/** Opens a gap at the last live cycle. Does nothing if one is open or if watching never began. */
export function openGap(
  gaps: readonly WatchGap[],
  cause: GapCause,
  lastLiveAtMs: number | undefined,
): readonly WatchGap[] {
  if (lastLiveAtMs === undefined || hasOpenGap(gaps)) return gaps;
  return [...gaps, { cause, startMs: lastLiveAtMs }].slice(-MAX_GAP_COUNT);
}

export function closeGap(gaps: readonly WatchGap[], endMs: number): readonly WatchGap[] {
  return hasOpenGap(gaps) ? gaps.map((gap) => ({ endMs, ...gap })) : gaps;
}

export function isCycleOverdue(lastLiveAtMs: number | undefined, atMs: number): boolean {
  return lastLiveAtMs !== undefined && atMs - lastLiveAtMs > MAX_CYCLE_INTERVAL_MS;
}
