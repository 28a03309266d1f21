import {
  SIMULATOR_IDENTITY,
  SIMULATOR_NETWORK_STATUS,
} from '@ferrule/mobile/src/controller/simulator/BottlingLine';
import type { ControllerIdentity, NetworkStatus } from '@ferrule/mobile/src/domain/diagnostics/types';

import { DEFAULT_SERVER_OPTIONS, type ServerOptions } from '../server/types';

export interface LogixOptions extends ServerOptions {
  /** `adapter` is a device without tags. The profile cannot change after the start. */
  profile: 'logix' | 'micro800' | 'adapter';
  cpuSlot: number;
  /** If set, a 1756-ENBT in this slot owns the Ethernet port. Otherwise the CPU does. */
  ethernetModuleSlot?: number;
  /**
   * Overrides of the profile's identity and status. The major revision selects firmware behaviour: symbol
   * attribute 10 exists from 18, and instance addressing from 21.
   */
  identity: Partial<ControllerIdentity>;
  networkStatus: NetworkStatus;
  /** The offset of the controller's local time. */
  utcOffsetMinutes: number;
  /** Tags (`Secret`) and members (`MotorData.Speed`, by type name) whose External Access is None. */
  deniedNames: readonly string[];
  /** If false, class 0xAC returns status 0x05. */
  supportsChangeDetection: boolean;
  /** If false, a tag request by symbol instance returns status 0x05. */
  supportsInstanceAddressing: boolean;
  /** While true, tag requests return 0x04/0x0000 and class 0xAC returns 0x05. */
  isDownloading: boolean;
}

export const DEFAULT_LOGIX_OPTIONS: LogixOptions = {
  ...DEFAULT_SERVER_OPTIONS,
  profile: 'logix',
  cpuSlot: 0,
  identity: {},
  networkStatus: SIMULATOR_NETWORK_STATUS,
  utcOffsetMinutes: 0,
  deniedNames: [],
  supportsChangeDetection: true,
  supportsInstanceAddressing: true,
  isDownloading: false,
};

const PROFILE_IDENTITIES: Record<LogixOptions['profile'], ControllerIdentity> = {
  logix: SIMULATOR_IDENTITY,
  micro800: { ...SIMULATOR_IDENTITY, productName: '2080-LC50-24QWB', revision: '12.011' },
  adapter: {
    ...SIMULATOR_IDENTITY,
    productName: '1734-AENT/B Ethernet Adapter',
    revision: '5.012',
    deviceType: 0x0c,
  },
};

export function getIdentity({ profile, identity }: LogixOptions): ControllerIdentity {
  return { ...PROFILE_IDENTITIES[profile], ...identity };
}

export function getMajorRevision({ profile, identity }: LogixOptions): number {
  return Number.parseInt(identity.revision ?? PROFILE_IDENTITIES[profile].revision, 10);
}
