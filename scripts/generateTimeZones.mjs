// Writes the time zone picker's entries, from GeoNames (through @vvo/tzdb) and Unicode CLDR.
// The sources are large and rarely change, so they are not dependencies. Run:
//   npm install --no-save @vvo/tzdb cldr-dates-full && node scripts/generateTimeZones.mjs
import { writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);
const { rawTimeZones } = require('@vvo/tzdb');

const OUTPUT_URL = new URL('../apps/mobile/src/locales/timeZones.json', import.meta.url);
const SEPARATORS = { en: ', ', ar: '، ' };

function getCity(zone, language) {
  const { main } = require(`cldr-dates-full/main/${language}/timeZoneNames.json`);
  const cldrZones = main[language].dates.timeZoneNames.zone;
  // CLDR keeps the first name that a zone had, such as Asia/Calcutta.
  const cldrName = new Intl.DateTimeFormat('en', { timeZone: zone.name }).resolvedOptions()
    .timeZone;
  const entry = cldrName.split('/').reduce((node, key) => node?.[key], cldrZones);
  return entry?.exemplarCity ?? zone.name.split('/').at(-1).replaceAll('_', ' ');
}

function getLabel(zone, language) {
  const country = new Intl.DisplayNames(language, { type: 'region' }).of(zone.countryCode);
  return [...new Set([getCity(zone, language), country])].join(SEPARATORS[language]);
}

const entries = rawTimeZones.map((zone) => ({
  name: zone.name,
  aliases: zone.group.filter((name) => name !== zone.name),
  en: getLabel(zone, 'en'),
  ar: getLabel(zone, 'ar'),
  keywords: [
    ...zone.mainCities,
    zone.countryName,
    zone.abbreviation,
    new Intl.DisplayNames('en', { type: 'region', style: 'short' }).of(zone.countryCode),
  ].join(' '),
}));

writeFileSync(OUTPUT_URL, `[\n${entries.map((entry) => JSON.stringify(entry)).join(',\n')}\n]\n`);
