import {observer} from 'mobx-react-lite';
import {nanoid} from 'nanoid/non-secure';
import {useState} from 'react';
import {Keyboard} from 'react-native';
import {NOTE_MODE_TYPES} from '../../components/actions/action_types';
import {ChoiceRow} from '../../components/cells/row';
import {StorageGate} from '../../components/feedback/storage_gate';
import {IconTile} from '../../components/icons/icon_tile';
import {Screen} from '../../components/layout/screen';
import {ChooserList} from '../../components/lists/chooser_list';
import {HighlightedText} from '../../components/lists/highlighted_text';
import {getNoteIcon} from '../../components/notes/note_chips';
import {NoNotesState} from '../../components/notes/note_states';
import {OptionsSheet} from '../../components/sheets/options_sheet';
import {useStore} from '../../components/store_context';
import {useTheme} from '../../theme/theme_context';
import {getNoteTitle, summarizeNote} from '../../utils/note_summary';
import {useActionTarget} from '../gestures/use_action_target';
import {useIsSpaceLimited} from '../use_is_space_limited';

function NoteChoiceRow({note, query, ...props}) {
  const {tw} = useTheme();
  const summary = summarizeNote(note.text, query);
  return (
    <ChoiceRow
      leading={<IconTile icon={getNoteIcon(note)} tint="amber" />}
      title={<HighlightedText text={summary.titleLine.label} query={query} />}
      subtitle={
        summary.detail && (
          <HighlightedText
            text={summary.detail}
            query={summary.hasBodyMatch ? query : ''}
          />
        )
      }
      style={tw`min-h-16`}
      {...props}
    />
  );
}

const NoteChoices = observer(function NoteChoices() {
  const {notes} = useStore();
  const {currentAction, assignAction} = useActionTarget();
  const [chosenNote, setChosenNote] = useState(null);
  const modeOptions = Object.entries(NOTE_MODE_TYPES).map(
    ([noteMode, {label, icon}]) => ({
      label,
      icon,
      onSelect: () =>
        assignAction({type: 'note', noteId: chosenNote.id, noteMode}),
    }),
  );

  function searchNotes(query) {
    const {pinned, recent} = notes.searchRecords(query);
    return pinned.concat(recent);
  }

  function chooseNote(note) {
    Keyboard.dismiss();
    setChosenNote(note);
  }

  return (
    <>
      <ChooserList
        label="Search notes"
        store={notes}
        searchItems={searchNotes}
        keyExtractor={note => note.id}
        renderRow={(note, query) => (
          <NoteChoiceRow
            note={note}
            query={query}
            isSelected={note.id === currentAction?.noteId}
            onPress={() => chooseNote(note)}
          />
        )}
      />
      {chosenNote && (
        <OptionsSheet
          title="What should the shortcut do?"
          message={getNoteTitle(chosenNote.text)}
          options={modeOptions}
          onClose={() => setChosenNote(null)}
        />
      )}
    </>
  );
});

/** Chooses the note of a "Use one note" action, and whether it is copied or opened. */
export const NoteChooserScreen = observer(function NoteChooserScreen({
  navigation,
}) {
  const {notes} = useStore();
  const isSpaceLimited = useIsSpaceLimited();
  return (
    <Screen title={!isSpaceLimited && 'Choose a note'}>
      <StorageGate collections={[notes]} subject="your notes">
        {notes.count > 0 ? (
          <NoteChoices />
        ) : (
          <NoNotesState
            message="Write the note that this shortcut will copy or open."
            action={{
              label: 'Write a note',
              onPress: () =>
                navigation.navigate('NoteEditor', {noteId: nanoid()}),
            }}
          />
        )}
      </StorageGate>
    </Screen>
  );
});
