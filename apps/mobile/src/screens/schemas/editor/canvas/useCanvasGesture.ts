import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { usePinchGesture } from '../../../../components/zoom/usePinchGesture';
import type { Point } from '../../../../domain/common/geometry';
import type { CanvasHandlers } from './createCanvasHandlers';
import { classifyDrag, type Drag, type DragTargets } from './dragTargets';
import { convertToDrawingPoint, createAnchoredViewport, type Viewport } from './viewport';

/** The distance in points that a finger may slip during a tap. */
const TOUCH_SLOP = 10;
const LONG_PRESS_DURATION_MS = 600;

interface CanvasGestureOptions {
  viewport: SharedValue<Viewport>;
  targets: SharedValue<DragTargets>;
  drag: SharedValue<Drag | undefined>;
  /** A worklet. */
  requestRender: () => void;
  handlers: CanvasHandlers;
}

export function useCanvasGesture({ viewport, targets, drag, requestRender, handlers }: CanvasGestureOptions) {
  const { handleTap, handleLongPress, handleDragUpdate, handleDrop, handleDragCancel } = handlers;
  /** Undefined once a second finger has touched, so that the rest of the gesture picks up no item. */
  const touchDownPoint = useSharedValue<Point | undefined>(undefined);

  const cancelDrag = () => {
    'worklet';
    if (!drag.get()) return;
    drag.set(undefined);
    scheduleOnRN(handleDragCancel);
  };

  const { pinch, touchPair } = usePinchGesture({
    onStart: () => {
      'worklet';
      cancelDrag();
      touchDownPoint.set(undefined);
    },
    onChange: (factor, previousCentre, centre) => {
      'worklet';
      const previous = viewport.get();
      viewport.set(
        createAnchoredViewport(
          convertToDrawingPoint(previous, previousCentre),
          centre,
          previous.scale * factor,
        ),
      );
    },
    onEnd: requestRender,
  });

  const pan = Gesture.Pan()
    .minDistance(TOUCH_SLOP)
    .averageTouches(true)
    .onBegin((event) => {
      'worklet';
      touchDownPoint.set(convertToDrawingPoint(viewport.get(), event));
    })
    .onStart((event) => {
      'worklet';
      const point = touchDownPoint.get();
      if (point && event.numberOfPointers === 1)
        drag.set(classifyDrag(targets.get(), point, viewport.get().scale));
    })
    .onChange((event) => {
      'worklet';
      const activeDrag = drag.get();
      const { x, y, scale } = viewport.get();
      if (activeDrag) {
        const nextDrag = { ...activeDrag, current: convertToDrawingPoint({ x, y, scale }, event) };
        drag.set(nextDrag);
        if (nextDrag.kind !== 'link') scheduleOnRN(handleDragUpdate, nextDrag);
      } else if (!touchPair.get()) {
        viewport.set({ x: x + event.changeX, y: y + event.changeY, scale });
      }
    })
    .onEnd((_event, isCompleted) => {
      'worklet';
      const activeDrag = drag.get();
      if (!activeDrag) requestRender();
      else if (!isCompleted) cancelDrag();
      else {
        drag.set(undefined);
        scheduleOnRN(handleDrop, activeDrag, viewport.get().scale);
      }
    });

  const tap = Gesture.Tap()
    .maxDistance(TOUCH_SLOP)
    .maxDuration(LONG_PRESS_DURATION_MS)
    .onEnd((event, isCompleted) => {
      'worklet';
      if (isCompleted)
        scheduleOnRN(handleTap, convertToDrawingPoint(viewport.get(), event), viewport.get().scale);
    });

  // It acts on release: a finger that rests on a block before it pans has not selected that block.
  const longPress = Gesture.LongPress()
    .maxDistance(TOUCH_SLOP)
    .minDuration(LONG_PRESS_DURATION_MS)
    .onEnd((event, isCompleted) => {
      'worklet';
      if (isCompleted)
        scheduleOnRN(handleLongPress, convertToDrawingPoint(viewport.get(), event), viewport.get().scale);
    });

  return Gesture.Race(Gesture.Simultaneous(pan, pinch, longPress), tap);
}
