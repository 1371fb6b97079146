import {useWindowDimensions} from 'react-native';

const MIN_TALL_HEIGHT = 700;

/** Whether a screen should drop decoration to keep its buttons in view. */
export function useIsShortWindow() {
  const {height, fontScale} = useWindowDimensions();
  return height < MIN_TALL_HEIGHT * fontScale;
}
