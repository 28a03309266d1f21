import { utf8toStringLoose } from '@exodus/bytes/utf8.js';

import { ByteReader, encodeUint16, encodeUint32 } from '../bytes';
import { encodeRequest, Service } from '../cip/message';
import { encodeWideObjectPath } from '../cip/segments';
import { countElements } from '../dimensions';
import { createMalformedReplyError } from '../errors';
import type { BatchItem } from '../transport/packRequests';

/** The type of a variable or member. For an array, the first three fields describe one element. */
export interface Declaration {
  typeCode: number;
  byteSize: number;
  /** The Variable Type instance of a structure; undefined for any other type. */
  structureId: number | undefined;
  dimensions: readonly number[];
  startIndices: readonly number[];
}

/**
 * An instance of the Variable Type object: a structure, whose `structureId` is its first member, or a member, whose
 * `structureId` is its own type.
 */
export interface TypeInstance extends Declaration {
  name: string;
  memberCount: number;
  /** 0 after the last member. */
  nextMemberId: number;
}

const TAG_NAME_SERVER_PATH = encodeWideObjectPath(0x6a, 0);
const VARIABLE_TYPE_CLASS = 0x6c;
const GET_INSTANCE_LIST = 0x5f;
const USER_VARIABLE_KIND = 2;
const PAGE_LENGTH = 100;
const ARRAY_CODE = 0xa3;
const STRUCTURE_CODES = [0xa0, 0xa2];
const MAX_DIMENSION_COUNT = 3;
const MAX_ELEMENT_COUNT = 0x10000;
/** The reply for an array of three dimensions. */
const MAX_VARIABLE_REPLY_SIZE = 52;
/** Allows for a name of about 60 bytes. A batch whose names are longer is split. */
const TYPE_INSTANCE_REPLY_SIZE = 100;

/** `startIndex` counts from 1. */
export function encodeNamePageRequest(startIndex: number): number[] {
  const data = [
    ...encodeUint32(startIndex),
    ...encodeUint32(PAGE_LENGTH),
    ...encodeUint16(USER_VARIABLE_KIND),
  ];
  return encodeRequest(GET_INSTANCE_LIST, TAG_NAME_SERVER_PATH, data);
}

function readName(reader: ByteReader): string {
  return utf8toStringLoose(reader.readBytes(reader.readUint8()));
}

export function decodeNamePage(data: Uint8Array): { names: string[]; hasMore: boolean } {
  const reader = new ByteReader(data);
  const recordCount = reader.readUint16();
  const hasMore = reader.readUint8() !== 0;
  reader.skipBytes(1);
  const names = Array.from({ length: recordCount }, () => {
    reader.skipBytes(4);
    const record = new ByteReader(reader.readBytes(reader.readUint16()));
    // The class and the instance precede the name.
    record.skipBytes(6);
    return readName(record);
  });
  return { names, hasMore };
}

function readUint32Array(reader: ByteReader, length: number): number[] {
  return Array.from({ length }, () => reader.readUint32());
}

/** Reads the type, the element type, the dimension count, `padLength` bytes and the dimensions. */
function readShape(reader: ByteReader, padLength: number) {
  const [outerCode, elementCode, dimensionCount] = [
    reader.readUint8(),
    reader.readUint8(),
    reader.readUint8(),
  ];
  reader.skipBytes(padLength);
  const dimensions = readUint32Array(reader, dimensionCount);
  const elementCount = countElements(dimensions);
  const isArray = outerCode === ARRAY_CODE;
  if (
    isArray
      ? dimensionCount > MAX_DIMENSION_COUNT || elementCount === 0 || elementCount > MAX_ELEMENT_COUNT
      : dimensionCount > 0
  )
    throw createMalformedReplyError(`invalid array dimensions [${dimensions.join(', ')}]`);
  const typeCode = isArray ? elementCode : outerCode;
  return { typeCode, dimensions, isStructure: STRUCTURE_CODES.includes(typeCode) };
}

export function createVariableQuery(namePath: readonly number[]): BatchItem {
  return { request: encodeRequest(Service.getAttributesAll, namePath), replySize: MAX_VARIABLE_REPLY_SIZE };
}

export function decodeVariable(data: Uint8Array): Declaration {
  const reader = new ByteReader(data);
  const byteSize = reader.readUint32();
  const { typeCode, dimensions, isStructure } = readShape(reader, 1);
  if (dimensions.length > 0) reader.skipBytes(isStructure ? 12 : 16);
  const structureId = isStructure ? reader.readUint32() : undefined;
  return {
    typeCode,
    byteSize,
    structureId,
    dimensions,
    startIndices: readUint32Array(reader, dimensions.length),
  };
}

export function createTypeInstanceQuery(instanceId: number): BatchItem {
  const request = encodeRequest(
    Service.getAttributesAll,
    encodeWideObjectPath(VARIABLE_TYPE_CLASS, instanceId),
  );
  return { request, replySize: TYPE_INSTANCE_REPLY_SIZE };
}

export function decodeTypeInstance(data: Uint8Array): TypeInstance {
  const reader = new ByteReader(data);
  const byteSize = reader.readUint32();
  reader.skipBytes(1);
  const { typeCode, dimensions, isStructure } = readShape(reader, 0);
  const memberCount = reader.readUint16();
  // Four reserved bytes and the CRC.
  reader.skipBytes(6);
  const name = readName(reader);
  reader.skipBytes(reader.offset % 2);
  const [nextMemberId, nestedId] = [reader.readUint32(), reader.readUint32()];
  const structureId = isStructure ? nestedId : undefined;
  const startIndices = readUint32Array(reader, dimensions.length);
  return { typeCode, byteSize, structureId, dimensions, startIndices, name, memberCount, nextMemberId };
}
