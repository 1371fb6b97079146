import Plus from 'lucide-react-native/icons/plus';
import {observer} from 'mobx-react-lite';
import {nanoid} from 'nanoid/non-secure';
import {ScrollView} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {GESTURE_TYPES} from '../../components/actions/gesture_types';
import {IconButton} from '../../components/controls/icon_button';
import {Badge} from '../../components/feedback/badge';
import {StorageGate} from '../../components/feedback/storage_gate';
import {useIsShortWindow} from '../../components/hooks/use_is_short_window';
import {Screen} from '../../components/layout/screen';
import {NoteStatus} from '../../components/notes/note_error';
import {NoNotesState} from '../../components/notes/note_states';
import {useStore} from '../../components/store_context';
import {useTheme} from '../../theme/theme_context';
import {formatUsage} from '../../utils/format';
import {useIsSpaceLimited} from '../use_is_space_limited';
import {DraftCells, useListedDrafts} from './draft_cells';
import {NoteList} from './note_list';

export const NotesScreen = observer(function NotesScreen({navigation}) {
  const {colors, tw} = useTheme();
  const {limits, notes, shortcuts} = useStore();
  const isShortWindow = useIsShortWindow();
  const isSpaceLimited = useIsSpaceLimited();
  const insets = useSafeAreaInsets();
  const gesture = shortcuts.findGesture('quick_note');
  const drafts = useListedDrafts();
  const usageBadge = notes.isReady && (
    <Badge
      label={formatUsage(notes.count, limits.noteLimit, 'note')}
      tint={notes.count >= limits.noteLimit ? 'orange' : 'neutral'}
    />
  );
  return (
    <Screen title={!isSpaceLimited && 'Notes'} trailing={usageBadge}>
      <NoteStatus isCompact={isShortWindow} style={tw`mx-4 mb-2.5`} />
      {notes.isUnreadable && drafts.length > 0 && (
        <ScrollView style={tw`max-h-[45%] shrink-0 grow-0 px-4`}>
          <DraftCells drafts={drafts} />
        </ScrollView>
      )}
      <StorageGate collections={[notes]} subject="your notes">
        {notes.count > 0 || drafts.length > 0 ? (
          <NoteList drafts={drafts} />
        ) : (
          <NoNotesState
            message={
              gesture
                ? `Tap + to write one, or ${GESTURE_TYPES[gesture].label.toLowerCase()} on the notch in any app.`
                : 'Tap + to write one. With a gesture, you can also write over any app.'
            }
            action={
              !gesture && {
                label: 'Choose a gesture',
                variant: 'secondary',
                onPress: () => navigation.navigate('Gestures'),
              }
            }
          />
        )}
        {!isSpaceLimited && (
          <IconButton
            icon={Plus}
            size={26}
            label="New note"
            color={colors.onAccent}
            onPress={() =>
              navigation.navigate('NoteEditor', {noteId: nanoid()})
            }
            style={[
              tw`absolute right-4.5 h-15 w-15 rounded-[20px] bg-accent`,
              {
                bottom: insets.bottom + 12,
                boxShadow: `0 4px 12px ${colors.shadow}`,
              },
            ]}
          />
        )}
      </StorageGate>
    </Screen>
  );
});
