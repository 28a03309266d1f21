import { useState } from 'react';

import { WriteSheet } from '../../components/live/WriteSheet';
import { showMessage } from '../../components/overlay/dialogs';
import { showToast } from '../../components/overlay/Toast';
import { resolveButtonWrite } from '../../domain/hmi/buttonAction';
import type { HmiElement } from '../../domain/hmi/types';
import type { TagReading } from '../../domain/tags/types';
import { ElementDetailSheet } from './ElementDetailSheet';

export interface ElementActions {
  isSimulating: boolean;
  /** `reading` is the one that the user saw. */
  requestWrite: (element: HmiElement, reading: TagReading) => void;
  showDetails: (element: HmiElement) => void;
}

/** Render `sheets` outside the phone and tablet layouts, so that a rotation cannot close a write in progress. */
export function useElementActions(isSimulating: boolean) {
  const [detailElement, setDetailElement] = useState<HmiElement>();
  const [proposedWrite, setProposedWrite] = useState<{ path: string; fixedText: string }>();
  const actions: ElementActions = {
    isSimulating,
    showDetails: setDetailElement,
    requestWrite: (element, reading) => {
      if (isSimulating) return showToast('Simulation: nothing was sent');
      const result = resolveButtonWrite(element, reading);
      if (result.error === undefined) setProposedWrite({ path: element.tagPath, fixedText: result.text });
      else void showMessage('Nothing was written', result.error);
    },
  };
  const sheets = (
    <>
      {detailElement && (
        <ElementDetailSheet
          element={detailElement}
          isSimulating={isSimulating}
          onClose={() => setDetailElement(undefined)}
        />
      )}
      {proposedWrite && <WriteSheet {...proposedWrite} onClose={() => setProposedWrite(undefined)} />}
    </>
  );
  return { actions, sheets };
}
