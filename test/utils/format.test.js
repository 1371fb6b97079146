import {
  formatCount,
  formatDuration,
  formatShortDuration,
  formatTimestamp,
  formatUsage,
} from '../../src/utils/format';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

it.each([
  [0, '00:00:00.00', '00:00'],
  [9, '00:00:00.00', '00:00'],
  [59_999, '00:00:59.99', '00:59'],
  [HOUR_MS - 1, '00:59:59.99', '59:59'],
  [HOUR_MS + 62_030, '01:01:02.03', '1:01:02'],
  [10 * HOUR_MS, '10:00:00.00', '10:00:00'],
  [100 * HOUR_MS + 10, '100:00:00.01', '100:00:00'],
])(
  'formats %i ms as %s, or as %s in short',
  (durationMs, expectedText, expectedShortText) => {
    expect(formatDuration(durationMs)).toBe(expectedText);
    expect(formatShortDuration(durationMs)).toBe(expectedShortText);
  },
);

describe('formatTimestamp', () => {
  const NOW_MS = new Date(2027, 2, 1, 18, 0).getTime();

  it.each([
    [MINUTE_MS - 1, 'Just now'],
    [-30_000, 'Just now'],
    [MINUTE_MS, '1 min ago'],
    [HOUR_MS - 1, '59 min ago'],
    [5 * HOUR_MS, '5 h ago'],
    [19 * HOUR_MS, 'Yesterday'],
  ])('formats an age of %i ms as %s', (ageMs, expectedText) => {
    expect(formatTimestamp(NOW_MS - ageMs, NOW_MS)).toBe(expectedText);
  });

  it.each([6 * HOUR_MS, -2 * HOUR_MS])(
    'gives the time of day for an age of %i ms',
    ageMs => {
      expect(formatTimestamp(NOW_MS - ageMs, NOW_MS)).toMatch(/^Today, \d/);
    },
  );

  it('omits the current year', () => {
    expect(formatTimestamp(new Date(2027, 0, 15).getTime(), NOW_MS)).toMatch(
      /^(?!.*2027).*15/,
    );
  });

  it('includes an earlier year', () => {
    expect(formatTimestamp(new Date(2026, 11, 15).getTime(), NOW_MS)).toContain(
      '2026',
    );
  });
});

it.each([
  [0, '0 notes'],
  [1, '1 note'],
  [10_000, '10,000 notes'],
])('formats the count %i as %s', (count, expectedText) => {
  expect(formatCount(count, 'note')).toBe(expectedText);
});

it.each([
  [20, '12 of 20'],
  [Infinity, '12 notes'],
])('formats usage against the limit %d as %s', (limit, expectedText) => {
  expect(formatUsage(12, limit, 'note')).toBe(expectedText);
});
