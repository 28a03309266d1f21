import type { HmiElement } from '../../domain/hmi/types';
import { HmiCanvas } from './HmiCanvas';
import { LiveElement } from './LiveElement';
import type { ElementActions } from './useElementActions';

interface LiveCanvasProps {
  elements: readonly HmiElement[];
  actions: ElementActions;
}

export function LiveCanvas({ elements, actions }: LiveCanvasProps) {
  return (
    <HmiCanvas
      elements={elements}
      hasWatermark={actions.isSimulating}
      renderElement={(element, scale) => (
        <LiveElement key={element.id} element={element} scale={scale} actions={actions} />
      )}
    />
  );
}
