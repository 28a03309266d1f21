import { formatDuration, joinDetails } from '../common/format';
import { isHighLevel, listConditions, type AlarmCondition } from './alarmRules';
import { LIMIT_LABELS, type AlarmDefinitionFields, type AlarmEvent, type AlarmLevel } from './types';

function formatComparison({ level, limit }: { level: AlarmLevel; limit: number }): string {
  return `${level === 'digital' ? '=' : isHighLevel(level) ? '≥' : '≤'} ${limit}`;
}

/** "Door_Open = 1", or the tag above its limits: "L ≤ 10 · H ≥ 80". A line never breaks inside a comparison. */
export function describeConditions(definition: AlarmDefinitionFields): string {
  const isDigital = definition.kind === 'digital';
  const comparisons = listConditions(definition).map((condition) =>
    `${isDigital ? '' : `${condition.level.toUpperCase()} `}${formatComparison(condition)}`.replaceAll(
      ' ',
      '\u00a0',
    ),
  );
  return `${definition.tagPath}${isDigital ? ' ' : '\n'}${joinDetails(...comparisons)}`;
}

/** "Raises at ≥ 80, clears below 78". */
export function describeHysteresis(condition: AlarmCondition): string {
  return `Raises at ${formatComparison(condition)}, clears ${isHighLevel(condition.level) ? 'below' : 'above'} ${condition.clearLimit}`;
}

/** "High: 81.4 ≥ 80", or the value alone for a digital alarm. */
export function describeCause(event: AlarmEvent): string {
  if (event.level === 'digital') return event.valueText;
  return `${LIMIT_LABELS[event.level]}: ${event.valueText} ${formatComparison(event)}`;
}

/** Undefined for an uncleared or withdrawn event, and if the clock was set back past its start. */
export function getDurationMs({ raisedAt, clearedAt, isWithdrawn }: AlarmEvent): number | undefined {
  return clearedAt && !isWithdrawn && clearedAt >= raisedAt
    ? Date.parse(clearedAt) - Date.parse(raisedAt)
    : undefined;
}

/** States the duration as a bound where the start or the end was not observed. Empty while uncleared. */
export function describeDuration(event: AlarmEvent): string {
  if (event.state !== 'cleared') return '';
  const durationMs = getDurationMs(event);
  const { isRaisedAfterGap, isClearedAfterGap } = event;
  if (durationMs === undefined || (isRaisedAfterGap && isClearedAfterGap)) return 'an unknown time';
  return `${isRaisedAfterGap ? 'at least ' : isClearedAfterGap ? 'at most ' : ''}${formatDuration(durationMs)}`;
}

/** `isMonitored` matters for an uncleared event only, whose stored state may be out of date. */
export function describeState({ state, ackAt, isWithdrawn }: AlarmEvent, isMonitored: boolean): string {
  const clearedText = isWithdrawn ? 'Ended by an edit' : 'Cleared';
  const unclearedText = isMonitored ? 'Active' : 'Not monitored';
  return `${state === 'cleared' ? clearedText : unclearedText}, ${ackAt ? 'acknowledged' : 'not acknowledged'}`;
}

export function describeSource({ isSimulated }: AlarmEvent): string {
  return isSimulated ? 'Simulator' : 'Controller';
}
