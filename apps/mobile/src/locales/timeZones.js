import { isKnownTimeZone } from '../domain/calendar';
import ZONES from './timeZones.json';

/** Removes case, accents, Arabic vowel marks and the letter variants that people type freely. */
function normalizeForSearch(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036F\u064B-\u0655]/g, '')
    .replace(/ة/g, 'ه')
    .replace(/ى/g, 'ي')
    .replace(/[_/,]/g, ' ')
    .toLowerCase();
}

/** Returns the picker's entry for an IANA name, which may be one of the entry's aliases. */
export function findTimeZone(name) {
  return (
    ZONES.find((zone) => zone.name === name) ?? ZONES.find((zone) => zone.aliases.includes(name))
  );
}

/** Returns the zone's city and country in `language`. */
export function getTimeZoneLabel(name, language) {
  return findTimeZone(name)?.[language] ?? name;
}

/** Returns the zones that match every word of `query`, in any language, sorted by label. */
export function searchTimeZones(query, language) {
  const words = normalizeForSearch(query).split(/\s+/);
  const isMatch = (zone) => {
    const text = normalizeForSearch([zone.name, zone.en, zone.ar, zone.keywords].join(' '));
    return words.every((word) => text.includes(word));
  };
  const { compare } = new Intl.Collator(language);
  return ZONES.filter((zone) => isKnownTimeZone(zone.name) && isMatch(zone)).sort((a, b) =>
    compare(a[language], b[language]),
  );
}
