import fc from 'fast-check';
import {getCapsulePosition} from '../../src/utils/capsule_geometry';
import {
  containsRectangle,
  displayArbitrary,
  getDisplay,
} from '../support/displays';
import {assertProperty} from '../support/properties';

const CAPSULE_MAX_WIDTH = 100;

const areOverlapping = (first, second) =>
  first.x < second.x + second.width &&
  second.x < first.x + first.width &&
  first.y < second.y + second.height &&
  second.y < first.y + first.height;

function getCapsuleBounds(display) {
  const {x, y, height, alignment} = getCapsulePosition(display);
  return {
    x: alignment === 'left' ? x : x - CAPSULE_MAX_WIDTH,
    y,
    width: CAPSULE_MAX_WIDTH,
    height,
  };
}

describe('the capsule', () => {
  it('sits to the right of a center hole, in the status bar', () => {
    expect(getCapsulePosition(getDisplay('center_hole'))).toEqual({
      x: 198,
      y: 4,
      height: 28,
      alignment: 'left',
    });
  });

  it('sits to the left of a hole in the right corner', () => {
    const display = {
      ...getDisplay('none'),
      cutouts: [{x: 320, y: 6, width: 24, height: 24}],
    };

    expect(getCapsulePosition(display)).toMatchObject({
      x: 314,
      alignment: 'right',
    });
  });

  it('sits beside a wide notch that leaves exactly its width', () => {
    expect(getCapsulePosition(getDisplay('wide_notch'))).toMatchObject({
      x: 260,
      y: 4,
    });
  });

  it('sits below a notch that leaves no room on either side', () => {
    expect(
      getCapsuleBounds(getDisplay('wide_notch', 0, 'small')),
    ).toMatchObject({x: 110, y: 36});
  });

  it('never covers the cutout', () => {
    assertProperty(
      fc.property(displayArbitrary, display => {
        const capsule = getCapsuleBounds(display);

        expect(
          display.cutouts.filter(cutout => areOverlapping(cutout, capsule)),
        ).toEqual([]);
      }),
      1000,
    );
  });

  it('stays on screen at its full width', () => {
    assertProperty(
      fc.property(displayArbitrary, display => {
        expect(containsRectangle(display, getCapsuleBounds(display))).toBe(
          true,
        );
      }),
      1000,
    );
  });
});
