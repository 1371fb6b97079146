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
import {useTheme} from '../../theme/theme_context';
import {ActionIconStack} from './action_icon_stack';
import {
  summarizeClips,
  summarizeGestures,
  summarizeNotes,
  summarizePanel,
  summarizeStopwatch,
} from './summaries';

const TICK_INTERVAL_MS = 500;
// With a large font, the tiles take one column rather than break a word.
const MIN_TILE_WIDTH = 115;

/** actions, when given, are previewed beside the icon. */
function Tile({screen, title = screen, summary, icon, tint, actions}) {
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
      <View style={tw`flex-row items-center justify-between`}>
        <IconTile icon={icon} tint={tint} size={36} />
        {actions && <ActionIconStack actions={actions} />}
      </View>
      <Text style={tw`mt-1 text-row font-medium text-text`}>{title}</Text>
      <Text style={tw`text-secondary tabular-nums text-textMuted`}>
        {summary}
      </Text>
    </Touchable>
  );
}

const StopwatchTile = observer(function StopwatchTile() {
  const {stopwatch} = useStore();
  const elapsedMs = useElapsedMs(TICK_INTERVAL_MS, useIsScreenInView());
  return (
    <Tile
      screen="Stopwatch"
      icon={Timer}
      tint="green"
      summary={summarizeStopwatch(stopwatch, elapsedMs)}
    />
  );
});

export const FeatureTiles = observer(function FeatureTiles() {
  const {tw} = useTheme();
  const root = useStore();
  const {assignedGestures, gestureActions, unlockedSlots} = root.shortcuts;
  return (
    <View style={tw`flex-row flex-wrap gap-2.5`}>
      <Tile
        screen="Gestures"
        icon={Pointer}
        tint="orange"
        summary={summarizeGestures(root)}
        actions={assignedGestures.map(gesture => gestureActions[gesture])}
      />
      <Tile
        screen="Panel"
        title="Shortcut panel"
        icon={LayoutGrid}
        tint="violet"
        summary={summarizePanel(root)}
        actions={unlockedSlots.map(slot => slot.action)}
      />
      <Tile
        screen="Notes"
        icon={NotebookPen}
        tint="amber"
        summary={summarizeNotes(root)}
      />
      <Tile
        screen="Clipboard"
        icon={ClipboardList}
        tint="blue"
        summary={summarizeClips(root)}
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
