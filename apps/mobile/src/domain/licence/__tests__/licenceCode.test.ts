import * as fc from 'fast-check';

import { createLicenceCode, parseLicenceCode, PAYLOAD_LENGTH } from '../licenceCode';

const codeArbitrary = fc
  .uint8Array({ minLength: PAYLOAD_LENGTH, maxLength: PAYLOAD_LENGTH })
  .map(createLicenceCode);

test('a code is accepted in any letter case and spacing, with or without its prefix', () => {
  fc.assert(
    fc.property(codeArbitrary, fc.constantFrom('', ' ', ' - ', '–'), (code, separator) => {
      const spellings = [
        code.toLowerCase().replaceAll('-', separator),
        code.slice(8).replaceAll('0', 'O').replaceAll('1', 'l'),
      ];
      for (const text of spellings) expect(parseLicenceCode(` ${text}\n`)).toEqual({ status: 'valid', code });
    }),
  );
});

test('every substituted character and adjacent transposition is detected', () => {
  fc.assert(
    fc.property(
      codeArbitrary,
      fc.nat(15),
      fc.constantFrom(...'0123456789ABCDEFGHJKMNPQRSTVWXYZ'),
      (code, index, character) => {
        const body = code.slice(8).replaceAll('-', '');
        const substituted = body.slice(0, index) + character + body.slice(index + 1);
        const transposed =
          body.slice(0, index) + body.charAt(index + 1) + body.charAt(index) + body.slice(index + 2);
        for (const text of [substituted, transposed])
          expect(parseLicenceCode(text).status).toBe(text === body ? 'valid' : 'checksumMismatch');
      },
    ),
    { numRuns: 2000 },
  );
});

test.each(['', 'FERRULE', 'https://example.com/manual', 'WIFI:S:Plant;T:WPA;;'])(
  '%j is malformed',
  (text) => {
    expect(parseLicenceCode(text)).toEqual({ status: 'malformed' });
  },
);
