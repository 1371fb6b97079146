import {Animated, View} from 'react-native';
import {useTheme} from '../../theme/theme_context';
import {useAnimatedNumber} from '../hooks/use_animated_number';
import {interpolateRange} from '../motion';
import {Touchable} from './touchable';

/** The picture of a switch, for a parent that handles the press. */
export function ToggleTrack({isOn}) {
  const {colors, tw} = useTheme();
  const progress = useAnimatedNumber(isOn ? 1 : 0);
  const transform = [
    {translateX: interpolateRange(progress, 0, 20)},
    {scale: interpolateRange(progress, 0.7, 1)},
  ];
  return (
    <View
      style={[
        tw`h-8 w-13 justify-center rounded-full border-2 px-0.5`,
        isOn ? tw`border-accent bg-accent` : tw`border-outline bg-surfaceMuted`,
      ]}>
      <Animated.View
        style={[
          tw`h-6 w-6 rounded-full`,
          {backgroundColor: isOn ? colors.thumb : colors.outline, transform},
        ]}
      />
    </View>
  );
}

export function Toggle({label, isOn, onChange}) {
  const {tw} = useTheme();
  return (
    <Touchable
      role="switch"
      isRepeatable
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={tw`h-12 justify-center rounded-full px-1`}>
      <ToggleTrack isOn={isOn} />
    </Touchable>
  );
}
