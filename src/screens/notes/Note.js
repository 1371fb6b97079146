import {observer} from 'mobx-react-lite';
import {View} from 'react-native';
import {StorageGate} from '../../components/feedback/storage_gate';
import {useIsShortWindow} from '../../components/hooks/use_is_short_window';
import {Screen, useContentPadding} from '../../components/layout/screen';
import {NoteButtons} from '../../components/notes/note_buttons';
import {NoteReader} from '../../components/notes/note_reader';
import {DeletedNoteState} from '../../components/notes/note_states';
import {useStore} from '../../components/store_context';
import {useTheme} from '../../theme/theme_context';
import {parseLines} from '../../utils/checklist';
import {useIsSpaceLimited} from '../use_is_space_limited';

/** One opened note. isAdding in its route focuses the field that adds a line. */
export const NoteScreen = observer(function NoteScreen({navigation, route}) {
  const {tw} = useTheme();
  const {notes} = useStore();
  const contentPadding = useContentPadding();
  const isShortWindow = useIsShortWindow();
  const isSpaceLimited = useIsSpaceLimited();
  const {noteId, isAdding} = route.params;
  const note = notes.findRecord(noteId);
  if (!note) {
    return (
      <Screen title="Note">
        <StorageGate collections={[notes]} subject="your notes">
          <DeletedNoteState onShowNotes={() => navigation.popTo('Notes')} />
        </StorageGate>
      </Screen>
    );
  }
  const editNote = () => navigation.navigate('NoteEditor', {noteId});
  return (
    <Screen
      title={!isSpaceLimited && 'Note'}
      trailing={
        <NoteButtons
          note={note}
          onCopy={() => notes.copyNote(noteId)}
          onEdit={editNote}
          style={tw`-mr-2.5`}
        />
      }>
      <View style={[tw`flex-1 gap-2.5`, contentPadding]}>
        <NoteReader
          note={note}
          lines={parseLines(note.text)}
          onEdit={editNote}
          listStyle={tw`grow-0 rounded-[20px] bg-noteSurface`}
          contentStyle={tw`py-2.5`}
          fieldProps={{autoFocus: isAdding, isCompact: isShortWindow}}
        />
      </View>
    </Screen>
  );
});
