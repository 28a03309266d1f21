import { alignEndIndex } from '../SampleBuffer';
import type { TrendData } from '../TrendHistory';
import type { TimeRange } from '../types';

/** Bounds the cost of a frame on a wide screen. */
const MAX_COLUMN_COUNT = 320;

/** Maps `range` to the horizontal extent of the plot. */
export interface TimeAxis {
  range: TimeRange;
  left: number;
  right: number;
}

/** Consecutive samples that are drawn as one minimum and one maximum. */
export interface SampleColumn {
  firstIndex: number;
  lastIndex: number;
  /** Outside the plot for the neighbour on either side of the visible samples. */
  x: number;
  nodeIndices: number[];
  followsGap: boolean;
}

export function roundCoordinate(coordinate: number): number {
  return Math.round(coordinate * 2) / 2;
}

export function convertTimeToX({ range, left, right }: TimeAxis, timeMs: number): number {
  return roundCoordinate(left + ((timeMs - range.startMs) / (range.endMs - range.startMs)) * (right - left));
}

/** Returns the samples in `range`, plus each neighbour that a line from them leads to. `endIndex` is exclusive. */
export function findDrawnSamples({ samples, gaps }: TrendData, range: TimeRange) {
  const countNeighbours = (edgeMs: number) =>
    gaps.some(({ startMs, endMs }) => startMs <= edgeMs && edgeMs <= endMs) ? 0 : 1;
  const startIndex = samples.findIndex(range.startMs) - countNeighbours(range.startMs);
  const endIndex = samples.findIndex(Math.floor(range.endMs) + 1) + countNeighbours(range.endMs);
  return {
    startIndex: Math.max(startIndex, samples.startIndex),
    endIndex: Math.min(endIndex, samples.endIndex),
  };
}

/** Column limits are multiples of the column duration, so a trace keeps its shape while the window moves. */
export function listSampleColumns(data: TrendData, axis: TimeAxis): SampleColumn[] {
  const { samples, gaps } = data;
  const { range } = axis;
  const columnDurationMs = (range.endMs - range.startMs) / Math.min(axis.right - axis.left, MAX_COLUMN_COUNT);
  const { startIndex, endIndex } = findDrawnSamples(data, range);
  const visibleEndIndex = samples.findIndex(Math.floor(range.endMs) + 1);
  const columns: SampleColumn[] = [];
  let gapIndex = 0;
  let previousTimeMs = -Infinity;
  for (let firstIndex = startIndex; firstIndex < endIndex;) {
    const timeMs = samples.getTimeMs(firstIndex);
    const limitMs = (Math.round(timeMs / columnDurationMs) + 1) * columnDurationMs;
    const limitIndex = timeMs < range.startMs ? 0 : Math.min(samples.findIndex(limitMs), visibleEndIndex);
    const lastIndex = Math.max(firstIndex, alignEndIndex(firstIndex, limitIndex) - 1);
    while ((gaps[gapIndex]?.startMs ?? Infinity) < previousTimeMs) gapIndex += 1;
    columns.push({
      firstIndex,
      lastIndex,
      x: convertTimeToX(axis, timeMs),
      nodeIndices: samples.listCoveringNodes(firstIndex, lastIndex + 1),
      followsGap: (gaps[gapIndex]?.startMs ?? Infinity) < timeMs,
    });
    previousTimeMs = samples.getTimeMs(lastIndex);
    firstIndex = lastIndex + 1;
  }
  return columns;
}

/** Lists the horizontal extents of the visible gaps, at least 1 wide and merged where they touch. */
export function listGapExtents(gaps: readonly TimeRange[], axis: TimeAxis) {
  const extents: { left: number; right: number }[] = [];
  for (const { startMs, endMs } of gaps) {
    if (endMs <= axis.range.startMs || startMs >= axis.range.endMs) continue;
    const left = Math.max(convertTimeToX(axis, startMs), axis.left);
    const right = Math.max(Math.min(convertTimeToX(axis, endMs), axis.right), left + 1);
    const previous = extents.at(-1);
    if (previous && left <= previous.right) previous.right = right;
    else extents.push({ left, right });
  }
  return extents;
}
