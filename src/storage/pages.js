export const FORMAT_VERSION = 1;

// Android cannot read a SQLite row over about 2 MB (1 MB on some phones), so
// JSON longer than MAX_PAGE_LENGTH UTF-16 units continues in numbered keys.
export const MAX_PAGE_LENGTH = 250_000;

// A split leaves free space, so that editing a record does not shift every
// later page.
const SPLIT_PAGE_LENGTH = 225_000;

export function getPageKey(key, pageIndex) {
  return pageIndex === 0 ? key : `${key}.${pageIndex}`;
}

export function serializePage(records) {
  return JSON.stringify({version: FORMAT_VERSION, records});
}

/**
 * Returns, for each stored page, the index in records of its first remaining
 * record, or -1 when none remains.
 */
function findPageStarts(storedPages, records) {
  // Most writes keep the first record of every page, and never build this set.
  let recordSet = null;
  let previousStart = 0;
  return storedPages.map((page, pageIndex) => {
    if (pageIndex === 0) {
      return 0;
    }
    let start = recordSet ? -1 : records.indexOf(page[0], previousStart);
    if (start === -1 && page.length > 0) {
      recordSet ??= new Set(records);
      const firstRecord = page.find(record => recordSet.has(record));
      start = firstRecord ? records.indexOf(firstRecord, previousStart) : -1;
    }
    previousStart = Math.max(start, previousStart);
    return start;
  });
}

/**
 * Keeps each stored record on its page; a new record follows its neighbour. An
 * emptied page stays unless it is the last, so that later pages keep their keys.
 */
function groupByStoredPage(storedPages, records) {
  const starts =
    storedPages.length > 0 ? findPageStarts(storedPages, records) : [0];
  const groups = [];
  let endIndex = records.length;
  for (const start of starts.toReversed()) {
    const startIndex = start === -1 ? endIndex : start;
    if (groups.length > 0 || startIndex < endIndex) {
      groups.push(records.slice(startIndex, endIndex));
    }
    endIndex = startIndex;
  }
  return groups.length > 0 ? groups.reverse() : [[]];
}

function splitRecords(records) {
  const chunks = [];
  let chunkLength = Infinity;
  for (const record of records) {
    const recordLength = JSON.stringify(record).length + 1;
    if (chunkLength + recordLength > SPLIT_PAGE_LENGTH) {
      chunks.push([]);
      chunkLength = 0;
    }
    chunks[chunks.length - 1].push(record);
    chunkLength += recordLength;
  }
  return chunks;
}

function hasSameRecords(records, storedRecords) {
  return (
    records.length === storedRecords?.length &&
    records.every((record, index) => record === storedRecords[index])
  );
}

/**
 * Distributes records over at least one page, as [{records, json}]. Records are
 * immutable and compared by identity; json is null for a page that equals the
 * page of storedPages at its index.
 */
export function planPages(storedPages, records) {
  const pages = [];
  const addPage = (pageRecords, json = serializePage(pageRecords)) =>
    pages.push({records: pageRecords, json});

  let overflow = [];
  for (const group of groupByStoredPage(storedPages, records)) {
    const pageRecords = overflow.concat(group);
    overflow = [];
    if (hasSameRecords(pageRecords, storedPages[pages.length])) {
      addPage(pageRecords, null);
      continue;
    }
    const json = serializePage(pageRecords);
    if (json.length <= MAX_PAGE_LENGTH) {
      addPage(pageRecords, json);
      continue;
    }
    const chunks = splitRecords(pageRecords);
    overflow = chunks.pop();
    chunks.forEach(chunk => addPage(chunk));
  }
  if (overflow.length > 0) {
    addPage(overflow);
  }
  return pages;
}
