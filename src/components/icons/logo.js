import Svg, {Circle, Rect} from 'react-native-svg';
import {FIXED_COLORS, SCHEME_COLORS} from '../../theme/tokens';

export function Logo() {
  return (
    <Svg width={32} height={32} viewBox="0 0 32 32" aria-hidden>
      <Rect width="32" height="32" rx="9" fill={FIXED_COLORS.brand} />
      <Rect
        x="5"
        y="7"
        width="22"
        height="9"
        rx="4.5"
        fill={SCHEME_COLORS.dark.overlaySurface}
      />
      <Circle cx="22" cy="11.5" r="2" fill={FIXED_COLORS.brand} />
    </Svg>
  );
}
