import { getIntegerRange } from '../../domain/tags/parseTagInput';
import type { TagType } from '../../domain/tags/types';
import { NUMERIC_KEYBOARD } from '../form/keyboardTypes';
import { SegmentedControl } from '../form/SegmentedControl';
import { TextField } from '../form/TextField';

interface WriteValueInputProps {
  type: TagType;
  text: string | undefined;
  error?: string;
  onChangeText: (text: string) => void;
}

const BOOLEAN_OPTIONS = [
  { value: 'off', label: 'Off' },
  { value: 'on', label: 'On' },
];

function describeRange(type: TagType): string | undefined {
  if (type.kind === 'string') return `Up to ${type.maxByteLength} characters`;
  if (type.kind !== 'integer') return undefined;
  const { min, max } = getIntegerRange(type);
  return `${min} to ${max}`;
}

/** The keyboard's return key only closes the keyboard; it never writes. */
export function WriteValueInput({ type, text, error, onChangeText }: WriteValueInputProps) {
  if (type.kind === 'boolean')
    return (
      <SegmentedControl label="New value" options={BOOLEAN_OPTIONS} value={text} onChange={onChangeText} />
    );
  return (
    <TextField
      autoFocus
      selectTextOnFocus={type.kind === 'string'}
      label="New value"
      value={text ?? ''}
      error={error}
      hint={describeRange(type)}
      keyboardType={type.kind === 'string' ? 'default' : NUMERIC_KEYBOARD}
      returnKeyType="done"
      onChangeText={onChangeText}
    />
  );
}
