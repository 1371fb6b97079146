function getOrCompute(cache, key, compute) {
  if (!cache.has(key)) {
    cache.set(key, compute(key));
  }
  return cache.get(key);
}

/**
 * Returns a cache of createEntry(item) for immutable arrays of immutable items.
 * A changed array reuses the entries of the items that it still holds.
 */
export function createSearchIndex(createEntry) {
  let itemEntries = new WeakMap();
  let arrayEntries = new WeakMap();

  const createEntries = items =>
    items.map(item => getOrCompute(itemEntries, item, createEntry));

  return {
    /** Returns the entry of each of items, in the same order. */
    getEntries: items => getOrCompute(arrayEntries, items, createEntries),

    /** Frees every entry. getEntries computes them again when it is called. */
    releaseEntries() {
      itemEntries = new WeakMap();
      arrayEntries = new WeakMap();
    },
  };
}
