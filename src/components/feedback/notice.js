import {Text, useWindowDimensions, View} from 'react-native';
import {useTheme} from '../../theme/theme_context';
import {Button} from '../controls/button';

const MAX_INLINE_FONT_SCALE = 1.25;

/** An inline message. action, when given, is the props of a Button. */
export function Notice({
  icon: Icon,
  tint = 'orange',
  title,
  message,
  action,
  style,
  children,
}) {
  const {tints, tw} = useTheme();
  const isActionInline =
    useWindowDimensions().fontScale <= MAX_INLINE_FONT_SCALE;
  return (
    <View
      role="status"
      aria-live="polite"
      style={[
        tw`rounded-2xl px-3.5 py-3`,
        {backgroundColor: tints[tint].fill},
        style,
      ]}>
      <View style={tw`flex-row items-center gap-3`}>
        <Icon size={22} color={tints[tint].icon} />
        <View style={tw`flex-1`}>
          <Text style={tw`text-body font-medium text-text`}>{title}</Text>
          {Boolean(message) && (
            <Text style={tw`text-secondary text-textMuted`}>{message}</Text>
          )}
        </View>
        {action && isActionInline && (
          <Button
            variant="link"
            style={tw`-my-1 -mr-2 max-w-[40%]`}
            {...action}
          />
        )}
      </View>
      {action && !isActionInline && (
        <Button variant="link" style={tw`-mb-2 -mr-2 self-end`} {...action} />
      )}
      {children}
    </View>
  );
}
