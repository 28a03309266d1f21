import { useDeferredValue, useMemo, useSyncExternalStore } from 'react';

import { areReadingsEquivalent, PENDING_READING } from '../domain/tags/readings';
import type { TagReading } from '../domain/tags/types';
import type { ProjectSession } from '../runtime/ProjectSession';
import { useIsScreenVisible } from './useScreenVisibility';
import { useProjectState, useSession } from './useSession';

function createReadingSource(
  { poller, connection }: ProjectSession,
  path: string | undefined,
  intervalMs: number,
  isPolled: boolean,
) {
  let snapshot = PENDING_READING;
  let hasReceivedCycle = false;
  /**
   * A value that is not polled must not stay on screen as live. One that the first read is about to replace is
   * not shown as stale, because that label would change the height of every row twice.
   */
  const isWithheld = ({ status }: TagReading) =>
    isPolled
      ? status === 'stale' && !hasReceivedCycle && connection.state.getState().client !== undefined
      : status === 'live';
  return {
    subscribe: (onChange: () => void) => {
      const subscription = poller.watchTags(path && isPolled ? [path] : [], intervalMs).subscribe(() => {
        hasReceivedCycle = true;
        onChange();
      });
      return () => subscription.unsubscribe();
    },
    getSnapshot: () => {
      const lastReading = path ? poller.getReading(path) : PENDING_READING;
      const reading = isWithheld(lastReading) ? PENDING_READING : lastReading;
      if (!areReadingsEquivalent(snapshot, reading)) snapshot = reading;
      return snapshot;
    },
  };
}

/**
 * Polls one path while the screen is visible, and re-renders the caller only when the displayed value changes.
 * `intervalMs` defaults to the project's refresh rate.
 */
export function useTagReading(path: string | undefined, intervalMs?: number): TagReading {
  const session = useSession();
  // Deferred, so that an uncovered screen appears without waiting for its values.
  const isVisible = useDeferredValue(useIsScreenVisible());
  const effectiveIntervalMs = useProjectState((state) => intervalMs ?? state.project.refreshIntervalMs);
  const source = useMemo(
    () => createReadingSource(session, path, effectiveIntervalMs, isVisible),
    [session, path, effectiveIntervalMs, isVisible],
  );
  return useSyncExternalStore(source.subscribe, source.getSnapshot);
}
