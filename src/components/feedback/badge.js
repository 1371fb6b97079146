import {Text, View} from 'react-native';
import {useTheme} from '../../theme/theme_context';

export function Badge({label, icon: Icon, tint = 'neutral', style}) {
  const {tints, tw} = useTheme();
  const {icon: color, fill: backgroundColor} = tints[tint];
  return (
    <View
      style={[
        tw`shrink flex-row items-center gap-1.5 rounded-2xl px-2.5 py-1`,
        {backgroundColor},
        style,
      ]}>
      {Icon && <Icon size={14} color={color} />}
      <Text
        maxFontSizeMultiplier={1.5}
        style={[tw`shrink text-caption font-medium leading-[18px]`, {color}]}>
        {label}
      </Text>
    </View>
  );
}
