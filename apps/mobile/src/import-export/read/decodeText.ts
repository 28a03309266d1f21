import { legacyHookDecode, TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { chardet } from 'jschardet';

// The detector constructs a Latin-1 TextDecoder, and the one that Expo gives Hermes supports only UTF-8.
globalThis.TextDecoder = TextDecoder;

/** Import this module lazily: the detector's models are large. */
export function decodeText(bytes: Uint8Array): string {
  // The detector takes text that starts with "BM", as the German header "BMK" does, for a bitmap.
  const sample = bytes[0] === 0x42 && bytes[1] === 0x4d ? bytes.subarray(1) : bytes;
  const { encoding } = chardet.detect(sample, {
    includeEncodings: ['utf-8', 'windows-1252'],
    maxBytes: sample.length,
  });
  return legacyHookDecode(bytes, encoding ?? undefined);
}
