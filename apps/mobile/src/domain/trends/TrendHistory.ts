import { SampleBuffer } from './SampleBuffer';
import { SeriesAnalyzer, type SeriesSummary } from './SeriesAnalyzer';
import type { TimeRange } from './types';

/** What a chart shows. Everything but `samples` is immutable. */
export interface TrendData {
  samples: SampleBuffer;
  series: readonly SeriesSummary[];
  /** In order. Each runs from the last sample before it to the first one after it, or to Infinity. */
  gaps: readonly TimeRange[];
  /** From the first sample to the last; undefined without samples. */
  range?: TimeRange;
}

/** The samples, gaps and statistics of a set of tags, in bounded memory. */
export class TrendHistory {
  private readonly samples = new SampleBuffer(0);
  private analyzers: SeriesAnalyzer[] = [];
  private gaps: TimeRange[] = [];
  private isGapOpen = false;
  private lastTimeMs?: number;

  constructor(tagPaths: readonly string[]) {
    this.setTagPaths(tagPaths);
  }

  /** Tags that remain keep their history. */
  setTagPaths(tagPaths: readonly string[]): void {
    const previousPaths = this.analyzers.map(({ path }) => path);
    this.samples.rearrangeSeries(tagPaths.map((path) => previousPaths.indexOf(path)));
    this.analyzers = tagPaths.map(
      (path) => this.analyzers[previousPaths.indexOf(path)] ?? new SeriesAnalyzer(path),
    );
  }

  setBooleanType(seriesIndex: number, hasBooleanType: boolean): void {
    (this.analyzers[seriesIndex] as SeriesAnalyzer).hasBooleanType = hasBooleanType;
  }

  /** If `timeMs` precedes the previous sample, the clock was set back and the history moves with it. */
  appendSample(timeMs: number, values: readonly number[]): void {
    const { samples, analyzers } = this;
    let pulseStartMs = timeMs;
    if (this.lastTimeMs !== undefined) {
      if (timeMs < this.lastTimeMs) this.shiftTimes(timeMs - 1 - this.lastTimeMs);
      if (this.isGapOpen) {
        // Measured from the end of a stall, a long pulse that began in it would be reported as a short one.
        pulseStartMs = samples.getTimeMs(samples.endIndex - 1);
        this.gaps.push({ startMs: pulseStartMs, endMs: timeMs });
      }
    }
    this.isGapOpen = false;
    this.lastTimeMs = timeMs;
    samples.appendSample(timeMs, values);
    for (let index = 0; index < analyzers.length; index += 1)
      (analyzers[index] as SeriesAnalyzer).addValue(timeMs, values[index] as number, pulseStartMs);
  }

  /** The gap lasts until the next sample. */
  openGap(): void {
    this.isGapOpen = true;
    for (const analyzer of this.analyzers) analyzer.markGap();
  }

  /** Like `openGap`, but edges and pulses are still measured, so a dropout that was seen beside it counts. */
  markStall(): void {
    this.isGapOpen = true;
  }

  /** Drops the gaps that precede the oldest buffered sample. */
  pruneGaps(): void {
    const startMs = this.samples.getTimeMs(this.samples.startIndex);
    while (this.gaps[0] && this.gaps[0].endMs <= startMs) this.gaps.shift();
  }

  getData(): TrendData {
    const { samples, lastTimeMs } = this;
    const range =
      lastTimeMs === undefined
        ? undefined
        : { startMs: samples.getTimeMs(samples.startIndex), endMs: lastTimeMs };
    return {
      samples,
      series: this.analyzers.map((analyzer) => analyzer.getSummary()),
      gaps: this.gaps.concat(range && this.isGapOpen ? { startMs: range.endMs, endMs: Infinity } : []),
      range,
    };
  }

  private shiftTimes(deltaMs: number): void {
    this.openGap();
    this.samples.shiftTimes(deltaMs);
    this.gaps = this.gaps.map((gap) => ({ startMs: gap.startMs + deltaMs, endMs: gap.endMs + deltaMs }));
    for (const analyzer of this.analyzers) analyzer.shiftTimes(deltaMs);
  }
}
