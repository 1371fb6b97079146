import Plus from 'lucide-react-native/icons/plus';
import {observer} from 'mobx-react-lite';
import {useEffect, useState} from 'react';
import {ActivityIndicator, ScrollView, Text} from 'react-native';
import {READ_FAILURE_MESSAGES} from '../../stores/Copying';
import {useTheme} from '../../theme/theme_context';
import {getPreview} from '../../utils/text';
import {Touchable} from '../controls/touchable';
import {useStore} from '../store_context';

const MAX_CLIP_COUNT = 10;

function ClipRow({text, hasDivider, onInsert}) {
  const {colors, tw} = useTheme();
  const preview = getPreview(text);
  return (
    <Touchable
      aria-label={`Insert ${preview}`}
      onPress={() => onInsert(text)}
      style={[
        tw`min-h-12 flex-row items-center gap-3 px-3.5`,
        hasDivider && tw`border-t border-border`,
      ]}>
      <Text numberOfLines={1} style={tw`flex-1 text-body text-text`}>
        {preview}
      </Text>
      <Plus size={18} color={colors.textMuted} />
    </Touchable>
  );
}

function CurrentClipboard({onInsert}) {
  const {colors, tw} = useTheme();
  const {copying} = useStore();
  const [result, setResult] = useState(null);
  useEffect(() => {
    copying.readClipboard().then(setResult);
  }, [copying]);
  if (!result) {
    return (
      <ActivityIndicator
        color={colors.accent}
        accessibilityLabel="Loading"
        style={tw`h-12`}
      />
    );
  }
  return result.text === null ? (
    <Text
      accessibilityLiveRegion="polite"
      style={tw`px-3.5 py-3.5 text-label text-textMuted`}>
      {READ_FAILURE_MESSAGES[result.outcome]}
    </Text>
  ) : (
    <ClipRow text={result.text} onInsert={onInsert} />
  );
}

/** Lists the latest clips, or the current clipboard while there is no history. */
export const ClipPicker = observer(function ClipPicker({onInsert, style}) {
  const {tw} = useTheme();
  const latestClips = useStore().clips.records.slice(-MAX_CLIP_COUNT).reverse();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={[
        // The fourth row is cut, which shows that the list scrolls.
        tw`max-h-46 min-h-12 grow-0 rounded-[20px] border border-border bg-surface`,
        style,
      ]}>
      {latestClips.length === 0 && <CurrentClipboard onInsert={onInsert} />}
      {latestClips.map(({id, text}, index) => (
        <ClipRow
          key={id}
          text={text}
          hasDivider={index > 0}
          onInsert={onInsert}
        />
      ))}
    </ScrollView>
  );
});
