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

export type FaultBit = 'minorRecoverable' | 'minorUnrecoverable' | 'majorRecoverable' | 'majorUnrecoverable';

/** An optional field is undefined when the controller does not report it. */
export interface ControllerIdentity extends DeviceIdentity {
  family: ControllerFamily;
  mode?: 'run' | 'program' | 'test' | 'fault';
  keySwitch?: 'run' | 'program' | 'remote';
  faultBits: FaultBit[];
  programName?: string;
}

/** An optional field is undefined when the device does not report it. */
export interface EthernetPortStatus {
  portNumber: number;
  /** Six upper-case hexadecimal pairs separated by colons. */
  mac?: string;
  speedMbps?: number;
  isLinkUp?: boolean;
  isFullDuplex?: boolean;
  errorCounters: Partial<Record<ErrorCounterName, number>>;
}

export type ErrorCounterName =
  | 'inDiscards'
  | 'inErrors'
  | 'outDiscards'
  | 'outErrors'
  | 'alignmentErrors'
  | 'fcsErrors'
  | 'lateCollisions'
  | 'excessiveCollisions'
  | 'carrierSenseErrors';

/** An optional field is undefined when the device does not report it. */
export interface NetworkStatus {
  addressMode?: 'static' | 'bootp' | 'dhcp';
  ip?: string;
  subnet?: string;
  gateway?: string;
  hostname?: string;
  ports: EthernetPortStatus[];
}
