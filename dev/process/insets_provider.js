import {useMemo, useSyncExternalStore} from 'react';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';
import {KeyboardEventsContext} from '../../src/screens/use_keyboard_height';
import {getGeometry} from '../fakes/phone/geometry';
import {keyboardEvents} from './keyboard';

/**
 * Returns a replacement for SafeAreaProvider that provides the insets of phone:
 * its system bars, its cutout and its keyboard.
 */
export function createInsetsProvider(phone) {
  const {runtime} = phone;
  const subscribeToState = listener =>
    runtime.addListener('stateChange', listener);
  const useField = name =>
    useSyncExternalStore(subscribeToState, () => phone.state[name]);

  return function InsetsProvider({children}) {
    const screenSize = useField('screenSize');
    const cutoutShape = useField('cutoutShape');
    const rotation = useField('rotation');
    const metrics = useMemo(() => {
      const {width, height, insets} = getGeometry({
        screenSize,
        cutoutShape,
        rotation,
      });
      return {frame: {x: 0, y: 0, width, height}, insets};
    }, [screenSize, cutoutShape, rotation]);

    return (
      <SafeAreaFrameContext value={metrics.frame}>
        <SafeAreaInsetsContext value={metrics.insets}>
          <KeyboardEventsContext value={keyboardEvents}>
            {children}
          </KeyboardEventsContext>
        </SafeAreaInsetsContext>
      </SafeAreaFrameContext>
    );
  };
}
