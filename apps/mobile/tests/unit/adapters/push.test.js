import * as Notifications from 'expo-notifications';

import { push } from '../../../src/services/adapters/push';

// It has no permission functions, so a prompt would fail these tests.
jest.mock('expo-notifications', () => ({
  AndroidImportance: { LOW: 4, DEFAULT: 5 },
  setNotificationChannelAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(async () => ({ type: 'ios', data: 'device-token' })),
  addNotificationReceivedListener: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

function receiveNotification(trigger) {
  const listener = jest.fn();
  push.onReceive(listener);
  const [notify] = Notifications.addNotificationReceivedListener.mock.calls[0];
  notify({ request: { trigger, content: { data: { type: 'nudge' } } } });
  return listener;
}

test('register resolves with the device token', async () => {
  expect(await push.register()).toBe('device-token');
});

test('both channels exist even if the token request fails, and only one is silent', async () => {
  Notifications.getDevicePushTokenAsync.mockRejectedValueOnce(new Error('no Firebase'));
  await expect(push.register()).rejects.toThrow('no Firebase');
  expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual([
    ['nudges', { name: 'Nudges', importance: 5 }],
    ['nudges-silent', { name: 'Nudges at night', importance: 4, sound: null }],
  ]);
});

test('onReceive passes on the data of a push', () => {
  expect(receiveNotification({ type: 'push' })).toHaveBeenCalledWith({ type: 'nudge' });
});

test('onReceive ignores a local reminder', () => {
  expect(receiveNotification({ type: 'date' })).not.toHaveBeenCalled();
});

test('the function that onReceive returns removes the subscription', () => {
  const remove = jest.fn();
  Notifications.addNotificationReceivedListener.mockReturnValueOnce({ remove });
  push.onReceive(jest.fn())();
  expect(remove).toHaveBeenCalledTimes(1);
});
