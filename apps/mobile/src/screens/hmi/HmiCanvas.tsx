import {
  startTransition,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { Text } from '../../components/Text';
import type { Rectangle } from '../../domain/common/fields';
import type { Point } from '../../domain/common/geometry';
import {
  computeCanvasScale,
  ELEMENT_INSET,
  measureContentHeight,
  scaleRectangle,
} from '../../domain/hmi/layout';
import type { HmiElement } from '../../domain/hmi/types';

/** Elements further than this outside the viewport are neither mounted nor polled. */
const OVERSCAN = 200;
const OFFSET_STEP = 80;

export interface HmiCanvasHandle {
  /** Scrolls just enough to show `rectangle`, which is in canvas units. */
  revealRectangle(rectangle: Rectangle): void;
}

/** The part of the content that is mounted, in points. */
export interface VisibleRange {
  top: number;
  bottom: number;
}

interface HmiCanvasProps {
  elements: readonly HmiElement[];
  /** Returns a keyed node that positions itself with `createFrameStyle`. */
  renderElement: (element: HmiElement, scale: Point) => ReactNode;
  renderBackground?: (scale: Point, range: VisibleRange) => ReactNode;
  renderOverlay?: (scale: Point) => ReactNode;
  /** Free space below the last element, in canvas units. */
  extraHeight?: number;
  hasWatermark: boolean;
  ref?: Ref<HmiCanvasHandle>;
}

export function createFrameStyle(rectangle: Rectangle, scale: Point) {
  'worklet';
  const { x, y, w, h } = scaleRectangle(rectangle, scale);
  return { position: 'absolute', left: x, top: y, width: w, height: h } satisfies ViewStyle;
}

function Watermark({ width, height }: { width: number; height: number }) {
  const diagonal = Math.hypot(width, height);
  const fontSize = diagonal / 8.5;
  return (
    <View style={styles.watermark}>
      <View
        role="img"
        aria-label="Simulation watermark"
        style={{ width: diagonal, transform: [{ rotate: `${-Math.atan2(height, width)}rad` }] }}
      >
        <Text
          aria-hidden
          variant="title"
          allowFontScaling={false}
          style={[styles.watermarkText, { fontSize, lineHeight: fontSize * 1.3 }]}
        >
          Simulation
        </Text>
      </View>
    </View>
  );
}

/** Scales a screen to the available width and scrolls it vertically. */
export function HmiCanvas({
  elements,
  renderElement,
  renderBackground,
  renderOverlay,
  extraHeight = 0,
  hasWatermark,
  ref,
}: HmiCanvasProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollOffsetRef = useRef(0);
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const [roundedOffset, setRoundedOffset] = useState(0);
  // A stable identity lets unchanged elements skip rendering.
  const scale = useMemo(() => computeCanvasScale(width), [width]);
  const contentHeight = Math.max(height, (measureContentHeight(elements) + extraHeight) * scale.y);
  const viewportTop = Math.min(roundedOffset, contentHeight - height);
  const top = Math.max(0, viewportTop - OVERSCAN);
  const bottom = Math.min(contentHeight, viewportTop + height + OVERSCAN);
  const isNearViewport = ({ y, h }: HmiElement) => (y + h) * scale.y > top && y * scale.y < bottom;

  useImperativeHandle(ref, () => ({
    revealRectangle: ({ y, h }) =>
      // The next frame has the content height that includes a new element.
      requestAnimationFrame(() => {
        const offset = Math.min(y * scale.y, Math.max(scrollOffsetRef.current, (y + h) * scale.y - height));
        scrollViewRef.current?.scrollTo({ y: offset, animated: false });
      }),
  }));

  return (
    <View
      style={styles.container}
      onLayout={({ nativeEvent: { layout } }) => startTransition(() => setSize(layout))}
    >
      <ScrollView
        ref={scrollViewRef}
        tabIndex={0}
        showsVerticalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent: { contentOffset } }) => {
          scrollOffsetRef.current = contentOffset.y;
          startTransition(() => setRoundedOffset(Math.round(contentOffset.y / OFFSET_STEP) * OFFSET_STEP));
        }}
      >
        {width > 0 && (
          <View style={{ height: contentHeight }}>
            {renderBackground?.(scale, { top, bottom })}
            {elements.filter(isNearViewport).map((element) => renderElement(element, scale))}
            {renderOverlay?.(scale)}
          </View>
        )}
      </ScrollView>
      {hasWatermark && width > 0 && <Watermark width={width} height={height} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, marginHorizontal: -ELEMENT_INSET },
  watermark: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  watermarkText: { textAlign: 'center', opacity: 0.3 },
});
