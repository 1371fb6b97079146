import {SAVE_OUTCOMES} from '../../src/stores/Notes';
import {
  buildClips,
  buildNotes,
  createTestStore,
  getStoredTexts,
  getTexts,
} from '../support';

it('stores the text of a clip as a note', async () => {
  const {clips, phone} = await createTestStore({clips: buildClips(1)});

  await clips.saveAsNote('clip-1');

  expect(getStoredTexts(phone, 'notes')).toEqual(['Clip 1']);
});

describe.each([
  [SAVE_OUTCOMES.limitReached, 'Clip 1', {notes: buildNotes(20)}],
  [SAVE_OUTCOMES.textTooLong, 'x'.repeat(5001), {}],
  [
    SAVE_OUTCOMES.writeFailed,
    'Clip 1',
    {phoneState: {failsStorageWrites: true}},
  ],
])('when the outcome is %s', (outcome, text, options) => {
  const createClipStore = () =>
    createTestStore({clips: buildClips(1, () => ({text})), ...options});

  it('reports it for the editor, and confirms nothing', async () => {
    const {clips, notes, phone} = await createClipStore();

    const {noteId} = await clips.saveAsNote('clip-1');

    expect(notes.getSaveError(noteId)).toBe(outcome);
    expect(phone.logs.toasts).toEqual([]);
  });

  it('keeps one draft of the text after two attempts', async () => {
    const {clips, notes} = await createClipStore();

    await clips.saveAsNote('clip-1');
    await clips.saveAsNote('clip-1');

    expect(getTexts(notes.unsavedDrafts)).toEqual([text]);
  });
});
