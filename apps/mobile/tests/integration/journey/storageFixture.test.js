import entries from '../../fixtures/storage-v1.json';
import { installFakeTimers } from '../../support/fakeClock';
import { createFakeDevice } from '../../support/fakeDevice';
import { dropRequest, respondWith } from '../../support/fakeTransport';
import { REFRESH_URL, UPLOAD_URL } from '../../support/setUpDevice';

// The fixture is what format version 1 wrote. Never regenerate it: a later format must migrate it.

installFakeTimers('2027-06-10T13:00:00Z');

async function launchFromFixture() {
  const device = createFakeDevice({ adapter: dropRequest, entries });
  device.transport.inject(REFRESH_URL, respondWith(200, { accessToken: 'a', refreshToken: 'r' }));
  await device.launch();
  await device.journey.sync();
  return device;
}

test('the session refreshes with its stored token', async () => {
  const device = await launchFromFixture();

  expect(device.transport.getBodies(REFRESH_URL)).toEqual([
    { refreshToken: 'refresh-f5d19948-b767-43a5-ad42-8bd8a9abd489' },
  ]);
});

test('the journey opens without the server', async () => {
  const device = await launchFromFixture();

  expect(device.getState()).toMatchObject({
    journeyDay: 150,
    count: 150,
    undoAmount: 33,
    currentStreak: 148,
    freezesHeld: 2,
    totalCount: 29_735,
    isPremium: true,
    calendar: { timeZone: 'Europe/London', pendingTimeZone: 'Asia/Riyadh' },
  });
});

test('the archived history opens', async () => {
  const device = await launchFromFixture();

  const history = await device.journey.loadHistory();

  expect(history[99]).toMatchObject({ date: '2027-04-21', count: 10, status: 'frozen' });
});

test('the unsent batches are uploaded with their stored ids', async () => {
  const device = await launchFromFixture();

  expect(device.transport.getBodies(UPLOAD_URL)[0].batches).toEqual([
    { id: '87723ba9-7f78-4f25-8f98-572508f263d4', date: '2027-06-10', delta: 12 },
    { id: 'a0f6f566-4969-49a3-8ab9-1c336c21400c', date: '2027-06-10', delta: 33 },
  ]);
});
