import {Text, View} from 'react-native';
import {useTheme} from '../../theme/theme_context';
import {getInitials} from '../../utils/text';

export function ContactAvatar({name, size = 38}) {
  const {tints, tw} = useTheme();
  return (
    <View
      aria-hidden
      style={[
        tw`items-center justify-center rounded-full`,
        {width: size, height: size, backgroundColor: tints.pink.fill},
      ]}>
      <Text
        allowFontScaling={false}
        style={[
          tw`font-medium`,
          {color: tints.pink.icon, fontSize: Math.round(size * 0.38)},
        ]}>
        {getInitials(name)}
      </Text>
    </View>
  );
}
