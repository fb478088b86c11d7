import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useJourney } from '../hooks/useJourney';
import { AppLockScreen } from '../screens/appLock/AppLockScreen';
import { FocusScreen } from '../screens/focus/FocusScreen';
import { GroupNameScreen } from '../screens/groups/GroupNameScreen';
import { JourneyPendingScreen } from '../screens/home/JourneyPendingScreen';
import { InviteScreen } from '../screens/invite/InviteScreen';
import { PaywallScreen } from '../screens/premium/PaywallScreen';
import { ReportScreen } from '../screens/privacy/ReportScreen';
import { STACK_SCREEN_OPTIONS } from './screenOptions';
import { TabNavigator } from './TabNavigator';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';

const Stack = createNativeStackNavigator();
// Not a native modal: the action that follows a purchase may open a Sheet while the Paywall closes.
const PAYWALL_OPTIONS = { animation: 'slide_from_bottom' };
const INVITE_OPTIONS = { animation: 'slide_from_bottom' };
const FOCUS_OPTIONS = { animation: 'fade', gestureEnabled: false, autoHideHomeIndicator: true };

/** The signed-in app. Every screen in it can rely on a loaded journey. */
export function AppNavigator() {
  const isJourneyReady = useJourney((journey) => journey.status === 'ready');
  if (!isJourneyReady) return <JourneyPendingScreen />;

  return (
    <ThemedNavigationContainer>
      <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="AppLock" component={AppLockScreen} />
        <Stack.Screen name="Paywall" component={PaywallScreen} options={PAYWALL_OPTIONS} />
        <Stack.Screen name="Focus" component={FocusScreen} options={FOCUS_OPTIONS} />
        <Stack.Screen name="Invite" component={InviteScreen} options={INVITE_OPTIONS} />
        <Stack.Screen name="GroupName" component={GroupNameScreen} />
        <Stack.Screen name="Report" component={ReportScreen} />
      </Stack.Navigator>
    </ThemedNavigationContainer>
  );
}
