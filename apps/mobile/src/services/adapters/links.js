import { Linking } from 'react-native';

export const links = {
  openUrl: (url) => Linking.openURL(url),
  openSystemSettings: () => Linking.openSettings(),
  /** Resolves with the URL that launched the app, or null. */
  getLaunchUrl: () => Linking.getInitialURL(),
  /** Calls `listener` with each URL that opens the running app. */
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
