import {Text, View} from 'react-native';
import {useTheme} from '../../theme/theme_context';
import {Touchable} from './touchable';

/** options is an array of {value, label}. */
export function SegmentedControl({label, options, value, onChange}) {
  const {tw} = useTheme();
  return (
    <View style={tw`gap-2`}>
      <Text style={tw`text-body text-text`}>{label}</Text>
      <View
        role="radiogroup"
        aria-label={label}
        style={tw`flex-row flex-wrap rounded-[14px] bg-surfaceMuted`}>
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              isRepeatable
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={tw`min-h-12 grow rounded-[14px] p-1`}>
              <View
                style={tw.style(
                  'grow items-center justify-center rounded-[10px] px-1.5',
                  isSelected && 'bg-surfaceRaised',
                )}>
                <Text
                  style={tw.style(
                    'text-label font-medium',
                    isSelected ? 'text-text' : 'text-textMuted',
                  )}>
                  {option.label}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
