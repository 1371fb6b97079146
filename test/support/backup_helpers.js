import fs from 'node:fs';
import {createTestStore} from './test_store';

export const BACKUP_FIXTURE_TEXT = fs.readFileSync(
  'test/fixtures/backup_v1.json',
  'utf8',
);

/** As createTestStore, with the Activity that the document picker needs. */
export function createBackupStore({phoneState, ...options} = {}) {
  return createTestStore({
    ...options,
    phoneState: {hasActivity: true, ...phoneState},
  });
}

/** Resolves with the bytes of the backup that a store with options saves. */
export async function createBackupBytes(options) {
  const {backup, phone} = await createBackupStore(options);
  await backup.saveBackup();
  return phone.state.documentFile.bytes;
}

/** Picks a file with contents, which is a string or bytes. */
export function openBackupFile({backup, phone}, contents) {
  phone.updateState({
    documentFile: {name: 'backup.json', bytes: Buffer.from(contents)},
  });
  return backup.openBackup();
}

/** choices maps a part to whether the user selects it. */
export async function restoreBackupFile(store, contents, choices = {}) {
  await openBackupFile(store, contents);
  Object.entries(choices).forEach(([part, isSelected]) =>
    store.backup.setPartSelected(part, isSelected),
  );
  return store.backup.restoreBackup();
}

/** Returns what a backup covers, without the ids that a restore renews. */
export function getBackedUpState({backup, notes, shortcuts}) {
  const removeId = action => action && {...action, id: undefined};
  return {
    notes: notes.records,
    gestures: Object.values(shortcuts.gestureActions).map(removeId),
    panel: shortcuts.slots.map(slot => removeId(slot.action)),
    appearance: backup.phoneParts.appearance,
  };
}
