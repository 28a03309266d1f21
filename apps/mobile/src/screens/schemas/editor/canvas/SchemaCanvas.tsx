import { useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';

import type { Rectangle } from '../../../../domain/common/fields';
import { listItems } from '../../../../domain/schema/items';
import { useServices } from '../../../../hooks/useRuntime';
import { CanvasControls } from '../bars/CanvasControls';
import type { EditorProps } from '../SchemaEditor';
import { createCanvasHandlers } from './createCanvasHandlers';
import { LinkDragLine, ResizeHandle } from './DragOverlay';
import { listPortCoordinates, type Drag, type DragTargets } from './dragTargets';
import { DrawingLayer } from './DrawingLayer';
import { useCanvasGesture } from './useCanvasGesture';
import { OVERSCAN, useViewport } from './useViewport';
import { getVisibleRegion, type CanvasSize, type Viewport } from './viewport';

interface DragTargetLayerProps extends EditorProps {
  region: Rectangle;
  scale: number;
  viewport: SharedValue<Viewport>;
  drag: SharedValue<Drag | undefined>;
  targets: SharedValue<DragTargets>;
}

/** Publishes what can be dragged to the UI thread, and shows the resize handle. */
function DragTargetLayer({ editor, region, scale, viewport, drag, targets }: DragTargetLayerProps) {
  const schema = useStore(editor.state, (state) => state.schema);
  const selectedIds = useStore(editor.state, (state) => state.selectedIds);
  const items = listItems(schema, selectedIds).filter((item) => item.kind !== 'link');
  const portCoordinates = listPortCoordinates(schema, region, scale);
  const resizable = selectedIds.length === 1 && items[0]?.kind !== 'block' ? items[0]?.bounds : undefined;
  const nextTargets: DragTargets = {
    portCoordinates,
    movableAreas: items.map(({ bounds: { x, y, w, h } }) => ({ x, y, w, h })),
    resizeHandle: resizable && { x: resizable.x + resizable.w, y: resizable.y + resizable.h },
  };
  useLayoutEffect(() => targets.set(nextTargets));
  return (
    nextTargets.resizeHandle && (
      <ResizeHandle viewport={viewport} drag={drag} corner={nextTargets.resizeHandle} />
    )
  );
}

export function SchemaCanvas({ editor, size }: EditorProps & { size: CanvasSize }) {
  const { system } = useServices();
  const { liveViewport, renderedViewport, requestRender, fitDrawing, zoomViewport } = useViewport(
    editor,
    size,
  );
  const targets = useSharedValue<DragTargets>({ portCoordinates: [], movableAreas: [] });
  const drag = useSharedValue<Drag | undefined>(undefined);
  const [handlers] = useState(() => createCanvasHandlers(editor, system));
  const gesture = useCanvasGesture({ viewport: liveViewport, targets, drag, requestRender, handlers });
  const transformStyle = useAnimatedStyle(() => {
    const { x, y, scale } = liveViewport.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  const region = getVisibleRegion(renderedViewport, size, OVERSCAN);
  const { scale } = renderedViewport;
  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label="Schema drawing"
          collapsable={false}
          // A tap can open a sheet under the finger, which must not receive a click from the same touch.
          onTouchEnd={(event) => event.cancelable && event.preventDefault()}
          style={[StyleSheet.absoluteFill, styles.canvas]}
        >
          <Animated.View style={[StyleSheet.absoluteFill, styles.drawing, transformStyle]}>
            <DrawingLayer editor={editor} region={region} scale={scale} />
          </Animated.View>
          <LinkDragLine viewport={liveViewport} drag={drag} />
          <DragTargetLayer
            editor={editor}
            region={region}
            scale={scale}
            viewport={liveViewport}
            drag={drag}
            targets={targets}
          />
        </View>
      </GestureDetector>
      <CanvasControls editor={editor} onZoom={zoomViewport} onFit={fitDrawing} />
    </>
  );
}

const styles = StyleSheet.create({
  canvas: { overflow: 'hidden' },
  drawing: { transformOrigin: 'left top', pointerEvents: 'none' },
});
