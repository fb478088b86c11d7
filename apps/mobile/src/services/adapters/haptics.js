import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

export const haptics = {
  playTap: () =>
    Platform.OS === 'android'
      ? Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Virtual_Key)
      : Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  playMilestone: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
  playGoal: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};
