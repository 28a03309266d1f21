import type { Bytes } from '../bytes';
import { MAX_STANDARD_CONNECTION_SIZE } from '../cip/connectionManager';
import type { CipReply } from '../cip/message';
import { isResourceShortage } from '../cip/status';
import { EthernetIpError, markUnsent, TransportError } from '../errors';
import { IDENTITY_REQUEST, type IdentityAttributes } from '../objects/identity';
import type { SocketFactory } from '../socket';
import type { Endpoint } from '../types';
import { Connection } from './Connection';
import { RejectionCache } from './RejectionCache';
import { RequestQueue, type Priority } from './RequestQueue';
import { createClosedError } from './Session';

/** HMIs share the controller's few connections. */
const MAX_CONNECTION_COUNT = 3;
const DEFAULT_CONNECTION_SIZES = [4002, 1900, 504, 500];
const SEQUENCE_COUNT_SIZE = 2;
const MAX_UNCONNECTED_MESSAGE_SIZE = 502;
/** A connection is idle for at most two intervals, and the device closes it after 32 s. */
const KEEP_ALIVE_INTERVAL_MS = 5000;

export interface TransportListener {
  onConnectionLost(error: EthernetIpError): void;
  /** Called for each reply to a request of priority `read` or `poll`. */
  onReadCompleted(roundTripMs: number): void;
}

interface TimedReply {
  reply: CipReply;
  /** Excludes the time in the queue. */
  roundTripMs: number;
}

interface QueuedRequest {
  message: Bytes;
  priority: Priority;
  /** Present for an unconnected request. */
  route?: Bytes;
  /** Present if no other channel may send the request. */
  channel?: Channel;
  resolve(result: TimedReply): void;
  reject(error: unknown): void;
}

interface Channel {
  connection: Connection;
  isBusy: boolean;
  hasRecentRequest: boolean;
}

/**
 * The sockets to one device and the queue that feeds them, with one request in flight on each. A refused request
 * resolves with its status. Only a timeout, a lost connection or a malformed reply rejects.
 */
export class Transport {
  private readonly queue = new RequestQueue<QueuedRequest>();
  private readonly primary: Channel;
  private readonly channels = new Set<Channel>();
  private readonly openedConnections: Connection[] = [];
  private readonly rejections = new RejectionCache();
  private device?: IdentityAttributes;
  /** Defined once a CIP connection is open. */
  private route?: Bytes;
  private canExpand = true;
  private keepAliveTimer?: ReturnType<typeof setInterval>;
  private closeError?: EthernetIpError;

  constructor(
    private readonly sockets: SocketFactory,
    readonly endpoint: Endpoint,
    private readonly listener: TransportListener,
  ) {
    this.primary = this.addChannel();
  }

  /** The largest CIP request or reply that `send` can carry. */
  get maxMessageSize(): number {
    return this.route ? this.primary.connection.size - SEQUENCE_COUNT_SIZE : MAX_UNCONNECTED_MESSAGE_SIZE;
  }

  get connectionCount(): number {
    return this.channels.size;
  }

  /** Opens the first socket. Resolves with the identity of the Ethernet module, which may not be the CPU. */
  async openSession(): Promise<IdentityAttributes> {
    const { session } = this.primary.connection;
    await session.openSocket();
    this.device = await session.listIdentity();
    await session.registerSession();
    this.releaseChannel(this.primary);
    return this.device;
  }

  /**
   * Opens the first CIP connection with the largest accepted of `connectionSizes`. No request may be pending.
   * After a refusal, it can be called again with another route.
   */
  async openConnection(
    route: Bytes,
    connectionSizes: readonly number[] = DEFAULT_CONNECTION_SIZES,
  ): Promise<void> {
    if (!this.device) throw createClosedError();
    try {
      await this.primary.connection.sendForwardOpen(route, connectionSizes, this.device);
    } finally {
      this.releaseChannel(this.primary);
    }
    if (this.closeError) throw this.closeError;
    this.route = route;
  }

  startKeepAlive(): void {
    if (this.closeError) throw this.closeError;
    this.keepAliveTimer = setInterval(() => {
      for (const channel of this.channels) this.keepChannelAlive(channel);
    }, KEEP_ALIVE_INTERVAL_MS);
  }

  /** Sends over a CIP connection, or unrouted if none was opened. A `write` is sent at most once. */
  async send(message: Bytes, priority: Priority): Promise<CipReply> {
    return (await this.sendTimed(message, priority)).reply;
  }

  sendTimed(message: Bytes, priority: Priority): Promise<TimedReply> {
    if (message.length > this.maxMessageSize)
      return Promise.reject(
        new EthernetIpError('protocol', 'The request is too long for this connection', { isUnsent: true }),
      );
    return this.enqueueRequest({
      message,
      priority,
      channel: priority === 'write' ? this.primary : undefined,
    });
  }

  /** An empty `route` addresses the Ethernet module itself. */
  async sendUnconnected(message: Bytes, priority: Priority, route: Bytes = []): Promise<CipReply> {
    return (await this.enqueueRequest({ message, priority, route, channel: this.primary })).reply;
  }

  /** Opens further connections in the background for a cycle of `packetCount` packets, if the device is large. */
  expandPool(packetCount: number): void {
    if (!this.canExpand || this.primary.connection.size <= MAX_STANDARD_CONNECTION_SIZE) return;
    while (this.channels.size < Math.min(packetCount, MAX_CONNECTION_COUNT)) {
      const channel = this.addChannel();
      void this.openChannel(channel, async () => {
        await channel.connection.session.openSocket();
        await channel.connection.session.registerSession();
      });
    }
  }

