import {getActionType} from '../actions/action_types';
import {AppIcon} from './app_icon';
import {ContactAvatar} from './contact_avatar';
import {IconTile} from './icon_tile';

export function ActionIcon({action, size}) {
  if (action.packageName) {
    return <AppIcon packageName={action.packageName} size={size} />;
  }
  if (action.contactName) {
    return <ContactAvatar name={action.contactName} size={size} />;
  }
  const {icon, tint} = getActionType(action);
  return <IconTile icon={icon} tint={tint} size={size} />;
}
