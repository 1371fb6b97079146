import List from 'lucide-react-native/icons/list';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import {observer} from 'mobx-react-lite';
import {Text, useWindowDimensions, View} from 'react-native';
import {Button} from '../components/controls/button';
import {LoadingState} from '../components/feedback/empty_state';
import {NoteError} from '../components/notes/note_error';
import {NoteInput} from '../components/notes/note_input';
import {SaveNoteButton} from '../components/notes/save_note_button';
import {useNoteForm} from '../components/notes/use_note_form';
import {useStore} from '../components/store_context';
import {SAVE_OUTCOMES} from '../stores/Notes';
import {useTheme} from '../theme/theme_context';
import {formatUsage} from '../utils/format';
import {CardHeader} from './card_frame';

// Below these heights at font scale 1, the card drops its header and shortens
// its error, so that the buttons stay above the keyboard.
const FULL_HEIGHT = 250;
const FULL_HEIGHT_WITH_ERROR = 370;

const QuickNoteForm = observer(function QuickNoteForm({maxHeight}) {
  const {tw} = useTheme();
  const root = useStore();
  const {cards, limits, notes, toasts} = root;
  const {fontScale} = useWindowDimensions();
  const noteId = notes.quickNoteId;
  const form = useNoteForm({
    noteId,
    onSaved: () =>
      cards.closeCardAndRun(() => toasts.showSuccess('Note saved')),
  });

  const isCompact =
    maxHeight <
    (form.errorCode ? FULL_HEIGHT_WITH_ERROR : FULL_HEIGHT) * fontScale;

  return (
    <>
      {!isCompact && (
        <CardHeader icon={NotebookPen} tint="amber" title="Quick note">
          {notes.isReady && (
            <Text style={tw`text-secondary text-textMuted`}>
              {formatUsage(notes.count, limits.noteLimit, 'note')}
            </Text>
          )}
        </CardHeader>
      )}
      <View
        style={tw.style(
          'shrink overflow-hidden px-4.5',
          isCompact && 'pt-2.5',
        )}>
        <NoteInput
          text={form.text}
          onChangeText={form.setText}
          style={tw.style(
            'max-h-60 shrink',
            isCompact ? 'min-h-7' : 'min-h-24',
          )}
        />
      </View>
      <NoteError
        form={form}
        isCompact={isCompact}
        style={isCompact ? tw`mx-4.5` : tw`mx-3.5 mt-3`}
      />
      <View
        style={tw.style(
          'flex-row flex-wrap items-center justify-end pl-1.5 pr-3.5',
          isCompact ? 'pb-2 pt-0.5' : 'pb-3.5 pt-3',
        )}>
        <Button
          variant="quiet"
          icon={List}
          label="Open list"
          onPress={() => root.openScreens([{name: 'Notes'}])}
          style={tw`mr-auto`}
        />
        {form.errorCode === SAVE_OUTCOMES.limitReached ? (
          <Button
            variant="quiet"
            label="Not now"
            onPress={() => cards.closeCard()}
          />
        ) : (
          <Button
            variant="quiet"
            label="Cancel"
            onPress={() =>
              cards.closeCardAndRun(() => notes.cancelQuickNote(noteId))
            }
          />
        )}
        <SaveNoteButton
          form={form}
          onUpgrade={() => root.openScreens([{name: 'Premium'}])}
        />
      </View>
    </>
  );
});

export const QuickNoteCard = observer(function QuickNoteCard(props) {
  const {drafts} = useStore().notes;
  return drafts.isLoading ? <LoadingState /> : <QuickNoteForm {...props} />;
});
