import { LIMIT_LEVELS, type AlarmDefinitionFields, type AlarmSeverity } from '../../domain/alarms/types';
import { RowError, type RowReader } from '../table/RowReader';
import type { TableLayout } from '../table/types';
import type { FaultColumn } from './faultTable';
import {
  convertLogixSeverity,
  parseAlarmKind,
  parsePriorityNumber,
  parseSeverityTerm,
  parseTriggerState,
} from './faultValues';

/** A field is absent where the file does not give it. A limit that is present but undefined is removed. */
export type FaultRow = Pick<AlarmDefinitionFields, 'tagPath' | 'text'> & Partial<AlarmDefinitionFields>;

/** `rank` counts from 1 for the most urgent, as in ISA-18.2. `logix` runs up to 1000 for the most urgent. */
export type PriorityScale = 'rank' | 'logix';

type FaultReader = RowReader<FaultColumn>;

const MAX_RANK = 16;
const MAX_BIT_INDEX = 63;

/** Returns undefined if no severity cell is a number. */
export function detectPriorityScale(layouts: readonly TableLayout[]): PriorityScale | undefined {
  const priorities = layouts.flatMap(({ sheet, columnIndexes, headerRowNumber }) =>
    sheet.rows.flatMap(({ rowNumber, cells }) =>
      rowNumber > headerRowNumber
        ? (parsePriorityNumber(cells[columnIndexes.severity ?? -1] ?? '') ?? [])
        : [],
    ),
  );
  if (priorities.length === 0) return undefined;
  return priorities.some((priority) => priority > MAX_RANK) ? 'logix' : 'rank';
}

function parseSeverity(text: string, scale: PriorityScale | undefined): AlarmSeverity | undefined {
  const priority = parsePriorityNumber(text);
  if (priority === undefined) return parseSeverityTerm(text);
  if (scale === 'logix') return convertLogixSeverity(priority);
  if (priority <= 1) return 'fault';
  return priority === 2 ? 'warning' : 'info';
}

function readTagPath(reader: FaultReader): string {
  // An HMI names the controller before the path: `{[PLC]Alarms.1}`.
  const tagPath = (reader.getIdentifier('tagPath') ?? reader.rejectMissing('tagPath')).replace(
    /^\{?(?:::)?\[[^\]]+\]([^{}]+)\}?$/,
    '$1',
  );
  const bitIndex = reader.getNumber('triggerBit');
  if (bitIndex === undefined) return tagPath;
  if (!Number.isInteger(bitIndex) || bitIndex < 0 || bitIndex > MAX_BIT_INDEX)
    throw reader.createCellError('triggerBit', `is not a bit from 0 to ${MAX_BIT_INDEX}.`);
  return tagPath.endsWith(`.${bitIndex}`) || tagPath.endsWith(`/${bitIndex}`)
    ? tagPath
    : `${tagPath}.${bitIndex}`;
}

function readTrigger(reader: FaultReader): number | undefined {
  const state = parseTriggerState(reader.getText('trigger') ?? '');
  return state ? Number(state === 'on') : reader.getNumber('trigger');
}

/** Returns no fields if the row says nothing about when the alarm is active. */
function readCondition(reader: FaultReader): Partial<AlarmDefinitionFields> {
  const kindText = reader.getText('kind');
  const kind = kindText === undefined ? undefined : parseAlarmKind(kindText);
  const trigger = readTrigger(reader);
  const limits: Partial<AlarmDefinitionFields> = {};
  for (const level of LIMIT_LEVELS) if (reader.hasColumn(level)) limits[level] = reader.getNumber(level);

  if (LIMIT_LEVELS.some((level) => limits[level] !== undefined)) {
    if (kind === 'digital')
      throw new RowError('The alarm is digital but has limits. Remove them, or make it analog.');
    if (trigger !== undefined)
      reader.warnings.push('The trigger value is ignored, because the alarm has limits.');
    return { kind: 'analog', trigger: undefined, ...limits };
  }
  if (kind === 'analog') throw new RowError('The signal is analog but has no limit (LL, L, H or HH).');
  if (kind === undefined && trigger === undefined) return {};
  return {
    kind: 'digital',
    ...(trigger !== undefined && { trigger }),
    ll: undefined,
    l: undefined,
    h: undefined,
    hh: undefined,
  };
}

export function parseFaultRow(reader: FaultReader, scale: PriorityScale | undefined): FaultRow {
  const row: FaultRow = {
    tagPath: readTagPath(reader),
    text: reader.getText('text') ?? reader.rejectMissing('text'),
    ...readCondition(reader),
  };
  const severity = reader.getTerm('severity', (text) => parseSeverity(text, scale), 'Fault, Warning or Info');
  const deadband = reader.getNumber('deadband');
  if (severity !== undefined) row.severity = severity;
  if (deadband !== undefined) row.deadband = deadband;
  return row;
}
