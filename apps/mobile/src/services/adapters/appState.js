import { AppState } from 'react-native';

// iOS reports 'inactive' behind a system dialog or Control Center, which is still the foreground.
const isForeground = (state) => state !== 'background';

export const appState = {
  isActive: () => isForeground(AppState.currentState),
  /** Calls `listener(isActive)` when that value changes. */
  subscribe(listener) {
    let wasActive = appState.isActive();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'inactive' || isForeground(state) === wasActive) return;
      wasActive = !wasActive;
      listener(wasActive);
    });
    return () => subscription.remove();
  },
};
