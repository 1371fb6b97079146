import List from 'lucide-react-native/icons/list';
import {observer} from 'mobx-react-lite';
import {useEffect} from 'react';
import {Button} from '../components/controls/button';
import {LoadingState} from '../components/feedback/empty_state';
import {useStore} from '../components/store_context';
import {CARD_TYPES} from '../stores/Cards';
import {NoteCardForm} from './note_card_form';

// A narrower card needs the icon's space to keep its three buttons in one row.
const MIN_WIDTH_FOR_LIST_ICON = 320;

export const QuickNoteCard = observer(function QuickNoteCard({
  width,
  maxHeight,
}) {
  const {cards, notes} = useStore();
  if (notes.drafts.isLoading) {
    return <LoadingState />;
  }
  const noteId = notes.quickNoteId;
  return (
    <NoteCardForm
      hasChips
      noteId={noteId}
      title="Quick note"
      width={width}
      maxHeight={maxHeight}
      onCancel={() => notes.cancelQuickNote(noteId)}
      leadingButton={
        <Button
          variant="quiet"
          icon={width >= MIN_WIDTH_FOR_LIST_ICON ? List : undefined}
          label="Open list"
          onPress={() => cards.showView({type: CARD_TYPES.notes})}
        />
      }
    />
  );
});

/** Edits the note or the draft card.noteId, above the view that it came from. */
export const NoteEditorCard = observer(function NoteEditorCard({
  card: {noteId},
  width,
  maxHeight,
}) {
  const {notes} = useStore();
  useEffect(() => notes.clearRedundantDrafts, [notes]);
  return (
    <NoteCardForm
      noteId={noteId}
      title={notes.findRecord(noteId) ? 'Edit note' : 'New note'}
      width={width}
      maxHeight={maxHeight}
      onCancel={() => notes.deleteDraft(noteId)}
    />
  );
});
