import moment from 'moment';
import 'moment/locale/ar';

import {
  addDays,
  getDaysBetween,
  getInstantAt,
  getToday,
  getUtcOffsetMinutes,
  isKnownTimeZone,
} from '../../../src/domain/calendar';
import { createCalendar, requestTimeZone } from '../../support/fakeJourney';

const NOON = Date.parse('2027-06-10T12:00:00Z');
const london = createCalendar('Europe/London');

afterEach(() => moment.locale('en'));

test('addDays crosses a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

test('getDaysBetween is negative for an earlier end date', () => {
  expect(getDaysBetween('2027-01-02', '2026-12-31')).toBe(-2);
});

test('dates keep ASCII digits under an Arabic locale', () => {
  moment.locale('ar');
  expect(getToday(london, NOON)).toBe('2027-06-10');
});

test.each([
  ['Asia/Kathmandu', 345],
  ['America/Los_Angeles', -420],
  ['UTC', 0],
])('the UTC offset of %s in June is %i minutes', (timeZone, expected) => {
  expect(getUtcOffsetMinutes(timeZone, NOON)).toBe(expected);
});

test.each([
  ['Asia/Calcutta', true],
  ['Mars/Olympus', false],
  ['', false],
  [null, false],
])('isKnownTimeZone(%p) is %p', (timeZone, expected) => {
  expect(isKnownTimeZone(timeZone)).toBe(expected);
});

test('a zone that the build does not know counts in UTC', () => {
  expect(getToday(createCalendar('Mars/Olympus'), NOON)).toBe('2027-06-10');
});

describe('getInstantAt', () => {
  const moving = requestTimeZone(london, 'America/Los_Angeles', NOON);

  test.each([
    ['uses the current zone before a pending change', moving, '2027-06-10', '2027-06-10T00:30Z'],
    ['uses the pending zone after the change', moving, '2027-06-11', '2027-06-11T08:30Z'],
    ['moves a skipped time forward', london, '2027-03-28', '2027-03-28T01:30Z'],
    ['takes the first of a repeated time', london, '2027-10-31', '2027-10-31T00:30Z'],
  ])('%s', (name, calendar, date, expected) => {
    expect(getInstantAt(calendar, date, '01:30')).toBe(Date.parse(expected));
  });
});
