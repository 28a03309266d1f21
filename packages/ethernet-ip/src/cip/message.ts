import { ByteReader, createDataView, encodeUint16, formatHex, getViewBytes, type Bytes } from '../bytes';
import { createMalformedReplyError } from '../errors';
import { createStatusError, GeneralStatus, type ReplyStatus } from './status';

export const Service = {
  getAttributesAll: 0x01,
  getAttributeList: 0x03,
  multipleServicePacket: 0x0a,
  getAttributeSingle: 0x0e,
} as const;

/** The size of a reply without extended status and data. */
export const REPLY_HEADER_SIZE = 4;
const REPLY_FLAG = 0x80;
const NO_EXTENDED_STATUS: readonly number[] = [];

/** The data is a range of `view`, so that the replies in one packet need no buffer object of their own. */
export interface CipReply extends ReplyStatus {
  service: number;
  view: DataView;
  dataOffset: number;
  dataLength: number;
  /** True if the device rejected the frame at the encapsulation layer, in which case `status` is derived. */
  isFrameRejected?: boolean;
}

export function encodeRequest(service: number, path: readonly number[], data: Bytes = []): number[] {
  return [service, path.length / 2].concat(path, Array.isArray(data) ? data : Array.from(data));
}

export function decodeReplyRange(view: DataView, start: number, end: number): CipReply {
  // The service, a reserved byte, the status and the size of the extended status, in one call.
  const header = end - start < REPLY_HEADER_SIZE ? 0 : view.getUint32(start, true);
  const extendedWordCount = header >>> 24;
  const dataOffset = start + REPLY_HEADER_SIZE + extendedWordCount * 2;
  if (dataOffset > end) throw createMalformedReplyError(`a CIP reply of ${end - start} bytes is truncated`);
  return {
    service: header & 0xff,
    status: (header >>> 16) & 0xff,
    extendedStatus:
      extendedWordCount === 0
        ? NO_EXTENDED_STATUS
        : readWords(view, start + REPLY_HEADER_SIZE, extendedWordCount),
    view,
    dataOffset,
    dataLength: end - dataOffset,
  };
}

function readWords(view: DataView, offset: number, length: number): number[] {
  const words: number[] = [];
  while (words.length < length) words.push(view.getUint16(offset + words.length * 2, true));
  return words;
}

export function decodeReply(message: Uint8Array): CipReply {
  return decodeReplyRange(createDataView(message), 0, message.length);
}

/** A reply without data, for a request that the device answered with a status only. */
export function createStatusReply(request: Bytes, status: number): CipReply {
  return decodeReply(Uint8Array.of((request[0] ?? 0) | REPLY_FLAG, 0, status, 0));
}

/** Throws if a successful reply belongs to another service. A router reports its failures under its own. */
export function checkReplyService(reply: CipReply, request: Bytes): CipReply {
  if (reply.status !== GeneralStatus.success || reply.service === ((request[0] ?? 0) | REPLY_FLAG))
    return reply;
  throw createMalformedReplyError(`unexpected service 0x${formatHex(reply.service, 2)}`);
}

export function getReplyData({ view, dataOffset, dataLength }: CipReply): Uint8Array {
  return getViewBytes(view, dataOffset, dataLength);
}

/** Returns the data of a successful reply, and throws the status of any other. */
export function requireReplyData(reply: CipReply): Uint8Array {
  if (reply.status !== GeneralStatus.success) throw createStatusError(reply);
  return getReplyData(reply);
}

export function encodeAttributeIds(attributeIds: readonly number[]): number[] {
  return [attributeIds.length, ...attributeIds].flatMap(encodeUint16);
}

/** Reads a Get_Attribute_List reply, whose values have no length field and so must be read in request order. */
export class AttributeListReader {
  private readonly reader: ByteReader;

  constructor(reply: CipReply) {
    this.reader = new ByteReader(requireReplyData(reply));
    this.reader.skipBytes(2);
  }

  /** Returns a reader positioned at the value of the next attribute. */
  seekAttribute(attributeId: number): ByteReader {
    if (this.reader.readUint16() === attributeId && this.reader.readUint16() === GeneralStatus.success)
      return this.reader;
    throw createMalformedReplyError(`attribute ${attributeId} is missing`);
  }
}
