import Pencil from 'lucide-react-native/icons/pencil';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Trash2 from 'lucide-react-native/icons/trash-2';
import {getAccessibilityActionProps} from '../controls/accessibility_actions';

// Shorter than the default, since the sheet library adds 300 ms on Android.
const MENU_PRESS_DURATION_MS = 350;

/** Returns the options of a long press on note. onEdit receives its id. */
export const getNoteMenuOptions = (notes, {id, pinned}, onEdit) => [
  {label: 'Edit', icon: Pencil, onSelect: () => onEdit(id)},
  {
    label: pinned ? 'Unpin' : 'Pin',
    icon: pinned ? PinOff : Pin,
    onSelect: () => notes.togglePin(id),
  },
  {
    label: 'Delete',
    icon: Trash2,
    isDestructive: true,
    onSelect: () => notes.deleteNote(id),
  },
];

/** Returns the props of a row that opens options, which TalkBack gets as actions. */
export const getNoteMenuProps = (options, onOpenMenu) => ({
  accessibilityHint: 'Copies this note',
  delayLongPress: MENU_PRESS_DURATION_MS,
  onLongPress: onOpenMenu,
  ...getAccessibilityActionProps(
    options.map(({label, onSelect}) => ({
      name: label,
      label,
      onAction: onSelect,
    })),
  ),
});
