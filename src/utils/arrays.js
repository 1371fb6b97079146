/** Returns a copy of items with the item at fromIndex moved to toIndex. */
export function moveItem(items, fromIndex, toIndex) {
  return items.toSpliced(fromIndex, 1).toSpliced(toIndex, 0, items[fromIndex]);
}
