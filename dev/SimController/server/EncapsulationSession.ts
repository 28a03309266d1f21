import type { Socket } from 'node:net';

import { EMPTY_BUFFER, encodeUint16, encodeUint32, isRangeError, sliceExactly } from './bytes';
import type { Connection, ConnectionManager } from './ConnectionManager';
import { encodeIpAddress, getIdentityAttributes } from './standardObjects';
import { startTimer } from './startTimer';
import type { Device, ServerOptions } from './types';

const HEADER_LENGTH = 24;
const Command = {
  nop: 0x00,
  listServices: 0x04,
  listIdentity: 0x63,
  registerSession: 0x65,
  unregisterSession: 0x66,
  sendRRData: 0x6f,
  sendUnitData: 0x70,
} as const;
const HeaderStatus = {
  unsupportedCommand: 0x01,
  malformed: 0x03,
  invalidSession: 0x64,
  unsupportedVersion: 0x69,
} as const;
const ItemType = {
  nullAddress: 0x0000,
  identity: 0x000c,
  connectedAddress: 0x00a1,
  connectedData: 0x00b1,
  unconnectedData: 0x00b2,
  service: 0x0100,
} as const;
/** Version 1, CIP over TCP, and the 16-byte service name. */
const COMMUNICATIONS_SERVICE = Buffer.concat([encodeUint16(1, 0x20), Buffer.from('Communications')], 20);
const OPERATIONAL_STATE = 3;
/** Bit 31 is set, so a client that treats the handle as signed fails. */
const SESSION_HANDLE_BASE = 0xad6f0000;

interface FrameResult {
  status?: number;
  payload?: Buffer;
  connection?: Connection;
}

function encodeItems(...items: [type: number, data: Buffer][]): Buffer {
  const parts = items.flatMap(([type, data]) => [encodeUint16(type, data.length), data]);
  return Buffer.concat([encodeUint16(items.length), ...parts]);
}

/** The payload of SendRRData and SendUnitData: an interface handle, a timeout and the items. */
function encodeSendPayload(...items: Parameters<typeof encodeItems>): Buffer {
  return Buffer.concat([encodeUint16(0, 0, 0), encodeItems(...items)]);
}

function findItem(sendPayload: Buffer, itemType: number): Buffer {
  for (let index = 0, offset = 8; index < sendPayload.readUInt16LE(6); index += 1) {
    const data = sliceExactly(sendPayload, offset + 4, sendPayload.readUInt16LE(offset + 2));
    if (sendPayload.readUInt16LE(offset) === itemType) return data;
    offset += 4 + data.length;
  }
  throw new RangeError(`Payload has no item of type 0x${itemType.toString(16)}`);
}

/** The encapsulation protocol on one TCP socket. */
export class EncapsulationSession {
  private receivedBytes: Buffer = EMPTY_BUFFER;
  private sessionHandle?: number;

  constructor(
    private readonly socket: Socket,
    private readonly socketId: number,
    private readonly server: {
      device: Device;
      options: ServerOptions;
      connectionManager: ConnectionManager;
      isReplying: () => boolean;
    },
  ) {}

  receiveChunk(chunk: Buffer): void {
    let bytes = this.receivedBytes.length > 0 ? Buffer.concat([this.receivedBytes, chunk]) : chunk;
    while (bytes.length >= HEADER_LENGTH && bytes.length >= HEADER_LENGTH + bytes.readUInt16LE(2)) {
      const frame = bytes.subarray(0, HEADER_LENGTH + bytes.readUInt16LE(2));
      bytes = bytes.subarray(frame.length);
      const result = this.executeFrame(frame);
      if (result && this.server.isReplying()) this.sendReply(frame, result);
    }
    this.receivedBytes = bytes;
  }

