import {Text, View} from 'react-native';
import {useTheme} from '../../theme/theme_context';
import {Touchable} from '../controls/touchable';

/** action, when given, is {label, onPress}. */
export function SectionHeader({title, action, style}) {
  const {tw} = useTheme();
  return (
    <View
      style={[tw`min-h-9 flex-row items-center justify-between pl-1.5`, style]}>
      <Text
        role="heading"
        style={tw`shrink text-secondary font-medium text-textMuted`}>
        {title}
      </Text>
      {action && (
        <Touchable
          onPress={action.onPress}
          style={tw`min-h-12 shrink justify-center rounded-xl px-1.5`}>
          <Text style={tw`text-secondary font-medium text-accentText`}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
