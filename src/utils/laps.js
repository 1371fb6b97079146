import {formatDuration, formatShortDuration} from './format';

export const LAP_RANKS = {fastest: 'fastest', slowest: 'slowest'};

const truncateToCentiseconds = durationMs => durationMs - (durationMs % 10);

/**
 * Returns the time between two totals as they are displayed, in whole
 * centiseconds, so that the displayed splits add up to the displayed totals.
 */
export function getSplitMs(totalMs, previousTotalMs = 0) {
  return Math.max(
    truncateToCentiseconds(totalMs) - truncateToCentiseconds(previousTotalMs),
    0,
  );
}

/** Returns laps (cumulative totals) as rows with splits, newest first. */
export function buildLapRows(laps) {
  const rows = laps.map((totalMs, index) => ({
    number: index + 1,
    totalMs,
    splitMs: getSplitMs(totalMs, laps[index - 1]),
    rank: null,
  }));
  if (rows.length > 1) {
    const fastest = rows.reduce((best, row) =>
      row.splitMs < best.splitMs ? row : best,
    );
    const slowest = rows.reduce((worst, row) =>
      row.splitMs > worst.splitMs ? row : worst,
    );
    if (fastest !== slowest) {
      fastest.rank = LAP_RANKS.fastest;
      slowest.rank = LAP_RANKS.slowest;
    }
  }
  return rows.reverse();
}

/** Formats splitMs as mm:ss.cs, or as h:mm:ss.cs from one hour. */
export function formatSplit(splitMs) {
  return formatShortDuration(splitMs) + formatDuration(splitMs).slice(-3);
}
