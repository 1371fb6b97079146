import {Pressable} from 'react-native';
import {useTheme} from '../../theme/theme_context';
import {useHandlerGuard} from '../error_boundary';

/** The base of every control: a Pressable with a ripple clipped to its shape. */
export function Touchable({style, onPress, onLongPress, ...props}) {
  const {colors, tw} = useTheme();
  const guardHandler = useHandlerGuard();
  return (
    <Pressable
      role="button"
      android_ripple={{color: colors.ripple, foreground: true}}
      style={({pressed}) => [
        tw`overflow-hidden`,
        style,
        pressed && tw`opacity-90`,
      ]}
      onPress={guardHandler(onPress)}
      onLongPress={guardHandler(onLongPress)}
      {...props}
    />
  );
}
