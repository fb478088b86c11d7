import Constants from 'expo-constants';

// On a phone, the API runs on the computer that serves the bundle. Only Expo Go reports its
// address, so a development build and the preview get it from `npm run dev`.
const host =
  Constants.expoConfig.hostUri?.split(':')[0] ?? process.env.EXPO_PUBLIC_API_HOST ?? '127.0.0.1';
const port = process.env.EXPO_PUBLIC_API_PORT ?? '8080';

/** End-to-end tests set `saharDevConfig` before the bundle loads, to use their own server. */
export const devConfig = {
  apiUrl: `http://${host}:${port}`,
  isPanelVisible: true,
  ...globalThis.saharDevConfig,
};
