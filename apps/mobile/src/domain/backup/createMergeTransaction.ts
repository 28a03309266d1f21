import { areResultsEqual, EMPTY_IO_RESULT, replaceResult } from '../changes/ioResults';
import { createChangeEntry, type ChangeEntry } from '../changes/types';
import type { EditContext } from '../common/EditContext';
import { formatCount, formatInteger, joinDetails } from '../common/format';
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

/** Appends the lines of `otherNote` that `note` lacks. */
function combineNotes(note: string, otherNote: string): string {
  const lines = note.split('\n');
  return [note, ...otherNote.split('\n').filter((line) => !lines.includes(line))].filter(Boolean).join('\n');
}

/** Takes the status of `side`, and keeps the other side's note and photo unless `side` has already seen them. */
function resolveConflict({ local, incoming, isReopened }: MergeConflict, side: MergeSide) {
  const [chosen, rejected] = side === 'local' ? [local, incoming] : [incoming, local];
  const other = isReopened && side === 'incoming' ? EMPTY_IO_RESULT : rejected.point;
  const photoFile = chosen.point.photoFile ?? other.photoFile;
  const result = { ...chosen.point, photoFile, note: combineNotes(chosen.point.note, other.note) };
  return {
    changedPoint: areResultsEqual(local.point, result)
      ? undefined
      : replaceResult(local.point, result, incoming.changedAt),
    displacedPhotoFile: other.photoFile === photoFile ? undefined : other.photoFile,
  };
}

export function createMergeTransaction(
  context: EditContext,
  localEntries: readonly ChangeEntry[],
  { updatedPoints, addedPoints, restoredPoints, conflicts, incomingEntries }: MergePlan,
  choices: MergeChoices,
) {
  // With empty `resultPointIds`, the next merge does not take this one for a change made on this device.
  const createEntry = (text: string, fields?: Pick<ChangeEntry, 'targetId' | 'photoFile'>) =>
    createChangeEntry(context, { ...fields, targetType: 'io', text, resultPointIds: [] });
  const replacedPoints = [...updatedPoints];
  const mergeEntries: ChangeEntry[] = [];
  for (const conflict of conflicts) {
    const side = getChosenSide(conflict, choices);
    const { changedPoint, displacedPhotoFile: photoFile } = resolveConflict(conflict, side);
    if (changedPoint) replacedPoints.push(changedPoint);
    const text = joinDetails(describeResolution(conflict, side), photoFile && 'Second photo kept');
    mergeEntries.push(createEntry(text, { targetId: conflict.local.point.id, photoFile }));
  }
  const newPoints = [...addedPoints, ...restoredPoints];
  mergeEntries.push(
    createEntry(
      `Merged a backup: ${formatCount(replacedPoints.length, 'point')} updated, ${formatInteger(newPoints.length)} added`,
    ),
  );
  const { put, remove } = interleaveEntries(localEntries, incomingEntries);
  return {
    ioPoints: { put: [...replacedPoints, ...newPoints] },
    changeEntries: { remove, put: [...put, ...mergeEntries] },
  } satisfies Transaction;
}
