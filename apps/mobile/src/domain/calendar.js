import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';

/**
 * Dates are `YYYY-MM-DD` strings, which sort chronologically, and instants are epoch milliseconds.
 * moment supplies UTC offsets only: its formatter and parser follow the locale's digits.
 *
 * @typedef {object} Calendar
 * @property {string} timeZone
 * @property {string | null} minimumDate Lower bound of today after a zone change.
 * @property {string | null} pendingTimeZone
 * @property {string | null} effectiveAt RFC 3339 instant from which `pendingTimeZone` applies.
 * @property {string[]} exemptDates
 */

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const MAX_EXEMPT_DAY_MS = DAY_MS / 2;

const formatDate = (utcMs) => new Date(utcMs).toISOString().slice(0, 10);

// Another device can select a zone that is newer than this build's data. Counting continues in UTC.
const getZone = (timeZone) => moment.tz.zone(timeZone) ?? moment.tz.zone('UTC');

export function addDays(date, dayCount) {
  return formatDate(Date.parse(date) + dayCount * DAY_MS);
}

/** Returns the number of days from `startDate` to `endDate`, negative if `endDate` is earlier. */
export function getDaysBetween(startDate, endDate) {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

export function getLaterDate(date, otherDate) {
  return otherDate > date ? otherDate : date;
}

export function isKnownTimeZone(timeZone) {
  return Boolean(timeZone && moment.tz.zone(timeZone));
}

/** Returns the offset of `timeZone` at `instant`, positive east of UTC. */
export function getUtcOffsetMinutes(timeZone, instant) {
  // Subtracting from 0 keeps UTC at +0, where negation would give -0.
  return 0 - getZone(timeZone).utcOffset(instant);
}

function getZonedInstant(timeZone, date, time) {
  const wallClock = Date.parse(`${date}T${time}:00Z`);
  return wallClock + getZone(timeZone).parse(wallClock) * MINUTE_MS;
}

function getDateInCurrentZone({ timeZone, minimumDate }, instant) {
  const date = formatDate(instant + getUtcOffsetMinutes(timeZone, instant) * MINUTE_MS);
  return getLaterDate(date, minimumDate ?? date);
}

function getFirstDateOfPendingZone(calendar) {
  return addDays(getDateInCurrentZone(calendar, Date.parse(calendar.effectiveAt) - 1), 1);
}

function isInPendingZone(calendar, date) {
  return Boolean(calendar.pendingTimeZone) && date >= getFirstDateOfPendingZone(calendar);
}

/**
 * Returns the instant of the wall-clock `time` (`HH:mm`) on `date`, in the zone that governs that
 * date. A time that daylight saving skips moves forward; a repeated one is its first occurrence.
 * @param {Calendar} calendar
 */
export function getInstantAt(calendar, date, time) {
  const timeZone = isInPendingZone(calendar, date) ? calendar.pendingTimeZone : calendar.timeZone;
  return getZonedInstant(timeZone, date, time);
}

/**
 * Returns the first instant after `date`. A skipped date ends when the zone change takes effect.
 * @param {Calendar} calendar
 */
export function getDayEnd(calendar, date) {
  const getMidnight = (timeZone) => getZonedInstant(timeZone, addDays(date, 1), '00:00');
  return isInPendingZone(calendar, date)
    ? Math.max(getMidnight(calendar.pendingTimeZone), Date.parse(calendar.effectiveAt))
    : getMidnight(calendar.timeZone);
}

/**
 * Returns the calendar in force at `now`: a pending zone change that is due has been applied.
 * @param {Calendar} calendar
 * @returns {Calendar}
 */
export function resolveCalendar(calendar, now) {
  const effectiveAt = Date.parse(calendar.effectiveAt);
  if (!calendar.pendingTimeZone || now < effectiveAt) return calendar;

  const minimumDate = getFirstDateOfPendingZone(calendar);
  const exemptDates = new Set(calendar.exemptDates);
  let date = minimumDate;
  while (getDayEnd(calendar, date) - effectiveAt <= MAX_EXEMPT_DAY_MS) {
    exemptDates.add(date);
    date = addDays(date, 1);
  }
  return {
    timeZone: calendar.pendingTimeZone,
    minimumDate,
    pendingTimeZone: null,
    effectiveAt: null,
    exemptDates: [...exemptDates],
  };
}

/** @param {Calendar} calendar */
export function getToday(calendar, now) {
  return getDateInCurrentZone(resolveCalendar(calendar, now), now);
}
