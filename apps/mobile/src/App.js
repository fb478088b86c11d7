import { hideAsync as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary, ToastHost } from './components/common';
import { ServicesContext } from './context/ServicesContext';
import { ThemeProvider, useTheme } from './context/ThemeContext';
import { useAppStartup } from './hooks/useAppStartup';
import { RootNavigator } from './navigation/RootNavigator';

function ThemedStatusBar() {
  return <StatusBar style={useTheme().scheme === 'dark' ? 'light' : 'dark'} />;
}

/** @param {{services: ReturnType<import('./services/createServices').createServices>}} props */
export function App({ services }) {
  const isReady = useAppStartup(services);
  if (!isReady) return null;

  return (
    <GestureHandlerRootView onLayout={() => hideSplashScreen()}>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <ThemeProvider>
            <ThemedStatusBar />
            <ErrorBoundary>
              <ToastHost>
                <RootNavigator />
              </ToastHost>
            </ErrorBoundary>
          </ThemeProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
