import { StyleSheet } from 'react-native';

import { Section } from '../../../../components/Card';
import { MOVE_STEPS, type GridStep } from '../../../../components/editor/gridSteps';
import type { Point } from '../../../../domain/common/geometry';
import { GRID_SIZE } from '../../../../domain/schema/blockGeometry';
import { moveItems, resizeItem } from '../../../../domain/schema/edits/arrangeItems';
import type { SchemaItem } from '../../../../domain/schema/items';
import { radius } from '../../../../theme';
import { Toolbar, ToolButton } from '../../../../components/editor/Toolbar';
import type { EditorProps } from '../SchemaEditor';

const RESIZE_STEPS: Partial<Record<SchemaItem['kind'], GridStep[]>> = {
  zone: [
    { label: 'Narrower', icon: 'remove', x: -2, y: 0 },
    { label: 'Wider', icon: 'add', x: 2, y: 0 },
    { label: 'Shorter', icon: 'remove', x: 0, y: -2 },
    { label: 'Taller', icon: 'add', x: 0, y: 2 },
  ],
  image: [
    { label: 'Smaller', icon: 'remove', x: -2, y: -2 },
    { label: 'Larger', icon: 'add', x: 2, y: 2 },
  ],
};

interface StepButtonsProps {
  title: string;
  steps: GridStep[];
  onStep: (offset: Point) => void;
}

function StepButtons({ title, steps, onStep }: StepButtonsProps) {
  return (
    <Section title={title}>
      <Toolbar label={title} style={styles.bar}>
        {steps.map(({ label, icon, x, y }) => (
          <ToolButton
            key={label}
            icon={icon}
            label={label}
            onPress={() => onStep({ x: x * GRID_SIZE, y: y * GRID_SIZE })}
          />
        ))}
      </Toolbar>
    </Section>
  );
}

/** The alternative to dragging an item or its resize handle. */
export function ArrangeControls({ editor, items }: EditorProps & { items: readonly SchemaItem[] }) {
  const [firstItem] = items;
  if (!firstItem || items.every(({ kind }) => kind === 'link')) return null;
  const resizeSteps = items.length === 1 ? RESIZE_STEPS[firstItem.kind] : undefined;
  const ids = items.map(({ id }) => id);
  return (
    <>
      <StepButtons
        title="Move"
        steps={MOVE_STEPS}
        onStep={(offset) => editor.applyEdit((schema) => moveItems(schema, ids, offset))}
      />
      {resizeSteps && (
        <StepButtons
          title="Size"
          steps={resizeSteps}
          onStep={(offset) => editor.applyEdit((schema) => resizeItem(schema, firstItem.id, offset))}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ bar: { borderRadius: radius.md } });
