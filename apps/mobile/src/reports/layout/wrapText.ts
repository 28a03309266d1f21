import { CHARACTER_WIDTH } from './metrics';

const SIMPLE_LINE_PATTERN = /^[ -\u052f]*$/;

/** Characters beyond Latin, Greek and Cyrillic may come from a fallback font that is up to twice as wide. */
function countColumns(text: string): number {
  if (SIMPLE_LINE_PATTERN.test(text)) return text.length;
  let columnCount = text.length;
  for (const character of text) if (character > '\u052f') columnCount += 1;
  return columnCount;
}

/** Splits `text` into lines that fit `width` points: after a space or separator, or inside a word that is too long. */
export function wrapText(text: string, width: number): string[] {
  const maxColumnCount = Math.max(3, Math.floor(width / CHARACTER_WIDTH));
  if (text.length <= maxColumnCount && SIMPLE_LINE_PATTERN.test(text)) return [text];
  const lines: string[] = [];
  for (const paragraph of text.replaceAll('\t', ' ').split(/\r\n?|\n/)) {
    let line = '';
    const appendToken = (token: string) => {
      if (line !== '' && countColumns(line + token.trimEnd()) > maxColumnCount) {
        lines.push(line.trimEnd());
        line = '';
      }
      line += token;
    };
    const splitIfTooLong = (token: string, pattern: RegExp) =>
      (countColumns(token.trimEnd()) > maxColumnCount && token.match(pattern)) || [token];
    for (const word of paragraph.match(/[^ ]+ *| +/g) ?? []) {
      for (const part of splitIfTooLong(word, /[^._:/-]+[._:/-]?|./gsu))
        splitIfTooLong(part, /./gsu).forEach(appendToken);
    }
    lines.push(line.trimEnd());
  }
  return lines;
}
