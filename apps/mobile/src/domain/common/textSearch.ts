export function splitSearchWords(query: string): string[] {
  return query.toLowerCase().match(/\S+/g) ?? [];
}

/** Returns a predicate that is true for text with every word of `query`, in any order and letter case. */
export function createTextMatcher(query: string): (text: string) => boolean {
  const words = splitSearchWords(query);
  if (words.length === 0) return () => true;
  return (text) => {
    const lowerCaseText = text.toLowerCase();
    return words.every((word) => lowerCaseText.includes(word));
  };
}
