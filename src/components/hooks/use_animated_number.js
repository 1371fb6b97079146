import {useEffect, useState} from 'react';
import {Animated} from 'react-native';
import {animateTo} from '../motion';

/** Returns an Animated.Value that starts at initialValue and follows target. */
export function useAnimatedNumber(target, initialValue = target) {
  const [value] = useState(() => new Animated.Value(initialValue));
  useEffect(() => {
    animateTo(value, target);
  }, [value, target]);
  return value;
}
