import { CHARACTER_WIDTH } from './metrics';

const SIMPLE_LINE_PATTERN = /^[ -~\u00a0-\u052f]*$/;
const LINE_BREAK_PATTERN = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/;
const CONTROL_CHARACTER_PATTERN = /[^ -~\u00a0-\uffff]/g;
const WIDE_CHARACTER_PATTERN = /[\u0530-\u{10ffff}]/gu;

/** Characters beyond Latin, Greek and Cyrillic may come from a fallback font that is up to twice as wide. */
function countColumns(text: string): number {
  return text.length + (text.match(WIDE_CHARACTER_PATTERN)?.length ?? 0);
}

/** An upper bound for the width of one line at the body font size, in points. */
export function measureLineWidth(line: string): number {
  return countColumns(line) * CHARACTER_WIDTH;
}

/** Breaks after a space, or else after a path separator, or else between characters. */
function splitIntoTokens(paragraph: string, maxColumnCount: number): string[] {
  const splitIfTooLong = (token: string, pattern: RegExp) =>
    (countColumns(token.trimEnd()) > maxColumnCount && token.match(pattern)) || token;
  const words: string[] = paragraph.match(/[^ ]+ *| +/g) ?? [];
  if (words.every((word) => word.length * 2 <= maxColumnCount)) return words;
  return words
    .flatMap((word) => splitIfTooLong(word, /[^._:/-]+[._:/-]?|./gu))
    .flatMap((part) => splitIfTooLong(part, /./gu));
}

function wrapParagraph(paragraph: string, maxColumnCount: number, lines: string[]): void {
  if (countColumns(paragraph) <= maxColumnCount) return void lines.push(paragraph);
  let line = '';
  for (const token of splitIntoTokens(paragraph, maxColumnCount)) {
    const visibleText = token.trimEnd();
    if (line !== '' && visibleText !== '' && countColumns(line + visibleText) > maxColumnCount) {
      lines.push(line.trimEnd());
      line = '';
    }
    line += token;
  }
  lines.push(line.trimEnd());
}

/** Splits `text` into lines that fit `width` points. Control characters other than line breaks become spaces. */
export function wrapText(text: string, width: number): string[] {
  const maxColumnCount = Math.max(3, Math.floor(width / CHARACTER_WIDTH));
  if (text.length <= maxColumnCount && SIMPLE_LINE_PATTERN.test(text)) return [text];
  const lines: string[] = [];
  for (const paragraph of text.split(LINE_BREAK_PATTERN))
    wrapParagraph(paragraph.replace(CONTROL_CHARACTER_PATTERN, ' '), maxColumnCount, lines);
  return lines;
}
