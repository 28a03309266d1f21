import { useMemo, useRef, useState } from 'react';

import { navigateBack } from '../../../components/actions/navigation';
import { Button } from '../../../components/Button';
import { Chip, ChipGroup } from '../../../components/Chip';
import { UndoRedoButtons } from '../../../components/editor/UndoRedoButtons';
import { DeferredContent } from '../../../components/DeferredContent';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { runAction } from '../../../components/overlay/dialogs';
import { Sheet } from '../../../components/overlay/Sheet';
import { Screen, ScrollColumn } from '../../../components/Screen';
import { SplitView } from '../../../components/SplitView';
import { Text } from '../../../components/Text';
import type { Rectangle } from '../../../domain/common/fields';
import {
  createPointTemplate,
  MAX_ELEMENT_COUNT,
  resolveTagPaths,
  type ElementTemplate,
} from '../../../domain/hmi/elements';
import { GRID_SIZE } from '../../../domain/hmi/layout';
import { HMI_KIND_LABELS, type HmiScreen } from '../../../domain/hmi/types';
import { useIsTablet } from '../../../hooks/useIsTablet';
import { useProjectState } from '../../../hooks/useSession';
import type { HmiCanvasHandle } from '../HmiCanvas';
import { LiveCanvas } from '../LiveCanvas';
import { openLiveView } from '../navigation';
import { PointPickerSheet } from '../PointPickerSheet';
import { useElementActions } from '../useElementActions';
import { useScreenMenu } from '../useScreenMenu';
import { EditorCanvas } from './EditorCanvas';
import { EditorToolbar } from './EditorToolbar';
import { ElementInspector } from './ElementInspector';
import { useScreenEditor } from './useScreenEditor';

/** The step in canvas units while Snap is off. */
const FINE_STEP = 2;

interface ScreenEditorProps {
  screen: HmiScreen;
}

export function ScreenEditor({ screen }: ScreenEditorProps) {
  const editor = useScreenEditor(screen.id);
  const points = useProjectState((state) => state.ioPoints);
  const isTablet = useIsTablet();
  const showScreenMenu = useScreenMenu(() => navigateBack('/project/hmi'));
  const canvasRef = useRef<HmiCanvasHandle>(null);
  const [selectedId, setSelectedId] = useState<string>();
  const [openSheet, setOpenSheet] = useState<'inspector' | 'points'>();
  const [isSnapping, setIsSnapping] = useState(true);
  const [isSimulating, setIsSimulating] = useState(false);
  const simulation = useElementActions(true);
  const elements = useMemo(() => resolveTagPaths(screen.elements, points), [screen.elements, points]);
  const selected = elements.find(({ id }) => id === selectedId);
  const snapStep = isSnapping ? GRID_SIZE : FINE_STEP;

  const closeSheet = () => setOpenSheet(undefined);
  const toggleSimulation = () => {
    setSelectedId(undefined);
    setIsSimulating(!isSimulating);
  };
  const addElements = (templates: readonly ElementTemplate[]) =>
    runAction('Nothing was added', () => {
      const element = editor.addElements(templates);
      if (!element) return;
      setSelectedId(templates.length === 1 ? element.id : undefined);
      setOpenSheet(isTablet || element.tagPath || element.ioPointId ? undefined : 'inspector');
      canvasRef.current?.revealRectangle(element);
    });
  const changeSelected = (rectangle: Rectangle) => {
    if (selectedId) editor.updateElement(selectedId, rectangle);
    canvasRef.current?.revealRectangle(rectangle);
  };

  const inspector = selected && (
    <ElementInspector
      key={`${selected.id}:${editor.restoreCount}`}
      element={selected}
      onChange={(fields, fieldName) => editor.updateElement(selected.id, fields, fieldName)}
    />
  );
  const canvas = isSimulating ? (
    <LiveCanvas elements={elements} actions={simulation.actions} />
  ) : (
    <EditorCanvas
      ref={canvasRef}
      elements={elements}
      selected={selected}
      snapStep={snapStep}
      onSelect={setSelectedId}
      onChangeSelected={changeSelected}
    />
  );
  const sidebar = (
    <ScrollColumn>
      {selected ? (
        <Text variant="sheetTitle">{HMI_KIND_LABELS[selected.kind]}</Text>
      ) : (
        <EmptyState
          icon="hand-left-outline"
          title="Nothing selected"
          message="Tap an element to edit, move or resize it."
        />
      )}
      <DeferredContent key={selectedId}>{inspector}</DeferredContent>
    </ScrollColumn>
  );

  return (
    <Screen
      title={screen.name}
      subtitle={isSimulating ? 'Nothing is sent' : selected ? 'Drag to move' : 'Tap to select'}
      backHref="/project/hmi"
      layout="fill"
      actions={
        <>
          <UndoRedoButtons
            canUndo={editor.canUndo}
            canRedo={editor.canRedo}
            onUndo={editor.undoEdit}
            onRedo={editor.redoEdit}
          />
          <IconButton
            icon="ellipsis-horizontal"
            label="Screen actions"
            onPress={() => showScreenMenu(screen)}
          />
        </>
      }
      toolbar={
        <DeferredContent>
          <ChipGroup>
            <Chip
              icon="grid-outline"
              label="Snap"
              isSelected={isSnapping}
              onPress={() => setIsSnapping(!isSnapping)}
            />
            <Chip
              icon="bulb-outline"
              label="Simulation"
              isSelected={isSimulating}
              onPress={toggleSimulation}
            />
            <Chip icon="pulse" label="Live" onPress={() => openLiveView(screen.id)} />
          </ChipGroup>
        </DeferredContent>
      }
      footer={
        !isSimulating && (
          <DeferredContent>
            <EditorToolbar
              key={selectedId}
              selected={selected}
              snapStep={snapStep}
              onAdd={(template) => addElements([template])}
              onAddPoints={() => setOpenSheet('points')}
              onEdit={isTablet ? undefined : () => setOpenSheet('inspector')}
              onChangeSelected={changeSelected}
              onDelete={editor.deleteElement}
              onDeselect={() => setSelectedId(undefined)}
            />
          </DeferredContent>
        )
      }
    >
      {isTablet ? <SplitView sidebar={sidebar}>{canvas}</SplitView> : canvas}
      {selected && !isTablet && openSheet === 'inspector' && (
        <Sheet
          title={HMI_KIND_LABELS[selected.kind]}
          onClose={closeSheet}
          footer={<Button variant="primary" label="Done" onPress={closeSheet} />}
        >
          {inspector}
        </Sheet>
      )}
      {simulation.sheets}
      {openSheet === 'points' && (
        <PointPickerSheet
          capacity={MAX_ELEMENT_COUNT - elements.length}
          onSelect={(selectedPoints) => addElements(selectedPoints.map(createPointTemplate))}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
