import {getRoot} from 'mobx-state-tree';
import {createSearch} from '../../utils/search';
import {createCollectionModel} from './Collection';

const getId = record => record.id;

/**
 * Returns a searchable collection of {id, text, pinned} records.
 *
 * Undo restores no record whose getIdentity(record) is listed again.
 * getPositionKey(record) must change when a record moves to the end.
 */
export function createTextListModel({
  key,
  recordSchema,
  getIdentity = getId,
  getPositionKey = getId,
}) {
  return createCollectionModel({key, recordSchema})
    .volatile(() => ({textSearch: createSearch(record => record.text)}))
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
          pinned: self.textSearch.filterItems(self.pinnedRecords, query),
          recent: self.textSearch.filterItems(self.unpinnedRecords, query),
        };
      },
    }))
    .actions(self => ({
      prepareSearch() {
        self.textSearch.indexItems(self.pinnedRecords);
        self.textSearch.indexItems(self.unpinnedRecords);
      },

      releaseSearch() {
        self.textSearch.releaseIndex();
      },

      replaceRecord(id, changes) {
        return self.writeRecords(
          self.records.map(record =>
            record.id === id ? {...record, ...changes} : record,
          ),
        );
      },

      togglePin(id) {
        const record = self.findRecord(id);
        return record && self.replaceRecord(id, {pinned: !record.pinned});
      },

      /**
       * Removes the records that satisfy isRemoved, and offers Undo with the
       * message describeRemoval(count). onUndo runs together with that Undo.
       */
      removeRecords(isRemoved, {describeRemoval, onUndo}) {
        const previousRecords = self.records;
        const removedRecords = previousRecords.filter(isRemoved);
        if (removedRecords.length === 0) {
          return;
        }
        getRoot(self).toasts.offerUndo({
          kind: key,
          count: removedRecords.length,
          describe: describeRemoval,
          undo() {
            self.restoreRecords(removedRecords, previousRecords);
            onUndo?.();
          },
        });
        self.writeRecords(previousRecords.filter(record => !isRemoved(record)));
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
        const identities = new Set(self.records.map(getIdentity));
        const restoredRecords = removedRecords.filter(
          record => !identities.has(getIdentity(record)),
        );
        self.writeRecords(
          [...self.records, ...restoredRecords].sort(
            (first, second) =>
              getPreviousIndex(first) - getPreviousIndex(second),
          ),
        );
      },
    }));
}
