import {clampNumber} from './math';

const ZONE_RANGES = {
  zoneWidthDp: {min: 48, max: 280},
  zoneHeightDp: {min: 24, max: 64},
  zoneOffsetDp: {min: -120, max: 120},
};

export const NO_CUTOUT_ZONE = {
  zoneWidthDp: 120,
  zoneHeightDp: 24,
  zoneOffsetDp: 0,
};

// A tap on the capsule opens the stopwatch, so the Tap gesture needs this much
// of the zone's width beside the capsule and the cutout.
export const MIN_TAP_WIDTH = 40;

// A cutout senses no touch, so the detected zone extends beyond it. One side
// alone suffices for Tap, which lets the capsule cover the other.
const CUTOUT_SIDE_PADDING = MIN_TAP_WIDTH;
const CUTOUT_BOTTOM_PADDING = 4;
const MIN_DETECTED_HEIGHT = 36;

// A zone this much wider than the cutout leaves 24 dp to touch at any offset.
const MIN_WIDTH_BESIDE_CUTOUT = 48;

const MAX_CUTOUT_EDGE_DISTANCE = 32;

const INVERSE_ROTATIONS = {
  top: 'top',
  left: 'right',
  right: 'left',
  bottom: 'bottom',
};

/** Rotates rectangle with its container, so that the top edge becomes edge. */
function rotateRectangle({x, y, width, height}, container, edge) {
  const right = container.width - x - width;
  const bottom = container.height - y - height;
  switch (edge) {
    case 'left':
      return {x: y, y: right, width: height, height: width};
    case 'right':
      return {x: bottom, y: x, width: height, height: width};
    case 'bottom':
      return {x: right, y: bottom, width, height};
    default:
      return {x, y, width, height};
  }
}

/**
 * Returns display turned so that its cutout is at the top, as
 * {width, height, cutout, edge}. edge is the screen edge that holds the cutout
 * now; without a cutout it is 'top' and cutout is null.
 */
export function getUprightDisplay(display) {
  const {width, height, cutouts} = display;
  if (cutouts.length === 0) {
    return {width, height, cutout: null, edge: 'top'};
  }
  // A corner cutout is close to two edges; it belongs to the shorter one.
  const edges =
    width > height
      ? ['left', 'right', 'top', 'bottom']
      : ['top', 'bottom', 'left', 'right'];
  const candidates = edges.map(edge => {
    const rotation = INVERSE_ROTATIONS[edge];
    const screen = rotateRectangle(
      {x: 0, y: 0, width, height},
      display,
      rotation,
    );
    const cutout = rotateRectangle(cutouts[0], display, rotation);
    return {width: screen.width, height: screen.height, cutout, edge};
  });
  return (
    candidates.find(({cutout}) => cutout.y <= MAX_CUTOUT_EDGE_DISTANCE) ??
    candidates[0]
  );
}

function getMinZoneWidth({cutout}) {
  const {min, max} = ZONE_RANGES.zoneWidthDp;
  return cutout
    ? clampNumber(Math.ceil(cutout.width) + MIN_WIDTH_BESIDE_CUTOUT, min, max)
    : min;
}

/** Returns {min, max} for each zone setting on display. */
export function getZoneRanges(display) {
  const min = getMinZoneWidth(getUprightDisplay(display));
  return {...ZONE_RANGES, zoneWidthDp: {...ZONE_RANGES.zoneWidthDp, min}};
}

function clampSetting(name, value) {
  return clampNumber(
    Math.round(value),
    ZONE_RANGES[name].min,
    ZONE_RANGES[name].max,
  );
}

/** Returns the zone settings that fit the cutout of display. */
export function detectZoneSettings(display) {
  const {cutout} = getUprightDisplay(display);
  if (!cutout) {
    return NO_CUTOUT_ZONE;
  }
  const width = Math.max(
    cutout.width + 2 * CUTOUT_SIDE_PADDING,
    NO_CUTOUT_ZONE.zoneWidthDp,
  );
  const height = Math.max(
    cutout.y + cutout.height + CUTOUT_BOTTOM_PADDING,
    MIN_DETECTED_HEIGHT,
  );
  return {
    zoneWidthDp: clampSetting('zoneWidthDp', width),
    zoneHeightDp: clampSetting('zoneHeightDp', height),
    zoneOffsetDp: 0,
  };
}

function getZoneWidth(uprightDisplay, zoneWidthDp) {
  return clampNumber(
    clampSetting('zoneWidthDp', zoneWidthDp),
    getMinZoneWidth(uprightDisplay),
    uprightDisplay.width,
  );
}

/** Returns the x of a zone of zoneWidth at offset 0, which can be off screen. */
function getCenteredZoneX({cutout, width}, zoneWidth) {
  const centerX = cutout ? cutout.x + cutout.width / 2 : width / 2;
  return centerX - zoneWidth / 2;
}

/**
 * Returns {min, max} of the zoneOffsetDp values that move a zone of zoneWidthDp
 * on display. The range excludes 0 beside a corner cutout, and min can equal max.
 */
export function getZoneOffsetRange(display, zoneWidthDp) {
  const uprightDisplay = getUprightDisplay(display);
  const width = getZoneWidth(uprightDisplay, zoneWidthDp);
  const centeredX = getCenteredZoneX(uprightDisplay, width);
  const maxX = uprightDisplay.width - width;
  return {
    min: clampSetting('zoneOffsetDp', Math.floor(0 - centeredX)),
    max: clampSetting('zoneOffsetDp', Math.ceil(maxX - centeredX)),
  };
}

/** Returns the zone within uprightDisplay, a result of getUprightDisplay. */
export function getUprightZone(uprightDisplay, zoneSettings) {
  const getSetting = name => clampSetting(name, zoneSettings[name]);
  const width = getZoneWidth(uprightDisplay, zoneSettings.zoneWidthDp);
  const height = Math.min(getSetting('zoneHeightDp'), uprightDisplay.height);
  const x =
    getCenteredZoneX(uprightDisplay, width) + getSetting('zoneOffsetDp');
  return {
    x: clampNumber(x, 0, uprightDisplay.width - width),
    y: 0,
    width,
    height,
  };
}

/** Returns the zone in screen coordinates. It is always fully on screen. */
export function getZoneBounds(display, zoneSettings) {
  const uprightDisplay = getUprightDisplay(display);
  const zone = getUprightZone(uprightDisplay, zoneSettings);
  return rotateRectangle(zone, uprightDisplay, uprightDisplay.edge);
}
