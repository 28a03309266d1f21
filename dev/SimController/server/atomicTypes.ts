import type { TagType, TagValue } from '@ferrule/mobile/src/domain/tags/types';

export interface ValueCodec {
  byteSize: number;
  encodeValue(value: TagValue, buffer: Buffer, offset: number): void;
  decodeValue(buffer: Buffer, offset: number): TagValue;
}

export const ABBREVIATED_STRUCTURE_TYPE = 0x02a0;
const TYPE_CODES: Record<string, number> = {
  DT: 0xc0,
  BOOL: 0xc1,
  SINT: 0xc2,
  INT: 0xc3,
  DINT: 0xc4,
  LINT: 0xc5,
  USINT: 0xc6,
  UINT: 0xc7,
  UDINT: 0xc8,
  ULINT: 0xc9,
  REAL: 0xca,
  LREAL: 0xcb,
  LDT: 0xcc,
  BYTE: 0xd1,
  WORD: 0xd2,
  DWORD: 0xd3,
  LWORD: 0xd4,
  TIME32: 0xd6,
  TIME: 0xd7,
  LTIME: 0xdf,
  UNKNOWN: 0xee,
};

export function getAtomicTypeCode({ name }: TagType): number {
  const typeCode = TYPE_CODES[name];
  if (typeCode === undefined) throw new TypeError(`Type ${name} has no atomic type code`);
  return typeCode;
}

export function createAtomicCodec(type: TagType): ValueCodec {
  if (type.kind === 'boolean') {
    return {
      byteSize: 1,
      encodeValue: (value, buffer, offset) => buffer.writeUInt8(value ? 0xff : 0, offset),
      decodeValue: (buffer, offset) => buffer.readUInt8(offset) !== 0,
    };
  }
  if (type.kind !== 'float' && type.kind !== 'integer')
    throw new TypeError(`Type ${type.name} is not atomic`);
  const { byteSize } = type;
  if (type.kind === 'float') {
    const format = byteSize === 4 ? 'Float' : 'Double';
    const [readMethod, writeMethod] = [`read${format}LE`, `write${format}LE`] as const;
    return {
      byteSize,
      encodeValue: (value, buffer, offset) => buffer[writeMethod](Number(value), offset),
      decodeValue: (buffer, offset) => buffer[readMethod](offset),
    };
  }
  if (byteSize === 8) {
    return {
      byteSize,
      encodeValue: (value, buffer, offset) =>
        buffer.writeBigUInt64LE(BigInt.asUintN(64, BigInt(value as bigint)), offset),
      decodeValue: (buffer, offset) =>
        type.isSigned ? buffer.readBigInt64LE(offset) : buffer.readBigUInt64LE(offset),
    };
  }
  return {
    byteSize,
    encodeValue: (value, buffer, offset) =>
      buffer.writeUIntLE((Number(value) >>> 0) % 2 ** (byteSize * 8), offset, byteSize),
    decodeValue: (buffer, offset) =>
      type.isSigned ? buffer.readIntLE(offset, byteSize) : buffer.readUIntLE(offset, byteSize),
  };
}
