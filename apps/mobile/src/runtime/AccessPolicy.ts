import type { SocketFactory } from '../controller/sockets';
import type { SocketService } from '../services';
import type { LicenceStore } from '../storage/LicenceStore';
import type { SettingsStore } from '../storage/SettingsStore';

const UNLICENSED_PROJECT_LIMIT = 1;

export const ACCESS_DENIAL_MESSAGES = {
  projectLimit: 'Without a licence, Ferrule holds one project. Activate a licence to add more.',
  networkLicence:
    'Without a licence, Ferrule works with the simulator only. Activate a licence to reach real devices.',
  safetyNotice: 'Accept the safety notice before connecting to a real device.',
};
export type AccessDenial = keyof typeof ACCESS_DENIAL_MESSAGES;

export class AccessDeniedError extends Error {
  constructor(readonly denial: AccessDenial) {
    super(ACCESS_DENIAL_MESSAGES[denial]);
  }
}

/** The single enforcement point for the licence limits and the safety notice. */
export class AccessPolicy {
  constructor(
    private readonly licence: LicenceStore,
    private readonly settings: SettingsStore,
    private readonly sockets: SocketService,
  ) {}

  canAddProject(projectCount: number): boolean {
    return this.licence.isLicensed() || projectCount < UNLICENSED_PROJECT_LIMIT;
  }

  getNetworkDenial(): AccessDenial | undefined {
    if (!this.licence.isLicensed()) return 'networkLicence';
    return this.settings.getSettings().safetyNoticeAcceptedAt ? undefined : 'safetyNotice';
  }

  /** Throws AccessDeniedError unless the network may be used. */
  getSocketFactory(): SocketFactory {
    const denial = this.getNetworkDenial();
    if (denial) throw new AccessDeniedError(denial);
    return {
      openSocket: (options, handlers) =>
        this.sockets.openSocket({ ...options, preferWifi: this.settings.getSettings().preferWifi }, handlers),
    };
  }
}
