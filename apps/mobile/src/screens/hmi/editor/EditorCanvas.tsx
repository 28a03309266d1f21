import { memo, type Ref } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { EmptyState } from '../../../components/EmptyState';
import { Touchable } from '../../../components/Touchable';
import type { Rectangle } from '../../../domain/common/fields';
import type { Point } from '../../../domain/common/geometry';
import { createDesignDisplay } from '../../../domain/hmi/elementDisplay';
import { getElementTitle } from '../../../domain/hmi/elements';
import { CANVAS_WIDTH, GRID_SIZE } from '../../../domain/hmi/layout';
import { HMI_KIND_LABELS, type HmiElement } from '../../../domain/hmi/types';
import { useStyles, type Theme } from '../../../theme';
import { ElementTile } from '../ElementTile';
import { createFrameStyle, HmiCanvas, type HmiCanvasHandle, type VisibleRange } from '../HmiCanvas';
import { SelectionFrame } from './SelectionFrame';

const FREE_ROW_COUNT = 8;

interface EditorCanvasProps {
  elements: readonly HmiElement[];
  selected: HmiElement | undefined;
  snapStep: number;
  onSelect: (elementId: string | undefined) => void;
  onChangeSelected: (rectangle: Rectangle) => void;
  ref: Ref<HmiCanvasHandle>;
}

interface SelectableElementProps extends Pick<EditorCanvasProps, 'onSelect'> {
  element: HmiElement;
  scale: Point;
}

const SelectableElement = memo(function SelectableElement({
  element,
  scale,
  onSelect,
}: SelectableElementProps) {
  return (
    <Touchable
      aria-label={`${HMI_KIND_LABELS[element.kind]}: ${getElementTitle(element)}`}
      onPress={() => onSelect(element.id)}
      style={createFrameStyle(element, scale)}
    >
      <ElementTile element={element} display={createDesignDisplay(element)} scale={scale} />
    </Touchable>
  );
});

function listGridOffsets(start: number, end: number, step: number): number[] {
  const firstIndex = Math.ceil(start / step);
  return Array.from(
    { length: Math.floor(end / step) - firstIndex + 1 },
    (_, index) => (firstIndex + index) * step,
  );
}

function GridLines({ scale, top, bottom }: VisibleRange & { scale: Point }) {
  const styles = useStyles(createStyles);
  return (
    <>
      {listGridOffsets(0, CANVAS_WIDTH, GRID_SIZE).map((x) => (
        <View key={x} style={[styles.columnLine, { left: Math.max(0, x * scale.x - 1) }]} />
      ))}
      {listGridOffsets(top, bottom - 1, GRID_SIZE * scale.y).map((offset) => (
        <View key={offset} style={[styles.rowLine, { top: offset }]} />
      ))}
    </>
  );
}

/** Only the selected element takes drags, so that a full screen can still be scrolled. */
export function EditorCanvas({
  elements,
  selected,
  snapStep,
  onSelect,
  onChangeSelected,
  ref,
}: EditorCanvasProps) {
  return (
    <HmiCanvas
      ref={ref}
      elements={elements}
      hasWatermark={false}
      extraHeight={FREE_ROW_COUNT * GRID_SIZE}
      renderBackground={(scale, range) => (
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => onSelect(undefined)}
          style={StyleSheet.absoluteFill}
        >
          {elements.length === 0 && (
            <EmptyState
              icon="speedometer-outline"
              title="This screen is empty"
              message="Add a lamp, a value or a button below."
            />
          )}
          {elements.length > 0 && snapStep === GRID_SIZE && <GridLines scale={scale} {...range} />}
        </Pressable>
      )}
      renderElement={(element, scale) =>
        element !== selected && (
          <SelectableElement key={element.id} element={element} scale={scale} onSelect={onSelect} />
        )
      }
      renderOverlay={(scale) =>
        selected && (
          <SelectionFrame
            key={selected.id}
            element={selected}
            scale={scale}
            snapStep={snapStep}
            onChange={onChangeSelected}
          />
        )
      }
    />
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    columnLine: { position: 'absolute', top: 0, bottom: 0, width: 1, backgroundColor: colors.selection },
    rowLine: { position: 'absolute', left: 0, right: 0, height: 1, backgroundColor: colors.selection },
  });
