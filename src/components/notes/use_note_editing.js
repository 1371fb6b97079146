import {useEffect, useRef, useState} from 'react';
import {
  continueChecklist,
  insertText,
  toggleChecklist,
} from '../../utils/checklist';
import {useStore} from '../store_context';

const createCursor = index => ({start: index, end: index});

/** Adds the edits that depend on the cursor to a form of useNoteForm. */
export function useNoteEditing({text, setText}) {
  const {notes} = useStore();
  const selection = useRef(createCursor(text.length));
  // The selection is controlled only for the render that moves the cursor:
  // a permanently controlled one makes the cursor jump on Android.
  const [requestedSelection, setRequestedSelection] = useState(
    text === '' ? undefined : createCursor(text.length),
  );
  useEffect(() => setRequestedSelection(undefined), [requestedSelection]);

  function moveCursor(index) {
    selection.current = createCursor(index);
    setRequestedSelection(selection.current);
  }

  function applyEdit(edit) {
    if (setText(edit.text)) {
      moveCursor(edit.cursor);
    }
  }

  function changeText(newText) {
    const edit = continueChecklist(text, newText, selection.current.start);
    if (edit) {
      applyEdit(edit);
    } else {
      setText(newText);
    }
  }

  return {
    inputProps: {
      text,
      selection: requestedSelection,
      onChangeText: changeText,
      onSelectionChange({nativeEvent}) {
        selection.current = nativeEvent.selection;
      },
    },

    toggleChecklist() {
      const newText = toggleChecklist(text);
      applyEdit({text: newText, cursor: newText.length});
    },

    insertText(insertedText) {
      applyEdit(insertText(text, selection.current, insertedText));
    },

    restoreCancelledDraft() {
      moveCursor(notes.cancelledDraft?.text.length ?? 0);
      notes.restoreCancelledDraft();
    },
  };
}
