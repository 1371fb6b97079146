import {observer} from 'mobx-react-lite';
import {Text, View} from 'react-native';
import {AVATAR_TEXT_COLOR, getAvatarFill} from '../../theme/avatar_colors';
import {useTheme} from '../../theme/theme_context';
import {getInitials} from '../../utils/text';
import {useStore} from '../store_context';

export const ContactAvatar = observer(function ContactAvatar({
  name,
  lookupKey,
  size = 38,
}) {
  const {tw} = useTheme();
  const panelLookupKeys = useStore()
    .shortcuts.slots.map(slot => slot.action.contactLookupKey)
    .filter(Boolean);
  const backgroundColor = getAvatarFill(lookupKey, panelLookupKeys);
  return (
    <View
      aria-hidden
      style={[
        tw`items-center justify-center rounded-full`,
        {width: size, height: size, backgroundColor},
      ]}>
      <Text
        allowFontScaling={false}
        style={[
          tw`font-medium`,
          {color: AVATAR_TEXT_COLOR, fontSize: Math.round(size * 0.35)},
        ]}>
        {getInitials(name)}
      </Text>
    </View>
  );
});
