/** A sorted copy, or the list itself when it is in order already, as Health's lists mostly are. */
export function sortedBy<T>(items: readonly T[], compare: (a: T, b: T) => number): readonly T[] {
  let previous: T | undefined;
  for (const item of items) {
    if (previous !== undefined && compare(previous, item) > 0) return items.slice().sort(compare);
    previous = item;
  }
  return items;
}

/** Sorted, without the items that compare as equal to an earlier one. */
export function distinctBy<T>(items: readonly T[], compare: (a: T, b: T) => number): T[] {
  let previous: T | undefined;
  return sortedBy(items, compare).filter((item) => {
    const repeated = previous !== undefined && compare(previous, item) === 0;
    previous = item;
    return !repeated;
  });
}

export function groupBy<T, Key>(items: readonly T[], keyOf: (item: T) => Key): Map<Key, T[]> {
  const groups = new Map<Key, T[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** By code unit, so that the order is the same in every locale. */
export function compareText(a: string, b: string): number {
  return a === b ? 0 : a < b ? -1 : 1;
}

export function present<T>(value: T | null | undefined): value is T {
  return value !== null && value !== undefined;
}

/** A copy of the map with these items in it, each under its date. */
export function withDated<T extends { date: number }>(
  map: ReadonlyMap<number, T>,
  items: readonly T[],
): ReadonlyMap<number, T> {
  if (items.length === 0) return map;
  const next = new Map(map);
  for (const item of items) next.set(item.date, item);
  return next;
}

/** For plain data whose keys are in one order. */
export function sameData(a: unknown, b: unknown): boolean {
  return a === b || JSON.stringify(a) === JSON.stringify(b);
}
