import {useWindowDimensions} from 'react-native';

const MIN_TALL_HEIGHT = 700;

/** Whether a screen should drop decoration to keep its buttons in view. */
export function useIsShortWindow() {
  const {height, fontScale} = useWindowDimensions();
  return height < MIN_TALL_HEIGHT * fontScale;
}

/** Whether the window is a phone in landscape, which has no room for a picture. */
export function useIsShortLandscape() {
  const {width, height} = useWindowDimensions();
  return useIsShortWindow() && width > height;
}
