import type { DataType } from '@ferrule/mobile/src/controller/simulator/dataTypes';
import type { ValueReference } from '@ferrule/mobile/src/controller/simulator/TagMemory';
import type { TagValue } from '@ferrule/mobile/src/domain/tags/types';

import { ABBREVIATED_STRUCTURE_TYPE, createAtomicCodec } from '../server/atomicTypes';
import { alignOffset, encodeUint16, sliceExactly } from '../server/bytes';
import type { CipRequest } from '../server/messages';
import { assertDataLength, GeneralStatus, StatusError } from '../server/status';
import { getElementSize, getTypeCode } from './variables';

const INVALID_ELEMENT_COUNT = 0x8017;
const WRONG_DATA_TYPE = 0x8022;

function prefixLength(bytes: Buffer): Buffer {
  return Buffer.concat([encodeUint16(bytes.length), bytes]);
}

/** A structure reads as zeros: its layout is not public, so clients must address members by name. */
function encodeElement(dataType: DataType, value: TagValue): Buffer {
  const { type } = dataType;
  if (type.kind === 'string') return prefixLength(Buffer.from(value as string));
  if (type.kind === 'boolean') return encodeUint16(Number(value));
  const buffer = Buffer.alloc(getElementSize(dataType));
  if (type.kind !== 'structure') createAtomicCodec(type).encodeValue(value, buffer, 0);
  return buffer;
}

function packBits(bits: TagValue[]): Buffer {
  const buffer = Buffer.alloc(alignOffset(bits.length, 16) / 8);
  bits.forEach((bit, index) =>
    buffer.writeUInt8(buffer.readUInt8(index >> 3) | (Number(bit) << (index % 8)), index >> 3),
  );
  return buffer;
}

function encodeValue({ path, data }: CipRequest, { container, key, definition }: ValueReference): Buffer {
  const { dataType, dimensions } = definition;
  const { kind } = dataType.type;
  const value = container[key] as TagValue;
  const elementCount = data.readUInt16LE(0);
  if (path.simpleData) {
    const [offset, length] = [path.simpleData.readUInt32LE(0), path.simpleData.readUInt16LE(4)];
    if (typeof value === 'string')
      return prefixLength(
        sliceExactly(Buffer.concat([Buffer.from(value)], getElementSize(dataType)), offset, length),
      );
    if (!Array.isArray(value) || kind === 'string') throw new StatusError(GeneralStatus.invalidParameter);
    const bytes =
      kind === 'boolean'
        ? packBits(value)
        : Buffer.concat(value.map((element) => encodeElement(dataType, element)));
    return sliceExactly(bytes, offset, length);
  }
  const isNumericElement = Array.isArray(container) && (kind === 'integer' || kind === 'float');
  const elements: TagValue[] = isNumericElement
    ? container.slice(Number(key), Number(key) + elementCount)
    : [value];
  if (elements.length !== elementCount)
    throw new StatusError(GeneralStatus.invalidParameter, INVALID_ELEMENT_COUNT);
  if (dimensions.length > 0 && kind === 'boolean') return packBits(value as TagValue[]);
  return Buffer.concat(
    (Array.isArray(value) ? value : elements).map((element) => encodeElement(dataType, element)),
  );
}

export function readVariable(request: CipRequest, reference: ValueReference): Buffer {
  const { dataType } = reference.definition;
  const typeField = dataType.members
    ? encodeUint16(ABBREVIATED_STRUCTURE_TYPE, 0)
    : encodeUint16(getTypeCode(dataType));
  return Buffer.concat([typeField, encodeValue(request, reference)]);
}

/** The data must have its exact length: a pad byte is refused. */
export function writeVariable({ data }: CipRequest, { container, key, definition }: ValueReference): void {
  const { dataType, dimensions, isReadOnly } = definition;
  if (isReadOnly) throw new StatusError(GeneralStatus.privilegeViolation);
  if (data.readUInt16LE(0) !== getTypeCode(dataType) || dataType.members)
    throw new StatusError(GeneralStatus.invalidParameter, WRONG_DATA_TYPE);
  if (data.readUInt16LE(2) !== 1 || dimensions.length > 0)
    throw new StatusError(GeneralStatus.invalidParameter, INVALID_ELEMENT_COUNT);
  const bytes = data.subarray(4);
  if (dataType.type.kind === 'string') {
    assertDataLength(bytes.length, 2 + Math.min(bytes.readUInt16LE(0), dataType.type.maxByteLength));
    container[key] = bytes.toString('utf8', 2);
  } else {
    assertDataLength(bytes.length, getElementSize(dataType));
    container[key] = createAtomicCodec(dataType.type).decodeValue(bytes, 0);
  }
}
