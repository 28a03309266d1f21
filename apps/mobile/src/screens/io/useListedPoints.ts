import { useDeferredValue } from 'react';

import type { IoPoint } from '../../domain/io/types';
import { useProjectState } from '../../hooks/useSession';

const PENDING_POINTS: readonly IoPoint[] = [];

/** The project's points, deferred so that sorting and mounting them never delays the response to a tap. */
export function useListedPoints(): { allPoints: readonly IoPoint[]; isLoading: boolean } {
  const points = useProjectState((state) => state.ioPoints);
  const allPoints = useDeferredValue(points, PENDING_POINTS);
  return { allPoints, isLoading: allPoints === PENDING_POINTS };
}
