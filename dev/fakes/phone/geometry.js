export const SCREEN_SIZES = {
  small: {width: 320, height: 640},
  phone: {width: 360, height: 780},
  large: {width: 412, height: 915},
  tablet: {width: 800, height: 1280},
};

/** Each function returns the portrait cutouts of a display of that width. */
export const CUTOUT_SHAPES = {
  center_hole: width => [{x: width / 2 - 12, y: 6, width: 24, height: 24}],
  corner_hole: () => [{x: 16, y: 6, width: 24, height: 24}],
  wide_notch: width => [{x: width / 2 - 80, y: 0, width: 160, height: 30}],
  none: () => [],
};

const STATUS_BAR_HEIGHT = 24;
const CUTOUT_INSET = 36;
const HOME_BAR_HEIGHT = 24;
const MAX_KEYBOARD_HEIGHT = 286;
const KEYBOARD_HEIGHT_RATIOS = {portrait: 0.4, landscape: 0.5};

function rotateRectangle({x, y, width, height}, portraitSize, rotation) {
  const rotatedSize = {width: height, height: width};
  switch (rotation) {
    case 90:
      return {x: y, y: portraitSize.width - x - width, ...rotatedSize};
    case 270:
      return {x: portraitSize.height - y - height, y: x, ...rotatedSize};
    default:
      return {x, y, width, height};
  }
}

/** Returns the size, cutouts and system insets in the current rotation. */
export function getGeometry({screenSize, cutoutShape, rotation}) {
  const portraitSize = SCREEN_SIZES[screenSize];
  const cutouts = CUTOUT_SHAPES[cutoutShape](portraitSize.width).map(cutout =>
    rotateRectangle(cutout, portraitSize, rotation),
  );
  const cutoutInset = cutouts.length > 0 ? CUTOUT_INSET : 0;
  const isPortrait = rotation === 0;
  return {
    width: isPortrait ? portraitSize.width : portraitSize.height,
    height: isPortrait ? portraitSize.height : portraitSize.width,
    cutouts,
    insets: {
      top: Math.max(STATUS_BAR_HEIGHT, isPortrait ? cutoutInset : 0),
      right: rotation === 270 ? cutoutInset : 0,
      bottom: HOME_BAR_HEIGHT,
      left: rotation === 90 ? cutoutInset : 0,
    },
  };
}

/** Returns the height of the keyboard above the home bar. */
export function getKeyboardHeight(state) {
  const orientation = state.rotation === 0 ? 'portrait' : 'landscape';
  const height =
    getGeometry(state).height * KEYBOARD_HEIGHT_RATIOS[orientation];
  return Math.min(Math.round(height), MAX_KEYBOARD_HEIGHT);
}
