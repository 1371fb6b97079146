import fc from 'fast-check';
import {createPhone} from '../../dev/fakes';
import {
  assertProperty,
  getStoredRecords,
  LONG_TEST_TIMEOUT_MS,
  recordWrites,
} from '../support';
import {
  buildThreePages,
  openDatabase,
  openRows,
} from '../support/database_helpers';

jest.setTimeout(LONG_TEST_TIMEOUT_MS);

describe('paging', () => {
  it.each([
    [
      'an append',
      records => [...records, {id: 12, text: 'new'}],
      [['items.2']],
    ],
    [
      'an edit',
      records => records.with(5, {id: 5, text: 'edited'}),
      [['items.1']],
    ],
    ['a removal', records => records.slice(1), [['items']]],
    [
      'a move to the end',
      records => [...records.slice(1), {...records[0], text: 'moved'}],
      [['items', 'items.2']],
    ],
    ['the removal of a whole page', records => records.slice(4), [['items']]],
    ['no change', records => [...records], []],
  ])(
    'writes only the pages changed by %s',
    async (_, editRecords, expectedWrites) => {
      const {phone, records, writeItems} = await openRows(buildThreePages());

      expect(
        await recordWrites(phone, () => writeItems(editRecords(records))),
      ).toEqual(expectedWrites);
    },
  );

  it('writes no later page for an edit after an earlier page was emptied', async () => {
    const first = await openRows(buildThreePages());
    await first.writeItems(first.records.toSpliced(4, 4));
    const {phone, records, writeItems} = await openDatabase(first.phone);

    expect(
      await recordWrites(phone, () => writeItems(records.slice(1))),
    ).toEqual([['items']]);
  });

  it('removes the keys of surplus pages', async () => {
    const {phone, records, writeItems} = await openRows(buildThreePages());

    await writeItems(records.slice(0, 2));

    expect([...phone.storageRows.keys()]).toEqual(['items']);
  });

  it('brings no record back when surplus pages cannot be removed', async () => {
    const {phone, records, writeItems} = await openDatabase(
      createPhone({storageRows: buildThreePages()}),
      storage => ({
        ...storage,
        removeMany: () => Promise.reject(new Error('Remove error.')),
      }),
    );
    await writeItems(records.slice(0, 2));

    const reopened = await openDatabase(phone);

    expect(reopened.records.map(record => record.id)).toEqual([0, 1]);
  });

  it.each([
    ['ASCII', 'x', 4000],
    ['three-byte characters', '語', 1400],
  ])('round-trips 20 MB of %s', async (_, character, recordCount) => {
    const records = Array.from({length: recordCount}, (__, id) => ({
      id,
      text: character.repeat(5000),
    }));
    const {phone, writeItems} = await openRows({});
    await writeItems(records);

    const reopened = await openDatabase(phone);

    expect(reopened.records).toEqual(records);
  });
});

it('round-trips after any edits, write failures and restarts', () => {
  const EDITS = {
    appendRecord: (records, _, record) => [...records, record],
    insertRecord: (records, index, record) =>
      records.toSpliced(index, 0, record),
    replaceRecord: (records, index, record) =>
      records.toSpliced(index, 1, record),
    removeRecord: (records, index) => records.toSpliced(index, 1),
    removeRange: (records, index) => records.toSpliced(index, 5),
    moveToEnd: (records, index) => [
      ...records.toSpliced(index, 1),
      ...records.slice(index, index + 1),
    ],
  };
  const stepArbitrary = fc.record({
    editName: fc.constantFrom(...Object.keys(EDITS)),
    index: fc.nat(11),
    textLength: fc.constantFrom(1, 30_000, 180_000),
    failsWrite: fc.boolean(),
    restarts: fc.constantFrom(false, false, true),
  });
  const summarizeRecords = records =>
    records.map(({id, text}) => [id, text.length]);

  return assertProperty(
    fc.asyncProperty(
      fc.array(stepArbitrary, {minLength: 4, maxLength: 12}),
      async steps => {
        let {phone, records, writeItems} = await openRows(buildThreePages());
        let expectedRecords = records;
        for (const [stepIndex, step] of steps.entries()) {
          records = EDITS[step.editName](records, step.index, {
            id: 100 + stepIndex,
            text: 'x'.repeat(step.textLength),
          });
          phone.updateState({failsStorageWrites: step.failsWrite});
          if (await writeItems(records)) {
            expectedRecords = records;
          }
          if (step.restarts) {
            ({records, writeItems} = await openDatabase(phone));
          }

          expect(summarizeRecords(getStoredRecords(phone, 'items'))).toEqual(
            summarizeRecords(expectedRecords),
          );
        }
      },
    ),
    40,
  );
});
