import {BACKUP_OUTCOMES} from '../../src/stores/Backup';
import {buildNote, buildNotes, flushPromises, startProcess} from '../support';
import {
  BACKUP_FIXTURE_TEXT,
  createBackupBytes,
  createBackupStore,
  getBackedUpState,
  openBackupFile,
  restoreBackupFile,
} from '../support/backup_helpers';

const OLD_NOTE = buildNote({id: 'a', text: 'meeting at 3'});
const EDITED_NOTE = buildNote({id: 'a', text: 'meeting at 5'});
const NOTE_ACTION = {type: 'note', noteId: 'a', noteMode: 'copy'};

const listTexts = ({notes}) => notes.records.map(note => note.text);

/** Restores a backup of backupOptions into a store with phoneOptions. */
async function restoreInto(phoneOptions, backupOptions, choices) {
  const bytes = await createBackupBytes(backupOptions);
  const store = await createBackupStore(phoneOptions);
  await restoreBackupFile(store, bytes, choices);
  return {...store, bytes};
}

describe('notes', () => {
  it('adds notes between the existing ones by creation time', async () => {
    const [first, second, third] = buildNotes(3);

    const store = await restoreInto({notes: [second]}, {notes: [first, third]});

    expect(listTexts(store)).toEqual(['Note 1', 'Note 2', 'Note 3']);
  });

  it('keeps both versions of a note that differs', async () => {
    const store = await restoreInto(
      {notes: [EDITED_NOTE]},
      {notes: [OLD_NOTE]},
    );

    expect(store.notes.records).toEqual([
      EDITED_NOTE,
      {...OLD_NOTE, id: 'a-2'},
    ]);
  });

  it('adds nothing on a second restore after a conflict', async () => {
    const store = await restoreInto(
      {notes: [EDITED_NOTE]},
      {notes: [OLD_NOTE]},
    );

    await restoreBackupFile(store, store.bytes);

    expect(listTexts(store)).toEqual(['meeting at 5', 'meeting at 3']);
  });

  it('keeps the pin of a note that is already on the phone', async () => {
    const pinnedNote = {...OLD_NOTE, pinned: true};

    const store = await restoreInto({notes: [pinnedNote]}, {notes: [OLD_NOTE]});

    expect(store.notes.records).toEqual([pinnedNote]);
  });

  it('restores notes beyond the free limit', async () => {
    const {notes} = await restoreInto({}, {notes: buildNotes(25)});

    expect(notes.count).toBe(25);
  });

  it('keeps the draft of a note that differs', async () => {
    const {notes} = await restoreInto(
      {notes: [EDITED_NOTE], drafts: [{noteId: 'a', text: 'meeting at 6'}]},
      {notes: [OLD_NOTE]},
    );

    expect(notes.getEditorText('a')).toBe('meeting at 6');
  });

  it('gives no note the id of an unsaved draft', async () => {
    const store = await restoreInto(
      {drafts: [{noteId: 'a', text: 'call Ben'}]},
      {notes: [OLD_NOTE]},
    );

    await store.notes.saveDraft('a');

    expect(listTexts(store)).toEqual(['meeting at 3', 'call Ben']);
  });

  it('keeps a note that is saved during the restore', async () => {
    const store = await createBackupStore();
    await openBackupFile(store, await createBackupBytes({notes: [OLD_NOTE]}));
    store.notes.setDraftText('b', 'call Ben');

    await Promise.all([
      store.backup.restoreBackup(),
      store.notes.saveDraft('b'),
    ]);

    expect(listTexts(store).sort()).toEqual(['call Ben', 'meeting at 3']);
  });
});

