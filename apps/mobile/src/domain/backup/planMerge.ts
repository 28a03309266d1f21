import { areResultsEqual, EMPTY_IO_RESULT, replaceResult } from '../changes/ioResults';
import type { ChangeEntry } from '../changes/types';
import { indexById, indexUniqueItems } from '../common/lists';
import { hasCheckRecord } from '../io/pointEdits';
import type { IoPoint } from '../io/types';
import type { Collections } from '../project/collections';

/** `local` is this device, `incoming` the backup. */
export type MergeSide = 'local' | 'incoming';
type MergeInput = Pick<Collections, 'ioPoints' | 'changeEntries'>;

export interface PointVersion {
  point: IoPoint;
  /** The latest entry that changed the point's result and that the other side lacks. */
  unsharedChange?: ChangeEntry;
  changedAt: string;
}

export interface MergeConflict extends Record<MergeSide, PointVersion> {
  defaultSide: MergeSide;
  /** True if the other device had the local result, and set that very point back to open. */
  isReopened: boolean;
}

export interface MergePlan {
  /** Local points with the result that only the backup changed, or for which it has a new second photo. */
  updatedPoints: IoPoint[];
  /** Points that were created on the other device. */
  addedPoints: IoPoint[];
  /** Points whose result the user must see before the merge. Those whose default erases a status come first. */
  conflicts: MergeConflict[];
  /** Points with a new result in the backup that were deleted on this device. The merge adds them again. */
  restoredPoints: IoPoint[];
  /** The backup's entries about the merged results. Storing them marks those changes as seen. */
  incomingEntries: ChangeEntry[];
}

function subtractById<Item extends { id: string }>(
  items: readonly Item[],
  otherItems: readonly Item[],
): Item[] {
  const otherIds = new Set(otherItems.map(({ id }) => id));
  return items.filter(({ id }) => !otherIds.has(id));
}

/** A key that several points share maps to undefined. */
function indexByTagAndAddress(points: readonly IoPoint[]): Map<string, IoPoint | undefined> {
  return indexUniqueItems(points, ({ tag, address }) => `${tag}\n${address}`.toLowerCase());
}

/** Maps incoming IDs to local points. A point that each device imported by itself has two IDs. */
function matchPoints(localPoints: readonly IoPoint[], incomingPoints: readonly IoPoint[]) {
  const localPointsById = indexById(localPoints);
  const unmatchedLocalPoints = indexByTagAndAddress(subtractById(localPoints, incomingPoints));
  for (const [key, incomingPoint] of indexByTagAndAddress(subtractById(incomingPoints, localPoints))) {
    const localPoint = unmatchedLocalPoints.get(key);
    if (incomingPoint && localPoint) localPointsById.set(incomingPoint.id, localPoint);
  }
  return localPointsById;
}

/** `entries` are in chronological order, so each point maps to its latest. */
function indexResultChanges(entries: readonly ChangeEntry[]): Map<string, ChangeEntry> {
  const entriesByPointId = new Map<string, ChangeEntry>();
  for (const entry of entries)
    entry.resultPointIds?.forEach((pointId) => entriesByPointId.set(pointId, entry));
  return entriesByPointId;
}

function describeVersion(point: IoPoint, unsharedChanges: ReadonlyMap<string, ChangeEntry>): PointVersion {
  const unsharedChange = unsharedChanges.get(point.id);
  return { point, unsharedChange, changedAt: unsharedChange?.at ?? point.check?.at ?? point.updatedAt };
}

/** True if taking `version` in place of `other` would set a point with a result back to open. */
export function erasesStatus(version: PointVersion, other: PointVersion): boolean {
  return version.point.status === 'open' && other.point.status !== 'open';
}

function erasesStatusByDefault({ local, incoming, defaultSide }: MergeConflict): boolean {
  return defaultSide === 'local' ? erasesStatus(local, incoming) : erasesStatus(incoming, local);
}

/** A check on the plant outranks one on the simulator, which outranks N/A, which outranks an open point. */
function rankStatus({ point: { status, check } }: PointVersion): number {
  if (!hasCheckRecord(status)) return status === 'open' ? 0 : 1;
  return check?.source === 'simulator' ? 2 : 3;
}

