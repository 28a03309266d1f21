import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { Icon } from '../../../../components/Icon';
import type { Point } from '../../../../domain/common/geometry';
import { useStyles, type Theme } from '../../../../theme';
import type { Drag } from './dragTargets';
import type { Viewport } from './viewport';

const HANDLE_SIZE = 28;
/** The line is stretched by a transform, which needs no layout pass. */
const LINE_LENGTH = 100;
const LINE_WIDTH = 2;

interface DragOverlayProps {
  viewport: SharedValue<Viewport>;
  drag: SharedValue<Drag | undefined>;
}

/** The line from a port to the finger. */
export function LinkDragLine({ viewport, drag }: DragOverlayProps) {
  const styles = useStyles(createStyles);
  const lineStyle = useAnimatedStyle(() => {
    const activeDrag = drag.get();
    if (activeDrag?.kind !== 'link') return { opacity: 0 };
    const { start, current } = activeDrag;
    const { x, y, scale } = viewport.get();
    return {
      opacity: 1,
      transform: [
        { translateX: ((start.x + current.x) / 2) * scale + x },
        { translateY: ((start.y + current.y) / 2) * scale + y },
        { rotate: `${Math.atan2(current.y - start.y, current.x - start.x).toFixed(4)}rad` },
        { scaleX: Math.max(1, Math.hypot(current.x - start.x, current.y - start.y) * scale) / LINE_LENGTH },
      ],
    };
  });
  return <Animated.View style={[styles.line, lineStyle]} />;
}

/** The handle at the bottom right corner of a selected zone or image. Its size is independent of the zoom. */
export function ResizeHandle({ viewport, drag, corner }: DragOverlayProps & { corner: Point }) {
  const styles = useStyles(createStyles);
  const positionStyle = useAnimatedStyle(() => {
    const activeDrag = drag.get();
    const { x, y, scale } = viewport.get();
    const { start, current } =
      activeDrag && activeDrag.kind !== 'link' ? activeDrag : { start: corner, current: corner };
    return {
      transform: [
        { translateX: (corner.x + current.x - start.x) * scale + x },
        { translateY: (corner.y + current.y - start.y) * scale + y },
      ],
    };
  });
  return (
    <Animated.View testID="resize-handle" style={[styles.handle, positionStyle]}>
      <Icon name="expand" size={16} color="onAccent" />
    </Animated.View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    line: {
      position: 'absolute',
      left: -LINE_LENGTH / 2,
      top: -LINE_WIDTH / 2,
      width: LINE_LENGTH,
      height: LINE_WIDTH,
      backgroundColor: colors.accent,
      pointerEvents: 'none',
    },
    handle: {
      position: 'absolute',
      left: -HANDLE_SIZE / 2,
      top: -HANDLE_SIZE / 2,
      width: HANDLE_SIZE,
      height: HANDLE_SIZE,
      borderRadius: HANDLE_SIZE / 2,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.accent,
      pointerEvents: 'none',
    },
  });
