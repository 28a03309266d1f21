import type { Socket } from 'node:net';
import { clearTimeout } from 'node:timers';

import { alignOffset, encodeUint16, encodeUint32, sliceExactly } from './bytes';
import {
  encodeReply,
  executeMessage,
  MESSAGE_ROUTER_CLASS,
  REPLY_HEADER_LENGTH,
  type CipReply,
  type CipRequest,
  type RequestHandler,
} from './messages';
import { decodeRequestPath } from './requestPath';
import { startTimer } from './startTimer';
import { GeneralStatus, StatusError } from './status';
import type { Device, ServerOptions } from './types';

export const ConnectionStatus = {
  duplicateForwardOpen: 0x0100,
  connectionNotFound: 0x0107,
  invalidConnectionSize: 0x0109,
  outOfConnections: 0x0113,
  portNotAvailable: 0x0311,
  linkAddressNotValid: 0x0312,
} as const;

export interface Connection {
  id: number;
  replyConnectionId: number;
  triad: Buffer;
  socket: Socket;
  /** Both lengths exclude the sequence count. */
  maxRequestLength: number;
  maxReplyLength: number;
  handleRequest: RequestHandler;
  idleTimer: NodeJS.Timeout;
  pendingReplyCount: number;
  lastExchange?: { sequenceCount: number; reply: Buffer };
}

const CONNECTION_MANAGER_CLASS = 0x06;
const FORWARD_CLOSE = 0x4e;
const FORWARD_OPEN = 0x54;
const LARGE_FORWARD_OPEN = 0x5b;
const UNCONNECTED_SEND_HEADER = Buffer.from('520220062401', 'hex');
const MAX_UNCONNECTED_LENGTH = 504;
const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;
const SEQUENCE_COUNT_LENGTH = 2;

function decodeForwardOpen({ service, data }: CipRequest) {
  const parameterLength = service === LARGE_FORWARD_OPEN ? 4 : 2;
  const sizeMask = service === LARGE_FORWARD_OPEN ? 0xffff : 0x01ff;
  const pathOffset = 32 + parameterLength * 2;
  return {
    replyConnectionId: data.readUInt32LE(6),
    triad: Buffer.from(sliceExactly(data, 10, 8)),
    timeoutMultiplier: 4 * 2 ** data.readUInt8(18),
    requestIntervalUs: data.readUInt32LE(22),
    requestSize: data.readUInt16LE(26) & sizeMask,
    replyIntervalUs: data.readUInt32LE(26 + parameterLength),
    replySize: data.readUInt16LE(30 + parameterLength) & sizeMask,
    path: decodeRequestPath(sliceExactly(data, pathOffset, data.readUInt8(pathOffset - 1) * 2)),
  };
}

/** Routes unconnected messages, and owns the CIP connections of all sockets. */
export class ConnectionManager {
  /** A connection whose socket closed keeps its triad reserved until its idle timeout. */
  private readonly connectionsById = new Map<number, Connection>();
  private lastConnectionId = 0xff914000;

  constructor(
    private readonly device: Device,
    private readonly options: ServerOptions,
  ) {}

  listOpenConnections(): Connection[] {
    return [...this.connectionsById.values()].filter(({ socket }) => !socket.destroyed);
  }

  findConnection(id: number, socket: Socket): Connection | undefined {
    const connection = this.connectionsById.get(id);
    return connection?.socket === socket ? connection : undefined;
  }

  removeAllConnections(): void {
    this.connectionsById.forEach((connection) => this.removeConnection(connection));
  }

  /** A repeated sequence count returns the previous reply without executing the message. */
  executeConnected(connection: Connection, sequenceCount: number, message: Buffer): Buffer {
    connection.idleTimer.refresh();
    if (connection.lastExchange?.sequenceCount !== sequenceCount) {
      const reply = this.deliverMessage(message, connection.handleRequest, connection);
      connection.lastExchange = { sequenceCount, reply };
    }
    return connection.lastExchange.reply;
  }

  executeUnconnected(message: Buffer, socket: Socket): Buffer {
    if (!UNCONNECTED_SEND_HEADER.equals(message.subarray(0, UNCONNECTED_SEND_HEADER.length)))
      return this.deliverMessage(message, (request) => this.handleUnroutedRequest(request, socket));
    const embeddedMessage = sliceExactly(message, 10, message.readUInt16LE(8));
    const routeOffset = 10 + alignOffset(embeddedMessage.length, 2);
    const routeBytes = sliceExactly(message, routeOffset + 2, message.readUInt8(routeOffset) * 2);
    try {
      return this.deliverMessage(
        embeddedMessage,
        this.device.resolveRoute(decodeRequestPath(routeBytes).route),
      );
    } catch (error) {
      if (!(error instanceof StatusError)) throw error;
      return encodeReply(message.readUInt8(0), { ...error, data: encodeUint16(routeBytes.length / 2) });
    }
  }

