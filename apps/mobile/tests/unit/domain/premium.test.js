import { getPremiumExpiry } from '../../../src/domain/premium';

const periods = [
  { startsAt: 20, endsAt: 30 },
  { startsAt: 10, endsAt: 20 },
  { startsAt: 40, endsAt: 50 },
];

test.each([
  ['is null before the first period', 9, null],
  ['follows adjoining periods', 10, 30],
  ['is null at the end of a period', 30, null],
  ['restarts after a gap', 45, 50],
])('the Premium expiry %s', (name, instant, expected) => {
  expect(getPremiumExpiry(periods, instant)).toBe(expected);
});
