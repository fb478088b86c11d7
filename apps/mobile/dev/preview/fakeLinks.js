import { Linking } from 'react-native';

/** Records what the app opens in `opened`. `receiveUrl` acts as a link that opens the app. */
export function createFakeLinks() {
  const opened = [];
  const listeners = new Set();
  return {
    opened,
    receiveUrl: (url) => listeners.forEach((listener) => listener(url)),
    async openUrl(url) {
      opened.push(url);
      // A test asserts on `opened`, and must not load another site.
      if (!globalThis.navigator?.webdriver) await Linking.openURL(url);
    },
    openSystemSettings: async () => opened.push('system-settings'),
    getLaunchUrl: async () => null,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
