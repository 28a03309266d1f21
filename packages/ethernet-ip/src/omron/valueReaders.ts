import { concatenateBytes, encodeUint16, encodeUint32 } from '../bytes';
import { BOOL_CODE, BOOL_TYPE } from '../cip/elementaryTypes';
import { REPLY_HEADER_SIZE, type CipReply } from '../cip/message';
import { countElements, listSubscripts } from '../dimensions';
import { createMalformedReplyError, createMissingError, EthernetIpError } from '../errors';
import { encodeReadTag } from '../cip/tagServices';
import type { TagPathSegment } from '../tagPath';
import type { BatchItem } from '../transport/packRequests';
import type { TypedValue } from '../types';
import {
  decodeArray,
  decodeText,
  decodeTypedValue,
  describeType,
  findElementaryType,
  getValueBytes,
  requireTagData,
  STRING_CODE,
} from './dataTypes';
import { requireSymbolicPath, type DeclarationCache } from './DeclarationCache';
import type { Declaration } from './variableObjects';

export interface ReadItem extends BatchItem {
  /** Equal for equal requests. */
  key: string;
}

/** The requests that read one value, and the decoding of their replies. */
export interface ValueReader {
  items: readonly ReadItem[];
  decodeValue(getReply: (item: ReadItem) => CipReply): TypedValue;
}

const SIMPLE_DATA_SEGMENT_HEADER = [0x80, 0x03];
/** The header, the type field, and either a string's length field or a pad byte. */
const REPLY_OVERHEAD = REPLY_HEADER_SIZE + 4;
/** A batch whose replies turn out larger is split. */
const UNDECLARED_VALUE_SIZE = 32;
const MAX_COMPONENT_COUNT = 2000;
const TOO_LARGE_ERROR = new EthernetIpError(
  'protocol',
  'Too large to read as a whole. Choose an element or member',
);
const INVALID_BIT_ERROR = createMissingError('The variable has no such bit');

function createReadItem(path: readonly number[], valueSize: number): ReadItem {
  return { key: path.join(), request: encodeReadTag(path, 1), replySize: REPLY_OVERHEAD + valueSize };
}

/** Reads a value with one request. `declaredSize` is 0 if unknown. */
export function createSingleReader(segments: readonly TagPathSegment[], declaredSize = 0): ValueReader {
  const item = createReadItem(requireSymbolicPath(segments), declaredSize || UNDECLARED_VALUE_SIZE);
  return {
    items: [item],
    decodeValue: (getReply) => decodeTypedValue(requireTagData(getReply(item)), declaredSize),
  };
}

export function selectBit({ type, value }: TypedValue, bitIndex: number | undefined): TypedValue {
  if (bitIndex === undefined) return { type, value };
  if (type.kind !== 'integer' || typeof value === 'object' || bitIndex >= type.byteSize * 8)
    throw INVALID_BIT_ERROR;
  return { type: BOOL_TYPE, value: ((BigInt(value) >> BigInt(bitIndex)) & 1n) === 1n };
}

/** Builds the reader of one declared value, so that no reply exceeds `maxMessageSize`. */
export class ValueReaderBuilder {
  private componentCount = 0;

  constructor(
    private readonly declarations: DeclarationCache,
    private readonly maxMessageSize: number,
  ) {}

  async buildReader(segments: readonly TagPathSegment[], declaration: Declaration): Promise<ValueReader> {
    const { typeCode, byteSize, dimensions, structureId } = declaration;
    if (dimensions.length > 0) return this.buildArrayReader(segments, declaration);
    if (structureId !== undefined) return this.buildStructureReader(segments, declaration);
    if (typeCode !== STRING_CODE || REPLY_OVERHEAD + byteSize <= this.maxMessageSize)
      return createSingleReader(segments, byteSize);
    const type = describeType(typeCode, byteSize);
    return this.buildSegmentReader(segments, typeCode, byteSize, (bytes) => ({
      type,
      value: decodeText(bytes),
    }));
  }

  private addComponents(count: number): void {
    this.componentCount += count;
    if (this.componentCount > MAX_COMPONENT_COUNT) throw TOO_LARGE_ERROR;
  }

  /** Reads `totalSize` bytes as consecutive simple data segments. */
  private buildSegmentReader(
    segments: readonly TagPathSegment[],
    typeCode: number,
    totalSize: number,
    decodeBytes: (bytes: Uint8Array) => TypedValue,
  ): ValueReader {
    const path = [...requireSymbolicPath(segments), ...SIMPLE_DATA_SEGMENT_HEADER];
    // A multiple of eight never splits an elementary value.
    const segmentSize = (this.maxMessageSize - REPLY_OVERHEAD) & ~7;
    const segmentCount = Math.ceil(totalSize / segmentSize);
    this.addComponents(segmentCount);
    const items = Array.from({ length: segmentCount }, (_, index) => {
      const size = Math.min(segmentSize, totalSize - index * segmentSize);
      return createReadItem([...path, ...encodeUint32(index * segmentSize), ...encodeUint16(size)], size);
    });
    return {
      items,
      decodeValue(getReply) {
        const parts = items.map((item) => requireTagData(getReply(item)));
        const bytes = concatenateBytes(parts.map(getValueBytes));
        if (
          parts.some(({ typeField }) => typeField !== typeCode) ||
          (typeCode !== STRING_CODE && bytes.length !== totalSize)
        )
          throw createMalformedReplyError('the data does not match the declared type');
        return decodeBytes(bytes);
      },
    };
  }

  private async buildArrayReader(
    segments: readonly TagPathSegment[],
    declaration: Declaration,
  ): Promise<ValueReader> {
    const { typeCode, dimensions, startIndices } = declaration;
    const type = await this.declarations.describeElementType(declaration, 'query');
    const elementaryType = findElementaryType(typeCode);
    const elementCount = countElements(dimensions);
    if (elementaryType) {
      const totalSize =
        typeCode === BOOL_CODE ? Math.ceil(elementCount / 16) * 2 : elementCount * elementaryType.byteSize;
      return this.buildSegmentReader(segments, typeCode, totalSize, (bytes) => ({
        type,
        value: decodeArray(elementaryType, bytes).slice(0, elementCount),
      }));
    }
    this.addComponents(elementCount);
    const { name } = segments.at(-1) as TagPathSegment;
    const readers = await Promise.all(
      listSubscripts(dimensions).map((offsets) => {
        const indices = offsets.map((offset, axis) => offset + (startIndices[axis] ?? 0));
        return this.buildReader([...segments.slice(0, -1), { name, indices }], {
          ...declaration,
          dimensions: [],
        });
      }),
    );
    return {
      items: readers.flatMap(({ items }) => items),
      decodeValue: (getReply) => ({
        type,
        value: readers.map((reader) => reader.decodeValue(getReply).value),
      }),
    };
  }

  /** The controller does not report member offsets, so each member is read by name. */
  private async buildStructureReader(
    segments: readonly TagPathSegment[],
    declaration: Declaration,
  ): Promise<ValueReader> {
    const type = await this.declarations.describeElementType(declaration, 'query');
    const members = await this.declarations.listMembers(declaration);
    this.addComponents(members.length);
    const readers = await Promise.all(
      members.map(async ({ name, ...member }) => ({
        name,
        ...(await this.buildReader([...segments, { name, indices: [] }], member)),
      })),
    );
    return {
      items: readers.flatMap(({ items }) => items),
      decodeValue: (getReply) => ({
        type,
        value: Object.fromEntries(
          readers.map(({ name, decodeValue }) => [name, decodeValue(getReply).value]),
        ),
      }),
    };
  }
}
