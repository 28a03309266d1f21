import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import type { Point } from '../../domain/common/geometry';

/** All callbacks are worklets. */
interface PinchCallbacks {
  onStart?: () => void;
  /** What was at `previousCentre` belongs at `centre`, magnified by `factor`. */
  onChange: (factor: number, previousCentre: Point, centre: Point) => void;
  onEnd?: () => void;
}

function measureTouchPair(touches: readonly Point[]) {
  'worklet';
  const [first, second] = touches;
  if (!first || !second) return undefined;
  return {
    centre: { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 },
    distance: Math.max(1, Math.hypot(first.x - second.x, first.y - second.y)),
  };
}

/**
 * Two-finger zoom and pan. It reads the touches directly, because the recogniser's own scale starts only after
 * a slop, and its focal point is not view-relative on every platform. `touchPair` is defined during a pinch.
 */
export function usePinchGesture({ onStart, onChange, onEnd }: PinchCallbacks) {
  const touchPair = useSharedValue<ReturnType<typeof measureTouchPair>>(undefined);
  const endPinch = () => {
    'worklet';
    if (!touchPair.get()) return;
    touchPair.set(undefined);
    onEnd?.();
  };
  const pinch = Gesture.Pinch()
    .onTouchesDown(({ allTouches }) => {
      'worklet';
      touchPair.set(measureTouchPair(allTouches));
      if (touchPair.get()) onStart?.();
    })
    .onTouchesMove(({ allTouches }) => {
      'worklet';
      const previous = touchPair.get();
      const current = measureTouchPair(allTouches);
      touchPair.set(current);
      if (previous && current)
        onChange(current.distance / previous.distance, previous.centre, current.centre);
    })
    .onTouchesUp(endPinch)
    .onFinalize(endPinch);
  return { pinch, touchPair };
}
