import * as fc from 'fast-check';

import { BOOL, DINT, INT, LINT, REAL, STRING, TIMER } from '../../../controller/simulator/dataTypes';
import { formatTagValue } from '../formatTagValue';
import { getIntegerRange, parseTagInput } from '../parseTagInput';

test.each([
  ['-32768', INT, -32768],
  [' +32767 ', INT, 32767],
  ['16#FFFF', INT, -1],
  ['2#0000_0101', DINT, 5],
  ['007', DINT, 7],
  ['-0', DINT, 0],
  ['42,5', REAL, 42.5],
  ['3.4028235e38', REAL, 3.4028234663852886e38],
  ['TRUE', BOOL, true],
  ['off', BOOL, false],
  [' Maß ', STRING, ' Maß '],
  ['x'.repeat(82), STRING, 'x'.repeat(82)],
])('parseTagInput accepts %j', (text, { type }, expectedValue) => {
  expect(parseTagInput(text, type)).toEqual({ value: expectedValue });
});

test.each([
  ['40000', INT, 'Out of range: INT holds -32768 to 32767.'],
  ['16#10000', INT, 'Out of range'],
  ['2147483648', DINT, 'Out of range'],
  ['9223372036854775808', LINT, 'Out of range'],
  ['1,000', DINT, 'whole number'],
  ['1e3', DINT, 'whole number'],
  ['', DINT, 'whole number'],
  ['1e39', REAL, 'Out of range'],
  ['1e-50', REAL, 'Too small'],
  ['1,000.5', REAL, 'Enter a number'],
  ['NaN', REAL, 'Enter a number'],
  ['Infinity', REAL, 'Enter a number'],
  ['2', BOOL, 'true or false'],
  ['x'.repeat(83), STRING, 'Too long'],
  ['5 €', STRING, 'cannot store the character €'],
  ['1', TIMER, 'cannot be written'],
])('parseTagInput rejects %j', (text, { type }, expectedMessage) => {
  expect(parseTagInput(text, type)).toEqual({ error: expect.stringContaining(expectedMessage) });
});

test.each([
  [0.1, '0.1'],
  [45, '45.0'],
  [16_777_216, '16777216.0'],
  [1e-45, '1e-45'],
  [NaN, 'NaN'],
])('the REAL %d is formatted as %s', (value, expectedText) => {
  expect(formatTagValue({ value: Math.fround(value), type: REAL.type })).toBe(expectedText);
});

test('every formatted REAL parses back to the same value', () => {
  fc.assert(
    fc.property(fc.float({ noNaN: true, noDefaultInfinity: true }), (value) => {
      expect(parseTagInput(formatTagValue({ value, type: REAL.type }), REAL.type).value === value).toBe(true);
    }),
    { numRuns: 2000 },
  );
});

test('every formatted integer parses back to the same value in each radix', () => {
  const typeArbitrary = fc.record({
    kind: fc.constant('integer'),
    name: fc.constant('T'),
    byteSize: fc.constantFrom(1, 2, 4, 8),
    isSigned: fc.boolean(),
  });
  const caseArbitrary = typeArbitrary.chain((type) =>
    fc.tuple(fc.constant(type), fc.bigInt(getIntegerRange(type))),
  );
  fc.assert(
    fc.property(caseArbitrary, fc.constantFrom('decimal', 'hex', 'binary'), ([type, integer], radix) => {
      const value = type.byteSize === 8 ? integer : Number(integer);
      expect(String(parseTagInput(formatTagValue({ value, type }, radix), type).value)).toBe(String(value));
    }),
    { numRuns: 1000 },
  );
});

test('any text gives either a value or an error', () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(...'0126+-.,_#xbe €') });
  fc.assert(
    fc.property(textArbitrary, fc.constantFrom(BOOL, INT, LINT, REAL, STRING), (text, { type }) => {
      const { value, error } = parseTagInput(text, type);
      expect(value === undefined).toBe(error !== undefined);
    }),
    { numRuns: 2000 },
  );
});
