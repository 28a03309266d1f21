import { useState, type ComponentProps } from 'react';

import { MOVE_STEPS } from '../../../components/editor/gridSteps';
import type { Rectangle } from '../../../domain/common/fields';
import type { ElementTemplate } from '../../../domain/hmi/elements';
import { MIN_ELEMENT_SIZES, moveRectangle, resizeRectangle } from '../../../domain/hmi/layout';
import type { HmiElement } from '../../../domain/hmi/types';
import { Toolbar, ToolButton } from '../../../components/editor/Toolbar';

type Tool = ComponentProps<typeof ToolButton>;

const STEP_TOOLS = {
  move: MOVE_STEPS,
  resize: [
    { label: 'Narrower', icon: 'chevron-back', x: -1, y: 0 },
    { label: 'Wider', icon: 'chevron-forward', x: 1, y: 0 },
    { label: 'Shorter', icon: 'chevron-up', x: 0, y: -1 },
    { label: 'Taller', icon: 'chevron-down', x: 0, y: 1 },
  ],
} as const;

interface EditorToolbarProps {
  selected: HmiElement | undefined;
  snapStep: number;
  onAdd: (template: ElementTemplate) => void;
  onAddPoints: () => void;
  /** Absent where the inspector is always visible. */
  onEdit?: () => void;
  onChangeSelected: (rectangle: Rectangle) => void;
  onDelete: (elementId: string) => void;
  onDeselect: () => void;
}

function ToolRow({ tools }: { tools: readonly (Tool | undefined)[] }) {
  return (
    <Toolbar label="Editor tools">
      {tools.map((tool) => tool && <ToolButton key={tool.label} {...tool} />)}
    </Toolbar>
  );
}

/** The palette, or the actions for the selected element. Its Move and Size steps are the alternatives to dragging. */
export function EditorToolbar({
  selected,
  snapStep,
  onAdd,
  onAddPoints,
  onEdit,
  onChangeSelected,
  onDelete,
  onDeselect,
}: EditorToolbarProps) {
  const [stepMode, setStepMode] = useState<keyof typeof STEP_TOOLS>();
  if (!selected) {
    return (
      <ToolRow
        tools={[
          {
            label: 'Lamp',
            accessibilityLabel: 'Add lamp',
            icon: 'radio-button-on',
            onPress: () => onAdd({ kind: 'lamp' }),
          },
          {
            label: 'Value',
            accessibilityLabel: 'Add value',
            icon: 'speedometer-outline',
            onPress: () => onAdd({ kind: 'value' }),
          },
          {
            label: 'Button',
            accessibilityLabel: 'Add button',
            icon: 'power',
            onPress: () => onAdd({ kind: 'button' }),
          },
          { label: 'I/O points', accessibilityLabel: 'Add I/O points', icon: 'list', onPress: onAddPoints },
        ]}
      />
    );
  }
  if (stepMode) {
    const stepTools = STEP_TOOLS[stepMode].map(({ label, icon, x, y }): Tool => {
      const delta = { x: x * snapStep, y: y * snapStep };
      const rectangle =
        stepMode === 'move'
          ? moveRectangle(selected, delta, snapStep)
          : resizeRectangle(selected, delta, snapStep, MIN_ELEMENT_SIZES[selected.kind]);
      return { label, icon, onPress: () => onChangeSelected(rectangle) };
    });
    return (
      <ToolRow
        tools={[...stepTools, { label: 'Done', icon: 'checkmark', onPress: () => setStepMode(undefined) }]}
      />
    );
  }
  return (
    <ToolRow
      tools={[
        onEdit && { label: 'Edit', icon: 'options-outline', onPress: onEdit },
        { label: 'Move', icon: 'move', onPress: () => setStepMode('move') },
        { label: 'Size', icon: 'resize', onPress: () => setStepMode('resize') },
        { label: 'Duplicate', icon: 'copy-outline', onPress: () => onAdd(selected) },
        { label: 'Delete', icon: 'trash-outline', onPress: () => onDelete(selected.id) },
        { label: 'Done', icon: 'checkmark', onPress: onDeselect },
      ]}
    />
  );
}
