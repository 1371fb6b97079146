import {useState} from 'react';
import {MAX_NOTE_LENGTH} from '../../stores/models/schemas';
import {isBlank} from '../../utils/text';
import {useStore} from '../store_context';

/**
 * The form rules that the card and the editor share. source is 'card' or
 * 'editor', and onSaved runs after the note is stored. errorCode is a
 * saveDraft outcome that still applies, or null.
 */
export function useNoteForm({source, noteId, onSaved}) {
  const {notes} = useStore();
  const [saveOutcome, setSaveOutcome] = useState(null);
  const drafts = notes.getDrafts(source);
  const savedText = notes.findRecord(noteId)?.text ?? '';
  const draftText = drafts.getText(noteId);
  const text = draftText ?? savedText;

  const isErrorActive = {
    limit_reached: !notes.canSaveNote(noteId),
    text_too_long: text.length > MAX_NOTE_LENGTH,
    read_failed: !notes.isReady,
    write_failed: true,
  };

  async function saveNote() {
    const outcome =
      draftText === null ? 'saved' : await notes.saveDraft(source, noteId);
    setSaveOutcome(outcome);
    if (outcome === 'saved') {
      onSaved();
    }
  }

  return {
    text,
    errorCode: isErrorActive[saveOutcome] ? saveOutcome : null,
    canSave: !isBlank(text),
    hasChanges: text !== savedText && !(savedText === '' && isBlank(text)),
    setText: newText => drafts.setText(noteId, newText),
    discardDraft: () => drafts.clearText(noteId),
    saveNote,
  };
}
