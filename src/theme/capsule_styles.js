import {ACCENTS, FIXED_COLORS, SCHEME_COLORS} from './tokens';

export const CAPSULE_STYLE_NAMES = ['pill', 'filled', 'outline', 'digits'];
export const DEFAULT_CAPSULE_STYLE = 'pill';

/** Returns the colors of the native capsule; null omits a part. */
export function getCapsuleStyle(styleName, accentName) {
  const {accent} = ACCENTS[accentName].dark;
  const pill = {
    backgroundColor: FIXED_COLORS.lens,
    borderColor: null,
    textColor: SCHEME_COLORS.dark.text,
    iconColor: accent,
  };
  // Every style has a fill, since the status bar behind it can be any color.
  const styles = {
    pill,
    filled: {
      ...pill,
      backgroundColor: accent,
      textColor: FIXED_COLORS.onAccent,
      iconColor: FIXED_COLORS.onAccent,
    },
    outline: {...pill, borderColor: accent, textColor: accent},
    digits: {...pill, iconColor: null},
  };
  return styles[styleName];
}
