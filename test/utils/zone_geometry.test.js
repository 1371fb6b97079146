import fc from 'fast-check';
import {CUTOUT_SHAPES} from '../../dev/fakes/phone/geometry';
import {
  detectZoneSettings,
  getZoneBounds,
  getZoneOffsetRange,
  getZoneRanges,
} from '../../src/utils/zone_geometry';
import {
  containsRectangle,
  displayArbitrary,
  getDisplay,
  zoneSettingsArbitrary,
} from '../support/displays';
import {assertProperty} from '../support/properties';

const MIN_TOUCH_SIZE = 24;

const getDetectedZone = display =>
  getZoneBounds(display, detectZoneSettings(display));

/** Returns how far zone extends beyond cutout, on the side where it does most. */
const getMaxMargin = (zone, cutout) =>
  Math.max(
    cutout.x - zone.x,
    cutout.y - zone.y,
    zone.x + zone.width - cutout.x - cutout.width,
    zone.y + zone.height - cutout.y - cutout.height,
  );

describe('the detected zone', () => {
  it.each([
    ['none', 0, {x: 120, y: 0, width: 120, height: 24}],
    ['none', 90, {x: 330, y: 0, width: 120, height: 24}],
    ['center_hole', 0, {x: 120, y: 0, width: 120, height: 36}],
    ['center_hole', 270, {x: 744, y: 120, width: 36, height: 120}],
    ['corner_hole', 0, {x: 0, y: 0, width: 120, height: 36}],
    ['corner_hole', 90, {x: 0, y: 240, width: 36, height: 120}],
    ['wide_notch', 0, {x: 60, y: 0, width: 240, height: 36}],
  ])(
    'fits the cutout %s at rotation %i',
    (cutoutShape, rotation, expectedBounds) => {
      expect(getDetectedZone(getDisplay(cutoutShape, rotation))).toEqual(
        expectedBounds,
      );
    },
  );

  it.each([0, 90, 270])(
    'contains each cutout shape at rotation %i',
    rotation => {
      const missedShapes = Object.keys(CUTOUT_SHAPES).filter(cutoutShape => {
        const display = getDisplay(cutoutShape, rotation);
        return !display.cutouts.every(cutout =>
          containsRectangle(getDetectedZone(display), cutout),
        );
      });

      expect(missedShapes).toEqual([]);
    },
  );

  it('lies along the top for a corner hole that is nearer to the side', () => {
    const display = {
      width: 360,
      height: 780,
      cutouts: [{x: 8, y: 10, width: 24, height: 24}],
    };

    expect(getDetectedZone(display)).toEqual({
      x: 0,
      y: 0,
      width: 120,
      height: 38,
    });
  });

  it('lies along the long edge that holds the notch of a tablet', () => {
    const display = {
      width: 1280,
      height: 800,
      cutouts: [{x: 600, y: 0, width: 80, height: 20}],
    };

    expect(getDetectedZone(display)).toEqual({
      x: 560,
      y: 0,
      width: 160,
      height: 36,
    });
  });
});

describe('the width range', () => {
  it.each([
    ['none', 48],
    ['center_hole', 72],
    ['wide_notch', 208],
  ])('for the cutout %s starts at %i in any rotation', (cutoutShape, min) => {
    expect(getZoneRanges(getDisplay(cutoutShape, 90)).zoneWidthDp).toEqual({
      min,
      max: 280,
    });
  });
});

describe('for any display, cutout, rotation and settings', () => {
  const assertForZones = checkZone =>
    assertProperty(
      fc.property(
        displayArbitrary,
        zoneSettingsArbitrary,
        (display, settings) =>
          checkZone(getZoneBounds(display, settings), display),
      ),
      1000,
    );

  it('keeps the zone on screen', () => {
    assertForZones((zone, display) => {
      expect(containsRectangle(display, zone)).toBe(true);
    });
  });

  it('keeps the zone at least 48 by 24 dp', () => {
    assertForZones(({width, height}) => {
      expect(Math.max(width, height)).toBeGreaterThanOrEqual(
        2 * MIN_TOUCH_SIZE,
      );
      expect(Math.min(width, height)).toBeGreaterThanOrEqual(MIN_TOUCH_SIZE);
    });
  });

  it('leaves 24 dp of the zone outside the cutout, which senses no touch', () => {
    assertForZones((zone, {cutouts}) => {
      expect(
        cutouts.filter(cutout => getMaxMargin(zone, cutout) < MIN_TOUCH_SIZE),
      ).toEqual([]);
    });
  });
});

describe('the offset range', () => {
  const assertForRanges = checkRange =>
    assertProperty(
      fc.property(
        displayArbitrary,
        zoneSettingsArbitrary,
        (display, settings) =>
          checkRange(
            getZoneOffsetRange(display, settings.zoneWidthDp),
            zoneOffsetDp => getZoneBounds(display, {...settings, zoneOffsetDp}),
          ),
      ),
      1000,
    );

  it.each([
    ['center_hole', 120, {min: -120, max: 120}],
    ['center_hole', 280, {min: -40, max: 40}],
    ['corner_hole', 120, {min: 32, max: 120}],
  ])('with a %s and a zone of %i dp is %j', (cutoutShape, width, expected) => {
    expect(getZoneOffsetRange(getDisplay(cutoutShape), width)).toEqual(
      expected,
    );
  });

  it('reaches every position of the zone', () => {
    assertForRanges(({min, max}, getBounds) => {
      expect([getBounds(min), getBounds(max)]).toEqual([
        getBounds(-1000),
        getBounds(1000),
      ]);
    });
  });

  it('moves the zone in its first and last step', () => {
    assertForRanges(({min, max}, getBounds) => {
      fc.pre(max - min > 1);
      expect(getBounds(min + 1)).not.toEqual(getBounds(min));
      expect(getBounds(max - 1)).not.toEqual(getBounds(max));
    });
  });
});
