import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Trash2 from 'lucide-react-native/icons/trash-2';
import {memo} from 'react';
import {IconButton} from '../controls/icon_button';

const ICON_SIZE = 17;

// Each search keystroke renders every row, and the icon is its slowest part.
const OpenIcon = memo(Maximize2);

export function OpenNoteButton({title, ...props}) {
  return (
    <IconButton
      icon={OpenIcon}
      size={ICON_SIZE}
      label={`Open note: ${title}`}
      {...props}
    />
  );
}

export function DeleteDraftButton({title, ...props}) {
  return (
    <IconButton
      icon={Trash2}
      size={ICON_SIZE}
      label={`Delete draft: ${title}`}
      {...props}
    />
  );
}
