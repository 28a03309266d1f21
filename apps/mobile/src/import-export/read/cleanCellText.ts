/** NUL, zero-width spaces and direction marks arrive with text that was pasted from a web page or a PDF. */
const INVISIBLE_PATTERN = /[\0\u200B\u200E\u200F\u2060\uFEFF]/g;

export function cleanCellText(text: string): string {
  return text && text.replace(INVISIBLE_PATTERN, '').trim();
}

export function normalizeLineBreaks(text: string): string {
  return text.includes('\r') ? text.replace(/\r\r?\n|\r/g, '\n') : text;
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}
