import { appendToGroup } from '../common/lists';
import type { IoPoint } from '../io/types';
import type { Transaction } from '../project/transaction';

/** The fields of a point that commissioning fills in, as opposed to those that describe its wiring. */
type IoResult = Pick<IoPoint, 'status' | 'note' | 'photoFile' | 'check'>;

export const EMPTY_IO_RESULT: IoResult = { status: 'open', note: '' };

export function areResultsEqual(left: IoResult, right: IoResult): boolean {
  return (
    left.status === right.status &&
    left.note === right.note &&
    left.photoFile === right.photoFile &&
    left.check?.at === right.check?.at &&
    left.check?.checker === right.check?.checker
  );
}

export function replaceResult(point: IoPoint, result: IoResult, updatedAt: string): IoPoint {
  const { status, note, photoFile, check } = result;
  return { ...point, status, note, photoFile, check, updatedAt };
}

/**
 * Sets `resultPointIds` on the I/O change entries of `transaction`, from its effect on `points`. A point belongs
 * to the entry that targets it, or else to the first I/O entry. A transaction that sets the field is kept as is.
 */
export function annotateResultChanges(points: readonly IoPoint[], transaction: Transaction): Transaction {
  const entries = transaction.changeEntries?.put ?? [];
  const ioEntries = entries.filter((entry) => entry.targetType === 'io');
  const [firstEntry] = ioEntries;
  if (!transaction.ioPoints || !firstEntry || ioEntries.some((entry) => entry.resultPointIds))
    return transaction;

  const { put = [], remove = [] } = transaction.ioPoints;
  const previousResults = new Map(put.map(({ id }) => [id, EMPTY_IO_RESULT]));
  for (const point of points) if (previousResults.has(point.id)) previousResults.set(point.id, point);
  const changedIds = put
    .filter((point) => !areResultsEqual(point, previousResults.get(point.id) ?? EMPTY_IO_RESULT))
    .map(({ id }) => id)
    .concat(remove.filter((id) => !previousResults.has(id)));

  const entriesByTargetId = new Map(ioEntries.map((entry) => [entry.targetId, entry]));
  const pointIdsByEntryId = new Map<string, string[]>();
  for (const pointId of changedIds)
    appendToGroup(pointIdsByEntryId, (entriesByTargetId.get(pointId) ?? firstEntry).id, pointId);
  const annotatedEntries = entries.map((entry) => {
    const resultPointIds = pointIdsByEntryId.get(entry.id);
    return resultPointIds ? { ...entry, resultPointIds } : entry;
  });
  return { ...transaction, changeEntries: { ...transaction.changeEntries, put: annotatedEntries } };
}
