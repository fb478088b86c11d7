export const RECEIPTS_URL = '/billing/receipts';
export const WEEK_MS = 7 * 24 * 3_600_000;

const PLANS = [
  { id: 'monthly', price: 2.99, priceLabel: '$2.99', trialDays: 7 },
  { id: 'yearly', price: 19.99, priceLabel: '$19.99', trialDays: 7 },
];

/** Returns an entitlement for one week from `startsAt`, whose receipt encodes that period. */
export function createEntitlement(startsAt = Date.now()) {
  const endsAt = startsAt + WEEK_MS;
  const expiresAt = new Date(endsAt).toISOString();
  const receipt = JSON.stringify({ startsAt, endsAt });
  return { productId: 'yearly', expiresAt, inTrial: true, receipt };
}

/** Returns a mock of `Billing`, and the `renderApp` options for a server that accepts its receipts. */
export function createFakeStore(userOptions) {
  const premiumPeriods = [...(userOptions?.premiumPeriods ?? [])];
  const billing = {
    getPlans: jest.fn(async () => PLANS),
    purchase: jest.fn(async () => createEntitlement()),
    restore: jest.fn(async () => null),
    getEntitlement: jest.fn(async () => null),
  };
  function acceptReceipt({ receipt }) {
    const period = JSON.parse(receipt);
    premiumPeriods.push(period);
    return createEntitlement(period.startsAt);
  }
  return {
    billing,
    user: { ...userOptions, premiumPeriods },
    responses: { [`post ${RECEIPTS_URL}`]: acceptReceipt },
  };
}
