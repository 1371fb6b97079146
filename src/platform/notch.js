import {NativeModules} from 'react-native';
import {addNativeListener, EVENTS, hasNativeListener} from './events';

export function createNotchService() {
  const {BrimNotch} = NativeModules;

  // Kotlin queues a gesture while there is no listener.
  function reportListenerState() {
    BrimNotch.setHasGestureListener(hasNativeListener(EVENTS.gesture));
  }

  return {
    showZone: options => BrimNotch.showZone(options),
    hideZone: () => BrimNotch.hideZone(),
    vibrate: hapticLevel => BrimNotch.vibrate(hapticLevel),
    addGestureListener(listener) {
      const removeListener = addNativeListener(EVENTS.gesture, listener);
      reportListenerState();
      return () => {
        removeListener();
        reportListenerState();
      };
    },
  };
}
