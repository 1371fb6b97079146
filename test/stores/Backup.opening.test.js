import {BACKUP_OUTCOMES} from '../../src/stores/Backup';
import {BACKUP_VERSION} from '../../src/stores/schemas/backup';
import {actionTypeSchema} from '../../src/stores/schemas/shortcuts';
import {MAX_BACKUP_BYTE_COUNT, parseBackup} from '../../src/stores/backup_file';
import {
  BACKUP_FIXTURE_TEXT,
  createBackupStore,
  openBackupFile,
  restoreBackupFile,
} from '../support/backup_helpers';

const FIXTURE = JSON.parse(BACKUP_FIXTURE_TEXT);

const editFixture = changes => JSON.stringify({...FIXTURE, ...changes});

const editNote = changes =>
  editFixture({notes: [FIXTURE.notes[0], {...FIXTURE.notes[1], ...changes}]});

const reverseKeys = (key, value) =>
  value?.constructor === Object
    ? Object.fromEntries(Object.entries(value).reverse())
    : value;

// The fixture is a file that release 1.1.0 reads and writes. Never edit it.
describe('the version 1 fixture', () => {
  let store;

  beforeEach(async () => {
    store = await createBackupStore();
    await restoreBackupFile(store, BACKUP_FIXTURE_TEXT);
  });

  it('restores its notes', () => {
    expect(store.notes.records).toEqual(FIXTURE.notes);
  });

  it('restores its gestures', () => {
    expect(store.shortcuts.gestureActions).toMatchObject({
      ...FIXTURE.gestures,
      swipe_right: null,
    });
  });

  it('restores its panel', () => {
    expect(store.shortcuts.slots.map(slot => slot.action)).toMatchObject(
      FIXTURE.panel,
    );
  });

  it('restores its appearance', () => {
    expect(store.settings.record).toMatchObject(FIXTURE.appearance);
  });
});

it.each([
  ['a byte order mark', `\ufeff${BACKUP_FIXTURE_TEXT}`],
  ['CRLF', BACKUP_FIXTURE_TEXT.replaceAll('\n', '\r\n')],
  ['tab indentation', JSON.stringify(FIXTURE, null, '\t')],
  ['no indentation', JSON.stringify(FIXTURE)],
  ['another key order', JSON.stringify(FIXTURE, reverseKeys)],
  ['an unknown key', editFixture({comment: 'Old phone'})],
])('reads the same contents from a file with %s', async (_, text) => {
  const store = await createBackupStore();

  await openBackupFile(store, text);

  expect(store.backup.openedFile.contents).toEqual(
    parseBackup(BACKUP_FIXTURE_TEXT).contents,
  );
});

it.each([
  ['another app’s JSON', '{"version": 1, "notes": []}', 'otherFormat'],
  ['the JSON value null', 'null', 'otherFormat'],
  ['plain text', 'Shopping list', 'otherFormat'],
  ['text before a backup', `Hi!\n${BACKUP_FIXTURE_TEXT}`, 'incomplete'],
  ['a version as text', editFixture({version: '1'}), 'invalidContent'],
  ['an empty file', '', 'incomplete'],
  ['a newer version', editFixture({version: 2, notes: {}}), 'newerVersion'],
  ['a JPEG', [0xff, 0xd8, 0xff, 0xe0], 'notUtf8'],
  ['UTF-16', Buffer.from(`\ufeff${BACKUP_FIXTURE_TEXT}`, 'utf16le'), 'notUtf8'],
  ['a file above the limit', ' '.repeat(MAX_BACKUP_BYTE_COUNT + 1), 'tooLarge'],
])('refuses %s', async (_, contents, outcomeName) => {
  const store = await createBackupStore();

  const {outcome} = await openBackupFile(store, contents);

  expect(outcome).toBe(BACKUP_OUTCOMES[outcomeName]);
  expect(store.backup.openedFile).toBeNull();
});

it('calls a file incomplete wherever it is truncated', async () => {
  const store = await createBackupStore();
  const bytes = Buffer.from(BACKUP_FIXTURE_TEXT.trimEnd());
  const outcomes = new Set();

  for (let length = 0; length < bytes.length; length += 1) {
    const {outcome} = await openBackupFile(store, bytes.subarray(0, length));
    outcomes.add(outcome);
  }

  expect([...outcomes]).toEqual([BACKUP_OUTCOMES.incomplete]);
});

it.each([
  [
    'an overlong note',
    editNote({text: 'a'.repeat(5001)}),
    ['notes', 1, 'text'],
  ],
  ['an overlong id', editNote({id: 'a'.repeat(201)}), ['notes', 1, 'id']],
  ['an invalid date', editNote({updatedAt: 1e300}), ['notes', 1, 'updatedAt']],
  ['missing notes', editFixture({notes: undefined}), ['notes']],
  [
    'an incomplete action',
    editFixture({panel: [{type: 'note'}]}),
    ['panel', 0],
  ],
  [
    'a slot without action',
    editFixture({panel: [{type: 'none'}]}),
    ['panel', 0],
  ],
  [
    'an action too long for a row',
    editFixture({panel: [{type: 'panel', appLabel: 'a'.repeat(100_000)}]}),
    ['panel', 0],
  ],
  [
    'an unknown gesture',
    editFixture({gestures: {shake: {type: 'panel'}}}),
    ['gestures', 'shake'],
  ],
])('names the path of %s', (_, text, invalidPath) => {
  expect(parseBackup(text)).toEqual({
    error: BACKUP_OUTCOMES.invalidContent,
    invalidPath,
  });
});

it('stores nothing before the user confirms', async () => {
  const store = await createBackupStore();
  const rows = new Map(store.phone.storageRows);

  await openBackupFile(store, BACKUP_FIXTURE_TEXT);

  expect(store.phone.storageRows).toEqual(rows);
});

it('keeps the opened file when the next picker is cancelled', async () => {
  const store = await createBackupStore();
  await openBackupFile(store, BACKUP_FIXTURE_TEXT);
  store.phone.updateState({documentStatus: 'cancelled'});

  await store.backup.openBackup();

  expect(store.backup.openedFile).not.toBeNull();
});

// Release 1.1.0 would call a file with a new type damaged, not newer.
it('adds no action type without raising BACKUP_VERSION', () => {
  expect([BACKUP_VERSION, actionTypeSchema.options.length]).toEqual([1, 19]);
});
