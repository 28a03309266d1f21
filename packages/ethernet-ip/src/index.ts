export type { SocketFactory, SocketHandlers, SocketOptions, TcpSocket } from './socket';
export { parseTagPath, type TagPath } from './tagPath';
