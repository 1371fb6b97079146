import fc from 'fast-check';
import {formatDuration} from '../../src/utils/format';
import {buildLapRows, formatSplit} from '../../src/utils/laps';
import {assertProperty} from '../support/properties';

function getDisplayedCentiseconds(durationMs) {
  const [hours, minutes, seconds, centiseconds] = formatDuration(durationMs)
    .split(/[:.]/)
    .map(Number);
  return ((hours * 60 + minutes) * 60 + seconds) * 100 + centiseconds;
}

it('shows 00.87 as the split between totals of 04.19 and 05.06', () => {
  const [secondLap] = buildLapRows([4199, 5061]);

  expect(formatSplit(secondLap.splitMs)).toBe('00:00.87');
});

it('shows splits that add up to each shown total', () => {
  assertProperty(
    fc.property(fc.array(fc.nat(1e9)), totals => {
      const laps = totals.sort((first, second) => first - second);
      let sum = 0;
      for (const {splitMs, totalMs} of buildLapRows(laps).reverse()) {
        sum += getDisplayedCentiseconds(splitMs);
        expect(sum).toBe(getDisplayedCentiseconds(totalMs));
      }
    }),
  );
});

it('ranks neither of two laps whose shown splits are equal', () => {
  const rows = buildLapRows([1001, 2009]);

  expect(rows.map(row => row.rank)).toEqual([null, null]);
});

it.each([
  [0, '00:00.00'],
  [69_200, '01:09.20'],
  [3_600_010, '1:00:00.01'],
])('formats a split of %i ms as %s', (splitMs, expectedText) => {
  expect(formatSplit(splitMs)).toBe(expectedText);
});
