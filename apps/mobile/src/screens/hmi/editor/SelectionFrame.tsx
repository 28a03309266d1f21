import { useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '../../../components/Icon';
import type { Rectangle } from '../../../domain/common/fields';
import type { Point } from '../../../domain/common/geometry';
import { createDesignDisplay } from '../../../domain/hmi/elementDisplay';
import { getElementTitle } from '../../../domain/hmi/elements';
import { MIN_ELEMENT_SIZES, moveRectangle, resizeRectangle } from '../../../domain/hmi/layout';
import type { HmiElement } from '../../../domain/hmi/types';
import { radius, TOUCH_TARGET, useStyles, type Theme } from '../../../theme';
import { ElementTile } from '../ElementTile';
import { createFrameStyle } from '../HmiCanvas';

/** Below the scroll view's own threshold, so that a drag on the selection does not scroll. */
const MIN_DRAG_DISTANCE = 3;

interface SelectionFrameProps {
  element: HmiElement;
  scale: Point;
  snapStep: number;
  /** Called once, when a drag ends. */
  onChange: (rectangle: Rectangle) => void;
}

/** The selected element, which follows a drag on the UI thread. Give it a `key` per element. */
export function SelectionFrame({ element, scale, snapStep, onChange }: SelectionFrameProps) {
  const styles = useStyles(createStyles);
  const { x, y, w, h } = element;
  const minSize = MIN_ELEMENT_SIZES[element.kind];
  const preview = useSharedValue<Rectangle>({ x, y, w, h });
  const pointerOrigin = useSharedValue<Point>({ x: 0, y: 0 });
  useLayoutEffect(() => preview.set({ x, y, w, h }), [preview, x, y, w, h]);
  const frameStyle = useAnimatedStyle(() => createFrameStyle(preview.get(), scale));

  const createDragGesture = (isResizing: boolean) =>
    Gesture.Pan()
      .minDistance(MIN_DRAG_DISTANCE)
      .maxPointers(1)
      .onBegin((event) => {
        'worklet';
        pointerOrigin.set({ x: event.absoluteX, y: event.absoluteY });
      })
      .onUpdate((event) => {
        'worklet';
        const origin = pointerOrigin.get();
        const delta = {
          x: (event.absoluteX - origin.x) / scale.x,
          y: (event.absoluteY - origin.y) / scale.y,
        };
        preview.set(
          isResizing
            ? resizeRectangle({ x, y, w, h }, delta, snapStep, minSize)
            : moveRectangle({ x, y, w, h }, delta, snapStep),
        );
      })
      .onEnd((_event, isCompleted) => {
        'worklet';
        if (isCompleted) scheduleOnRN(onChange, preview.get());
        else preview.set({ x, y, w, h });
      });

  return (
    <Animated.View
      role="group"
      aria-label={`Selected: ${getElementTitle(element)}`}
      style={[styles.frame, frameStyle]}
    >
      <GestureDetector gesture={createDragGesture(false)}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <ElementTile element={element} display={createDesignDisplay(element)} scale={scale} />
          <View style={styles.outline} />
        </View>
      </GestureDetector>
      <GestureDetector gesture={createDragGesture(true)}>
        <View collapsable={false} style={styles.handleTarget}>
          <View style={styles.handle}>
            <Icon name="resize" size={16} color="onAccent" />
          </View>
        </View>
      </GestureDetector>
    </Animated.View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    frame: { position: 'absolute' },
    outline: {
      position: 'absolute',
      inset: 0,
      borderRadius: radius.lg,
      borderWidth: 2,
      borderColor: colors.text,
    },
    handleTarget: {
      position: 'absolute',
      right: 0,
      bottom: 0,
      width: TOUCH_TARGET,
      height: TOUCH_TARGET,
      alignItems: 'flex-end',
      justifyContent: 'flex-end',
    },
    handle: {
      width: 28,
      height: 28,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.pill,
      backgroundColor: colors.text,
      transform: [{ scaleX: -1 }],
    },
  });
