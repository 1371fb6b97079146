import {SAVE_OUTCOMES} from '../../stores/Notes';
import {isEmptyNote} from '../../utils/checklist';
import {useStore} from '../store_context';

/** Binds a view to the draft of noteId. onSaved runs once the note is stored. */
export function useNoteForm({noteId, onSaved}) {
  const {notes} = useStore();
  const text = notes.getEditorText(noteId);

  async function saveNote() {
    if ((await notes.saveDraft(noteId)) === SAVE_OUTCOMES.saved) {
      onSaved();
    }
  }

  return {
    noteId,
    text,
    errorCode: notes.getSaveError(noteId),
    canSave: !isEmptyNote(text),
    setText: newText => notes.setDraftText(noteId, newText),
    saveNote,
  };
}
