import { createServer, type Socket } from 'node:net';

import { listenOnLoopback } from '../../bridge/listenOnLoopback';
import { ConnectionManager } from './ConnectionManager';
import { EncapsulationSession } from './EncapsulationSession';
import type { Device, ServerOptions } from './types';

type Fault = 'none' | 'timeout' | 'refuse';

/** Serves a Device over EtherNet/IP on loopback, with fault injection. */
export class DeviceServer<Options extends ServerOptions> {
  port = 0;
  private readonly tcpServer = createServer({ noDelay: true }, (socket) => this.acceptSocket(socket));
  private readonly sockets = new Set<Socket>();
  private readonly connectionManager: ConnectionManager;
  private acceptedSocketCount = 0;
  private fault: Fault = 'none';
  private pendingListen?: Promise<number>;

  /** `options` is shared with `device`, so both see later changes. */
  constructor(
    private readonly device: Device,
    protected readonly options: Options,
  ) {
    this.connectionManager = new ConnectionManager(device, options);
  }

  async listen(port: number): Promise<this> {
    this.pendingListen = listenOnLoopback(this.tcpServer, port);
    this.port = await this.pendingListen;
    return this;
  }

  /** Takes effect from the next request. */
  setOptions(changes: Partial<Options>): void {
    Object.assign(this.options, changes);
  }

  setLatency(latencyMs: number): void {
    this.options.latencyMs = latencyMs;
  }

  /**
   * `timeout`: requests still execute, but no reply is sent.
   * `refuse`: open sockets are dropped and the port is closed.
   */
  async setFault(fault: Fault): Promise<void> {
    const wasRefusing = this.fault === 'refuse';
    this.fault = fault;
    if (fault === 'refuse') await this.close();
    else if (wasRefusing) await this.close().then(() => this.listen(this.port));
  }

  /** Closes every socket without Forward Close. */
  dropConnections(): void {
    this.sockets.forEach((socket) => socket.destroy());
    this.sockets.clear();
  }

  getSocketCount(): number {
    return this.sockets.size;
  }

  /** The number of sockets since the start, closed ones included. */
  getAcceptedSocketCount(): number {
    return this.acceptedSocketCount;
  }

  /** The number of CIP connections on open sockets. */
  getConnectionCount(): number {
    return this.connectionManager.listOpenConnections().length;
  }

  async close(): Promise<void> {
    await this.pendingListen;
    this.tcpServer.close();
    this.dropConnections();
    this.connectionManager.removeAllConnections();
  }

  private acceptSocket(socket: Socket): void {
    socket.on('error', () => socket.destroy());
    if (this.sockets.size >= this.options.maxSocketCount) {
      socket.resetAndDestroy();
      return;
    }
    const session = new EncapsulationSession(socket, ++this.acceptedSocketCount, {
      device: this.device,
      options: this.options,
      connectionManager: this.connectionManager,
      isReplying: () => this.fault === 'none',
    });
    this.sockets.add(socket);
    socket.on('data', (chunk: Buffer) => session.receiveChunk(chunk));
    socket.on('close', () => this.sockets.delete(socket));
  }
}
