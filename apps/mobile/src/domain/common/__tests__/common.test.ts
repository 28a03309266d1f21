import * as fc from 'fast-check';

import { addBreakOpportunities, formatAge, formatByteSize, formatCount, formatDuration } from '../format';
import { computeResizeGeometry } from '../imageGeometry';
import { createSortedEntries, mergeSortedEntries, sortNaturally } from '../naturalSort';
import { parseDecimal } from '../parseDecimal';

test('parseDecimal reads any finite number with a decimal point or comma', () => {
  fc.assert(
    fc.property(
      fc.double({ noNaN: true, noDefaultInfinity: true }),
      fc.constantFrom('.', ','),
      (value, separator) => {
        expect(parseDecimal(String(value).replace('.', separator)) === value).toBe(true);
      },
    ),
  );
});

test.each(['', '-', '1.000,5', '0x10', '1 000', '1e999', '5 bar'])('parseDecimal rejects %j', (text) => {
  expect(parseDecimal(text)).toBeUndefined();
});

test.each([
  ['PE_204 is at Local:1:I.Data.4', 'PE_204 is at Local:1:I.Data.4'],
  ['Infeed_Conveyor[3].Photo_Eye.7', 'Infeed_|Conveyor[3].|Photo_|Eye.7'],
  ['2#0000_0001_1111_0100', '2#0000_|0001_|1111_|0100'],
  ['-1.7976931348623157e308', '-1.7976931348623157e308'],
])('%s may wrap as %s', (text, expectedText) => {
  expect(addBreakOpportunities(text).replaceAll('\u200b', '|')).toBe(expectedText);
});

test('formatAge gives one unit and at least a second', () => {
  expect([-5, 59_999, 124_000, 90_000_000].map(formatAge)).toEqual(['1 s', '59 s', '2 min', '1 d']);
});

test('natural order compares digit runs as numbers and ignores letter case', () => {
  expect(sortNaturally(['X10:1', 'x2:10', 'X2:9', 'W1'], String)).toEqual(['W1', 'X2:9', 'x2:10', 'X10:1']);
});

test('merging two sorted lists equals sorting their concatenation', () => {
  fc.assert(
    fc.property(fc.array(fc.string()), fc.array(fc.string()), (left, right) => {
      const merged = mergeSortedEntries(
        createSortedEntries(left, String),
        createSortedEntries(right, String),
      );
      expect(merged).toEqual(createSortedEntries([...left, ...right], String));
    }),
  );
});

test('durations, sizes and counts are formatted with their units', () => {
  expect([300, 48_000, 124_000, 3_660_000, 284_400_000].map(formatDuration)).toEqual([
    '300 ms',
    '48 s',
    '2 min 04 s',
    '1 h 01 min',
    '3 d 07 h',
  ]);
  expect([999, 12_345, 12_600_000].map(formatByteSize)).toEqual(['999 B', '12 kB', '12.6 MB']);
  expect([formatCount(1, 'tag'), formatCount(1284, 'tag')]).toEqual(['1 tag', '1,284 tags']);
});

test('a crop is limited to the image, and the output to maxEdge', () => {
  expect(
    computeResizeGeometry({ width: 4000, height: 3000 }, 1000, { x: 0.5, y: 0.5, w: 0.6, h: 0.5 }),
  ).toEqual({
    source: { originX: 2000, originY: 1500, width: 2000, height: 1500 },
    output: { width: 1000, height: 750 },
  });
});
