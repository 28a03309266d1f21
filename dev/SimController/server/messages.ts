import { decodeUint16List, EMPTY_BUFFER, encodeUint16, isRangeError, sliceExactly } from './bytes';
import { decodeRequestPath, type RequestPath } from './requestPath';
import { GeneralStatus, StatusError } from './status';

export interface CipRequest {
  service: number;
  path: RequestPath;
  data: Buffer;
  context: MessageContext;
}

export interface CipReply {
  /** Success if omitted. */
  status?: number;
  extendedStatus?: number[];
  data?: Uint8Array;
}

export interface MessageContext {
  isConnected: boolean;
  /** The limit on `CipReply.data`. */
  maxReplyDataLength: number;
  onRequest?: (request: CipRequest) => CipReply | void;
}

/** May throw a StatusError. A RangeError means that the request data ended early. */
export type RequestHandler = (request: CipRequest) => CipReply;

export const REPLY_HEADER_LENGTH = 4;
const REPLY_FLAG = 0x80;
const MULTIPLE_SERVICE_PACKET = 0x0a;
export const MESSAGE_ROUTER_CLASS = 0x02;

function createReply(message: Buffer, handleRequest: RequestHandler, context: MessageContext): CipReply {
  try {
    const pathBytes = sliceExactly(message, 2, message.readUInt8(1) * 2);
    const request: CipRequest = {
      service: message.readUInt8(0),
      path: decodeRequestPath(pathBytes),
      data: message.subarray(2 + pathBytes.length),
      context,
    };
    const reply = context.onRequest?.(request) ?? handleRequest(request);
    const isTooLarge = (reply.data?.length ?? 0) > context.maxReplyDataLength;
    return isTooLarge ? { status: GeneralStatus.replyDataTooLarge } : reply;
  } catch (error) {
    if (error instanceof StatusError) return error;
    if (isRangeError(error)) return { status: GeneralStatus.notEnoughData };
    throw error;
  }
}

export function encodeReply(
  service: number,
  { status = GeneralStatus.success, extendedStatus = [], data = EMPTY_BUFFER }: CipReply,
): Buffer {
  const dataOffset = REPLY_HEADER_LENGTH + extendedStatus.length * 2;
  const reply = Buffer.allocUnsafe(dataOffset + data.length);
  reply.writeUInt16LE(service | REPLY_FLAG, 0);
  reply.writeUInt8(status, 2);
  reply.writeUInt8(extendedStatus.length, 3);
  extendedStatus.forEach((word, index) => reply.writeUInt16LE(word, REPLY_HEADER_LENGTH + index * 2));
  reply.set(data, dataOffset);
  return reply;
}

/** Decodes one CIP request, executes it and returns the encoded reply. */
export function executeMessage(
  message: Buffer,
  handleRequest: RequestHandler,
  context: MessageContext,
): Buffer {
  return encodeReply(message[0] ?? 0, createReply(message, handleRequest, context));
}

export function isMultipleServicePacket({ service, path }: CipRequest): boolean {
  return service === MULTIPLE_SERVICE_PACKET && path.classId === MESSAGE_ROUTER_CLASS;
}

/** Each item may use the reply space that the earlier items left, less the headers of the later ones. */
export function executeMultipleServicePacket(
  { data, context }: CipRequest,
  handleRequest: RequestHandler,
): CipReply {
  const requestOffsets = decodeUint16List(data);
  const replyOffsets: number[] = [];
  let replyLength = 2 + requestOffsets.length * 2;
  const replies = requestOffsets.map((offset, index) => {
    const reservedLength = replyLength + (requestOffsets.length - index) * REPLY_HEADER_LENGTH;
    const reply = executeMessage(data.subarray(offset, requestOffsets[index + 1]), handleRequest, {
      ...context,
      maxReplyDataLength: Math.max(0, context.maxReplyDataLength - reservedLength),
    });
    replyOffsets.push(replyLength);
    replyLength += reply.length;
    return reply;
  });
  const hasFailure = replies.some((reply) => reply[2] !== GeneralStatus.success);
  return {
    status: hasFailure ? GeneralStatus.embeddedServiceError : GeneralStatus.success,
    data: Buffer.concat([encodeUint16(replies.length, ...replyOffsets), ...replies]),
  };
}
