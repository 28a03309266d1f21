import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { ConnectionState } from '../controller/ControllerConnection';
import { useIsScreenVisible } from './useScreenVisibility';
import { useSession } from './useSession';

const LATENCY_REFRESH_INTERVAL_MS = 1000;

export function useConnectionState(): ConnectionState {
  return useStore(useSession().connection.state);
}

/** True while values are being read: connected, and to the expected controller. */
export function useIsLive(): boolean {
  return useStore(useSession().connection.state, (state) => state.client !== undefined);
}

/** The round-trip times of the last 20 read requests, refreshed once per second. */
export function useLatencySamples(): readonly number[] {
  const { connection } = useSession();
  const isVisible = useIsScreenVisible();
  const isLive = useIsLive();
  const [samples, setSamples] = useState(() => connection.getLatencySamples());
  useEffect(() => {
    if (!isVisible || !isLive) return;
    const timer = setInterval(() => setSamples(connection.getLatencySamples()), LATENCY_REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [connection, isVisible, isLive]);
  return isLive ? samples : [];
}
