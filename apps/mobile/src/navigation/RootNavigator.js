import { useServices } from '../context/ServicesContext';
import { UserProvider } from '../context/UserContext';
import { useStore } from '../hooks/useStore';
import { AppNavigator } from './AppNavigator';
import { AuthNavigator } from './AuthNavigator';
import { OnboardingNavigator } from './OnboardingNavigator';

/** Chooses the navigator by sign-in state, so no screen outlives the state that it belongs to. */
export function RootNavigator() {
  const { status, userId } = useStore(useServices().auth);

  if (status === 'signedOut') return <AuthNavigator />;
  if (status === 'onboarding') return <OnboardingNavigator />;
  return (
    <UserProvider key={userId} userId={userId}>
      <AppNavigator />
    </UserProvider>
  );
}
