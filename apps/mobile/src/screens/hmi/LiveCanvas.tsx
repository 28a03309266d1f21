import { resolveTagPaths } from '../../domain/hmi/elements';
import type { HmiElement } from '../../domain/hmi/types';
import { useProjectState } from '../../hooks/useSession';
import { HmiCanvas } from './HmiCanvas';
import { LiveElement } from './LiveElement';
import type { ElementActions } from './useElementActions';

interface LiveCanvasProps {
  elements: readonly HmiElement[];
  actions: ElementActions;
}

export function LiveCanvas({ elements, actions }: LiveCanvasProps) {
  const points = useProjectState((state) => state.ioPoints);
  return (
    <HmiCanvas
      elements={resolveTagPaths(elements, points)}
      hasWatermark={actions.isSimulating}
      renderElement={(element, scale) => (
        <LiveElement key={element.id} element={element} scale={scale} actions={actions} />
      )}
    />
  );
}
