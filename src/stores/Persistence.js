import {getEnv, getRoot, types} from 'mobx-state-tree';

const loadCollections = collections =>
  Promise.all(collections.map(collection => collection.loadRecords()));

/** Loads every collection, and retries the reads and writes that failed. */
export const PersistenceStore = types
  .model('Persistence')
  .views(self => ({
    /** The collections that a gesture needs. */
    get startupCollections() {
      const root = getRoot(self);
      return [
        root.settings,
        ...root.shortcuts.collections,
        root.premium,
        root.remoteLimits,
        root.stopwatch,
      ];
    },
    get deferredCollections() {
      const {clips, notes} = getRoot(self);
      return [...notes.drafts.collections, notes, ...clips.collections];
    },
    get collections() {
      return [...self.startupCollections, ...self.deferredCollections];
    },
    get unreadableCollections() {
      return self.collections.filter(collection => collection.isUnreadable);
    },
    get hasDamagedData() {
      return self.collections.some(collection => collection.isDamaged);
    },
    get hasFailedWrite() {
      return self.collections.some(collection => collection.hasFailedWrite);
    },
  }))
  .actions(self => {
    const {database} = getEnv(self);
    const {notes} = getRoot(self);
    let hasCleanupFailed = false;

    async function removeObsoleteData() {
      hasCleanupFailed = !(await database.removeObsoleteData());
    }

    async function retryReads() {
      await loadCollections(self.unreadableCollections);
      notes.drafts.migrateLegacyDrafts();
    }

    return {
      loadStartupCollections() {
        return loadCollections(self.startupCollections);
      },

      async loadDeferredCollections() {
        const loading = loadCollections(self.deferredCollections);
        // The Quick note card needs its draft before the long lists are read.
        await loadCollections(notes.drafts.collections);
        notes.drafts.migrateLegacyDrafts();
        await loading;
        notes.clearRedundantDrafts();
        await removeObsoleteData();
      },

      /** Does nothing, and calls no service, unless something failed. */
      retryFailures() {
        return Promise.all([
          self.unreadableCollections.length > 0 && retryReads(),
          self.hasFailedWrite && database.flushWrites(),
          hasCleanupFailed && removeObsoleteData(),
        ]);
      },

      /** Rewrites damaged collections, which moves the damage to recovery keys. */
      acknowledgeDamage() {
        self.collections
          .filter(collection => collection.isDamaged)
          .forEach(collection => collection.writeRecords(collection.records));
      },
    };
  });
