import { useMemo, useSyncExternalStore } from 'react';

import type { TagPoller } from '../controller/TagPoller';
import { areReadingsEquivalent, PENDING_READING } from '../domain/tags/readings';
import type { TagReading } from '../domain/tags/types';
import { useIsScreenVisible } from './useIsScreenVisible';
import { useProjectState, useSession } from './useSession';

function createReadingSource(
  poller: TagPoller,
  path: string | undefined,
  intervalMs: number,
  isPolled: boolean,
) {
  let snapshot = PENDING_READING;
  return {
    subscribe: (onChange: () => void) => {
      const subscription = poller.watchTags(path && isPolled ? [path] : [], intervalMs).subscribe(onChange);
      return () => subscription.unsubscribe();
    },
    getSnapshot: () => {
      const reading = path ? poller.getReading(path) : PENDING_READING;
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
  const { poller } = useSession();
  const isVisible = useIsScreenVisible();
  const effectiveIntervalMs = useProjectState((state) => intervalMs ?? state.project.refreshIntervalMs);
  const source = useMemo(
    () => createReadingSource(poller, path, effectiveIntervalMs, isVisible),
    [poller, path, effectiveIntervalMs, isVisible],
  );
  return useSyncExternalStore(source.subscribe, source.getSnapshot);
}
