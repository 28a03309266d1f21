import { memo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AutosaveTextField } from '../../components/form/AutosaveTextField';
import { IconButton } from '../../components/IconButton';
import { showToast } from '../../components/overlay/Toast';
import { SegmentedField } from '../../components/form/SegmentedField';
import { TagPicker } from '../../components/tags/TagPicker';
import {
  IO_FIELD_LABELS,
  IO_KIND_OPTIONS,
  type IoField,
  type IoTextField,
} from '../../domain/io/pointFields';
import type { IoPoint } from '../../domain/io/types';
import { spacing } from '../../theme';
import { usePointActions } from './usePointActions';

/** The character count that fits a half-width field on a 360-point screen at font scale 1. */
const HALF_WIDTH_CAPACITY = 14;

interface PointFieldsProps {
  point: Pick<IoPoint, 'id' | IoField>;
}

/** A new status or photo does not render the fields again. */
function areFieldsEqual({ point: previous }: PointFieldsProps, { point: next }: PointFieldsProps): boolean {
  const fields = Object.keys(IO_FIELD_LABELS) as IoField[];
  return previous.id === next.id && fields.every((field) => previous[field] === next[field]);
}

/** The editable fields of a point. Each is saved when its edit is finished. Give it a `key` per point. */
export const PointFields = memo(function PointFields({ point }: PointFieldsProps) {
  const { setField } = usePointActions();
  const [rejection, setRejection] = useState<{ field: IoTextField; message: string }>();
  const [rejectionCounts, setRejectionCounts] = useState<Partial<Record<IoTextField, number>>>({});
  const [isPickingAddress, setIsPickingAddress] = useState(false);
  const { fontScale } = useWindowDimensions();
  const fitsInRow = Math.max(point.terminal.length, point.cable.length) * fontScale <= HALF_WIDTH_CAPACITY;

  const commitField = (field: IoTextField, text: string) => {
    const error = setField(point.id, field, text);
    if (error === undefined) return setRejection(undefined);
    const message = `${IO_FIELD_LABELS[field]} not changed. ${error}`;
    setRejection({ field, message });
    // The count is the field's key, so the field remounts with the stored value.
    setRejectionCounts({ ...rejectionCounts, [field]: (rejectionCounts[field] ?? 0) + 1 });
    // An edit is also finished by leaving the screen, where the field's own error is not seen.
    showToast(message);
  };
  const bindField = (field: IoTextField) => ({
    label: IO_FIELD_LABELS[field],
    value: point[field],
    error: rejection?.field === field ? rejection.message : undefined,
    onCommit: (text: string) => commitField(field, text),
  });

  return (
    <>
      <AutosaveTextField key={`tag-${rejectionCounts.tag}`} isWrapping {...bindField('tag')} />
      <AutosaveTextField multiline autoCapitalize="sentences" {...bindField('description')} />
      <View style={[styles.wiring, fitsInRow && styles.row]}>
        <AutosaveTextField style={fitsInRow && styles.column} isWrapping {...bindField('terminal')} />
        <AutosaveTextField style={fitsInRow && styles.column} isWrapping {...bindField('cable')} />
      </View>
      <AutosaveTextField
        key={`address-${rejectionCounts.address}`}
        accessory={
          <IconButton icon="search" label="Choose a tag" onPress={() => setIsPickingAddress(true)} />
        }
        isWrapping
        {...bindField('address')}
      />
      <AutosaveTextField isWrapping {...bindField('plantCode')} />
      <SegmentedField
        label={IO_FIELD_LABELS.kind}
        options={IO_KIND_OPTIONS}
        value={point.kind}
        onChange={(kind) => setField(point.id, 'kind', kind)}
      />
      <AutosaveTextField multiline autoCapitalize="sentences" {...bindField('note')} />
      {isPickingAddress && (
        <TagPicker
          onSelect={(path) => commitField('address', path)}
          onClose={() => setIsPickingAddress(false)}
        />
      )}
    </>
  );
}, areFieldsEqual);

const styles = StyleSheet.create({
  wiring: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.sm },
  column: { flex: 1 },
});
