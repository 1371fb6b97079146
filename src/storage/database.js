import {hashText} from '../utils/text';
import {getPageKey, parsePage, planPages, serializePage} from './pages';

function getRecoveryKey(pageKey, json) {
  return `recovery/${pageKey}/${hashText(json).slice(0, 16)}`;
}

/** Returns the rows to set and to remove so that key holds records. */
function planWrite(key, records, {storedPages, recoveryRows}) {
  // A damaged page differs from the records parsed from it, so no page of a
  // damaged collection counts as unchanged.
  const isDamaged = Object.keys(recoveryRows).length > 0;
  const pages = planPages(isDamaged ? [] : storedPages, records);
  const rows = {...recoveryRows};
  pages.forEach(({json}, pageIndex) => {
    if (json !== null) {
      rows[getPageKey(key, pageIndex)] = json;
    }
  });
  // Only setMany is atomic, so it empties surplus pages before their removal.
  const surplusKeys = storedPages
    .map((_, pageIndex) => getPageKey(key, pageIndex))
    .slice(pages.length);
  surplusKeys.forEach(pageKey => {
    rows[pageKey] = serializePage([]);
  });
  return {key, records, pages, rows, surplusKeys};
}

/** Stores collections of immutable records in the storage service. */
export function createDatabase(storage) {
  const readableCollections = new Map();
  const unwrittenCollections = new Map();
  let lastFlush = Promise.resolve();
  let queuedFlush = null;

  // Pages are read one at a time, so that a gesture can run between two of them.
  async function readPages(key, recordSchema) {
    const pages = [];
    while (true) {
      const pageKey = getPageKey(key, pages.length);
      const {[pageKey]: json} = await storage.getMany([pageKey]);
      if (json === null) {
        return pages;
      }
      pages.push({pageKey, json, ...parsePage(json, recordSchema)});
    }
  }

  async function flushWrites() {
    queuedFlush = null;
    const plans = [...unwrittenCollections].map(([key, records]) =>
      planWrite(key, records, readableCollections.get(key)),
    );
    const rows = Object.assign({}, ...plans.map(plan => plan.rows));
    try {
      if (Object.keys(rows).length > 0) {
        await storage.setMany(rows);
      }
    } catch {
      return false;
    }
    for (const {key, records, pages} of plans) {
      const storedPages = pages.map(page => page.records);
      readableCollections.set(key, {storedPages, recoveryRows: {}});
      if (unwrittenCollections.get(key) === records) {
        unwrittenCollections.delete(key);
      }
    }
    const surplusKeys = plans.flatMap(plan => plan.surplusKeys);
    if (surplusKeys.length > 0) {
      // A surplus page that cannot be removed is empty, so it changes no read.
      await storage.removeMany(surplusKeys).catch(() => {});
    }
    return true;
  }

  return {
    /**
     * Resolves with {status, records, isDamaged}, where status is 'ready',
     * 'read_failed' or 'newer_version'. Only 'ready' makes key writable.
     */
    async readCollection(key, recordSchema) {
      const pages = await readPages(key, recordSchema).catch(() => null);
      if (pages === null) {
        return {status: 'read_failed'};
      }
      if (pages.some(page => page.isNewerVersion)) {
        return {status: 'newer_version'};
      }
      const damagedPages = pages.filter(page => page.isDamaged);
      const storedPages = pages.map(page => page.records);
      const recoveryRows = Object.fromEntries(
        damagedPages.map(({pageKey, json}) => [
          getRecoveryKey(pageKey, json),
          json,
        ]),
      );
      readableCollections.set(key, {storedPages, recoveryRows});
      return {
        status: 'ready',
        records: [].concat(...storedPages),
        isDamaged: damagedPages.length > 0,
      };
    },

    /**
     * Resolves with whether records were stored. Writes made in one synchronous
     * run share one atomic setMany, and a failed write joins the next one.
     */
    writeCollection(key, records) {
      if (!readableCollections.has(key)) {
        return Promise.resolve(false);
      }
      unwrittenCollections.set(key, records);
      if (queuedFlush === null) {
        queuedFlush = lastFlush.then(flushWrites);
        lastFlush = queuedFlush;
      }
      return queuedFlush;
    },
  };
}
