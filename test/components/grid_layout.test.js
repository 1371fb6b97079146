import fc from 'fast-check';
import {
  createGridLayout,
  getColumnCount,
  GRID_PADDING,
} from '../../src/components/panel/grid_layout';
import {assertProperty} from '../support/properties';

it.each([
  [1, 340, 1],
  [4, 340, 4],
  [5, 340, 3],
  [6, 340, 3],
  [8, 340, 4],
  [9, 340, 3],
  [16, 340, 4],
  [6, 600, 3],
  [9, 600, 5],
  [16, 600, 8],
])(
  'lays out %i slots within %i dp in %i columns',
  (slotCount, maxWidth, expectedCount) => {
    expect(getColumnCount(slotCount, maxWidth)).toBe(expectedCount);
  },
);

it('never makes the grid wider than maxWidth', () => {
  const slotCounts = fc.integer({min: 1, max: 16});
  const maxWidths = fc.integer({min: 280, max: 600});
  assertProperty(
    fc.property(slotCounts, maxWidths, (slotCount, maxWidth) => {
      const columnCount = getColumnCount(slotCount, maxWidth);

      const {width} = createGridLayout({maxWidth, columnCount});

      expect(width + 2 * GRID_PADDING).toBeLessThanOrEqual(maxWidth);
    }),
  );
});

it('finds the index of each cell from its position', () => {
  const layout = createGridLayout({maxWidth: 328, columnCount: 4, rowGap: 16});
  const indexes = [...Array(16).keys()];

  const foundIndexes = indexes.map(index =>
    layout.findIndex(layout.getPosition(index), 16),
  );

  expect(foundIndexes).toEqual(indexes);
});
