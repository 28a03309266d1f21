import { DeviceProber, EthernetIpClient, EthernetIpError } from '@ferrule/ethernet-ip';
import { Subject } from 'rxjs';

import { memoizeByReference } from '../domain/common/memoizeByReference';
import {
  ControllerError,
  toControllerError,
  type ControllerClient,
  type ControllerEvent,
  type DeviceAddress,
  type DeviceProbe,
} from './ControllerClient';
import type { SocketFactory } from './sockets';

/** A structure whose type takes longer to find must not delay the alarms and logs in the same poll cycle. */
const TYPE_LOOKUP_TIMEOUT_MS = 500;

/** Paths that fail alike share one error, which is converted once. */
const convertProtocolError = memoizeByReference(
  ({ kind, message, details }: EthernetIpError) => new ControllerError(kind, message, details),
);

function convertError(error: unknown): ControllerError {
  return error instanceof EthernetIpError ? convertProtocolError(error) : toControllerError(error);
}

function rethrowError(error: unknown): never {
  throw convertError(error);
}

export function createEthernetIpClient(
  sockets: SocketFactory,
  typeLookupTimeoutMs = TYPE_LOOKUP_TIMEOUT_MS,
): ControllerClient {
  const events = new Subject<ControllerEvent>();
  const client = new EthernetIpClient(sockets, {
    typeLookupTimeoutMs,
    onConnectionLost: (error) => events.next({ type: 'connectionLost', error: convertError(error) }),
    onProgramChanged: () => events.next({ type: 'programChanged' }),
    onReadCompleted: (roundTripMs) => events.next({ type: 'readCompleted', roundTripMs }),
  });
  return {
    events,
    connect: (host, port, slot, timeoutMs) =>
      client.connect({ host, port, timeoutMs }, slot).catch(rethrowError),
    disconnect: () => client.disconnect(),
    getIdentity: () => client.getIdentity().catch(rethrowError),
    ping: () => client.ping().catch(rethrowError),
    listTags: (onPage) => client.listTags(onPage).catch(rethrowError),
    listMembers: (path) => client.listMembers(path).catch(rethrowError),
    readTag: (path) => client.readTag(path).catch(rethrowError),
    async readTags(paths) {
      const results = await client.readTags(paths).catch(rethrowError);
      return results.map((result) => (result.error ? { error: convertError(result.error) } : result));
    },
    writeTag: (path, type, value) => client.writeTag(path, type, value).catch(rethrowError),
    readClock: () => client.readClock().catch(rethrowError),
    readUptimeSeconds: async () => undefined,
    readNetworkStatus: () => client.readNetworkStatus().catch(rethrowError),
  };
}

export function createDeviceProbe(sockets: SocketFactory): DeviceProbe {
  const prober = new DeviceProber(sockets);
  const toEndpoint = ({ ip, port, timeoutMs }: DeviceAddress) => ({ host: ip, port, timeoutMs });
  return {
    pingDevice: (address) => prober.pingDevice(toEndpoint(address)).catch(rethrowError),
    readNetworkStatus: (address) => prober.readNetworkStatus(toEndpoint(address)).catch(rethrowError),
    findControllerSlots: (address) => prober.findControllerSlots(toEndpoint(address)).catch(rethrowError),
  };
}
