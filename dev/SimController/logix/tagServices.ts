import { encodeShortString, sliceExactly } from '../server/bytes';
import type { CipReply, CipRequest } from '../server/messages';
import { GeneralStatus, StatusError } from '../server/status';
import type { Target } from './resolveTarget';

const READ_TAG = 0x4c;
const WRITE_TAG = 0x4d;
const READ_MODIFY_WRITE = 0x4e;
const READ_TAG_FRAGMENTED = 0x52;
const WRITE_TAG_FRAGMENTED = 0x53;
export const WRITE_SERVICES = [WRITE_TAG, READ_MODIFY_WRITE, WRITE_TAG_FRAGMENTED];

const OFFSET_BEYOND_END = 0x2104;
const ACCESS_BEYOND_END = 0x2105;
const WRONG_DATA_TYPE = 0x2107;

function isShortString({ layout }: Target): boolean {
  return layout.maxTextLength !== undefined && !layout.template;
}

/** Encodes the whole elements that overlap a byte range. `bytes` is that range within `elementBytes`. */
function encodeRange(target: Target, offset: number, length: number) {
  const { layout } = target;
  const { byteSize } = layout;
  const startIndex = Math.floor(offset / byteSize);
  const endIndex = Math.ceil((offset + length) / byteSize);
  const elementBytes = Buffer.allocUnsafe((endIndex - startIndex) * byteSize).fill(0);
  for (let index = startIndex; index < endIndex; index += 1)
    layout.encodeValue(target.getValue(index), elementBytes, (index - startIndex) * byteSize);
  return { startIndex, endIndex, elementBytes, bytes: sliceExactly(elementBytes, offset % byteSize, length) };
}

function writeRange(target: Target, offset: number, newBytes: Uint8Array): void {
  const { layout } = target;
  const { startIndex, endIndex, elementBytes, bytes } = encodeRange(target, offset, newBytes.length);
  bytes.set(newBytes);
  for (let index = startIndex; index < endIndex; index += 1)
    target.setValue(index, layout.decodeValue(elementBytes, (index - startIndex) * layout.byteSize));
}

function decodeElementCount(data: Buffer, target: Target): number {
  const elementCount = data.readUInt16LE(0);
  if (elementCount === 0) throw new StatusError(GeneralStatus.invalidParameterValue);
  if (elementCount > target.elementCount)
    throw new StatusError(GeneralStatus.vendorSpecific, ACCESS_BEYOND_END);
  return elementCount;
}

function encodeShortStrings(target: Target, elementCount: number): Buffer {
  return Buffer.concat(
    Array.from({ length: elementCount }, (_, index) => encodeShortString(target.getValue(index) as string)),
  );
}

function readTag({ service, data, context }: CipRequest, target: Target): CipReply {
  const { byteSize, typeField, template } = target.layout;
  const isFragmented = service === READ_TAG_FRAGMENTED;
  const elementCount = decodeElementCount(data, target);
  const offset = isFragmented ? data.readUInt32LE(2) : 0;
  const shortStrings = isShortString(target) ? encodeShortStrings(target, elementCount) : undefined;
  const remainingLength = (shortStrings?.length ?? elementCount * byteSize) - offset;
  if (remainingLength < 0) throw new StatusError(GeneralStatus.vendorSpecific, ACCESS_BEYOND_END);

  // Only the fragmented service splits a structure, on a 32-bit boundary.
  const granularity = isFragmented && template ? 4 : byteSize;
  const capacity = Math.max(0, context.maxReplyDataLength - typeField.length);
  const length = remainingLength <= capacity ? remainingLength : capacity - (capacity % granularity);
  const bytes = shortStrings?.subarray(offset, offset + length) ?? encodeRange(target, offset, length).bytes;
  return {
    status: length < remainingLength ? GeneralStatus.partialTransfer : GeneralStatus.success,
    data: typeField.length > context.maxReplyDataLength ? undefined : Buffer.concat([typeField, bytes]),
  };
}

function writeShortStrings(target: Target, elementCount: number, bytes: Buffer): void {
  let offset = 0;
  const texts = Array.from({ length: elementCount }, () => {
    const characters = sliceExactly(bytes, offset + 1, bytes.readUInt8(offset));
    if (characters.length >= target.layout.byteSize) throw new StatusError(GeneralStatus.tooMuchData);
    offset += 1 + characters.length;
    return characters.toString('latin1');
  });
  texts.forEach((text, index) => target.setValue(index, text));
}

/** A controller ignores bytes after the value, and pycomm3 sends some. */
function writeTag({ service, data }: CipRequest, target: Target): void {
  const { byteSize, typeField } = target.layout;
  if (!typeField.equals(data.subarray(0, typeField.length)))
    throw new StatusError(GeneralStatus.vendorSpecific, WRONG_DATA_TYPE);
  const parameters = data.subarray(typeField.length);
  const elementCount = decodeElementCount(parameters, target);
  const isFragmented = service === WRITE_TAG_FRAGMENTED;
  const offset = isFragmented ? parameters.readUInt32LE(2) : 0;
  const bytes = parameters.subarray(isFragmented ? 6 : 2);
  if (isShortString(target)) return writeShortStrings(target, elementCount, bytes);
  const remainingLength = elementCount * byteSize - offset;
  if (remainingLength <= 0) throw new StatusError(GeneralStatus.vendorSpecific, OFFSET_BEYOND_END);
  if (!isFragmented && bytes.length < remainingLength) throw new StatusError(GeneralStatus.notEnoughData);
  writeRange(target, offset, bytes.subarray(0, remainingLength));
}

function modifyBits({ data }: CipRequest, target: Target): void {
  const maskSize = data.readUInt16LE(0);
  if (!target.layout.isInteger) throw new StatusError(GeneralStatus.vendorSpecific, WRONG_DATA_TYPE);
  if (maskSize !== target.layout.byteSize) throw new StatusError(GeneralStatus.invalidParameterValue);
  const { bytes } = encodeRange(target, 0, maskSize);
  const applyMasks = (byte: number, index: number) =>
    (byte | data.readUInt8(2 + index)) & data.readUInt8(2 + maskSize + index);
  writeRange(target, 0, bytes.map(applyMasks));
}

export function executeTagService(request: CipRequest, target: Target): CipReply {
  const { service } = request;
  if (service === READ_TAG || service === READ_TAG_FRAGMENTED) return readTag(request, target);
  if (!WRITE_SERVICES.includes(service)) return { status: GeneralStatus.serviceNotSupported };
  if (target.isReadOnly) return { status: GeneralStatus.privilegeViolation };
  if (service === READ_MODIFY_WRITE) modifyBits(request, target);
  else writeTag(request, target);
  return {};
}
