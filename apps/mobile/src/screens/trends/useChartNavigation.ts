import { useState } from 'react';

import {
  focusViewport,
  getViewportBounds,
  getVisibleRange,
  moveCursor,
  normalizeViewport,
  panViewport,
  zoomViewport,
  type Viewport,
} from '../../domain/trends/chart/viewport';
import type { TrendData } from '../../domain/trends/TrendHistory';
import type { TimeRange } from '../../domain/trends/types';

export type ChartNavigation = ReturnType<typeof useChartNavigation>;

/** The visible range and cursor of a chart. Without `defaultDurationMs`, it starts by showing all of `data`. */
export function useChartNavigation(data: TrendData, intervalMs: number, defaultDurationMs?: number) {
  const [storedViewport, setViewport] = useState<Viewport>({});
  const bounds = getViewportBounds(data, defaultDurationMs);
  const viewport = normalizeViewport(storedViewport, bounds);
  const range = getVisibleRange(viewport, bounds);
  const updateViewport = (update: (current: Viewport) => Viewport) =>
    setViewport((current) => update(normalizeViewport(current, bounds)));
  return {
    range,
    /** A cursor that was panned out of the range stays at its edge. */
    cursorMs: viewport.cursorMs && Math.min(Math.max(viewport.cursorMs, range.startMs), range.endMs),
    isFollowing: viewport.endMs === undefined,
    panRange: (fraction: number) => updateViewport((current) => panViewport(current, bounds, fraction)),
    zoomRange: (factor: number, focusFraction?: number) =>
      updateViewport((current) => zoomViewport(current, bounds, factor, focusFraction)),
    setCursor: (timeMs: number) => updateViewport((current) => moveCursor(current, bounds, timeMs)),
    clearCursor: () => updateViewport((current) => ({ ...current, cursorMs: undefined })),
    pauseFollowing: () => updateViewport((current) => ({ ...current, endMs: range.endMs })),
    resetViewport: () => setViewport({}),
    focusEvent: (event: TimeRange) => setViewport(focusViewport(event, intervalMs)),
  };
}
