export function groupBy<T, K>(items: Iterable<T>, keyOf: (item: T) => K): Map<K, T[]> {
  const groups = new Map<K, T[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** A `groupBy` that remembers its result for each list, so a list must not change afterwards. */
export function groupingOnce<Item, K>(
  keyOf: (item: Item) => K,
): <T extends Item>(items: readonly T[]) => ReadonlyMap<K, readonly T[]> {
  const known = new WeakMap<readonly Item[], Map<K, Item[]>>();
  return <T extends Item>(items: readonly T[]) => {
    const groups = known.get(items) ?? groupBy(items, keyOf);
    known.set(items, groups);
    return groups as Map<K, T[]>;
  };
}

export const indexById = <T extends { id: string }>(items: readonly T[]): Map<string, T> =>
  new Map(items.map((item) => [item.id, item]));

export const distinct = <T>(items: Iterable<T>): T[] => [...new Set(items)];

export const withoutBlanks = <T>(items: readonly (T | null | undefined | false)[]): T[] =>
  items.filter((item): item is T => item !== null && item !== undefined && item !== false);

export const toggled = <T>(items: readonly T[], item: T): T[] =>
  items.includes(item) ? items.filter((other) => other !== item) : [...items, item];

export function compareText(a: string, b: string): number {
  if (a === b) return 0;
  return a < b ? -1 : 1;
}

export const sum = (values: readonly number[]): number => values.reduce((a, b) => a + b, 0);

export const mean = (values: readonly number[]): number | null =>
  values.length ? sum(values) / values.length : null;

export function median(values: readonly number[]): number | null {
  const sorted = [...values].sort((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  return mean(sorted.slice(Math.floor(middle), Math.ceil(middle) + 1));
}
