import type { DeviceIdentity } from '@ferrule/mobile/src/domain/diagnostics/types';

import type { MessageContext, RequestHandler } from './messages';
import type { RouteHop } from './requestPath';

/** The family-specific part of a simulated device. */
export interface Device {
  /** The identity of the module that owns the Ethernet port. */
  getPortIdentity(): DeviceIdentity;
  /** Returns the Message Router at the end of `route`, or throws the StatusError of the routing failure. */
  resolveRoute(route: readonly RouteHop[]): RequestHandler;
}

export interface ReceivedWrite {
  /** The addressed tag. For a masked write this is the word, without a bit number. */
  path: string;
  service: number;
  /** The request data after the path. */
  data: Buffer;
}

interface FrameExchange {
  /** Counts accepted sockets from 1. */
  socketId: number;
  command: number;
  /** Complete encapsulation frames. */
  request: Buffer;
  reply: Buffer;
}

interface ReplyOverride {
  /** Bytes to send in place of the reply; null sends nothing. */
  reply?: Uint8Array | null;
  /** Added to `latencyMs`. */
  delayMs?: number;
}

export interface ServerOptions {
  /** The delay of each reply. Requests do not wait for each other. */
  latencyMs: number;
  /** If false, Large Forward Open returns status 0x08. */
  supportsLargeForwardOpen: boolean;
  /** A larger Forward Open returns 0x01/0x0109 followed by this size. */
  maxConnectionSize: number;
  /** A further Forward Open returns 0x01/0x0113. */
  maxConnectionCount: number;
  /** A further TCP connection is reset. */
  maxSocketCount: number;
  /** Replaces the idle timeout that Forward Open negotiates. It runs on the real clock. */
  idleTimeoutMs?: number;
  /** If true, a connected request is ignored while the reply to the previous one is pending. */
  dropsOverlappingRequests: boolean;
  /**
   * Called before each CIP request executes, also for each item of a Multiple Service Packet, but not for the
   * Unconnected Send wrapper. A returned reply replaces the execution.
   */
  onRequest?: MessageContext['onRequest'];
  /** Called after a frame has executed and before its reply is sent. */
  onFrame?: (exchange: FrameExchange) => ReplyOverride | void;
}

export const DEFAULT_SERVER_OPTIONS: ServerOptions = {
  latencyMs: 0,
  supportsLargeForwardOpen: true,
  maxConnectionSize: 4002,
  maxConnectionCount: 128,
  maxSocketCount: 64,
  dropsOverlappingRequests: false,
};
