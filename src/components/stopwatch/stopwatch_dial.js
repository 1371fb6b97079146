import {observer} from 'mobx-react-lite';
import {memo, useState} from 'react';
import {Text, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {STOPWATCH_STATES} from '../../stores/schemas/stopwatch';
import {useTheme} from '../../theme/theme_context';
import {useStore} from '../store_context';
import {ElapsedTime} from './elapsed_time';
import {FRAME_INTERVAL_MS, useElapsedMs} from './use_elapsed_ms';

const MIN_RING_SIZE = 200;
const FONT_SIZE_WITHOUT_RING = 44;
const STROKE_WIDTH = 6;
const REVOLUTION_MS = 60_000;
// The ring moves about 1 dp in this time, and is costly to redraw.
const RING_STEP_MS = 100;

const Ring = memo(function Ring({size, fraction, isPaused}) {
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
          stroke={isPaused ? colors.outline : colors.accent}
          strokeLinecap="round"
          strokeDasharray={[circumference * fraction, circumference]}
        />
      </Svg>
    </View>
  );
});

function describeStopwatch({record, laps}) {
  const descriptions = {
    [STOPWATCH_STATES.idle]: 'Ready',
    [STOPWATCH_STATES.running]: `Lap ${laps.length + 1}`,
    [STOPWATCH_STATES.paused]: 'Paused',
  };
  return descriptions[record.state];
}

/** The time, inside a ring that fills once a minute where style leaves room. */
export const StopwatchDial = observer(function StopwatchDial({style}) {
  const {tw} = useTheme();
  const {stopwatch} = useStore();
  const [size, setSize] = useState(0);
  const elapsedMs = useElapsedMs(FRAME_INTERVAL_MS, stopwatch.isScreenInView);
  const ringMs = (elapsedMs % REVOLUTION_MS) - (elapsedMs % RING_STEP_MS);
  const hasRing = size >= MIN_RING_SIZE;
  return (
    <View
      onLayout={({nativeEvent: {layout}}) =>
        setSize(Math.min(layout.width, layout.height))
      }
      style={[tw`items-center justify-center`, style]}>
      {hasRing && (
        <Ring
          size={size}
          fraction={ringMs / REVOLUTION_MS}
          isPaused={stopwatch.record.state === STOPWATCH_STATES.paused}
        />
      )}
      <ElapsedTime
        elapsedMs={elapsedMs}
        fontSize={hasRing ? size / 6 : FONT_SIZE_WITHOUT_RING}
      />
      <Text
        maxFontSizeMultiplier={1.5}
        style={tw`text-secondary text-textMuted`}>
        {describeStopwatch(stopwatch)}
      </Text>
    </View>
  );
});
