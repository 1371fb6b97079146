// Every added item is unique, so comparing the items of the note with those of a
// plain model finds any item or tick that is lost, duplicated or reverted.
import fc from 'fast-check';
import {getLineDraftId} from '../../src/stores/Drafts';
import {SAVE_OUTCOMES} from '../../src/stores/Notes';
import {isCheckbox, parseLines} from '../../src/utils/checklist';
import {
  assertProperty,
  BRIM_IN_FRONT,
  buildNote,
  createTestStore,
  flushPromises,
  LONG_TEST_TIMEOUT_MS,
  startProcess,
} from '../support';

jest.setTimeout(LONG_TEST_TIMEOUT_MS);

const NOTE_ID = 'list';
const LINE_ID = getLineDraftId(NOTE_ID);

const getItems = notes =>
  parseLines(notes.findRecord(NOTE_ID).text).filter(isCheckbox);

// Each command acts on run.store and states the expected effect on run.model.
const COMMANDS = {
  typeLine({model, store: {notes}}, {newText}) {
    notes.setDraftText(LINE_ID, newText);
    model.lineText = newText;
  },

  async addLine({model, store: {notes}}) {
    if ((await notes.saveDraft(LINE_ID)) === SAVE_OUTCOMES.saved) {
      model.items.push({label: model.lineText, isTicked: false});
      model.lineText = '';
    }
  },

  toggleItem({model, store: {noteLines, notes}}, {targetIndex}) {
    const index = targetIndex % model.items.length;
    const item = model.items[index];
    item.isTicked = !item.isTicked;
    noteLines.setTicks(NOTE_ID, [getItems(notes)[index].key], item.isTicked);
  },

  editTitle({store: {notes}}, {newText}) {
    const text = notes.getEditorText(NOTE_ID).replace(/^.*/, newText);
    notes.setDraftText(NOTE_ID, text);
  },

  saveEdit: ({store: {notes}}) => notes.saveDraft(NOTE_ID),

  cancelEdit: ({store: {notes}}) => notes.deleteDraft(NOTE_ID),

  runUndo: ({store: {toasts}}) => toasts.runUndo(),

  deleteNoteAndUndo({store: {notes, toasts}}) {
    notes.deleteNote(NOTE_ID);
    toasts.runUndo();
  },

  failWrites: ({store: {phone}}) =>
    phone.updateState({failsStorageWrites: true}),

  async recoverAndRestart(run) {
    const {persistence, phone} = run.store;
    phone.updateState({failsStorageWrites: false});
    await persistence.retryFailures();
    await flushPromises();
    phone.killProcess();
    phone.updateState(BRIM_IN_FRONT);
    run.store = await startProcess(phone);
  },
};

const stepArbitrary = fc.record({
  commandName: fc.constantFrom(...Object.keys(COMMANDS)),
  targetIndex: fc.nat(5),
});

async function runSteps(steps) {
  const run = {
    model: {items: [{label: 'milk', isTicked: false}], lineText: ''},
    store: await createTestStore({
      notes: [buildNote({id: NOTE_ID, text: 'Shopping\n☐ milk'})],
      phoneState: BRIM_IN_FRONT,
    }),
  };
  for (const [index, step] of steps.entries()) {
    await COMMANDS[step.commandName](run, {...step, newText: `text ${index}`});
    await flushPromises();
    const {notes} = run.store;
    expect({
      items: getItems(notes),
      lineText: notes.getEditorText(LINE_ID),
    }).toMatchObject(run.model);
  }
}

it('keeps each added item and tick in any order of events', () =>
  assertProperty(
    fc.asyncProperty(
      fc.array(stepArbitrary, {minLength: 20, maxLength: 40}),
      runSteps,
    ),
    60,
  ));
