import { useReducer } from 'react';

import { Sheet } from '../../../../components/overlay/Sheet';
import type { EditorProps } from '../SchemaEditor';
import { useSelection } from '../useSelection';
import { Inspector } from './Inspector';
import { InvalidFieldContext } from './InspectorField';

export function InspectorSheet({ editor }: EditorProps) {
  const { items, label, title } = useSelection(editor);
  const [invalidFieldCount, adjustInvalidCount] = useReducer(
    (count: number, delta: number) => count + delta,
    0,
  );
  if (items.length === 0) return null;
  return (
    <Sheet label={label} title={title} isDirty={invalidFieldCount > 0} onClose={() => editor.closeSheet()}>
      <InvalidFieldContext value={adjustInvalidCount}>
        <Inspector editor={editor} />
      </InvalidFieldContext>
    </Sheet>
  );
}
