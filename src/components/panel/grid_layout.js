import {clamp} from '../../utils/math';

export const GRID_PADDING = 8;
const CELL_HEIGHT = 90;

// From this width, 16 slots take two rows, which fit a phone in landscape.
const WIDE_GRID_WIDTH = 480;

/** Returns the geometry of the slot grid in a card of cardWidth. */
export function createGridLayout(cardWidth) {
  const columnCount = cardWidth >= WIDE_GRID_WIDTH ? 8 : 4;
  const cellWidth = Math.floor((cardWidth - 2 * GRID_PADDING) / columnCount);
  return {
    cellSize: {width: cellWidth, height: CELL_HEIGHT},
    getHeight: cellCount => Math.ceil(cellCount / columnCount) * CELL_HEIGHT,
    getPosition: index => ({
      x: (index % columnCount) * cellWidth,
      y: Math.floor(index / columnCount) * CELL_HEIGHT,
    }),
    /** Returns the index, below cellCount, of the cell nearest to a position. */
    findIndex({x, y}, cellCount) {
      const column = clamp(Math.round(x / cellWidth), 0, columnCount - 1);
      const row = clamp(
        Math.round(y / CELL_HEIGHT),
        0,
        Math.ceil(cellCount / columnCount) - 1,
      );
      return Math.min(row * columnCount + column, cellCount - 1);
    },
  };
}
