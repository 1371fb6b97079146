import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Pin from 'lucide-react-native/icons/pin';
import {View} from 'react-native';
import {useTheme} from '../../theme/theme_context';
import {IconButton} from '../controls/icon_button';
import {useStore} from '../store_context';

/** Pin, Copy and Edit, for the header of an opened note. */
export function NoteButtons({note, onCopy, onEdit, style}) {
  const {colors, tw} = useTheme();
  const {notes} = useStore();
  return (
    <View style={[tw`flex-row`, style]}>
      <IconButton
        icon={Pin}
        size={20}
        label={note.pinned ? 'Unpin' : 'Pin'}
        isFilled={note.pinned}
        color={note.pinned ? colors.accentText : colors.textMuted}
        onPress={() => notes.togglePin(note.id)}
      />
      <IconButton
        icon={Copy}
        size={20}
        label="Copy"
        color={colors.textMuted}
        onPress={onCopy}
      />
      <IconButton
        icon={Pencil}
        size={20}
        label="Edit"
        color={colors.textMuted}
        onPress={onEdit}
      />
    </View>
  );
}
