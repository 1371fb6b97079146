import fc from 'fast-check';
import {
  MAX_PAGE_LENGTH,
  planPages,
  serializePage,
} from '../../src/storage/pages';
import {assertProperty} from '../support/properties';

const buildRecord = textLength => ({text: 'x'.repeat(textLength)});

it('plans one empty page for no records', () => {
  expect(planPages([], [])).toEqual([
    {records: [], json: '{"version":1,"records":[]}'},
  ]);
});

it.each([
  [0, 1],
  [1, 2],
])(
  'plans JSON of MAX_PAGE_LENGTH + %i as %i page(s)',
  (excessLength, expectedCount) => {
    const first = buildRecord(100_000);
    const freeLength =
      MAX_PAGE_LENGTH - serializePage([first, buildRecord(0)]).length;

    const pages = planPages(
      [],
      [first, buildRecord(freeLength + excessLength)],
    );

    expect(pages).toHaveLength(expectedCount);
  },
);

it('leaves room on a split page for a record to grow by a full note', () => {
  const records = Array.from({length: 600}, () => buildRecord(1000));
  const storedPages = planPages([], records).map(page => page.records);

  const pages = planPages(storedPages, records.with(1, buildRecord(6000)));

  expect(pages.map(page => page.json !== null)).toEqual([true, false, false]);
});

it('keeps every page within MAX_PAGE_LENGTH, with the records in order', () => {
  const recordsArbitrary = fc.array(fc.nat(180_000).map(buildRecord), {
    maxLength: 8,
  });

  assertProperty(
    fc.property(
      recordsArbitrary,
      recordsArbitrary,
      fc.nat(8),
      (storedRecords, newRecords, index) => {
        const storedPages = planPages([], storedRecords).map(
          page => page.records,
        );
        const records = storedRecords.toSpliced(index, 0, ...newRecords);

        const pages = planPages(storedPages, records);

        expect(pages.flatMap(page => page.records)).toEqual(records);
        expect(
          Math.max(...pages.map(page => serializePage(page.records).length)),
        ).toBeLessThanOrEqual(MAX_PAGE_LENGTH);
      },
    ),
    50,
  );
});

it('keeps each page of three-byte characters under 1 MB', () => {
  const records = Array.from({length: 80}, () => ({text: '語'.repeat(5000)}));

  const byteCounts = planPages([], records).map(page =>
    Buffer.byteLength(page.json),
  );

  expect(Math.max(...byteCounts)).toBeLessThan(1_000_000);
});
