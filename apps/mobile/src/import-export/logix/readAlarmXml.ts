import { parseDecimal } from '../../domain/common/parseDecimal';
import type { TaskMonitor } from '../../domain/common/task';
import type { CellValue } from '../../domain/common/csv';
import { FAULT_TABLE, type FaultColumn } from '../faults/faultTable';
import { convertLogixSeverity } from '../faults/faultValues';
import { assertRowCount } from '../limits';
import { collapseWhitespace } from '../read/cleanCellText';
import { parseXml, selectElements, type XmlElement } from '../read/parseXml';
import type { ToolExport } from '../read/types';
import { createFixedLayout, type FixedRow } from '../table/createFixedLayout';
import { quoteCell } from '../table/RowReader';

export type AlarmRow = FixedRow<FaultColumn>;

/** `{[PLC]Path}` or `{::[PLC]Path}`, with an optional area before the shortcut. */
const DIRECT_REFERENCE_PATTERN = /^\{?\s*(?:[\w/ ]*::)?\[[^\]]*\]([\w:./[\],]+)\s*\}?$/;

/** Returns invalid text unchanged, so that validation names it. */
export function readNumberAttribute({ attributes }: XmlElement, name: string): CellValue {
  return parseDecimal(attributes[name] ?? '') ?? attributes[name];
}

export function readSeverity(values: readonly CellValue[]): CellValue {
  const numbers = values.filter((value) => typeof value === 'number');
  return numbers.length > 0 ? convertLogixSeverity(Math.max(...numbers)) : values[0];
}

/** Converts a tag-based alarm, which has the same attributes in an alarm collection and in L5X. */
export function convertAlarmCondition(
  element: XmlElement,
  tagPath: string | undefined,
  message: string,
): AlarmRow {
  const {
    Name: name,
    Expression: expression = '= 1',
    ConditionType: conditionType = '',
    TargetTag: targetTag,
  } = element.attributes;
  const row = { rowNumber: element.lineNumber };
  const values = {
    tagPath,
    text: message || name,
    severity: readSeverity([readNumberAttribute(element, 'Severity')]),
  };
  if ((element.attributes.Use ?? element.attributes.Used)?.toLowerCase() === 'false')
    return { ...row, values, skipReason: 'The alarm is not in use.' };

  const [, operator = '', operand = ''] = /^(=|[<>]=?)\s*(.*)$/.exec(expression.trim()) ?? [];
  const threshold = operand === '' ? readNumberAttribute(element, 'Limit') : parseDecimal(operand);
  if (operator === '' || threshold === undefined || targetTag)
    return {
      ...row,
      values,
      error: `The condition ${quoteCell(`${expression} ${targetTag ?? ''}`.trim())} is not a comparison with a fixed value.`,
    };
  if (operator === '=') return { ...row, values: { ...values, kind: 'digital', trigger: threshold } };
  const isOuterLimit = /^(HI_?HI|LO_?LO)$/i.test(conditionType);
  const level = (operator.startsWith('>') ? 'h' : 'l').repeat(isOuterLimit ? 2 : 1);
  return {
    ...row,
    values: {
      ...values,
      kind: 'analog',
      [level]: threshold,
      deadband: readNumberAttribute(element, 'Deadband'),
    },
  };
}

function createAlarmExport(formatName: string, rows: readonly AlarmRow[]): ToolExport {
  return { formatName, layouts: { faults: createFixedLayout(FAULT_TABLE, rows) }, tagDescriptions: [] };
}

export async function readLogixAlarms(text: string, monitor: TaskMonitor): Promise<ToolExport> {
  assertRowCount(text.match(/<Alarm\s/g)?.length ?? 0);
  const rows = selectElements(await parseXml(text, monitor), 'Alarm').map((alarm) => {
    const messages = selectElements(alarm, 'Message').map((message) => collapseWhitespace(message.text));
    return convertAlarmCondition(alarm, alarm.attributes.Input, messages.find(Boolean) ?? '');
  });
  return createAlarmExport('Logix alarm export', rows);
}

function convertFactoryTalkMessage(message: XmlElement, trigger: XmlElement | undefined): AlarmRow {
  const row = { rowNumber: message.lineNumber };
  const values = { kind: 'digital', text: collapseWhitespace(message.attributes.text ?? '') };
  const rejectMessage = (error: string) => ({ ...row, values: { text: values.text }, error });
  if (!trigger)
    return rejectMessage(`The trigger ${quoteCell(message.attributes.trigger ?? '')} is not in the file.`);
  const { exp: expression = '', type = 'value' } = trigger.attributes;
  const tagPath = DIRECT_REFERENCE_PATTERN.exec(expression.trim())?.[1];
  if (!tagPath)
    return rejectMessage(
      `The trigger ${quoteCell(expression)} is an expression or an HMI tag, not one controller tag.`,
    );

  const triggerValue = readNumberAttribute(message, 'trigger-value');
  if (type.toLowerCase() === 'value')
    return { ...row, values: { ...values, tagPath, trigger: triggerValue } };
  // `Path,L4` reads an array, whose element width the file does not give.
  if (type.toLowerCase() !== 'bit' || /,L\d+$/i.test(tagPath))
    return rejectMessage(
      `The ${type} trigger ${quoteCell(expression)} cannot be converted to one bit or value.`,
    );
  const bitIndex = Number(triggerValue) - 1;
  if (!Number.isInteger(bitIndex) || bitIndex < 0 || bitIndex > 63)
    return rejectMessage(
      `The trigger value ${quoteCell(String(triggerValue ?? ''))} is not a bit position from 1 to 64.`,
    );
  // A trigger that is already a bit has only position 1.
  const bitPath = bitIndex === 0 && /[./]\d+$/.test(tagPath) ? tagPath : `${tagPath}.${bitIndex}`;
  return { ...row, values: { ...values, tagPath: bitPath, trigger: 1 } };
}

export async function readFactoryTalkAlarms(text: string, monitor: TaskMonitor): Promise<ToolExport> {
  assertRowCount(text.match(/<message\s/g)?.length ?? 0);
  const rows = selectElements(await parseXml(text, monitor), 'alarm').flatMap((alarm) => {
    const triggers = new Map(
      selectElements(alarm, 'triggers/trigger').map((trigger) => [`#${trigger.attributes.id}`, trigger]),
    );
    return selectElements(alarm, 'messages/message').map((message) =>
      convertFactoryTalkMessage(message, triggers.get(message.attributes.trigger ?? '')),
    );
  });
  return createAlarmExport('FactoryTalk View alarm export', rows);
}
