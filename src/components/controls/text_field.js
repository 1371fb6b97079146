import {TextInput} from 'react-native';
import {useTheme} from '../../theme/theme_context';
import {useHandlerGuard} from '../error_boundary';

/** A themed TextInput that keeps the screen visible in landscape. */
export function TextField({onChangeText, style, ...props}) {
  const {colors, tw} = useTheme();
  const guardHandler = useHandlerGuard();
  return (
    <TextInput
      disableFullscreenUI
      underlineColorAndroid="transparent"
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accent}
      selectionHandleColor={colors.accent}
      selectionColor={`${colors.accent}66`}
      onChangeText={guardHandler(onChangeText)}
      style={[tw`p-0 text-text`, style]}
      {...props}
    />
  );
}
