import {SAVE_OUTCOMES} from '../../src/stores/Notes';
import {parseLines} from '../../src/utils/checklist';
import {
  BRIM_IN_FRONT,
  buildNote,
  buildNotes,
  createTestStore,
  flushPromises,
  getStoredTexts,
  recordWrites,
  restartProcess,
} from '../support';

const LIST = 'Shopping\n☑ milk\n☐ eggs';
const EGGS_KEY = parseLines(LIST)[2].key;

const createListStore = (text = LIST, options = {}) =>
  createTestStore({
    notes: [buildNote({id: 'list', text})],
    phoneState: BRIM_IN_FRONT,
    ...options,
  });

function addLine(noteLines, text, noteId = 'list') {
  noteLines.setLineText(noteId, text);
  return noteLines.addLine(noteId);
}

describe('adding a line', () => {
  it('stores the line and clears its draft in one write', async () => {
    const {noteLines, phone} = await createListStore();
    noteLines.setLineText('list', 'basil');

    const writes = await recordWrites(phone, () => noteLines.addLine('list'));

    expect(writes).toEqual([['notes', 'drafts']]);
    expect(getStoredTexts(phone, 'notes')).toEqual([`${LIST}\n☐ basil`]);
    expect(getStoredTexts(phone, 'drafts')).toEqual([]);
  });

  it('marks the note as changed', async () => {
    const {noteLines, notes, services} = await createListStore();

    await addLine(noteLines, 'basil');

    expect(notes.findRecord('list').updatedAt).toBe(
      services.clock.getWallTimeMs(),
    );
  });

  it('works at the free limit', async () => {
    const {noteLines} = await createTestStore({notes: buildNotes(20)});

    expect(await addLine(noteLines, 'more', 'note-1')).toBe(
      SAVE_OUTCOMES.saved,
    );
  });

  it('refuses white space without an error', async () => {
    const {noteLines, notes} = await createListStore();

    await addLine(noteLines, '  ');

    expect(notes.findRecord('list').text).toBe(LIST);
    expect(noteLines.getAdditionError('list')).toBeNull();
  });

  it('fills a note to exactly 5,000 characters', async () => {
    const {noteLines} = await createListStore('a'.repeat(4995));

    expect(await addLine(noteLines, 'four')).toBe(SAVE_OUTCOMES.saved);
  });

  it('keeps a line that would pass 5,000 characters', async () => {
    const {noteLines} = await createListStore('a'.repeat(4995));

    await addLine(noteLines, 'fives');

    expect(noteLines.getAdditionError('list')).toBe(SAVE_OUTCOMES.textTooLong);
    expect(noteLines.getLineText('list')).toBe('fives');
  });

  it('withdraws the length error once the line fits', async () => {
    const {noteLines} = await createListStore('a'.repeat(4995));
    await addLine(noteLines, 'fives');

    noteLines.setLineText('list', 'five');

    expect(noteLines.getAdditionError('list')).toBeNull();
  });

  it('keeps the line out of the note while writes fail', async () => {
    const {noteLines, notes, phone} = await createListStore();
    phone.updateState({failsStorageWrites: true});

    await addLine(noteLines, 'basil');

    expect(noteLines.getAdditionError('list')).toBe(SAVE_OUTCOMES.writeFailed);
    expect(noteLines.getLineText('list')).toBe('basil');
    expect(notes.findRecord('list').text).toBe(LIST);
  });

  it('adds the line once when it is submitted twice', async () => {
    const {noteLines, notes} = await createListStore();

    await Promise.all([addLine(noteLines, 'basil'), noteLines.addLine('list')]);

    expect(notes.findRecord('list').text).toBe(`${LIST}\n☐ basil`);
  });

  it('leaves in the field what was typed during the write', async () => {
    const {noteLines} = await createListStore();

    const adding = addLine(noteLines, 'basil');
    noteLines.setLineText('list', 'basilte');
    await adding;

    expect(noteLines.getLineText('list')).toBe('te');
  });

  it('survives the save of an earlier edit draft', async () => {
    const {noteLines, notes} = await createListStore();
    notes.setDraftText('list', 'Market\n☐ eggs');

    await addLine(noteLines, 'basil');
    await notes.saveDraft('list');

    expect(notes.findRecord('list').text).toBe('Market\n☐ eggs\n☐ basil');
  });
});

