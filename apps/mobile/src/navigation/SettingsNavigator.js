import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { BlockedUsersScreen } from '../screens/privacy/BlockedUsersScreen';
import { PrivacyScreen } from '../screens/privacy/PrivacyScreen';
import { RemindersScreen } from '../screens/settings/RemindersScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { STACK_SCREEN_OPTIONS } from './screenOptions';

const Stack = createNativeStackNavigator();

export function SettingsNavigator() {
  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen name="SettingsList" component={SettingsScreen} />
      <Stack.Screen name="Reminders" component={RemindersScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
    </Stack.Navigator>
  );
}
