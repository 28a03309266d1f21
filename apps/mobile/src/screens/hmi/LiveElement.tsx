import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import type { Point } from '../../domain/common/geometry';
import { describeButtonAction } from '../../domain/hmi/buttonAction';
import {
  createReadingDisplay,
  createSimulatedDisplay,
  type ElementDisplay,
} from '../../domain/hmi/elementDisplay';
import { findBoundPoint, getElementTitle } from '../../domain/hmi/elements';
import type { HmiElement } from '../../domain/hmi/types';
import { useProjectState } from '../../hooks/useSession';
import { useTagReading } from '../../hooks/useTagReading';
import { TOUCH_TARGET } from '../../theme';
import { ElementTile } from './ElementTile';
import { createFrameStyle } from './HmiCanvas';
import type { ElementActions } from './useElementActions';

/** In points. In a narrower button, the link to its I/O point would leave no room for the label. */
const MIN_LINKED_BUTTON_WIDTH = 130;

interface LiveElementProps {
  element: HmiElement;
  scale: Point;
  actions: ElementActions;
}

function describeElement(element: HmiElement, { status, text, note }: ElementDisplay): string {
  const value = note ?? [text, element.unit].filter(Boolean).join(' ');
  const parts = [
    value,
    (status === 'stale' || status === 'simulated') && status,
    element.kind === 'button' && describeButtonAction(element),
  ];
  return `${getElementTitle(element)}: ${parts.filter(Boolean).join(', ')}`;
}

/** Polls its own tag, so that a changed value re-renders this element only. During Simulation it polls nothing. */
export const LiveElement = memo(function LiveElement({ element, scale, actions }: LiveElementProps) {
  const { isSimulating, requestWrite, showDetails } = actions;
  const reading = useTagReading(isSimulating ? undefined : element.tagPath);
  const display = isSimulating ? createSimulatedDisplay(element) : createReadingDisplay(element, reading);
  const isButton = element.kind === 'button';
  const hasLinkIcon = element.w * scale.x >= MIN_LINKED_BUTTON_WIDTH;
  const buttonPoint = useProjectState((state) =>
    isButton ? findBoundPoint(element, state.ioPoints) : undefined,
  );
  const tileElement =
    buttonPoint && hasLinkIcon ? { ...element, w: element.w - TOUCH_TARGET / scale.x } : element;
  return (
    <View style={[createFrameStyle(element, scale), styles.frame]}>
      <Touchable
        aria-label={describeElement(element, display)}
        onPress={() => (isButton ? requestWrite(element, reading) : showDetails(element))}
        onLongPress={buttonPoint && !hasLinkIcon ? () => showDetails(element) : undefined}
        style={styles.tile}
      >
        <ElementTile element={tileElement} display={display} scale={scale} />
      </Touchable>
      {buttonPoint && hasLinkIcon && (
        <IconButton
          icon="information-circle-outline"
          label={`I/O point ${buttonPoint.tag}`}
          onPress={() => showDetails(element)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', alignItems: 'center' },
  tile: { flex: 1, alignSelf: 'stretch' },
});