  private sendReply(request: Buffer, { status = 0, payload = EMPTY_BUFFER, connection }: FrameResult): void {
    const { latencyMs, onFrame } = this.server.options;
    const command = request.readUInt16LE(0);
    const frame = Buffer.concat([request.subarray(0, HEADER_LENGTH), payload]);
    frame.writeUInt16LE(payload.length, 2);
    frame.writeUInt32LE(status, 8);
    if (command === Command.registerSession) frame.writeUInt32LE(this.sessionHandle ?? 0, 4);
    // Controllers zero the sender context of a connected reply.
    if (connection) frame.fill(0, 12, 20);

    const { reply = frame, delayMs = 0 } =
      onFrame?.({ socketId: this.socketId, command, request, reply: frame }) ?? {};
    const writeReply = () => {
      if (connection) connection.pendingReplyCount -= 1;
      if (reply && this.socket.writable) this.socket.write(reply);
    };
    if (connection) connection.pendingReplyCount += 1;
    if (latencyMs + delayMs > 0) startTimer(writeReply, latencyMs + delayMs);
    else writeReply();
  }

  /** Returns undefined if the frame has no reply. */
  private executeFrame(frame: Buffer): FrameResult | undefined {
    const command = frame.readUInt16LE(0);
    const payload = frame.subarray(HEADER_LENGTH);
    try {
      switch (command) {
        case Command.nop:
          return undefined;
        case Command.listServices:
          return { payload: encodeItems([ItemType.service, COMMUNICATIONS_SERVICE]) };
        case Command.listIdentity:
          return { payload: encodeItems([ItemType.identity, this.encodeIdentityItem()]) };
        case Command.registerSession:
          if (payload.readUInt32LE(0) !== 1) return { status: HeaderStatus.unsupportedVersion };
          if (this.sessionHandle) return { status: HeaderStatus.unsupportedCommand };
          this.sessionHandle = SESSION_HANDLE_BASE + this.socketId;
          return { payload };
        case Command.unregisterSession:
          this.socket.destroySoon();
          return undefined;
        case Command.sendRRData:
        case Command.sendUnitData:
          if (frame.readUInt32LE(4) !== this.sessionHandle) return { status: HeaderStatus.invalidSession };
          return command === Command.sendRRData
            ? this.executeUnconnected(payload)
            : this.executeConnected(payload);
        default:
          return { status: HeaderStatus.unsupportedCommand };
      }
    } catch (error) {
      if (isRangeError(error)) return { status: HeaderStatus.malformed };
      throw error;
    }
  }

  private executeUnconnected(payload: Buffer): FrameResult {
    const message = findItem(payload, ItemType.unconnectedData);
    const reply = this.server.connectionManager.executeUnconnected(message, this.socket);
    return {
      payload: encodeSendPayload([ItemType.nullAddress, EMPTY_BUFFER], [ItemType.unconnectedData, reply]),
    };
  }

  private executeConnected(payload: Buffer): FrameResult | undefined {
    const { connectionManager, options } = this.server;
    const connectionId = findItem(payload, ItemType.connectedAddress).readUInt32LE(0);
    const connection = connectionManager.findConnection(connectionId, this.socket);
    if (!connection || (options.dropsOverlappingRequests && connection.pendingReplyCount > 0))
      return undefined;
    const data = findItem(payload, ItemType.connectedData);
    const sequenceCount = data.readUInt16LE(0);
    const reply = connectionManager.executeConnected(connection, sequenceCount, data.subarray(2));
    return {
      connection,
      payload: encodeSendPayload(
        [ItemType.connectedAddress, encodeUint32(connection.replyConnectionId)],
        [ItemType.connectedData, Buffer.concat([encodeUint16(sequenceCount), reply])],
      ),
    };
  }

  private encodeIdentityItem(): Buffer {
    const socketAddress = Buffer.alloc(16);
    socketAddress.writeUInt16BE(2, 0);
    socketAddress.writeUInt16BE(this.socket.localPort ?? 0, 2);
    socketAddress.set(encodeIpAddress(this.socket.localAddress), 4);
    const attributes = Object.values(getIdentityAttributes(this.server.device.getPortIdentity()));
    return Buffer.concat([encodeUint16(1), socketAddress, ...attributes, Buffer.of(OPERATIONAL_STATE)]);
  }
}
