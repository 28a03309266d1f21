const WINDOW_SIZE = 20;
const MIN_INTERVAL_COUNT = 3;
/** Timer jitter below this ratio of the chosen interval is not reported. */
const SLOW_RATIO = 1.15;
const OVERDUE_MARGIN_MS = 1000;
/** One skipped sample is jitter. At 100 ms, this marks every pause that could hide a pulse of 300 ms. */
const STALL_RATIO_OF_CHOSEN = 2.5;
/** Keeps a controller that is always slow from filling the chart with gaps. */
const STALL_RATIO_OF_MEDIAN = 1.5;

export interface SamplingBreak {
  /** A stall is a late sample. A discontinuity is so long that it may be a suspension or a clock change. */
  kind: 'stall' | 'discontinuity';
  /** The time since the previous sample; negative if the clock was set back. */
  elapsedMs: number;
}

/** Measures the achieved sampling interval, and detects breaks that the connection did not report. */
export class IntervalMeter {
  private readonly intervalsMs: number[] = [];
  private intervalSumMs = 0;
  private previousTimeMs?: number;

  constructor(private readonly chosenIntervalMs: number) {}

  /** Returns undefined if the time since the previous sample is ordinary. */
  addSample(timeMs: number): SamplingBreak | undefined {
    const { previousTimeMs, intervalsMs } = this;
    this.previousTimeMs = timeMs;
    if (previousTimeMs === undefined) return undefined;
    const elapsedMs = timeMs - previousTimeMs;
    if (elapsedMs < 0) return { kind: 'discontinuity', elapsedMs };
    const stallLimitMs = this.getStallLimitMs();
    const limitMs = 2 * Math.max(this.chosenIntervalMs, this.getMeanIntervalMs()) + OVERDUE_MARGIN_MS;
    // The cap keeps one long break from dominating the mean, while a slow controller still raises the limit.
    const intervalMs = Math.min(elapsedMs, Math.round(limitMs));
    this.intervalSumMs += intervalMs;
    if (intervalsMs.push(intervalMs) > WINDOW_SIZE) this.intervalSumMs -= intervalsMs.shift() as number;
    if (elapsedMs > limitMs) return { kind: 'discontinuity', elapsedMs };
    return elapsedMs > stallLimitMs ? { kind: 'stall', elapsedMs } : undefined;
  }

  /** Excludes the time until the next sample from the measurement. */
  markGap(): void {
    this.previousTimeMs = undefined;
  }

  /** Returns the achieved interval if it is longer than the chosen one. */
  getSlowIntervalMs(): number | undefined {
    const meanMs = this.getMeanIntervalMs();
    const isSlow =
      this.intervalsMs.length >= MIN_INTERVAL_COUNT && meanMs > this.chosenIntervalMs * SLOW_RATIO;
    return isSlow ? Math.round(meanMs / 10) * 10 : undefined;
  }

  /** Uses the median, because earlier stalls would raise a mean and hide the next one. */
  private getStallLimitMs(): number {
    const sortedMs = [...this.intervalsMs].sort((left, right) => left - right);
    const medianMs =
      sortedMs.length < MIN_INTERVAL_COUNT ? 0 : (sortedMs[(sortedMs.length - 1) >> 1] as number);
    return Math.max(this.chosenIntervalMs * STALL_RATIO_OF_CHOSEN, medianMs * STALL_RATIO_OF_MEDIAN);
  }

  private getMeanIntervalMs(): number {
    return this.intervalSumMs / Math.max(1, this.intervalsMs.length);
  }
}
