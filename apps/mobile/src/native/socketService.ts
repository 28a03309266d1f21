import { Platform } from 'react-native';
import TcpSockets from 'react-native-tcp-socket';

import type { SocketHandlers, SocketOptions, TcpSocket } from '../controller/sockets';
import type { SocketService } from '../services';

function openNativeSocket(
  { host, port, connectTimeoutMs }: SocketOptions,
  bindsToWifi: boolean,
  handlers: SocketHandlers,
): TcpSocket {
  let state: 'connecting' | 'open' | 'closed' = 'connecting';
  const socket = TcpSockets.createConnection(
    // iOS truncates the timeout to whole seconds.
    {
      host,
      port,
      connectTimeout: Math.ceil(connectTimeoutMs / 1000) * 1000,
      ...(bindsToWifi && { interface: 'wifi' }),
    },
    () => {
      if (state === 'closed') return void socket.destroy();
      state = 'open';
      handlers.onConnect();
    },
  );
  const closeSocket = () => {
    state = 'closed';
    socket.destroy();
  };
  const handleClose = (error?: Error) => {
    if (state === 'closed') return;
    closeSocket();
    handlers.onClose(error);
  };
  socket.setNoDelay(true);
  socket.on(
    'data',
    (chunk) => state === 'open' && typeof chunk !== 'string' && handlers.onData(new Uint8Array(chunk)),
  );
  socket.on('error', handleClose);
  socket.on('end', () => handleClose());
  socket.on('close', () => handleClose());
  return { write: (bytes) => state === 'open' && socket.write(bytes), close: closeSocket };
}

const supportsWifiBinding = Platform.OS === 'android';

export const socketService: SocketService = {
  supportsWifiBinding,
  openSocket(options, handlers) {
    let socket = openNativeSocket(options, supportsWifiBinding && options.preferWifi, {
      ...handlers,
      onClose(error) {
        // Without any Wi-Fi network, the default route may still reach the plant through USB Ethernet or a VPN.
        if (error?.message.includes('Interface wifi unreachable'))
          socket = openNativeSocket(options, false, handlers);
        else handlers.onClose(error);
      },
    });
    return { write: (bytes) => socket.write(bytes), close: () => socket.close() };
  },
};
