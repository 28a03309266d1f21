const DECIMAL_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d+)?$/i;

/** Parses a finite number with a decimal point or comma. Returns undefined for any other text. */
export function parseDecimal(text: string): number | undefined {
  const trimmedText = text.trim();
  if (!DECIMAL_PATTERN.test(trimmedText)) return undefined;
  const value = Number(trimmedText.replace(',', '.'));
  return Number.isFinite(value) ? value : undefined;
}
