import {ACCENTS, FIXED_COLORS, SCHEME_COLORS} from './tokens';

export const CAPSULE_STYLE_NAMES = ['pill', 'filled', 'outline', 'digits'];
export const DEFAULT_CAPSULE_STYLE = 'pill';

/**
 * Returns the colors of the native capsule; null omits a part. A paused capsule
 * differs only by its pause icon, so that its text keeps the same contrast.
 */
export function getCapsuleStyle(
  styleName,
  accentName,
  {isPaused = false} = {},
) {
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
    digits: {...pill, iconColor: isPaused ? pill.textColor : null},
  };
  return styles[styleName];
}
