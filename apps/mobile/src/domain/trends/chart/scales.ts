import { scaleLinear, scaleTime } from 'd3-scale';
import { lightFormat } from 'date-fns/lightFormat';

import { clampNumber } from '../../common/clampNumber';
import type { ValueRange } from '../SampleBuffer';
import type { SeriesSummary } from '../SeriesAnalyzer';
import type { TimeRange } from '../types';

/** A varying series shares a scale only while it spans at least this fraction of it. */
const MIN_SPAN_FRACTION = 1 / 6;
const MAX_TICK_LABEL_LENGTH = 9;
/** Beyond these limits, the span of a scale or its reciprocal would overflow. */
const MAX_MAGNITUDE = 1e300;
const MIN_SPAN = 1e-290;
const DAY_MS = 86_400_000;

function canShareScale(ranges: readonly ValueRange[]): boolean {
  const span = Math.max(...ranges.map(({ max }) => max)) - Math.min(...ranges.map(({ min }) => min));
  return ranges.every(({ min, max }) => min === max || max - min >= span * MIN_SPAN_FRACTION);
}

/** Groups the indices of the analog series that are readable on one scale. Series without values are omitted. */
export function groupSeriesByScale(series: readonly SeriesSummary[]): number[][] {
  const groups: { indices: number[]; ranges: ValueRange[] }[] = [];
  series.forEach(({ isDigital, extremes }, index) => {
    if (isDigital || !extremes) return;
    const group = groups.find(({ ranges }) => canShareScale([...ranges, extremes]));
    group?.indices.push(index);
    group?.ranges.push(extremes);
    if (!group) groups.push({ indices: [index], ranges: [extremes] });
  });
  return groups.map(({ indices }) => indices);
}

export interface ValueScale extends ValueRange {
  ticks: { value: number; text: string }[];
}

function formatTick(value: number): string {
  const text = String(Number(value.toPrecision(14)));
  return text.length > MAX_TICK_LABEL_LENGTH ? value.toExponential(3).replace('e+', 'e') : text;
}

/** Returns a scale with round limits that contains `range`, and at most `maxTickCount` ticks. */
export function createValueScale(range: ValueRange, maxTickCount: number): ValueScale {
  if (range.min > range.max) return { min: 0, max: 1, ticks: [] };
  const [low, high] = [range.min, range.max].map((value) =>
    clampNumber(value, -MAX_MAGNITUDE, MAX_MAGNITUDE),
  ) as [number, number];
  const isFlat = high - low < Math.max(Math.abs(high) * 1e-14, MIN_SPAN);
  const padding = isFlat ? Math.max(1, Math.abs(high) * 1e-14) : 0;
  const scale = scaleLinear()
    .domain([low - padding, high + padding])
    .nice(maxTickCount);
  const [min, max] = scale.domain() as [number, number];
  const isWholeRange = Number.isInteger(low) && Number.isInteger(high);
  const values = scale.ticks(maxTickCount).filter((value) => !isWholeRange || Number.isInteger(value));
  const stride = Math.ceil(values.length / maxTickCount);
  const ticks = values
    .filter((_, index) => index % stride === 0)
    .map((value) => ({ value, text: formatTick(value) }));
  return { min, max, ticks: ticks.filter(({ text }, index) => text !== ticks[index - 1]?.text) };
}

/** Lists round local times in `range` that are at least `minStepMs` apart. */
export function listTimeTicks({ startMs, endMs }: TimeRange, minStepMs: number) {
  const scale = scaleTime().domain([startMs, endMs]);
  const getStepMs = ([first, second]: Date[]) => (first && second ? +second - +first : endMs - startMs);
  let count = (endMs - startMs) / minStepMs;
  let dates = scale.ticks(count);
  while (dates.length > 1 && getStepMs(dates) < minStepMs) dates = scale.ticks((count *= 0.8));
  const hasUnit = (unitMs: number) => dates.some((date) => +date % unitMs !== 0);
  const coarsePattern = endMs - startMs > DAY_MS ? 'MM-dd HH:mm' : 'HH:mm';
  const pattern = hasUnit(1000) ? 'HH:mm:ss.S' : hasUnit(60_000) ? 'HH:mm:ss' : coarsePattern;
  return dates.map((date) => ({ timeMs: +date, text: lightFormat(date, pattern) }));
}
