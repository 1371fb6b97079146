import {createContext, useContext, useMemo} from 'react';
import {create} from 'twrnc';
import {
  ACCENTS,
  FIXED_COLORS,
  FONT_SIZES,
  SCHEME_COLORS,
  TINTS,
} from './tokens';

const ThemeContext = createContext(null);
const themeCache = new Map();

function createTheme(scheme, accentName) {
  const colors = {
    ...FIXED_COLORS,
    ...SCHEME_COLORS[scheme],
    ...ACCENTS[accentName][scheme],
  };
  const tw = create({theme: {extend: {colors, fontSize: FONT_SIZES}}});
  return {scheme, accentName, colors, tints: TINTS[scheme], tw};
}

function getTheme(scheme, accentName) {
  const key = `${scheme}/${accentName}`;
  if (!themeCache.has(key)) {
    themeCache.set(key, createTheme(scheme, accentName));
  }
  return themeCache.get(key);
}

/** Sets the scheme of a subtree. accentName defaults to that of the parent. */
export function ThemeProvider({scheme, accentName, children}) {
  const parentAccentName = useContext(ThemeContext)?.accentName;
  const theme = useMemo(
    () => getTheme(scheme, accentName ?? parentAccentName),
    [scheme, accentName, parentAccentName],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

/** Returns {scheme, accentName, colors, tints, tw}. */
export function useTheme() {
  return useContext(ThemeContext);
}
