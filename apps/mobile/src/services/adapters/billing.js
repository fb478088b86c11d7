/**
 * @typedef {object} Plan
 * @property {'monthly' | 'yearly'} id
 * @property {number} price In the store's currency. Used only to compare the plans.
 * @property {string} priceLabel The price as the store formats it.
 * @property {number} trialDays 0 once the store account has used its trial.
 *
 * @typedef {object} Entitlement The latest period of the store account's subscription.
 * @property {Plan['id']} productId
 * @property {string} expiresAt RFC 3339 instant, in the past if the subscription has ended.
 * @property {boolean} inTrial
 * @property {string} receipt The store's opaque proof of the other fields, for the server.
 *
 * Every function rejects with a BillingError.
 * @typedef {object} Billing
 * @property {() => Promise<Plan[]>} getPlans
 * @property {(planId: Plan['id']) => Promise<Entitlement>} purchase
 * @property {() => Promise<Entitlement | null>} restore May ask for the store account's password.
 * @property {() => Promise<Entitlement | null>} getEntitlement Never shows a prompt.
 */

export class BillingError extends Error {
  name = 'BillingError';

  /**
   * @param {'cancelled' | 'pending' | 'alreadyOwned' | 'failed' | 'unavailable'} code `pending`
   *   awaits a parent's approval or a slow payment, and `getEntitlement` reports the result.
   */
  constructor(code) {
    super(`store operation ended with code ${code}`);
    this.code = code;
  }
}

const rejectAsUnavailable = () => Promise.reject(new BillingError('unavailable'));

/**
 * The adapter of a release that has no store connected. See docs/premium.md.
 * @type {Billing}
 */
export const unavailableBilling = {
  getPlans: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  getEntitlement: rejectAsUnavailable,
};
