import {useId} from 'react';
import {View} from 'react-native';
import Svg, {Defs, RadialGradient, Rect, Stop} from 'react-native-svg';
import {ThemeProvider, useTheme} from '../../theme/theme_context';

function Glow() {
  const {colors, tw} = useTheme();
  const gradientId = useId();
  return (
    <View aria-hidden style={tw`absolute inset-x-0 top-0 h-32`}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none">
        <Defs>
          <RadialGradient
            id={gradientId}
            gradientUnits="userSpaceOnUse"
            cx="50"
            cy="25"
            fx="50"
            fy="25"
            r="70">
            <Stop offset="0" stopColor={colors.accent} stopOpacity={0.26} />
            <Stop offset="0.5" stopColor={colors.accent} stopOpacity={0.08} />
            <Stop offset="1" stopColor={colors.accent} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100" height="100" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

function HeroSurface({hasGlow, children}) {
  const {tw} = useTheme();
  return (
    <View style={tw`overflow-hidden rounded-3xl bg-overlaySurface`}>
      {hasGlow && <Glow />}
      {children}
    </View>
  );
}

/** A card that is dark in both schemes. */
export function HeroCard({hasGlow = true, ...props}) {
  return (
    <ThemeProvider scheme="dark">
      <HeroSurface hasGlow={hasGlow} {...props} />
    </ThemeProvider>
  );
}
