import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, type SharedValue } from 'react-native-reanimated';

import { IconButton } from '../../../../components/IconButton';
import { Text } from '../../../../components/Text';
import type { Rectangle } from '../../../../domain/common/fields';
import type { Point } from '../../../../domain/common/geometry';
import { WHOLE_IMAGE } from '../../../../domain/common/imageGeometry';
import { SCHEMA_COLOURS } from '../../../../domain/schema/colours';
import { applyAlpha, TOUCH_TARGET } from '../../../../theme';
import { applyCropDrag, startCropDrag, type CropDrag } from './cropGeometry';

const MAX_ZOOM = 6;
const HANDLE_RADIUS = 10;
const HANDLE_POSITIONS = [
  { left: -HANDLE_RADIUS, top: -HANDLE_RADIUS },
  { right: -HANDLE_RADIUS, top: -HANDLE_RADIUS },
  { left: -HANDLE_RADIUS, bottom: -HANDLE_RADIUS },
  { right: -HANDLE_RADIUS, bottom: -HANDLE_RADIUS },
];

interface CropFrameProps {
  /** Where the image is displayed. */
  imageArea: Rectangle;
  crop: SharedValue<Rectangle>;
}

function CropFrame({ imageArea, crop }: CropFrameProps) {
  const drag = useSharedValue<CropDrag | undefined>(undefined);
  const convertToFraction = ({ x, y }: Point) => {
    'worklet';
    return { x: (x - imageArea.x) / imageArea.w, y: (y - imageArea.y) / imageArea.h };
  };
  const gesture = Gesture.Pan()
    .minDistance(2)
    .maxPointers(1)
    .onBegin((event) => {
      'worklet';
      const tolerance = { x: TOUCH_TARGET / 2 / imageArea.w, y: TOUCH_TARGET / 2 / imageArea.h };
      drag.set(startCropDrag(crop.get(), convertToFraction(event), tolerance));
    })
    .onUpdate((event) => {
      'worklet';
      const activeDrag = drag.get();
      if (activeDrag) crop.set(applyCropDrag(crop.get(), activeDrag, convertToFraction(event)));
    });
  const frameStyle = useAnimatedStyle(() => {
    const { x, y, w, h } = crop.get();
    return {
      left: imageArea.x + x * imageArea.w,
      top: imageArea.y + y * imageArea.h,
      width: w * imageArea.w,
      height: h * imageArea.h,
    };
  });
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <Animated.View testID="crop-frame" style={[styles.frame, frameStyle]}>
          {HANDLE_POSITIONS.map((position, index) => (
            <View key={index} style={[styles.handle, position]} />
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

interface CropEditorProps {
  uri: string;
  label: string;
  /** In fractions of the image. */
  crop: SharedValue<Rectangle>;
}

export function CropEditor({ uri, label, crop }: CropEditorProps) {
  const [view, setView] = useState({ width: 0, height: 0 });
  const [aspectRatio, setAspectRatio] = useState<number>();
  const [visibleArea, setVisibleArea] = useState(WHOLE_IMAGE);
  const ratio = aspectRatio ?? 1;
  const computeImageWidth = (area: Rectangle) =>
    Math.max(
      0,
      Math.min(
        (view.width - 2 * HANDLE_RADIUS) / area.w,
        ((view.height - 2 * HANDLE_RADIUS) * ratio) / area.h,
      ),
    );
  const w = Math.min(computeImageWidth(visibleArea), MAX_ZOOM * computeImageWidth(WHOLE_IMAGE));
  const h = w / ratio;
  const x = view.width / 2 - (visibleArea.x + visibleArea.w / 2) * w;
  const y = view.height / 2 - (visibleArea.y + visibleArea.h / 2) * h;
  return (
    <>
      <View style={styles.container} onLayout={({ nativeEvent }) => setView(nativeEvent.layout)}>
        {w > 0 && (
          <Image
            accessibilityLabel={label}
            source={uri}
            contentFit="contain"
            cachePolicy="none"
            allowDownscaling={false}
            onLoad={({ source }) => setAspectRatio(source.width / source.height)}
            style={[styles.image, { left: x, top: y, width: w, height: h }]}
          />
        )}
        {aspectRatio !== undefined && <CropFrame imageArea={{ x, y, w, h }} crop={crop} />}
      </View>
      <View style={styles.controls}>
        <Text variant="caption" style={styles.hint}>
          Drag the frame or its corners.
        </Text>
        <IconButton icon="remove" label="Show the whole page" onPress={() => setVisibleArea(WHOLE_IMAGE)} />
        <IconButton icon="add" label="Zoom to the frame" onPress={() => setVisibleArea(crop.get())} />
      </View>
    </>
  );
}

// The frame lies on a plan, which is white in both colour schemes.
const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  image: { position: 'absolute' },
  controls: { flexDirection: 'row', alignItems: 'center' },
  hint: { flex: 1 },
  frame: {
    position: 'absolute',
    borderWidth: 2,
    borderColor: SCHEMA_COLOURS.Blue,
    backgroundColor: applyAlpha(SCHEMA_COLOURS.Blue, 0.12),
    pointerEvents: 'none',
  },
  handle: {
    position: 'absolute',
    width: 2 * HANDLE_RADIUS,
    height: 2 * HANDLE_RADIUS,
    borderRadius: HANDLE_RADIUS,
    backgroundColor: SCHEMA_COLOURS.Blue,
  },
});
