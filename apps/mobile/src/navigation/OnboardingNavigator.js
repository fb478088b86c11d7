import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { NotificationsScreen } from '../screens/onboarding/NotificationsScreen';
import { ProfileScreen } from '../screens/onboarding/ProfileScreen';
import { STACK_SCREEN_OPTIONS } from './screenOptions';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';

const Stack = createNativeStackNavigator();

export function OnboardingNavigator() {
  return (
    <ThemedNavigationContainer>
      <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
        <Stack.Screen name="Profile" component={ProfileScreen} />
        <Stack.Screen name="Notifications" component={NotificationsScreen} />
      </Stack.Navigator>
    </ThemedNavigationContainer>
  );
}
