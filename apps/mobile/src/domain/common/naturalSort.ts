const DIGIT_RUN_PATTERN = /\d+/g;

function padDigitRun(digits: string): string {
  return digits.padStart(10, '0');
}

/**
 * Returns a key whose code unit order is the case-insensitive natural order of `text`: X2 before X10.
 * Intl.Collator gives the same order, but on Hermes it calls into the platform for every comparison.
 */
export function createNaturalSortKey(text: string): string {
  return text.toLowerCase().replace(DIGIT_RUN_PATTERN, padDigitRun);
}

export interface SortEntry<Item> {
  key: string;
  item: Item;
}

export function compareKeys(left: { key: string }, right: { key: string }): number {
  return left.key < right.key ? -1 : left.key > right.key ? 1 : 0;
}

export function createSortedEntries<Item>(
  items: readonly Item[],
  getText: (item: Item) => string,
): SortEntry<Item>[] {
  return items.map((item) => ({ key: createNaturalSortKey(getText(item)), item })).sort(compareKeys);
}

export function sortNaturally<Item>(items: readonly Item[], getText: (item: Item) => string): Item[] {
  return createSortedEntries(items, getText).map(({ item }) => item);
}

export function mergeSortedEntries<Item>(
  left: readonly SortEntry<Item>[],
  right: readonly SortEntry<Item>[],
): SortEntry<Item>[] {
  const merged: SortEntry<Item>[] = [];
  let leftIndex = 0;
  for (const entry of right) {
    for (let next = left[leftIndex]; next && next.key <= entry.key; next = left[++leftIndex])
      merged.push(next);
    merged.push(entry);
  }
  return merged.concat(left.slice(leftIndex));
}
