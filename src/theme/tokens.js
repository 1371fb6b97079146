export const SCHEME_COLORS = {
  light: {
    background: '#F7F5F1',
    surface: '#FFFFFF',
    surfaceMuted: '#EDEAE4',
    surfaceRaised: '#FFFFFF',
    overlaySurface: '#FFFFFF',
    border: '#E7E4DD',
    outline: '#7C8492',
    text: '#171C24',
    textMuted: '#5A6270',
    noteSurface: '#FFF5CF',
    noteTextMuted: '#6F6335',
    error: '#C62828',
    ripple: '#171C241F',
  },
  dark: {
    background: '#11161D',
    surface: '#1C232E',
    surfaceMuted: '#283140',
    surfaceRaised: '#465266',
    overlaySurface: '#0B0E13',
    border: '#2B3442',
    outline: '#7C8798',
    text: '#F2F4F7',
    textMuted: '#A0A9B8',
    noteSurface: '#2C2A1C',
    noteTextMuted: '#D9C27A',
    error: '#FF8F87',
    ripple: '#F2F4F729',
  },
};

export const FIXED_COLORS = {
  brand: '#FF8A1F',
  onAccent: '#211000',
  danger: '#C62828',
  onDanger: '#FFFFFF',
  lens: '#000000',
  shadow: '#00000047',
  toastSurface: '#333D4E',
  toastBorder: '#6B778A',
  highlight: '#FFD666',
  onHighlight: '#211000',
  thumb: '#FFFFFF',
};

const createTint = (icon, fill) => ({icon, fill});

export const TINTS = {
  light: {
    orange: createTint('#A84B00', '#FFE8D0'),
    violet: createTint('#6238C9', '#ECE5FF'),
    amber: createTint('#7F5B00', '#FFF0BD'),
    blue: createTint('#1A5CC2', '#DFEBFF'),
    green: createTint('#16713A', '#DCF4E4'),
    pink: createTint('#B22A68', '#FFE2EE'),
    red: createTint('#B71C1C', '#FFE4E1'),
    neutral: createTint('#5A6270', '#EDEAE4'),
  },
  dark: {
    orange: createTint('#FFAD5C', '#3A2814'),
    violet: createTint('#BDA6FF', '#2C2550'),
    amber: createTint('#FFD666', '#383014'),
    blue: createTint('#8FBAFF', '#182C4D'),
    green: createTint('#6FDB97', '#15321F'),
    pink: createTint('#FF9CC6', '#42192D'),
    red: createTint('#FF8F87', '#421C1C'),
    neutral: createTint('#A0A9B8', '#283140'),
  },
};

const createAccent = (accent, accentText, accentMuted) => ({
  accent,
  accentText,
  accentMuted,
});

export const ACCENTS = {
  orange: {
    light: createAccent('#FF8A1F', '#A84B00', '#FFEBD6'),
    dark: createAccent('#FF9633', '#FFAD5C', '#3A2814'),
  },
  coral: {
    light: createAccent('#FF7A8A', '#B3243B', '#FFE5E8'),
    dark: createAccent('#FF7A8A', '#FF9CA8', '#411C24'),
  },
  violet: {
    light: createAccent('#B195FF', '#6238C9', '#EEE8FF'),
    dark: createAccent('#B195FF', '#C3AEFF', '#2C2550'),
  },
  blue: {
    light: createAccent('#6FA8FF', '#1A5CC2', '#E2EDFF'),
    dark: createAccent('#6FA8FF', '#8FBAFF', '#182C4D'),
  },
  teal: {
    light: createAccent('#35C9C0', '#006C66', '#D7F5F2'),
    dark: createAccent('#35C9C0', '#5EDAD2', '#0F3332'),
  },
  green: {
    light: createAccent('#6FD184', '#16713A', '#DFF5E4'),
    dark: createAccent('#6FD184', '#86DE99', '#15321F'),
  },
};

export const DEFAULT_ACCENT = 'orange';

/** Font size and line height, by twrnc class suffix. */
export const FONT_SIZES = {
  headline: ['28px', '34px'],
  title: ['21px', '28px'],
  input: ['18px', '26px'],
  row: ['16px', '22px'],
  body: ['15px', '22px'],
  label: ['14px', '20px'],
  secondary: ['13px', '18px'],
  caption: ['12px', '16px'],
};

/** The height that lists and toasts leave free for a floating button. */
export const FLOATING_BUTTON_SPACE = 72;
