/** Sorts a copy by a text key. ISO instants and folded names both order correctly as plain text. */
export function sortedBy<Item>(
  items: readonly Item[],
  keyOf: (item: Item) => string,
  order: 'asc' | 'desc' = 'asc',
): Item[] {
  const sign = order === 'asc' ? 1 : -1;
  return items
    .map((item) => ({ item, key: keyOf(item) }))
    .sort((a, b) => (a.key < b.key ? -sign : a.key > b.key ? sign : 0))
    .map(({ item }) => item);
}
