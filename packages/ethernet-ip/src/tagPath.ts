export interface TagPathSegment {
  name: string;
  /** One index per dimension; empty if the segment has no subscript. */
  indices: number[];
}

export interface TagPath {
  /** A program scope, such as `Program:Main`, is the first segment. */
  segments: TagPathSegment[];
  /** The trailing bit number of `Count.5`. */
  bitIndex?: number;
}

const SEGMENT_PATTERN = /^([\p{L}_][\p{L}\p{N}_:]*)(?:\[ *(\d{1,9}(?: *, *\d{1,9}){0,2}) *\])?$/u;
const BIT_PATTERN = /^\d{1,2}$/;

/** Parses a symbolic path such as `Program:Main.Motor[3].Status.5`. Returns undefined for invalid syntax. */
export function parseTagPath(text: string): TagPath | undefined {
  const parts = text.split('.');
  const bitIndex = parts.length > 1 && BIT_PATTERN.test(parts.at(-1) ?? '') ? Number(parts.pop()) : undefined;
  const segments: TagPathSegment[] = [];
  for (const part of parts) {
    const [, name, subscript] = SEGMENT_PATTERN.exec(part) ?? [];
    if (name === undefined) return undefined;
    segments.push({ name, indices: subscript?.split(',').map(Number) ?? [] });
  }
  return { segments, bitIndex };
}
