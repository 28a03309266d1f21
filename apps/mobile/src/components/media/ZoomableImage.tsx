import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { useServices } from '../../hooks/useRuntime';
import { useSession } from '../../hooks/useSession';
import { radius, spacing, useStyles, type Theme } from '../../theme';
import { EmptyState } from '../EmptyState';
import { usePinchGesture } from '../zoom/usePinchGesture';
import { ZoomButtons } from '../zoom/ZoomButtons';

const MAX_SCALE = 10;
const ZOOM_STEP = 1.8;
const FITTED_VIEWPORT = { x: 0, y: 0, scale: 1 };

/** A full-resolution project image that fills its parent, with pinch, pan and zoom buttons. */
export function ZoomableImage({ mediaFile, label }: { mediaFile: string; label: string }) {
  const styles = useStyles(createStyles);
  const { files } = useServices();
  const path = useSession().store.media.getPath(mediaFile);
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const viewport = useSharedValue(FITTED_VIEWPORT);

  /** The focal point is relative to the centre of the view. */
  const transformViewport = (
    factor: number,
    focalX: number,
    focalY: number,
    deltaX: number,
    deltaY: number,
  ) => {
    'worklet';
    const previous = viewport.get();
    const scale = clamp(previous.scale * factor, 1, MAX_SCALE);
    const ratio = scale / previous.scale;
    const [maxX, maxY] = [(width * (scale - 1)) / 2, (height * (scale - 1)) / 2];
    viewport.set({
      scale,
      x: clamp(focalX + (previous.x - focalX) * ratio + deltaX, -maxX, maxX),
      y: clamp(focalY + (previous.y - focalY) * ratio + deltaY, -maxY, maxY),
    });
  };
  const { pinch, touchPair } = usePinchGesture({
    onChange: (factor, { x, y }, centre) => {
      'worklet';
      transformViewport(factor, x - width / 2, y - height / 2, centre.x - x, centre.y - y);
    },
  });
  const gesture = Gesture.Simultaneous(
    pinch,
    Gesture.Pan()
      .averageTouches(true)
      .onChange((event) => {
        'worklet';
        if (!touchPair.get()) transformViewport(1, 0, 0, event.changeX, event.changeY);
      }),
  );
  const transformStyle = useAnimatedStyle(() => {
    const { x, y, scale } = viewport.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  if (!files.exists(path))
    return (
      <EmptyState icon="image-outline" title="The image file is missing" message="Add the image again." />
    );
  return (
    <View style={styles.container} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <Animated.View style={[StyleSheet.absoluteFill, transformStyle]}>
            <Image
              accessibilityLabel={label}
              source={files.getUri(path)}
              contentFit="contain"
              cachePolicy="none"
              allowDownscaling={false}
              style={styles.image}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={styles.controls}>
        <ZoomButtons
          step={ZOOM_STEP}
          onZoom={(factor) => transformViewport(factor, 0, 0, 0, 0)}
          onFit={() => viewport.set(FITTED_VIEWPORT)}
        />
      </View>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    container: { flex: 1, overflow: 'hidden' },
    image: { flex: 1, pointerEvents: 'none' },
    controls: {
      position: 'absolute',
      right: spacing.md,
      bottom: spacing.md,
      flexDirection: 'row',
      borderRadius: radius.md,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
  });
