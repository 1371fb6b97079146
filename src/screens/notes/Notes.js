import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import {observer} from 'mobx-react-lite';
import {nanoid} from 'nanoid/non-secure';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {GESTURE_TYPES} from '../../components/actions/gesture_types';
import {IconButton} from '../../components/controls/icon_button';
import {Badge} from '../../components/feedback/badge';
import {EmptyState} from '../../components/feedback/empty_state';
import {StorageGate} from '../../components/feedback/storage_gate';
import {Screen} from '../../components/layout/screen';
import {useStore} from '../../components/store_context';
import {useTheme} from '../../theme/theme_context';
import {formatUsage} from '../../utils/format';
import {NoteList} from './note_list';

export const NotesScreen = observer(function NotesScreen({navigation}) {
  const {colors, tw} = useTheme();
  const {limits, notes, shortcuts} = useStore();
  const insets = useSafeAreaInsets();
  const gesture = shortcuts.findGesture('quick_note');
  const openEditor = params => navigation.navigate('NoteEditor', params);
  const usageBadge = notes.isReady && (
    <Badge
      label={formatUsage(notes.count, limits.noteLimit, 'note')}
      tint={notes.count >= limits.noteLimit ? 'orange' : 'neutral'}
    />
  );
  return (
    <Screen title="Notes" trailing={usageBadge}>
      <StorageGate collections={[notes]} subject="your notes">
        {notes.count > 0 || notes.hasUnsavedDrafts ? (
          <NoteList onEdit={openEditor} />
        ) : (
          <EmptyState
            icon={NotebookPen}
            tint="amber"
            title="No notes yet"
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
        <IconButton
          icon={Plus}
          size={26}
          label="New note"
          color={colors.onAccent}
          onPress={() => openEditor({noteId: nanoid()})}
          style={[
            tw`absolute right-4.5 h-15 w-15 rounded-[20px] bg-accent`,
            {
              bottom: insets.bottom + 12,
              boxShadow: `0 4px 12px ${colors.shadow}`,
            },
          ]}
        />
      </StorageGate>
    </Screen>
  );
});
