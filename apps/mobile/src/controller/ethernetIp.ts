import { ControllerError, type ControllerClient, type DeviceProbe } from './ControllerClient';
import type { SocketFactory } from './sockets';

export function createEthernetIpClient(_sockets: SocketFactory): ControllerClient {
  throw new ControllerError('protocol', 'This build has no EtherNet/IP client');
}

export function createDeviceProbe(_sockets: SocketFactory): DeviceProbe {
  throw new ControllerError('protocol', 'This build has no EtherNet/IP client');
}
