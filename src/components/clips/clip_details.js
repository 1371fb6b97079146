import Copy from 'lucide-react-native/icons/copy';
import Trash2 from 'lucide-react-native/icons/trash-2';
import {observer} from 'mobx-react-lite';
import {Text, View} from 'react-native';
import {MAX_CLIP_LENGTH} from '../../stores/schemas/clips';
import {useTheme} from '../../theme/theme_context';
import {formatNumber} from '../../utils/format';
import {Button} from '../controls/button';
import {IconButton} from '../controls/icon_button';
import {useNowMs} from '../hooks/use_now_ms';
import {useClipCaption} from './use_clip_caption';

/** The whole text of clip, below its caption. */
export const ClipText = observer(function ClipText({clip, style}) {
  const {tw} = useTheme();
  const caption = useClipCaption(clip, useNowMs(true));
  return (
    <View style={[tw`gap-1.5`, style]}>
      <Text style={tw`text-secondary text-textMuted`}>
        {caption}
        {clip.isTruncated && ` to ${formatNumber(MAX_CLIP_LENGTH)} characters`}
      </Text>
      <Text selectable style={tw`text-row text-text`}>
        {clip.text}
      </Text>
    </View>
  );
});

export function ClipActions({onCopy, onSaveAsNote, onDelete, style}) {
  const {colors, tw} = useTheme();
  return (
    <View style={[tw`flex-row flex-wrap items-center gap-2`, style]}>
      <IconButton
        icon={Trash2}
        size={20}
        label="Delete"
        color={colors.error}
        onPress={onDelete}
        style={tw`bg-surfaceMuted`}
      />
      <Button
        variant="secondary"
        label="Save as note"
        onPress={onSaveAsNote}
        style={tw`grow px-3`}
      />
      <Button icon={Copy} label="Copy" onPress={onCopy} style={tw`grow px-3`} />
    </View>
  );
}
