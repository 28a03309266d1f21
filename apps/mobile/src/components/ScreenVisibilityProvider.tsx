import { useIsFocused } from 'expo-router';
import { startTransition, useEffect, useState, type ReactNode } from 'react';

import { ScreenFocusContext, ScreenVisibilityContext } from '../hooks/useScreenVisibility';

/** A screen that is left keeps its live values while it slides out, and does not delay the next one's first frame. */
const TRANSITION_DURATION_MS = 400;

export function ScreenVisibilityProvider({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  const [isCovered, setIsCovered] = useState(!isFocused);
  if (isFocused && isCovered) setIsCovered(false);
  useEffect(() => {
    if (isFocused) return;
    const timer = setTimeout(() => startTransition(() => setIsCovered(true)), TRANSITION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isFocused]);
  return (
    <ScreenFocusContext value={isFocused}>
      <ScreenVisibilityContext value={!isCovered}>{children}</ScreenVisibilityContext>
    </ScreenFocusContext>
  );
}
