export type { SocketFactory, SocketHandlers, SocketOptions, TcpSocket } from '@ferrule/ethernet-ip';
