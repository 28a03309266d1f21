import { latin1toString } from '@exodus/bytes/single-byte.js';

import { concatenateBytes, encodeUint16, encodeUint32, formatHex, getViewBytes, readBit } from '../bytes';
import { BOOL_CODE, BOOL_TYPE, ELEMENTARY_TYPES_BY_CODE, encodeText } from '../cip/elementaryTypes';
import { createMalformedReplyError } from '../errors';
import type { ScalarValue, TagType, TagValue } from '../types';
import { STRUCTURE_FIELD_BASE } from '../cip/tagServices';

export const TypeCode = { sint: 0xc2, dint: 0xc4, string: 0xd0, dword: 0xd3, shortString: 0xda } as const;
/** Both the template ID and the structure handle of the predefined STRING. */
export const STRING_TEMPLATE_ID = 0x0fce;
export const BITS_PER_WORD = 32;
const MAX_PREFIXED_STRING_LENGTH = 255;

export interface DataType {
  typeField: number;
  type: TagType;
  /** The size of one element; undefined if it varies or is unknown. */
  byteSize?: number;
  /** The size of the length field of a string whose elements are packed at their own lengths. */
  lengthPrefixSize?: number;
  /** The visible members of a structure or a string, by lower-case name. */
  members?: ReadonlyMap<string, Member>;
  /** True for a type that may be read whole in place of its members. */
  allowsMerging?: boolean;
  decodeValue(view: DataView, offset: number, end: number): TagValue;
  /** Undefined if the type cannot be written. Throws if it cannot hold `value`. */
  encodeValue?(value: ScalarValue): Uint8Array;
}

export interface Member {
  name: string;
  dataType: DataType;
  /** A BOOL array is counted in 32-bit words. */
  dimensions: readonly number[];
  offset: number;
  /** True if the template places the member beyond the structure's data, so that it can be read only by name. */
  isOutOfBounds?: boolean;
}

/** One 32-bit element of a BOOL array. Its type code is that of DWORD. */
export const BOOL_ARRAY_WORD: DataType = {
  typeField: TypeCode.dword,
  type: BOOL_TYPE,
  byteSize: 4,
  decodeValue: (view, offset) =>
    Array.from({ length: BITS_PER_WORD }, (_, bitIndex) => readBit(view, offset, bitIndex)),
};

/** A BOOL member, which is one bit of a hidden host member. */
export function defineBitType(bitIndex: number): DataType {
  const decodeValue = (view: DataView, offset: number) => readBit(view, offset, bitIndex);
  return { typeField: BOOL_CODE, type: BOOL_TYPE, byteSize: 1, decodeValue };
}

export function defineRawType(typeField: number, byteSize?: number): DataType {
  const name = typeField < STRUCTURE_FIELD_BASE ? `TYPE_${formatHex(typeField, 2)}` : 'STRUCT';
  return {
    typeField,
    type: { kind: 'raw', name },
    byteSize,
    decodeValue: (view, offset, end) => getViewBytes(view, offset, byteSize ?? end - offset).slice(),
  };
}

/** A structure of a DINT length and a SINT array. The bytes after the length are stale, and are written as zero. */
export function defineStringStructure(
  { name, handle, byteSize }: { name: string; handle: number; byteSize: number },
  layout: { lengthOffset: number; dataOffset: number; capacity: number },
): DataType {
  const { lengthOffset, dataOffset, capacity } = layout;
  const type = { kind: 'string', name, maxByteLength: capacity, encoding: 'latin1' } as const;
  return {
    typeField: STRUCTURE_FIELD_BASE + handle,
    type,
    byteSize,
    members: new Map([
      [
        'len',
        { name: 'LEN', dataType: getElementaryType(TypeCode.dint), dimensions: [], offset: lengthOffset },
      ],
      [
        'data',
        {
          name: 'DATA',
          dataType: getElementaryType(TypeCode.sint),
          dimensions: [capacity],
          offset: dataOffset,
        },
      ],
    ]),
    decodeValue(view, offset) {
      const length = Math.max(0, Math.min(capacity, view.getInt32(offset + lengthOffset, true)));
      return latin1toString(getViewBytes(view, offset + dataOffset, length));
    },
    encodeValue(value) {
      const text = encodeText(value, type);
      const bytes = new Uint8Array(byteSize);
      bytes.set(encodeUint32(text.length), lengthOffset);
      bytes.set(text, dataOffset);
      return bytes;
    },
  };
}

function definePrefixedString(typeField: number, lengthPrefixSize: 1 | 2): DataType {
  const type = {
    kind: 'string',
    name: 'STRING',
    maxByteLength: MAX_PREFIXED_STRING_LENGTH,
    encoding: 'latin1',
  } as const;
  return {
    typeField,
    type,
    lengthPrefixSize,
    decodeValue(view, offset, end) {
      const start = offset + lengthPrefixSize;
      if (start > end) throw createMalformedReplyError('a string has no length');
      const length = lengthPrefixSize === 1 ? view.getUint8(offset) : view.getUint16(offset, true);
      if (start + length > end) throw createMalformedReplyError(`a string of ${length} bytes is truncated`);
      return latin1toString(getViewBytes(view, start, length));
    },
    encodeValue(value) {
      const text = encodeText(value, type);
      const padding = lengthPrefixSize === 2 && text.length % 2 === 1 ? [0] : [];
      return concatenateBytes([encodeUint16(text.length).slice(0, lengthPrefixSize), text, padding]);
    },
  };
}

const TYPES_BY_CODE = new Map<number, DataType>([
  ...Array.from(
    ELEMENTARY_TYPES_BY_CODE.values(),
    ({ code, ...rest }) => [code, { typeField: code, ...rest }] as const,
  ),
  [TypeCode.shortString, definePrefixedString(TypeCode.shortString, 1)],
  [TypeCode.string, definePrefixedString(TypeCode.string, 2)],
]);

/** An unknown code gives a raw type. */
export function getElementaryType(code: number): DataType {
  return TYPES_BY_CODE.get(code) ?? defineRawType(code);
}

export const STRING = defineStringStructure(
  { name: 'STRING', handle: STRING_TEMPLATE_ID, byteSize: 88 },
  { lengthOffset: 0, dataOffset: 4, capacity: 82 },
);

/** Returns the type that `typeField` identifies without a template, if there is one. */
export function findBuiltInType(typeField: number): DataType | undefined {
  if (typeField < STRUCTURE_FIELD_BASE) return getElementaryType(typeField);
  return typeField === STRING.typeField ? STRING : undefined;
}

/** Decodes an array of `elementCount` elements, or a scalar if that is 0. */
export function decodeElements(
  dataType: DataType,
  elementCount: number,
  view: DataView,
  start: number,
  end: number,
): TagValue {
  const { byteSize, lengthPrefixSize = 0 } = dataType;
  if (elementCount === 0 || (byteSize === undefined && lengthPrefixSize === 0))
    return dataType.decodeValue(view, start, end);
  const elements: TagValue[] = [];
  for (let offset = start; elements.length < elementCount;) {
    const element = dataType.decodeValue(view, offset, end);
    elements.push(element);
    // A string is padded to a multiple of the size of its length field.
    offset += byteSize ?? lengthPrefixSize * (1 + Math.ceil((element as string).length / lengthPrefixSize));
  }
  return dataType === BOOL_ARRAY_WORD ? (elements as boolean[][]).flat() : elements;
}
