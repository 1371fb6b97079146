import {getColumnCount} from '../../src/screens/gestures/action_grid';

it.each([
  [320, 1, 3],
  [360, 1.15, 3],
  [360, 1.3, 2],
  [360, 2, 1],
  [780, 1, 3],
  [780, 2, 2],
])(
  'at %i dp and a font scale of %d, the picker has %i columns',
  (width, fontScale, expectedCount) => {
    expect(getColumnCount({width, fontScale})).toBe(expectedCount);
  },
);
