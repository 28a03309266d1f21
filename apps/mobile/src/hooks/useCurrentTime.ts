import { useEffect, useState } from 'react';

import { useIsScreenVisible } from './useScreenVisibility';

/** Milliseconds since the Unix epoch, updated every `intervalMs` while the screen is visible. */
export function useCurrentTime(intervalMs = 1000): number {
  const [timeMs, setTimeMs] = useState(Date.now);
  const isVisible = useIsScreenVisible();
  useEffect(() => {
    if (!isVisible) return;
    const updateTime = () => setTimeMs(Date.now());
    const initialTimer = setTimeout(updateTime);
    const intervalTimer = setInterval(updateTime, intervalMs);
    return () => {
      clearTimeout(initialTimer);
      clearInterval(intervalTimer);
    };
  }, [intervalMs, isVisible]);
  return timeMs;
}
