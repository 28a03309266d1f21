import { parseDecimal } from '../common/parseDecimal';
import type { ScalarValue, TagType } from './types';

export type TagInputResult = { value: ScalarValue; error?: undefined } | { value?: undefined; error: string };
type TypeOfKind<Kind> = Extract<TagType, { kind: Kind }>;

const BOOLEAN_WORDS = new Map(
  Object.entries({ true: true, on: true, 1: true, false: false, off: false, 0: false }),
);
const BIT_PATTERN_LITERAL = /^(0x[0-9a-f]+|0b[01]+)$/;

export function getIntegerRange({ byteSize, isSigned }: TypeOfKind<'integer'>): { min: bigint; max: bigint } {
  const valueCount = 1n << BigInt(byteSize * 8);
  return isSigned ? { min: -valueCount / 2n, max: valueCount / 2n - 1n } : { min: 0n, max: valueCount - 1n };
}

function parseInteger(text: string, type: TypeOfKind<'integer'>): TagInputResult {
  const { min, max } = getIntegerRange(type);
  const literal = text.replace(/^16#/, '0x').replace(/^2#/, '0b').replaceAll('_', '');
  const isBitPattern = BIT_PATTERN_LITERAL.test(literal);
  if (!isBitPattern && !/^[+-]?\d+$/.test(text))
    return { error: `Enter a whole number from ${min} to ${max}.` };
  let value = BigInt(literal);
  // A hexadecimal or binary literal gives the two's complement bits, so 16#FFFF is -1 for an INT.
  if (isBitPattern && type.isSigned && value <= max - min) value = BigInt.asIntN(type.byteSize * 8, value);
  if (value < min || value > max) return { error: `Out of range: ${type.name} holds ${min} to ${max}.` };
  return { value: type.byteSize === 8 ? value : Number(value) };
}

function parseFloatingPoint(text: string, type: TypeOfKind<'float'>): TagInputResult {
  const number = parseDecimal(text);
  if (number === undefined) return { error: 'Enter a number, such as 42.5.' };
  const value = type.byteSize === 4 ? Math.fround(number) : number;
  if (!Number.isFinite(value)) return { error: `Out of range: ${type.name} holds up to ±3.4028235e38.` };
  if (value === 0 && /^[^e]*[1-9]/.test(text))
    return { error: `Too small: ${type.name} would store this as 0.` };
  return { value };
}

function parseString(text: string, type: TypeOfKind<'string'>): TagInputResult {
  if (type.encoding === 'latin1') {
    const unsupportedCharacter = /[\u0100-\u{10ffff}]/u.exec(text)?.[0];
    if (unsupportedCharacter)
      return { error: `The controller cannot store the character ${unsupportedCharacter}.` };
  }
  const byteLength = type.encoding === 'utf8' ? new TextEncoder().encode(text).length : text.length;
  if (byteLength <= type.maxByteLength) return { value: text };
  return {
    error: `Too long: ${type.name} holds ${type.maxByteLength} characters, and this needs ${byteLength}.`,
  };
}

/** Validates typed text against a tag's type. Error messages are for the user. */
export function parseTagInput(text: string, type: TagType): TagInputResult {
  const normalizedText = text.trim().toLowerCase().replace('−', '-');
  switch (type.kind) {
    case 'boolean': {
      const value = BOOLEAN_WORDS.get(normalizedText);
      return value === undefined ? { error: 'Enter true or false.' } : { value };
    }
    case 'integer':
      return parseInteger(normalizedText, type);
    case 'float':
      return parseFloatingPoint(normalizedText, type);
    case 'string':
      return parseString(text, type);
    default:
      return { error: `A value of type ${type.name} cannot be written as a whole.` };
  }
}
