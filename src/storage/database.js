import {observable, runInAction} from 'mobx';
import {getPageKey, planPages, serializePage} from './pages';
import {parsePage} from './parsing';
import {getRecoveryKey, removeObsoleteData} from './recovery';

export const READ_STATUSES = {
  loading: 'loading',
  ready: 'ready',
  failed: 'read_failed',
  newerVersion: 'newer_version',
};

const hasEntries = object => Object.keys(object).length > 0;

/** Returns the rows to set and to remove so that key holds records. */
function planWrite(key, records, {storedPages, recoveryRows}) {
  // A damaged page differs from the records parsed from it, so no page of a
  // damaged collection counts as unchanged.
  const isDamaged = hasEntries(recoveryRows);
  const pages = planPages(isDamaged ? [] : storedPages, records);
  const rows = {...recoveryRows};
  pages.forEach(({json}, pageIndex) => {
    if (json !== null) {
      rows[getPageKey(key, pageIndex)] = json;
    }
  });
  // Only setMany is atomic, so it empties surplus pages before their removal.
  const surplusKeys = [];
  storedPages.slice(pages.length).forEach((page, index) => {
    const pageKey = getPageKey(key, pages.length + index);
    surplusKeys.push(pageKey);
    if (isDamaged || page.length > 0) {
      rows[pageKey] = serializePage([]);
    }
  });
  return {key, records, pages, rows, surplusKeys};
}

/** Stores collections of immutable records in the storage service. */
export function createDatabase({storage, logFailure}) {
  const recordSchemas = new Map();
  const readableCollections = new Map();
  const unwrittenCollections = new Map();
  const damagedKeys = observable.set();
  const failedKeys = observable.set();
  let lastTask = Promise.resolve();
  let queuedFlush = null;

  function enqueueTask(task) {
    const result = lastTask.then(task).catch(error => {
      logFailure('writeStorage', error);
      return false;
    });
    lastTask = result;
    return result;
  }

  // Pages are read one at a time, so that a gesture can run between two of them.
  async function readPages(key, recordSchema) {
    const pages = [];
    while (true) {
      const pageKey = getPageKey(key, pages.length);
      const {[pageKey]: json} = await storage.getMany([pageKey]);
      if (json === null) {
        return pages;
      }
      pages.push({pageKey, ...parsePage(json, recordSchema)});
    }
  }

  /** Stores the unwritten collections and extraEntries in one atomic setMany. */
  async function storeCollections(extraEntries = []) {
    const pendingCollections = new Map(unwrittenCollections);
    const plans = [...new Map([...pendingCollections, ...extraEntries])].map(
      ([key, records]) => planWrite(key, records, readableCollections.get(key)),
    );
    const rows = Object.assign({}, ...plans.map(plan => plan.rows));
    try {
      if (hasEntries(rows)) {
        await storage.setMany(rows);
      }
    } catch (error) {
      logFailure('writeStorage', error);
      runInAction(() => failedKeys.replace([...pendingCollections.keys()]));
      return false;
    }
    runInAction(() => {
      failedKeys.clear();
      for (const {key, pages} of plans) {
        const storedPages = pages.map(page => page.records);
        readableCollections.set(key, {storedPages, recoveryRows: {}});
        damagedKeys.delete(key);
        if (unwrittenCollections.get(key) === pendingCollections.get(key)) {
          unwrittenCollections.delete(key);
        }
      }
    });
    const surplusKeys = plans.flatMap(plan => plan.surplusKeys);
    if (surplusKeys.length > 0) {
      // A surplus page that cannot be removed is empty, so it changes no read.
      await storage
        .removeMany(surplusKeys)
        .catch(error => logFailure('removeSurplusPages', error));
    }
    return true;
  }

  /** Resolves with whether every unwritten collection was stored. */
  function flushWrites() {
    queuedFlush ??= enqueueTask(() => {
      queuedFlush = null;
      return storeCollections();
    });
    return queuedFlush;
  }

  return {
    flushWrites,

    /** Observable: the stored value of key has an invalid part. */
    isDamaged: key => damagedKeys.has(key),

    /** Observable: the last attempt to store the value of key failed. */
    hasFailedWrite: key => failedKeys.has(key),

    /**
     * Resolves with {status, records}. Only READ_STATUSES.ready comes with
     * records, and makes key writable.
     */
    async readCollection(key, recordSchema) {
      recordSchemas.set(key, recordSchema);
      let pages;
      try {
        pages = await readPages(key, recordSchema);
      } catch (error) {
        logFailure('readStorage', error);
        return {status: READ_STATUSES.failed};
      }
      if (pages.some(page => page.isNewerVersion)) {
        return {status: READ_STATUSES.newerVersion};
      }
      const storedPages = pages.map(page => page.records);
      const recoveryRows = Object.fromEntries(
        pages
          .filter(page => page.recoveryJson !== null)
          .map(({pageKey, recoveryJson}) => [
            getRecoveryKey(pageKey, recoveryJson),
            recoveryJson,
          ]),
      );
      readableCollections.set(key, {storedPages, recoveryRows});
      if (hasEntries(recoveryRows)) {
        runInAction(() => damagedKeys.add(key));
      }
      return {status: READ_STATUSES.ready, records: [].concat(...storedPages)};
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
      return flushWrites();
    },

    /**
     * Stores the [key, records] entries that getEntries returns once earlier
     * writes have ended, and calls onStored before a later write begins.
     * Resolves with whether they were stored; after a failure they are dropped.
     */
    commitCollections(getEntries, onStored) {
      return enqueueTask(async () => {
        const isStored = await storeCollections(getEntries());
        if (isStored) {
          onStored();
        }
        return isStored;
      });
    },

    /** Resolves with whether it completed. It covers the keys read so far. */
    async removeObsoleteData() {
      try {
        await removeObsoleteData(storage, recordSchemas);
        return true;
      } catch (error) {
        logFailure('removeObsoleteData', error);
        return false;
      }
    },
  };
}
