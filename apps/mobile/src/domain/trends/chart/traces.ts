import { clampNumber } from '../../common/clampNumber';
import type { SampleBuffer, ValueRange } from '../SampleBuffer';
import { roundCoordinate, type SampleColumn, type TimeAxis } from './columns';

/** Maps the values from `min` to `max` to the vertical extent of one plot. */
export interface ValueAxis extends ValueRange {
  top: number;
  bottom: number;
}

export interface TraceSource {
  samples: SampleBuffer;
  columns: readonly SampleColumn[];
  timeAxis: TimeAxis;
}

export function convertValueToY({ min, max, top, bottom }: ValueAxis, value: number): number {
  if (value >= max) return top;
  return value <= min ? bottom : roundCoordinate(bottom - ((value - min) / (max - min)) * (bottom - top));
}

/** Moves the point at `index` along the line to the point at `neighbourIndex` until its x equals `limitX`. */
function clipPoint(coordinates: number[], index: number, neighbourIndex: number, limitX: number): void {
  const [x, y] = coordinates.slice(index, index + 2) as [number, number];
  const neighbourX = coordinates[neighbourIndex] ?? limitX;
  const neighbourY = coordinates[neighbourIndex + 1] ?? y;
  const fraction = neighbourX === x ? 0 : (limitX - x) / (neighbourX - x);
  coordinates[index] = limitX;
  coordinates[index + 1] = roundCoordinate(y + (neighbourY - y) * fraction);
}

/** `coordinates` alternates x and y. The closing `h0.1` makes a single point visible as a round cap. */
function formatPolyline(coordinates: number[], { left, right }: TimeAxis): string {
  if (coordinates.length === 0) return '';
  const lastIndex = coordinates.length - 2;
  if ((coordinates[0] as number) < left) clipPoint(coordinates, 0, 2, left);
  if ((coordinates[lastIndex] as number) > right) clipPoint(coordinates, lastIndex, lastIndex - 2, right);
  return `M${coordinates.join(' ')}h0.1`;
}

/** Returns SVG path data through the minimum and maximum of every column, broken at gaps and missing values. */
export function buildLineTrace(
  { samples, columns, timeAxis }: TraceSource,
  seriesIndex: number,
  valueAxis: ValueAxis,
): string {
  let pathData = '';
  let coordinates: number[] = [];
  for (const { x, firstIndex, lastIndex, nodeIndices, followsGap } of columns) {
    const { min, max } = samples.getValueRange(seriesIndex, nodeIndices);
    if (followsGap || min > max) {
      pathData += formatPolyline(coordinates, timeAxis);
      coordinates = [];
    }
    if (min === max) coordinates.push(x, convertValueToY(valueAxis, min));
    if (min >= max) continue;
    const isFalling = samples.getValue(seriesIndex, firstIndex) > samples.getValue(seriesIndex, lastIndex);
    const minY = convertValueToY(valueAxis, min);
    const maxY = convertValueToY(valueAxis, max);
    coordinates.push(x, isFalling ? maxY : minY, x, isFalling ? minY : maxY);
  }
  return pathData + formatPolyline(coordinates, timeAxis);
}

/** Returns SVG path data for a BOOL: its step line, and the area below it. A column with both states is a bar. */
export function buildStepTrace(
  { samples, columns, timeAxis }: TraceSource,
  seriesIndex: number,
  { top, bottom }: ValueAxis,
): { line: string; area: string } {
  const trace = { line: '', area: '' };
  let run: { startX: number; endX: number; y: number; pathData: string } | undefined;
  const finishRun = () => {
    if (!run) return;
    trace.line += `${run.pathData}H${run.endX}`;
    trace.area += `${run.pathData}H${run.endX}V${bottom}H${run.startX}Z`;
    run = undefined;
  };
  for (const column of columns) {
    const { min, max } = samples.getValueRange(seriesIndex, column.nodeIndices);
    if (column.followsGap || min > max) finishRun();
    if (min > max) continue;
    const x = clampNumber(column.x, timeAxis.left, timeAxis.right);
    const y = (min === max ? min : samples.getValue(seriesIndex, column.lastIndex)) === 0 ? bottom : top;
    run ??= { startX: x, endX: x, y, pathData: `M${x} ${y}` };
    if (y !== run.y) run.pathData += `H${x}V${y}`;
    else if (min < max) run.pathData += `H${x}V${top + bottom - y}V${y}`;
    run.endX = x;
    run.y = y;
  }
  finishRun();
  return trace;
}
