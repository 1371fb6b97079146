import {getPageKey, planPages} from '../../src/storage/pages';

/**
 * Returns the storageRows option of createPhone. collections maps a storage
 * key to its records, or to the record of a single-record collection.
 */
export function buildStorageRows(collections) {
  return Object.fromEntries(
    Object.entries(collections).flatMap(([key, records]) =>
      planPages([], [records].flat()).map((page, pageIndex) => [
        getPageKey(key, pageIndex),
        page.json,
      ]),
    ),
  );
}

/** Returns the records under key, given storageRows as a Map. */
export function readStoredRecords(storageRows, key) {
  const pages = [];
  while (storageRows.has(getPageKey(key, pages.length))) {
    pages.push(JSON.parse(storageRows.get(getPageKey(key, pages.length))));
  }
  return pages.flatMap(page => page.records);
}
