import { getSavingPercent, sortPlans } from '../../../src/domain/plans';

const monthly = { id: 'monthly', price: 2.99 };
const yearly = { id: 'yearly', price: 19.99 };

test('plans sort by their price per month', () => {
  expect(sortPlans([monthly, yearly])).toEqual([yearly, monthly]);
});

test('the saving is rounded down', () => {
  const plan = { id: 'yearly', price: 19.8 };
  expect(getSavingPercent(plan, [monthly, plan])).toBe(44);
});

test.each([2.99, 0.99, 4.35, 10.29])('a monthly price of %d saves nothing', (price) => {
  const plan = { id: 'monthly', price };
  expect(getSavingPercent(plan, [plan, { id: 'yearly', price: price * 6 }])).toBe(0);
});
