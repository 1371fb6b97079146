import {useEffect, useState} from 'react';
import {useIsScreenInView} from '../../components/hooks/screen_focus';
import {useStore} from '../../components/store_context';

const LIT_DURATION_MS = 1500;

/**
 * Returns the gesture that just ran, or null. The timeout starts once no card
 * or app that the gesture opened covers the screen.
 */
export function useLitGesture() {
  const {cards, shortcuts} = useStore();
  const event = shortcuts.lastGestureEvent;
  const [expiredEvent, setExpiredEvent] = useState(event);
  const isUncovered = useIsScreenInView() && cards.current === null;
  const isLit = event !== expiredEvent;

  useEffect(() => {
    if (isLit && isUncovered) {
      const timer = setTimeout(() => setExpiredEvent(event), LIT_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [event, isLit, isUncovered]);

  return isLit ? event.gesture : null;
}
