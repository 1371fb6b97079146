import {createContext, useContext, useEffect, useState} from 'react';
import {Keyboard} from 'react-native';
import {useStore} from '../components/store_context';

/** The source of keyboardDidShow and keyboardDidHide. */
export const KeyboardEventsContext = createContext(Keyboard);

/**
 * Returns the height of the Activity's keyboard above the home bar.
 * KeyboardAvoidingView would also follow a card's keyboard, and stay padded: the
 * two roots share one emitter, and a card that closes reports no keyboardDidHide.
 */
export function useKeyboardHeight() {
  const {cards, system} = useStore();
  const keyboardEvents = useContext(KeyboardEventsContext);
  const [height, setHeight] = useState(0);
  useEffect(() => {
    const subscriptions = [
      keyboardEvents.addListener('keyboardDidShow', ({endCoordinates}) => {
        if (system.display.isActivityVisible && !cards.current) {
          setHeight(endCoordinates.height);
        }
      }),
      keyboardEvents.addListener('keyboardDidHide', () => setHeight(0)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, [cards, keyboardEvents, system]);
  return height;
}
