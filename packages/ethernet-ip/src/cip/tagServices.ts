import { encodeUint16, encodeUint32 } from '../bytes';
import { encodeRequest, type CipReply } from './message';
import { createMalformedReplyError } from '../errors';

const READ_TAG = 0x4c;
const WRITE_TAG = 0x4d;
const READ_MODIFY_WRITE_TAG = 0x4e;
const READ_TAG_FRAGMENTED = 0x52;
const WRITE_TAG_FRAGMENTED = 0x53;

const STRUCTURE_TYPE_CODE = 0x02a0;
/** A type field is held as one number: an elementary type code, or this base plus a structure handle. */
export const STRUCTURE_FIELD_BASE = 0x10000;
export const MAX_TYPE_FIELD_SIZE = 4;
export const MAX_ELEMENT_COUNT = 0xffff;

/** The type field of a read reply, and the range of `view` that holds the value. */
export interface TagData {
  typeField: number;
  view: DataView;
  offset: number;
  length: number;
  /** True if more data follows. */
  isPartial: boolean;
}

export function encodeReadTag(path: readonly number[], elementCount: number): number[] {
  return encodeRequest(READ_TAG, path, encodeUint16(elementCount));
}

export function encodeReadTagFragmented(
  path: readonly number[],
  elementCount: number,
  byteOffset: number,
): number[] {
  return encodeRequest(READ_TAG_FRAGMENTED, path, [
    ...encodeUint16(elementCount),
    ...encodeUint32(byteOffset),
  ]);
}

export function decodeTagData({ status, view, dataOffset, dataLength }: CipReply): TagData {
  const typeCode = dataLength >= 2 ? view.getUint16(dataOffset, true) : 0;
  const isStructure = typeCode === STRUCTURE_TYPE_CODE;
  const fieldSize = isStructure ? MAX_TYPE_FIELD_SIZE : 2;
  if (dataLength < fieldSize) throw createMalformedReplyError('the type field is missing');
  // The high byte of an elementary type code may hold the bit position of a BOOL.
  const typeField = isStructure
    ? STRUCTURE_FIELD_BASE + view.getUint16(dataOffset + 2, true)
    : typeCode & 0xff;
  return {
    typeField,
    view,
    offset: dataOffset + fieldSize,
    length: dataLength - fieldSize,
    isPartial: status !== 0,
  };
}

function encodeTypeField(typeField: number): number[] {
  if (typeField < STRUCTURE_FIELD_BASE) return encodeUint16(typeField);
  return [...encodeUint16(STRUCTURE_TYPE_CODE), ...encodeUint16(typeField - STRUCTURE_FIELD_BASE)];
}

/** Encodes the write of one element: one request, or fragments if it exceeds `maxMessageSize`. */
export function encodeWriteRequests(
  path: readonly number[],
  typeField: number,
  data: Uint8Array,
  maxMessageSize: number,
): number[][] {
  const header = [...encodeTypeField(typeField), ...encodeUint16(1)];
  const request = encodeRequest(WRITE_TAG, path, [...header, ...data]);
  if (request.length <= maxMessageSize) return [request];
  const encodeFragment = (offset: number, length: number) =>
    encodeRequest(WRITE_TAG_FRAGMENTED, path, [
      ...header,
      ...encodeUint32(offset),
      ...data.subarray(offset, offset + length),
    ]);
  // A multiple of eight never splits an elementary value.
  const fragmentSize = Math.max(8, (maxMessageSize - encodeFragment(0, 0).length) & ~7);
  return Array.from({ length: Math.ceil(data.length / fragmentSize) }, (_, index) =>
    encodeFragment(index * fragmentSize, fragmentSize),
  );
}

/** Changes one bit in the controller, so that concurrent changes to the word's other bits are kept. */
export function encodeBitWrite(
  path: readonly number[],
  wordSize: number,
  bitIndex: number,
  isSet: boolean,
): number[] {
  const mask = Array.from({ length: wordSize }, (_, byteIndex) =>
    byteIndex === bitIndex >> 3 ? 1 << (bitIndex & 7) : 0,
  );
  const orMask = mask.map((byte) => (isSet ? byte : 0));
  const andMask = mask.map((byte) => (isSet ? 0xff : 0xff ^ byte));
  return encodeRequest(READ_MODIFY_WRITE_TAG, path, [...encodeUint16(wordSize), ...orMask, ...andMask]);
}
