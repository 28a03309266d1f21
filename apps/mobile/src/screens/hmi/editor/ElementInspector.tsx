import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { ButtonRow } from '../../../components/Button';
import { Section } from '../../../components/Card';
import { NUMERIC_KEYBOARD } from '../../../components/form/keyboardTypes';
import { SegmentedControl } from '../../../components/form/SegmentedControl';
import { SegmentedField } from '../../../components/form/SegmentedField';
import { TagField } from '../../../components/tags/TagField';
import { TextField } from '../../../components/form/TextField';
import { parseDecimal } from '../../../domain/common/parseDecimal';
import { findBoundPoint } from '../../../domain/hmi/elements';
import {
  ACCEPTED_TAG_KINDS,
  LAMP_COLOUR_NAMES,
  LAMP_COLOURS,
  type HmiElement,
} from '../../../domain/hmi/types';
import { findPointByPath } from '../../../domain/io/livePath';
import { suggestLabel } from '../../../domain/io/pointLabel';
import { MAX_NAME_LENGTH } from '../../../domain/project/types';
import { parseTagInput } from '../../../domain/tags/parseTagInput';
import type { TagType } from '../../../domain/tags/types';
import { useProjectState } from '../../../hooks/useSession';
import { useTagReading } from '../../../hooks/useTagReading';

const MAX_SHORT_TEXT_LENGTH = 12;
const COLOUR_OPTIONS = LAMP_COLOUR_NAMES.map((value) => ({ value, label: LAMP_COLOURS[value].label }));
const DECIMAL_OPTIONS = [undefined, 0, 1, 2, 3].map((value) => ({ value, label: String(value ?? 'All') }));
const ACTION_OPTIONS = [
  { value: true, label: 'Toggle a bit' },
  { value: false, label: 'Write a value' },
];

interface ElementInspectorProps {
  element: HmiElement;
  /** `fieldName` is set for typed text, whose consecutive changes are one undo step. */
  onChange: (fields: Partial<HmiElement>, fieldName?: string) => void;
}

function bindText(
  { element, onChange }: ElementInspectorProps,
  name: 'label' | 'onText' | 'offText' | 'unit' | 'writeText',
) {
  return { value: element[name] ?? '', onChangeText: (text: string) => onChange({ [name]: text }, name) };
}

function BarLimitField({ element, onChange, name }: ElementInspectorProps & { name: 'barMin' | 'barMax' }) {
  const [text, setText] = useState(String(element[name] ?? ''));
  const { barMin = 0, barMax = Infinity } = element;
  const orderError = name === 'barMax' && barMax <= barMin ? `Must be above ${barMin}.` : undefined;
  return (
    <TextField
      label={name === 'barMin' ? 'Bar from' : 'Bar to'}
      placeholder={name === 'barMin' ? '0' : 'No bar'}
      keyboardType={NUMERIC_KEYBOARD}
      value={text}
      error={text.trim() !== '' && parseDecimal(text) === undefined ? 'Enter a number.' : orderError}
      onChangeText={(nextText) => {
        setText(nextText);
        onChange({ [name]: parseDecimal(nextText) }, name);
      }}
      style={styles.halfField}
    />
  );
}

function LampFields(props: ElementInspectorProps) {
  const fieldProps = {
    maxLength: MAX_SHORT_TEXT_LENGTH,
    autoCapitalize: 'sentences',
    style: styles.halfField,
  } as const;
  return (
    <>
      <SegmentedField
        label="Colour"
        options={COLOUR_OPTIONS}
        value={props.element.colour ?? 'green'}
        onChange={(colour) => props.onChange({ colour })}
      />
      <ButtonRow>
        <TextField label="Text when on" placeholder="On" {...fieldProps} {...bindText(props, 'onText')} />
        <TextField label="Text when off" placeholder="Off" {...fieldProps} {...bindText(props, 'offText')} />
      </ButtonRow>
    </>
  );
}

function ValueFields(props: ElementInspectorProps) {
  return (
    <>
      <TextField label="Unit" maxLength={MAX_SHORT_TEXT_LENGTH} {...bindText(props, 'unit')} />
      <SegmentedField
        label="Decimals"
        options={DECIMAL_OPTIONS}
        value={props.element.decimalCount}
        onChange={(decimalCount) => props.onChange({ decimalCount })}
      />
      <ButtonRow>
        <BarLimitField {...props} name="barMin" />
        <BarLimitField {...props} name="barMax" />
      </ButtonRow>
    </>
  );
}

function ButtonFields(props: ElementInspectorProps) {
  const { tagPath, writeText } = props.element;
  const reading = useTagReading(writeText ? tagPath : undefined);
  return (
    <Section
      title="When pressed"
      footnote="Every press asks you to confirm. There is no hold-to-run, because a Wi-Fi drop would leave the bit on."
    >
      <SegmentedControl
        label="When pressed"
        options={ACTION_OPTIONS}
        value={writeText === undefined}
        onChange={(isToggle) => props.onChange({ writeText: isToggle ? undefined : (writeText ?? '') })}
      />
      {writeText !== undefined && (
        <TextField
          label="Value to write"
          hint="For a bit, 1 is On and 0 is Off."
          error={'type' in reading ? parseTagInput(writeText, reading.type).error : undefined}
          {...bindText(props, 'writeText')}
        />
      )}
    </Section>
  );
}

/** Every change is saved at once. Give it a `key` that changes with the element and with each undo. */
export function ElementInspector(props: ElementInspectorProps) {
  const { element, onChange } = props;
  const { kind, tagPath, ioPointId, writeText } = element;
  const points = useProjectState((state) => state.ioPoints);
  const point = findBoundPoint({ tagPath, ioPointId }, points);
  const suggestFields = (path: string, type: TagType | undefined) => {
    onChange({ label: suggestLabel(element.label, point, findPointByPath(points, path)) }, 'tagPath');
    if (kind === 'button' && type && type.kind !== 'boolean')
      onChange({ writeText: writeText ?? '' }, 'tagPath');
  };
  return (
    <>
      <TagField
        label="Tag"
        acceptedKinds={ACCEPTED_TAG_KINDS[kind]}
        hint={point && `I/O point ${point.tag}`}
        value={tagPath}
        onChangeText={(text) => onChange({ tagPath: text.trim(), ioPointId: undefined }, 'tagPath')}
        onPick={suggestFields}
      />
      <TextField
        isWrapping
        label="Label"
        placeholder={tagPath}
        autoCapitalize="sentences"
        maxLength={MAX_NAME_LENGTH}
        {...bindText(props, 'label')}
      />
      {kind === 'lamp' && <LampFields {...props} />}
      {kind === 'value' && <ValueFields {...props} />}
      {kind === 'button' && <ButtonFields {...props} />}
    </>
  );
}

const styles = StyleSheet.create({ halfField: { flex: 1 } });
