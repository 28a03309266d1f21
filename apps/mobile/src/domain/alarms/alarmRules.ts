import { clampNumber } from '../common/clampNumber';
import { convertToNumber, formatTagValue } from '../tags/formatTagValue';
import { PENDING_READING } from '../tags/readings';
import type { TagReading, TypedValue } from '../tags/types';
import {
  LIMIT_LEVELS,
  type AlarmDefinition,
  type AlarmDefinitionFields,
  type AlarmEvent,
  type AlarmLevel,
} from './types';

export const DEFAULT_TRIGGER = 1;
export const NOT_READ_REASON = 'The tag has not been read yet';

/** Each limit of a definition is raised, acknowledged and cleared independently of the others. */
export interface AlarmCondition {
  level: AlarmLevel;
  limit: number;
  /** The value must pass this strictly to clear the alarm. */
  clearLimit: number;
}

export interface AlarmRule {
  definition: AlarmDefinition;
  conditions: readonly AlarmCondition[];
}

/** The uncleared events of one source, by definition ID and level. */
export type ActiveEventIndex = ReadonlyMap<string, Partial<Record<AlarmLevel, AlarmEvent>>>;

export interface AlarmEvaluation {
  raised: { definition: AlarmDefinition; condition: AlarmCondition; valueText: string }[];
  cleared: AlarmEvent[];
  /** The user-facing reason per ID of a definition that could not be evaluated. */
  unmonitoredReasons: Map<string, string>;
}

export function isHighLevel(level: AlarmLevel): boolean {
  return level === 'h' || level === 'hh';
}

/** Rounds the sum to 15 digits of the larger operand, so that 80.1 − 0.2 is 79.9 and not 79.89999999999999. */
function addDecimals(left: number, right: number): number {
  if (right === 0) return left;
  const exponent = Math.floor(Math.log10(Math.max(Math.abs(left), Math.abs(right))));
  return Number((left + right).toFixed(clampNumber(14 - exponent, 0, 100)));
}

/** Returns the limits that are set, from low-low to high-high. */
export function listLimitConditions(definition: AlarmDefinitionFields) {
  const { deadband } = definition;
  return LIMIT_LEVELS.flatMap((level) => {
    const limit = definition[level];
    if (limit === undefined) return [];
    return { level, limit, clearLimit: addDecimals(limit, isHighLevel(level) ? -deadband : deadband) };
  });
}

export function listConditions(definition: AlarmDefinitionFields): AlarmCondition[] {
  const { kind, trigger = DEFAULT_TRIGGER } = definition;
  return kind === 'analog'
    ? listLimitConditions(definition)
    : [{ level: 'digital', limit: trigger, clearLimit: trigger }];
}

export function compileRule(definition: AlarmDefinition): AlarmRule {
  return { definition, conditions: listConditions(definition) };
}

export function indexActiveEvents(events: readonly AlarmEvent[], isSimulated: boolean): ActiveEventIndex {
  const index = new Map<string, Partial<Record<AlarmLevel, AlarmEvent>>>();
  for (const event of events) {
    if (event.state !== 'cleared' && event.isSimulated === isSimulated)
      index.set(event.defId, { ...index.get(event.defId), [event.level]: event });
  }
  return index;
}

function getUnmonitoredReason(reading: TagReading): string | undefined {
  switch (reading.status) {
    case 'live':
      if (typeof reading.value === 'string' || typeof reading.value === 'object')
        return 'The tag is not a single number or bit';
      return Number.isNaN(reading.value) ? 'The value is not a number (NaN)' : undefined;
    case 'pending':
      return NOT_READ_REASON;
    case 'stale':
      return 'The value is stale';
    case 'unreadable':
      return reading.isMissing ? 'The tag is not in the controller' : reading.reason;
  }
}

function isConditionActive(condition: AlarmCondition, reading: TypedValue, wasActive: boolean): boolean {
  const threshold = wasActive ? condition.clearLimit : condition.limit;
  // Rounding to 32 bits is monotonic, so the costly decimal conversion of a REAL can change the result only
  // for the one value that `threshold` rounds to.
  const value =
    typeof reading.value === 'number' && reading.value !== Math.fround(threshold)
      ? reading.value
      : (convertToNumber(reading) ?? NaN);
  if (condition.level === 'digital') return value === threshold;
  return isHighLevel(condition.level) ? value >= threshold : value <= threshold;
}

/** `readings` has one entry per rule. Only a live number raises or clears. */
export function evaluateAlarms(
  rules: readonly AlarmRule[],
  readings: readonly TagReading[],
  activeEvents: ActiveEventIndex,
): AlarmEvaluation {
  const evaluation: AlarmEvaluation = { raised: [], cleared: [], unmonitoredReasons: new Map() };
  rules.forEach(({ definition, conditions }, index) => {
    const reading = readings[index] ?? PENDING_READING;
    const reason = getUnmonitoredReason(reading);
    if (reason !== undefined) evaluation.unmonitoredReasons.set(definition.id, reason);
    if (reason !== undefined || reading.status !== 'live') return;
    const eventsByLevel = activeEvents.get(definition.id);
    for (const condition of conditions) {
      const event = eventsByLevel?.[condition.level];
      const isActive = isConditionActive(condition, reading, event !== undefined);
      if (isActive && !event)
        evaluation.raised.push({ definition, condition, valueText: formatTagValue(reading) });
      else if (!isActive && event) evaluation.cleared.push(event);
    }
  });
  return evaluation;
}
