import { getCalendars, getLocales } from 'expo-localization';

export const device = {
  getTimeZone: () => getCalendars()[0].timeZone,
  /** The user's languages, most preferred first. */
  getLanguages: () => getLocales().map((locale) => locale.languageCode),
  uses24HourClock: () => getCalendars()[0].uses24hourClock === true,
};
