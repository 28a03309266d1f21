import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { ControllerClient } from '../../controller/ControllerClient';
import { DIAGNOSTICS_INTERVAL_MS, watchDiagnostics } from '../../controller/watchDiagnostics';
import {
  describeDiagnostics,
  type DiagnosticsDescription,
} from '../../domain/diagnostics/describeDiagnostics';
import {
  updateCounterHistory,
  type CounterHistory,
  type DiagnosticsSnapshot,
} from '../../domain/diagnostics/snapshot';
import { describeDataSource } from '../../domain/project/describeDataSource';
import { hasOwnValue } from '../../domain/tags/tagTree';
import { useConnectionState } from '../../hooks/useConnection';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useIsScreenVisible } from '../../hooks/useScreenVisibility';
import { useProjectState, useSession } from '../../hooks/useSession';
import { useTagReading } from '../../hooks/useTagReading';

const LATENCY_READ_INTERVAL_MS = 250;
const STALE_AFTER_MS = 3 * DIAGNOSTICS_INTERVAL_MS;

interface DiagnosticsState {
  source: string;
  client: ControllerClient;
  snapshot: DiagnosticsSnapshot;
  counterHistory: CounterHistory;
}

export interface Diagnostics {
  description: DiagnosticsDescription;
  latencySamplesMs: readonly number[];
  readAtMs: number;
  isStale: boolean;
}

/** Polls one tag while the screen is visible, so that there are read requests to time when nothing else polls. */
function useLatencyReads(): void {
  const { catalog, poller } = useSession();
  const isVisible = useIsScreenVisible();
  const listedPath = useStore(catalog.state, ({ tags }) => tags.find(hasOwnValue)?.path);
  useEffect(() => {
    if (!isVisible) return undefined;
    const path = listedPath ?? poller.getAllReadings().keys().next().value;
    if (path === undefined) return catalog.observeTags();
    const subscription = poller.watchTags([path], LATENCY_READ_INTERVAL_MS).subscribe();
    return () => subscription.unsubscribe();
  }, [catalog, poller, isVisible, listedPath]);
}

/** The latest diagnostics of the project's controller. They outlast a lost connection, marked as stale. */
export function useDiagnostics(): Diagnostics | undefined {
  const { connection } = useSession();
  const { client, identity } = useConnectionState();
  const isVisible = useIsScreenVisible();
  const source = useProjectState(({ project }) => describeDataSource(project));
  const uptimeTagPath = useProjectState(({ project }) =>
    project.useSimulator ? undefined : project.uptimeTagPath,
  );
  const uptimeReading = useTagReading(uptimeTagPath);
  const timeMs = useCurrentTime();
  const [state, setState] = useState<DiagnosticsState>();
  useLatencyReads();

  useEffect(() => {
    if (!client || !isVisible) return undefined;
    const subscription = watchDiagnostics(connection, client).subscribe((snapshot) =>
      setState((previous) => {
        const history = previous?.source === source ? previous.counterHistory : {};
        return { source, client, snapshot, counterHistory: updateCounterHistory(history, snapshot.network) };
      }),
    );
    return () => subscription.unsubscribe();
  }, [connection, client, isVisible, source]);

  if (state?.source !== source) return undefined;
  const { snapshot, counterHistory } = state;
  const isStale = state.client !== client || timeMs - snapshot.readAtMs > STALE_AFTER_MS;
  return {
    description: describeDiagnostics({
      // The connection strip shows the connection's identity, which can be newer than the snapshot's.
      snapshot: identity && !isStale ? { ...snapshot, identity } : snapshot,
      counterHistory,
      uptimeTag: uptimeTagPath === undefined ? undefined : { path: uptimeTagPath, reading: uptimeReading },
    }),
    latencySamplesMs: snapshot.latencySamplesMs,
    readAtMs: snapshot.readAtMs,
    isStale,
  };
}
