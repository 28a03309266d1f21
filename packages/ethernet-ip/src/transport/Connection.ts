import type { Bytes } from '../bytes';
import {
  decodeForwardOpenReply,
  encodeForwardClose,
  encodeForwardOpen,
  MAX_STANDARD_CONNECTION_SIZE,
  type ConnectionIdentifiers,
} from '../cip/connectionManager';
import type { CipReply } from '../cip/message';
import { createStatusError, GeneralStatus, isResourceShortage } from '../cip/status';
import { EthernetIpError, TransportError } from '../errors';
import type { IdentityAttributes } from '../objects/identity';
import type { SocketFactory } from '../socket';
import type { Endpoint } from '../types';
import { createClosedError, Session } from './Session';

const DUPLICATE_CONNECTION = 0x0100;
const INVALID_CONNECTION_SIZE = 0x0109;
const LINK_OFFLINE = 0x0800;
const OUT_OF_CONNECTIONS: readonly (number | undefined)[] = [0x0113, 0x011a];

const MAX_FORWARD_OPEN_COUNT = 8;
const MIN_CONNECTION_SIZE = 100;
/** The device also frees a connection once it is idle, so its confirmation is not worth a long wait. */
const FORWARD_CLOSE_TIMEOUT_MS = 500;

/** Returns the connection sizes to try after the device refused the first of `sizes`. */
function selectRetrySizes(reply: CipReply, sizes: readonly number[]): readonly number[] {
  const [refusedSize = 0, ...smallerSizes] = sizes;
  const [extendedCode, offeredSize = 0] =
    reply.status === GeneralStatus.connectionFailure ? reply.extendedStatus : [];
  if (extendedCode === DUPLICATE_CONNECTION) return sizes;
  if (extendedCode === INVALID_CONNECTION_SIZE) {
    if (offeredSize < MIN_CONNECTION_SIZE || offeredSize >= refusedSize) return smallerSizes;
    return [offeredSize, ...smallerSizes.filter((size) => size < offeredSize)];
  }
  const isUnreachable = extendedCode === LINK_OFFLINE || createStatusError(reply).details.cause === 'route';
  if (isUnreachable || refusedSize <= MAX_STANDARD_CONNECTION_SIZE) return [];
  return smallerSizes.filter((size) => size <= MAX_STANDARD_CONNECTION_SIZE);
}

function createForwardOpenError(reply: CipReply): EthernetIpError {
  const error = createStatusError(reply);
  const isBusy = OUT_OF_CONNECTIONS.includes(reply.extendedStatus[0]) || isResourceShortage(reply);
  // The only path in a Forward Open is its route.
  const details = { ...error.details, cause: error.details.cause && ('route' as const) };
  return new EthernetIpError(isBusy ? 'refused' : 'protocol', error.message, details);
}

function generateIdentifier(bitCount: number): number {
  return 1 + Math.floor(Math.random() * (2 ** bitCount - 1));
}

/** One socket with one session and at most one CIP connection. */
export class Connection {
  /** Includes the two-byte sequence count. Zero until the Forward Open has succeeded. */
  size = 0;
  session: Session;
  private connectionId = 0;
  private forwardCloseRequest?: Bytes;
  private closeCompletion?: Promise<void>;

  constructor(
    private readonly sockets: SocketFactory,
    private readonly endpoint: Endpoint,
  ) {
    this.session = new Session(sockets, endpoint);
  }

  /**
   * Replaces the socket and the session. A device may close the socket after it rejected a frame, and a request
   * sent in the meantime would be lost.
   */
  async replaceSession(expectedDevice: IdentityAttributes): Promise<void> {
    await this.closeSession();
    if (this.closeCompletion) throw createClosedError();
    this.session = new Session(this.sockets, this.endpoint);
    await this.session.openSocket();
    if ((await this.session.listIdentity()).serialNumber !== expectedDevice.serialNumber)
      throw new TransportError('refused', 'Another device now answers at this address');
    await this.session.registerSession();
  }

  /** Opens the largest of `connectionSizes`, which are in descending order, that the device accepts. */
  async sendForwardOpen(
    route: Bytes,
    connectionSizes: readonly number[],
    device: IdentityAttributes,
  ): Promise<void> {
    let sizes = connectionSizes;
    for (let attemptCount = 1; ; attemptCount += 1) {
      const [size = 0] = sizes;
      // The device may still hold the connection of a dropped socket, so no attempt reuses a triad.
      const identifiers: ConnectionIdentifiers = {
        connectionSerial: generateIdentifier(16),
        originatorSerial: generateIdentifier(32),
        targetToOriginatorId: generateIdentifier(32),
      };
      const reply = await this.session.sendUnconnected(
        encodeForwardOpen(identifiers, route, size, this.endpoint.timeoutMs),
      );
      if (reply.status === GeneralStatus.success) {
        this.forwardCloseRequest = encodeForwardClose(identifiers, route, this.endpoint.timeoutMs);
        this.connectionId = decodeForwardOpenReply(reply);
        this.size = size;
        return;
      }
      if (reply.isFrameRejected) await this.replaceSession(device);
      sizes = selectRetrySizes(reply, sizes);
      if (sizes.length === 0 || attemptCount === MAX_FORWARD_OPEN_COUNT) throw createForwardOpenError(reply);
    }
  }

  sendRequest(request: Bytes): Promise<CipReply> {
    return this.session.sendConnected(this.connectionId, request);
  }

  /** Idempotent. Rejects the pending request, and never rejects itself. */
  close(): Promise<void> {
    return (this.closeCompletion ??= this.closeSession());
  }

  private async closeSession(): Promise<void> {
    const { session, forwardCloseRequest } = this;
    this.forwardCloseRequest = undefined;
    session.onSocketClose = undefined;
    session.cancelOperation();
    if (forwardCloseRequest) {
      const timeoutMs = Math.min(FORWARD_CLOSE_TIMEOUT_MS, this.endpoint.timeoutMs);
      await session.sendUnconnected(forwardCloseRequest, [], timeoutMs).catch(() => undefined);
    }
    session.close();
  }
}
