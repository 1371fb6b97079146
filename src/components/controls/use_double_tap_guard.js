import {useRef} from 'react';

// As in Android, the timeout runs from the first release to the second touch.
export const DOUBLE_TAP_TIMEOUT_MS = 300;
export const SAME_POINT_DISTANCE = 24;

// Shared by all controls, because the second tap usually reaches another one.
let lastRelease = null;

/** Returns {x, y, timeMs}, or null for TalkBack and keys, which have no point. */
function getTouch(event) {
  const {pageX, pageY} = event?.nativeEvent ?? {};
  // timeStamp is the time of the touch, however late JavaScript receives it.
  return pageX === undefined
    ? null
    : {x: pageX, y: pageY, timeMs: event.timeStamp};
}

/** Whether the touch that event begins continues a press of any control. */
export function isSecondTap(event) {
  const touch = getTouch(event);
  if (!touch || !lastRelease) {
    return false;
  }
  const {x, y, timeMs} = lastRelease;
  return (
    touch.timeMs - timeMs <= DOUBLE_TAP_TIMEOUT_MS &&
    Math.hypot(touch.x - x, touch.y - y) <= SAME_POINT_DISTANCE
  );
}

/**
 * Returns the onPressIn and onPress props of a pressable that ignores the second
 * tap of a double tap, wherever the first one landed. With isRepeatable, a press
 * of this control does not count as a first tap.
 */
export function useDoubleTapGuard(onPress, {isRepeatable = false} = {}) {
  const ignoresTap = useRef(false);
  return {
    onPressIn(event) {
      ignoresTap.current = isSecondTap(event);
    },
    onPress(event) {
      const release = getTouch(event);
      if (release && ignoresTap.current) {
        return;
      }
      lastRelease = isRepeatable ? null : release;
      onPress?.(event);
    },
  };
}
