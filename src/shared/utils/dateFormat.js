/**
 * Returns a function that formats an ISO timestamp in the device's locale and time zone.
 * The Intl formatter is slow to create on Android and keeps the time zone that it was created in,
 * so it is cached until the device's UTC offset changes.
 */
function createDateFormatter(options) {
  let cache = null;
  return (timestamp) => {
    const utcOffsetMin = new Date().getTimezoneOffset();
    if (cache?.utcOffsetMin !== utcOffsetMin) {
      cache = { utcOffsetMin, formatter: new Intl.DateTimeFormat(undefined, options) };
    }
    return cache.formatter.format(new Date(timestamp));
  };
}

const formatTime = createDateFormatter({ hour: 'numeric', minute: '2-digit' });

/** Returns "Aug 16, 2026". */
export const formatDate = createDateFormatter({ year: 'numeric', month: 'short', day: 'numeric' });

/** Returns "Sun, Aug 16". */
export const formatWeekdayDate = createDateFormatter({
  weekday: 'short',
  month: 'short',
  day: 'numeric',
});

/** Returns "August 2026". The calendar is Gregorian in every locale, to match `Date.getMonth`. */
export const formatMonth = createDateFormatter({
  year: 'numeric',
  month: 'long',
  calendar: 'gregory',
});

/** Returns "Today, 7:30 AM", "Yesterday, 7:30 AM" or "Aug 16, 2026, 7:30 AM". */
export function formatDateTime(timestamp, today) {
  return `${formatRelativeDate(timestamp, today)}, ${formatTime(timestamp)}`;
}

function formatRelativeDate(timestamp, today) {
  const localDay = new Date(timestamp).toDateString();
  const yesterday = new Date(today.getFullYear(), today.getMonth(), today.getDate() - 1);
  if (localDay === today.toDateString()) return 'Today';
  if (localDay === yesterday.toDateString()) return 'Yesterday';
  return formatDate(timestamp);
}
