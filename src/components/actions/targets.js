/** Returns the screen that lists target, a gesture or a panel slot. */
export function getTargetScreen(target) {
  return target.gesture ? 'Gestures' : 'Panel';
}
