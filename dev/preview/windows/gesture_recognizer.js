// The defaults of Android's ViewConfiguration.
const TOUCH_SLOP = 8;
const DOUBLE_TAP_SLOP = 100;
const LONG_PRESS_TIMEOUT_MS = 400;
const DOUBLE_TAP_TIMEOUT_MS = 300;

const SWIPE_DISTANCE = 20;

const getDistance = (first, second) =>
  Math.hypot(second.x - first.x, second.y - first.y);

function getSwipe(origin, point) {
  const deltaX = point.x - origin.x;
  const deltaY = point.y - origin.y;
  if (Math.abs(deltaX) > Math.abs(deltaY)) {
    return deltaX > 0 ? 'swipe_right' : 'swipe_left';
  }
  return deltaY > 0 ? 'swipe_down' : null;
}

function getEdgeSwipe(origin, point, displayWidth) {
  const swipe = getSwipe(origin, point);
  const edgeDistances = {
    swipe_left: origin.x,
    swipe_right: displayWidth - origin.x,
  };
  const distance = Math.abs(point.x - origin.x);
  const isComplete =
    swipe in edgeDistances &&
    distance > TOUCH_SLOP &&
    distance >= edgeDistances[swipe] / 2;
  return isComplete ? swipe : null;
}

/**
 * The preview's counterpart of GestureRecognizer.kt. Both run the cases of
 * test/contract/touch_sequences.txt. Points are in dp on the display.
 */
export function createGestureRecognizer({
  isEnabled,
  getDisplayWidth,
  onGesture,
  onCapsuleTap,
}) {
  let activeTouch = null;
  let pendingTap = null;
  let timer = null;

  function reportGesture(gesture) {
    if (isEnabled(gesture)) {
      onGesture(gesture);
    }
  }

  function reportPendingTap() {
    const tap = pendingTap;
    pendingTap = null;
    if (tap?.isOnCapsule) {
      onCapsuleTap();
    } else if (tap) {
      reportGesture('tap');
    }
  }

  function endTouch() {
    clearTimeout(timer);
    activeTouch = null;
  }

  function finishTouch(gesture) {
    endTouch();
    reportPendingTap();
    if (gesture !== null) {
      reportGesture(gesture);
    }
  }

  function finishTap() {
    pendingTap = activeTouch;
    endTouch();
    if (isEnabled('double_tap')) {
      timer = setTimeout(reportPendingTap, DOUBLE_TAP_TIMEOUT_MS);
    } else {
      reportPendingTap();
    }
  }

  function handleDown(point, isOnCapsule) {
    if (pendingTap && getDistance(pendingTap.origin, point) > DOUBLE_TAP_SLOP) {
      reportPendingTap();
    }
    endTouch();
    activeTouch = {origin: point, isOnCapsule, isWithinSlop: true};
    timer = setTimeout(finishTouch, LONG_PRESS_TIMEOUT_MS, 'long_press');
  }

  function handleMove(point) {
    if (activeTouch === null) {
      return;
    }
    const distance = getDistance(activeTouch.origin, point);
    if (distance >= SWIPE_DISTANCE) {
      finishTouch(getSwipe(activeTouch.origin, point));
    } else if (distance > TOUCH_SLOP) {
      activeTouch.isWithinSlop = false;
      clearTimeout(timer);
      reportPendingTap();
    }
  }

  function handleUp(point) {
    handleMove(point);
    if (activeTouch === null) {
      return;
    }
    if (!activeTouch.isWithinSlop) {
      finishTouch(getEdgeSwipe(activeTouch.origin, point, getDisplayWidth()));
    } else if (pendingTap) {
      pendingTap = null;
      finishTouch('double_tap');
    } else {
      finishTap();
    }
  }

  return {
    handleDown,
    handleMove,
    handleUp,
    handleCancel: () => finishTouch(null),
    resetState() {
      pendingTap = null;
      endTouch();
    },
  };
}
