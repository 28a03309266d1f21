import net from 'node:net';

import type { SocketFactory } from '@ferrule/ethernet-ip';

export const nodeSocketFactory: SocketFactory = {
  openSocket({ host, port }, handlers) {
    let isClosed = false;
    let lastError: Error | undefined;
    const socket = net.connect({ host, port, noDelay: true }, () => handlers.onConnect());
    socket.on(
      'data',
      (chunk: Buffer) =>
        isClosed || handlers.onData(new Uint8Array(chunk.buffer, chunk.byteOffset, chunk.length)),
    );
    socket.on('error', (error) => (lastError = error));
    socket.on('close', () => isClosed || handlers.onClose(lastError));
    return {
      write: (bytes) => socket.writable && socket.write(bytes),
      close() {
        isClosed = true;
        if (socket.connecting) socket.destroy();
        else socket.destroySoon();
      },
    };
  },
};
