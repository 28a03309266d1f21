import { latin1fromString } from '@exodus/bytes/single-byte.js';
import { createDataView } from '../bytes';
import { EthernetIpError } from '../errors';
import type { ScalarValue, TagType } from '../types';

/** A fixed-size CIP data type. */
export interface ElementaryType {
  code: number;
  type: TagType;
  byteSize: 1 | 2 | 4 | 8;
  decodeValue(view: DataView, offset: number): ScalarValue;
  /** Throws if the type cannot hold `value`. */
  encodeValue(value: ScalarValue): Uint8Array;
}

export const BOOL_TYPE: TagType = { kind: 'boolean', name: 'BOOL' };
export const BOOL_CODE = 0xc1;

export function createValueError(value: ScalarValue, type: TagType): EthernetIpError {
  return new EthernetIpError('protocol', `${type.name} cannot hold the value ${value}`, { isUnsent: true });
}

type Decoders = Record<ElementaryType['byteSize'], ElementaryType['decodeValue']>;

const SIGNED_DECODERS: Decoders = {
  1: (view, offset) => view.getInt8(offset),
  2: (view, offset) => view.getInt16(offset, true),
  4: (view, offset) => view.getInt32(offset, true),
  8: (view, offset) => view.getBigInt64(offset, true),
};
const UNSIGNED_DECODERS: Decoders = {
  1: (view, offset) => view.getUint8(offset),
  2: (view, offset) => view.getUint16(offset, true),
  4: (view, offset) => view.getUint32(offset, true),
  8: (view, offset) => view.getBigUint64(offset, true),
};

export function defineIntegerType(
  code: number,
  name: string,
  byteSize: ElementaryType['byteSize'],
  isSigned: boolean,
): ElementaryType {
  const type: TagType = { kind: 'integer', name, byteSize, isSigned };
  const encodeValue = (value: ScalarValue) => {
    if (typeof value !== 'bigint' && !Number.isSafeInteger(value)) throw createValueError(value, type);
    const integer = BigInt(value);
    const truncated = isSigned ? BigInt.asIntN(byteSize * 8, integer) : BigInt.asUintN(byteSize * 8, integer);
    if (truncated !== integer) throw createValueError(value, type);
    const bytes = new Uint8Array(8);
    createDataView(bytes).setBigUint64(0, BigInt.asUintN(64, integer), true);
    return bytes.subarray(0, byteSize);
  };
  const decodeValue = (isSigned ? SIGNED_DECODERS : UNSIGNED_DECODERS)[byteSize];
  return { code, type, byteSize, decodeValue, encodeValue };
}

function defineFloatType(code: number, name: string, byteSize: 4 | 8): ElementaryType {
  const type: TagType = { kind: 'float', name, byteSize };
  const encodeValue = (value: ScalarValue) => {
    if (typeof value !== 'number' || !Number.isFinite(byteSize === 4 ? Math.fround(value) : value))
      throw createValueError(value, type);
    const bytes = new Uint8Array(byteSize);
    createDataView(bytes)[byteSize === 4 ? 'setFloat32' : 'setFloat64'](0, value, true);
    return bytes;
  };
  const decodeValue: ElementaryType['decodeValue'] =
    byteSize === 4
      ? (view, offset) => view.getFloat32(offset, true)
      : (view, offset) => view.getFloat64(offset, true);
  return { code, type, byteSize, decodeValue, encodeValue };
}

const BOOL: ElementaryType = {
  code: BOOL_CODE,
  type: BOOL_TYPE,
  byteSize: 1,
  decodeValue: (view, offset) => view.getUint8(offset) !== 0,
  encodeValue(value) {
    if (typeof value !== 'boolean') throw createValueError(value, BOOL_TYPE);
    return Uint8Array.of(value ? 1 : 0);
  },
};

/** The time types have their Logix names, and their values are counts of micro-, nano- or milliseconds. */
export const ELEMENTARY_TYPES_BY_CODE: ReadonlyMap<number, ElementaryType> = new Map(
  [
    BOOL,
    defineIntegerType(0xc2, 'SINT', 1, true),
    defineIntegerType(0xc3, 'INT', 2, true),
    defineIntegerType(0xc4, 'DINT', 4, true),
    defineIntegerType(0xc5, 'LINT', 8, true),
    defineIntegerType(0xc6, 'USINT', 1, false),
    defineIntegerType(0xc7, 'UINT', 2, false),
    defineIntegerType(0xc8, 'UDINT', 4, false),
    defineIntegerType(0xc9, 'ULINT', 8, false),
    defineFloatType(0xca, 'REAL', 4),
    defineFloatType(0xcb, 'LREAL', 8),
    defineIntegerType(0xd1, 'BYTE', 1, false),
    defineIntegerType(0xd2, 'WORD', 2, false),
    defineIntegerType(0xd3, 'DWORD', 4, false),
    defineIntegerType(0xd4, 'LWORD', 8, false),
    defineIntegerType(0xc0, 'DT', 8, true),
    defineIntegerType(0xcc, 'LDT', 8, true),
    defineIntegerType(0xd6, 'TIME32', 4, true),
    defineIntegerType(0xd7, 'TIME', 8, true),
    defineIntegerType(0xdb, 'TIME', 4, true),
    defineIntegerType(0xdf, 'LTIME', 8, true),
  ].map((elementaryType) => [elementaryType.code, elementaryType]),
);

export function encodeText(value: ScalarValue, type: Extract<TagType, { kind: 'string' }>): Uint8Array {
  if (typeof value !== 'string' || value.length > type.maxByteLength || /[\u0100-\uffff]/.test(value))
    throw createValueError(value, type);
  return latin1fromString(value);
}
