import { createDataView, type Bytes } from '../bytes';
import { createMalformedReplyError } from '../errors';
import { decodeReplyRange, encodeRequest, REPLY_HEADER_SIZE, Service, type CipReply } from './message';
import { encodeObjectPath } from './segments';

export const MESSAGE_ROUTER_PATH = encodeObjectPath(0x02, 1);
const REQUEST_HEADER = encodeRequest(Service.multipleServicePacket, MESSAGE_ROUTER_PATH);

/** The item count and each item's offset take two bytes. Offsets are counted from the item count. */
export const OFFSET_FIELD_SIZE = 2;
export const EMPTY_PACKET_REQUEST_SIZE = REQUEST_HEADER.length + OFFSET_FIELD_SIZE;
export const EMPTY_PACKET_REPLY_SIZE = REPLY_HEADER_SIZE + OFFSET_FIELD_SIZE;

export function encodeMultipleServiceRequest(requests: readonly Bytes[]): Uint8Array {
  const packet = new Uint8Array(
    requests.reduce((size, request) => size + OFFSET_FIELD_SIZE + request.length, EMPTY_PACKET_REQUEST_SIZE),
  );
  packet.set(REQUEST_HEADER);
  const data = packet.subarray(REQUEST_HEADER.length);
  const view = createDataView(data);
  view.setUint16(0, requests.length, true);
  let offset = OFFSET_FIELD_SIZE * (requests.length + 1);
  requests.forEach((request, index) => {
    view.setUint16(OFFSET_FIELD_SIZE * (index + 1), offset, true);
    data.set(request, offset);
    offset += request.length;
  });
  return packet;
}

export function decodeMultipleServiceReply(
  { view, dataOffset, dataLength }: CipReply,
  itemCount: number,
): CipReply[] {
  let start = OFFSET_FIELD_SIZE * (itemCount + 1);
  if (dataLength < start || view.getUint16(dataOffset, true) !== itemCount)
    throw createMalformedReplyError(`expected a batch of ${itemCount} replies`);
  if (view.getUint16(dataOffset + OFFSET_FIELD_SIZE, true) !== start)
    throw createMalformedReplyError('the first reply of a batch does not follow the offsets');
  const replies: CipReply[] = [];
  for (let index = 1; index <= itemCount; index += 1) {
    const end =
      index === itemCount ? dataLength : view.getUint16(dataOffset + OFFSET_FIELD_SIZE * (index + 1), true);
    if (end > dataLength) throw createMalformedReplyError(`offset ${end} is beyond ${dataLength} bytes`);
    replies.push(decodeReplyRange(view, dataOffset + start, dataOffset + end));
    start = end;
  }
  return replies;
}
