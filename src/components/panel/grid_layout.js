import {clampNumber} from '../../utils/math';

export const GRID_PADDING = 8;
export const SLOT_ICON_SIZE = 52;

const CELL_HEIGHT = 90;
const MAX_CELL_WIDTH = 108;
const MAX_COLUMN_COUNT = 4;

// From this width the slots take at most two rows, which fit a phone in landscape.
const WIDE_CARD_WIDTH = 480;

/** Returns the fewest columns that hold slotCount slots in the fewest rows. */
export function getColumnCount(slotCount, maxWidth) {
  const maxRowCount = maxWidth >= WIDE_CARD_WIDTH ? 2 : Infinity;
  const rowCount = Math.ceil(slotCount / MAX_COLUMN_COUNT);
  return Math.ceil(slotCount / Math.min(rowCount, maxRowCount));
}

/** Returns the geometry of a grid that, with its padding, fits maxWidth. */
export function createGridLayout({maxWidth, columnCount, rowGap = 0}) {
  const cellWidth = Math.min(
    Math.floor((maxWidth - 2 * GRID_PADDING) / columnCount),
    MAX_CELL_WIDTH,
  );
  const rowHeight = CELL_HEIGHT + rowGap;
  const getRowCount = cellCount => Math.ceil(cellCount / columnCount);
  return {
    width: columnCount * cellWidth,
    cellSize: {width: cellWidth, height: CELL_HEIGHT},
    getHeight: cellCount => getRowCount(cellCount) * rowHeight - rowGap,
    getPosition: index => ({
      x: (index % columnCount) * cellWidth,
      y: Math.floor(index / columnCount) * rowHeight,
    }),
    /** Returns the index, below cellCount, of the cell nearest to a position. */
    findIndex({x, y}, cellCount) {
      const column = clampNumber(Math.round(x / cellWidth), 0, columnCount - 1);
      const lastRow = getRowCount(cellCount) - 1;
      const row = clampNumber(Math.round(y / rowHeight), 0, lastRow);
      return Math.min(row * columnCount + column, cellCount - 1);
    },
  };
}
