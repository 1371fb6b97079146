import {
  getUprightDisplay,
  getZoneBounds,
  MIN_TAP_WIDTH,
  NO_CUTOUT_ZONE,
} from './zone_geometry';

const CAPSULE_HEIGHT = 28;
export const CAPSULE_MAX_WIDTH = 100;
const CAPSULE_GAP = 6;

// Android does not report the layout of the status bar. These are the typical
// widths of its two ends, margins included.
export const CLOCK_WIDTH = 64;
export const BATTERY_WIDTH = 56;

const getRight = ({x, width}) => x + width;

function getOverlapWidth(first, second) {
  const right = Math.min(getRight(first), getRight(second));
  return Math.max(right - Math.max(first.x, second.x), 0);
}

/** The clock and the battery move inward from a cutout in their corner. */
function coversSystemIcons(span, {width, cutout}) {
  const barLeft = cutout && cutout.x < CLOCK_WIDTH ? getRight(cutout) : 0;
  const barRight =
    cutout && getRight(cutout) > width - BATTERY_WIDTH ? cutout.x : width;
  return (
    span.x < barLeft + CLOCK_WIDTH || getRight(span) > barRight - BATTERY_WIDTH
  );
}

/** Returns each {x, width} in the status bar that spares the cutout and Tap. */
function listAllowedSpans({width, cutout}, zone) {
  const getCutoutOverlap = span => (cutout ? getOverlapWidth(span, cutout) : 0);
  const touchableWidth = zone.width - getCutoutOverlap(zone);
  const maxZoneOverlap = Math.max(touchableWidth - MIN_TAP_WIDTH, 0);
  return Array.from({length: width - CAPSULE_MAX_WIDTH + 1}, (_, x) => ({
    x,
    width: CAPSULE_MAX_WIDTH,
  })).filter(
    span =>
      getCutoutOverlap(span) === 0 &&
      getOverlapWidth(span, zone) <= maxZoneOverlap,
  );
}

/** Of two spans at the same distance from anchor, the right one is returned. */
function findNearestSpan(spans, anchor) {
  const getDistance = span =>
    Math.min(
      Math.abs(span.x - CAPSULE_GAP - getRight(anchor)),
      Math.abs(getRight(span) + CAPSULE_GAP - anchor.x),
    );
  return spans.reduce((nearest, span) =>
    getDistance(span) <= getDistance(nearest) ? span : nearest,
  );
}

/**
 * Returns {x, y, height, alignment} for a capsule in the status bar, near the
 * cutout, and clear of the clock and the battery if there is room. It is below
 * the zone when the status bar has no room at all.
 */
export function getCapsulePosition(display, zoneSettings) {
  const uprightDisplay = getUprightDisplay(display);
  const centered = {
    x: (display.width - CAPSULE_MAX_WIDTH) / 2,
    y: Math.max((display.statusBarHeight - CAPSULE_HEIGHT) / 2, 0),
    height: CAPSULE_HEIGHT,
    alignment: 'left',
  };
  if (uprightDisplay.edge !== 'top') {
    return centered;
  }

  const zone = getZoneBounds(display, zoneSettings);
  const anchor =
    uprightDisplay.cutout ?? getZoneBounds(display, NO_CUTOUT_ZONE);
  const spans = listAllowedSpans(uprightDisplay, zone);
  if (spans.length === 0) {
    const bottom = Math.max(anchor.y + anchor.height, zone.height);
    return {...centered, y: bottom + CAPSULE_GAP};
  }

  const clearSpans = spans.filter(
    span => !coversSystemIcons(span, uprightDisplay),
  );
  const span = findNearestSpan(
    clearSpans.length > 0 ? clearSpans : spans,
    anchor,
  );
  // The capsule is usually narrower than its span, and stays at the anchor's side.
  return span.x < anchor.x
    ? {...centered, x: getRight(span), alignment: 'right'}
    : {...centered, x: span.x};
}
