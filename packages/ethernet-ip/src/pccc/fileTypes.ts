import { latin1toString } from '@exodus/bytes/single-byte.js';

import { encodeUint16, readBit } from '../bytes';
import { BOOL_TYPE, ELEMENTARY_TYPES_BY_CODE, encodeText, type ElementaryType } from '../cip/elementaryTypes';
import { EthernetIpError } from '../errors';
import type { ScalarValue, TagType, TagValue } from '../types';

/** An element of a data file, or a part of one. */
export interface Field {
  type: TagType;
  /** The index of the field's first word in the element. */
  subElement: number;
  bitIndex?: number;
  /** By upper-case name. */
  members?: ReadonlyMap<string, Field>;
  decodeValue(view: DataView, elementOffset: number): TagValue;
  /** Undefined for a bit and for a structure. Throws if the field cannot hold `value`. */
  encodeValue?(value: ScalarValue): Uint8Array;
}

export interface FileType {
  prefix: string;
  code: number;
  elementSize: number;
  element: Field;
  /** Present if only this file can have the type, in which case an address may omit the number. */
  fixedFileNumber?: number;
  /** The element of an address is a slot number, and its sub-element is a word of that slot's module. */
  isBySlot?: boolean;
  isReadOnly?: boolean;
}

const STRING_TYPE = { kind: 'string', name: 'STRING', maxByteLength: 82, encoding: 'latin1' } as const;
const STRING_ELEMENT_SIZE = 84;

function defineNumberField(cipTypeCode: number, subElement = 0): Field {
  const { type, decodeValue, encodeValue } = ELEMENTARY_TYPES_BY_CODE.get(cipTypeCode) as ElementaryType;
  return {
    type,
    subElement,
    encodeValue,
    decodeValue: (view, offset) => decodeValue(view, offset + subElement * 2),
  };
}

export function defineIntField(subElement: number): Field {
  return defineNumberField(0xc3, subElement);
}

export function defineBitField(subElement: number, bitIndex: number): Field {
  return {
    type: BOOL_TYPE,
    subElement,
    bitIndex,
    decodeValue: (view, offset) => readBit(view, offset + subElement * 2, bitIndex),
  };
}

/** A control word with the given status bits, followed by one word per name in `wordNames`. */
function defineStructureField(
  name: string,
  wordNames: string[],
  bitIndicesByName: Record<string, number>,
): Field {
  const members = new Map([
    ...wordNames.map((wordName, index) => [wordName, defineIntField(index + 1)] as const),
    ...Object.entries(bitIndicesByName).map(
      ([bitName, bitIndex]) => [bitName, defineBitField(0, bitIndex)] as const,
    ),
  ]);
  return {
    type: { kind: 'structure', name },
    subElement: 0,
    members,
    decodeValue: (view, offset) =>
      Object.fromEntries(
        Array.from(members, ([memberName, member]) => [memberName, member.decodeValue(view, offset)]),
      ),
  };
}

/** A 16-bit length, followed by the characters swapped in pairs. */
const STRING: Field = {
  type: STRING_TYPE,
  subElement: 0,
  decodeValue(view, offset) {
    const length = view.getUint16(offset, true);
    if (length > STRING_TYPE.maxByteLength)
      throw new EthernetIpError('protocol', `The string has the invalid length ${length}`);
    return latin1toString(Uint8Array.from({ length }, (_, index) => view.getUint8(offset + 2 + (index ^ 1))));
  },
  encodeValue(value) {
    const text = encodeText(value, STRING_TYPE);
    const bytes = new Uint8Array(STRING_ELEMENT_SIZE);
    bytes.set(encodeUint16(text.length));
    text.forEach((byte, index) => (bytes[2 + (index ^ 1)] = byte));
    return bytes;
  },
};

const INT = defineIntField(0);
const WORD = defineNumberField(0xd2);
const DINT = defineNumberField(0xc4);
const REAL = defineNumberField(0xca);
export const TIMER = defineStructureField('TIMER', ['PRE', 'ACC'], { EN: 15, TT: 14, DN: 13 });
const COUNTER = defineStructureField('COUNTER', ['PRE', 'ACC'], { CU: 15, CD: 14, DN: 13, OV: 12, UN: 11 });
const CONTROL = defineStructureField('CONTROL', ['LEN', 'POS'], {
  EN: 15,
  EU: 14,
  DN: 13,
  EM: 12,
  ER: 11,
  UL: 10,
  IN: 9,
  FD: 8,
});

export const FILE_TYPES: readonly FileType[] = [
  // The images hold the words of all slots in sequence. They are read-only, because a word offset that is mistaken
  // for a slot number would operate another module's output.
  { prefix: 'O_IMAGE', code: 0x82, elementSize: 2, element: INT, fixedFileNumber: 0, isReadOnly: true },
  { prefix: 'I_IMAGE', code: 0x83, elementSize: 2, element: INT, fixedFileNumber: 1, isReadOnly: true },
  { prefix: 'S', code: 0x84, elementSize: 2, element: INT, fixedFileNumber: 2 },
  { prefix: 'B', code: 0x85, elementSize: 2, element: WORD },
  { prefix: 'T', code: 0x86, elementSize: 6, element: TIMER },
  { prefix: 'C', code: 0x87, elementSize: 6, element: COUNTER },
  { prefix: 'R', code: 0x88, elementSize: 6, element: CONTROL },
  { prefix: 'N', code: 0x89, elementSize: 2, element: INT },
  { prefix: 'F', code: 0x8a, elementSize: 4, element: REAL },
  { prefix: 'O', code: 0x8b, elementSize: 2, element: INT, fixedFileNumber: 0, isBySlot: true },
  { prefix: 'I', code: 0x8c, elementSize: 2, element: INT, fixedFileNumber: 1, isBySlot: true },
  { prefix: 'ST', code: 0x8d, elementSize: STRING_ELEMENT_SIZE, element: STRING },
  { prefix: 'A', code: 0x8e, elementSize: 2, element: WORD },
  { prefix: 'L', code: 0x91, elementSize: 4, element: DINT },
];
