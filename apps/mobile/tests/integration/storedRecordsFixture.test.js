import { screen } from '@testing-library/react-native';

import entries from '../fixtures/storage-v1.json';
import { installFakeTimers } from '../support/fakeClock';
import { createFakeNativeLock } from '../support/fakeNativeLock';
import { createFakeStorage } from '../support/fakeStorage';
import { createFakeTransport, dropRequest, respondWith } from '../support/fakeTransport';
import { renderApp } from '../support/renderApp';

// journey/storageFixture.test.js covers the session and the journey in the same fixture.

installFakeTimers('2027-06-10T13:00:00Z');

/** Launches the app from format version 1, with a server that answers only the token refresh. */
async function launchFromFixture() {
  const transport = createFakeTransport(dropRequest);
  transport.inject('/auth/refresh', respondWith(200, { accessToken: 'a', refreshToken: 'r' }));
  const { services } = await renderApp({
    user: null,
    adapters: {
      appLock: createFakeNativeLock({ permissions: [{ name: 'screenTime', isGranted: true }] }),
      httpAdapter: transport.adapter,
      storage: createFakeStorage(entries.storage),
      secureStorage: createFakeStorage(entries.secureStorage),
    },
  });
  return { services, transport };
}

test('the preferences open', async () => {
  const { services } = await launchFromFixture();
  expect(services.preferences.getState()).toEqual({
    appearance: 'dark',
    language: 'en',
    phraseId: 'waAtubuIlayh',
    isHapticsEnabled: false,
    isClickEnabled: true,
    milestoneInterval: 100,
  });
});

test('the unsent reminder edit is uploaded', async () => {
  const { transport } = await launchFromFixture();
  expect(transport.getBodies('/reminders')[0]).toEqual({
    reminders: [{ time: '05:45', enabled: true }],
    skipIfDone: false,
  });
});

test('the unconfirmed receipt is submitted', async () => {
  const { transport } = await launchFromFixture();
  expect(transport.getBodies('/billing/receipts')[0]).toEqual({
    receipt: 'unconfirmed-receipt',
    keepHolder: false,
  });
});

test('the enabled lock is configured', async () => {
  const { services } = await launchFromFixture();
  expect(services.appLock.configure).toHaveBeenCalledWith(
    expect.objectContaining({ isEnabled: true }),
  );
});

test('the unanswered invite is offered', async () => {
  await launchFromFixture();
  expect(screen.getByText('Add this friend?')).toBeOnTheScreen();
});