describe('a line that is not added yet', () => {
  it('survives process death', async () => {
    const {noteLines, phone} = await createListStore();
    noteLines.setLineText('list', 'bas');

    const restarted = await restartProcess(phone);

    expect(restarted.noteLines.getLineText('list')).toBe('bas');
  });

  it('goes with its deleted note', async () => {
    const {noteLines, notes, phone} = await createListStore();
    noteLines.setLineText('list', 'bas');

    notes.deleteNote('list');
    await flushPromises();

    expect(getStoredTexts(phone, 'drafts')).toEqual([]);
  });

  it('returns with Undo', async () => {
    const {noteLines, notes, toasts} = await createListStore();
    noteLines.setLineText('list', 'bas');
    notes.deleteNote('list');

    toasts.runUndo();

    expect(noteLines.getLineText('list')).toBe('bas');
  });

  it('is listed among the drafts, with its note', async () => {
    const {noteLines, notes} = await createListStore();

    noteLines.setLineText('list', 'bas');

    const [draft] = notes.unsavedDrafts;
    expect(noteLines.findLineNote(draft.noteId).id).toBe('list');
  });
});

describe('a tick', () => {
  it('shows before its write ends', async () => {
    const {noteLines, notes} = await createListStore();

    noteLines.setTicks('list', [EGGS_KEY], true);

    expect(notes.findRecord('list').text).toBe('Shopping\n☑ milk\n☑ eggs');
  });

  it('is stored', async () => {
    const {noteLines, phone} = await createListStore();

    noteLines.setTicks('list', [EGGS_KEY], true);
    await flushPromises();

    expect(getStoredTexts(phone, 'notes')).toEqual([
      'Shopping\n☑ milk\n☑ eggs',
    ]);
  });

  it('is reported as unwritten while writes fail', async () => {
    const {noteLines, notes, phone} = await createListStore();
    phone.updateState({failsStorageWrites: true});

    noteLines.setTicks('list', [EGGS_KEY], true);
    await flushPromises();

    expect(notes.hasUnwrittenChanges).toBe(true);
  });

  it('survives the save of an earlier edit draft', async () => {
    const {noteLines, notes} = await createListStore();
    notes.setDraftText('list', 'Shopping\n☐ eggs\n☐ tea');

    noteLines.setTicks('list', [EGGS_KEY], true);
    await notes.saveDraft('list');

    expect(notes.findRecord('list').text).toBe('Shopping\n☑ eggs\n☐ tea');
  });

  it('survives a line whose write it interrupts', async () => {
    const {noteLines, phone} = await createListStore();

    const adding = addLine(noteLines, 'basil');
    noteLines.setTicks('list', [EGGS_KEY], true);
    await adding;
    await flushPromises();

    expect(getStoredTexts(phone, 'notes')).toEqual([
      'Shopping\n☑ milk\n☑ eggs\n☐ basil',
    ]);
  });
});

describe('Untick all', () => {
  it('unticks every item', async () => {
    const {noteLines, notes} = await createListStore('L\n☑ a\n- [x] b');

    noteLines.untickAll('list');

    expect(notes.findRecord('list').text).toBe('L\n☐ a\n- [ ] b');
  });

  it('is undone without losing a line added since', async () => {
    const {noteLines, notes, toasts} = await createListStore();
    noteLines.untickAll('list');
    await addLine(noteLines, 'basil');

    toasts.runUndo();

    expect(notes.findRecord('list').text).toBe(`${LIST}\n☐ basil`);
  });
});
