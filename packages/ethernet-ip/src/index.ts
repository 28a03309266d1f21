export { DeviceProber } from './DeviceProber';
export { EthernetIpError } from './errors';
export { EthernetIpClient } from './EthernetIpClient';
export type { SocketFactory, SocketHandlers, SocketOptions, TcpSocket } from './socket';
export { parseTagPath, type TagPath } from './tagPath';
