import {z} from 'zod/v3';
import {createFakeServices, createPhone} from '../../dev/fakes';
import {createDatabase} from '../../src/storage/database';
import {buildStorageRows} from '../../dev/sample_data';

export const recordSchema = z.object({id: z.number(), text: z.string()});

export const buildRecords = (count, textLength = 1) =>
  Array.from({length: count}, (_, id) => ({id, text: 'x'.repeat(textLength)}));

// Four of these records fill a page, so they take the keys items to items.2.
export const buildThreePages = () =>
  buildStorageRows({items: buildRecords(12, 50_000)});

/** Reads the key "items" in a new process. wrapStorage can alter the service. */
export async function openDatabase(phone, wrapStorage = storage => storage) {
  const {logFailure, storage} = createFakeServices(phone);
  const database = createDatabase({storage: wrapStorage(storage), logFailure});
  const result = await database.readCollection('items', recordSchema);
  const writeItems = records => database.writeCollection('items', records);
  return {
    ...result,
    isDamaged: database.isDamaged('items'),
    database,
    phone,
    writeItems,
  };
}

export const openRows = (storageRows, phoneState) =>
  openDatabase(createPhone({storageRows, ...phoneState}));
