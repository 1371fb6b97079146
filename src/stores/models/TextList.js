import {getRoot} from 'mobx-state-tree';
import {createSearch} from '../../utils/search';
import {createCollectionModel} from './Collection';

const textSearch = createSearch(record => record.text);

// A clip that is copied again moves to the end, and gets a new lastUsedAt.
const getPositionKey = record => `${record.id}/${record.lastUsedAt}`;

/** Returns a searchable collection of {id, text, pinned} records. */
export function createTextListModel(key, recordSchema) {
  return createCollectionModel(key, recordSchema)
    .views(self => ({
      get count() {
        return self.records.length;
      },
      get pinnedRecords() {
        return self.records.filter(record => record.pinned).reverse();
      },
      get unpinnedRecords() {
        return self.records.filter(record => !record.pinned).reverse();
      },
      findRecord(id) {
        return self.records.find(record => record.id === id);
      },
      /** Returns the matches of query as {pinned, recent}, newest first. */
      searchRecords(query) {
        return {
          pinned: textSearch.filterItems(self.pinnedRecords, query),
          recent: textSearch.filterItems(self.unpinnedRecords, query),
        };
      },
    }))
    .actions(self => ({
      prepareSearch() {
        textSearch.indexItems(self.pinnedRecords);
        textSearch.indexItems(self.unpinnedRecords);
      },

      replaceRecord(id, changes) {
        return self.writeRecords(
          self.records.map(record =>
            record.id === id ? {...record, ...changes} : record,
          ),
        );
      },

      togglePin(id) {
        return self.replaceRecord(id, {pinned: !self.findRecord(id).pinned});
      },

      /** Removes the records that satisfy isRemoved, and offers Undo. */
      removeRecords(isRemoved, message) {
        const previousRecords = self.records;
        const removedRecords = previousRecords.filter(isRemoved);
        if (removedRecords.length > 0) {
          getRoot(self).toasts.showUndo(message, () =>
            self.restoreRecords(removedRecords, previousRecords),
          );
          self.writeRecords(
            previousRecords.filter(record => !isRemoved(record)),
          );
        }
      },

      /**
       * Returns removedRecords to their positions in previousRecords. Changes
       * and additions made since the removal stay.
       */
      restoreRecords(removedRecords, previousRecords) {
        const previousIndexes = new Map(
          previousRecords.map((record, index) => [
            getPositionKey(record),
            index,
          ]),
        );
        const getPreviousIndex = record =>
          previousIndexes.get(getPositionKey(record)) ?? previousRecords.length;
        const restoredRecords = self.selectRestorableRecords(removedRecords);
        self.writeRecords(
          [...self.records, ...restoredRecords].sort(
            (first, second) =>
              getPreviousIndex(first) - getPreviousIndex(second),
          ),
        );
      },
    }))
    .views(self => ({
      /** Returns the removedRecords that would not become duplicates. */
      selectRestorableRecords(removedRecords) {
        const getIdentity = record => record.hash ?? record.id;
        const identities = new Set(self.records.map(getIdentity));
        return removedRecords.filter(
          record => !identities.has(getIdentity(record)),
        );
      },
    }));
}
