/** Adds the records whose ids are new. One that is already there is never changed. */
export function merged<Item extends { id: string }>(
  current: readonly Item[],
  incoming: readonly Item[]
): Item[] {
  const ids = new Set(current.map(({ id }) => id));
  return [...current, ...incoming.filter(({ id }) => !ids.has(id) && ids.add(id))];
}
