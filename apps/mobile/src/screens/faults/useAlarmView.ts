import { useMemo } from 'react';
import { useStore } from 'zustand';

import { listOutstandingEvents, partitionEvents, type AlarmCoverage } from '../../domain/alarms/eventLists';
import { useProjectState, useSession } from '../../hooks/useSession';

export function useAlarmView() {
  const events = useProjectState((state) => state.alarmEvents);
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
