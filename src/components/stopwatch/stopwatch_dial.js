import {observer} from 'mobx-react-lite';
import {memo} from 'react';
import {Text, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {useTheme} from '../../theme/theme_context';
import {useStore} from '../store_context';
import {
  describeStopwatch,
  ElapsedTime,
  FRAME_INTERVAL_MS,
} from './elapsed_time';
import {useElapsedMs} from './use_elapsed_ms';

const STROKE_WIDTH = 6;
const REVOLUTION_MS = 60_000;
// The ring moves about 1 dp in this time, and is costly to redraw.
const RING_STEP_MS = 100;

const Ring = memo(function Ring({size, fraction, isDimmed}) {
  const {colors, tw} = useTheme();
  const radius = (size - STROKE_WIDTH) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = {
    cx: size / 2,
    cy: size / 2,
    r: radius,
    fill: 'none',
    strokeWidth: STROKE_WIDTH,
  };
  return (
    <View aria-hidden style={[tw`absolute`, {transform: [{rotate: '-90deg'}]}]}>
      <Svg width={size} height={size}>
        <Circle {...circle} stroke={colors.border} />
        <Circle
          {...circle}
          stroke={colors.accent}
          strokeOpacity={isDimmed ? 0.5 : 1}
          strokeLinecap="round"
          strokeDasharray={[circumference * fraction, circumference]}
        />
      </Svg>
    </View>
  );
});

/** The time inside a ring that fills once a minute. */
export const StopwatchDial = observer(function StopwatchDial({size}) {
  const {tw} = useTheme();
  const {stopwatch} = useStore();
  const elapsedMs = useElapsedMs(FRAME_INTERVAL_MS, stopwatch.isScreenInView);
  const ringMs = (elapsedMs % REVOLUTION_MS) - (elapsedMs % RING_STEP_MS);
  return (
    <View
      style={[
        tw`items-center justify-center self-center`,
        {width: size, height: size},
      ]}>
      <Ring
        size={size}
        fraction={ringMs / REVOLUTION_MS}
        isDimmed={stopwatch.record.state === 'paused'}
      />
      <ElapsedTime elapsedMs={elapsedMs} fontSize={size / 6} />
      <Text
        maxFontSizeMultiplier={1.5}
        style={tw`text-secondary text-textMuted`}>
        {describeStopwatch(stopwatch)}
      </Text>
    </View>
  );
});
