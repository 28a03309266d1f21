import { useState } from 'react';

import { showMessage } from '../../components/overlay/dialogs';
import { showToast } from '../../components/overlay/Toast';
import { resolveButtonWrite } from '../../domain/hmi/buttonAction';
import type { HmiElement } from '../../domain/hmi/types';
import type { TagReading } from '../../domain/tags/types';
import { ElementDetailSheet } from './ElementDetailSheet';
import { HmiCanvas } from './HmiCanvas';
import { LiveElement } from './LiveElement';

export interface WriteProposal {
  path: string;
  fixedText: string;
}

interface LiveCanvasProps {
  elements: readonly HmiElement[];
  isSimulating: boolean;
  /** Never called during Simulation. The caller owns the WriteSheet, because a rotation can remount the canvas. */
  onRequestWrite?: (proposal: WriteProposal) => void;
}

export function LiveCanvas({ elements, isSimulating, onRequestWrite }: LiveCanvasProps) {
  const [detailElement, setDetailElement] = useState<HmiElement>();
  const requestWrite = (element: HmiElement, reading: TagReading) => {
    if (isSimulating) return showToast('Simulation: nothing was sent');
    const result = resolveButtonWrite(element, reading);
    if (result.error === undefined) onRequestWrite?.({ path: element.tagPath, fixedText: result.text });
    else void showMessage('Nothing was written', result.error);
  };
  return (
    <>
      <HmiCanvas
        elements={elements}
        hasWatermark={isSimulating}
        renderElement={(element, scale) => (
          <LiveElement
            key={element.id}
            element={element}
            scale={scale}
            isSimulating={isSimulating}
            onPressButton={requestWrite}
            onShowDetails={setDetailElement}
          />
        )}
      />
      {detailElement && (
        <ElementDetailSheet
          element={detailElement}
          isSimulating={isSimulating}
          onClose={() => setDetailElement(undefined)}
        />
      )}
    </>
  );
}
