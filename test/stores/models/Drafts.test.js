import {autorun} from 'mobx';
import {
  buildNotes,
  createTestStore,
  flushPromises,
  getStoredRecords,
  getStoredTexts,
  LONG_TEST_TIMEOUT_MS,
  recordWrites,
  restartProcess,
} from '../../support';

jest.setTimeout(LONG_TEST_TIMEOUT_MS);

async function typeInCard(text, options) {
  const store = await createTestStore(options);
  store.cards.toggleCard('quick_note');
  await store.notes.setDraftText('new', text);
  return store;
}

describe('typing', () => {
  it('writes only the draft on a keystroke', async () => {
    const {notes, phone} = await typeInCard('a', {notes: buildNotes(5)});

    const writes = await recordWrites(phone, () =>
      notes.setDraftText('new', 'ab'),
    );

    expect(writes).toEqual([['cardDrafts']]);
  });

  it('notifies no observer of the list on a keystroke', async () => {
    const {notes} = await typeInCard('a', {notes: buildNotes(5)});
    const readList = jest.fn(() => notes.searchRecords(''));
    autorun(readList);

    await notes.setDraftText('new', 'ab');

    expect(readList).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['an outside tap', ({cards}) => cards.closeCard()],
    ['Back', ({phone}) => phone.pressBack()],
    ['Open list', ({root}) => root.openScreens([{name: 'Notes'}])],
    ['lock', ({phone}) => phone.lock()],
    ['rotation', ({phone}) => phone.rotate()],
    ['a force-stop', ({phone}) => phone.forceStop()],
  ])('keeps the text through %s and a restart', async (_, leaveCard) => {
    const store = await typeInCard('half a thought');

    leaveCard(store);
    const {notes} = await restartProcess(store.phone);

    expect(notes.getEditorText('new')).toBe('half a thought');
  });

  it('keeps a multi-megabyte paste whole across a restart', async () => {
    const text = `x${'😀\u0001語'.repeat(750_000)}`;
    const {phone} = await typeInCard(text);

    const {notes} = await restartProcess(phone);

    expect(notes.getEditorText('new') === text).toBe(true);
  });

  it('keeps the drafts of the card and the editor apart', async () => {
    const {notes, phone} = await typeInCard('from the card');
    notes.setDraftText('new', 'from the editor');

    const restarted = await restartProcess(phone);

    expect(restarted.notes.unsavedDrafts).toEqual([
      {source: 'card', noteId: 'new', text: 'from the card'},
      {source: 'editor', noteId: 'new', text: 'from the editor'},
    ]);
  });

  it('clears only the cancelled draft', async () => {
    const {notes, phone} = await typeInCard('cancelled', {
      cardDrafts: [{noteId: 'other', text: 'kept'}],
    });

    notes.cardDrafts.clearText('new');
    await flushPromises();

    expect(getStoredTexts(phone, 'cardDrafts')).toEqual(['kept']);
  });
});

describe('saving', () => {
  it('stores the note before it clears the draft', async () => {
    const {notes, phone} = await typeInCard('buy milk');

    const writes = await recordWrites(phone, () => notes.saveDraft('new'));

    expect(writes).toEqual([['notes'], ['cardDrafts']]);
    expect(getStoredRecords(phone, 'cardDrafts')).toEqual([]);
  });

  it('keeps text typed during the write', async () => {
    const {notes} = await typeInCard('buy milk');
    autorun(
      () => notes.count === 1 && notes.setDraftText('new', 'buy milk and eggs'),
    );

    await notes.saveDraft('new');

    expect(notes.getEditorText('new')).toBe('buy milk and eggs');
  });

  it('keeps the stored draft when the write fails', async () => {
    const {notes, phone} = await typeInCard('buy milk');
    phone.update({failsStorageWrites: true});

    expect(await notes.saveDraft('new')).toBe('write_failed');
    expect(notes.getEditorText('new')).toBe('buy milk');
    expect(getStoredTexts(phone, 'cardDrafts')).toEqual(['buy milk']);
  });

  it('makes no duplicate on a retry, also when the note fills the limit', async () => {
    const {notes, phone} = await typeInCard('buy milk', {
      notes: buildNotes(19),
    });
    phone.update({failsStorageWrites: true});
    await notes.saveDraft('new');
    phone.update({failsStorageWrites: false});

    expect(await notes.saveDraft('new')).toBe('saved');
    expect(getStoredTexts(phone, 'notes').slice(18)).toEqual([
      'Note 19',
      'buy milk',
    ]);
  });

  it('keeps the draft while the notes are unreadable', async () => {
    const {notes} = await typeInCard('buy milk', {
      phoneState: {failsStorageReads: ['notes']},
    });

    expect(await notes.saveDraft('new')).toBe('read_failed');
    expect(notes.getEditorText('new')).toBe('buy milk');
  });

  it('retries the failed read of the notes', async () => {
    const {notes, phone} = await typeInCard('buy milk', {
      notes: buildNotes(1),
      phoneState: {failsStorageReads: ['notes']},
    });
    phone.update({failsStorageReads: false});

    await notes.saveDraft('new');

    expect(getStoredTexts(phone, 'notes')).toEqual(['Note 1', 'buy milk']);
  });
});

describe('redundant drafts', () => {
  const INTERRUPTED_SAVE = {
    notes: buildNotes(1),
    cardDrafts: [{noteId: 'note-1', text: 'Note 1'}],
  };

  it('clears the draft of a note that was stored before the process died', async () => {
    const {notes} = await createTestStore(INTERRUPTED_SAVE);

    expect(notes.cardDrafts.noteIds).toEqual([]);
  });

  it('clears that draft when the notes are read only on Retry', async () => {
    const {notes, phone, root} = await createTestStore({
      ...INTERRUPTED_SAVE,
      phoneState: {failsStorageReads: ['notes']},
    });
    phone.update({failsStorageReads: false});

    await root.persistence.retryFailures();

    expect(notes.cardDrafts.noteIds).toEqual([]);
  });

  it('keeps a draft that differs from its note', async () => {
    const {notes} = await createTestStore({
      notes: buildNotes(1),
      editorDrafts: [{noteId: 'note-1', text: 'Note 1, edited'}],
    });

    expect(notes.getEditorText('note-1')).toBe('Note 1, edited');
  });

  it('keeps the draft of a note that is only in memory', async () => {
    const {notes, phone} = await typeInCard('buy milk');
    phone.update({failsStorageWrites: true});
    await notes.saveDraft('new');

    notes.clearRedundantDrafts();

    expect(notes.getEditorText('new')).toBe('buy milk');
  });
});

describe('text typed while the drafts are unreadable', () => {
  async function typeAndRetry(storedDraft) {
    const store = await typeInCard('typed', {
      cardDrafts: [storedDraft],
      phoneState: {failsStorageReads: ['cardDrafts']},
    });
    store.phone.update({failsStorageReads: false});
    await store.root.persistence.retryFailures();
    return store;
  }

  it('is stored beside the older draft after Retry', async () => {
    const {phone} = await typeAndRetry({noteId: 'old', text: 'stored'});

    const {notes} = await restartProcess(phone);

    expect(notes.unsavedDrafts.map(draft => draft.text)).toEqual([
      'stored',
      'typed',
    ]);
  });

  it('follows the older draft of the same note', async () => {
    const {notes} = await typeAndRetry({noteId: 'new', text: 'stored '});

    expect(notes.getEditorText('new')).toBe('stored typed');
  });
});
