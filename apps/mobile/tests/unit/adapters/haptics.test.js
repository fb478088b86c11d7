import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

import { haptics } from '../../../src/services/adapters/haptics';

jest.mock('expo-haptics');

beforeEach(() => jest.clearAllMocks());

test("a tap plays the platform's lightest haptic", () => {
  haptics.playTap();
  const [play, expectedType] = Platform.select({
    ios: [Haptics.impactAsync, 'light'],
    android: [Haptics.performAndroidHapticsAsync, 'virtual-key'],
  });
  expect(play.mock.calls).toEqual([[expectedType]]);
});

test('the goal plays the success notification', () => {
  haptics.playGoal();
  expect(Haptics.notificationAsync.mock.calls).toEqual([['success']]);
});
