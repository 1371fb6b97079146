import {
  getUprightDisplay,
  getZoneBounds,
  NO_CUTOUT_ZONE,
} from './zone_geometry';

const CAPSULE_HEIGHT = 28;
const CAPSULE_MAX_WIDTH = 100;
const CAPSULE_GAP = 6;

/**
 * Returns {x, y, height, alignment} for a capsule in the status bar, or below
 * the cutout when neither side has room.
 */
export function getCapsulePosition(display) {
  const {cutout, edge} = getUprightDisplay(display);
  const maxX = display.width - CAPSULE_MAX_WIDTH;
  const centered = {
    x: maxX / 2,
    y: Math.max((display.statusBarHeight - CAPSULE_HEIGHT) / 2, 0),
    height: CAPSULE_HEIGHT,
    alignment: 'left',
  };
  if (edge !== 'top') {
    return centered;
  }
  const {x, y, width, height} =
    cutout ?? getZoneBounds(display, NO_CUTOUT_ZONE);
  if (x + width <= maxX) {
    return {...centered, x: Math.min(x + width + CAPSULE_GAP, maxX)};
  }
  if (x >= CAPSULE_MAX_WIDTH) {
    const rightEdgeX = Math.max(x - CAPSULE_GAP, CAPSULE_MAX_WIDTH);
    return {...centered, x: rightEdgeX, alignment: 'right'};
  }
  return {...centered, y: y + height + CAPSULE_GAP};
}
