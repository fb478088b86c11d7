import { isRunningInExpoGo, requireOptionalNativeModule } from 'expo';
import { Platform } from 'react-native';

import { createPhoneAdapters } from '../createPhoneAdapters';
import { APP_LOCK_MODULE_NAME, createAppLock } from '../src/services/adapters/appLock';
import { createServices } from '../src/services/createServices';
import { createFakeAppLock } from './appLock/fakeAppLock';
import { createSimulator } from './createSimulator';
import { createDevSession } from './devApi';
import { devConfig } from './devConfig';
import { createFakeBilling } from './fakeBilling';
import { fakeCrashReports } from './fakeCrashReports';
import { fakeLayoutDirection } from './fakeLayoutDirection';
import { createFakePush } from './fakePush';
import { createPreviewAdapters } from './preview/createPreviewAdapters';
import { createFakeNotifications } from './preview/fakeNotifications';
import { reinstallApp } from './reinstallApp';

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
  const adapters = { ...baseAdapters, ...simulator.adapters };
  // This stand-in delivers by the simulator's clock.
  if (isPreview) adapters.notifications = createFakeNotifications(adapters);
  const store = createFakeBilling(adapters, simulator.returnToForeground);
  const fakeLock = createFakeAppLock(adapters, simulator.returnToForeground);
  const services = createServices({
    ...adapters,
    appLock: requireOptionalNativeModule(APP_LOCK_MODULE_NAME) ? createAppLock() : fakeLock.appLock,
    billing: store.billing,
    push: createFakePush(adapters),
  });

  let lastSignInEmail = null;
  services.auth.client.interceptors.request.use((config) => {
    if (config.url === '/auth/request-code') lastSignInEmail = config.data.email;
    return config;
  });

  const controls = {
    simulator,
    store,
    fakeLock,
    reinstall: () => reinstallApp(services),
    getLastSignInEmail: () => lastSignInEmail,
    /** Loads the stand-ins' stored state. The app mounts afterwards. */
    load: () => Promise.all([simulator.settings.load(), store.state.load(), fakeLock.state.load()]),
    signIn: async (email) => services.auth.startSession(await createDevSession({ email })),
  };
  return { services, controls };
}
