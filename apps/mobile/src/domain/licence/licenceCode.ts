const PREFIX = 'FERRULE';
/** Crockford's Base32, which omits I, L, O and U. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const PAYLOAD_LENGTH = 12;
const CHECK_LENGTH = 4;
/** The largest prime below 32^4. A prime modulus detects every substitution and adjacent transposition. */
const CHECK_MODULUS = 1_048_573;
const CHECK_SEED = 44_818;

export type LicenceCodeResult =
  { status: 'valid'; code: string } | { status: 'malformed' | 'checksumMismatch' };

function computeCheckCharacters(payload: string): string {
  let checksum = CHECK_SEED;
  for (const character of payload + '0'.repeat(CHECK_LENGTH)) {
    checksum = (checksum * ALPHABET.length + ALPHABET.indexOf(character)) % CHECK_MODULUS;
  }
  return [15, 10, 5, 0].map((shift) => ALPHABET[(checksum >> shift) & 31]).join('');
}

function formatLicenceCode(body: string): string {
  return PREFIX + body.replace(/.{4}/g, '-$&');
}

/** Builds a code from PAYLOAD_LENGTH bytes, of which the low 5 bits are used. */
export function createLicenceCode(payloadBytes: Uint8Array): string {
  const payload = Array.from(payloadBytes, (byte) => ALPHABET[byte & 31]).join('');
  return formatLicenceCode(payload + computeCheckCharacters(payload));
}

/** Accepts any letter case, spaces and dashes, an omitted prefix, and O, I or L typed for 0 or 1. */
export function parseLicenceCode(text: string): LicenceCodeResult {
  const compactText = text.toUpperCase().replace(/[\s\u2010-\u2015-]/g, '');
  const body = (compactText.startsWith(PREFIX) ? compactText.slice(PREFIX.length) : compactText)
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  const isWellFormed =
    body.length === PAYLOAD_LENGTH + CHECK_LENGTH &&
    [...body].every((character) => ALPHABET.includes(character));
  if (!isWellFormed) return { status: 'malformed' };
  return computeCheckCharacters(body.slice(0, PAYLOAD_LENGTH)) === body.slice(PAYLOAD_LENGTH)
    ? { status: 'valid', code: formatLicenceCode(body) }
    : { status: 'checksumMismatch' };
}
