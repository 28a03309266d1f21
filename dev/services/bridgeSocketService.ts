import type { SocketService } from '@ferrule/mobile/src/services';

/** `npm run dev` sets the variable. Without it, the bridge shares the page's origin, as in the browser tests. */
const BRIDGE_URL = process.env.EXPO_PUBLIC_BRIDGE_URL ?? `ws://${location.host}`;

/** TCP through the WebSocket bridge: one text message signals the connect, and binary messages carry the stream. */
export const bridgeSocketService: SocketService = {
  supportsWifiBinding: false,
  openSocket({ host, port }, handlers) {
    const webSocket = new WebSocket(`${BRIDGE_URL}/tcp?${new URLSearchParams({ host, port: String(port) })}`);
    webSocket.binaryType = 'arraybuffer';
    webSocket.onmessage = ({ data }) =>
      typeof data === 'string' ? handlers.onConnect() : handlers.onData(new Uint8Array(data));
    webSocket.onclose = ({ reason, wasClean }) => {
      const message = wasClean ? reason : 'The development bridge is not reachable';
      handlers.onClose(message ? new Error(message) : undefined);
    };
    return {
      write: (bytes) => webSocket.readyState === WebSocket.OPEN && webSocket.send(new Uint8Array(bytes)),
      close() {
        webSocket.onmessage = webSocket.onclose = null;
        // Closing during the handshake makes the browser log a warning.
        if (webSocket.readyState === WebSocket.CONNECTING) webSocket.onopen = () => webSocket.close();
        else webSocket.close();
      },
    };
  },
};
