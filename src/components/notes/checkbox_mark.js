import Check from 'lucide-react-native/icons/check';
import {View} from 'react-native';
import {useTheme} from '../../theme/theme_context';

/** The drawing of a checkbox. Its row carries the role and the state. */
export function CheckboxMark({isTicked, size}) {
  const {colors, tw} = useTheme();
  return (
    <View
      style={[
        tw`items-center justify-center`,
        isTicked ? tw`bg-accent` : tw`border-[1.5px] border-outline`,
        {width: size, height: size, borderRadius: size * 0.3},
      ]}>
      {isTicked && (
        <Check size={size * 0.7} strokeWidth={2.5} color={colors.onAccent} />
      )}
    </View>
  );
}
