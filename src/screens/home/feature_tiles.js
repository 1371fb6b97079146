import {useNavigation} from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Palette from 'lucide-react-native/icons/palette';
import Pointer from 'lucide-react-native/icons/pointer';
import Timer from 'lucide-react-native/icons/timer';
import {observer} from 'mobx-react-lite';
import {Text, useWindowDimensions, View} from 'react-native';
import {Touchable} from '../../components/controls/touchable';
import {useIsScreenInView} from '../../components/hooks/screen_focus';
import {IconTile} from '../../components/icons/icon_tile';
import {useElapsedMs} from '../../components/stopwatch/use_elapsed_ms';
import {useStore} from '../../components/store_context';
import {GESTURES} from '../../stores/schemas/shortcuts';
import {useTheme} from '../../theme/theme_context';
import {formatShortDuration, formatUsage} from '../../utils/format';

const TICK_INTERVAL_MS = 500;
// With a large font, the tiles take one column rather than break a word.
const MIN_TILE_WIDTH = 115;

function Tile({screen, title = screen, summary, icon, tint}) {
  const {tw} = useTheme();
  const navigation = useNavigation();
  const {fontScale} = useWindowDimensions();
  return (
    <Touchable
      onPress={() => navigation.navigate(screen)}
      style={[
        tw`grow basis-2/5 rounded-[20px] bg-surface p-3.5`,
        {minWidth: MIN_TILE_WIDTH * fontScale},
      ]}>
      <IconTile icon={icon} tint={tint} size={36} />
      <Text style={tw`mt-1 text-row font-medium text-text`}>{title}</Text>
      <Text style={tw`text-secondary tabular-nums text-textMuted`}>
        {summary}
      </Text>
    </Touchable>
  );
}

const StopwatchTile = observer(function StopwatchTile() {
  const {stopwatch} = useStore();
  const time = formatShortDuration(
    useElapsedMs(TICK_INTERVAL_MS, useIsScreenInView()),
  );
  const summaries = {
    idle: 'Ready',
    running: `Running, ${time}`,
    paused: `Paused, ${time}`,
  };
  return (
    <Tile
      screen="Stopwatch"
      icon={Timer}
      tint="green"
      summary={summaries[stopwatch.record.state]}
    />
  );
});

/** Returns summary once collection is read. */
function summarizeCollection(collection, summary) {
  if (collection.isReady) {
    return summary;
  }
  return collection.isLoading ? 'Loading…' : 'Couldn’t open';
}

export const FeatureTiles = observer(function FeatureTiles() {
  const {tw} = useTheme();
  const {clips, limits, notes, settings, shortcuts} = useStore();
  const isClipboardUnused =
    clips.count === 0 && !settings.record.clipCaptureEnabled;
  const clipUsage = isClipboardUnused
    ? 'Not saving yet'
    : formatUsage(clips.count, limits.clipLimit, 'item');
  return (
    <View style={tw`flex-row flex-wrap gap-2.5`}>
      <Tile
        screen="Gestures"
        icon={Pointer}
        tint="orange"
        summary={summarizeCollection(
          shortcuts.bindings,
          `${shortcuts.assignedGestures.length} of ${GESTURES.length} assigned`,
        )}
      />
      <Tile
        screen="Panel"
        title="Shortcut panel"
        icon={LayoutGrid}
        tint="violet"
        summary={summarizeCollection(
          shortcuts.panelSlots,
          `${shortcuts.unlockedSlots.length} of ${limits.slotLimit} slots`,
        )}
      />
      <Tile
        screen="Notes"
        icon={NotebookPen}
        tint="amber"
        summary={summarizeCollection(
          notes,
          formatUsage(notes.count, limits.noteLimit, 'note'),
        )}
      />
      <Tile
        screen="Clipboard"
        icon={ClipboardList}
        tint="blue"
        summary={summarizeCollection(clips, clipUsage)}
      />
      <StopwatchTile />
      <Tile
        screen="Appearance"
        icon={Palette}
        tint="pink"
        summary="Zone and theme"
      />
    </View>
  );
});
