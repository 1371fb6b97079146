import {NavigationContainer} from '@react-navigation/native';

function handleBackPress(phone, navigation) {
  if (document.body.querySelector('[aria-modal="true"]')) {
    // react-native-web calls a Modal's onRequestClose on Escape.
    document.dispatchEvent(new KeyboardEvent('keydown', {key: 'Escape'}));
  } else if (navigation?.canGoBack()) {
    navigation.goBack();
  } else {
    phone.leaveApp();
  }
}

/** Returns a NavigationContainer that handles Back, as Android's does itself. */
export function createNavigationContainer(phone) {
  let containerRef = null;
  phone.runtime.addListener('backPress', () =>
    handleBackPress(phone, containerRef?.current),
  );
  return function PreviewNavigationContainer(props) {
    containerRef = props.ref;
    return <NavigationContainer {...props} />;
  };
}
