import Pin from 'lucide-react-native/icons/pin';
import {observer} from 'mobx-react-lite';
import {memo} from 'react';
import {Text, View} from 'react-native';
import {useTheme} from '../../theme/theme_context';
import {getClipPreview} from '../../utils/clip_preview';
import {useClipCaption} from '../clips/use_clip_caption';
import {getAccessibilityActionProps} from '../controls/accessibility_actions';
import {IconButton} from '../controls/icon_button';
import {Touchable} from '../controls/touchable';
import {HighlightedText} from '../lists/highlighted_text';
import {useStore} from '../store_context';

// Each search keystroke renders every row, and this part does not depend on it.
const PinButton = memo(function PinButton({clip}) {
  const {colors} = useTheme();
  const {clips} = useStore();
  return (
    <IconButton
      icon={Pin}
      size={18}
      isFilled={clip.pinned}
      label={clip.pinned ? 'Unpin' : 'Pin'}
      color={clip.pinned ? colors.accentText : colors.outline}
      onPress={() => clips.togglePin(clip.id)}
    />
  );
});

/** onCopy and onOpen receive the id of clip. query is the search to highlight. */
export const ClipCell = observer(function ClipCell({
  clip,
  query,
  nowMs,
  onCopy,
  onOpen,
  style,
}) {
  const {tw} = useTheme();
  const {clips} = useStore();
  const caption = useClipCaption(clip, nowMs);
  const {preview, ending} = getClipPreview(clip.text, query);
  const openClip = () => onOpen(clip.id);
  return (
    <View style={[tw`flex-row items-center overflow-hidden pr-0.5`, style]}>
      <Touchable
        accessibilityHint="Copies this text"
        style={tw`min-h-16 flex-1 justify-center py-2.5 pl-4`}
        onPress={() => onCopy(clip.id)}
        onLongPress={openClip}
        {...getAccessibilityActionProps([
          {name: 'longpress', label: 'Show whole text', onAction: openClip},
          {
            name: 'delete',
            label: 'Delete',
            onAction: () => clips.deleteClip(clip.id),
          },
        ])}>
        <HighlightedText
          text={preview}
          query={query}
          numberOfLines={ending ? 1 : 2}
          style={tw`text-body text-text`}
        />
        {Boolean(ending) && (
          <HighlightedText
            text={ending}
            query={query}
            numberOfLines={1}
            ellipsizeMode="head"
            style={tw`text-body text-text`}
          />
        )}
        <Text style={tw`text-secondary text-textMuted`}>{caption}</Text>
      </Touchable>
      <PinButton clip={clip} />
    </View>
  );
});
