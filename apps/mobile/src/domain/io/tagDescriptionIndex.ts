import { joinDetails } from '../common/format';
import type { TagDescription } from '../tags/records';
import { getLivePath } from './livePath';
import type { IoPoint } from './types';

interface DescriptionSources {
  tagDescriptions: readonly TagDescription[];
  ioPoints: readonly IoPoint[];
}

type DescriptionIndex = ReadonlyMap<string, TagDescription>;

const cache = new WeakMap<object, { ioPoints: readonly IoPoint[]; index: DescriptionIndex }>();

function buildIndex({ tagDescriptions, ioPoints }: DescriptionSources): DescriptionIndex {
  const index = new Map(tagDescriptions.map((entry) => [entry.id, entry]));
  const pointPaths = new Set<string>();
  for (const point of ioPoints) {
    const path = getLivePath(point);
    if (!path) continue;
    const id = path.toLowerCase();
    const previousText = index.get(id)?.description;
    const tag = point.tag !== path && point.tag;
    const description = pointPaths.has(id)
      ? joinDetails(previousText, tag, point.description, point.terminal)
      : joinDetails(tag, point.description || previousText, point.terminal);
    pointPaths.add(id);
    if (description) index.set(id, { id, path, description });
  }
  return index;
}

function hasSameDescription(point: IoPoint, other: IoPoint | undefined): boolean {
  return (
    point === other ||
    (point.tag === other?.tag &&
      point.address === other.address &&
      point.description === other.description &&
      point.terminal === other.terminal)
  );
}

/**
 * Returns the descriptions by lower-case path: the imported ones, and the device tag, description and terminal of
 * each I/O point. The result keeps its identity across edits of other fields, such as a point's status.
 */
export function selectDescriptionIndex(sources: DescriptionSources): DescriptionIndex {
  const { tagDescriptions, ioPoints } = sources;
  const cached = cache.get(tagDescriptions);
  if (cached?.ioPoints === ioPoints) return cached.index;
  const index =
    cached?.ioPoints.length === ioPoints.length &&
    ioPoints.every((point, pointIndex) => hasSameDescription(point, cached.ioPoints[pointIndex]))
      ? cached.index
      : buildIndex(sources);
  cache.set(tagDescriptions, { ioPoints, index });
  return index;
}
