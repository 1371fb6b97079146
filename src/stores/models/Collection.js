import {flow, getEnv, getRoot, types} from 'mobx-state-tree';

const WRITE_FAILED_MESSAGE = 'Couldn’t save. Your phone may be out of space.';
const UNREADABLE_MESSAGE = 'Couldn’t save. Some saved data didn’t open.';

/**
 * Returns a model for the records stored under key. Records are plain immutable
 * objects, oldest first: one model per record loads over ten times slower.
 */
export function createCollectionModel(key, recordSchema) {
  return types
    .model(key, {
      loadStatus: types.optional(
        types.enumeration(['loading', 'ready', 'read_failed', 'newer_version']),
        'loading',
      ),
      isDamaged: false,
      hasUnwrittenChanges: false,
    })
    .volatile(() => ({records: []}))
    .views(self => ({
      get isLoading() {
        return self.loadStatus === 'loading';
      },
      get isReady() {
        return self.loadStatus === 'ready';
      },
      get isUnreadable() {
        return !self.isLoading && !self.isReady;
      },
    }))
    .actions(() => ({
      /** Returns the records to hold after storedRecords were read. */
      mergeStoredRecords(storedRecords) {
        return storedRecords;
      },
    }))
    .actions(self => {
      const {database} = getEnv(self);
      let pendingRead = null;

      const readRecords = flow(function* () {
        const result = yield database.readCollection(key, recordSchema);
        pendingRead = null;
        self.loadStatus = result.status;
        if (self.isReady) {
          self.isDamaged = result.isDamaged;
          self.records = self.mergeStoredRecords(result.records);
          if (self.hasUnwrittenChanges) {
            self.rewriteRecords();
          }
        }
      });

      return {
        /** Reads the records unless they are loaded; retries a failed read. */
        load() {
          if (self.isReady) {
            return Promise.resolve();
          }
          pendingRead ??= readRecords();
          return pendingRead;
        },

        /**
         * Holds records at once, and resolves with whether they were stored.
         * Until a read succeeds, they wait for mergeStoredRecords.
         */
        writeRecords: flow(function* (records) {
          self.records = records;
          self.hasUnwrittenChanges = true;
          if (!self.isReady) {
            if (self.isUnreadable) {
              getRoot(self).toasts.showError(UNREADABLE_MESSAGE);
            }
            return false;
          }
          const isWritten = yield database.writeCollection(key, records);
          if (isWritten) {
            self.isDamaged = false;
            self.hasUnwrittenChanges = self.records !== records;
          } else {
            getRoot(self).toasts.showError(WRITE_FAILED_MESSAGE);
          }
          return isWritten;
        }),

        rewriteRecords() {
          return self.writeRecords(self.records);
        },
      };
    });
}

/** Returns a collection of one record, whose fields all have zod defaults. */
export function createSingleRecordModel(key, recordSchema) {
  const defaultRecord = recordSchema.parse({});
  return createCollectionModel(key, recordSchema)
    .views(self => ({
      get record() {
        return self.records[0] ?? defaultRecord;
      },
    }))
    .actions(self => ({
      updateRecord(changes) {
        return self.writeRecords([{...self.record, ...changes}]);
      },
    }));
}
