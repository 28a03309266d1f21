export interface SocketOptions {
  host: string;
  port: number;
  /** An upper bound for the adapter's own connect attempt. The caller enforces the exact timeout. */
  connectTimeoutMs: number;
}

export interface SocketHandlers {
  onConnect(): void;
  /** A chunk of the TCP stream; chunk boundaries are arbitrary. */
  onData(chunk: Uint8Array): void;
  /** Called at most once, for a failed connect or a lost connection, and never after `close`. */
  onClose(error?: Error): void;
}

export interface TcpSocket {
  /** Never throws; bytes written after the socket closed are discarded. */
  write(bytes: Uint8Array): void;
  /** Idempotent. Also aborts a pending connect. */
  close(): void;
}

/** Opens a TCP connection with Nagle's algorithm disabled. Handlers are never called synchronously. */
export interface SocketFactory {
  openSocket(options: SocketOptions, handlers: SocketHandlers): TcpSocket;
}
