import { clampNumber } from '../../common/clampNumber';
import type { TrendData } from '../TrendHistory';
import type { TimeRange } from '../types';

const MIN_DURATION_MS = 1000;
const MIN_LIVE_DURATION_MS = 60_000;
const LIVE_SAMPLE_COUNT = 120;
/** The share of the window that an open gap takes, so that the last samples stay in view. */
const OPEN_GAP_FRACTION = 0.15;

/** The user's position in a chart. */
export interface Viewport {
  /** Undefined while the window follows the newest sample. */
  endMs?: number;
  /** Undefined for the default duration. */
  durationMs?: number;
  cursorMs?: number;
}

export interface ViewportBounds extends TimeRange {
  defaultDurationMs: number;
  endsInGap: boolean;
  isLive: boolean;
}

export function getLiveDurationMs(intervalMs: number): number {
  return Math.max(MIN_LIVE_DURATION_MS, intervalMs * LIVE_SAMPLE_COUNT);
}

/** Without `defaultDurationMs`, `data` is a stored log and the default window shows all of it. */
export function getViewportBounds({ range, gaps }: TrendData, defaultDurationMs?: number): ViewportBounds {
  const { startMs = 0, endMs = 0 } = range ?? {};
  const endsInGap = gaps.at(-1)?.endMs === Infinity;
  const isLive = defaultDurationMs !== undefined;
  const bounds = {
    startMs,
    endMs,
    endsInGap,
    isLive,
    defaultDurationMs: defaultDurationMs ?? MIN_DURATION_MS,
  };
  return { ...bounds, defaultDurationMs: defaultDurationMs ?? getMaxDurationMs(bounds) };
}

function getMaxDurationMs({ startMs, endMs, endsInGap, defaultDurationMs }: ViewportBounds): number {
  return Math.max(defaultDurationMs, (endMs - startMs) / (endsInGap ? 1 - OPEN_GAP_FRACTION : 1));
}

function getMaxEndMs({ endMs, endsInGap }: ViewportBounds, durationMs: number): number {
  return endMs + (endsInGap ? durationMs * OPEN_GAP_FRACTION : 0);
}

/** A position before the oldest sample, as after clearing the chart, falls back to following. */
export function normalizeViewport(viewport: Viewport, bounds: ViewportBounds): Viewport {
  const isExpired = viewport.endMs !== undefined && viewport.endMs < bounds.startMs;
  return isExpired ? { durationMs: viewport.durationMs } : viewport;
}

export function getVisibleRange(viewport: Viewport, bounds: ViewportBounds): TimeRange {
  const durationMs = viewport.durationMs ?? bounds.defaultDurationMs;
  const endMs = Math.min(viewport.endMs ?? Infinity, getMaxEndMs(bounds, durationMs));
  return { startMs: endMs - durationMs, endMs };
}

function clampEndMs(endMs: number, durationMs: number, bounds: ViewportBounds): number {
  return Math.min(Math.max(endMs, bounds.startMs + durationMs), getMaxEndMs(bounds, durationMs));
}

/** Moves the window by `fraction` of its duration. Reaching the newest sample without a cursor resumes following. */
export function panViewport(viewport: Viewport, bounds: ViewportBounds, fraction: number): Viewport {
  const range = getVisibleRange(viewport, bounds);
  const durationMs = range.endMs - range.startMs;
  const endMs = clampEndMs(range.endMs + fraction * durationMs, durationMs, bounds);
  const follows = fraction > 0 && viewport.cursorMs === undefined && endMs >= getMaxEndMs(bounds, durationMs);
  return { ...viewport, endMs: follows ? undefined : endMs };
}

/**
 * Divides the duration by `factor`. The time at `focusFraction` of the window stays in position; the default is a
 * visible cursor, or else the centre. A window that follows the newest sample keeps following.
 */
export function zoomViewport(
  viewport: Viewport,
  bounds: ViewportBounds,
  factor: number,
  focusFraction?: number,
): Viewport {
  const { startMs, endMs } = getVisibleRange(viewport, bounds);
  const previousDurationMs = endMs - startMs;
  const durationMs = clampNumber(previousDurationMs / factor, MIN_DURATION_MS, getMaxDurationMs(bounds));
  if (bounds.isLive && viewport.endMs === undefined) return { ...viewport, durationMs };
  const cursorFraction = ((viewport.cursorMs ?? NaN) - startMs) / previousDurationMs;
  const fraction = focusFraction ?? (cursorFraction >= 0 && cursorFraction <= 1 ? cursorFraction : 0.5);
  const focusMs = startMs + fraction * previousDurationMs;
  return {
    ...viewport,
    durationMs,
    endMs: clampEndMs(focusMs + (1 - fraction) * durationMs, durationMs, bounds),
  };
}

/** Stops following, and moves the window only as far as needed to contain the cursor. */
export function moveCursor(viewport: Viewport, bounds: ViewportBounds, timeMs?: number): Viewport {
  const { startMs, endMs } = getVisibleRange(viewport, bounds);
  const cursorMs = timeMs ?? (Math.max(startMs, bounds.startMs) + Math.min(endMs, bounds.endMs)) / 2;
  return { ...viewport, cursorMs, endMs: clampNumber(endMs, cursorMs, cursorMs + endMs - startMs) };
}

/** Centres `event` with context on both sides, and puts the cursor at its start. */
export function focusViewport(event: TimeRange, intervalMs: number): Viewport {
  const durationMs = Math.max((event.endMs - event.startMs) * 4, intervalMs * 30);
  return { durationMs, endMs: (event.startMs + event.endMs + durationMs) / 2, cursorMs: event.startMs };
}

/** Returns the sample that the cursor at `cursorMs` reads. Inside a gap there is none. */
function findCursorSample({ samples, gaps }: TrendData, cursorMs: number): number | undefined {
  const isInGap = gaps.some(({ startMs, endMs }) => cursorMs > startMs && cursorMs < endMs);
  return isInGap ? undefined : samples.findNearestIndex(cursorMs);
}

export interface CursorReadout {
  timeMs: number;
  /** One per series; NaN where there is no value. */
  values: number[];
}

export function readCursor(data: TrendData, cursorMs: number | undefined): CursorReadout | undefined {
  if (cursorMs === undefined || !data.range) return undefined;
  const sampleIndex = findCursorSample(data, cursorMs);
  if (sampleIndex === undefined) return { timeMs: cursorMs, values: data.series.map(() => NaN) };
  return {
    timeMs: data.samples.getTimeMs(sampleIndex),
    values: data.series.map((_, seriesIndex) => data.samples.getValue(seriesIndex, sampleIndex)),
  };
}

/** Returns the time of the sample before or after `timeMs`, or of the first or last sample if there is none. */
export function findAdjacentSampleMs({ samples }: TrendData, timeMs: number, direction: -1 | 1): number {
  const index = direction < 0 ? samples.findIndex(timeMs) - 1 : samples.findIndex(Math.floor(timeMs) + 1);
  return samples.getTimeMs(Math.min(Math.max(index, samples.startIndex), samples.endIndex - 1));
}
