import {useEffect, useReducer} from 'react';

/** Re-renders every intervalMs while isActive, and returns the tick count. */
export function useTick(intervalMs, isActive) {
  const [tickCount, incrementTickCount] = useReducer(count => count + 1, 0);
  useEffect(() => {
    if (isActive) {
      const timer = setInterval(incrementTickCount, intervalMs);
      return () => clearInterval(timer);
    }
  }, [intervalMs, isActive]);
  return tickCount;
}
