import { formatHex, type Bytes } from '../bytes';
import { encodeRoutedRequest } from '../cip/connectionManager';
import { checkReplyService, createStatusReply, decodeReply, type CipReply } from '../cip/message';
import { GeneralStatus } from '../cip/status';
import {
  decodeConnectedPayload,
  decodeListIdentityPayload,
  decodeUnconnectedPayload,
  encodeConnectedPayload,
  encodeUnconnectedPayload,
} from '../encapsulation/commonPacketFormat';
import {
  Command,
  EncapsulationStatus,
  encodeFrame,
  FrameAssembler,
  startsWithCommand,
  type Frame,
} from '../encapsulation/frame';
import { TransportError } from '../errors';
import { decodeIdentityAttributes, type IdentityAttributes } from '../objects/identity';
import type { SocketFactory, TcpSocket } from '../socket';
import type { Endpoint } from '../types';

/** Protocol version 1, no options. */
const REGISTER_SESSION_PAYLOAD = [1, 0, 0, 0];

interface PendingOperation {
  handleFrame?(frame: Frame): void;
  handleConnect?(): void;
  reject(error: unknown): void;
}

function createEncapsulationError({ status }: Frame): TransportError {
  return new TransportError('protocol', `The device rejected the session (status 0x${formatHex(status, 2)})`);
}

/** Represents a rejected frame as a refused request, unless the session itself is invalid. */
function decodeRejection(frame: Frame, request: Bytes): CipReply {
  if (frame.status === EncapsulationStatus.invalidSession) throw createEncapsulationError(frame);
  const status =
    frame.status === EncapsulationStatus.insufficientMemory
      ? GeneralStatus.resourceUnavailable
      : GeneralStatus.serviceNotSupported;
  return { ...createStatusReply(request, status), isFrameRejected: true };
}

/**
 * One socket and its encapsulation session. The caller runs one operation at a time. A timeout leaves the session
 * usable, and the late reply is discarded.
 */
export class Session {
  /** Called when the device closes the socket, before the pending operation rejects. */
  onSocketClose?: (error: TransportError) => void;
  private socket?: TcpSocket;
  private pendingOperation?: PendingOperation;
  private closeError?: TransportError;
  private sessionHandle = 0;
  private requestCount = 0;
  private sequenceCount = 0;

  constructor(
    private readonly sockets: SocketFactory,
    readonly endpoint: Endpoint,
  ) {}

  openSocket(): Promise<void> {
    const { host, port, timeoutMs } = this.endpoint;
    const assembler = new FrameAssembler();
    let isConnected = false;
    let isEthernetIp = false;
    return this.runOperation(`No answer from ${host}:${port}`, timeoutMs, (operation, resolve) => {
      operation.handleConnect = resolve;
      this.socket = this.sockets.openSocket(
        { host, port, connectTimeoutMs: timeoutMs },
        {
          onConnect: () => {
            isConnected = true;
            this.pendingOperation?.handleConnect?.();
          },
          onData: (chunk) => {
            isEthernetIp ||= startsWithCommand(chunk);
            if (!isEthernetIp) {
              this.closeError ??= new TransportError(
                'protocol',
                `${host}:${port} does not speak EtherNet/IP`,
              );
              return this.close();
            }
            for (const frame of assembler.appendChunk(chunk)) this.pendingOperation?.handleFrame?.(frame);
          },
          onClose: (cause) => {
            const summary = isConnected
              ? 'The device closed the connection'
              : `Could not connect to ${host}:${port}`;
            const error = new TransportError(
              'refused',
              cause?.message ? `${summary} (${cause.message})` : summary,
            );
            this.closeError ??= error;
            this.onSocketClose?.(error);
            this.pendingOperation?.reject(error);
          },
        },
      );
    });
  }

  async listIdentity(): Promise<IdentityAttributes> {
    const frame = await this.sendCommand(Command.listIdentity, []);
    return decodeIdentityAttributes(decodeListIdentityPayload(frame.payload));
  }

  async registerSession(): Promise<void> {
    const frame = await this.sendCommand(Command.registerSession, REGISTER_SESSION_PAYLOAD);
    this.sessionHandle = frame.sessionHandle;
  }

