import Pin from 'lucide-react-native/icons/pin';
import {observer} from 'mobx-react-lite';
import {useMemo} from 'react';
import {Text, View} from 'react-native';
import {useTheme} from '../../theme/theme_context';
import {formatTimestamp} from '../../utils/format';
import {getPreview} from '../../utils/text';
import {IconButton} from '../controls/icon_button';
import {Touchable} from '../controls/touchable';
import {useAppInfo} from '../hooks/use_app_info';

export const ClipCell = observer(function ClipCell({
  clip,
  nowMs,
  onTogglePin,
  style,
  ...props
}) {
  const {colors, tw} = useTheme();
  const preview = useMemo(() => getPreview(clip.text), [clip.text]);
  const details = [
    useAppInfo(clip.sourcePackage)?.label,
    formatTimestamp(clip.lastUsedAt, nowMs),
    clip.isTruncated && 'Shortened',
  ];
  return (
    <View style={[tw`flex-row items-center overflow-hidden pr-0.5`, style]}>
      <Touchable
        accessibilityHint="Copies this text"
        style={tw`min-h-16 flex-1 justify-center py-2 pl-4`}
        {...props}>
        <Text numberOfLines={1} style={tw`text-body text-text`}>
          {preview}
        </Text>
        <Text style={tw`text-secondary text-textMuted`}>
          {details.filter(Boolean).join(' · ')}
        </Text>
      </Touchable>
      <IconButton
        icon={Pin}
        size={18}
        isFilled={clip.pinned}
        label={clip.pinned ? 'Unpin' : 'Pin'}
        color={clip.pinned ? colors.accentText : colors.outline}
        onPress={onTogglePin}
      />
    </View>
  );
});
