import ListChecks from 'lucide-react-native/icons/list-checks';
import {useTheme} from '../../theme/theme_context';
import {isChecklist} from '../../utils/checklist';
import {IconButton} from '../controls/icon_button';

export function ChecklistButton({text, onPress}) {
  const {colors} = useTheme();
  const isActive = isChecklist(text);
  return (
    <IconButton
      icon={ListChecks}
      size={20}
      label={isActive ? 'Remove checkboxes' : 'Make a checklist'}
      color={isActive ? colors.accentText : colors.textMuted}
      onPress={onPress}
    />
  );
}
