import ListChecks from 'lucide-react-native/icons/list-checks';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pin from 'lucide-react-native/icons/pin';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {observer} from 'mobx-react-lite';
import {useDeferredValue} from 'react';
import {ScrollView, Text, View} from 'react-native';
import {CARD_TYPES} from '../../stores/Cards';
import {useTheme} from '../../theme/theme_context';
import {isChecklist} from '../../utils/checklist';
import {suggestNotes} from '../../utils/note_suggestions';
import {getNoteTitle} from '../../utils/note_summary';
import {Touchable} from '../controls/touchable';
import {useStore} from '../store_context';

function Chip({icon: Icon, label, labelStyle, ...props}) {
  const {tints, tw} = useTheme();
  return (
    <Touchable style={tw`min-h-12 justify-center rounded-3xl`} {...props}>
      <View
        style={tw`min-h-9 flex-row items-center gap-1.5 rounded-3xl bg-surfaceMuted pl-3 pr-3.5`}>
        <Icon size={15} color={tints.amber.icon} />
        <Text
          numberOfLines={1}
          style={[tw`max-w-32 text-label font-medium text-text`, labelStyle]}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

export function CancelledDraftChip({text, onPress}) {
  const {tw} = useTheme();
  return (
    <Chip
      icon={Undo2}
      label={`Bring back “${getNoteTitle(text)}”`}
      labelStyle={tw`max-w-52`}
      onPress={onPress}
    />
  );
}

/** Returns the icon that represents note in a chip or a row. */
export function getNoteIcon(note) {
  if (isChecklist(note.text)) {
    return ListChecks;
  }
  return note.pinned ? Pin : NotebookPen;
}

// It has no props, so a change of the card's height does not render it again.
const SuggestedChips = observer(function SuggestedChips() {
  const {cards, notes} = useStore();
  return suggestNotes(notes.records).map(note => {
    const title = getNoteTitle(note.text);
    return (
      <Chip
        key={note.id}
        icon={getNoteIcon(note)}
        label={title}
        aria-label={`Add to ${title}`}
        onPress={() =>
          cards.showView({
            type: CARD_TYPES.note,
            noteId: note.id,
            isAdding: true,
          })
        }
      />
    );
  });
});

/** Offers the cancelled draft, and the notes to continue in the open card. */
export const NoteChips = observer(function NoteChips({onRestore, style}) {
  const {tw} = useTheme();
  const {cancelledDraft, count} = useStore().notes;
  // The chips follow the first render, so that the field and keyboard do not wait.
  const isFirstRender = useDeferredValue(false, true);
  if (!cancelledDraft && count === 0) {
    return null;
  }
  if (isFirstRender) {
    return <View style={tw`h-12`} />;
  }
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={[tw`shrink-0 grow-0`, style]}
      contentContainerStyle={tw`gap-2 px-4`}>
      {cancelledDraft && (
        <CancelledDraftChip text={cancelledDraft.text} onPress={onRestore} />
      )}
      <SuggestedChips />
    </ScrollView>
  );
});
