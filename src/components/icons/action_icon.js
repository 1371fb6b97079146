import ListChecks from 'lucide-react-native/icons/list-checks';
import {observer} from 'mobx-react-lite';
import {isChecklist} from '../../utils/checklist';
import {ACTION_TYPES} from '../actions/action_types';
import {useStore} from '../store_context';
import {AppIcon} from './app_icon';
import {ContactAvatar} from './contact_avatar';
import {IconTile} from './icon_tile';

const NoteIcon = observer(function NoteIcon({action, size}) {
  const {icon, missingIcon, tint} = ACTION_TYPES.note;
  const {notes, shortcuts} = useStore();
  if (shortcuts.isSubjectMissing(action)) {
    return <IconTile icon={missingIcon} tint="red" size={size} />;
  }
  const text = notes.findRecord(action.noteId)?.text ?? '';
  return (
    <IconTile
      icon={isChecklist(text) ? ListChecks : icon}
      tint={tint}
      size={size}
    />
  );
});

/** The icon of action's app, contact or note, or else that of its type. */
export function ActionIcon({action, size}) {
  switch (action.type) {
    case 'launch_app':
      return <AppIcon packageName={action.packageName} size={size} />;
    case 'contact':
      return (
        <ContactAvatar
          name={action.contactName}
          lookupKey={action.contactLookupKey}
          size={size}
        />
      );
    case 'note':
      return <NoteIcon action={action} size={size} />;
    default: {
      const {icon, tint} = ACTION_TYPES[action.type];
      return <IconTile icon={icon} tint={tint} size={size} />;
    }
  }
}
