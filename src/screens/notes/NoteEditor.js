import {usePreventRemove} from '@react-navigation/native';
import FileClock from 'lucide-react-native/icons/file-clock';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import {observer} from 'mobx-react-lite';
import {useEffect, useState} from 'react';
import {Keyboard, View} from 'react-native';
import {useIsShortWindow} from '../../components/hooks/use_is_short_window';
import {Screen, useContentPadding} from '../../components/layout/screen';
import {ChecklistButton} from '../../components/notes/checklist_button';
import {CancelledDraftChip} from '../../components/notes/note_chips';
import {NoteStatus} from '../../components/notes/note_error';
import {NoteInput} from '../../components/notes/note_input';
import {DeletedNoteState} from '../../components/notes/note_states';
import {SaveNoteButton} from '../../components/notes/save_note_button';
import {useNoteEditing} from '../../components/notes/use_note_editing';
import {useNoteForm} from '../../components/notes/use_note_form';
import {OptionsSheet} from '../../components/sheets/options_sheet';
import {useStore} from '../../components/store_context';
import {useTheme} from '../../theme/theme_context';

const NoteEditor = observer(function NoteEditor({navigation, noteId}) {
  const {tw} = useTheme();
  const {notes, toasts} = useStore();
  const isShortWindow = useIsShortWindow();
  const [isSaved, setIsSaved] = useState(false);
  const [blockedAction, setBlockedAction] = useState(null);
  const form = useNoteForm({noteId, onSaved: () => setIsSaved(true)});
  const editing = useNoteEditing(form);
  // The Quick note card can cancel the draft that this screen shows.
  const isCancelled = notes.cancelledDraft?.noteId === noteId && !form.canSave;

  usePreventRemove(notes.hasChanges(noteId) && !isSaved, ({data}) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  // Leaving waits for the render in which isSaved has lifted usePreventRemove.
  useEffect(() => {
    if (isSaved) {
      toasts.showSuccess('Note saved');
      navigation.goBack();
    }
  }, [isSaved, navigation, toasts]);

  useEffect(() => notes.clearRedundantDrafts, [notes]);

  function discardChanges() {
    notes.discardDraft(noteId);
    navigation.dispatch(blockedAction);
  }

  return (
    <Screen
      title={notes.findRecord(noteId) ? 'Edit note' : 'New note'}
      trailing={
        <>
          <ChecklistButton text={form.text} onPress={editing.toggleChecklist} />
          <SaveNoteButton
            form={form}
            onUpgrade={() => navigation.navigate('Premium')}
          />
        </>
      }>
      <View style={[tw`flex-1 gap-2.5 pt-2`, useContentPadding()]}>
        <NoteStatus form={form} isCompact={isShortWindow} />
        <View
          style={tw.style(
            'flex-1 rounded-[20px] bg-noteSurface px-4',
            isShortWindow ? 'py-2' : 'py-4',
          )}>
          <NoteInput {...editing.inputProps} style={tw`flex-1`} />
          {isCancelled && (
            <View style={tw`items-start`}>
              <CancelledDraftChip
                text={notes.cancelledDraft.text}
                onPress={editing.restoreCancelledDraft}
              />
            </View>
          )}
        </View>
      </View>
      {blockedAction && (
        <OptionsSheet
          title="Leave without saving?"
          message="A draft waits at the top of your notes until you save it."
          options={[
            {label: 'Keep editing', icon: Pencil},
            {
              label: 'Keep as draft',
              icon: FileClock,
              onSelect: () => navigation.dispatch(blockedAction),
            },
            {
              label: 'Discard changes',
              icon: Trash2,
              isDestructive: true,
              onSelect: discardChanges,
            },
          ]}
          onClose={() => setBlockedAction(null)}
        />
      )}
    </Screen>
  );
});

/** Edits the draft of noteId in its route, until a card deletes that note. */
export const NoteEditorScreen = observer(function NoteEditorScreen({
  navigation,
  route,
}) {
  const {noteId} = route.params;
  const isListed = useStore().notes.findRecord(noteId) !== undefined;
  const [wasListed, setWasListed] = useState(isListed);
  if (isListed && !wasListed) {
    setWasListed(true);
  }
  return wasListed && !isListed ? (
    <Screen title="Edit note">
      <DeletedNoteState onShowNotes={() => navigation.popTo('Notes')} />
    </Screen>
  ) : (
    <NoteEditor navigation={navigation} noteId={noteId} />
  );
});
