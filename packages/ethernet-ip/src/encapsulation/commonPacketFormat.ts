import { ByteReader, concatenateBytes, encodeUint16, encodeUint32, type Bytes } from '../bytes';
import { createMalformedReplyError } from '../errors';

const ItemType = {
  nullAddress: 0x0000,
  identity: 0x000c,
  connectedAddress: 0x00a1,
  connectedData: 0x00b1,
  unconnectedData: 0x00b2,
} as const;

/** The interface handle and the timeout. Both are zero for CIP. */
const SEND_DATA_PREFIX = [0, 0, 0, 0, 0, 0];
/** The protocol version and the socket address that precede the Identity attributes. */
const IDENTITY_PREFIX_SIZE = 18;

function encodeItem(type: number, ...parts: Bytes[]): Bytes[] {
  return [
    encodeUint16(type),
    encodeUint16(parts.reduce((length, part) => length + part.length, 0)),
    ...parts,
  ];
}

function encodeSendData(addressItem: Bytes[], dataItem: Bytes[]): Uint8Array {
  return concatenateBytes([SEND_DATA_PREFIX, encodeUint16(2), ...addressItem, ...dataItem]);
}

function findItem(payload: Uint8Array, startOffset: number, itemName: keyof typeof ItemType): ByteReader {
  const reader = new ByteReader(payload);
  reader.skipBytes(startOffset);
  for (let itemCount = reader.readUint16(); itemCount > 0; itemCount -= 1) {
    const type = reader.readUint16();
    const data = reader.readBytes(reader.readUint16());
    if (type === ItemType[itemName]) return new ByteReader(data);
  }
  throw createMalformedReplyError(`the ${itemName} item is missing`);
}

export function encodeUnconnectedPayload(message: Bytes): Uint8Array {
  return encodeSendData(encodeItem(ItemType.nullAddress), encodeItem(ItemType.unconnectedData, message));
}

export function decodeUnconnectedPayload(payload: Uint8Array): Uint8Array {
  return findItem(payload, SEND_DATA_PREFIX.length, 'unconnectedData').readBytes();
}

export function encodeConnectedPayload(
  connectionId: number,
  sequenceCount: number,
  message: Bytes,
): Uint8Array {
  return encodeSendData(
    encodeItem(ItemType.connectedAddress, encodeUint32(connectionId)),
    encodeItem(ItemType.connectedData, encodeUint16(sequenceCount), message),
  );
}

export function decodeConnectedPayload(payload: Uint8Array): { sequenceCount: number; message: Uint8Array } {
  const reader = findItem(payload, SEND_DATA_PREFIX.length, 'connectedData');
  return { sequenceCount: reader.readUint16(), message: reader.readBytes() };
}

/** Returns the Identity object's attributes in a ListIdentity reply. */
export function decodeListIdentityPayload(payload: Uint8Array): Uint8Array {
  const reader = findItem(payload, 0, 'identity');
  reader.skipBytes(IDENTITY_PREFIX_SIZE);
  return reader.readBytes();
}
