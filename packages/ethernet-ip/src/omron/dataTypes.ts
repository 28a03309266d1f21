import { utf8fromStringLoose, utf8toStringLoose } from '@exodus/bytes/utf8.js';

import {
  ByteReader,
  concatenateBytes,
  createDataView,
  encodeUint16,
  formatHex,
  getViewBytes,
  readBit,
} from '../bytes';
import {
  BOOL_CODE,
  createValueError,
  defineIntegerType,
  ELEMENTARY_TYPES_BY_CODE,
  type ElementaryType,
} from '../cip/elementaryTypes';
import type { CipReply } from '../cip/message';
import { createStatusError, GeneralStatus } from '../cip/status';
import { createMalformedReplyError } from '../errors';
import { decodeTagData, STRUCTURE_FIELD_BASE, type TagData } from '../cip/tagServices';
import type { ScalarValue, TagType, TypedValue } from '../types';

export const STRING_CODE = 0xd0;
/** The largest declared size of a STRING. A declared size includes the terminating NUL. */
const MAX_STRING_SIZE = 1986;
const STRING_LENGTH_SIZE = 2;
const SCALAR_BOOL_SIZE = 2;

/** The values of the time types are counts of nanoseconds. */
const OMRON_TYPES = [
  defineIntegerType(0x07, 'ENUM', 4, true),
  defineIntegerType(0x08, 'DATE', 8, false),
  defineIntegerType(0x09, 'TIME', 8, true),
  defineIntegerType(0x0a, 'DATE_AND_TIME', 8, false),
  defineIntegerType(0x0b, 'TIME_OF_DAY', 8, false),
];
const RAW_TYPE_NAMES: Record<number, string> = {
  0x04: 'UINT_BCD',
  0x05: 'UDINT_BCD',
  0x06: 'ULINT_BCD',
  0x0c: 'UNION',
};

export function findElementaryType(typeCode: number): ElementaryType | undefined {
  return ELEMENTARY_TYPES_BY_CODE.get(typeCode) ?? OMRON_TYPES.find(({ code }) => code === typeCode);
}

/** `declaredSize` is 0 if unknown. A structure without its definition is raw. */
export function describeType(typeField: number, declaredSize: number): TagType {
  if (typeField === STRING_CODE)
    return {
      kind: 'string',
      name: 'STRING',
      maxByteLength: (declaredSize || MAX_STRING_SIZE) - 1,
      encoding: 'utf8',
    };
  if (typeField >= STRUCTURE_FIELD_BASE) return { kind: 'raw', name: 'STRUCT' };
  return (
    findElementaryType(typeField)?.type ?? {
      kind: 'raw',
      name: RAW_TYPE_NAMES[typeField] ?? `TYPE_${formatHex(typeField, 2)}`,
    }
  );
}

/** These controllers never fragment a reply, so a partial transfer is an error like any other status. */
export function requireTagData(reply: CipReply): TagData {
  if (reply.status !== GeneralStatus.success) throw createStatusError(reply);
  return decodeTagData(reply);
}

/** Returns the bytes of a value; for a string, those that its length field counts. */
export function getValueBytes({ typeField, view, offset, length }: TagData): Uint8Array {
  const reader = new ByteReader(getViewBytes(view, offset, length));
  return reader.readBytes(typeField === STRING_CODE ? reader.readUint16() : length);
}

export function decodeText(bytes: Uint8Array): string {
  const terminatorIndex = bytes.indexOf(0);
  return utf8toStringLoose(terminatorIndex < 0 ? bytes : bytes.subarray(0, terminatorIndex));
}

/** A BOOL array is packed into 16-bit words, so its result includes the padding bits. */
export function decodeArray(
  { code, byteSize, decodeValue }: ElementaryType,
  bytes: Uint8Array,
): ScalarValue[] {
  const view = createDataView(bytes);
  if (bytes.length === 0 || bytes.length % byteSize !== 0)
    throw createMalformedReplyError(`${bytes.length} data bytes for elements of ${byteSize} bytes`);
  if (code === BOOL_CODE)
    return Array.from({ length: bytes.length * 8 }, (_, index) => readBit(view, 0, index));
  return Array.from({ length: bytes.length / byteSize }, (_, index) => decodeValue(view, index * byteSize));
}

/** Decodes by the reply's own type, which stays right when a download has changed the declaration. */
export function decodeTypedValue(data: TagData, declaredSize: number): TypedValue {
  const { typeField, view, offset, length } = data;
  const type = describeType(typeField, declaredSize);
  const elementaryType = findElementaryType(typeField);
  if (!elementaryType) {
    const bytes = getValueBytes(data);
    return { type, value: typeField === STRING_CODE ? decodeText(bytes) : bytes.slice() };
  }
  // A one-byte value can be followed by a second byte: the forced status of a BOOL, or padding.
  const isPadded =
    length === 2 && elementaryType.byteSize === 1 && (typeField === BOOL_CODE || declaredSize > 0);
  const isScalar = length === elementaryType.byteSize || isPadded;
  return {
    type,
    value: isScalar
      ? elementaryType.decodeValue(view, offset)
      : decodeArray(elementaryType, getValueBytes(data)),
  };
}

/** Encodes `value` in the form in which the controller returned `current`. The result is never padded. */
export function encodeReplacement(current: TagData, type: TagType, value: ScalarValue): Uint8Array {
  if (type.kind === 'string' && typeof value === 'string' && !value.includes('\0')) {
    const text = utf8fromStringLoose(value);
    // Sources disagree on whether a NUL follows the counted bytes.
    const terminator = current.length === STRING_LENGTH_SIZE + getValueBytes(current).length + 1 ? [0] : [];
    if (text.length <= type.maxByteLength)
      return concatenateBytes([encodeUint16(text.length), text, terminator]);
  }
  const bytes = findElementaryType(current.typeField)?.encodeValue(value);
  if (!bytes) throw createValueError(value, type);
  return type.kind === 'boolean' && current.length === SCALAR_BOOL_SIZE
    ? concatenateBytes([bytes, [0]])
    : bytes;
}
