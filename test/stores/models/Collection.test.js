import {
  BRIM_IN_FRONT,
  buildNotes,
  buildSampleCollections,
  createTestStore,
  flushPromises,
  getRecoveryRows,
  getStoredRecords,
  getTexts,
  restartProcess,
} from '../../support';

const STORAGE_KEYS = [
  'settings',
  'actions',
  'bindings',
  'panelSlots',
  'entitlement',
  'remoteLimits',
  'stopwatch',
  'drafts',
  'cardDrafts',
  'editorDrafts',
  'notes',
  'clips',
];
const NEWER_ROW = '{"version":2,"records":[]}';

const getLoadStatuses = root =>
  root.persistence.collections
    .map(collection => collection.readStatus)
    .filter(status => status !== 'ready');

describe('a failed write', () => {
  async function failPinWrite() {
    const store = await createTestStore({
      notes: buildNotes(1),
      phoneState: {failsStorageWrites: true},
    });
    await store.notes.togglePin('note-1');
    return store;
  }

  it('is reported for its collection only', async () => {
    const {clips, notes} = await failPinWrite();

    expect([notes.hasFailedWrite, clips.hasFailedWrite]).toEqual([true, false]);
  });

  it('is no longer reported after another write stored it', async () => {
    const {persistence, phone, settings} = await failPinWrite();
    phone.updateState({failsStorageWrites: false});

    settings.setTheme('light');
    await flushPromises();

    expect(persistence.hasFailedWrite).toBe(false);
  });

  it('shows no second toast when a retry fails', async () => {
    const store = await failPinWrite();

    await store.persistence.retryFailures();
    await flushPromises();

    expect(store.phone.logs.toasts).toHaveLength(1);
  });

  it('is logged', async () => {
    const {phone} = await failPinWrite();

    expect(phone.logs.failures).toEqual(['writeStorage']);
  });

  it('shows a toast', async () => {
    const {phone} = await failPinWrite();

    expect(phone.logs.toasts).toEqual([
      'Couldn’t save. Your phone may be out of space.',
    ]);
  });

  it('keeps the value in memory', async () => {
    const {notes} = await failPinWrite();

    expect(getTexts(notes.pinnedRecords)).toEqual(['Note 1']);
  });

  it('is retried with the next write of any collection', async () => {
    const {phone, settings} = await failPinWrite();
    phone.updateState({failsStorageWrites: false});

    await settings.updateRecord({theme: 'light'});

    expect(getStoredRecords(phone, 'notes')[0].pinned).toBe(true);
  });
});

describe.each(STORAGE_KEYS)('the key %s', key => {
  it('fails to read without affecting other collections', async () => {
    const {root} = await createTestStore({
      phoneState: {failsStorageReads: [key]},
    });

    expect(getLoadStatuses(root)).toEqual(['read_failed']);
  });

  it('is copied to a recovery key when its damage is acknowledged', async () => {
    const {phone, root} = await createTestStore({
      storageRows: {[key]: '{"version":1,"rec'},
      phoneState: {isAirplaneMode: true},
    });
    expect(root.persistence.hasDamagedData).toBe(true);

    root.persistence.acknowledgeDamage();
    const restarted = await restartProcess(phone);

    expect(getRecoveryRows(phone)).toEqual(['{"version":1,"rec']);
    expect(restarted.root.persistence.hasDamagedData).toBe(false);
  });
});

describe('an unreadable collection', () => {
  it('is not overwritten by any use of the app', async () => {
    const {notes, phone, premium, settings, shortcuts} = await createTestStore({
      ...buildSampleCollections(0),
      phoneState: {...BRIM_IN_FRONT, failsStorageReads: true},
    });

    settings.updateRecord({clipCaptureEnabled: true});
    shortcuts.assignSuggestedActions();
    notes.setDraftText('new', 'text');
    await notes.saveDraft('new');
    await premium.buyPremium();
    phone.copyText('copied');
    await flushPromises();

    expect(phone.logs.storageWrites).toEqual([]);
  });

  it('does not blame free space for a change that it cannot store', async () => {
    const {phone, settings} = await createTestStore({
      phoneState: {failsStorageReads: ['settings']},
    });

    await settings.updateRecord({theme: 'light'});

    expect(phone.logs.toasts).toEqual([
      'Couldn’t save. Some saved data didn’t open.',
    ]);
  });

  it('loads on Retry', async () => {
    const {notes, phone, root} = await createTestStore({
      notes: buildNotes(2),
      phoneState: {failsStorageReads: true},
    });
    phone.updateState({failsStorageReads: false});

    await root.persistence.retryFailures();

    expect(getTexts(notes.records)).toEqual(['Note 1', 'Note 2']);
  });

  it('keeps the stored settings and a change made while they were unreadable', async () => {
    const {phone, root, settings} = await createTestStore({
      settings: {hapticLevel: 3},
      phoneState: {failsStorageReads: ['settings']},
    });
    await settings.updateRecord({onboardingDone: true});
    phone.updateState({failsStorageReads: false});
    await root.persistence.retryFailures();

    const restarted = await restartProcess(phone);

    expect(restarted.settings.record).toMatchObject({
      hapticLevel: 3,
      onboardingDone: true,
    });
  });

  it('is reported and left intact when a newer version wrote it', async () => {
    const {phone, settings} = await createTestStore({
      storageRows: {settings: NEWER_ROW},
    });

    await settings.updateRecord({theme: 'light'});

    expect(settings.readStatus).toBe('newer_version');
    expect(phone.storageRows.get('settings')).toBe(NEWER_ROW);
  });
});

describe('an invalid record', () => {
  it('is dropped while its neighbours load', async () => {
    const {notes} = await createTestStore({
      notes: buildNotes(3, index => (index === 1 ? {text: 7} : {})),
    });

    expect(getTexts(notes.records)).toEqual(['Note 1', 'Note 3']);
  });
});

it('reads a collection once for concurrent loads', async () => {
  const {notes, phone} = await createTestStore({
    phoneState: {stallsStorageReads: ['notes']},
  });

  notes.loadRecords();
  notes.loadRecords();

  expect(
    phone.logs.storageReads.flat().filter(key => key === 'notes'),
  ).toHaveLength(1);
});
