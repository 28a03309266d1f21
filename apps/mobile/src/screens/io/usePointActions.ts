import { router } from 'expo-router';

import { requestCheckerName } from '../../components/io/requestCheckerName';
import { confirmAction } from '../../components/overlay/dialogs';
import { runTask } from '../../components/overlay/runTask';
import { showToast } from '../../components/overlay/Toast';
import { formatCount } from '../../domain/common/format';
import {
  createDeleteTransaction,
  createEditTransaction,
  createRestoreResultsTransaction,
  createStatusTransaction,
  hasCheckRecord,
} from '../../domain/io/pointEdits';
import { createPointFieldsSchema, type IoField, type IoPointFields } from '../../domain/io/pointFields';
import { IO_STATUS_LABELS, type IoPoint, type IoStatus } from '../../domain/io/types';
import type { Transaction } from '../../domain/project/transaction';
import { useRuntime } from '../../hooks/useRuntime';
import { useSession } from '../../hooks/useSession';
import { getLastQuery } from './queryCache';

/** Saving more points than this takes long enough to need a progress sheet. */
const MAX_IMMEDIATE_POINT_COUNT = 100;

function describePoints(points: readonly IoPoint[]): string {
  return points.length === 1 && points[0] ? points[0].tag : formatCount(points.length, 'point');
}

/** Each action reads its points from the store when it commits, because they may have changed since the render. */
export function usePointActions() {
  const { settings } = useRuntime();
  const { store, loopCheck } = useSession();
  const { context } = store;

  const findPoints = (pointIds: readonly string[]) => {
    const ids = new Set(pointIds);
    return store.getState().ioPoints.filter(({ id }) => ids.has(id));
  };
  const commitEdit = (transaction: Transaction | undefined) =>
    transaction && store.commitTransaction(transaction);

  /** Returns the validation error if nothing was saved. */
  const setField = <Field extends IoField>(pointId: string, field: Field, value: IoPointFields[Field]) => {
    const [point] = findPoints([pointId]);
    if (!point) return undefined;
    const result = createPointFieldsSchema(store.getState().ioPoints, pointId).safeParse({
      ...point,
      [field]: value,
    });
    if (result.success) commitEdit(createEditTransaction(context, [point], { [field]: result.data[field] }));
    return result.error?.issues[0]?.message;
  };

  /** Resolves with the points as they were before the edit, or with undefined if nothing changed. */
  const editPoints = async (
    pointIds: readonly string[],
    createTransaction: (points: readonly IoPoint[]) => Transaction | undefined,
  ) => {
    const applyEdit = () => {
      const points = findPoints(pointIds);
      const transaction = createTransaction(points);
      commitEdit(transaction);
      return transaction && points;
    };
    if (pointIds.length <= MAX_IMMEDIATE_POINT_COUNT) return applyEdit();
    return runTask(
      { title: `Changing ${formatCount(pointIds.length, 'point')}`, failureTitle: 'Nothing was changed' },
      (monitor) => monitor.reportProgress(0).then(applyEdit),
    );
  };

  const setStatus = async (pointIds: readonly string[], status: IoStatus) => {
    const checker = hasCheckRecord(status) ? await requestCheckerName(settings) : '';
    const previousPoints = await editPoints(pointIds, (points) =>
      createStatusTransaction(context, points, status, checker),
    );
    if (!previousPoints) return;
    showToast(`${describePoints(previousPoints)}: ${IO_STATUS_LABELS[status]}`, {
      label: 'Undo',
      onPress: () =>
        editPoints(pointIds, (points) => createRestoreResultsTransaction(context, points, previousPoints)),
    });
  };

  /** Resolves with true if the points were deleted. */
  const deletePoints = async (pointIds: readonly string[]) => {
    const isConfirmed = await confirmAction({
      title: `Delete ${describePoints(findPoints(pointIds))}?`,
      message: 'Check records, notes and photos are deleted too. This cannot be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    return (
      isConfirmed &&
      (await editPoints(pointIds, (points) => createDeleteTransaction(context, points))) !== undefined
    );
  };

  const removePhoto = async (pointId: string) => {
    const isConfirmed = await confirmAction({
      title: 'Remove the photo?',
      message: 'The photo is deleted from this project.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed)
      commitEdit(createEditTransaction(context, findPoints([pointId]), { photoFile: undefined }));
  };

  const openLoopCheck = (startPointId?: string) => {
    loopCheck.startSequence(getLastQuery(store), startPointId);
    router.navigate('/project/loop-check');
  };

  return { setField, setStatus, deletePoints, removePhoto, openLoopCheck };
}
