import {NativeModules} from 'react-native';
import {addNativeListener, EVENTS} from './events';

export function createClockService() {
  const {BrimClock} = NativeModules;
  return {
    getWallTimeMs: () => Date.now(),
    getElapsedRealtimeMs: () => BrimClock.getElapsedRealtimeMs(),
    getBootCount: () => BrimClock.getBootCount(),
    addTimeChangeListener: listener =>
      addNativeListener(EVENTS.timeChange, listener),
  };
}
