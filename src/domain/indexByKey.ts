/** Groups `items` in their original order. Hermes lacks Map.groupBy. */
export function indexByKey<Item, Key>(
  items: Item[],
  getKey: (item: Item) => Key,
): Map<Key, [Item, ...Item[]]> {
  const index = new Map<Key, [Item, ...Item[]]>();
  for (const item of items) {
    const key = getKey(item);
    const siblings = index.get(key);
    if (siblings) siblings.push(item);
    else index.set(key, [item]);
  }
  return index;
}
