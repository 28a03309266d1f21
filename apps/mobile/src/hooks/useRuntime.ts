import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { AppRuntime } from '../runtime/AppRuntime';
import type { SettingsState } from '../storage/SettingsStore';

export const RuntimeContext = createContext<AppRuntime | undefined>(undefined);

export function useRuntime(): AppRuntime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime was called outside RuntimeContext');
  return runtime;
}

export function useServices(): AppRuntime['services'] {
  return useRuntime().services;
}

export function useSettings<T>(selector: (settings: SettingsState) => T): T {
  return useStore(useRuntime().settings.state, selector);
}
