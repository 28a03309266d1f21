import { forEachRow, scaleProgress } from '../../domain/common/task';
import { findDuplicatePointIds } from '../../domain/io/duplicateAddresses';
import type { IoKind, IoPoint } from '../../domain/io/types';
import { describeChanges, matchRecords, type PlannedRow } from '../table/matchRecords';
import { describeLocation, parseRows, SkippedRow, type ParseContext } from '../table/parseRows';
import { quoteCell, RowError } from '../table/RowReader';
import type { RowLocation } from '../table/types';
import { foldText } from '../table/vocabulary';
import { IO_TABLE, type IoColumn } from './ioTable';
import { parseIoRow, type ImportedPoint, type IoRow } from './parseIoRow';

export interface IoPlan {
  type: 'io';
  rows: PlannedRow<ImportedPoint>[];
  /** True if a new point takes the kind that the user chooses in the preview. */
  usesDefaultKind: boolean;
  /** The number of points that are not open and whose status the file changes. */
  replacedResultCount: number;
}

function getTagKey({ tag }: IoRow): string {
  return foldText(tag);
}

function getIdentity({ tag, address = '' }: IoRow): string {
  return foldText(`${tag}\0${address}`);
}

/** An empty cell never erases what the project holds. */
function mergePoint(row: IoRow, existing: IoPoint | undefined, defaultKind: IoKind): ImportedPoint {
  const status = row.status ?? existing?.status ?? 'open';
  return {
    tag: existing?.tag ?? row.tag,
    address: row.address ?? existing?.address ?? '',
    terminal: row.terminal ?? existing?.terminal ?? '',
    cable: row.cable ?? existing?.cable ?? '',
    description: row.description ?? existing?.description ?? '',
    plantCode: row.plantCode ?? existing?.plantCode ?? '',
    kind: row.kind ?? existing?.kind ?? defaultKind,
    status,
    note: row.note ?? existing?.note ?? '',
    check: status === existing?.status ? existing.check : row.check,
  };
}

function parseIoRows(context: ParseContext) {
  const locationsByIdentity = new Map<string, RowLocation>();
  return parseRows(context, IO_TABLE, (reader, location) => {
    if (reader.isHeading('tag')) return new SkippedRow('Heading.');
    const isContinuation = reader.isMerged('tag');
    const continuationRow = new SkippedRow('A further line of the point above.');
    const hasOwnText = (field: IoColumn) => !reader.isMerged(field) && reader.getText(field) !== undefined;
    if (isContinuation && !hasOwnText('address') && !hasOwnText('description')) return continuationRow;
    const row = parseIoRow(reader);
    const identity = getIdentity(row);
    const firstLocation = locationsByIdentity.get(identity);
    if (firstLocation && isContinuation) return continuationRow;
    if (firstLocation)
      throw new RowError(
        `Tag ${quoteCell(row.tag)} is a duplicate of ${describeLocation(firstLocation)}. Signals that share a tag need different addresses.`,
      );
    locationsByIdentity.set(identity, location);
    return row;
  });
}

export async function planIoImport(
  context: ParseContext,
  points: readonly IoPoint[],
  defaultKind: IoKind,
): Promise<IoPlan> {
  const parsedRows = await parseIoRows(context);
  const matches = matchRecords(
    parsedRows.map(({ fields }) => fields),
    points,
    getIdentity,
    [getTagKey],
  );
  const existingTags = new Set(points.map(getTagKey));
  const plan: IoPlan = { type: 'io', rows: [], usesDefaultKind: false, replacedResultCount: 0 };

  await forEachRow(parsedRows, scaleProgress(context.monitor, 1, 1), ({ location, fields: row }) => {
    const existing = matches.get(row);
    if (!existing && row.address === undefined && existingTags.has(getTagKey(row))) {
      const message = `Tag ${quoteCell(row.tag)} has several signals. Give the address of the one to update.`;
      context.messages.errors.push({ ...location, message });
      return;
    }
    const fields = mergePoint(row, existing, defaultKind);
    plan.rows.push({
      location,
      fields,
      existingId: existing?.id,
      changeText: existing ? describeChanges(IO_TABLE, existing, fields) : '',
    });
    if (!existing && row.kind === undefined) plan.usesDefaultKind = true;
    if (existing && existing.status !== 'open' && existing.status !== fields.status)
      plan.replacedResultCount += 1;
  });

  const provisionalPoints = plan.rows.map(({ fields }, index) => ({
    ...fields,
    id: String(index),
    updatedAt: '',
  }));
  for (const id of findDuplicatePointIds(provisionalPoints)) {
    const row = plan.rows[Number(id)];
    if (row)
      context.messages.warnings.push({
        ...row.location,
        message: `The address ${quoteCell(row.fields.address)} is used twice.`,
      });
  }
  return plan;
}
