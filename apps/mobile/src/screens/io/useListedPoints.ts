import { useDeferredValue } from 'react';

import type { IoPoint } from '../../domain/io/types';
import { useVisibleProjectState } from '../../hooks/useSession';

const PENDING_POINTS: readonly IoPoint[] = [];

/**
 * The project's points, deferred so that sorting and mounting them never delays the response to a tap. They are
 * not updated while the screen is covered.
 */
export function useListedPoints(): { allPoints: readonly IoPoint[]; isLoading: boolean } {
  const points = useVisibleProjectState((state) => state.ioPoints, PENDING_POINTS);
  const allPoints = useDeferredValue(points, PENDING_POINTS);
  return { allPoints, isLoading: allPoints === PENDING_POINTS };
}
