import fc from 'fast-check';

import { computeColumnWidths } from '../layout/computeColumnWidths';
import { CELL_PADDING_X, CONTENT_WIDTH } from '../layout/metrics';
import { wrapText } from '../layout/wrapText';

function createColumns(weights: readonly number[]) {
  return weights.map((weight) => ({ header: 'Tag', weight }));
}

function countLines(text: string, width = 0): number {
  return wrapText(text, width - 2 * CELL_PADDING_X).length;
}

test('columns keep their weights while no cell wraps', () => {
  expect(computeColumnWidths(createColumns([1, 3]), [['PE_1', 'Infeed']])).toEqual([194, 583]);
});

test('unused width keeps a number on one line before it shortens a description', () => {
  const row = ['word '.repeat(200), '', '-123456.789'];
  const [descriptionWidth, , numberWidth] = computeColumnWidths(createColumns([15, 4, 1]), [row]);
  expect(countLines('-123456.789', numberWidth)).toBe(1);
  expect(descriptionWidth).toBeGreaterThan(CONTENT_WIDTH * 0.75);
});

test('a table fits the page, and a cell that fits its weight still fits', () => {
  const cellArbitrary = fc.record({
    weight: fc.integer({ min: 2, max: 9 }),
    text: fc.string({ maxLength: 90, size: 'max' }),
  });
  fc.assert(
    fc.property(fc.array(cellArbitrary, { minLength: 1, maxLength: 8 }), (cells) => {
      const weights = cells.map(({ weight }) => weight);
      const totalWeight = weights.reduce((sum, weight) => sum + weight);
      const widths = computeColumnWidths(createColumns(weights), [cells.map(({ text }) => text)]);
      expect(widths.reduce((sum, width) => sum + width)).toBeLessThanOrEqual(CONTENT_WIDTH);
      cells.forEach(({ weight, text }, index) => {
        if (countLines(text, Math.floor((CONTENT_WIDTH * weight) / totalWeight)) === 1)
          expect(countLines(text, widths[index])).toBe(1);
      });
    }),
  );
});