/** The higher rank wins, and then the later status. The time of a check excludes later edits of its note. */
function selectDefaultSide(local: PointVersion, incoming: PointVersion): MergeSide {
  const rankDifference = rankStatus(incoming) - rankStatus(local);
  if (rankDifference !== 0) return rankDifference > 0 ? 'incoming' : 'local';
  const getSortKey = ({ point, changedAt }: PointVersion) => (point.check?.at ?? changedAt) + changedAt;
  return getSortKey(incoming) > getSortKey(local) ? 'incoming' : 'local';
}

function createConflict(
  local: PointVersion,
  incoming: PointVersion,
  hasSharedResult: boolean,
): MergeConflict {
  const isReopened =
    hasSharedResult && !local.unsharedChange && incoming.unsharedChange?.targetId === incoming.point.id;
  return {
    local,
    incoming,
    isReopened,
    defaultSide: isReopened ? 'incoming' : selectDefaultSide(local, incoming),
  };
}

/**
 * Compares the I/O results of two versions of a project. A side has changed a point if it holds a change entry for
 * that point's result which the other side lacks, so the two clocks matter only for a conflict's default.
 */
export function planMerge(localInput: MergeInput, incomingInput: MergeInput): MergePlan {
  const localPointsById = matchPoints(localInput.ioPoints, incomingInput.ioPoints);
  const unsharedIncomingEntries = subtractById(incomingInput.changeEntries, localInput.changeEntries);
  const unsharedLocalEntries = subtractById(localInput.changeEntries, incomingInput.changeEntries);
  const incomingChanges = indexResultChanges(unsharedIncomingEntries);
  const localChanges = indexResultChanges(unsharedLocalEntries);
  const sharedChanges = indexResultChanges(
    subtractById(incomingInput.changeEntries, unsharedIncomingEntries),
  );
  const secondPhotoPointIds = new Set(
    unsharedIncomingEntries.filter(({ photoFile }) => photoFile).map(({ targetId }) => targetId),
  );
  const updatedPoints: IoPoint[] = [];
  const addedPoints: IoPoint[] = [];
  const conflicts: MergeConflict[] = [];
  const restoredPoints: IoPoint[] = [];

  for (const incomingPoint of incomingInput.ioPoints) {
    const localPoint = localPointsById.get(incomingPoint.id);
    if (!localPoint) {
      const isDeletedLocally = localChanges.has(incomingPoint.id) || sharedChanges.has(incomingPoint.id);
      if (!isDeletedLocally) addedPoints.push(incomingPoint);
      else if (incomingChanges.has(incomingPoint.id) && !areResultsEqual(incomingPoint, EMPTY_IO_RESULT))
        restoredPoints.push(incomingPoint);
      continue;
    }
    const local = describeVersion(localPoint, localChanges);
    const incoming = describeVersion(incomingPoint, incomingChanges);
    if (areResultsEqual(localPoint, incomingPoint) || (local.unsharedChange && !incoming.unsharedChange)) {
      if (secondPhotoPointIds.has(incomingPoint.id)) updatedPoints.push(localPoint);
      continue;
    }
    if (incoming.unsharedChange && !local.unsharedChange && !erasesStatus(incoming, local))
      updatedPoints.push(replaceResult(localPoint, incomingPoint, incoming.changedAt));
    else conflicts.push(createConflict(local, incoming, sharedChanges.has(incomingPoint.id)));
  }

  const addedIds = new Set([...addedPoints, ...restoredPoints].map(({ id }) => id));
  // Entries about a point that either side has deleted describe nothing that the merge applies.
  const mergedIds = new Set(
    incomingInput.ioPoints.map(({ id }) => id).filter((id) => localPointsById.has(id) || addedIds.has(id)),
  );
  const getLocalId = (pointId: string) => localPointsById.get(pointId)?.id ?? pointId;
  const incomingEntries = unsharedIncomingEntries
    .filter(
      ({ resultPointIds, targetId, photoFile }) =>
        resultPointIds?.some((id) => mergedIds.has(id)) ||
        (targetId && (photoFile ? mergedIds : addedIds).has(targetId)),
    )
    .map((entry) => ({
      ...entry,
      targetId: entry.targetId && getLocalId(entry.targetId),
      resultPointIds: entry.resultPointIds?.map(getLocalId),
    }));
  return {
    updatedPoints,
    addedPoints,
    conflicts: [
      ...conflicts.filter(erasesStatusByDefault),
      ...conflicts.filter((conflict) => !erasesStatusByDefault(conflict)),
    ],
    restoredPoints,
    incomingEntries,
  };
}
