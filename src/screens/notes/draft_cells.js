import {useIsFocused, useNavigation} from '@react-navigation/native';
import {autorun} from 'mobx';
import {useLayoutEffect, useState} from 'react';
import {NoteCell} from '../../components/cells/note_cell';
import {SectionHeader} from '../../components/layout/section_header';
import {useStore} from '../../components/store_context';
import {describeLineDraft} from '../../utils/note_summary';

/**
 * Returns the unsaved drafts. While another screen or a card covers the list it
 * returns the last ones seen, so that a keystroke there renders nothing here.
 */
export function useListedDrafts() {
  const {cards, notes} = useStore();
  const isFocused = useIsFocused();
  const [drafts, setDrafts] = useState([]);
  useLayoutEffect(
    () =>
      autorun(() => {
        if (isFocused && !cards.current) {
          setDrafts(notes.unsavedDrafts);
        }
      }),
    [cards, isFocused, notes],
  );
  return drafts;
}

function DraftCell({draft: {noteId, text}, query}) {
  const {notes} = useStore();
  const navigation = useNavigation();
  const lineNote = notes.findLineNote(noteId);
  return (
    <NoteCell
      isDraft
      text={text}
      query={query}
      footnote={
        lineNote ? describeLineDraft(lineNote) : 'Draft. Tap to continue.'
      }
      onPress={() =>
        lineNote
          ? navigation.navigate('Note', {noteId: lineNote.id, isAdding: true})
          : navigation.navigate('NoteEditor', {noteId})
      }
      onCornerPress={() => notes.deleteDraft(noteId)}
    />
  );
}

export function DraftCells({drafts, query = ''}) {
  if (drafts.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title="Not saved yet" />
      {drafts.map(draft => (
        <DraftCell key={draft.noteId} draft={draft} query={query} />
      ))}
    </>
  );
}
