import { joinDetails } from '../common/format';
import { sortNaturally } from '../common/naturalSort';
import { containsWords, splitSearchWords } from '../common/textSearch';
import { findDuplicatePointIds } from './duplicateAddresses';
import { getLivePath } from './livePath';
import { memoizeByReference } from '../common/memoizeByReference';
import type { IoSortField } from './sortPoints';
import { IO_STATUS_LABELS, type IoKind, type IoPoint, type IoStatus } from './types';

/** An empty array accepts every value. */
export interface IoQuery {
  searchText: string;
  statuses: readonly IoStatus[];
  kinds: readonly IoKind[];
  /** The empty string selects the points without a plant code. */
  plantCodes: readonly string[];
  /** Only points whose path the controller lacks or whose address is used twice. */
  isFlaggedOnly: boolean;
  sortField: IoSortField;
}

export const DEFAULT_IO_QUERY: IoQuery = {
  searchText: '',
  statuses: [],
  kinds: [],
  plantCodes: [],
  isFlaggedOnly: false,
  sortField: 'tag',
};

const getSearchableText = memoizeByReference(
  ({ tag, address, description, terminal, cable, plantCode, note }: IoPoint) =>
    `${tag} ${address} ${description} ${terminal} ${cable} ${plantCode} ${note}`.toLowerCase(),
);

function acceptsValue<Value>(acceptedValues: readonly Value[], value: Value): boolean {
  return acceptedValues.length === 0 || acceptedValues.includes(value);
}

export function isPathMissing(point: IoPoint, missingPaths: ReadonlySet<string>): boolean {
  return missingPaths.size > 0 && missingPaths.has(getLivePath(point) ?? '');
}

/** Keeps the order of `points`, which must be the whole list. Every search word must occur in some field. */
export function filterPoints(
  points: readonly IoPoint[],
  query: IoQuery,
  missingPaths: ReadonlySet<string>,
): IoPoint[] {
  const words = splitSearchWords(query.searchText);
  const duplicateIds = query.isFlaggedOnly ? findDuplicatePointIds(points) : undefined;
  return points.filter(
    (point) =>
      acceptsValue(query.statuses, point.status) &&
      acceptsValue(query.kinds, point.kind) &&
      acceptsValue(query.plantCodes, point.plantCode) &&
      (!duplicateIds || duplicateIds.has(point.id) || isPathMissing(point, missingPaths)) &&
      (words.length === 0 || containsWords(getSearchableText(point), words)),
  );
}

export function clearFilters({ sortField }: IoQuery): IoQuery {
  return { ...DEFAULT_IO_QUERY, sortField };
}

export function formatPlantCode(plantCode: string): string {
  return plantCode || 'No plant code';
}

/** Returns an empty string if `query` accepts every point. */
export function describeFilters({ searchText, statuses, kinds, plantCodes, isFlaggedOnly }: IoQuery): string {
  return joinDetails(
    plantCodes.map(formatPlantCode).join(', '),
    statuses.map((status) => IO_STATUS_LABELS[status]).join(', '),
    kinds.join(', '),
    isFlaggedOnly && 'Flagged',
    searchText.trim() && `“${searchText.trim()}”`,
  );
}

export function listPlantCodes(points: readonly IoPoint[]): string[] {
  return sortNaturally([...new Set(points.map(({ plantCode }) => plantCode))], (plantCode) => plantCode);
}
