import { createContext, use, useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand';

export const ScreenFocusContext = createContext(true);
export const ScreenVisibilityContext = createContext(true);

/** False from the moment that the user leaves the enclosing screen. Unlike the router's hook, it works in a sheet. */
export function useIsScreenFocused(): boolean {
  return use(ScreenFocusContext);
}

/** False while another screen or tab covers the enclosing screen. It stays true during the transition. */
export function useIsScreenVisible(): boolean {
  return use(ScreenVisibilityContext);
}

const skipSubscription = () => () => undefined;

/** Like zustand's `useStore`, but a change does not re-render a covered screen. */
export function useVisibleStore<State, Value>(store: StoreApi<State>, selector: (state: State) => Value) {
  const subscribe = useIsScreenVisible() ? store.subscribe : skipSubscription;
  return useSyncExternalStore(subscribe, () => selector(store.getState()));
}
