import {AccessibilityInfo, Animated, Easing} from 'react-native';

const DURATION_MS = 200;

/** Animates value on the native driver, or jumps when motion is reduced. */
export async function animateTo(value, toValue) {
  const isReduced = await AccessibilityInfo.isReduceMotionEnabled();
  Animated.timing(value, {
    toValue,
    duration: isReduced ? 0 : DURATION_MS,
    easing: Easing.out(Easing.cubic),
    useNativeDriver: true,
  }).start();
}

/** Maps progress from 0 to 1 onto the range from start to end. */
export function interpolateRange(progress, start, end) {
  return progress.interpolate({inputRange: [0, 1], outputRange: [start, end]});
}