  private deliverMessage(message: Buffer, handleRequest: RequestHandler, connection?: Connection): Buffer {
    if (message.length > (connection?.maxRequestLength ?? MAX_UNCONNECTED_LENGTH))
      return encodeReply(message.readUInt8(0), { status: GeneralStatus.requestPacketTooLarge });
    return executeMessage(message, handleRequest, {
      isConnected: connection !== undefined,
      maxReplyDataLength: (connection?.maxReplyLength ?? MAX_UNCONNECTED_LENGTH) - REPLY_HEADER_LENGTH,
      onRequest: this.options.onRequest,
    });
  }

  private handleUnroutedRequest(request: CipRequest, socket: Socket): CipReply {
    const { service, path } = request;
    if (path.classId !== CONNECTION_MANAGER_CLASS) return this.device.resolveRoute([])(request);
    if (service === FORWARD_CLOSE) return this.closeConnection(sliceExactly(request.data, 2, 8));
    if (
      service !== FORWARD_OPEN &&
      !(service === LARGE_FORWARD_OPEN && this.options.supportsLargeForwardOpen)
    )
      return { status: GeneralStatus.serviceNotSupported };
    const parameters = decodeForwardOpen(request);
    try {
      return this.openConnection(parameters, socket);
    } catch (error) {
      if (!(error instanceof StatusError)) throw error;
      return { ...error, data: Buffer.concat([parameters.triad, encodeUint16(0)]) };
    }
  }

  private openConnection(parameters: ReturnType<typeof decodeForwardOpen>, socket: Socket): CipReply {
    const { triad, path, requestSize, replySize, replyConnectionId, requestIntervalUs } = parameters;
    const { maxConnectionSize, maxConnectionCount, idleTimeoutMs } = this.options;
    const { connectionFailure } = GeneralStatus;
    if (this.findByTriad(triad))
      throw new StatusError(connectionFailure, ConnectionStatus.duplicateForwardOpen);
    if (Math.max(requestSize, replySize) > maxConnectionSize)
      throw new StatusError(connectionFailure, ConnectionStatus.invalidConnectionSize, maxConnectionSize);
    if (this.listOpenConnections().length >= maxConnectionCount)
      throw new StatusError(connectionFailure, ConnectionStatus.outOfConnections);
    if (path.classId !== MESSAGE_ROUTER_CLASS)
      throw new StatusError(connectionFailure, ConnectionStatus.portNotAvailable);

    const handleRequest = this.device.resolveRoute(path.route);
    const timeoutMs = idleTimeoutMs ?? (requestIntervalUs / 1000) * parameters.timeoutMultiplier;
    const connection: Connection = {
      id: ++this.lastConnectionId,
      replyConnectionId,
      triad,
      socket,
      maxRequestLength: requestSize - SEQUENCE_COUNT_LENGTH,
      maxReplyLength: replySize - SEQUENCE_COUNT_LENGTH,
      handleRequest,
      idleTimer: startTimer(() => this.expireConnection(connection), Math.min(timeoutMs, MAX_TIMER_DELAY_MS)),
      pendingReplyCount: 0,
    };
    this.connectionsById.set(connection.id, connection);
    return {
      data: Buffer.concat([
        encodeUint32(connection.id, replyConnectionId),
        triad,
        encodeUint32(requestIntervalUs, parameters.replyIntervalUs),
        encodeUint16(0),
      ]),
    };
  }

  private closeConnection(triad: Buffer): CipReply {
    const connection = this.findByTriad(triad);
    if (!connection)
      throw new StatusError(GeneralStatus.connectionFailure, ConnectionStatus.connectionNotFound);
    this.removeConnection(connection);
    return { data: Buffer.concat([triad, encodeUint16(0)]) };
  }

  /** The socket closes when its last connection times out. */
  private expireConnection(connection: Connection): void {
    this.removeConnection(connection);
    if (!this.listOpenConnections().some(({ socket }) => socket === connection.socket))
      connection.socket.destroy();
  }

  private removeConnection({ id, idleTimer }: Connection): void {
    clearTimeout(idleTimer);
    this.connectionsById.delete(id);
  }

  private findByTriad(triad: Buffer): Connection | undefined {
    return [...this.connectionsById.values()].find((connection) => connection.triad.equals(triad));
  }
}
