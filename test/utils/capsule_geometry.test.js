import fc from 'fast-check';
import {
  BATTERY_WIDTH,
  CAPSULE_MAX_WIDTH,
  CLOCK_WIDTH,
  getCapsulePosition,
} from '../../src/utils/capsule_geometry';
import {
  detectZoneSettings,
  getUprightDisplay,
  getZoneBounds,
  MIN_TAP_WIDTH,
} from '../../src/utils/zone_geometry';
import {
  containsRectangle,
  displayArbitrary,
  getDisplay,
  zoneSettingsArbitrary,
} from '../support/displays';
import {assertProperty} from '../support/properties';

const areOverlapping = (first, second) =>
  first.x < second.x + second.width &&
  second.x < first.x + first.width &&
  first.y < second.y + second.height &&
  second.y < first.y + first.height;

function getCapsuleBounds(display, settings = detectZoneSettings(display)) {
  const {x, y, height, alignment} = getCapsulePosition(display, settings);
  return {
    x: alignment === 'left' ? x : x - CAPSULE_MAX_WIDTH,
    y,
    width: CAPSULE_MAX_WIDTH,
    height,
  };
}

const getDetectedPosition = display =>
  getCapsulePosition(display, detectZoneSettings(display));

/** Returns the number of 1 dp slices of zone beside the cutout and capsule. */
function getFreeLength(display, zone, capsule) {
  const obstacles = [...display.cutouts, capsule];
  const isHorizontal = ['top', 'bottom'].includes(
    getUprightDisplay(display).edge,
  );
  const [axis, size] = isHorizontal ? ['x', 'width'] : ['y', 'height'];
  return Array.from({length: zone[size]}, (_, index) => ({
    ...zone,
    [axis]: zone[axis] + index + 0.5,
    [size]: 0.1,
  })).filter(slice => !obstacles.some(other => areOverlapping(slice, other)))
    .length;
}

/** Returns the clock and the battery of display, whose cutout is at the top. */
function getSystemIcons({width, cutouts: [cutout]}) {
  const left = cutout?.x < CLOCK_WIDTH ? cutout.x + cutout.width : 0;
  const right =
    cutout?.x + cutout?.width > width - BATTERY_WIDTH ? cutout.x : width;
  return [
    {x: left, y: 0, width: CLOCK_WIDTH, height: 60},
    {x: right - BATTERY_WIDTH, y: 0, width: BATTERY_WIDTH, height: 60},
  ];
}

describe('the capsule', () => {
  it('sits to the right of a center hole, in the status bar', () => {
    expect(getDetectedPosition(getDisplay('center_hole'))).toEqual({
      x: 198,
      y: 4,
      height: 28,
      alignment: 'left',
    });
  });

  it('follows the clock beside a hole in the left corner', () => {
    expect(getDetectedPosition(getDisplay('corner_hole'))).toMatchObject({
      x: 40 + CLOCK_WIDTH,
      alignment: 'left',
    });
  });

  it('precedes the battery beside a hole in the right corner', () => {
    const display = {
      ...getDisplay('none'),
      cutouts: [{x: 320, y: 6, width: 24, height: 24}],
    };

    expect(getDetectedPosition(display)).toMatchObject({
      x: 320 - BATTERY_WIDTH,
      alignment: 'right',
    });
  });

  it('moves to the left of the hole when a narrow zone is on its right', () => {
    const settings = {zoneWidthDp: 72, zoneHeightDp: 36, zoneOffsetDp: 60};

    expect(
      getCapsulePosition(getDisplay('center_hole'), settings),
    ).toMatchObject({x: 164, alignment: 'right'});
  });

  it('sits beside a wide notch that leaves exactly its width', () => {
    expect(getDetectedPosition(getDisplay('wide_notch'))).toMatchObject({
      x: 260,
      y: 4,
    });
  });

  it('sits below the zone of a notch that leaves no room on either side', () => {
    expect(
      getCapsuleBounds(getDisplay('wide_notch', 0, 'small')),
    ).toMatchObject({x: 110, y: 42});
  });

  it('stays on a display whose width is not a whole number', () => {
    const display = {...getDisplay('none'), width: 280.6};

    expect(containsRectangle(display, getCapsuleBounds(display))).toBe(true);
  });
});

describe('for any display, cutout, rotation and zone settings, the capsule', () => {
  const assertForCapsules = checkCapsule =>
    assertProperty(
      fc.property(
        displayArbitrary,
        zoneSettingsArbitrary,
        (display, settings) =>
          checkCapsule({
            display,
            zone: getZoneBounds(display, settings),
            capsule: getCapsuleBounds(display, settings),
          }),
      ),
      1000,
    );

  it('never covers the cutout', () => {
    assertForCapsules(({display, capsule}) => {
      expect(
        display.cutouts.filter(cutout => areOverlapping(cutout, capsule)),
      ).toEqual([]);
    });
  });

  it('stays on screen at its full width', () => {
    assertForCapsules(({display, capsule}) => {
      expect(containsRectangle(display, capsule)).toBe(true);
    });
  });

  it('leaves 40 dp of the zone for Tap', () => {
    assertForCapsules(({display, zone, capsule}) => {
      expect(getFreeLength(display, zone, capsule)).toBeGreaterThanOrEqual(
        MIN_TAP_WIDTH,
      );
    });
  });

  it('is clear of the clock and the battery wherever there is room', () => {
    assertForCapsules(({display, zone, capsule}) => {
      fc.pre(getUprightDisplay(display).edge === 'top');
      const icons = getSystemIcons(display);
      const obstacles = [...icons, ...display.cutouts].map(obstacle => ({
        ...obstacle,
        y: 0,
        height: 60,
      }));
      const hasRoomAt = x => {
        const bounds = {...capsule, x, y: 0};
        return (
          containsRectangle(display, bounds) &&
          !obstacles.some(obstacle => areOverlapping(obstacle, bounds)) &&
          getFreeLength(display, zone, bounds) > MIN_TAP_WIDTH
        );
      };

      if (icons.some(icon => areOverlapping(icon, capsule))) {
        expect([...Array(display.width).keys()].filter(hasRoomAt)).toEqual([]);
      }
    });
  });
});
