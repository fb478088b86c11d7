import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { CodeScreen } from '../screens/auth/CodeScreen';
import { EmailScreen } from '../screens/auth/EmailScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { STACK_SCREEN_OPTIONS } from './screenOptions';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';

const Stack = createNativeStackNavigator();

export function AuthNavigator() {
  return (
    <ThemedNavigationContainer>
      <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="Email" component={EmailScreen} />
        <Stack.Screen name="Code" component={CodeScreen} />
      </Stack.Navigator>
    </ThemedNavigationContainer>
  );
}
