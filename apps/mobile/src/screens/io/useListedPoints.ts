import { useDeferredValue, useState } from 'react';

import type { IoPoint } from '../../domain/io/types';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { useProjectState } from '../../hooks/useSession';

const PENDING_POINTS: readonly IoPoint[] = [];

/**
 * The project's points, deferred so that sorting and mounting them never delays the response to a tap. They are
 * not updated while the screen is covered.
 */
export function useListedPoints(): { allPoints: readonly IoPoint[]; isLoading: boolean } {
  const isVisible = useIsScreenVisible();
  const [lastPoints, setLastPoints] = useState(PENDING_POINTS);
  const points = useProjectState((state) => (isVisible ? state.ioPoints : lastPoints));
  if (points !== lastPoints) setLastPoints(points);
  const allPoints = useDeferredValue(points, PENDING_POINTS);
  return { allPoints, isLoading: allPoints === PENDING_POINTS };
}
