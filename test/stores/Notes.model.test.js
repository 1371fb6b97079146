// Every typed text is unique, so comparing the texts of the store with those of
// a plain model finds any text that is lost, duplicated or resurrected.
import fc from 'fast-check';
import {SAVE_OUTCOMES} from '../../src/stores/Notes';
import {
  assertProperty,
  BRIM_IN_FRONT,
  buildNotes,
  createTestStore,
  flushPromises,
  getTexts,
  LONG_TEST_TIMEOUT_MS,
  startProcess,
} from '../support';

jest.setTimeout(LONG_TEST_TIMEOUT_MS);

const replaceText = (texts, oldText, newText) =>
  [...texts.filter(text => text !== oldText), newText].filter(Boolean);

/** listed and stored each map 'notes' and 'drafts' to an array of texts. */
const createModel = noteTexts => ({
  listed: {notes: noteTexts, drafts: []},
  stored: {notes: noteTexts, drafts: []},
  unreadableKeys: [],
  failsWrites: false,
  deleted: {notes: [], drafts: []},
  cancelledText: null,
});

function storeListedTexts(model) {
  for (const key of ['notes', 'drafts']) {
    if (!model.failsWrites && !model.unreadableKeys.includes(key)) {
      model.stored[key] = model.listed[key];
    }
  }
}

function removeText(model, key, text) {
  model.listed[key] = replaceText(model.listed[key], text, null);
}

function deleteText(model, key, text) {
  if (text) {
    removeText(model, key, text);
    model.deleted[key].push(text);
  }
}

function lockAndUnlock(phone) {
  phone.lockScreen();
  phone.unlockScreen();
}

// Each command acts on run.store and states the expected effect on run.model.
// noteId is the card's note, a listed note or a listed draft.
const COMMANDS = {
  typeText({model, store: {notes}}, {noteId, draftText, newText}) {
    notes.setDraftText(noteId, newText);
    model.listed.drafts = replaceText(model.listed.drafts, draftText, newText);
  },

  async saveDraft({model, store: {notes}}, {noteId, draftText, noteText}) {
    if (!draftText) {
      return;
    }
    const isSaved = (await notes.saveDraft(noteId)) === SAVE_OUTCOMES.saved;
    expect(isSaved).toBe(
      !model.failsWrites && !model.unreadableKeys.includes('notes'),
    );
    if (isSaved) {
      model.listed.notes = replaceText(model.listed.notes, noteText, draftText);
      removeText(model, 'drafts', draftText);
    }
  },

  cancelCard({model, store: {notes}}) {
    const text = notes.getEditorText(notes.quickNoteId);
    notes.cancelQuickNote(notes.quickNoteId);
    removeText(model, 'drafts', text);
    model.cancelledText = text || model.cancelledText;
  },

  restoreCancelled({model, store: {notes}}) {
    // The store may have ended the offer, which loses nothing that is expected.
    const text = notes.cancelledDraft && model.cancelledText;
    notes.restoreCancelledDraft();
    model.listed.drafts = replaceText(model.listed.drafts, null, text);
    model.cancelledText = null;
  },

  discardDraft({model, store: {notes}}, {noteId, draftText}) {
    notes.discardDraft(noteId);
    removeText(model, 'drafts', draftText);
  },

  deleteDraft({model, store: {notes}}, {noteId, draftText}) {
    notes.deleteDraft(noteId);
    deleteText(model, 'drafts', draftText);
  },

  deleteNote({model, store: {notes}}, {noteId, draftText, noteText}) {
    if (noteText) {
      notes.deleteNote(noteId);
      deleteText(model, 'notes', noteText);
      deleteText(model, 'drafts', draftText);
    }
  },

  runUndo({model, store: {toasts}}) {
    toasts.runUndo();
    for (const key of ['notes', 'drafts']) {
      model.listed[key] = [...model.listed[key], ...model.deleted[key]];
      model.deleted[key] = [];
    }
  },

  failWrites({model, store: {phone}}) {
    phone.updateState({failsStorageWrites: true});
    model.failsWrites = true;
  },

  recoverStorage({model, store: {phone, toasts}}) {
    phone.updateState({failsStorageReads: false, failsStorageWrites: false});
    toasts.dismissUndo();
    lockAndUnlock(phone);
    for (const key of model.unreadableKeys) {
      model.listed[key] = [...model.stored[key], ...model.listed[key]];
    }
    Object.assign(model, {
      failsWrites: false,
      unreadableKeys: [],
      deleted: {notes: [], drafts: []},
    });
  },

  async killProcess(run, {unreadableKeys}) {
    const {failsWrites, stored} = run.model;
    const {phone} = run.store;
    phone.killProcess();
    phone.updateState({...BRIM_IN_FRONT, failsStorageReads: unreadableKeys});
    run.store = await startProcess(phone);
    const listed = {...stored};
    unreadableKeys.forEach(key => (listed[key] = []));
    run.model = {
      ...createModel([]),
      failsWrites,
      listed,
      stored,
      unreadableKeys,
    };
  },
};

const stepArbitrary = fc.record({
  commandName: fc.oneof(
    {weight: 3, arbitrary: fc.constant('typeText')},
    {weight: 2, arbitrary: fc.constantFrom('saveDraft', 'killProcess')},
    {weight: 5, arbitrary: fc.constantFrom(...Object.keys(COMMANDS))},
  ),
  // Mostly the first note, so that its texts come into conflict.
  targetIndex: fc.oneof(fc.constant(1), fc.nat(5)),
  unreadableKeys: fc.subarray(['notes', 'drafts']),
});

function selectTarget(notes, targetIndex) {
  const noteIds = [
    notes.quickNoteId,
    ...notes.records.map(note => note.id),
    ...notes.unsavedDrafts.map(draft => draft.noteId),
  ];
  const noteId = noteIds[targetIndex % noteIds.length];
  return {
    noteId,
    draftText: notes.drafts.findDraft(noteId)?.text,
    noteText: notes.findRecord(noteId)?.text,
  };
}

function expectModelTexts({model, store: {notes}}) {
  expect({
    notes: getTexts(notes.records).sort(),
    drafts: getTexts(notes.unsavedDrafts).sort(),
  }).toEqual({
    notes: [...model.listed.notes].sort(),
    drafts: [...model.listed.drafts].sort(),
  });
}

it('loses, duplicates and resurrects no text in any order of events', () =>
  assertProperty(
    fc.asyncProperty(
      fc.array(stepArbitrary, {minLength: 10, maxLength: 40}),
      async steps => {
        const notes = buildNotes(2);
        const run = {
          model: createModel(getTexts(notes)),
          store: await createTestStore({
            notes,
            phoneState: BRIM_IN_FRONT,
          }),
        };
        const finalSteps = [
          {commandName: 'recoverStorage', targetIndex: 0},
          {commandName: 'killProcess', targetIndex: 0, unreadableKeys: []},
        ];
        for (const [index, step] of [...steps, ...finalSteps].entries()) {
          await COMMANDS[step.commandName](run, {
            ...step,
            ...selectTarget(run.store.notes, step.targetIndex),
            newText: `text ${index}`,
          });
          await flushPromises();
          storeListedTexts(run.model);
          expectModelTexts(run);
        }
      },
    ),
    150,
  ));