  /** Rejects every pending request, and never rejects itself. */
  async close(error: EthernetIpError = createClosedError()): Promise<void> {
    this.closeError ??= error;
    this.canExpand = false;
    clearInterval(this.keepAliveTimer);
    this.channels.clear();
    this.rejectQueuedRequests(this.closeError);
    await Promise.all(this.openedConnections.map((connection) => connection.close()));
  }

  private addChannel(): Channel {
    const connection = new Connection(this.sockets, this.endpoint);
    const channel = { connection, isBusy: true, hasRecentRequest: true };
    this.openedConnections.push(connection);
    this.channels.add(channel);
    return channel;
  }

  /** Opens a session and a CIP connection of the established size, so that any packet fits any channel. */
  private async openChannel(channel: Channel, openSession: (device: IdentityAttributes) => Promise<void>) {
    const { device, route } = this;
    const { size } = this.primary.connection;
    try {
      if (!device) throw createClosedError();
      await openSession(device);
      if (route) await channel.connection.sendForwardOpen(route, [size], device);
      if (channel.connection.size < size)
        throw new TransportError('refused', 'The device is out of resources');
      this.releaseChannel(channel);
    } catch (error) {
      const { kind, message } = error instanceof EthernetIpError ? error : createClosedError();
      this.removeChannel(channel, new TransportError(kind, message));
    }
  }

  private releaseChannel(channel: Channel): void {
    if (!this.channels.has(channel)) return this.dispatchRequests();
    channel.isBusy = false;
    channel.connection.session.onSocketClose = (error) => this.removeChannel(channel, error);
    if (!this.canExpand) this.shrinkPool();
    this.dispatchRequests();
  }

  private removeChannel(channel: Channel, error: EthernetIpError): void {
    if (!this.channels.delete(channel)) return;
    if (channel === this.primary) {
      void this.close(error);
      this.listener.onConnectionLost(error);
    } else {
      void channel.connection.close();
      this.shrinkPool();
    }
  }

  /** Returns to one connection permanently. A busy channel closes when its request has ended. */
  private shrinkPool(): void {
    this.canExpand = false;
    for (const channel of this.channels) {
      if (channel === this.primary || channel.isBusy) continue;
      this.channels.delete(channel);
      void channel.connection.close();
    }
  }

  private keepChannelAlive(channel: Channel): void {
    if (!channel.hasRecentRequest && !channel.isBusy) {
      this.enqueueRequest({ message: IDENTITY_REQUEST, priority: 'query', channel }).catch(
        (error: unknown) => {
          if (error instanceof TransportError) this.removeChannel(channel, error);
        },
      );
    }
    channel.hasRecentRequest = false;
  }

  private enqueueRequest(fields: Omit<QueuedRequest, 'resolve' | 'reject'>): Promise<TimedReply> {
    const reply = this.rejections.findReply(fields.message);
    if (reply && !this.closeError) return Promise.resolve({ reply, roundTripMs: 0 });
    return new Promise((resolve, reject) => {
      this.queue.enqueue({ ...fields, resolve, reject });
      if (this.closeError) this.rejectQueuedRequests(this.closeError);
      else this.dispatchRequests();
    });
  }

  private rejectQueuedRequests(error: EthernetIpError, priority?: Priority): void {
    for (const request of this.queue.drain(priority))
      request.reject(request.priority === 'write' ? markUnsent(error) : error);
  }

  private dispatchRequests(): void {
    for (const channel of this.channels) {
      const request =
        !channel.isBusy && this.queue.dequeue((queued) => (queued.channel ?? channel) === channel);
      if (request) void this.runRequest(channel, request);
    }
  }

  private async runRequest(channel: Channel, request: QueuedRequest): Promise<void> {
    const { connection } = channel;
    const startMs = performance.now();
    channel.isBusy = true;
    channel.hasRecentRequest ||= !request.route;
    let reply: CipReply;
    try {
      reply = await (request.route || !this.route
        ? connection.session.sendUnconnected(request.message, request.route)
        : connection.sendRequest(request.message));
    } catch (error) {
      return this.handleFailure(channel, request, error);
    }
    const roundTripMs = performance.now() - startMs;
    if (isResourceShortage(reply) && !request.channel && this.openedConnections.length > 1) {
      this.shrinkPool();
      this.queue.enqueue({ ...request, channel: this.primary });
    } else request.resolve({ reply, roundTripMs });
    if (reply.isFrameRejected && !isResourceShortage(reply)) this.replaceSession(channel, request, reply);
    else this.releaseChannel(channel);
    if (request.priority === 'read' || request.priority === 'poll')
      this.listener.onReadCompleted(roundTripMs);
  }

  private handleFailure(channel: Channel, request: QueuedRequest, error: unknown): void {
    if (!(error instanceof TransportError)) request.reject(error);
    else if (error.kind === 'timeout') {
      // The queued requests would otherwise each wait for a timeout of their own.
      request.reject(error);
      this.rejectQueuedRequests(error);
      if (channel !== this.primary) this.removeChannel(channel, error);
    } else {
      this.removeChannel(channel, error);
      if (this.closeError || request.channel) request.reject(this.closeError ?? error);
      else this.queue.enqueue({ ...request, channel: this.primary });
    }
    this.releaseChannel(channel);
  }

  private replaceSession(channel: Channel, request: QueuedRequest, reply: CipReply): void {
    if (request.priority !== 'write') this.rejections.addReply(request.message, reply);
    const error = new TransportError('refused', 'The connection was interrupted');
    if (channel !== this.primary) return this.removeChannel(channel, error);
    this.rejectQueuedRequests(error, 'write');
    void this.openChannel(channel, (device) => channel.connection.replaceSession(device));
  }
}
