import Timer from 'lucide-react-native/icons/timer';
import {observer} from 'mobx-react-lite';
import {Text, View} from 'react-native';
import {IconTile} from '../components/icons/icon_tile';
import {
  describeStopwatch,
  ElapsedTime,
  FRAME_INTERVAL_MS,
} from '../components/stopwatch/elapsed_time';
import {StopwatchControls} from '../components/stopwatch/stopwatch_controls';
import {useElapsedMs} from '../components/stopwatch/use_elapsed_ms';
import {useStore} from '../components/store_context';
import {useTheme} from '../theme/theme_context';

const MAX_FONT_SIZE = 34;

const LiveTime = observer(function LiveTime({fontSize}) {
  return (
    <ElapsedTime
      elapsedMs={useElapsedMs(FRAME_INTERVAL_MS, true)}
      fontSize={fontSize}
    />
  );
});

export const StopwatchCard = observer(function StopwatchCard({width}) {
  const {tw} = useTheme();
  const {stopwatch} = useStore();
  return (
    <View style={tw`gap-3.5 p-3.5`}>
      <View style={tw`flex-row items-center gap-3`}>
        <IconTile icon={Timer} tint="green" size={40} />
        <LiveTime fontSize={Math.min(width / 10, MAX_FONT_SIZE)} />
        <Text
          maxFontSizeMultiplier={1.25}
          style={tw`flex-1 text-right text-secondary text-textMuted`}>
          {describeStopwatch(stopwatch)}
        </Text>
      </View>
      <StopwatchControls />
    </View>
  );
});
