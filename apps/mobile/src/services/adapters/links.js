import { Linking } from 'react-native';

export const links = {
  openUrl: (url) => Linking.openURL(url),
  openSystemSettings: () => Linking.openSettings(),
  /** Calls `listener` with the URL that launched the app, if any, and with each later one. */
  subscribe(listener) {
    Linking.getInitialURL().then((url) => url && listener(url));
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
