import {runInAction} from 'mobx';
import {flow, getEnv, getRoot, types} from 'mobx-state-tree';
import {READ_STATUSES} from '../../storage/database';

const WRITE_FAILED_MESSAGE = 'Couldn’t save. Your phone may be out of space.';
const UNREADABLE_MESSAGE = 'Couldn’t save. Some saved data didn’t open.';

/**
 * Returns a model for the records stored under key. Records are plain immutable
 * objects, oldest first: one model per record loads over ten times slower.
 *
 * mergeRecords(storedRecords, collection) returns the records to hold after a
 * read; collection.records are then those written before that read succeeded.
 */
export function createCollectionModel({
  key,
  recordSchema,
  mergeRecords = storedRecords => storedRecords,
}) {
  return types
    .model(key, {
      readStatus: types.optional(
        types.enumeration(Object.values(READ_STATUSES)),
        READ_STATUSES.loading,
      ),
      hasUnmergedChanges: false,
    })
    .volatile(() => ({storageKey: key, records: []}))
    .views(self => ({
      get isLoading() {
        return self.readStatus === READ_STATUSES.loading;
      },
      get isReady() {
        return self.readStatus === READ_STATUSES.ready;
      },
      get isUnreadable() {
        return !self.isLoading && !self.isReady;
      },
      get isDamaged() {
        return getEnv(self).database.isDamaged(key);
      },
      /** True while a change could not be stored, and exists only in memory. */
      get hasFailedWrite() {
        return self.isUnreadable
          ? self.hasUnmergedChanges
          : getEnv(self).database.hasFailedWrite(key);
      },
    }))
    .actions(self => {
      const {database} = getEnv(self);
      let pendingRead = null;

      const readRecords = flow(function* () {
        const {status, records} = yield database.readCollection(
          key,
          recordSchema,
        );
        pendingRead = null;
        self.readStatus = status;
        if (self.isReady) {
          self.records = mergeRecords(records, self);
          if (self.hasUnmergedChanges) {
            self.hasUnmergedChanges = false;
            self.writeRecords(self.records, {isSilent: true});
          }
        }
      });

      return {
        /** Reads the records unless they are loaded; retries a failed read. */
        loadRecords() {
          if (self.isReady) {
            return Promise.resolve();
          }
          pendingRead ??= readRecords();
          return pendingRead;
        },

        /**
         * Holds records at once, and resolves with whether they were stored. A
         * failure shows a toast unless isSilent, which is for a write that the
         * user did not request.
         */
        writeRecords: flow(function* (records, {isSilent = false} = {}) {
          self.records = records;
          self.hasUnmergedChanges = !self.isReady;
          if (self.isLoading) {
            return false;
          }
          const isStored =
            self.isReady && (yield database.writeCollection(key, records));
          if (!isStored && !isSilent) {
            getRoot(self).toasts.showError(
              self.isReady ? WRITE_FAILED_MESSAGE : UNREADABLE_MESSAGE,
            );
          }
          return isStored;
        }),
      };
    });
}

/**
 * Applies each update(records) to its collection in one atomic write, and
 * resolves with whether it was stored. Unlike writeRecords, it changes nothing
 * in memory before that, and a failure is neither shown nor retried.
 *
 * updates is an array of {collection, update}. An update runs again when its
 * collection changed during the write. One that is not ready is updated in
 * memory only, so check isReady of those that must be stored.
 */
export function commitUpdates(updates) {
  const {database} = getEnv(updates[0].collection);
  let plans;

  function getEntries() {
    plans = updates.map(({collection, update}) => ({
      collection,
      update,
      previousRecords: collection.records,
      records: update(collection.records),
    }));
    return plans
      .filter(({collection}) => collection.isReady)
      .map(({collection, records}) => [collection.storageKey, records]);
  }

  function applyPlan({collection, update, previousRecords, records}) {
    const hasChanged = collection.records !== previousRecords;
    collection.writeRecords(hasChanged ? update(collection.records) : records, {
      isSilent: true,
    });
  }

  return database.commitCollections(getEntries, () =>
    runInAction(() => plans.forEach(applyPlan)),
  );
}
