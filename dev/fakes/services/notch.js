const MAX_QUEUED_GESTURE_AGE_MS = 3000;

export function createFakeNotch(phone, runtime) {
  let queuedGesture = null;
  const stopQueueing = runtime.addListener('gesture', gesture => {
    queuedGesture = {gesture, queuedAtMs: phone.clock.getElapsedRealtimeMs()};
  });

  function deliverQueuedGesture() {
    if (queuedGesture === null) {
      return;
    }
    const {gesture, queuedAtMs} = queuedGesture;
    queuedGesture = null;
    const ageMs = phone.clock.getElapsedRealtimeMs() - queuedAtMs;
    if (ageMs <= MAX_QUEUED_GESTURE_AGE_MS) {
      runtime.emitEvent('gesture', gesture);
    }
  }

  return {
    showZone: zone =>
      phone.updateState({
        requestedZone: {
          ...zone,
          zoneBounds: {...zone.zoneBounds},
          enabledGestures: [...zone.enabledGestures],
        },
      }),
    hideZone: () => phone.updateState({requestedZone: null}),
    vibrate: hapticLevel => phone.recordVibration(hapticLevel),
    addGestureListener(listener) {
      stopQueueing();
      const unsubscribe = runtime.addListener('gesture', listener);
      deliverQueuedGesture();
      return unsubscribe;
    },
  };
}
