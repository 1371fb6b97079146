import {createCollectionModel} from './Collection';

/**
 * Returns a collection of one record, whose fields all have zod defaults.
 * Fields changed before a read succeeds replace the stored ones.
 *
 * prepareRecord(record, collection) returns the record to hold after a read.
 */
export function createSingleRecordModel({
  key,
  recordSchema,
  prepareRecord = record => record,
}) {
  const defaultRecord = recordSchema.parse({});

  function mergeRecords([storedRecord], collection) {
    const {hasUnmergedChanges, isDamaged, unmergedFields} = collection;
    if (!storedRecord && !isDamaged && !hasUnmergedChanges) {
      return [];
    }
    const record = prepareRecord(storedRecord ?? defaultRecord, collection);
    return [hasUnmergedChanges ? {...record, ...unmergedFields} : record];
  }

  return createCollectionModel({key, recordSchema, mergeRecords})
    .volatile(() => ({unmergedFields: {}}))
    .views(self => ({
      get record() {
        return self.records[0] ?? defaultRecord;
      },
    }))
    .actions(self => ({
      /** options are those of writeRecords. */
      updateRecord(changes, options) {
        if (!self.isReady) {
          self.unmergedFields = {...self.unmergedFields, ...changes};
        }
        return self.writeRecords([{...self.record, ...changes}], options);
      },
    }));
}
