import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point } from '../../../domain/schema/types';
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
  const touchDownPoint = useSharedValue<Point>({ x: 0, y: 0 });
  /** The drawing point between the fingers, and the scale at a gesture scale of 1. */
  const pinchOrigin = useSharedValue<{ anchor: Point; scale: number } | undefined>(undefined);

  const cancelDrag = () => {
    'worklet';
    if (!drag.get()) return;
    drag.set(undefined);
    scheduleOnRN(handleDragCancel);
  };

  const pan = Gesture.Pan()
    .minDistance(TOUCH_SLOP)
    .averageTouches(true)
    .onBegin((event) => {
      'worklet';
      touchDownPoint.set(convertToDrawingPoint(viewport.get(), event));
    })
    .onStart((event) => {
      'worklet';
      if (event.numberOfPointers === 1 && !pinchOrigin.get())
        drag.set(classifyDrag(targets.get(), touchDownPoint.get(), viewport.get().scale));
    })
    .onChange((event) => {
      'worklet';
      if (event.numberOfPointers > 1) cancelDrag();
      const activeDrag = drag.get();
      const { x, y, scale } = viewport.get();
      if (activeDrag) {
        const nextDrag = { ...activeDrag, current: convertToDrawingPoint({ x, y, scale }, event) };
        drag.set(nextDrag);
        if (nextDrag.kind !== 'link') scheduleOnRN(handleDragUpdate, nextDrag);
      } else if (event.numberOfPointers === 1 || !pinchOrigin.get()) {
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

  const pinch = Gesture.Pinch()
    .onStart((event) => {
      'worklet';
      cancelDrag();
      pinchOrigin.set({
        anchor: convertToDrawingPoint(viewport.get(), { x: event.focalX, y: event.focalY }),
        scale: viewport.get().scale / event.scale,
      });
    })
    .onUpdate((event) => {
      'worklet';
      const origin = pinchOrigin.get();
      // When one finger lifts, the focal point jumps to the other.
      if (!origin || event.numberOfPointers < 2) return;
      viewport.set(
        createAnchoredViewport(
          origin.anchor,
          { x: event.focalX, y: event.focalY },
          origin.scale * event.scale,
        ),
      );
    })
    .onEnd(() => {
      'worklet';
      pinchOrigin.set(undefined);
      // The remaining finger may still start the pan, which must not pick up an item.
      touchDownPoint.set({ x: Infinity, y: Infinity });
      requestRender();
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
