import Timer from 'lucide-react-native/icons/timer';
import {observer} from 'mobx-react-lite';
import {Text, View} from 'react-native';
import {IconTile} from '../components/icons/icon_tile';
import {ElapsedTime} from '../components/stopwatch/elapsed_time';
import {StopwatchControls} from '../components/stopwatch/stopwatch_controls';
import {
  FRAME_INTERVAL_MS,
  useElapsedMs,
} from '../components/stopwatch/use_elapsed_ms';
import {useStore} from '../components/store_context';
import {STOPWATCH_STATES} from '../stores/schemas/stopwatch';
import {useTheme} from '../theme/theme_context';
import {formatSplit, getSplitMs} from '../utils/laps';

const TIME_FONT_SIZE = 34;
const MAX_FONT_SCALE = 1.5;

const CURRENT_LAP_SUFFIXES = {
  [STOPWATCH_STATES.idle]: '',
  [STOPWATCH_STATES.running]: ', now',
  [STOPWATCH_STATES.paused]: ', paused',
};

function LapTime({label, time}) {
  const {tw} = useTheme();
  return (
    <View accessible style={tw`flex-1`}>
      <Text
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={tw`text-secondary text-textMuted`}>
        {label}
      </Text>
      <Text
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={tw`text-row tabular-nums text-text`}>
        {time}
      </Text>
    </View>
  );
}

// icon is an element of the parent, so that a tick does not render it again.
const LiveTimes = observer(function LiveTimes({icon}) {
  const {tw} = useTheme();
  const {laps, record} = useStore().stopwatch;
  const elapsedMs = useElapsedMs(FRAME_INTERVAL_MS, true);
  return (
    <>
      <View style={tw`flex-row items-center gap-3`}>
        {icon}
        <ElapsedTime elapsedMs={elapsedMs} fontSize={TIME_FONT_SIZE} />
      </View>
      <View style={tw`flex-row gap-2 px-1.5`}>
        <LapTime
          label={`Lap ${laps.length + 1}${CURRENT_LAP_SUFFIXES[record.state]}`}
          time={formatSplit(getSplitMs(elapsedMs, laps.at(-1)))}
        />
        {laps.length > 0 && (
          <LapTime
            label={`Lap ${laps.length}`}
            time={formatSplit(getSplitMs(laps.at(-1), laps.at(-2)))}
          />
        )}
      </View>
    </>
  );
});

export function StopwatchCard() {
  const {tw} = useTheme();
  return (
    <View style={tw`gap-2.5 p-3.5`}>
      <LiveTimes icon={<IconTile icon={Timer} tint="green" size={40} />} />
      <StopwatchControls />
    </View>
  );
}
