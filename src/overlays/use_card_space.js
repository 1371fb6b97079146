import {useWindowDimensions} from 'react-native';

// Heights at font scale 1.
const MIN_TALL_HEIGHT = 240;
const MIN_HEIGHT_FOR_NOTICE = 370;

/**
 * Says what fits a card of maxHeight, which a keyboard can leave very short.
 * - isShort: the card drops what it can do without, such as its handle.
 * - fitsHeader: false only above a keyboard, whatever the font scale.
 * - fitsNotice: without it, a notice is two lines of text.
 */
export function useCardSpace(maxHeight) {
  const {fontScale} = useWindowDimensions();
  return {
    fontScale,
    isShort: maxHeight < MIN_TALL_HEIGHT * fontScale,
    fitsHeader: maxHeight >= MIN_TALL_HEIGHT,
    fitsNotice: maxHeight >= MIN_HEIGHT_FOR_NOTICE * fontScale,
  };
}
