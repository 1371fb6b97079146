import fc from 'fast-check';
import {getGeometry} from '../../dev/fakes/phone/geometry';

export function getDisplay(cutoutShape, rotation = 0, screenSize = 'phone') {
  const {insets, ...geometry} = getGeometry({
    screenSize,
    cutoutShape,
    rotation,
  });
  return {...geometry, statusBarHeight: insets.top};
}

/** Turns display a quarter turn counterclockwise, turnCount times. */
function rotateDisplay(display, turnCount) {
  if (turnCount === 0) {
    return display;
  }
  const cutouts = display.cutouts.map(({x, y, width, height}) => ({
    x: y,
    y: display.width - x - width,
    width: height,
    height: width,
  }));
  return rotateDisplay(
    {...display, width: display.height, height: display.width, cutouts},
    turnCount - 1,
  );
}

export const containsRectangle = (outer, inner) => {
  const {x = 0, y = 0, width, height} = outer;
  return (
    inner.x >= x &&
    inner.y >= y &&
    inner.x + inner.width <= x + width &&
    inner.y + inner.height <= y + height
  );
};

export const displayArbitrary = fc
  .record({
    width: fc.integer({min: 280, max: 900}),
    height: fc.integer({min: 600, max: 1400}),
    statusBarHeight: fc.integer({min: 0, max: 60}),
    cutout: fc.option(
      fc.record({
        x: fc.nat(900),
        y: fc.nat(20),
        width: fc.integer({min: 8, max: 220}),
        height: fc.integer({min: 8, max: 50}),
      }),
    ),
    turnCount: fc.nat(3),
  })
  .map(({cutout, turnCount, ...screen}) => {
    const cutouts = cutout
      ? [{...cutout, x: cutout.x % (screen.width - cutout.width + 1)}]
      : [];
    return rotateDisplay({...screen, cutouts}, turnCount);
  });

// Mostly values near the ranges of the settings, and some far outside them.
const settingArbitrary = fc.oneof(
  {weight: 4, arbitrary: fc.integer({min: -150, max: 300})},
  {weight: 1, arbitrary: fc.integer()},
);

export const zoneSettingsArbitrary = fc.record({
  zoneWidthDp: settingArbitrary,
  zoneHeightDp: settingArbitrary,
  zoneOffsetDp: settingArbitrary,
});
