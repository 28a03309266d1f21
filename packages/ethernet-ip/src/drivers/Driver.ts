import type { EthernetIpError } from '../errors';
import type { IdentityAttributes } from '../objects/identity';
import type { Transport } from '../transport/Transport';
import type { ControllerIdentity, ScalarValue, TagInfo, TagType, TypedValue } from '../types';

export type ReadResult = (TypedValue & { error?: undefined }) | { error: EthernetIpError };

/** `read`: the user waits for it, as before and after a write. `poll`: one cycle of many. */
export type ReadPriority = 'read' | 'poll';

/** The tag access of one controller family. Every rejection is an EthernetIpError. */
export interface Driver {
  /** Reads the current identity and status. */
  getIdentity(): Promise<ControllerIdentity>;
  /** Passes every top-level tag to `onPage` exactly once. */
  listTags(onPage: (tags: readonly TagInfo[]) => void): Promise<void>;
  listMembers(path: string): Promise<TagInfo[]>;
  /** Resolves with one result per path. Rejects only with a TransportError. */
  readTags(paths: readonly string[], priority: ReadPriority): Promise<ReadResult[]>;
  /** Sends the write at most once. An error has `statusCode` if it was refused, `isUnsent` if it was not sent. */
  writeTag(path: string, type: TagType, value: ScalarValue): Promise<void>;
  /** UTC milliseconds since the Unix epoch; undefined if not reported. */
  readClock(): Promise<number | undefined>;
}

export interface DriverContext {
  /** Has a registered session, and no CIP connection yet. */
  transport: Transport;
  /** From ListIdentity: describes the Ethernet module, and its status word does not give the mode. */
  device: IdentityAttributes;
  slot: number;
  /** How long a poll cycle may wait for data type definitions before it reports their paths as errors. */
  typeLookupTimeoutMs: number;
  onProgramChanged(): void;
}

/** Opens the family's CIP connection, and resolves once the controller has answered a request. */
export type ConnectDriver = (context: DriverContext) => Promise<Driver>;
