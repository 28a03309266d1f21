const FAN_OUT = 4;

/** 109 minutes at an interval of 100 ms. A multiple of the largest block size. */
export const SAMPLE_CAPACITY = 65_536;

/** Level 0 holds the samples. A node of each further level summarizes FAN_OUT nodes of the level below. */
const BLOCK_SIZES = [1, 4, 16, 64, 256, 1024, 4096];
const LEVEL_COUNT = BLOCK_SIZES.length;
const LEVEL_OFFSETS = [0];
for (const blockSize of BLOCK_SIZES)
  LEVEL_OFFSETS.push((LEVEL_OFFSETS.at(-1) as number) + SAMPLE_CAPACITY / blockSize);
const NODE_COUNT = LEVEL_OFFSETS[LEVEL_COUNT] as number;

function getNodeIndex(level: number, sampleIndex: number): number {
  return (LEVEL_OFFSETS[level] as number) + (sampleIndex % SAMPLE_CAPACITY) / (BLOCK_SIZES[level] as number);
}

/** Shortens an index range by less than a third, so that it ends with a whole block and few nodes cover it. */
export function alignEndIndex(startIndex: number, endIndex: number): number {
  let blockSize = 1;
  while (blockSize * FAN_OUT * 3 <= endIndex - startIndex) blockSize *= FAN_OUT;
  return endIndex - (endIndex % blockSize);
}

/** `min` exceeds `max` if there is no value. */
export interface ValueRange {
  min: number;
  max: number;
}

/** NaN marks a missing value. Every comparison with it is false, so minima and maxima skip it. */
interface SeriesNodes {
  minima: Float64Array;
  maxima: Float64Array;
}

/** Only the nodes of existing samples are read, so an empty buffer leaves the memory untouched. */
function createSeriesNodes(hasSamples: boolean): SeriesNodes {
  const createNodes = () => new Float64Array(NODE_COUNT).fill(NaN, 0, hasSamples ? NODE_COUNT : 0);
  return { minima: createNodes(), maxima: createNodes() };
}

/**
 * A ring of the latest SAMPLE_CAPACITY samples that finds the minimum and maximum of any index range in
 * logarithmic time. A sample keeps its index; the valid ones are `startIndex` to `endIndex - 1`.
 */
export class SampleBuffer {
  startIndex = 0;
  endIndex = 0;
  private readonly timesMs = new Float64Array(SAMPLE_CAPACITY);
  private series: SeriesNodes[];

  constructor(seriesCount: number) {
    this.series = Array.from({ length: seriesCount }, () => createSeriesNodes(false));
  }

  /** Series `i` becomes the former series `previousIndices[i]`, or an empty one for an index of -1. */
  rearrangeSeries(previousIndices: readonly number[]): void {
    this.series = previousIndices.map((index) => this.series[index] ?? createSeriesNodes(this.endIndex > 0));
  }

  /** `timeMs` must not precede the previous sample. A non-finite value is stored as missing. */
  appendSample(timeMs: number, values: readonly number[]): void {
    const nodeIndex = this.endIndex % SAMPLE_CAPACITY;
    this.timesMs[nodeIndex] = timeMs;
    for (let seriesIndex = 0; seriesIndex < this.series.length; seriesIndex += 1) {
      const { minima, maxima } = this.series[seriesIndex] as SeriesNodes;
      const value = values[seriesIndex] as number;
      minima[nodeIndex] = maxima[nodeIndex] = Number.isFinite(value) ? value : NaN;
    }
    this.endIndex += 1;
    this.startIndex = Math.max(0, this.endIndex - SAMPLE_CAPACITY);
    this.summarizeCompletedBlocks();
  }

  shiftTimes(deltaMs: number): void {
    this.timesMs.forEach((timeMs, index) => (this.timesMs[index] = timeMs + deltaMs));
  }

  getTimeMs(sampleIndex: number): number {
    return this.timesMs[sampleIndex % SAMPLE_CAPACITY] as number;
  }

  /** Returns NaN for a missing value. */
  getValue(seriesIndex: number, sampleIndex: number): number {
    return this.series[seriesIndex]?.minima[sampleIndex % SAMPLE_CAPACITY] ?? NaN;
  }

  /** Returns the index of the first sample at or after `timeMs`, or `endIndex`. */
  findIndex(timeMs: number): number {
    let low = this.startIndex;
    let high = this.endIndex;
    while (low < high) {
      const middle = low + ((high - low) >> 1);
      if ((this.timesMs[middle % SAMPLE_CAPACITY] as number) < timeMs) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  /** Returns undefined if the buffer is empty. */
  findNearestIndex(timeMs: number): number | undefined {
    if (this.endIndex === 0) return undefined;
    const nextIndex = Math.min(this.findIndex(timeMs), this.endIndex - 1);
    const previousIndex = Math.max(nextIndex - 1, this.startIndex);
    const isPreviousNearer = timeMs - this.getTimeMs(previousIndex) < this.getTimeMs(nextIndex) - timeMs;
    return isPreviousNearer ? previousIndex : nextIndex;
  }

  /** Lists the nodes that cover the samples from `startIndex` to `endIndex - 1`. They apply to every series. */
  listCoveringNodes(startIndex: number, endIndex: number): number[] {
    const nodeIndices: number[] = [];
    for (let level = 0, low = startIndex, high = endIndex; low < high; level += 1) {
      const blockSize = BLOCK_SIZES[level] as number;
      const parentSize = BLOCK_SIZES[level + 1];
      for (; low < high && (!parentSize || low % parentSize !== 0); low += blockSize)
        nodeIndices.push(getNodeIndex(level, low));
      for (; low < high && parentSize && high % parentSize !== 0; high -= blockSize)
        nodeIndices.push(getNodeIndex(level, high - blockSize));
    }
    return nodeIndices;
  }

  getValueRange(seriesIndex: number, nodeIndices: readonly number[]): ValueRange {
    const { minima, maxima } = this.series[seriesIndex] as SeriesNodes;
    let min = Infinity;
    let max = -Infinity;
    for (let index = nodeIndices.length - 1; index >= 0; index -= 1) {
      const nodeIndex = nodeIndices[index] as number;
      const nodeMin = minima[nodeIndex] as number;
      const nodeMax = maxima[nodeIndex] as number;
      if (nodeMin < min) min = nodeMin;
      if (nodeMax > max) max = nodeMax;
    }
    return { min, max };
  }

  private summarizeCompletedBlocks(): void {
    for (let level = 1; level < LEVEL_COUNT; level += 1) {
      const blockSize = BLOCK_SIZES[level] as number;
      if (this.endIndex % blockSize !== 0) return;
      const blockStart = this.endIndex - blockSize;
      const firstChild = getNodeIndex(level - 1, blockStart);
      const children = [firstChild, firstChild + 1, firstChild + 2, firstChild + 3];
      const nodeIndex = getNodeIndex(level, blockStart);
      this.series.forEach(({ minima, maxima }, seriesIndex) => {
        const { min, max } = this.getValueRange(seriesIndex, children);
        minima[nodeIndex] = min;
        maxima[nodeIndex] = max;
      });
    }
  }
}
