import { escape as escapeHtml } from 'html-escaper';

import type { ReportCell, ReportColumn } from '../types';
import { computeColumnWidths, getCellText } from './computeColumnWidths';
import { CELL_PADDING_X, CELL_PADDING_Y, LINE_HEIGHT } from './metrics';
import type { Fragment, PageWriter } from './PageWriter';
import { wrapText } from './wrapText';

/** A row with more lines would not fit a page, so it continues in a further row. */
const MAX_ROW_LINE_COUNT = 38;

function renderRow(cells: readonly ReportCell[], widths: readonly number[], className: string): Fragment[] {
  const cellLines = widths.map((width, index) =>
    wrapText(getCellText(cells[index]), width - 2 * CELL_PADDING_X),
  );
  const lineCount = cellLines.reduce((maximum, lines) => Math.max(maximum, lines.length), 1);
  const fragments: Fragment[] = [];
  for (let start = 0; start < lineCount; start += MAX_ROW_LINE_COUNT) {
    const end = Math.min(lineCount, start + MAX_ROW_LINE_COUNT);
    const height = (end - start) * LINE_HEIGHT + 2 * CELL_PADDING_Y;
    let html = `<div class="${className}" style="height:${height}pt">`;
    cellLines.forEach((lines, index) => {
      const cell = cells[index];
      const toneAttribute = typeof cell === 'object' ? ` class="${cell.tone}"` : '';
      html += `<p style="width:${widths[index]}pt"${toneAttribute}>${escapeHtml(lines.slice(start, end).join('\n'))}</p>`;
    });
    fragments.push({ html: `${html}</div>`, height });
  }
  return fragments;
}

/** Yields after each row, so that the caller can report progress. */
export function* writeTable(
  writer: PageWriter,
  columns: readonly ReportColumn[],
  rows: readonly ReportCell[][],
): Generator<void> {
  const widths = computeColumnWidths(columns, rows);
  const [header] = renderRow(
    columns.map((column) => column.header),
    widths,
    'row header',
  );
  for (const row of rows) {
    for (const fragment of renderRow(row, widths, 'row')) writer.writeFragment(fragment, header);
    yield;
  }
}
