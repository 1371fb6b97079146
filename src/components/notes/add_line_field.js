import Plus from 'lucide-react-native/icons/plus';
import {observer} from 'mobx-react-lite';
import {AccessibilityInfo, View} from 'react-native';
import {SAVE_OUTCOMES} from '../../stores/Notes';
import {useTheme} from '../../theme/theme_context';
import {isEmptyNote} from '../../utils/checklist';
import {Button} from '../controls/button';
import {TextField} from '../controls/text_field';
import {useStore} from '../store_context';
import {NoteStatus} from './note_error';

/** Adds a line to note and stays ready for the next. onAdded follows its write. */
export const AddLineField = observer(function AddLineField({
  note,
  label,
  autoFocus,
  isCompact,
  onAdded,
  style,
}) {
  const {colors, tw} = useTheme();
  const {noteLines} = useStore();
  const text = noteLines.getLineText(note.id);
  const errorCode = noteLines.getAdditionError(note.id);

  async function addLine() {
    if ((await noteLines.addLine(note.id)) === SAVE_OUTCOMES.saved) {
      AccessibilityInfo.announceForAccessibility('Added');
      onAdded();
    }
  }

  return (
    <View style={[tw`gap-2`, style]}>
      <NoteStatus
        form={errorCode && {errorCode, text: noteLines.getExtendedText(note)}}
        isCompact={isCompact}
      />
      <View
        style={tw`flex-row items-center gap-2.5 rounded-3xl bg-surfaceMuted pl-4 pr-1`}>
        <Plus size={20} color={colors.textMuted} />
        <TextField
          aria-label={label}
          placeholder={label}
          autoFocus={autoFocus}
          submitBehavior="submit"
          value={text}
          onChangeText={newText => noteLines.setLineText(note.id, newText)}
          onSubmitEditing={addLine}
          style={tw`min-h-12 min-w-0 flex-1 text-row`}
        />
        {!isEmptyNote(text) && (
          <Button variant="link" label="Add" onPress={addLine} />
        )}
      </View>
    </View>
  );
});
