import {FORMAT_V1_CLOCK, FORMAT_V1_ROWS} from '../fixtures/format_v1_rows';
import {
  createTestStore,
  getTexts,
  readStoredRecords,
  restartProcess,
} from '../support';

// The drafts move to one key, and the last copy is removed.
const MIGRATED_KEYS = ['cardDrafts', 'editorDrafts', 'lastCopy'];
// Android itself now decides whether to ask for contacts access again.
const OBSOLETE_FIELDS = ['hasRequestedContacts'];
const COLLECTION_KEYS = Object.keys(FORMAT_V1_ROWS).filter(
  key => /^\w+$/.test(key) && !MIGRATED_KEYS.includes(key),
);

const openFixture = () =>
  createTestStore({
    storageRows: FORMAT_V1_ROWS,
    phoneState: {clock: FORMAT_V1_CLOCK, isAirplaneMode: true},
  });

const getFixtureRecords = key =>
  readStoredRecords(new Map(Object.entries(FORMAT_V1_ROWS)), key);

const removeObsoleteFields = record =>
  Object.fromEntries(
    Object.entries(record).filter(([name]) => !OBSOLETE_FIELDS.includes(name)),
  );

const findCollection = (root, key) =>
  root.persistence.collections.find(
    collection => collection.storageKey === key,
  );

it.each(COLLECTION_KEYS)('opens every record and field of %s', async key => {
  const {root} = await openFixture();

  const {isDamaged, readStatus, records} = findCollection(root, key);

  expect({isDamaged, readStatus, records}).toMatchObject({
    isDamaged: false,
    readStatus: 'ready',
    records: getFixtureRecords(key).map(removeObsoleteFields),
  });
});

it('joins the pages of the notes in order', async () => {
  const {notes} = await openFixture();

  expect(getTexts(notes.records)).toEqual([
    'Gate code 4471#',
    'Line one\r\nשלום 👋🏽',
    'A lone surrogate: \ud83d',
    'buy milk',
  ]);
});

it('opens the draft of the card, with its chunks joined', async () => {
  const {notes} = await openFixture();

  expect(notes.getEditorText(notes.quickNoteId)).toBe('A draft in two chunks');
});

it('opens the draft of the editor', async () => {
  const {notes} = await openFixture();

  expect(notes.getEditorText('n1')).toBe('Gate code 9902#');
});

it('resolves the actions of gestures and slots', async () => {
  const {shortcuts} = await openFixture();

  expect(shortcuts.gestureActions.long_press.appLabel).toBe('Calculator');
  expect(shortcuts.slots.map(slot => slot.action.type)).toEqual([
    'contact',
    'contact',
    'contact',
    'stopwatch',
    'flashlight',
    'screenshot',
  ]);
});

it('continues the running stopwatch', async () => {
  const {stopwatch} = await openFixture();

  expect(stopwatch.getElapsedMs()).toBe(25_000);
});

it('keeps every note through a write', async () => {
  const {notes, phone} = await openFixture();
  notes.togglePin('n3');

  const restarted = await restartProcess(phone);

  expect(getTexts(restarted.notes.records)).toEqual(
    getTexts(getFixtureRecords('notes')),
  );
});
