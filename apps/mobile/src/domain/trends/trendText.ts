import { lightFormat } from 'date-fns/lightFormat';

import { formatCount, formatDuration, formatInteger, joinDetails } from '../common/format';
import type { Pulse, SeriesSummary } from './SeriesAnalyzer';

export function formatPreciseTime(timeMs: number): string {
  return lightFormat(timeMs, 'HH:mm:ss.SSS');
}

/** Keeps tenths of a second up to one minute: "300 ms", "1.2 s", "60 s", "2 min 04 s". */
export function formatInterval(durationMs: number): string {
  const usesSeconds = durationMs >= 1000 && durationMs <= 60_000;
  return usesSeconds ? `${Math.round(durationMs / 100) / 10} s` : formatDuration(durationMs);
}

/** A chart holds 64-bit floats, so a larger integer than they represent exactly is marked as approximate. */
export function formatSampleValue(value: number, isDigital = false): string {
  if (Number.isNaN(value)) return 'no value';
  if (isDigital) return value === 0 ? 'Off' : 'On';
  return Math.abs(value) > Number.MAX_SAFE_INTEGER ? `≈${value.toExponential(6)}` : String(value);
}

export function describePulse({ durationMs, isOn }: Pulse): string {
  return `${formatInterval(durationMs)} ${isOn ? 'On' : 'Off'}`;
}

export function describeSeries(series: SeriesSummary): string {
  const { isDigital, extremes, edgeCount, shortestPulse, missingCount } = series;
  const missingText = missingCount > 0 && `${formatInteger(missingCount)} without a value`;
  if (!extremes) return missingText || 'no samples yet';
  return isDigital
    ? joinDetails(
        formatCount(edgeCount, 'edge'),
        shortestPulse && `shortest pulse ${describePulse(shortestPulse)}`,
        missingText,
      )
    : joinDetails(
        `min ${formatSampleValue(extremes.min)}`,
        `max ${formatSampleValue(extremes.max)}`,
        missingText,
      );
}
