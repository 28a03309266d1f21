import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { ProjectSession } from '../runtime/ProjectSession';
import type { ProjectState } from '../storage/ProjectStore';
import { useRuntime } from './useRuntime';
import { useVisibleStore } from './useScreenVisibility';

export const SessionContext = createContext<ProjectSession | undefined>(undefined);

/** The open project, for components of a route that `withProject` created. */
export function useSession(): ProjectSession {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession was called outside SessionContext');
  return session;
}

export function useOptionalSession(): ProjectSession | undefined {
  return useStore(useRuntime().projects.state, (state) => state.session);
}

/** `selector` must return a stable reference: select a collection or record, and derive from it afterwards. */
export function useProjectState<T>(selector: (state: ProjectState) => T): T {
  return useVisibleStore(useSession().store.state, selector);
}
