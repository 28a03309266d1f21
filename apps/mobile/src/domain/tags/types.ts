export type ScalarValue = boolean | number | bigint | string;

/** 64-bit integers are bigint. A type that the client cannot decode is a Uint8Array. */
export type TagValue = ScalarValue | Uint8Array | TagValue[] | { [member: string]: TagValue };

/** The type of a scalar, or of one element of an array. `name` is the controller's: DINT, MotorData. */
export type TagType =
  | { kind: 'boolean'; name: string }
  | { kind: 'integer'; name: string; byteSize: 1 | 2 | 4 | 8; isSigned: boolean }
  | { kind: 'float'; name: string; byteSize: 4 | 8 }
  | { kind: 'string'; name: string; maxByteLength: number; encoding: 'latin1' | 'utf8' }
  | { kind: 'structure'; name: string }
  | { kind: 'raw'; name: string };

/** The kinds that `convertToNumber` accepts, and so those that alarms, trends and lamps can use. */
export const NUMERIC_TAG_KINDS: readonly TagType['kind'][] = ['boolean', 'integer', 'float'];

/** A listed tag or structure member. */
export interface TagInfo {
  /** Full path, such as `Program:Main.Motor[3].Speed`. */
  path: string;
  /** The full path for a top-level tag; the last path component for a member. */
  name: string;
  type: TagType;
  /** Element count per dimension; empty for a scalar. A BOOL array is counted in bits. */
  dimensions: readonly number[];
  /** First index per dimension, where it is not 0 (Omron). */
  startIndices?: readonly number[];
  /** `dataFile`: elements are addressed as `N7:0` and bits as `N7:0/4` (SLC and MicroLogix). */
  notation?: 'dataFile';
  isReadOnly: boolean;
}

export interface TypedValue {
  value: TagValue;
  type: TagType;
}

/** The poller's knowledge of one path. Only a `live` reading may raise, clear, log or confirm anything. */
export type TagReading =
  | { status: 'pending' }
  | ({ status: 'live' | 'stale'; readAtMs: number } & TypedValue)
  | { status: 'unreadable'; readAtMs: number; reason: string; isMissing: boolean };