  sendUnconnected(request: Bytes, route: Bytes = [], timeoutMs = this.endpoint.timeoutMs): Promise<CipReply> {
    const payload = encodeUnconnectedPayload(encodeRoutedRequest(request, route, timeoutMs));
    return this.exchangeFrames(Command.sendRRData, payload, timeoutMs, (frame) => {
      if (frame.status !== EncapsulationStatus.success) return decodeRejection(frame, request);
      return checkReplyService(decodeReply(decodeUnconnectedPayload(frame.payload)), request);
    });
  }

  /** The reply's connection ID is ignored: the session has one connection, and some devices return the wrong ID. */
  sendConnected(connectionId: number, request: Bytes): Promise<CipReply> {
    const expectedCount = (this.sequenceCount = (this.sequenceCount + 1) & 0xffff);
    const payload = encodeConnectedPayload(connectionId, expectedCount, request);
    return this.exchangeFrames(Command.sendUnitData, payload, this.endpoint.timeoutMs, (frame) => {
      if (frame.status !== EncapsulationStatus.success) return decodeRejection(frame, request);
      const { sequenceCount, message } = decodeConnectedPayload(frame.payload);
      return sequenceCount === expectedCount ? checkReplyService(decodeReply(message), request) : undefined;
    });
  }

  /** Rejects the pending operation, whose reply will be discarded. */
  cancelOperation(): void {
    this.pendingOperation?.reject(this.closeError ?? createClosedError());
  }

  close(): void {
    if (!this.closeError && this.sessionHandle !== 0) this.writeFrame(Command.unregisterSession, []);
    this.closeError ??= createClosedError();
    this.socket?.close();
    this.cancelOperation();
  }

  private sendCommand(command: number, payload: Bytes): Promise<Frame> {
    return this.exchangeFrames(command, payload, this.endpoint.timeoutMs, (frame) => {
      if (frame.status !== EncapsulationStatus.success) throw createEncapsulationError(frame);
      return frame;
    });
  }

  /** Returns the sender context. */
  private writeFrame(command: number, payload: Bytes): number {
    this.requestCount += 1;
    const header = { command, sessionHandle: this.sessionHandle, senderContext: this.requestCount };
    this.socket?.write(encodeFrame(header, payload));
    return this.requestCount;
  }

  /** `decodeFrame` returns undefined for a frame that answers an earlier request. */
  private exchangeFrames<Reply>(
    command: number,
    payload: Bytes,
    timeoutMs: number,
    decodeFrame: (frame: Frame) => Reply | undefined,
  ): Promise<Reply> {
    return this.runOperation<Reply>('No reply', timeoutMs, (operation, resolve) => {
      const senderContext = this.writeFrame(command, payload);
      operation.handleFrame = (frame) => {
        // A connected reply need not echo the context, and is matched by its sequence count instead.
        const hasSequenceCount =
          command === Command.sendUnitData && frame.status === EncapsulationStatus.success;
        const hasOtherContext = frame.senderContext !== 0 && frame.senderContext !== senderContext;
        if (frame.command !== command || (hasOtherContext && !hasSequenceCount)) return;
        try {
          const reply = decodeFrame(frame);
          if (reply !== undefined) resolve(reply);
        } catch (error) {
          operation.reject(error);
        }
      };
    });
  }

  private async runOperation<Result = void>(
    timeoutSummary: string,
    timeoutMs: number,
    start: (operation: PendingOperation, resolve: (result: Result) => void) => void,
  ): Promise<Result> {
    if (this.closeError) throw this.closeError;
    let timer: ReturnType<typeof setTimeout> | undefined;
    let operation: PendingOperation | undefined;
    try {
      return await new Promise<Result>((resolve, reject) => {
        const deadlineMs = Date.now() + timeoutMs;
        const rejectWithTimeout = () =>
          reject(new TransportError('timeout', `${timeoutSummary} within ${timeoutMs} ms`));
        timer = setTimeout(rejectWithTimeout, timeoutMs);
        operation = this.pendingOperation = { reject };
        // Timers stop while the app is suspended, and an overdue reply must not release a write that waits for it.
        start(operation, (result) => (Date.now() > deadlineMs ? rejectWithTimeout() : resolve(result)));
      });
    } finally {
      clearTimeout(timer);
      if (this.pendingOperation === operation) this.pendingOperation = undefined;
    }
  }
}

export function createClosedError(): TransportError {
  return new TransportError('refused', 'Not connected');
}
