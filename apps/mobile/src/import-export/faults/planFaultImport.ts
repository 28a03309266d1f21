import { DEFAULT_TRIGGER } from '../../domain/alarms/alarmRules';
import type { AlarmDefinition, AlarmDefinitionFields } from '../../domain/alarms/types';
import { validateDefinition } from '../../domain/alarms/validateDefinition';
import { forEachRow, scaleProgress } from '../../domain/common/task';
import { isTagPath } from '../../domain/tags/isTagPath';
import { describeChanges, matchRecords, type PlannedRow } from '../table/matchRecords';
import { describeLocation, parseRows, SkippedRow, type ParseContext } from '../table/parseRows';
import { quoteCell, RowError } from '../table/RowReader';
import type { RowLocation } from '../table/types';
import { FAULT_TABLE } from './faultTable';
import { detectPriorityScale, parseFaultRow, type FaultRow, type PriorityScale } from './parseFaultRow';

export interface FaultPlan {
  type: 'faults';
  rows: PlannedRow<AlarmDefinitionFields>[];
  priorityScale?: PriorityScale;
}

function getTagKey({ tagPath }: FaultRow): string {
  return tagPath.toLowerCase();
}

/** One status word can raise a different alarm for each of its values. */
function getTriggerKey(row: FaultRow): string {
  return `${getTagKey(row)}\0${row.kind === 'analog' ? row.kind : (row.trigger ?? DEFAULT_TRIGGER)}`;
}

function getTextKey(row: FaultRow): string {
  return `${getTriggerKey(row)}\0${row.text}`;
}

function getIdentity(row: FaultRow): string {
  return [getTextKey(row), row.ll, row.l, row.h, row.hh, row.severity].join('\0');
}

function mergeDefinition(row: FaultRow, existing: Partial<AlarmDefinition> = {}): AlarmDefinitionFields {
  const { id, ...existingFields } = existing;
  const fields: AlarmDefinitionFields = {
    kind: 'digital',
    deadband: 0,
    severity: 'fault',
    ...existingFields,
    ...row,
  };
  fields.tagPath = existing.tagPath ?? row.tagPath;
  if (fields.kind === 'digital') fields.trigger ??= DEFAULT_TRIGGER;
  return fields;
}

function parseFaultRows(context: ParseContext, priorityScale: PriorityScale | undefined) {
  const locationsByIdentity = new Map<string, RowLocation>();
  return parseRows(context, FAULT_TABLE, (reader, location) => {
    if (reader.isHeading('tagPath')) return new SkippedRow('Heading.');
    const row = parseFaultRow(reader, priorityScale);
    const identity = getIdentity(row);
    const firstLocation = locationsByIdentity.get(identity);
    if (firstLocation) throw new RowError(`This fault is a duplicate of ${describeLocation(firstLocation)}.`);
    locationsByIdentity.set(identity, location);
    if (!isTagPath(row.tagPath))
      reader.warnings.push(
        `${quoteCell(row.tagPath)} is not a controller tag. The fault is not monitored until you give it one.`,
      );
    return row;
  });
}

export async function planFaultImport(
  context: ParseContext,
  definitions: readonly AlarmDefinition[],
): Promise<FaultPlan> {
  const priorityScale = detectPriorityScale(context.layouts);
  const parsedRows = await parseFaultRows(context, priorityScale);
  const matches = matchRecords(
    parsedRows.map(({ fields }) => fields),
    definitions,
    getIdentity,
    [getTextKey, getTriggerKey, getTagKey],
  );
  const rows: FaultPlan['rows'] = [];
  await forEachRow(parsedRows, scaleProgress(context.monitor, 1, 1), ({ location, fields: row }) => {
    const existing = matches.get(row);
    const fields = mergeDefinition(row, existing);
    const message = validateDefinition(fields)
      .map((error) => error.message)
      .join(' ');
    if (message) context.messages.errors.push({ ...location, message, excerpt: fields.tagPath });
    else
      rows.push({
        location,
        fields,
        existingId: existing?.id,
        changeText: existing ? describeChanges(FAULT_TABLE, existing, fields) : '',
      });
  });
  return { type: 'faults', rows, priorityScale };
}
