import type { Point } from '../../common/geometry';

/**
 * A block or a segment as seen by tracks of one orientation. `low` and `high` bound it across the tracks, and
 * are equal for a segment; `start` and `end` bound it along them.
 */
export interface Span {
  low: number;
  high: number;
  start: number;
  end: number;
  /** The ID of the block or link. */
  ownerId: string;
}

const BUCKET_SIZE = 32;

/** A spatial hash of spans by their cross-axis extent. */
export class SpanIndex {
  private readonly buckets = new Map<number, Span[]>();

  addSpan(span: Span): void {
    for (let key = Math.floor(span.low / BUCKET_SIZE); key * BUCKET_SIZE <= span.high; key += 1) {
      const bucket = this.buckets.get(key);
      if (bucket) bucket.push(span);
      else this.buckets.set(key, [span]);
    }
  }

  removeSpan(span: Span): void {
    for (let key = Math.floor(span.low / BUCKET_SIZE); key * BUCKET_SIZE <= span.high; key += 1) {
      const bucket = this.buckets.get(key);
      bucket?.splice(bucket.indexOf(span), 1);
    }
  }

  /** Returns the spans that intersect the open region. A span that covers several buckets may repeat. */
  findSpans(low: number, high: number, start: number, end: number): Span[] {
    const spans: Span[] = [];
    const scanBucket = (bucket: Span[]) => {
      for (let index = 0, count = bucket.length; index < count; index += 1) {
        const span = bucket[index]!;
        if (span.start < end && span.end > start && span.low < high && span.high > low) spans.push(span);
      }
    };
    if (high - low > this.buckets.size * BUCKET_SIZE) {
      this.buckets.forEach(scanBucket);
      return spans;
    }
    for (let key = Math.floor(low / BUCKET_SIZE); key * BUCKET_SIZE < high; key += 1) {
      const bucket = this.buckets.get(key);
      if (bucket) scanBucket(bucket);
    }
    return spans;
  }
}

export function createSegmentSpan(from: Point, to: Point, ownerId: string): Span {
  return from.y === to.y
    ? { low: from.y, high: from.y, start: Math.min(from.x, to.x), end: Math.max(from.x, to.x), ownerId }
    : { low: from.x, high: from.x, start: Math.min(from.y, to.y), end: Math.max(from.y, to.y), ownerId };
}
