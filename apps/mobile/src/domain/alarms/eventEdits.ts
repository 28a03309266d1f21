import { getTimestamp, type EditContext } from '../common/EditContext';
import type { AlarmEvaluation, AlarmRule } from './alarmRules';
import type { AlarmEvent } from './types';

/** The limit counts cleared events only. */
export const MAX_HISTORY_EVENT_COUNT = 3000;
/** Events are evicted in batches, so that a full history is not sorted in every cycle. */
const EVICTION_BATCH_SIZE = 100;
/** This many of each definition's newest unacknowledged events outlast all acknowledged events. */
const RESERVED_EVENT_COUNT = 100;

interface CycleSource {
  isSimulated: boolean;
  /** The keys are the IDs of the definitions that the previous cycle did not evaluate. */
  previousUnmonitoredReasons: ReadonlyMap<string, string>;
}

/** Returns the new and changed events of one cycle. */
export function createCycleEvents(
  context: EditContext,
  { raised, cleared }: AlarmEvaluation,
  { isSimulated, previousUnmonitoredReasons }: CycleSource,
): AlarmEvent[] {
  const timestamp = getTimestamp(context);
  const isAfterGap = (definitionId: string) => previousUnmonitoredReasons.has(definitionId) || undefined;
  return [
    ...cleared.map((event): AlarmEvent => ({
      ...event,
      state: 'cleared',
      clearedAt: timestamp,
      isClearedAfterGap: isAfterGap(event.defId),
    })),
    ...raised.map(
      ({
        definition: { id, tagPath, text, severity },
        condition: { level, limit },
        valueText,
      }): AlarmEvent => ({
        id: context.generateId(),
        defId: id,
        tagPath,
        text,
        severity,
        level,
        limit,
        valueText,
        isSimulated,
        state: 'active',
        raisedAt: timestamp,
        isRaisedAfterGap: isAfterGap(id),
      }),
    ),
  ];
}

export function acknowledgeEvent(event: AlarmEvent, ackAt: string): AlarmEvent {
  return { ...event, state: event.state === 'active' ? 'acknowledged' : event.state, ackAt };
}

/**
 * Returns the uncleared events that `rules` change. An event follows its definition's text and severity, and is
 * withdrawn when its tag, trigger or limit no longer exists, because no reading could clear it.
 */
export function reconcileEvents(
  context: EditContext,
  events: readonly AlarmEvent[],
  rules: readonly AlarmRule[],
): AlarmEvent[] {
  const rulesById = new Map(rules.map((rule) => [rule.definition.id, rule]));
  return events
    .filter(({ state }) => state !== 'cleared')
    .flatMap((event): AlarmEvent[] => {
      const rule = rulesById.get(event.defId);
      const hasCondition = rule?.conditions.some(
        ({ level, limit }) => level === event.level && limit === event.limit,
      );
      if (!hasCondition || rule?.definition.tagPath !== event.tagPath)
        return [{ ...event, state: 'cleared', clearedAt: getTimestamp(context), isWithdrawn: true }];
      const { text, severity } = rule.definition;
      return text === event.text && severity === event.severity ? [] : [{ ...event, text, severity }];
    });
}

/** Events of a higher tier are evicted first. `rank` counts the events of the same definition that outlast this one. */
function getEvictionTier({ isSimulated, ackAt }: AlarmEvent, rank: number): number {
  return (isSimulated ? 2 : 0) + (ackAt || rank >= RESERVED_EVENT_COUNT ? 1 : 0);
}

/**
 * Returns the IDs to remove so that the history stays within its limit. `events` is in order of raising.
 * Within a tier, the most frequent definition loses events first, so that a chattering alarm cannot displace a rare
 * one. Within a definition, acknowledged events go before unacknowledged ones, and older before newer.
 */
export function selectEvictedEventIds(events: readonly AlarmEvent[]): string[] {
  const history = events.filter(({ state }) => state === 'cleared').reverse();
  if (history.length <= MAX_HISTORY_EVENT_COUNT) return [];
  const countsByKey = new Map<string, number>();
  const rankedEvents = [...history.filter(({ ackAt }) => !ackAt), ...history.filter(({ ackAt }) => ackAt)]
    .map((event, index) => {
      const key = `${event.isSimulated}:${event.defId}`;
      const rank = countsByKey.get(key) ?? 0;
      countsByKey.set(key, rank + 1);
      return { id: event.id, tier: getEvictionTier(event, rank), rank, index };
    })
    .sort((left, right) => left.tier - right.tier || left.rank - right.rank || left.index - right.index);
  // The batch does not extend into a tier that still fits.
  const lowestEvictedTier = rankedEvents[MAX_HISTORY_EVENT_COUNT]?.tier ?? 0;
  return rankedEvents
    .slice(MAX_HISTORY_EVENT_COUNT - EVICTION_BATCH_SIZE)
    .filter(({ tier }) => tier >= lowestEvictedTier)
    .map(({ id }) => id);
}
