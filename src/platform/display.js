import {NativeModules} from 'react-native';
import {addNativeListener, EVENTS} from './events';

export function createDisplayService() {
  const {BrimDisplay} = NativeModules;
  return {
    getState: () => BrimDisplay.getState(),
    addStateListener: listener =>
      addNativeListener(EVENTS.displayState, listener),
  };
}
