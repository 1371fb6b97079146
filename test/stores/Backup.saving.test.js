import {BACKUP_OUTCOMES} from '../../src/stores/Backup';
import {
  escapeLoneSurrogates,
  MAX_BACKUP_BYTE_COUNT,
} from '../../src/stores/backup_file';
import {MAX_NOTE_LENGTH} from '../../src/stores/schemas/notes';
import {buildClips, buildNotes, LONG_TEST_TIMEOUT_MS} from '../support';
import {createBackupBytes, createBackupStore} from '../support/backup_helpers';

async function createBackupJson(options) {
  return JSON.parse(Buffer.from(await createBackupBytes(options)).toString());
}

it('names the file after the local date', async () => {
  const {backup, phone} = await createBackupStore();
  phone.setSystemTime(new Date(2027, 2, 4, 23, 59).getTime());

  expect(await backup.saveBackup()).toEqual({
    outcome: BACKUP_OUTCOMES.completed,
    name: 'brim-backup-2027-03-04.json',
  });
});

it('writes no clips, entitlement, zone or other settings', async () => {
  const json = await createBackupJson({
    isPremium: true,
    clips: buildClips(2),
    settings: {clipCaptureEnabled: true, isZoneAdjusted: true, zoneWidthDp: 99},
  });

  expect(json).toEqual({
    format: 'brim-backup',
    version: 1,
    createdAt: expect.any(Number),
    notes: [],
    gestures: {},
    panel: [],
    appearance: {
      theme: 'dark',
      accent: 'orange',
      capsuleStyle: 'pill',
      hapticLevel: 2,
      hidesInLandscape: false,
    },
  });
});

it('writes an action without its id and its null fields', async () => {
  const json = await createBackupJson({gestures: {tap: 'flashlight'}});

  expect(json.gestures).toEqual({tap: {type: 'flashlight'}});
});

it('writes the slots that the free limit locks', async () => {
  const json = await createBackupJson({slots: Array(8).fill('flashlight')});

  expect(json.panel).toHaveLength(8);
});

it.each(['cancelled', 'failed', 'unavailable'])(
  'reports a save whose status is %s as such',
  async documentStatus => {
    const {backup} = await createBackupStore({phoneState: {documentStatus}});

    expect((await backup.saveBackup()).outcome).toBe(documentStatus);
  },
);

it('reports a rejection of the service as a failure', async () => {
  const {backup} = await createBackupStore({
    services: {documents: {saveDocument: () => Promise.reject(new Error())}},
  });

  expect((await backup.saveBackup()).outcome).toBe(BACKUP_OUTCOMES.failed);
  expect(backup.isBusy).toBe(false);
});

it('writes no file while the notes are unreadable', async () => {
  const {backup, phone} = await createBackupStore({
    phoneState: {failsStorageReads: ['notes']},
  });

  const {outcome} = await backup.saveBackup();

  expect(outcome).toBe(BACKUP_OUTCOMES.storageUnreadable);
  expect(phone.state.documentFile).toBeNull();
});

it('opens one picker for two simultaneous saves', async () => {
  const {backup} = await createBackupStore();

  const results = await Promise.all([backup.saveBackup(), backup.saveBackup()]);

  expect(results.map(result => result.outcome)).toEqual([
    BACKUP_OUTCOMES.completed,
    BACKUP_OUTCOMES.busy,
  ]);
});

it(
  'writes no file whose UTF-8 bytes a restore would refuse',
  async () => {
    const text = '買'.repeat(MAX_NOTE_LENGTH);
    const count = Math.ceil(MAX_BACKUP_BYTE_COUNT / Buffer.byteLength(text));
    const {backup, phone} = await createBackupStore({
      notes: buildNotes(count, () => ({text})),
    });

    expect((await backup.saveBackup()).outcome).toBe(BACKUP_OUTCOMES.tooLarge);
    expect(phone.state.documentFile).toBeNull();
  },
  LONG_TEST_TIMEOUT_MS,
);

it('escapes lone surrogates and keeps surrogate pairs', () => {
  expect(escapeLoneSurrogates('\ud83d😀\ude00')).toBe('\\ud83d😀\\ude00');
});
