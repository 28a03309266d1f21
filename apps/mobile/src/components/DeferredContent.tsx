import type { ReactNode } from 'react';

import { useDeferredMount } from '../hooks/useDeferredMount';

/** Mounts its children after the frame that answers the tap. */
export function DeferredContent({ children }: { children: ReactNode }) {
  return useDeferredMount() ? children : null;
}
