import isEqual from 'lodash/isEqual';

/** Puts one user's edits of a list on top of another's. An item that both changed stays as `mine` has it. */
export function mergeLists<Item extends { id: string }>(
  mine: Item[],
  before: Item[],
  theirs: Item[],
): Item[] {
  const findIn = (list: Item[], { id }: Item): Item | undefined => list.find((item) => item.id === id);
  if (isEqual(mine, before)) return theirs;
  const merged = mine.flatMap((item) =>
    isEqual(item, findIn(before, item)) ? (findIn(theirs, item) ?? []) : item,
  );
  theirs.forEach((item, index) => {
    if (!findIn(before, item) && !findIn(mine, item)) merged.splice(index, 0, item);
  });
  return merged;
}
