import {useWindowDimensions} from 'react-native';

// Heights at font scale 1.
const MIN_TALL_HEIGHT = 240;
const MIN_HEIGHT_FOR_NOTICE = 370;

/**
 * Says what fits a card of maxHeight, which a keyboard can leave very short.
 * With isShort, a card drops its header or handle. Without fitsNotice, it shows
 * a notice as two lines of text.
 */
export function useCardSpace(maxHeight) {
  const {fontScale} = useWindowDimensions();
  return {
    fontScale,
    isShort: maxHeight < MIN_TALL_HEIGHT * fontScale,
    fitsNotice: maxHeight >= MIN_HEIGHT_FOR_NOTICE * fontScale,
  };
}
