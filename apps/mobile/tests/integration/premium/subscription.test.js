import { BillingError, unavailableBilling } from '../../../src/services/adapters/billing';
import { createSubscription } from '../../../src/services/createSubscription';
import { createUserStorage } from '../../../src/services/createUserStorage';
import { advanceTime, installFakeTimers } from '../../support/fakeClock';
import { createEntitlement, createFakeStore, RECEIPTS_URL, WEEK_MS } from '../../support/fakeStore';
import { dropRequest, respondWithApiError, settleResponse } from '../../support/fakeTransport';
import { MINUTE_MS, setUpDevice, UPLOAD_URL } from '../../support/setUpDevice';

installFakeTimers('2027-03-05T09:00:00Z');

async function setUpSubscription(userOptions) {
  const store = createFakeStore(userOptions);
  const { server, user, device } = await setUpDevice(store.user);
  const acceptReceipt = store.responses[`post ${RECEIPTS_URL}`];

  function acceptReceipts() {
    device.transport.clearFaults();
    device.transport.inject(RECEIPTS_URL, (config) =>
      settleResponse(config, 200, acceptReceipt(JSON.parse(config.data))),
    );
  }

  async function startSubscription(billing = store.billing) {
    const services = { ...device.getServices(), auth: device.auth, billing };
    const subscription = createSubscription({
      services,
      client: device.auth.client,
      storage: createUserStorage(services, user.id),
      journey: device.journey,
      userId: user.id,
    });
    await subscription.start();
    return subscription;
  }

  async function returnToForeground() {
    device.setActive(false);
    device.setActive(true);
    await advanceTime();
  }

  acceptReceipts();
  return {
    server,
    device,
    billing: store.billing,
    subscription: await startSubscription(),
    acceptReceipts,
    startSubscription,
    returnToForeground,
    getSubmissions: () => device.transport.getBodies(RECEIPTS_URL),
  };
}

test('a purchase resolves with Premium active', async () => {
  const { subscription, device } = await setUpSubscription();
  await subscription.purchase('yearly');
  expect(device.getState().isPremium).toBe(true);
});

test('a receipt that the server has not confirmed grants nothing', async () => {
  const { subscription, device } = await setUpSubscription();
  device.transport.inject(RECEIPTS_URL, dropRequest);
  await subscription.purchase('yearly');
  expect(device.getState().isPremium).toBe(false);
});

test.each([
  ['a timeout', dropRequest],
  ['an unavailable verifier', respondWithApiError(503, 'store_unavailable')],
  ['a rate limit', respondWithApiError(429, 'rate_limited')],
])('a receipt is resubmitted after %s', async (name, fault) => {
  const { subscription, device, acceptReceipts } = await setUpSubscription();
  device.transport.inject(RECEIPTS_URL, fault);
  await subscription.purchase('yearly');
  acceptReceipts();
  await advanceTime(MINUTE_MS);
  expect(device.getState().isPremium).toBe(true);
});

test('resubmissions back off', async () => {
  const { subscription, device, getSubmissions } = await setUpSubscription();
  device.transport.inject(RECEIPTS_URL, dropRequest);
  await subscription.purchase('yearly');
  await advanceTime(MINUTE_MS);
  expect(getSubmissions().length).toBeGreaterThanOrEqual(5);
  expect(getSubmissions().length).toBeLessThanOrEqual(6);
});

test('an unconfirmed receipt survives a restart', async () => {
  const { subscription, device, acceptReceipts, startSubscription } = await setUpSubscription();
  device.transport.inject(RECEIPTS_URL, dropRequest);
  await subscription.purchase('yearly');
  subscription.stop();
  await device.launch();
  acceptReceipts();
  await startSubscription();
  expect(device.getState().isPremium).toBe(true);
});

test('a receipt stays unconfirmed until the journey has synced', async () => {
  const { subscription, device } = await setUpSubscription();
  device.transport.inject(UPLOAD_URL, dropRequest);
  await subscription.purchase('yearly');
  expect(subscription.getState().queue).toHaveLength(1);
});

test('a refused receipt rejects the purchase', async () => {
  const { subscription, device } = await setUpSubscription();
  device.transport.inject(RECEIPTS_URL, respondWithApiError(400, 'invalid_receipt'));
  await expect(subscription.purchase('yearly')).rejects.toMatchObject({ code: 'invalid_receipt' });
});

test('a refused receipt is not submitted again', async () => {
  const { billing, device, returnToForeground, getSubmissions } = await setUpSubscription();
  device.transport.inject(RECEIPTS_URL, respondWithApiError(400, 'invalid_receipt'));
  billing.getEntitlement.mockResolvedValue(createEntitlement());
  await returnToForeground();
  await advanceTime(MINUTE_MS);
  await returnToForeground();
  expect(getSubmissions()).toHaveLength(1);
});

test('a receipt found on foreground cannot move the subscription', async () => {
  const { billing, returnToForeground, getSubmissions } = await setUpSubscription();
  const entitlement = createEntitlement();
  billing.getEntitlement.mockResolvedValue(entitlement);
  await returnToForeground();
  expect(getSubmissions()).toEqual([{ receipt: entitlement.receipt, keepHolder: true }]);
});

test('Restore may move the subscription, even with a receipt that was answered before', async () => {
  const { subscription, billing, returnToForeground, getSubmissions } = await setUpSubscription();
  const entitlement = createEntitlement();
  billing.getEntitlement.mockResolvedValue(entitlement);
  billing.restore.mockResolvedValue(entitlement);
  await returnToForeground();
  await subscription.restore();
  expect(getSubmissions().at(-1)).toEqual({ receipt: entitlement.receipt, keepHolder: false });
});

test('an expired subscription is nothing to restore', async () => {
  const { subscription, billing } = await setUpSubscription();
  billing.restore.mockResolvedValue(createEntitlement(Date.now() - WEEK_MS));
  await expect(subscription.restore()).resolves.toBe(false);
});

test('a period that ends while the app is open continues with its renewal', async () => {
  const endsAt = Date.now() + MINUTE_MS;
  const { billing, device } = await setUpSubscription({
    premiumPeriods: [{ startsAt: 0, endsAt }],
  });
  billing.getEntitlement.mockResolvedValue(createEntitlement(endsAt));
  await advanceTime(2 * MINUTE_MS);
  expect(device.getState().premiumExpiresAt).toBe(endsAt + WEEK_MS);
});

test('a purchase that completes after a sign-out is not sent for the next user', async () => {
  const { subscription, billing, device, server, getSubmissions } = await setUpSubscription();
  billing.purchase.mockImplementation(async () => {
    subscription.stop();
    await device.signOut();
    await device.signIn(server.createSession(server.addUser()));
    return createEntitlement();
  });
  await subscription.purchase('yearly');
  expect(getSubmissions()).toEqual([]);
});

test('an unavailable store causes no crash report', async () => {
  const { device, startSubscription } = await setUpSubscription();
  await startSubscription(unavailableBilling);
  expect(device.crashReports).toEqual([]);
});

test.each(['getPlans', 'purchase', 'restore', 'getEntitlement'])(
  'the release adapter rejects %s as unavailable',
  async (name) => {
    await expect(unavailableBilling[name]()).rejects.toEqual(new BillingError('unavailable'));
  },
);
