import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useIsScreenVisible } from '../../hooks/useScreenVisibility';
import { useSession } from '../../hooks/useSession';

/** The I/O paths that the connected controller lacks. Empty while not connected. */
export function useMissingPaths(): ReadonlySet<string> {
  const { pathVerifier } = useSession();
  const isVisible = useIsScreenVisible();
  useEffect(() => (isVisible ? pathVerifier.observePaths() : undefined), [pathVerifier, isVisible]);
  return useStore(pathVerifier.state, (state) => state.missingPaths);
}
