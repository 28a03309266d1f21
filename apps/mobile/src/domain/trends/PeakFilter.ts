import { SAMPLE_CAPACITY, SampleBuffer } from './SampleBuffer';

interface Sample {
  timeMs: number;
  values: readonly number[];
}

/**
 * Reduces any number of samples to one SampleBuffer. Of each group of consecutive samples it keeps the first, the
 * last, and those with a series' minimum or maximum, so that every kept sample is a real one with its own time.
 */
export class PeakFilter {
  private readonly output: SampleBuffer;
  private readonly groupCount: number;
  private groupIndex = 0;
  private first?: Sample;
  private last?: Sample;
  private lowest: (Sample | undefined)[] = [];
  private highest: (Sample | undefined)[] = [];

  constructor(private readonly seriesCount: number) {
    this.output = new SampleBuffer(seriesCount);
    this.groupCount = Math.floor(SAMPLE_CAPACITY / (2 * seriesCount + 2));
  }

  /** `fraction` is the sample's position in the whole input, from 0 to 1, and must not decrease. */
  addSample(sample: Sample, fraction: number): void {
    const groupIndex = Math.min(Math.floor(fraction * this.groupCount), this.groupCount - 1);
    if (groupIndex > this.groupIndex) {
      this.flushGroup();
      this.groupIndex = groupIndex;
    }
    this.first ??= sample;
    this.last = sample;
    const { lowest, highest } = this;
    for (let index = 0; index < this.seriesCount; index += 1) {
      const value = sample.values[index] as number;
      if (!Number.isFinite(value)) continue;
      if (value < (lowest[index]?.values[index] ?? Infinity)) lowest[index] = sample;
      if (value > (highest[index]?.values[index] ?? -Infinity)) highest[index] = sample;
    }
  }

  finishOutput(): SampleBuffer {
    this.flushGroup();
    return this.output;
  }

  private flushGroup(): void {
    const keptSamples = [...new Set([this.first, ...this.lowest, ...this.highest, this.last])]
      .filter((sample) => sample !== undefined)
      .sort((left, right) => left.timeMs - right.timeMs);
    for (const { timeMs, values } of keptSamples) this.output.appendSample(timeMs, values);
    this.first = this.last = undefined;
    this.lowest = [];
    this.highest = [];
  }
}
