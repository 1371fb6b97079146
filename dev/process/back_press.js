import {navigationRef} from '../../src/screens/navigation_ref';

export function handleBackPress(phone) {
  if (document.body.querySelector('[aria-modal="true"]')) {
    // react-native-web calls a Modal's onRequestClose on Escape.
    document.dispatchEvent(new KeyboardEvent('keydown', {key: 'Escape'}));
  } else if (navigationRef.isReady() && navigationRef.canGoBack()) {
    navigationRef.goBack();
  } else {
    phone.leaveApp();
  }
}
