import { replaceResult } from '../changes/ioResults';
import { createChangeEntry, type ChangeEntry } from '../changes/types';
import type { EditContext } from '../common/EditContext';
import { formatCount, formatInteger } from '../common/format';
import { IO_STATUS_LABELS } from '../io/types';
import type { Transaction } from '../project/transaction';
import type { MergeConflict, MergePlan, MergeSide } from './planMerge';

/** The user's choice per local point ID. A conflict without one takes its default. */
export type MergeChoices = ReadonlyMap<string, MergeSide>;

export function getChosenSide(conflict: MergeConflict, choices: MergeChoices): MergeSide {
  return choices.get(conflict.local.point.id) ?? conflict.defaultSide;
}

function describeResolution({ local, incoming }: MergeConflict, side: MergeSide): string {
  const localStatus = IO_STATUS_LABELS[local.point.status];
  const incomingStatus = IO_STATUS_LABELS[incoming.point.status];
  return side === 'incoming'
    ? `${local.point.tag} · Merge took the backup’s result: ${localStatus} → ${incomingStatus}`
    : `${local.point.tag} · Merge kept ${localStatus}; the backup had ${incomingStatus}`;
}

/** Interleaves by time and keeps the order within each log, by storing the later local entries again. */
function interleaveEntries(localEntries: readonly ChangeEntry[], incomingEntries: readonly ChangeEntry[]) {
  const put: ChangeEntry[] = [];
  const remove: string[] = [];
  let localIndex = localEntries.length - 1;
  for (const incomingEntry of [...incomingEntries].reverse()) {
    for (
      let entry = localEntries[localIndex];
      entry && entry.at > incomingEntry.at;
      entry = localEntries[--localIndex]
    ) {
      put.push(entry);
      remove.push(entry.id);
    }
    put.push(incomingEntry);
  }
  return { put: put.reverse(), remove };
}

export function createMergeTransaction(
  context: EditContext,
  localEntries: readonly ChangeEntry[],
  { updatedPoints, addedPoints, conflicts, incomingEntries }: MergePlan,
  choices: MergeChoices,
) {
  const replacedPoints = conflicts
    .filter((conflict) => getChosenSide(conflict, choices) === 'incoming')
    .map(({ local, incoming }) => replaceResult(local.point, incoming.point, incoming.changedAt))
    .concat(updatedPoints);
  const points = [...replacedPoints, ...addedPoints];
  // With empty `resultPointIds`, the next merge does not take this one for a change made on this device.
  const createEntry = (text: string, targetId?: string) =>
    createChangeEntry(context, { targetType: 'io', targetId, text, resultPointIds: [] });
  const mergeEntries = conflicts.map((conflict) =>
    createEntry(describeResolution(conflict, getChosenSide(conflict, choices)), conflict.local.point.id),
  );
  mergeEntries.push(
    createEntry(
      `Merged a backup: ${formatCount(replacedPoints.length, 'point')} updated, ${formatInteger(addedPoints.length)} added`,
    ),
  );
  const { put, remove } = interleaveEntries(localEntries, incomingEntries);
  return {
    ioPoints: { put: points },
    changeEntries: { remove, put: [...put, ...mergeEntries] },
  } satisfies Transaction;
}
