const TRANSLITERATIONS: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue', ß: 'ss' };
const UMLAUT_PATTERN = /[äöüß]/g;
const SEPARATOR_PATTERN = /[\s!-/:-@[-`{-~°º–—]+/;

/** Makes text comparable regardless of letter case, composed accents, no-break spaces and full-width forms. */
export function foldText(text: string): string {
  return (/[^\0-~]/.test(text) ? text.normalize('NFKC') : text).toLowerCase();
}

/** Splits text into lower-case words without punctuation, with umlauts spelled as `ae`, `oe` and `ue`. */
export function splitWords(text: string): string[] {
  return foldText(text)
    .replace(UMLAUT_PATTERN, (character) => TRANSLITERATIONS[character] ?? character)
    .split(SEPARATOR_PATTERN)
    .filter(Boolean);
}

export function normalizeTerm(text: string): string {
  return splitWords(text).join('');
}

export function splitTerms(commaSeparatedTerms: string): string[] {
  return commaSeparatedTerms.split(',').map((term) => term.trim());
}

/** Creates a lookup from comma-separated terms per value. It ignores case, spaces and punctuation. */
export function createTermLookup<Value extends string>(
  termsByValue: Record<Value, string>,
): (text: string) => Value | undefined {
  const valuesByTerm = new Map<string, Value>();
  for (const value of Object.keys(termsByValue) as Value[]) {
    for (const term of splitTerms(termsByValue[value])) valuesByTerm.set(normalizeTerm(term), value);
  }
  return (text) => valuesByTerm.get(text.toLowerCase()) ?? valuesByTerm.get(normalizeTerm(text));
}

const PLACEHOLDER_PATTERN = /^([-–—/]*|n[./]?a\.?|null|none)$/i;

/** True for an empty cell and for what people type to mean one. */
export function isPlaceholder(text: string): boolean {
  return PLACEHOLDER_PATTERN.test(text);
}
