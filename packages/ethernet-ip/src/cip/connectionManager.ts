import { ByteReader, encodeUint16, encodeUint32, type Bytes } from '../bytes';
import { encodeRequest, requireReplyData, type CipReply } from './message';
import { MESSAGE_ROUTER_PATH } from './multipleService';
import { encodeObjectPath } from './segments';

const CONNECTION_MANAGER_PATH = encodeObjectPath(0x06, 1);
const FORWARD_CLOSE = 0x4e;
const UNCONNECTED_SEND = 0x52;
const FORWARD_OPEN = 0x54;
const LARGE_FORWARD_OPEN = 0x5b;

/** A larger connection requires Large Forward Open. */
export const MAX_STANDARD_CONNECTION_SIZE = 511;
/** Point-to-point, low priority, variable size. */
const CONNECTION_PARAMETERS = 0x4200;
/** Server, application-triggered, transport class 3. */
const TRANSPORT_CLASS_AND_TRIGGER = 0xa3;
/** The device closes an idle connection after interval × 4 × 2^multiplier, which is 32 s. */
const REQUESTED_PACKET_INTERVAL_US = 1_000_000;
const TIMEOUT_MULTIPLIER = 3;
/** Only the triad as a whole must be unique. This value is outside the range that ODVA has assigned. */
export const ORIGINATOR_VENDOR_ID = 0xfe22;

export interface ConnectionIdentifiers {
  connectionSerial: number;
  originatorSerial: number;
  targetToOriginatorId: number;
}

/** The router gives up before the client does, so that an empty slot yields a status instead of a timeout. */
function encodeRoutingTimeout(clientTimeoutMs: number): number[] {
  const timeoutMs = clientTimeoutMs * 0.75;
  const tick = Math.min(15, Math.max(0, Math.ceil(Math.log2(timeoutMs / 255))));
  return [tick, Math.min(255, Math.ceil(timeoutMs / 2 ** tick))];
}

function encodeTriad({ connectionSerial, originatorSerial }: ConnectionIdentifiers): number[] {
  return [
    ...encodeUint16(connectionSerial),
    ...encodeUint16(ORIGINATOR_VENDOR_ID),
    ...encodeUint32(originatorSerial),
  ];
}

export function encodeForwardOpen(
  identifiers: ConnectionIdentifiers,
  route: Bytes,
  connectionSize: number,
  timeoutMs: number,
): number[] {
  const isLarge = connectionSize > MAX_STANDARD_CONNECTION_SIZE;
  const direction = [
    ...encodeUint32(REQUESTED_PACKET_INTERVAL_US),
    ...(isLarge
      ? encodeUint32((CONNECTION_PARAMETERS << 16) | connectionSize)
      : encodeUint16(CONNECTION_PARAMETERS | connectionSize)),
  ];
  const path = [...route, ...MESSAGE_ROUTER_PATH];
  return encodeRequest(isLarge ? LARGE_FORWARD_OPEN : FORWARD_OPEN, CONNECTION_MANAGER_PATH, [
    ...encodeRoutingTimeout(timeoutMs),
    ...encodeUint32(0),
    ...encodeUint32(identifiers.targetToOriginatorId),
    ...encodeTriad(identifiers),
    ...encodeUint32(TIMEOUT_MULTIPLIER),
    ...direction,
    ...direction,
    TRANSPORT_CLASS_AND_TRIGGER,
    path.length / 2,
    ...path,
  ]);
}

/** Returns the originator-to-target connection ID, which connected requests carry. */
export function decodeForwardOpenReply(reply: CipReply): number {
  return new ByteReader(requireReplyData(reply)).readUint32();
}

export function encodeForwardClose(
  identifiers: ConnectionIdentifiers,
  route: Bytes,
  timeoutMs: number,
): number[] {
  return encodeRequest(FORWARD_CLOSE, CONNECTION_MANAGER_PATH, [
    ...encodeRoutingTimeout(timeoutMs),
    ...encodeTriad(identifiers),
    ...encodePaddedPath([...route, ...MESSAGE_ROUTER_PATH]),
  ]);
}

/** Wraps `message` in an Unconnected Send, unless `route` is empty. */
export function encodeRoutedRequest(message: Bytes, route: Bytes, timeoutMs: number): Bytes {
  if (route.length === 0) return message;
  return encodeRequest(UNCONNECTED_SEND, CONNECTION_MANAGER_PATH, [
    ...encodeRoutingTimeout(timeoutMs),
    ...encodeUint16(message.length),
    ...message,
    ...(message.length % 2 === 1 ? [0] : []),
    ...encodePaddedPath(route),
  ]);
}

function encodePaddedPath(path: Bytes): number[] {
  return [path.length / 2, 0, ...path];
}
