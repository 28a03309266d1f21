export interface Identified {
  id: string;
}

export function indexById<Item extends Identified>(items: readonly Item[] = []): Map<string, Item> {
  const itemsById = new Map<string, Item>();
  for (const item of items) itemsById.set(item.id, item);
  return itemsById;
}

export function appendToGroup<Item>(groups: Map<string, Item[]>, key: string, item: Item): void {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}

/** Maps each key to its only item, or to undefined if several items have it. */
export function indexUniqueItems<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
): Map<string, Item | undefined> {
  const itemsByKey = new Map<string, Item | undefined>();
  for (const item of items) {
    const key = getKey(item);
    itemsByKey.set(key, itemsByKey.has(key) ? undefined : item);
  }
  return itemsByKey;
}
