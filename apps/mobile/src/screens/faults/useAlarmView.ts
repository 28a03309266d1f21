import { useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { listOutstandingEvents, partitionEvents, type AlarmCoverage } from '../../domain/alarms/eventLists';
import type { AlarmEvent } from '../../domain/alarms/types';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { useProjectState, useSession } from '../../hooks/useSession';

/** Keeps the last visible events while the screen is hidden, so that a chattering alarm does not slow other tabs. */
function useVisibleEvents(): readonly AlarmEvent[] {
  const isVisible = useIsScreenVisible();
  const currentEvents = useProjectState((state) => (isVisible ? state.alarmEvents : undefined));
  const [lastEvents, setLastEvents] = useState(currentEvents ?? []);
  if (currentEvents && currentEvents !== lastEvents) setLastEvents(currentEvents);
  return lastEvents;
}

export function useAlarmView() {
  const events = useVisibleEvents();
  const isSimulated = useProjectState((state) => state.project.useSimulator);
  const definitionCount = useProjectState((state) => state.alarmDefinitions.length);
  const unmonitoredReasons = useStore(useSession().alarms.state, (state) => state.unmonitoredReasons);
  const coverage: AlarmCoverage = { isSimulated, definitionCount, unmonitoredReasons };
  const lists = useMemo(() => {
    const unacknowledgedIds = listOutstandingEvents(events, isSimulated)
      .filter(({ ackAt }) => !ackAt)
      .map(({ id }) => id);
    return { ...partitionEvents(events, isSimulated), unacknowledgedIds };
  }, [events, isSimulated]);
  return { ...lists, events, coverage };
}
