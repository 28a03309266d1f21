import { formatDateTime, joinDetails } from '../common/format';
import { createTextMatcher } from '../common/textSearch';
import { ALARM_SEVERITIES, ALARM_SEVERITY_LABELS, type AlarmEvent, type AlarmSeverity } from './types';

/** What the monitor currently evaluates. */
export interface AlarmCoverage {
  isSimulated: boolean;
  definitionCount: number;
  unmonitoredReasons: ReadonlyMap<string, string>;
}

export interface HistoryFilter {
  query: string;
  definition?: { id: string; text: string };
  /** Empty means every severity. */
  severities: readonly AlarmSeverity[];
  /** `startAt` is fixed when the user chooses the period, so that rows do not vanish while being read. */
  period?: { hourCount: number; startAt: string };
  isSimulated?: boolean;
  isUnacknowledgedOnly: boolean;
}

export const EMPTY_HISTORY_FILTER: HistoryFilter = { query: '', severities: [], isUnacknowledgedOnly: false };

export function isEventMonitored(event: AlarmEvent, coverage: AlarmCoverage): boolean {
  return event.isSimulated === coverage.isSimulated && !coverage.unmonitoredReasons.has(event.defId);
}

/**
 * `events` is in order of raising. `active` holds the uncleared events of the selected source, most severe and
 * then newest first; acknowledging does not reorder it. `history` holds all other events, newest first.
 */
export function partitionEvents(events: readonly AlarmEvent[], isSimulated: boolean) {
  const active: AlarmEvent[] = [];
  const history: AlarmEvent[] = [];
  for (const event of events)
    (event.state !== 'cleared' && event.isSimulated === isSimulated ? active : history).push(event);
  const getRank = ({ severity }: AlarmEvent) => ALARM_SEVERITIES.indexOf(severity);
  return {
    active: active.reverse().sort((left, right) => getRank(right) - getRank(left)),
    history: history.reverse(),
  };
}

/** The events of one source that are uncleared, unacknowledged or both. */
export function listOutstandingEvents(events: readonly AlarmEvent[], isSimulated: boolean): AlarmEvent[] {
  return events.filter(
    (event) => event.isSimulated === isSimulated && (event.state !== 'cleared' || !event.ackAt),
  );
}

/** Keeps the definitions or events whose text or tag contains every word of `query`. */
export function searchAlarms<Item extends { text: string; tagPath: string }>(
  items: readonly Item[],
  query: string,
): readonly Item[] {
  if (query === '') return items;
  const matchesQuery = createTextMatcher(query);
  return items.filter(({ text, tagPath }) => matchesQuery(`${text} ${tagPath}`));
}

export function filterHistory(events: readonly AlarmEvent[], filter: HistoryFilter): AlarmEvent[] {
  const { query, definition, severities, period, isSimulated, isUnacknowledgedOnly } = filter;
  return searchAlarms(events, query).filter(
    (event) =>
      (!definition || event.defId === definition.id) &&
      (severities.length === 0 || severities.includes(event.severity)) &&
      (!period || (event.clearedAt ?? event.raisedAt) >= period.startAt) &&
      (isSimulated === undefined || event.isSimulated === isSimulated) &&
      !(isUnacknowledgedOnly && event.ackAt),
  );
}

/** Empty if `filter` keeps every event. */
export function describeHistoryFilter({
  query,
  definition,
  severities,
  period,
  isSimulated,
  isUnacknowledgedOnly,
}: HistoryFilter): string {
  return joinDetails(
    definition?.text,
    query.trim() && `“${query.trim()}”`,
    severities.map((severity) => ALARM_SEVERITY_LABELS[severity]).join(', '),
    period && `since ${formatDateTime(period.startAt)}`,
    isSimulated !== undefined && (isSimulated ? 'simulator only' : 'controller only'),
    isUnacknowledgedOnly && 'not acknowledged',
  );
}

/** Undefined only if at least one definition exists and all of them are being evaluated. */
export function describeCoverageGap({
  definitionCount,
  unmonitoredReasons,
}: AlarmCoverage): string | undefined {
  if (unmonitoredReasons.size >= definitionCount) return 'Not monitored';
  return unmonitoredReasons.size > 0
    ? `${unmonitoredReasons.size} of ${definitionCount} faults not monitored`
    : undefined;
}

/** The text for an empty list of active events. It claims the absence of faults only with full coverage. */
export function describeEmptyActiveList({ definitionCount, unmonitoredReasons }: AlarmCoverage): string {
  const monitoredCount = definitionCount - unmonitoredReasons.size;
  if (monitoredCount <= 0) return 'Unknown while not monitored';
  return unmonitoredReasons.size > 0 ? `None among the ${monitoredCount} monitored` : 'No active faults';
}
