import type { Span, SpanIndex } from './SpanIndex';

/** The free intervals of one track as ascending pairs: `[-Infinity, end0, start1, end1, …, Infinity]`. */
type FreeIntervals = readonly number[];

/** Parallel lines on which segments may run. */
export interface TrackSet {
  getCoordinate(trackIndex: number): number;
  /** Returns the index of the first track at or after `coordinate`. */
  findFirstIndex(coordinate: number): number;
  /** Returns the index of the last track at or before `coordinate`. */
  findLastIndex(coordinate: number): number;
  getFreeIntervals(trackIndex: number): FreeIntervals;
}

function findLowerBound(sortedValues: readonly number[], value: number): number {
  let low = 0;
  let high = sortedValues.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (sortedValues[middle]! < value) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Returns the offset of the pair that contains `position`, or -1 if the track is occupied there. */
export function findIntervalOffset(intervals: FreeIntervals, position: number): number {
  const index = findLowerBound(intervals, position);
  if (index & 1) return index - 1;
  return intervals[index] === position ? index : -1;
}

function computeFreeIntervals(...groups: { spans: Span[]; padding: number }[]): FreeIntervals {
  const spanCount = groups.reduce((count, { spans }) => count + spans.length, 0);
  const starts = new Float64Array(spanCount);
  const ends = new Float64Array(spanCount);
  let offset = 0;
  for (const { spans, padding } of groups) {
    for (let index = 0; index < spans.length; index += 1, offset += 1) {
      starts[offset] = spans[index]!.start - padding;
      ends[offset] = spans[index]!.end + padding;
    }
  }
  // The union of intervals depends only on the sorted starts and ends, which sort without a comparator.
  starts.sort();
  ends.sort();
  const intervals: number[] = [];
  let previousEnd = -Infinity;
  for (let index = 0; index < spanCount; index += 1) {
    if (starts[index]! >= previousEnd) intervals.push(previousEnd, starts[index]!);
    previousEnd = ends[index]!;
  }
  intervals.push(previousEnd, Infinity);
  return intervals;
}

export interface LatticeOptions {
  pitch: number;
  /** The minimum distance from a block beside the track. */
  sideClearance: number;
  /** The minimum distance from a block ahead on the track. */
  endClearance: number;
}

/** Tracks at fixed multiples of `pitch`, so that their positions do not depend on any block. */
export class LatticeTracks implements TrackSet {
  private readonly cache = new Map<number, FreeIntervals>();

  constructor(
    private readonly blocks: SpanIndex,
    private readonly segments: SpanIndex,
    private readonly options: LatticeOptions,
  ) {}

  getCoordinate(trackIndex: number): number {
    // Adding 0 normalizes negative zero.
    return trackIndex * this.options.pitch + 0;
  }

  findFirstIndex(coordinate: number): number {
    return Math.ceil(coordinate / this.options.pitch);
  }

  findLastIndex(coordinate: number): number {
    return Math.floor(coordinate / this.options.pitch);
  }

  getFreeIntervals(trackIndex: number): FreeIntervals {
    return this.cache.get(trackIndex) ?? this.buildTrack(trackIndex);
  }

  invalidateTracks({ low, high }: Span): void {
    if (this.cache.size === 0) return;
    const { pitch, sideClearance } = this.options;
    const margin = low === high ? pitch : sideClearance;
    for (let index = this.findLastIndex(low - margin) + 1; index * pitch < high + margin; index += 1)
      this.cache.delete(index);
  }

  private buildTrack(trackIndex: number): FreeIntervals {
    const { pitch, sideClearance, endClearance } = this.options;
    const findNearbySpans = (index: SpanIndex, distance: number) =>
      index.findSpans(trackIndex * pitch - distance, trackIndex * pitch + distance, -Infinity, Infinity);
    const intervals = computeFreeIntervals(
      { spans: findNearbySpans(this.blocks, sideClearance), padding: endClearance },
      { spans: findNearbySpans(this.segments, pitch), padding: pitch },
    );
    this.cache.set(trackIndex, intervals);
    return intervals;
  }
}

/** The distance of an edge track from its block. */
export const EDGE_OFFSET = 1 / 128;

/**
 * Tracks along every block edge, which ignore other links. They contain a path whenever one exists, however
 * narrow the gaps between blocks are.
 */
export class EdgeTracks implements TrackSet {
  private readonly coordinates: number[];
  private readonly cache: (FreeIntervals | undefined)[];

  constructor(private readonly blocks: SpanIndex) {
    const coordinates = new Set<number>();
    for (const { low, high } of new Set(blocks.findSpans(-Infinity, Infinity, -Infinity, Infinity)))
      coordinates.add(low - EDGE_OFFSET).add(high + EDGE_OFFSET);
    this.coordinates = Array.from(Float64Array.from(coordinates).sort());
    this.cache = this.coordinates.map(() => undefined);
  }

  getCoordinate(trackIndex: number): number {
    return this.coordinates[trackIndex]!;
  }

  findFirstIndex(coordinate: number): number {
    return findLowerBound(this.coordinates, coordinate);
  }

  findLastIndex(coordinate: number): number {
    const index = findLowerBound(this.coordinates, coordinate);
    return this.coordinates[index] === coordinate ? index : index - 1;
  }

  getFreeIntervals(trackIndex: number): FreeIntervals {
    const coordinate = this.coordinates[trackIndex]!;
    const padding = EDGE_OFFSET / 2;
    return (this.cache[trackIndex] ??= computeFreeIntervals({
      spans: this.blocks.findSpans(coordinate - padding, coordinate + padding, -Infinity, Infinity),
      padding,
    }));
  }
}
