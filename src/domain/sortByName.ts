import { normalizeText } from './normalizeText';

/** Returns a copy in alphabetical order, ignoring case and accents. */
export function sortByName<Item extends { name: string }>(items: Item[]): Item[] {
  return items
    .map((item) => ({ item, sortKey: normalizeText(item.name) }))
    .sort((first, second) => Number(first.sortKey > second.sortKey) - Number(first.sortKey < second.sortKey))
    .map(({ item }) => item);
}
