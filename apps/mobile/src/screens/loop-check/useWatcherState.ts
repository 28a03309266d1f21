import { useStore } from 'zustand';

import { useSession } from '../../hooks/useSession';
import type { SignalWatcherState } from '../../runtime/io/SignalWatcher';

/** `selector` must return a stable reference. */
export function useWatcherState<T>(selector: (state: SignalWatcherState) => T): T {
  return useStore(useSession().loopCheck.watcher.state, selector);
}
