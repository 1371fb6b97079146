import {DeviceEventEmitter} from 'react-native';

/** The events that EventEmitter.kt lists. */
export const EVENTS = {
  capsulePress: 'brimCapsulePress',
  cardBack: 'brimCardBack',
  cardDismiss: 'brimCardDismiss',
  copy: 'brimCopy',
  displayState: 'brimDisplayState',
  gesture: 'brimGesture',
  permissionStatus: 'brimPermissionStatus',
  purchaseChange: 'brimPurchaseChange',
  timeChange: 'brimTimeChange',
};

/** Returns the function that removes listener. */
export function addNativeListener(eventName, listener) {
  const subscription = DeviceEventEmitter.addListener(eventName, listener);
  return () => subscription.remove();
}

export function hasNativeListener(eventName) {
  return DeviceEventEmitter.listenerCount(eventName) > 0;
}
