import { useMemo, useSyncExternalStore } from 'react';
import { filter, throttleTime } from 'rxjs';

import { useDeferredMount } from '../../hooks/useDeferredMount';
import { useIsScreenVisible } from '../../hooks/useScreenVisibility';
import { useSession } from '../../hooks/useSession';
import type { TrendRecorder, TrendSnapshot } from '../../runtime/trends/TrendRecorder';

const REDRAW_INTERVAL_MS = 200;

function createSnapshotSource(recorder: TrendRecorder, isRedrawing: boolean) {
  return {
    subscribe: (onChange: () => void) => {
      const subscription = recorder.changes
        .pipe(
          filter(() => isRedrawing),
          throttleTime(REDRAW_INTERVAL_MS, undefined, { leading: true, trailing: true }),
        )
        .subscribe(onChange);
      return () => subscription.unsubscribe();
    },
    getSnapshot: () => recorder.getSnapshot(),
  };
}

/** The live recording. It re-renders the caller at most five times per second, and only while visible. */
export function useTrendSnapshot(): TrendSnapshot {
  const { trends } = useSession();
  const isVisible = useIsScreenVisible();
  // Each redraw would restart the deferred render of the screen's body.
  const isRedrawing = useDeferredMount() && isVisible;
  const source = useMemo(() => createSnapshotSource(trends, isRedrawing), [trends, isRedrawing]);
  const snapshot = useSyncExternalStore(source.subscribe, source.getSnapshot);
  // A back swipe reveals a covered screen as it was last rendered, so it must hold no live value.
  return isVisible ? snapshot : { ...snapshot, readings: [] };
}
