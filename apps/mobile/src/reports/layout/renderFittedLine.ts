import { escape as escapeHtml } from 'html-escaper';

import { FONT_SIZE } from './metrics';
import { measureLineWidth } from './wrapText';

/** Renders `text` as one line for a box of fixed height, below `fontSize` if it would not fit `width` points. */
export function renderFittedLine(text: string, width: number, fontSize: number): string {
  const line = text.replace(/\s+/g, ' ');
  const fittedSize = Math.floor((100 * FONT_SIZE * width) / measureLineWidth(line)) / 100;
  return fittedSize < fontSize
    ? `<span style="font-size:${fittedSize}pt;line-height:0">${escapeHtml(line)}</span>`
    : escapeHtml(line);
}
