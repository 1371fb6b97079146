import {useWindowDimensions} from 'react-native';
import {useKeyboardHeight} from './use_keyboard_height';

// The status bar, a header, a search field and two rows.
const MIN_HEIGHT_WITH_HEADER = 280;

/** Whether the keyboard leaves room for only a search field and its results. */
export function useIsSpaceLimited() {
  const {height} = useWindowDimensions();
  const keyboardHeight = useKeyboardHeight();
  return keyboardHeight > 0 && height - keyboardHeight < MIN_HEIGHT_WITH_HEADER;
}
