import type { Observable } from 'rxjs';

import { getErrorMessage } from '../domain/common/format';
import type { ControllerIdentity, DeviceIdentity, NetworkStatus } from '../domain/diagnostics/types';
import type { ScalarValue, TagInfo, TagType, TypedValue } from '../domain/tags/types';

export type ControllerErrorKind = 'timeout' | 'refused' | 'protocol';

export interface ControllerErrorDetails {
  /** The controller's status, such as "0x0F" or "0xFF/0x2107". Present only if the controller replied. */
  statusCode?: string;
  /** `route`: no controller at that slot. `missing`: no such tag, member or index. */
  cause?: 'route' | 'missing';
  /** A write that failed before any of it was sent. */
  isUnsent?: boolean;
}

/** Every rejection of a ControllerClient. `message` is readable by a technician. */
export class ControllerError extends Error {
  constructor(
    readonly kind: ControllerErrorKind,
    message: string,
    readonly details: ControllerErrorDetails = {},
  ) {
    super(message);
  }
}

export function toControllerError(error: unknown): ControllerError {
  return error instanceof ControllerError ? error : new ControllerError('protocol', getErrorMessage(error));
}

export type TagReadResult = (TypedValue & { error?: undefined }) | { error: ControllerError };

export type ControllerEvent =
  | { type: 'connectionLost'; error: ControllerError }
  /** A download changed the tags; earlier listings are invalid. */
  | { type: 'programChanged' }
  /** One per read request on the wire. */
  | { type: 'readCompleted'; roundTripMs: number };

/** One connection to one controller. It never repeats a write, and leaves recovery from a lost link to its caller. */
export interface ControllerClient {
  readonly events: Observable<ControllerEvent>;
  /** Resolves after the controller has answered a request. May be called again after a lost connection. */
  connect(ip: string, port: number, slot: number, timeoutMs: number): Promise<void>;
  /** Also aborts a pending `connect`. Never rejects. */
  disconnect(): Promise<void>;
  /** Reads the current identity and status from the controller. */
  getIdentity(): Promise<ControllerIdentity>;
  /** Resolves with the round-trip time in milliseconds. */
  ping(): Promise<number>;
  /** Lists the top-level tags. `onPage` receives every tag exactly once, in batches as they arrive. */
  listTags(onPage?: (tags: readonly TagInfo[]) => void): Promise<TagInfo[]>;
  /** Lists the members of the structure at `path`, such as `Motor[3]`. */
  listMembers(path: string): Promise<TagInfo[]>;
  readTag(path: string): Promise<TypedValue>;
  /**
   * Resolves with one result per path, in order. Rejects only when the transport fails.
   * The read plan is cached by the identity of `paths`, so pass the same array on every cycle.
   */
  readTags(paths: readonly string[]): Promise<TagReadResult[]>;
  /** Sends one write at most once. After a rejection without `statusCode` or `isUnsent`, the outcome is unknown. */
  writeTag(path: string, type: TagType, value: ScalarValue): Promise<void>;
  /** The controller's UTC clock in milliseconds since the Unix epoch; undefined if not reported. */
  readClock(): Promise<number | undefined>;
  /** Undefined if not reported: CIP defines no uptime attribute. */
  readUptimeSeconds(): Promise<number | undefined>;
  readNetworkStatus(): Promise<NetworkStatus>;
}

export interface DeviceAddress {
  ip: string;
  port: number;
  timeoutMs: number;
}

/** Queries to any EtherNet/IP device, each on a short-lived socket without a CIP connection. */
export interface DeviceProbe {
  pingDevice(address: DeviceAddress): Promise<{ identity: DeviceIdentity; roundTripMs: number }>;
  readNetworkStatus(address: DeviceAddress): Promise<NetworkStatus>;
  /** Returns the controllers in backplane slots 0 to 16. */
  findControllerSlots(address: DeviceAddress): Promise<{ slot: number; identity: DeviceIdentity }[]>;
}
