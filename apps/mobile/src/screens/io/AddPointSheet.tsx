import { StyleSheet } from 'react-native';

import { Button, ButtonRow } from '../../components/Button';
import { Sheet } from '../../components/overlay/Sheet';
import { SegmentedField } from '../../components/form/SegmentedField';
import { TagField } from '../../components/tags/TagField';
import { TextField } from '../../components/form/TextField';
import { createAddTransaction } from '../../domain/io/pointEdits';
import {
  createPointFieldsSchema,
  IO_FIELD_LABELS,
  IO_KIND_OPTIONS,
  type IoTextField,
} from '../../domain/io/pointFields';
import type { IoQuery } from '../../domain/io/pointQuery';
import type { IoPoint } from '../../domain/io/types';
import { useForm } from '../../hooks/useForm';
import { useProjectState, useSession } from '../../hooks/useSession';

interface AddPointSheetProps {
  /** Supplies the initial kind and plant code. */
  query: IoQuery;
  onAdded: (point: IoPoint) => void;
  /** Also called after `onAdded`. */
  onClose: () => void;
}

export function AddPointSheet({ query, onAdded, onClose }: AddPointSheetProps) {
  const { store } = useSession();
  const points = useProjectState((state) => state.ioPoints);
  const form = useForm(createPointFieldsSchema(points), {
    tag: '',
    kind: query.kinds[0] ?? 'DI',
    address: '',
    description: '',
    terminal: '',
    cable: '',
    plantCode: query.plantCodes[0] ?? '',
    note: '',
  });
  const bindField = (field: IoTextField) => ({ label: IO_FIELD_LABELS[field], ...form.bindField(field) });
  const addPoint = () =>
    form.submitForm((fields) => {
      const { point, transaction } = createAddTransaction(store.context, fields);
      store.commitTransaction(transaction);
      onAdded(point);
      onClose();
    });
  return (
    <Sheet
      title="New I/O point"
      isDirty={form.isDirty}
      onClose={onClose}
      footer={<Button variant="primary" label="Add" onPress={addPoint} />}
    >
      <TextField autoFocus isWrapping {...bindField('tag')} />
      <SegmentedField
        label="Kind"
        options={IO_KIND_OPTIONS}
        value={form.values.kind}
        onChange={(kind) => form.setValue('kind', kind)}
      />
      <TagField hint="Leave empty if the tag is the controller's own name." {...bindField('address')} />
      <TextField autoCapitalize="sentences" isWrapping {...bindField('description')} />
      <ButtonRow>
        <TextField style={styles.column} {...bindField('terminal')} />
        <TextField style={styles.column} {...bindField('cable')} />
      </ButtonRow>
      <TextField isWrapping {...bindField('plantCode')} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ column: { flex: 1 } });
