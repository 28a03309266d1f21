import * as fc from 'fast-check';

import { createPageRangeField } from '../pageRange';

function parseRange(text: string, pageCount = 12, maxSelectedCount = 10) {
  const result = createPageRangeField(pageCount, maxSelectedCount).safeParse(text);
  return result.data ?? result.error?.issues[0]?.message;
}

test.each([
  ['3', [2]],
  ['1-3, 7', [0, 1, 2, 6]],
  [' 1 – 3 ;7 ', [0, 1, 2, 6]],
  ['5 2 5,', [4, 1]],
  ['11-', [10, 11]],
  ['', 'Enter pages such as 1-4, 7.'],
  ['1.5', 'Enter pages such as 1-4, 7.'],
  ['1-2-3', 'Enter pages such as 1-4, 7.'],
  ['0', 'There are only pages 1 to 12.'],
  ['1-99999999999999999999', 'There are only pages 1 to 12.'],
  ['4-2', 'Put the lower page first: 2-4.'],
  ['1-11', 'Choose up to 10 pages at a time.'],
])('%j gives %j', (text, expected) => {
  expect(parseRange(text)).toEqual(expected);
});

test('any text gives a message or distinct indices within the limits', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'01239-,; x') }), (text) => {
      const result = parseRange(text);
      if (!Array.isArray(result)) return void expect(result).toMatch(/\.$/);
      expect(result).toEqual([...new Set(result)].filter((index) => index >= 0 && index < 12).slice(0, 10));
      expect(result).not.toEqual([]);
    }),
    { numRuns: 500 },
  );
});
