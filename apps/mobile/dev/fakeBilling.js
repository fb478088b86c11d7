import { BillingError } from '../src/services/adapters/billing';
import { createStoredRecord } from '../src/services/createStoredRecord';
import { devApi } from './devApi';

const TRIAL_DAYS = 7;
const PLANS = [
  { id: 'monthly', price: 2.99, priceLabel: '$2.99' },
  { id: 'yearly', price: 19.99, priceLabel: '$19.99' },
];

/** How the store answers. 'unavailable' affects every call; the others affect only purchases. */
export const STORE_BEHAVIORS = ['success', 'cancelled', 'pending', 'failed', 'unavailable'];

const NEW_ACCOUNT = {
  storeAccount: null,
  /** The latest period: `{purchasedAt, entitlement}`. An account without one gets the trial. */
  period: null,
  willRenew: false,
  pendingPlanId: null,
};

/** The store keeps the dev server's time, as a real store ignores the phone's clock. */
async function fetchStoreTime() {
  return (await devApi.get('/dev/clock')).data.now;
}

/**
 * A stand-in for the phone's store account. It gets its receipts from the dev server.
 * @param {() => void} returnToForeground Called after a change that is made outside the app.
 */
export function createFakeBilling(adapters, returnToForeground) {
  const state = createStoredRecord(adapters, 'saharDev:store', {
    ...NEW_ACCOUNT,
    behavior: 'success',
    delayMs: 0,
  });

  const getPeriod = () => state.getState().period;
  const isActiveAt = (now) => Date.parse(getPeriod()?.entitlement.expiresAt) > Date.parse(now);

  async function issuePeriod(order, willRenew = true) {
    const storeAccount = state.getState().storeAccount ?? adapters.createUuid();
    const { data } = await devApi.post('/dev/receipts', { storeAccount, ...order });
    const entitlement = { ...data.entitlement, receipt: data.receipt };
    const period = { purchasedAt: order.purchasedAt, entitlement };
    await state.update({ storeAccount, period, willRenew, pendingPlanId: null });
    return entitlement;
  }

  async function startSubscription(planId) {
    return issuePeriod({ planId, purchasedAt: await fetchStoreTime(), inTrial: !getPeriod() });
  }

  /** Issues each renewal that is due, and returns whether the subscription is then active. */
  async function applyDueRenewals() {
    if (!getPeriod()) return false;
    const now = await fetchStoreTime();
    while (state.getState().willRenew && !isActiveAt(now)) {
      const { productId, expiresAt } = getPeriod().entitlement;
      await issuePeriod({ planId: productId, purchasedAt: expiresAt, inTrial: false });
    }
    return isActiveAt(now);
  }

  async function getEntitlement() {
    await applyDueRenewals();
    return getPeriod()?.entitlement ?? null;
  }

  async function purchasePlan(planId) {
    const { behavior } = state.getState();
    if (await applyDueRenewals()) throw new BillingError('alreadyOwned');
    if (behavior === 'pending') await state.update({ pendingPlanId: planId });
    if (behavior !== 'success') throw new BillingError(behavior);
    return startSubscription(planId);
  }

  function getPlans() {
    return PLANS.map((plan) => ({ ...plan, trialDays: getPeriod() ? 0 : TRIAL_DAYS }));
  }

  /** Applies the simulated delay and outage to one function of `Billing`. */
  function wrapStoreCall(call) {
    return async (...callArguments) => {
      const { behavior, delayMs } = state.getState();
      if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
      if (behavior === 'unavailable' || !adapters.network.isOnline()) {
        throw new BillingError('unavailable');
      }
      try {
        return await call(...callArguments);
      } catch (error) {
        throw error.isAxiosError ? new BillingError('unavailable') : error;
      }
    };
  }

  function wrapExternalChange(change) {
    return async () => {
      await change();
      returnToForeground();
    };
  }

  async function expireNow() {
    const { purchasedAt, entitlement } = getPeriod();
    const { productId: planId, inTrial } = entitlement;
    await issuePeriod({ planId, purchasedAt, inTrial, expiresAt: await fetchStoreTime() }, false);
  }

  async function renewSubscription() {
    if (await applyDueRenewals()) await state.update({ willRenew: true });
    else await startSubscription(getPeriod().entitlement.productId);
  }

  return {
    /** @type {import('../src/services/adapters/billing').Billing} */
    billing: {
      getPlans: wrapStoreCall(getPlans),
      purchase: wrapStoreCall(purchasePlan),
      restore: wrapStoreCall(getEntitlement),
      getEntitlement: wrapStoreCall(getEntitlement),
    },
    state,
    approvePending: wrapExternalChange(() => startSubscription(state.getState().pendingPlanId)),
    cancelRenewal: wrapExternalChange(() => state.update({ willRenew: false })),
    expireNow: wrapExternalChange(expireNow),
    renew: wrapExternalChange(renewSubscription),
    switchAccount: wrapExternalChange(() => state.update(NEW_ACCOUNT)),
  };
}
