export function splitSearchWords(query: string): string[] {
  return query.toLowerCase().match(/\S+/g) ?? [];
}

export function containsWords(lowerCaseText: string, words: readonly string[]): boolean {
  for (const word of words) if (!lowerCaseText.includes(word)) return false;
  return true;
}

/** Returns a predicate that is true for text with every word of `query`, in any order and letter case. */
export function createTextMatcher(query: string): (text: string) => boolean {
  const words = splitSearchWords(query);
  if (words.length === 0) return () => true;
  return (text) => containsWords(text.toLowerCase(), words);
}
