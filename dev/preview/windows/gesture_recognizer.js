const TOUCH_SLOP = 8;
const SWIPE_DISTANCE = 24;
const LONG_PRESS_TIMEOUT_MS = 400;
const DOUBLE_TAP_TIMEOUT_MS = 300;

function getSwipe(deltaX, deltaY) {
  if (Math.abs(deltaX) > Math.abs(deltaY)) {
    return deltaX > 0 ? 'swipe_right' : 'swipe_left';
  }
  return deltaY > 0 ? 'swipe_down' : null;
}

/** Stands in for the Kotlin recognizer: at most one gesture for each touch. */
export function createGestureRecognizer({isEnabled, onGesture}) {
  let touch = null;
  let longPressTimer = null;
  let tapTimer = null;

  function cancel() {
    clearTimeout(longPressTimer);
    clearTimeout(tapTimer);
    tapTimer = null;
    touch = null;
  }

  function recognize(gesture) {
    cancel();
    if (gesture !== null) {
      onGesture(gesture);
    }
  }

  return {
    handleDown({clientX, clientY}) {
      const isSecondTap = tapTimer !== null;
      cancel();
      touch = {clientX, clientY, isSecondTap, hasMoved: false};
      longPressTimer = setTimeout(
        recognize,
        LONG_PRESS_TIMEOUT_MS,
        'long_press',
      );
    },

    handleMove({clientX, clientY}) {
      if (touch === null) {
        return;
      }
      const deltaX = clientX - touch.clientX;
      const deltaY = clientY - touch.clientY;
      const distance = Math.hypot(deltaX, deltaY);
      if (distance >= SWIPE_DISTANCE) {
        recognize(getSwipe(deltaX, deltaY));
      } else if (distance > TOUCH_SLOP) {
        touch.hasMoved = true;
        clearTimeout(longPressTimer);
      }
    },

    handleUp() {
      if (touch === null || touch.hasMoved) {
        cancel();
      } else if (touch.isSecondTap) {
        recognize('double_tap');
      } else if (isEnabled('double_tap')) {
        cancel();
        tapTimer = setTimeout(recognize, DOUBLE_TAP_TIMEOUT_MS, 'tap');
      } else {
        recognize('tap');
      }
    },

    cancel,
  };
}
