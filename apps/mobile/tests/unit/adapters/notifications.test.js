import * as Notifications from 'expo-notifications';

import { notifications } from '../../../src/services/adapters/notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const [[{ handleNotification }]] = Notifications.setNotificationHandler.mock.calls;
const getBehavior = (data) => handleNotification({ request: { content: { data } } });

beforeEach(() => jest.clearAllMocks());

test.each([
  ['a grant', 'granted', { status: 'granted', granted: true, canAskAgain: true }],
  ['iOS before its prompt', 'undetermined', { status: 'undetermined', canAskAgain: true }],
  ['Android 13 before its prompt', 'undetermined', { status: 'denied', canAskAgain: true }],
  ['a final refusal', 'denied', { status: 'denied', granted: false, canAskAgain: false }],
  ['disabled notifications', 'denied', { status: 'denied', granted: true, canAskAgain: true }],
])('getPermission maps %s to %s', async (description, expected, response) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);
  expect(await notifications.getPermission()).toBe(expected);
});

test('requestPermission creates the channel before the prompt', async () => {
  Notifications.requestPermissionsAsync.mockImplementation(async () => ({
    status: Notifications.setNotificationChannelAsync.mock.calls.length > 0 ? 'granted' : 'denied',
  }));
  expect(await notifications.requestPermission()).toBe('granted');
});

test('schedule uses a one-shot date trigger on the reminders channel', async () => {
  await notifications.schedule([{ id: 'first', firesAt: 1000, title: 'Title', body: 'Body' }]);
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'first',
    content: { title: 'Title', body: 'Body', sound: true },
    trigger: { type: 'date', date: 1000, channelId: 'reminders' },
  });
});

test('getScheduledIds returns the identifiers of the pending requests', async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier: 'first' }]);
  expect(await notifications.getScheduledIds()).toEqual(['first']);
});

test('cancel removes one request', async () => {
  await notifications.cancel('first');
  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('first');
});

test('the system shows a reminder in the foreground', async () => {
  expect(await getBehavior(null)).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
});

test('the system does not show a nudge in the foreground', async () => {
  expect(Object.values(await getBehavior({ type: 'nudge' }))).toEqual([false, false, false, false]);
});

describe('subscribeToTaps', () => {
  const emitTap = () => Notifications.addNotificationResponseReceivedListener.mock.calls[0][0]({});

  test('reports the tap that launched the app', () => {
    Notifications.getLastNotificationResponse.mockReturnValueOnce({ actionIdentifier: 'default' });
    const listener = jest.fn();
    notifications.subscribeToTaps(listener);
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('reports a later tap', () => {
    const listener = jest.fn();
    notifications.subscribeToTaps(listener);
    emitTap();
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('clears a reported tap, so that the next subscriber does not get it', () => {
    notifications.subscribeToTaps(jest.fn());
    emitTap();
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  });

  test('returns a function that removes the subscription', () => {
    notifications.subscribeToTaps(jest.fn())();
    const [{ value }] = Notifications.addNotificationResponseReceivedListener.mock.results;
    expect(value.remove).toHaveBeenCalledTimes(1);
  });
});

test('dismissAll removes the delivered notifications', async () => {
  await notifications.dismissAll();
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});
