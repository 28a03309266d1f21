import { StyleSheet } from 'react-native';

import { Button, ButtonRow } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { NUMERIC_KEYBOARD } from '../../components/form/keyboardTypes';
import { Sheet } from '../../components/overlay/Sheet';
import { SegmentedField } from '../../components/form/SegmentedField';
import { TagField } from '../../components/tags/TagField';
import { Text } from '../../components/Text';
import { TextField } from '../../components/form/TextField';
import { createDefinitionForm, definitionFormSchema } from '../../domain/alarms/definitionForm';
import {
  ALARM_SEVERITIES,
  ALARM_SEVERITY_LABELS,
  LIMIT_LABELS,
  type AlarmDefinitionFields,
} from '../../domain/alarms/types';
import { findPointByPath } from '../../domain/io/livePath';
import { suggestLabel } from '../../domain/io/pointLabel';
import { NUMERIC_TAG_KINDS, type TagType } from '../../domain/tags/types';
import { useForm } from '../../hooks/useForm';
import { useSession } from '../../hooks/useSession';

const KIND_OPTIONS = [
  { value: 'digital', label: 'Digital' },
  { value: 'analog', label: 'Analog' },
] as const;
const SEVERITY_OPTIONS = ALARM_SEVERITIES.map((value) => ({ value, label: ALARM_SEVERITY_LABELS[value] }));
const LIMIT_ROWS = [
  ['h', 'hh'],
  ['l', 'll'],
] as const;

interface DefinitionSheetProps {
  initialFields: Partial<AlarmDefinitionFields>;
  onSave: (fields: AlarmDefinitionFields) => void;
  /** Both are absent for a definition that is not stored yet. */
  onDuplicate?: (fields: AlarmDefinitionFields) => void;
  onDelete?: () => void;
  onClose: () => void;
}

export function DefinitionSheet({
  initialFields,
  onSave,
  onDuplicate,
  onDelete,
  onClose,
}: DefinitionSheetProps) {
  const { store } = useSession();
  const form = useForm(definitionFormSchema, createDefinitionForm(initialFields));
  const { kind, severity, tagPath, text } = form.values;
  // The field with the error can be scrolled out of view.
  const hasErrors = (Object.keys(form.values) as (keyof typeof form.values)[]).some(form.getError);
  const suggestFields = (path: string, type: TagType | undefined) => {
    if (type?.kind === 'float') form.setValue('kind', 'analog');
    if (type?.kind === 'boolean') form.setValue('kind', 'digital');
    const { ioPoints } = store.getState();
    form.setValue(
      'text',
      suggestLabel(text, findPointByPath(ioPoints, tagPath), findPointByPath(ioPoints, path)),
    );
  };
  return (
    <Sheet
      title={onDelete ? 'Edit fault' : 'New fault'}
      isDirty={form.isDirty}
      onClose={onClose}
      footer={
        <>
          {hasErrors && (
            <Text variant="caption" color="error">
              Not saved. Correct the fields marked above.
            </Text>
          )}
          <ButtonRow>
            {onDelete && (
              <IconButton icon="trash-outline" color="error" label="Delete fault" onPress={onDelete} />
            )}
            {onDuplicate && (
              <Button isStretched label="Save as copy" onPress={() => form.submitForm(onDuplicate)} />
            )}
            <Button isStretched variant="primary" label="Save" onPress={() => form.submitForm(onSave)} />
          </ButtonRow>
        </>
      }
    >
      <TagField
        label="Tag"
        acceptedKinds={NUMERIC_TAG_KINDS}
        onPick={suggestFields}
        {...form.bindField('tagPath')}
      />
      <TextField isWrapping label="Fault text" autoCapitalize="sentences" {...form.bindField('text')} />
      <SegmentedField
        label="Severity"
        options={SEVERITY_OPTIONS}
        value={severity}
        onChange={(value) => form.setValue('severity', value)}
      />
      <SegmentedField
        label="Kind"
        options={KIND_OPTIONS}
        value={kind}
        onChange={(value) => form.setValue('kind', value)}
      />
      {kind === 'digital' ? (
        <TextField
          label="Active when the tag equals"
          hint="For a bit, 1 is On and 0 is Off."
          keyboardType={NUMERIC_KEYBOARD}
          {...form.bindField('trigger')}
        />
      ) : (
        <>
          {LIMIT_ROWS.map((levels) => (
            <ButtonRow key={levels[0]}>
              {levels.map((level) => (
                <TextField
                  key={level}
                  label={LIMIT_LABELS[level]}
                  placeholder="Not used"
                  keyboardType={NUMERIC_KEYBOARD}
                  style={styles.limitField}
                  {...form.bindField(level)}
                />
              ))}
            </ButtonRow>
          ))}
          <TextField
            label="Deadband"
            placeholder="0"
            hint="How far the value must come back before the fault clears."
            keyboardType={NUMERIC_KEYBOARD}
            {...form.bindField('deadband')}
          />
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ limitField: { flex: 1 } });
