// ar-EG defaults to Arabic-Indic digits and the Gregorian calendar on every platform.
const INTL_LOCALES = { en: 'en-US', ar: 'ar-EG' };

const DATE_STYLES = {
  weekday: { weekday: 'narrow' },
  short: { day: 'numeric', month: 'short' },
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  long: { day: 'numeric', month: 'long', year: 'numeric' },
  full: { weekday: 'long', day: 'numeric', month: 'long' },
};

// Constructing an Intl formatter costs milliseconds, and the count is formatted on every tap.
const formatters = new Map();

function getFormatter(Formatter, language, options) {
  const key = `${language}:${JSON.stringify(options)}`;
  if (!formatters.has(key)) formatters.set(key, new Formatter(INTL_LOCALES[language], options));
  return formatters.get(key);
}

export function formatNumber(value, language) {
  return getFormatter(Intl.NumberFormat, language, {}).format(value);
}

/** Formats a `YYYY-MM-DD` date in one of `DATE_STYLES`. */
export function formatDate(date, language, style) {
  const options = { ...DATE_STYLES[style], timeZone: 'UTC' };
  return getFormatter(Intl.DateTimeFormat, language, options).format(new Date(date));
}

/** Formats an `HH:mm` time of day. */
export function formatTime(time, language, uses24HourClock) {
  const hourCycle = uses24HourClock ? 'h23' : 'h12';
  const options = { hour: 'numeric', minute: '2-digit', hourCycle, timeZone: 'UTC' };
  const instant = new Date(`2000-01-01T${time}:00Z`);
  return getFormatter(Intl.DateTimeFormat, language, options).format(instant);
}
