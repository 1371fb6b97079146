import Plus from 'lucide-react-native/icons/plus';
import {observer} from 'mobx-react-lite';
import {AccessibilityInfo, View} from 'react-native';
import {getLineDraftId} from '../../stores/Drafts';
import {useTheme} from '../../theme/theme_context';
import {Button} from '../controls/button';
import {TextField} from '../controls/text_field';
import {NoteStatus} from './note_error';
import {useNoteForm} from './use_note_form';

/** Adds a line to noteId and stays ready for the next. onAdded follows its write. */
export const AddLineField = observer(function AddLineField({
  noteId,
  label,
  autoFocus,
  isCompact,
  onAdded,
  style,
}) {
  const {colors, tw} = useTheme();
  const form = useNoteForm({
    noteId: getLineDraftId(noteId),
    onSaved() {
      AccessibilityInfo.announceForAccessibility('Added');
      onAdded();
    },
  });

  return (
    <View style={[tw`gap-2`, style]}>
      <NoteStatus form={form} isCompact={isCompact} />
      <View
        style={tw`flex-row items-center gap-2.5 rounded-3xl bg-surfaceMuted pl-4 pr-1`}>
        <Plus size={20} color={colors.textMuted} />
        <TextField
          aria-label={label}
          placeholder={label}
          autoFocus={autoFocus}
          submitBehavior="submit"
          value={form.text}
          onChangeText={form.setText}
          onSubmitEditing={form.saveNote}
          style={tw`min-h-12 min-w-0 flex-1 text-row`}
        />
        {form.canSave && (
          <Button variant="link" label="Add" onPress={form.saveNote} />
        )}
      </View>
    </View>
  );
});
