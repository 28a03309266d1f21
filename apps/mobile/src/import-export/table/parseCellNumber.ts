import { parseDecimal } from '../../domain/common/parseDecimal';

export type DecimalSeparator = '.' | ',';

/** A unit after a space, or one that cannot be mistaken for a multiplier or an exponent. */
const UNIT_PATTERN = /(\d)(\s+[a-zµΩ][a-zµΩ²³/\d]*|\s*(%|°[CF]?|m?bar|psi|rpm|Hz))$/i;
const GROUPED_PATTERN = /^[+-]?[1-9]\d{0,2}([.,'’\s])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d+)?$/;
/** "1,234" and "1.234" are each a fraction in one locale and a whole number in another. */
const AMBIGUOUS_PATTERN = /^[+-]?[1-9]\d{0,2}([.,])\d{3}$/;

function extractNumberText(text: string): string {
  return text
    .replace(/[！-～]/g, (character) => character.normalize('NFKC'))
    .replace(/^(=+\s*|')/, '')
    .replace(/^[−–]/, '-')
    .replace(UNIT_PATTERN, '$1')
    .replace(/^([\d.,]+)-$/, '-$1');
}

function removeGrouping(text: string): string {
  const groupSeparator = GROUPED_PATTERN.exec(text)?.[1];
  return groupSeparator === undefined ? text : text.replaceAll(groupSeparator, '');
}

/** Returns the decimal separators that the unambiguous numbers among `texts` use. */
export function listDecimalSeparators(texts: Iterable<string>): DecimalSeparator[] {
  const separators = new Set<DecimalSeparator>();
  for (const text of texts) {
    const numberText = extractNumberText(text);
    const digits = removeGrouping(numberText);
    if (AMBIGUOUS_PATTERN.test(numberText) || parseDecimal(digits) === undefined) continue;
    if (digits.includes(',')) separators.add(',');
    if (digits.includes('.')) separators.add('.');
  }
  return [...separators];
}

/**
 * Parses a number with either decimal separator, digit grouping and a unit. `getDecimalSeparator` is called only
 * for text that has two readings.
 */
export function parseCellNumber(
  text: string,
  getDecimalSeparator: () => DecimalSeparator | undefined,
): number | 'ambiguous' | undefined {
  const numberText = extractNumberText(text);
  const separator = AMBIGUOUS_PATTERN.exec(numberText)?.[1];
  if (separator !== undefined) {
    const decimalSeparator = getDecimalSeparator();
    if (decimalSeparator === undefined) return 'ambiguous';
    if (decimalSeparator === separator) return parseDecimal(numberText);
  }
  return parseDecimal(removeGrouping(numberText));
}
