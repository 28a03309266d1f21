import { useState } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { promptForName } from '../../components/overlay/promptForName';
import { appendElements, createPointTemplate, MAX_ELEMENT_COUNT } from '../../domain/hmi/elements';
import type { IoPoint } from '../../domain/io/types';
import { useSession } from '../../hooks/useSession';
import { openEditor } from './navigation';
import { PointPickerSheet } from './PointPickerSheet';

interface CreateScreenButtonsProps {
  /** For a ButtonRow, where the main action is last. In a column it is first. */
  isStretched?: boolean;
}

export function CreateScreenButtons({ isStretched }: CreateScreenButtonsProps) {
  const { store } = useSession();
  const [isPicking, setIsPicking] = useState(false);
  const createScreen = async (points: readonly IoPoint[]) => {
    const plantCodes = new Set(points.map(({ plantCode }) => plantCode));
    const commonPlantCode = plantCodes.size === 1 && points[0]?.plantCode;
    const initialName = commonPlantCode || `Screen ${store.getState().hmiScreens.length + 1}`;
    const name = await promptForName({ title: 'New screen', confirmLabel: 'Create', initialName });
    if (name === undefined) return;
    const id = store.context.generateId();
    const elements = appendElements(store.context, [], points.map(createPointTemplate));
    setIsPicking(false);
    store.commitTransaction({ hmiScreens: { put: [{ id, name, elements }] } });
    openEditor(id);
  };
  const pickButton = (
    <Button
      isStretched={isStretched}
      icon={isStretched ? undefined : 'list'}
      label="From I/O points"
      onPress={() => setIsPicking(true)}
    />
  );
  return (
    <>
      {isStretched && pickButton}
      <Button
        isStretched={isStretched}
        variant="primary"
        icon="add"
        label="New screen"
        onPress={() => createScreen([])}
      />
      {!isStretched && pickButton}
      {isPicking && (
        <PointPickerSheet
          capacity={MAX_ELEMENT_COUNT}
          onSelect={createScreen}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

export function NoScreensState() {
  return (
    <EmptyState
      icon="speedometer-outline"
      title="No HMI screens yet"
      message="Arrange lamps, values and buttons yourself, or let Ferrule build a screen from I/O points."
    >
      <CreateScreenButtons />
    </EmptyState>
  );
}
