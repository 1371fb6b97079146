import {useRef, useState} from 'react';
import {Text, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {useTheme} from '../../theme/theme_context';
import {clampNumber} from '../../utils/math';
import {getAccessibilityActionProps} from './accessibility_actions';
import {isSecondTap} from './use_double_tap_guard';

const THUMB_SIZE = 20;
const ACTIVATION_DISTANCE = 8;
const ACCESSIBILITY_STEP = 4;

/**
 * Calls onChange while the thumb moves, then onCommit on release, or onCancel
 * when the system ends the drag.
 */
export function Slider({
  label,
  value: unclampedValue,
  min,
  max,
  unit,
  onChange,
  onCommit,
  onCancel,
}) {
  const {tw} = useTheme();
  const [width, setWidth] = useState(0);
  const value = clampNumber(unclampedValue, min, max);
  const draggedValue = useRef(value);
  const ignoresTap = useRef(false);
  const trackLength = Math.max(width - THUMB_SIZE, 1);
  const thumbX = ((value - min) / Math.max(max - min, 1)) * trackLength;

  const getValueAt = x =>
    Math.round(
      min + clampNumber((x - THUMB_SIZE / 2) / trackLength, 0, 1) * (max - min),
    );
  const moveThumb = ({x}) => {
    draggedValue.current = getValueAt(x);
    onChange(draggedValue.current);
  };
  const commitStep = step => onCommit(clampNumber(value + step, min, max));

  // Gesture handler events have no time stamp, so the double tap guard reads
  // React Native's event for the same touch, without becoming its responder.
  function inspectTouch(event) {
    ignoresTap.current = isSecondTap(event);
    return false;
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    // A slanted scroll of the screen must not move the thumb.
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(moveThumb)
    .onUpdate(moveThumb)
    .onEnd((_event, isReleased) =>
      isReleased ? onCommit(draggedValue.current) : onCancel(),
    );
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(ACTIVATION_DISTANCE)
    .onStart(({x}) => {
      if (!ignoresTap.current) {
        onCommit(getValueAt(x));
      }
    });

  return (
    <View>
      <View
        aria-hidden
        style={tw`-mb-1.5 flex-row items-center justify-between gap-3`}>
        <Text style={tw`shrink text-body text-text`}>{label}</Text>
        <Text style={tw`text-secondary tabular-nums text-textMuted`}>
          {value} {unit}
        </Text>
      </View>
      <GestureDetector gesture={Gesture.Race(drag, tap)}>
        <View
          accessible
          role="slider"
          aria-label={label}
          aria-valuemin={min}
          aria-valuemax={max}
          aria-valuenow={value}
          aria-valuetext={`${value} ${unit}`}
          {...getAccessibilityActionProps([
            {name: 'increment', onAction: () => commitStep(ACCESSIBILITY_STEP)},
            {
              name: 'decrement',
              onAction: () => commitStep(-ACCESSIBILITY_STEP),
            },
          ])}
          onStartShouldSetResponderCapture={inspectTouch}
          onLayout={event => setWidth(event.nativeEvent.layout.width)}
          style={tw`h-12 justify-center`}>
          <View style={tw`h-1 rounded-full bg-surfaceMuted`}>
            <View
              style={[
                tw`h-1 rounded-full bg-accent`,
                {width: thumbX + THUMB_SIZE / 2},
              ]}
            />
          </View>
          <View
            style={[
              tw`absolute rounded-full bg-accent`,
              {left: thumbX, width: THUMB_SIZE, height: THUMB_SIZE},
            ]}
          />
        </View>
      </GestureDetector>
    </View>
  );
}
