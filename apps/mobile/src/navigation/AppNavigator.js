import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useJourney } from '../hooks/useJourney';
import { JourneyPendingScreen } from '../screens/home/JourneyPendingScreen';
import { STACK_SCREEN_OPTIONS } from './screenOptions';
import { TabNavigator } from './TabNavigator';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';

const Stack = createNativeStackNavigator();

/** The signed-in app. Every screen in it can rely on a loaded journey. */
export function AppNavigator() {
  const isJourneyReady = useJourney((journey) => journey.status === 'ready');
  if (!isJourneyReady) return <JourneyPendingScreen />;

  return (
    <ThemedNavigationContainer>
      <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
      </Stack.Navigator>
    </ThemedNavigationContainer>
  );
}
