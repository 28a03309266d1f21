import { SIMULATOR_NETWORK_STATUS } from '@ferrule/mobile/src/controller/simulator/BottlingLine';
import type { DeviceIdentity } from '@ferrule/mobile/src/domain/diagnostics/types';

import { executeAttributeService } from './attributeServices';
import { ConnectionStatus } from './ConnectionManager';
import type { CipReply, CipRequest, RequestHandler } from './messages';
import type { RouteHop } from './requestPath';
import { getStandardAttributes } from './standardObjects';
import { GeneralStatus, StatusError } from './status';
import type { Device } from './types';

/** A controller that owns its Ethernet port and has no backplane route. */
export abstract class SingleModuleDevice implements Device {
  abstract getPortIdentity(): DeviceIdentity;

  /** Returns undefined for a request that the standard objects answer. */
  protected abstract executeVendorService(request: CipRequest): CipReply | undefined;

  resolveRoute(route: readonly RouteHop[]): RequestHandler {
    if (route.length > 0)
      throw new StatusError(GeneralStatus.connectionFailure, ConnectionStatus.portNotAvailable);
    return this.handleRequest;
  }

  protected readonly handleRequest: RequestHandler = (request) =>
    this.executeVendorService(request) ??
    executeAttributeService(
      request,
      getStandardAttributes(request.path, this.getPortIdentity(), SIMULATOR_NETWORK_STATUS),
    );
}
