/** Returns a copy of `set` that has all of `items`, or none of them. */
export function setMembership<Item>(
  set: ReadonlySet<Item>,
  items: readonly Item[],
  isMember: boolean,
): Set<Item> {
  const result = new Set(set);
  for (const item of items) {
    if (isMember) result.add(item);
    else result.delete(item);
  }
  return result;
}
