import {useIsFocused} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {NoteCell} from '../../components/cells/note_cell';
import {SectionHeader} from '../../components/layout/section_header';
import {useStore} from '../../components/store_context';

/** The unsaved texts of the card and the editor. onEdit receives {noteId}. */
export const DraftCells = observer(function DraftCells({onEdit}) {
  const {cards, notes} = useStore();
  const isFocused = useIsFocused();
  // While the editor or the card covers the list, a keystroke renders nothing here.
  if (
    !isFocused ||
    cards.current?.type === 'quick_note' ||
    !notes.hasUnsavedDrafts
  ) {
    return null;
  }
  return (
    <>
      <SectionHeader title="Not saved yet" />
      {notes.unsavedDrafts.map(({noteId, text}) => (
        <NoteCell
          key={noteId}
          isDraft
          text={text}
          footnote="Draft. Tap to continue."
          onPress={() => onEdit({noteId})}
        />
      ))}
    </>
  );
});
