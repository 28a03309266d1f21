import { createChangeEntry, describeFieldChange } from '../changes/types';
import { getTimestamp, type EditContext } from '../common/EditContext';
import { joinDetails } from '../common/format';
import type { Transaction } from '../project/transaction';
import { describeCheckSource, MANUAL_EVIDENCE, type CheckEvidence } from './checkRecord';
import { IO_FIELD_LABELS, type IoField, type IoPointFields } from './pointFields';
import { IO_STATUS_LABELS, type IoPoint, type IoStatus } from './types';

type PointChanges = Partial<Omit<IoPoint, 'id' | 'updatedAt'>>;

const IO_FIELDS = Object.keys(IO_FIELD_LABELS) as IoField[];

function describeResultChange(before: IoPoint, after: IoPoint): string | undefined {
  if (before.status === after.status && before.check === after.check) return undefined;
  const { check } = after;
  const change = describeFieldChange(
    'Status',
    IO_STATUS_LABELS[before.status],
    IO_STATUS_LABELS[after.status],
  );
  return check
    ? `${change} (${joinDetails(check.checker, describeCheckSource(check), check.observedValues)})`
    : change;
}

function describePhotoChange(before: IoPoint, after: IoPoint): string | undefined {
  if (before.photoFile === after.photoFile) return undefined;
  if (!after.photoFile) return 'Photo removed';
  return before.photoFile ? 'Photo replaced' : 'Photo added';
}

/** Returns an empty string if nothing differs. */
function describeChanges(before: IoPoint, after: IoPoint): string {
  return joinDetails(
    describeResultChange(before, after),
    ...IO_FIELDS.map(
      (field) =>
        before[field] !== after[field] &&
        describeFieldChange(IO_FIELD_LABELS[field], before[field], after[field]),
    ),
    describePhotoChange(before, after),
  );
}

function createPointEntry(context: EditContext, point: IoPoint, text: string) {
  return createChangeEntry(context, { targetType: 'io', targetId: point.id, text: `${point.tag} · ${text}` });
}

export function createAddTransaction(
  context: EditContext,
  fields: IoPointFields,
): { point: IoPoint; transaction: Transaction } {
  const point: IoPoint = {
    ...fields,
    id: context.generateId(),
    status: 'open',
    updatedAt: getTimestamp(context),
  };
  const entry = createPointEntry(context, point, 'Point added');
  return { point, transaction: { ioPoints: { put: [point] }, changeEntries: { put: [entry] } } };
}

/** Applies `changes` to each point, with one entry per point that differs. Returns undefined if none differs. */
export function createEditTransaction(
  context: EditContext,
  points: readonly IoPoint[],
  changes: PointChanges | ((point: IoPoint) => PointChanges),
): Transaction | undefined {
  const updatedAt = getTimestamp(context);
  const edits = points.flatMap((before) => {
    const point = { ...before, ...(typeof changes === 'function' ? changes(before) : changes), updatedAt };
    const text = describeChanges(before, point);
    return text ? { point, entry: createPointEntry(context, point, text) } : [];
  });
  if (edits.length === 0) return undefined;
  return {
    ioPoints: { put: edits.map(({ point }) => point) },
    changeEntries: { put: edits.map(({ entry }) => entry) },
  };
}

export function createDeleteTransaction(context: EditContext, points: readonly IoPoint[]): Transaction {
  return {
    ioPoints: { remove: points.map(({ id }) => id) },
    changeEntries: { put: points.map((point) => createPointEntry(context, point, 'Point deleted')) },
  };
}

/** Only Checked and Problem are results of a check; the other statuses remove the check record. */
export function createStatusChanges(
  context: EditContext,
  status: IoStatus,
  checker: string,
  evidence: CheckEvidence = MANUAL_EVIDENCE,
): Pick<IoPoint, 'status' | 'check'> {
  return {
    status,
    check: hasCheckRecord(status) ? { ...evidence, at: getTimestamp(context), checker } : undefined,
  };
}

export function hasCheckRecord(status: IoStatus): boolean {
  return status === 'checked' || status === 'problem';
}

/** A point that already has `status` is left out, so that a manual record never replaces its live one. */
export function createStatusTransaction(
  context: EditContext,
  points: readonly IoPoint[],
  status: IoStatus,
  checker: string,
): Transaction | undefined {
  return createEditTransaction(
    context,
    points.filter((point) => point.status !== status),
    createStatusChanges(context, status, checker),
  );
}

/** Gives each point the status and check record of its version in `earlierPoints`. */
export function createRestoreResultsTransaction(
  context: EditContext,
  points: readonly IoPoint[],
  earlierPoints: readonly IoPoint[],
): Transaction | undefined {
  const resultsById = new Map(earlierPoints.map(({ id, status, check }) => [id, { status, check }]));
  return createEditTransaction(context, points, ({ id }) => resultsById.get(id) ?? {});
}
