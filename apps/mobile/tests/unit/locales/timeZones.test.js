import { getTimeZoneLabel, searchTimeZones } from '../../../src/locales/timeZones';

test.each([
  ['new york', 'America/New_York'],
  ['Pakistan', 'Asia/Karachi'],
  [' makkah ', 'Asia/Riyadh'],
  ['sao paulo', 'America/Sao_Paulo'],
  ['Europe/London', 'Europe/London'],
  ['القاهره', 'Africa/Cairo'],
  ['الامارات', 'Asia/Dubai'],
])('searchTimeZones finds "%s"', (query, expectedName) => {
  expect(searchTimeZones(query, 'en').map((zone) => zone.name)).toContain(expectedName);
});

test('getTimeZoneLabel names the current zone for a legacy alias', () => {
  expect(getTimeZoneLabel('Asia/Calcutta', 'en')).toBe('Kolkata, India');
});

test('getTimeZoneLabel returns the name of a zone that has no city', () => {
  expect(getTimeZoneLabel('UTC', 'en')).toBe('UTC');
});
