import {nanoid} from 'nanoid/non-secure';
import {appendLines} from '../utils/checklist';
import {getLineNoteId, updateDraft} from './Drafts';

function upsertNote(notes, {id, text}, nowMs) {
  const index = notes.findIndex(note => note.id === id);
  if (index === -1) {
    return [
      ...notes,
      {id, text, pinned: false, createdAt: nowMs, updatedAt: nowMs},
    ];
  }
  return notes[index].text === text
    ? notes
    : notes.toSpliced(index, 1, {...notes[index], text, updatedAt: nowMs});
}

/** Returns the text typed after addedText during its write, or null for none. */
const getRemainingText = (text, addedText) =>
  text.startsWith(addedText) ? text.slice(addedText.length) || null : text;

/** Returns {updateNotes, updateDrafts}, which save draft as a whole note. */
export function getNoteUpdates({noteId, text}, nowMs) {
  // A line draft without a note becomes a note, which must not have its id.
  const id = getLineNoteId(noteId) === null ? noteId : nanoid();
  return {
    updateNotes: notes => upsertNote(notes, {id, text}, nowMs),
    // Text that was typed during the write stays a draft.
    updateDrafts: updateDraft(noteId, draftText =>
      draftText === text ? null : draftText,
    ),
  };
}

/**
 * Returns {updateNotes, updateDrafts}, which append lineDraft to its note and to
 * that note's draft, whose save would otherwise remove the line.
 */
export function getLineUpdates(lineDraft, nowMs) {
  const noteId = getLineNoteId(lineDraft.noteId);
  const extendText = text => appendLines(text, lineDraft.text);
  const extendNote = note =>
    note.id === noteId
      ? {...note, text: extendText(note.text), updatedAt: nowMs}
      : note;
  const extendDraft = updateDraft(noteId, extendText);
  const clearLine = updateDraft(lineDraft.noteId, text =>
    getRemainingText(text, lineDraft.text),
  );
  return {
    updateNotes: notes => notes.map(extendNote),
    updateDrafts: chunks => clearLine(extendDraft(chunks)),
  };
}
