import { isRunningInExpoGo } from 'expo';
import { Platform } from 'react-native';

import { createPhoneAdapters } from '../createPhoneAdapters';
import { createServices } from '../src/services/createServices';
import { createSimulator } from './createSimulator';
import { createDevSession } from './devApi';
import { devConfig } from './devConfig';
import { fakeCrashReports } from './fakeCrashReports';
import { fakeLayoutDirection } from './fakeLayoutDirection';
import { createPreviewAdapters } from './preview/createPreviewAdapters';

/** Returns the app's services with stand-ins, and the controls that drive those stand-ins. */
export function createDevServices() {
  const isPreview = Platform.OS === 'web';
  const baseAdapters = {
    ...createPhoneAdapters(),
    ...(isPreview && createPreviewAdapters()),
    // Expo Go resets the direction at each launch, so the real adapter would reload without end.
    ...((isPreview || isRunningInExpoGo()) && { layoutDirection: fakeLayoutDirection }),
    apiUrl: devConfig.apiUrl,
    crashReports: fakeCrashReports,
  };
  const simulator = createSimulator(baseAdapters);
  const services = createServices({ ...baseAdapters, ...simulator.adapters });

  let lastSignInEmail = null;
  services.auth.client.interceptors.request.use((config) => {
    if (config.url === '/auth/request-code') lastSignInEmail = config.data.email;
    return config;
  });

  const controls = {
    simulator,
    getLastSignInEmail: () => lastSignInEmail,
    /** Loads the stand-ins' stored state. The app mounts afterwards. */
    load: () => simulator.settings.load(),
    signIn: async (email) => services.auth.startSession(await createDevSession({ email })),
  };
  return { services, controls };
}
