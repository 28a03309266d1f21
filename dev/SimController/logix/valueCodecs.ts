import type { TagValue } from '@ferrule/mobile/src/domain/tags/types';

import type { ValueCodec } from '../server/atomicTypes';

export type StructureValue = Record<string, TagValue>;

/** The memory layout of a type. */
export interface TypeLayout extends ValueCodec {
  /** An atomic type code, or the structure flag and a template ID. */
  typeCode: number;
  /** The type field of the tag services. */
  typeField: Buffer;
  alignment: number;
  isInteger?: boolean;
  template?: Template;
  /** Present for a string. A Micro800 string has no template, and a variable length on the wire. */
  maxTextLength?: number;
}

export interface Template {
  id: number;
  handle: number;
  name: string;
  byteSize: number;
  members: Member[];
}

/** A tag or member as the controller stores it: a packed BOOL array is an array of DWORD. */
export interface Variable {
  name: string;
  layout: TypeLayout;
  dimensions: readonly number[];
  isPacked?: boolean;
  isReadOnly?: boolean;
}

export interface Member extends Variable {
  offset: number;
  /** Present for a scalar BOOL: its bit in the byte at `offset`. */
  bitIndex?: number;
  /** True for the hidden member that holds the bits of BOOL members. */
  isHost?: boolean;
}

export const BITS_PER_WORD = 32;

export function countElements({ dimensions }: Pick<Variable, 'dimensions'>): number {
  return dimensions.reduce((product, length) => product * length, 1);
}

/** `index` counts words for a packed array. */
export function getElement({ isPacked }: Variable, elements: TagValue[], index: number): TagValue {
  if (!isPacked) return elements[index] as TagValue;
  const bits = elements.slice(index * BITS_PER_WORD, (index + 1) * BITS_PER_WORD);
  return bits.reduce<number>((word, bit, bitIndex) => (bit ? word + 2 ** bitIndex : word), 0);
}

export function setElement(
  { isPacked }: Variable,
  elements: TagValue[],
  index: number,
  value: TagValue,
): void {
  if (!isPacked) {
    elements[index] = value;
    return;
  }
  const endIndex = Math.min(elements.length, (index + 1) * BITS_PER_WORD);
  for (let bitIndex = index * BITS_PER_WORD; bitIndex < endIndex; bitIndex += 1)
    elements[bitIndex] = ((Number(value) >>> (bitIndex % BITS_PER_WORD)) & 1) === 1;
}

function encodeMember(member: Member, value: TagValue, buffer: Buffer, offset: number): void {
  const { layout, bitIndex, dimensions } = member;
  if (bitIndex !== undefined)
    buffer.writeUInt8(buffer.readUInt8(offset) | (Number(value) << bitIndex), offset);
  else if (dimensions.length === 0) layout.encodeValue(value, buffer, offset);
  else {
    for (let index = countElements(member) - 1; index >= 0; index -= 1)
      layout.encodeValue(
        getElement(member, value as TagValue[], index),
        buffer,
        offset + index * layout.byteSize,
      );
  }
}

function decodeMember(member: Member, buffer: Buffer, offset: number): TagValue {
  const { layout, bitIndex, dimensions, isPacked } = member;
  if (bitIndex !== undefined) return ((buffer.readUInt8(offset) >> bitIndex) & 1) === 1;
  if (dimensions.length === 0) return layout.decodeValue(buffer, offset);
  const elementCount = countElements(member);
  const elements = new Array<TagValue>(elementCount * (isPacked ? BITS_PER_WORD : 1));
  for (let index = 0; index < elementCount; index += 1)
    setElement(member, elements, index, layout.decodeValue(buffer, offset + index * layout.byteSize));
  return elements;
}

/** `encodeValue` requires a zero-filled buffer. */
export function createStructureCodec({ members, byteSize }: Template): ValueCodec {
  const storedMembers = members.filter(({ isHost }) => !isHost);
  return {
    byteSize,
    encodeValue(value, buffer, offset) {
      for (const member of storedMembers)
        encodeMember(
          member,
          (value as StructureValue)[member.name] as TagValue,
          buffer,
          offset + member.offset,
        );
    },
    decodeValue: (buffer, offset) =>
      Object.fromEntries(
        storedMembers.map((member) => [member.name, decodeMember(member, buffer, offset + member.offset)]),
      ),
  };
}

/** A length of `lengthSize` bytes, followed by the characters. */
export function createStringCodec(byteSize: number, lengthSize: number, maxTextLength: number): ValueCodec {
  return {
    byteSize,
    encodeValue(value, buffer, offset) {
      const length = buffer.write(value as string, offset + lengthSize, maxTextLength, 'latin1');
      buffer.writeUIntLE(length, offset, lengthSize);
    },
    decodeValue(buffer, offset) {
      const length = Math.min(buffer.readUIntLE(offset, lengthSize), maxTextLength);
      return buffer.toString('latin1', offset + lengthSize, offset + lengthSize + length);
    },
  };
}
