const WINDOW_SIZE = 20;
const MIN_INTERVAL_COUNT = 3;
/** Timer jitter below this ratio of the chosen interval is not reported. */
const SLOW_RATIO = 1.15;
const OVERDUE_MARGIN_MS = 1000;

/** Measures the achieved sampling interval, and detects breaks that the connection did not report. */
export class IntervalMeter {
  private readonly intervalsMs: number[] = [];
  private intervalSumMs = 0;
  private previousTimeMs?: number;

  constructor(private readonly chosenIntervalMs: number) {}

  /**
   * Returns the time since the previous sample if it is a discontinuity: negative after the clock was set back,
   * or overdue after the app was suspended or the clock was set forward.
   */
  addSample(timeMs: number): number | undefined {
    const { previousTimeMs, intervalsMs } = this;
    this.previousTimeMs = timeMs;
    if (previousTimeMs === undefined) return undefined;
    const elapsedMs = timeMs - previousTimeMs;
    if (elapsedMs < 0) return elapsedMs;
    const limitMs = 2 * Math.max(this.chosenIntervalMs, this.getMeanIntervalMs()) + OVERDUE_MARGIN_MS;
    // The cap keeps one long break from dominating the mean, while a slow controller still raises the limit.
    const intervalMs = Math.min(elapsedMs, Math.round(limitMs));
    this.intervalSumMs += intervalMs;
    if (intervalsMs.push(intervalMs) > WINDOW_SIZE) this.intervalSumMs -= intervalsMs.shift() as number;
    return elapsedMs > limitMs ? elapsedMs : undefined;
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

  private getMeanIntervalMs(): number {
    return this.intervalSumMs / Math.max(1, this.intervalsMs.length);
  }
}
