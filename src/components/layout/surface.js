import {View} from 'react-native';
import {useTheme} from '../../theme/theme_context';

export function Surface({style, children}) {
  const {tw} = useTheme();
  return (
    <View style={[tw`rounded-[20px] bg-surface p-4`, style]}>{children}</View>
  );
}
