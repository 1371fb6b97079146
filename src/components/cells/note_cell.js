import Pin from 'lucide-react-native/icons/pin';
import {useMemo} from 'react';
import {Text, View} from 'react-native';
import {useTheme} from '../../theme/theme_context';
import {getTitleAndBody} from '../../utils/text';
import {Touchable} from '../controls/touchable';

export function NoteCell({
  text,
  footnote,
  isPinned = false,
  isDraft = false,
  ...props
}) {
  const {colors, tw} = useTheme();
  const {title, body} = useMemo(() => getTitleAndBody(text), [text]);
  return (
    <Touchable
      aria-label={[isPinned && 'Pinned', title, body, footnote]
        .filter(Boolean)
        .join(', ')}
      style={tw.style(
        'mb-2.5 rounded-2xl px-4 py-3.5',
        isDraft
          ? 'border border-dashed border-noteTextMuted'
          : 'bg-noteSurface',
      )}
      {...props}>
      <View style={tw`flex-row items-center gap-3`}>
        <Text
          numberOfLines={1}
          style={tw`flex-1 text-row font-medium text-text`}>
          {title}
        </Text>
        {isPinned && (
          <Pin size={16} color={colors.accentText} fill={colors.accentText} />
        )}
      </View>
      {body !== '' && (
        <Text
          numberOfLines={1}
          style={tw`mt-0.5 text-[14px] leading-5 text-text opacity-80`}>
          {body}
        </Text>
      )}
      <Text style={tw`mt-1 text-secondary text-noteTextMuted`}>{footnote}</Text>
    </Touchable>
  );
}
