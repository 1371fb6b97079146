import {Pressable} from 'react-native';
import {useTheme} from '../../theme/theme_context';
import {useHandlerGuard} from '../error_boundary';
import {useDoubleTapGuard} from './use_double_tap_guard';

/**
 * The base of every control: a Pressable with a ripple clipped to its shape, on
 * which a double tap is one press. isRepeatable makes it two, for a control
 * whose press does not navigate, remove or reorder.
 */
export function Touchable({
  isRepeatable,
  style,
  onPress,
  onLongPress,
  ...props
}) {
  const {colors, tw} = useTheme();
  const guardHandler = useHandlerGuard();
  const pressProps = useDoubleTapGuard(guardHandler(onPress), {isRepeatable});
  return (
    <Pressable
      role="button"
      android_ripple={{color: colors.ripple, foreground: true}}
      style={({pressed}) => [
        tw`overflow-hidden`,
        style,
        pressed && tw`opacity-90`,
      ]}
      onLongPress={guardHandler(onLongPress)}
      {...pressProps}
      {...props}
    />
  );
}
