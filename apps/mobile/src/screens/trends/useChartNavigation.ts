import { useMemo, useReducer } from 'react';

import { clampNumber } from '../../domain/common/clampNumber';
import {
  focusViewport,
  getViewportBounds,
  getVisibleRange,
  moveCursor,
  normalizeViewport,
  panViewport,
  zoomViewport,
  type Viewport,
  type ViewportBounds,
} from '../../domain/trends/chart/viewport';
import type { TrendData } from '../../domain/trends/TrendHistory';
import type { TimeRange } from '../../domain/trends/types';

type ViewportUpdate = (viewport: Viewport, bounds: ViewportBounds) => Viewport;

export type ChartNavigation = ReturnType<typeof useChartNavigation>;

function createCommands(updateViewport: (update: ViewportUpdate) => void, intervalMs: number) {
  return {
    panRange: (fraction: number) =>
      updateViewport((viewport, bounds) => panViewport(viewport, bounds, fraction)),
    zoomRange: (factor: number, focusFraction?: number) =>
      updateViewport((viewport, bounds) => zoomViewport(viewport, bounds, factor, focusFraction)),
    /** The default is the centre of the visible samples. */
    setCursor: (timeMs?: number) =>
      updateViewport((viewport, bounds) => moveCursor(viewport, bounds, timeMs)),
    clearCursor: () => updateViewport((viewport) => ({ ...viewport, cursorMs: undefined })),
    pauseFollowing: () =>
      updateViewport((viewport, bounds) => ({ ...viewport, endMs: getVisibleRange(viewport, bounds).endMs })),
    resetViewport: () => updateViewport(() => ({})),
    focusEvent: (event: TimeRange) => updateViewport(() => focusViewport(event, intervalMs)),
  };
}

/** The visible range and cursor of a chart. Without `defaultDurationMs`, it starts by showing all of `data`. */
export function useChartNavigation(data: TrendData, intervalMs: number, defaultDurationMs?: number) {
  const bounds = getViewportBounds(data, defaultDurationMs);
  // The reducer supplies the bounds, so that the commands keep their identity while samples arrive.
  const [storedViewport, updateViewport] = useReducer(
    (current: Viewport, update: ViewportUpdate) => update(normalizeViewport(current, bounds), bounds),
    {},
  );
  const commands = useMemo(() => createCommands(updateViewport, intervalMs), [intervalMs]);
  const viewport = normalizeViewport(storedViewport, bounds);
  const range = getVisibleRange(viewport, bounds);
  return {
    ...commands,
    range,
    /** A cursor that was panned out of the range stays at its edge. */
    cursorMs: viewport.cursorMs && clampNumber(viewport.cursorMs, range.startMs, range.endMs),
    isFollowing: viewport.endMs === undefined,
  };
}
