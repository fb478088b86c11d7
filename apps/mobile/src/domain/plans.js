const MONTHS_BY_PLAN_ID = { monthly: 1, yearly: 12 };

const getMonthlyPrice = ({ id, price }) => price / MONTHS_BY_PLAN_ID[id];

/** Returns `plans` from the lowest price per month to the highest. */
export function sortPlans(plans) {
  return [...plans].sort((plan, otherPlan) => getMonthlyPrice(plan) - getMonthlyPrice(otherPlan));
}

/** Returns the saving against the highest price per month, rounded down so as not to overstate. */
export function getSavingPercent(plan, plans) {
  const highestPrice = Math.max(...plans.map(getMonthlyPrice));
  return Math.floor(100 * (1 - getMonthlyPrice(plan) / highestPrice));
}
