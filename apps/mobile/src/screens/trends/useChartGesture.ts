import { useEffect, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import { clampNumber } from '../../domain/common/clampNumber';
import type { TimeAxis } from '../../domain/trends/chart/columns';
import type { ChartNavigation } from './useChartNavigation';

/** A smaller horizontal movement leaves the touch to the enclosing vertical scroll view. */
const PAN_THRESHOLD = 8;
const CURSOR_DRAG_DELAY_MS = 300;

/** The gesture outlives the redraws, which would otherwise send its worklets to the UI thread again each time. */
function createChartGesture() {
  let target: { navigation: ChartNavigation; timeAxis: TimeAxis } | undefined;
  const getFraction = (x: number) => {
    const { left = 0, right = 1 } = target?.timeAxis ?? {};
    return (x - left) / (right - left);
  };
  const getClampedFraction = (x: number) => clampNumber(getFraction(x), 0, 1);
  const handlePan = (changeX: number) => target?.navigation.panRange(getFraction(0) - getFraction(changeX));
  // The recogniser's focalX is not view-relative on every platform, but the touch coordinates are.
  let pinchCentreX = 0;
  const setPinchCentre = (x: number) => void (pinchCentreX = x);
  const handlePinch = (factor: number) =>
    target?.navigation.zoomRange(factor, getClampedFraction(pinchCentreX));
  const handleCursor = (x: number) => {
    const { startMs = 0, endMs = 0 } = target?.timeAxis.range ?? {};
    target?.navigation.setCursor(startMs + getClampedFraction(x) * (endMs - startMs));
  };
  const gesture = Gesture.Race(
    Gesture.Simultaneous(
      Gesture.Pan()
        .averageTouches(true)
        .activeOffsetX([-PAN_THRESHOLD, PAN_THRESHOLD])
        .onChange((event) => {
          'worklet';
          if (event.numberOfPointers === 1) scheduleOnRN(handlePan, event.changeX);
        }),
      Gesture.Pinch()
        .onTouchesMove(({ allTouches }) => {
          'worklet';
          const [first, second] = allTouches;
          if (first && second) scheduleOnRN(setPinchCentre, (first.x + second.x) / 2);
        })
        .onChange((event) => {
          'worklet';
          if (event.numberOfPointers > 1) scheduleOnRN(handlePinch, event.scaleChange);
        }),
    ),
    Gesture.Pan()
      .maxPointers(1)
      .activateAfterLongPress(CURSOR_DRAG_DELAY_MS)
      .onStart((event) => {
        'worklet';
        scheduleOnRN(handleCursor, event.x);
      })
      .onUpdate((event) => {
        'worklet';
        scheduleOnRN(handleCursor, event.x);
      }),
    Gesture.Tap()
      .maxDistance(PAN_THRESHOLD)
      .onStart((event) => {
        'worklet';
        scheduleOnRN(handleCursor, event.x);
      }),
  );
  return { gesture, setTarget: (nextTarget: typeof target) => void (target = nextTarget) };
}

/** Drag to pan, pinch to zoom, tap to set the cursor, hold and drag to move it. */
export function useChartGesture(navigation: ChartNavigation, timeAxis: TimeAxis) {
  const [{ gesture, setTarget }] = useState(createChartGesture);
  useEffect(() => setTarget({ navigation, timeAxis }), [navigation, setTarget, timeAxis]);
  return gesture;
}