describe('shortcuts', () => {
  const PHONE = {gestures: {tap: 'flashlight'}, slots: ['screenshot']};
  const BACKUP = {gestures: {long_press: 'panel'}, slots: ['stopwatch']};

  const listTypes = ({shortcuts}) => ({
    gestures: shortcuts.assignedGestures,
    slots: shortcuts.slots.map(slot => slot.action.type),
  });

  it('keeps existing gestures and slots unless the user agrees', async () => {
    expect(listTypes(await restoreInto(PHONE, BACKUP))).toEqual({
      gestures: ['tap'],
      slots: ['screenshot'],
    });
  });

  it('replaces only the gestures when the user selects them', async () => {
    const store = await restoreInto(PHONE, BACKUP, {gestures: true});

    expect(listTypes(store)).toEqual({
      gestures: ['long_press'],
      slots: ['screenshot'],
    });
  });

  it('replaces only the panel when the user selects it', async () => {
    const store = await restoreInto(PHONE, BACKUP, {panel: true});

    expect(listTypes(store)).toEqual({gestures: ['tap'], slots: ['stopwatch']});
  });

  it('does not apply a choice to the next file', async () => {
    const store = await createBackupStore(PHONE);
    await openBackupFile(store, BACKUP_FIXTURE_TEXT);
    store.backup.setPartSelected('gestures', true);

    await openBackupFile(store, BACKUP_FIXTURE_TEXT);

    expect(store.backup.selectedParts.gestures).toBe(false);
  });

  it('locks restored slots beyond the free limit', async () => {
    const {shortcuts} = await restoreInto({}, {slots: Array(8).fill('back')});

    expect(shortcuts.slots).toHaveLength(8);
    expect(shortcuts.unlockedSlots).toHaveLength(6);
  });

  it.each([
    ['is new', []],
    ['is kept in two versions', [EDITED_NOTE]],
    ['exists under another id', [{...OLD_NOTE, id: 'b'}]],
  ])('links a shortcut to its note, which %s', async (_, phoneNotes) => {
    const {notes, shortcuts} = await restoreInto(
      {notes: phoneNotes},
      {notes: [OLD_NOTE], gestures: {tap: NOTE_ACTION}, slots: [NOTE_ACTION]},
    );

    const actions = [shortcuts.gestureActions.tap, shortcuts.slots[0].action];
    expect(actions.map(({noteId}) => notes.findRecord(noteId).text)).toEqual([
      OLD_NOTE.text,
      OLD_NOTE.text,
    ]);
  });

  it('leaves an existing shortcut on the version of the phone', async () => {
    const {notes, shortcuts} = await restoreInto(
      {notes: [EDITED_NOTE], gestures: {tap: NOTE_ACTION}},
      {notes: [OLD_NOTE]},
    );

    const {noteId} = shortcuts.gestureActions.tap;
    expect(notes.findRecord(noteId)).toEqual(EDITED_NOTE);
  });
});

describe('appearance', () => {
  const BACKUP = {isPremium: true, settings: {accent: 'teal', theme: 'light'}};

  it.each([
    [false, 'orange'],
    [true, 'teal'],
  ])('with isPremium %s shows the accent %s', async (isPremium, accent) => {
    const {settings} = await restoreInto({isPremium}, BACKUP);

    expect(settings.accentName).toBe(accent);
  });

  it('keeps a changed appearance unless the user agrees', async () => {
    const {settings} = await restoreInto({settings: {hapticLevel: 0}}, BACKUP);

    expect(settings.record.theme).toBe('dark');
  });

  it('takes no other setting from an edited file', async () => {
    const json = JSON.parse(BACKUP_FIXTURE_TEXT);
    json.appearance.clipCaptureEnabled = true;
    const store = await createBackupStore({settings: {zoneWidthDp: 99}});

    await restoreBackupFile(store, JSON.stringify(json));

    expect(store.settings.record).toMatchObject({
      clipCaptureEnabled: false,
      zoneWidthDp: 99,
    });
  });
});

describe('the write', () => {
  it('stores every part in one call', async () => {
    const store = await createBackupStore();
    store.phone.logs.storageWrites.length = 0;

    await restoreBackupFile(store, BACKUP_FIXTURE_TEXT);
    await flushPromises();

    expect(store.phone.logs.storageWrites).toEqual([
      ['notes', 'actions', 'bindings', 'panelSlots', 'settings'],
    ]);
  });

  it('survives the end of the process', async () => {
    const store = await createBackupStore();
    await restoreBackupFile(store, BACKUP_FIXTURE_TEXT);

    const restartedStore = await startProcess(store.phone);

    expect(getBackedUpState(restartedStore)).toEqual(getBackedUpState(store));
  });

  it('changes nothing when it fails', async () => {
    const store = await createBackupStore();
    const state = getBackedUpState(store);
    store.phone.updateState({failsStorageWrites: ['bindings']});

    const {outcome} = await restoreBackupFile(store, BACKUP_FIXTURE_TEXT);

    expect(outcome).toBe(BACKUP_OUTCOMES.failed);
    expect(getBackedUpState(store)).toEqual(state);
  });

  it('can be repeated after a failure', async () => {
    const store = await createBackupStore();
    store.phone.updateState({failsStorageWrites: true});
    await restoreBackupFile(store, BACKUP_FIXTURE_TEXT);
    store.phone.updateState({failsStorageWrites: false});

    await store.backup.restoreBackup();

    expect(store.notes.count).toBe(3);
  });

  it.each(['notes', 'drafts', 'panelSlots', 'settings'])(
    'is refused while %s is unreadable',
    async key => {
      const store = await createBackupStore({
        phoneState: {failsStorageReads: [key]},
      });

      const {outcome} = await restoreBackupFile(store, BACKUP_FIXTURE_TEXT);

      expect(outcome).toBe(BACKUP_OUTCOMES.storageUnreadable);
    },
  );
});

it('has nothing to restore from the backup that it has just saved', async () => {
  const store = await createBackupStore({
    notes: buildNotes(2),
    slots: ['flashlight'],
  });
  await store.backup.saveBackup();

  await store.backup.openBackup();

  expect(store.backup.hasChangesToRestore).toBe(false);
});
