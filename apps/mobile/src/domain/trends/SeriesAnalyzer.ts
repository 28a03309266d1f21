/** The time between two consecutive edges, both of which were observed. */
export interface Pulse {
  startMs: number;
  durationMs: number;
  isOn: boolean;
}

/** Covers every sample of one tag, including those that the SampleBuffer has dropped. */
export interface SeriesSummary {
  path: string;
  isDigital: boolean;
  /** Undefined until the first finite value. */
  extremes?: { min: number; minAtMs: number; max: number; maxAtMs: number };
  /** The number of samples that were unreadable, NaN or infinite. */
  missingCount: number;
  edgeCount: number;
  shortestPulse?: Pulse;
}

/** Accumulates a SeriesSummary in constant memory. */
export class SeriesAnalyzer {
  hasBooleanType = false;
  private readonly extremes = { min: Infinity, minAtMs: 0, max: -Infinity, maxAtMs: 0 };
  private missingCount = 0;
  private edgeCount = 0;
  private shortestPulse?: Pulse;
  private previousValue?: number;
  private previousEdgeMs?: number;

  constructor(readonly path: string) {}

  /**
   * A pulse that begins with this sample is measured from `pulseStartMs`. The latest of equal extremes and pulses
   * wins, as it stays in the SampleBuffer longest.
   */
  addValue(timeMs: number, value: number, pulseStartMs: number): void {
    if (!Number.isFinite(value)) {
      this.missingCount += 1;
      return this.markGap();
    }
    const { extremes, previousValue, previousEdgeMs } = this;
    if (value <= extremes.min) {
      extremes.min = value;
      extremes.minAtMs = timeMs;
    }
    if (value >= extremes.max) {
      extremes.max = value;
      extremes.maxAtMs = timeMs;
    }
    this.previousValue = value;
    if (!this.hasBooleanType || previousValue === undefined || value === previousValue) return;
    this.edgeCount += 1;
    this.previousEdgeMs = pulseStartMs;
    if (previousEdgeMs === undefined) return;
    const durationMs = timeMs - previousEdgeMs;
    if (durationMs <= (this.shortestPulse?.durationMs ?? Infinity))
      this.shortestPulse = { startMs: previousEdgeMs, durationMs, isOn: previousValue !== 0 };
  }

  /** No edge or pulse is measured across a gap. */
  markGap(): void {
    this.previousValue = this.previousEdgeMs = undefined;
  }

  shiftTimes(deltaMs: number): void {
    this.extremes.minAtMs += deltaMs;
    this.extremes.maxAtMs += deltaMs;
    this.shortestPulse &&= { ...this.shortestPulse, startMs: this.shortestPulse.startMs + deltaMs };
  }

  getSummary(): SeriesSummary {
    const { path, extremes, missingCount, edgeCount, shortestPulse } = this;
    return {
      path,
      // A download can change a tag's type, and a step lane cannot show the earlier numbers.
      isDigital: this.hasBooleanType && extremes.min >= 0 && extremes.max <= 1,
      extremes: extremes.min <= extremes.max ? { ...extremes } : undefined,
      missingCount,
      edgeCount,
      shortestPulse,
    };
  }
}
