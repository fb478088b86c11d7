import { AppState } from 'react-native';

// iOS reports 'inactive' behind a system dialog, where the app is still in the foreground.
const isForeground = (state) => state !== 'background';

export const appState = {
  isActive: () => isForeground(AppState.currentState),
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'inactive') listener(isForeground(state));
    });
    return () => subscription.remove();
  },
};
