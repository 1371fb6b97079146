const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const RECENT_HOUR_COUNT = 6;

// Creating an Intl formatter takes milliseconds, so it is reused until the time
// zone, which it captures, changes.
function createDateFormatter(options) {
  let format;
  let formatOffset;
  return date => {
    const offset = new Date().getTimezoneOffset();
    if (offset !== formatOffset) {
      format = new Intl.DateTimeFormat(undefined, options);
      formatOffset = offset;
    }
    return format.format(date);
  };
}

const formatTime = createDateFormatter({hour: 'numeric', minute: '2-digit'});
export const formatDay = createDateFormatter({day: 'numeric', month: 'short'});
const formatDayWithYear = createDateFormatter({
  day: 'numeric',
  month: 'short',
  year: 'numeric',
});

const isSameDay = (first, second) =>
  first.toDateString() === second.toDateString();

const padNumber = value => String(Math.floor(value)).padStart(2, '0');

export function formatTimestamp(timestampMs, nowMs) {
  const ageMs = nowMs - timestampMs;
  if (Math.abs(ageMs) < MINUTE_MS) {
    return 'Just now';
  }
  if (ageMs > 0 && ageMs < HOUR_MS) {
    return `${Math.floor(ageMs / MINUTE_MS)} min ago`;
  }
  if (ageMs > 0 && ageMs < RECENT_HOUR_COUNT * HOUR_MS) {
    return `${Math.floor(ageMs / HOUR_MS)} h ago`;
  }
  const date = new Date(timestampMs);
  const today = new Date(nowMs);
  if (isSameDay(date, today)) {
    return `Today, ${formatTime(date)}`;
  }
  const yesterday = new Date(nowMs);
  yesterday.setDate(today.getDate() - 1);
  if (isSameDay(date, yesterday)) {
    return 'Yesterday';
  }
  return date.getFullYear() === today.getFullYear()
    ? formatDay(date)
    : formatDayWithYear(date);
}

/** Formats durationMs as hh:mm:ss.cs. The hours grow past two digits. */
export function formatDuration(durationMs) {
  const hours = padNumber(durationMs / HOUR_MS);
  const minutes = padNumber((durationMs / MINUTE_MS) % 60);
  const seconds = padNumber((durationMs / 1000) % 60);
  return `${hours}:${minutes}:${seconds}.${padNumber((durationMs % 1000) / 10)}`;
}

/** Formats durationMs as mm:ss, or as h:mm:ss from one hour. */
export function formatShortDuration(durationMs) {
  return formatDuration(durationMs)
    .slice(0, -3)
    .replace(/^(00:|0)/, '');
}

export function formatNumber(value) {
  return value.toLocaleString('en-US');
}

/** Formats count with a noun whose plural ends in s. */
export function formatCount(count, noun) {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** Returns "Note deleted" for a count of 1, and "2 notes deleted" for 2. */
export function describeCount(count, noun, participle) {
  const subject =
    count === 1
      ? noun[0].toUpperCase() + noun.slice(1)
      : formatCount(count, noun);
  return `${subject} ${participle}`;
}

/** Formats count against limit, or with noun when limit is Infinity. */
export function formatUsage(count, limit, noun) {
  return limit === Infinity
    ? formatCount(count, noun)
    : `${formatNumber(count)} of ${formatNumber(limit)}`;
}
