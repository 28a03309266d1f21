import fc from 'fast-check';

import { CHARACTER_WIDTH } from '../layout/metrics';
import { measureLineWidth, wrapText } from '../layout/wrapText';

function computeWidth(columnCount: number): number {
  return (columnCount + 0.5) * CHARACTER_WIDTH;
}

function removeInvisibleCharacters(text: string): string {
  return text.replace(/[\s\p{Cc}]/gu, '');
}

test.each([
  ['', 10, ['']],
  ['1234567890', 10, ['1234567890']],
  ['Infeed bottle present', 13, ['Infeed bottle', 'present']],
  ['Program:Main.Motor.Speed', 13, ['Program:Main.', 'Motor.Speed']],
  ['abcdefgh', 3, ['abc', 'def', 'gh']],
  ['abcdef   ', 3, ['abc', 'def']],
  ['a\r\nb\n\nc\u2028d\fe', 10, ['a', 'b', '', 'c', 'd', 'e']],
  ['a\tb\0c', 10, ['a b c']],
  ['液位传感器', 4, ['液位', '传感', '器']],
  ['😀😀', 4, ['😀', '😀']],
])('wraps %j at %d columns', (text, columnCount, expectedLines) => {
  expect(wrapText(text, computeWidth(columnCount))).toEqual(expectedLines);
});

test('every line fits the width, and no visible character is lost or split', () => {
  const unit = fc.oneof(
    fc.constantFrom(...'abcdefg  .:_-/\n\r\t→液😀\u00a0'),
    fc.string({ unit: 'binary', maxLength: 1 }),
  );
  fc.assert(
    fc.property(fc.string({ unit, size: 'medium' }), fc.integer({ min: 3, max: 40 }), (text, columnCount) => {
      const lines = wrapText(text, computeWidth(columnCount));
      expect(Math.max(...lines.map(measureLineWidth))).toBeLessThanOrEqual(computeWidth(columnCount));
      expect(lines.join(' ')).not.toMatch(/[\p{Cc}\p{Cs}]/u);
      expect(removeInvisibleCharacters(lines.join(''))).toBe(removeInvisibleCharacters(text));
    }),
  );
});
