import {AVATAR_FILLS, AVATAR_TEXT_COLOR} from '../../src/theme/avatar_colors';
import {
  CAPSULE_STYLE_NAMES,
  getCapsuleStyle,
} from '../../src/theme/capsule_styles';
import {
  ACCENTS,
  FIXED_COLORS,
  SCHEME_COLORS,
  TINTS,
} from '../../src/theme/tokens';

const MIN_TEXT_CONTRAST = 4.5;
const SURFACES = ['background', 'surface', 'surfaceMuted', 'overlaySurface'];

/** Maps each text color to the fills that it is drawn on. */
const TEXT_FILLS = {
  text: [...SURFACES, 'surfaceRaised', 'noteSurface', 'accentMuted'],
  textMuted: [...SURFACES, 'noteSurface', 'accentMuted'],
  accentText: [...SURFACES, 'noteSurface', 'accentMuted'],
  error: [...SURFACES, 'noteSurface'],
  noteTextMuted: ['noteSurface'],
  onAccent: ['accent'],
  onDanger: ['danger'],
};

/** Returns the WCAG 2 relative luminance of a #RRGGBB color. */
function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map(hex => {
    const value = parseInt(hex, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Returns "text on fill" for each pair of textFills below MIN_TEXT_CONTRAST. */
function findWeakPairs(colors, textFills) {
  return Object.entries(textFills).flatMap(([text, fills]) =>
    fills
      .filter(
        fill => getContrast(colors[text], colors[fill]) < MIN_TEXT_CONTRAST,
      )
      .map(fill => `${text} on ${fill}`),
  );
}

it('measures the contrast that WCAG gives for gray on white', () => {
  expect(getContrast('#767676', '#FFFFFF')).toBeCloseTo(4.54, 2);
});

describe.each(Object.keys(SCHEME_COLORS))('the %s scheme', scheme => {
  it.each(Object.keys(ACCENTS))(
    'has 4.5:1 text contrast with the %s accent',
    accentName => {
      const colors = {
        ...FIXED_COLORS,
        ...SCHEME_COLORS[scheme],
        ...ACCENTS[accentName][scheme],
      };

      expect(findWeakPairs(colors, TEXT_FILLS)).toEqual([]);
    },
  );

  it.each(Object.keys(TINTS[scheme]))(
    'has 4.5:1 text contrast with the %s tint',
    tintName => {
      const colors = {...SCHEME_COLORS[scheme], ...TINTS[scheme][tintName]};

      expect(
        findWeakPairs(colors, {icon: ['fill', ...SURFACES], text: ['fill']}),
      ).toEqual([]);
    },
  );
});

describe.each(CAPSULE_STYLE_NAMES)('the %s capsule', styleName => {
  it.each(Object.keys(ACCENTS))(
    'has 4.5:1 text contrast with the %s accent',
    accentName => {
      const {backgroundColor, textColor} = getCapsuleStyle(
        styleName,
        accentName,
      );

      expect(getContrast(textColor, backgroundColor)).toBeGreaterThanOrEqual(
        MIN_TEXT_CONTRAST,
      );
    },
  );
});

it.each(AVATAR_FILLS)('has 4.5:1 contrast for initials on %s', fill => {
  expect(getContrast(AVATAR_TEXT_COLOR, fill)).toBeGreaterThanOrEqual(
    MIN_TEXT_CONTRAST,
  );
});
