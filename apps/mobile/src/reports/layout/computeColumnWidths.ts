import type { ReportCell, ReportColumn } from '../types';
import { CELL_PADDING_X, CHARACTER_WIDTH, CONTENT_WIDTH } from './metrics';

export function getCellText(cell: ReportCell = ''): string {
  return typeof cell === 'string' ? cell : cell.text;
}

/** Returns the width in points at which none of `texts` wraps. */
function measureColumn(texts: readonly string[]): number {
  let maxLength = 0;
  for (const text of texts) {
    if (text.length <= maxLength) continue;
    for (const line of text.split('\n')) maxLength = Math.max(maxLength, line.length);
  }
  return Math.ceil(maxLength * CHARACTER_WIDTH + 2 * CELL_PADDING_X);
}

/**
 * Divides the table width by weight, then moves unused width to the columns that would wrap. Small shortfalls are
 * filled first, so that a number or terminal stays on one line before a description does.
 */
export function computeColumnWidths(
  columns: readonly ReportColumn[],
  rows: readonly ReportCell[][],
): number[] {
  const totalWeight = columns.reduce((sum, { weight }) => sum + weight, 0);
  const sizes = columns.map(({ header, weight }, index) => {
    const width = Math.floor((CONTENT_WIDTH * weight) / totalWeight);
    return {
      width,
      shortfall: measureColumn([header, ...rows.map((row) => getCellText(row[index]))]) - width,
    };
  });
  const wideColumns = sizes.filter(({ shortfall }) => shortfall < 0);
  const narrowColumns = sizes
    .filter(({ shortfall }) => shortfall > 0)
    .sort((left, right) => left.shortfall - right.shortfall);
  const unusedWidth = wideColumns.reduce((sum, { shortfall }) => sum - shortfall, 0);
  let movedWidth = 0;
  for (const [index, column] of narrowColumns.entries()) {
    const extraWidth = Math.min(
      column.shortfall,
      Math.floor((unusedWidth - movedWidth) / (narrowColumns.length - index)),
    );
    column.width += extraWidth;
    movedWidth += extraWidth;
  }
  for (const column of wideColumns) column.width += Math.floor((column.shortfall * movedWidth) / unusedWidth);
  return sizes.map(({ width }) => width);
}
