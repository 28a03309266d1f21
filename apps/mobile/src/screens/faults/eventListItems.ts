import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';

import type { AlarmEvent } from '../../domain/alarms/types';
import { formatDate } from '../../domain/common/format';

export type EventListItem = { key: string } & (
  | { type: 'event'; event: AlarmEvent; isFirst: boolean; isLast: boolean }
  | { type: 'date'; date: string }
  | { type: 'historyHeader' }
);

export function createEventItems(events: readonly AlarmEvent[]): EventListItem[] {
  return events.map((event, index) => ({
    type: 'event',
    key: event.id,
    event,
    isFirst: index === 0,
    isLast: index === events.length - 1,
  }));
}

/** Groups consecutive events by local date. It compares timestamps as text, since formatting each one is slow. */
export function createHistoryItems(events: readonly AlarmEvent[]): EventListItem[] {
  const days: { startAt: string; endAt: string; events: AlarmEvent[] }[] = [];
  for (const event of events) {
    const { raisedAt } = event;
    const day = days.at(-1);
    if (day && raisedAt >= day.startAt && raisedAt <= day.endAt) day.events.push(event);
    else
      days.push({
        startAt: startOfDay(raisedAt).toISOString(),
        endAt: endOfDay(raisedAt).toISOString(),
        events: [event],
      });
  }
  return [
    { type: 'historyHeader', key: 'historyHeader' },
    ...days.flatMap((day, index): EventListItem[] => [
      { type: 'date', key: `date-${index}`, date: formatDate(day.startAt) },
      ...createEventItems(day.events),
    ]),
  ];
}
