import { Platform } from 'react-native';
import TcpSockets from 'react-native-tcp-socket';

import type { SocketHandlers, SocketOptions, TcpSocket } from '../controller/sockets';
import type { SocketService } from '../services';

const UNTHROTTLED_BINDING_COUNT = 30;
const THROTTLED_BINDING_INTERVAL_MS = 120_000;

function openNativeSocket(
  { host, port, connectTimeoutMs }: SocketOptions,
  bindsToWifi: boolean,
  handlers: SocketHandlers,
): TcpSocket {
  let state: 'connecting' | 'open' | 'closed' = 'connecting';
  // iOS truncates the timeout to whole seconds.
  const connectTimeout = Math.ceil(connectTimeoutMs / 1000) * 1000;
  const socket = TcpSockets.createConnection(
    { host, port, connectTimeout, ...(bindsToWifi && { interface: 'wifi' }) },
    () => {
      if (state === 'closed') return void socket.destroy();
      state = 'open';
      socket.setNoDelay(true);
      handlers.onConnect();
    },
  );
  const closeSocket = () => {
    // On Android, destroying a connecting socket can be lost, so the connect callback destroys it instead.
    if (state === 'open') socket.destroy();
    state = 'closed';
  };
  const handleClose = (error?: Error) => {
    if (state === 'closed') return;
    closeSocket();
    handlers.onClose(error);
  };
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
let unsuccessfulBindingCount = 0;
let lastBindingTimeMs = 0;

/**
 * A Wi-Fi binding applies to the whole process until that network disappears, and the library leaks one thread
 * per binding. A long outage therefore renews the binding less often than it retries.
 */
function claimWifiBinding(): boolean {
  const isThrottled = unsuccessfulBindingCount >= UNTHROTTLED_BINDING_COUNT;
  if (isThrottled && Date.now() - lastBindingTimeMs < THROTTLED_BINDING_INTERVAL_MS) return false;
  unsuccessfulBindingCount += 1;
  lastBindingTimeMs = Date.now();
  return true;
}

export const socketService: SocketService = {
  supportsWifiBinding,
  openSocket(options, handlers) {
    let socket = openNativeSocket(options, supportsWifiBinding && options.preferWifi && claimWifiBinding(), {
      onData: (chunk) => handlers.onData(chunk),
      onConnect() {
        unsuccessfulBindingCount = 0;
        handlers.onConnect();
      },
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
