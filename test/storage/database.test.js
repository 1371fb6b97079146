import {createPhone} from '../../dev/fakes';
import {
  buildStorageRows,
  flushPromises,
  getRecoveryRows,
  getStoredRecords,
  recordWrites,
} from '../support';
import {
  buildRecords,
  buildThreePages,
  openDatabase,
  openRows,
  recordSchema,
} from '../support/database_helpers';

describe('writing', () => {
  it('stores a small collection as versioned JSON under its one key', async () => {
    const {phone, writeItems} = await openRows({});

    await writeItems([{id: 1, text: 'a'}]);

    expect([...phone.storageRows]).toEqual([
      ['items', '{"version":1,"records":[{"id":1,"text":"a"}]}'],
    ]);
  });

  it('joins the writes of one synchronous run in one setMany', async () => {
    const {database, phone, writeItems} = await openRows({});
    await database.readCollection('other', recordSchema);

    const writes = await recordWrites(phone, () => {
      writeItems(buildRecords(1));
      database.writeCollection('other', buildRecords(1));
      writeItems(buildRecords(2));
    });

    expect(writes).toEqual([['items', 'other']]);
  });

  it('stores the newest value when an earlier write is slow', async () => {
    const delays = [() => flushPromises().then(flushPromises)];
    const {phone, writeItems} = await openDatabase(createPhone(), storage => ({
      ...storage,
      async setMany(entries) {
        await delays.pop()?.();
        return storage.setMany(entries);
      },
    }));
    const slowWrite = writeItems(buildRecords(1));
    await Promise.resolve();

    await Promise.all([slowWrite, writeItems(buildRecords(2))]);

    expect(getStoredRecords(phone, 'items')).toEqual(buildRecords(2));
  });

  it('reports a failed write and leaves the stored value', async () => {
    const {phone, writeItems} = await openRows(
      buildStorageRows({items: buildRecords(1)}),
      {failsStorageWrites: true},
    );

    expect(await writeItems(buildRecords(2))).toBe(false);
    expect(getStoredRecords(phone, 'items')).toEqual(buildRecords(1));
  });

  it('refuses a key that was never read', async () => {
    const {database, phone} = await openRows({});

    expect(await database.writeCollection('other', buildRecords(1))).toBe(
      false,
    );
    expect(phone.storageRows.size).toBe(0);
  });
});

describe.each([
  ['a failed read', 'read_failed', {}, {failsStorageReads: ['items']}],
  [
    'a failed read of a later page',
    'read_failed',
    {},
    {failsStorageReads: ['items.2']},
  ],
  ['a row over 2 MB', 'read_failed', {items: 'x'.repeat(3_000_000)}, {}],
  [
    'a newer version',
    'newer_version',
    {items: '{"version":2,"records":{}}'},
    {},
  ],
  [
    'a newer version on a later page',
    'newer_version',
    {'items.1': '{"version":2}'},
    {},
  ],
])('%s', (_, expectedStatus, rows, phoneState) => {
  it(`reports ${expectedStatus} and blocks writes`, async () => {
    const {phone, status, writeItems} = await openRows(
      {...buildThreePages(), ...rows},
      phoneState,
    );

    expect(status).toBe(expectedStatus);
    expect(await writeItems([])).toBe(false);
    expect(phone.logs.storageWrites).toEqual([]);
  });
});

describe.each([
  ['truncated JSON', '{"version":1,"records":[{"id":1,', [], null],
  ['an empty string', '', [], null],
  ['JSON without a version', '[{"id":1,"text":"a"}]', [], null],
  ['records that are no array', '{"version":1,"records":7}', [], null],
  [
    'an invalid record',
    '{"version":1,"records":[null,{"id":1,"text":"a"},{"id":"2"}]}',
    [{id: 1, text: 'a'}],
    '{"version":1,"records":[null,{"id":"2"}]}',
  ],
])('a row of %s', (_, json, expectedRecords, invalidPart) => {
  it('loads its valid records as damaged, and writes nothing', async () => {
    const {isDamaged, phone, records} = await openRows({items: json});

    expect({isDamaged, records}).toEqual({
      isDamaged: true,
      records: expectedRecords,
    });
    expect(phone.logs.storageWrites).toEqual([]);
  });

  it('has its invalid part copied to a recovery key in the write that replaces it', async () => {
    const {phone, records, writeItems} = await openRows({items: json});

    const writes = await recordWrites(phone, () => writeItems(records));

    expect(writes).toEqual([
      [expect.stringMatching(/^recovery\/items\//), 'items'],
    ]);
    expect(getRecoveryRows(phone)).toEqual([invalidPart ?? json]);
  });
});

describe('recovery', () => {
  it('keeps the copy for the write after a failed one', async () => {
    const {phone, writeItems} = await openRows(
      {items: 'damaged'},
      {failsStorageWrites: true},
    );
    await writeItems([]);
    phone.updateState({failsStorageWrites: false});

    await writeItems([]);

    expect(getRecoveryRows(phone)).toEqual(['damaged']);
  });

  it('keeps an earlier copy when the key is damaged again', async () => {
    const {phone, writeItems} = await openRows({items: 'first'});
    await writeItems([]);
    phone.storageRows.set('items', 'second');
    const reopened = await openDatabase(phone);

    await reopened.writeItems([]);

    expect(getRecoveryRows(phone)).toEqual(['first', 'second']);
  });

  it('loads the pages around a damaged one', async () => {
    const {records} = await openRows({
      ...buildThreePages(),
      'items.1': 'damaged',
    });

    expect(records.map(record => record.id)).toEqual([
      0, 1, 2, 3, 8, 9, 10, 11,
    ]);
  });
});
