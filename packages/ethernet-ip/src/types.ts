export type ScalarValue = boolean | number | bigint | string;

/** 64-bit integers are bigint. Arrays are flat. A type that cannot be decoded is a Uint8Array. */
export type TagValue = ScalarValue | Uint8Array | TagValue[] | { [member: string]: TagValue };

/** The type of a scalar, or of one element of an array. */
export type TagType = { name: string } & (
  | { kind: 'boolean' | 'structure' | 'raw' }
  | { kind: 'integer'; byteSize: 1 | 2 | 4 | 8; isSigned: boolean }
  | { kind: 'float'; byteSize: 4 | 8 }
  | { kind: 'string'; maxByteLength: number; encoding: 'latin1' | 'utf8' }
);

/** A listed tag or structure member. */
export interface TagInfo {
  path: string;
  /** The full path for a top-level tag; the last path component for a member. */
  name: string;
  type: TagType;
  /** Element count per dimension; empty for a scalar. A BOOL array is counted in bits. */
  dimensions: readonly number[];
  isReadOnly: boolean;
  /** First index per dimension, where it is not 0. */
  startIndices?: readonly number[];
  /** `dataFile`: elements are addressed as `N7:0` and bits as `N7:0/4`. */
  notation?: 'dataFile';
}

export interface TypedValue {
  value: TagValue;
  type: TagType;
}

export type ControllerFamily = 'logix' | 'micro800' | 'omron' | 'pccc' | 'generic';

export interface DeviceIdentity {
  vendorId: number;
  deviceType: number;
  productCode: number;
  productName: string;
  /** Major and minor revision, such as "33.011". */
  revision: string;
  /** Eight upper-case hexadecimal digits. */
  serial: string;
}

export type FaultBit = `${'minor' | 'major'}${'Recoverable' | 'Unrecoverable'}`;

/** An optional field is undefined when the controller does not report it. */
export interface ControllerIdentity extends DeviceIdentity {
  family: ControllerFamily;
  faultBits: FaultBit[];
  mode?: 'run' | 'program' | 'test' | 'fault';
  keySwitch?: 'run' | 'program' | 'remote';
  programName?: string;
}

export interface Endpoint {
  host: string;
  port: number;
  /** Applies to the TCP connect and to each request. */
  timeoutMs: number;
}

export interface TagWrite {
  path: string;
  type: TagType;
  value: ScalarValue;
}
