import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { ensureString } from 'ensure-string';

// ensureString needs a complete TextDecoder, and the one that Expo gives Hermes supports only UTF-8.
globalThis.TextDecoder = TextDecoder;

/** Decodes UTF-8, UTF-16 with a byte order mark, or Windows-1252. */
export function decodeText(bytes: Uint8Array): string {
  return ensureString(bytes);
}
