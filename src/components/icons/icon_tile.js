import {View} from 'react-native';
import {useTheme} from '../../theme/theme_context';

export function IconTile({icon: Icon, tint, size = 38}) {
  const {tints, tw} = useTheme();
  return (
    <View
      aria-hidden
      style={[
        tw`items-center justify-center`,
        {
          width: size,
          height: size,
          borderRadius: size * 0.32,
          backgroundColor: tints[tint].fill,
        },
      ]}>
      <Icon size={Math.round(size * 0.5)} color={tints[tint].icon} />
    </View>
  );
}
