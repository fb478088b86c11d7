/** @typedef {{startsAt: number, endsAt: number}} PremiumPeriod Epoch ms; `endsAt` is exclusive. */

const FREE_FREEZE_LIMIT = 1;
const PREMIUM_FREEZE_LIMIT = 2;

/**
 * Returns the end of the uninterrupted Premium coverage around `instant`, or null without any.
 * @param {PremiumPeriod[]} periods
 */
export function getPremiumExpiry(periods, instant) {
  const period = periods.find(({ startsAt, endsAt }) => startsAt <= instant && instant < endsAt);
  return period ? (getPremiumExpiry(periods, period.endsAt) ?? period.endsAt) : null;
}

/** @param {PremiumPeriod[]} periods */
export function getFreezeLimit(periods, instant) {
  return getPremiumExpiry(periods, instant) === null ? FREE_FREEZE_LIMIT : PREMIUM_FREEZE_LIMIT;
}
