/** Returns a sorted copy. `getTime` returns UTC ISO strings, whose text order is their time order. */
export function sortNewestFirst<Item>(items: Item[], getTime: (item: Item) => string): Item[] {
  return [...items].sort(
    (left, right) => Number(getTime(left) < getTime(right)) - Number(getTime(left) > getTime(right)),
  );
}
