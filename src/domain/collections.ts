export const groupBy = <Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> => {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
};

export const indexById = <Item extends { id: string }>(items: readonly Item[]): Map<string, Item> =>
  new Map(items.map(item => [item.id, item]));

export const sumBy = <Item>(items: readonly Item[], getValue: (item: Item) => number): number =>
  items.reduce((total, item) => total + getValue(item), 0);

/** Returns a copy in ascending order of `getKey`. Equal keys keep their order. */
export const sortBy = <Item>(
  items: readonly Item[],
  getKey: (item: Item) => string | number,
): Item[] =>
  items
    .map((item, index) => ({ item, index, key: getKey(item) }))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key) || a.index - b.index)
    .map(entry => entry.item);

export const splitIntoBatches = <Item>(items: readonly Item[], batchSize: number): Item[][] =>
  Array.from({ length: Math.ceil(items.length / batchSize) }, (_, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize),
  );
