import {z} from 'zod/v3';

const FORMAT_VERSION = 1;

// Android cannot read a SQLite row over about 2 MB (1 MB on some phones), so
// JSON longer than MAX_PAGE_LENGTH UTF-16 units continues in numbered keys.
export const MAX_PAGE_LENGTH = 250_000;

// A split leaves free space, so that editing a record does not shift every
// later page.
const SPLIT_PAGE_LENGTH = 225_000;

const envelopeSchema = z.object({
  version: z.number().int().positive(),
  records: z.unknown(),
});

export function getPageKey(key, pageIndex) {
  return pageIndex === 0 ? key : `${key}.${pageIndex}`;
}

export function serializePage(records) {
  return JSON.stringify({version: FORMAT_VERSION, records});
}

function parseEnvelope(json) {
  try {
    return envelopeSchema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

/**
 * Returns {records, isDamaged, isNewerVersion}. records holds the entries that
 * satisfy recordSchema; isDamaged is true when anything else was present.
 */
export function parsePage(json, recordSchema) {
  const envelope = parseEnvelope(json);
  const isNewerVersion = envelope !== null && envelope.version > FORMAT_VERSION;
  if (isNewerVersion || !Array.isArray(envelope?.records)) {
    return {records: [], isDamaged: !isNewerVersion, isNewerVersion};
  }
  const records = [];
  for (const entry of envelope.records) {
    const result = recordSchema.safeParse(entry);
    if (result.success) {
      records.push(result.data);
    }
  }
  const isDamaged = records.length < envelope.records.length;
  return {records, isDamaged, isNewerVersion};
}

/** Returns the index in records of the first record of page that remains, or -1. */
function findPageStart(page, records, fromIndex) {
  const firstRecord = page.find(record => records.includes(record, fromIndex));
  return records.indexOf(firstRecord, fromIndex);
}

/** Keeps each stored record on its page; a new record follows its neighbour. */
function groupByStoredPage(storedPages, records) {
  const startIndexes = [0];
  for (const page of storedPages.slice(1)) {
    const startIndex = findPageStart(page, records, startIndexes.at(-1));
    if (startIndex !== -1) {
      startIndexes.push(startIndex);
    }
  }
  return startIndexes
    .map((startIndex, index) =>
      records.slice(startIndex, startIndexes[index + 1]),
    )
    .filter(group => group.length > 0);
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
  if (overflow.length > 0 || pages.length === 0) {
    addPage(overflow);
  }
  return pages;
}
