import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { createPhoneAdapters } from './createPhoneAdapters';
import { App } from './src/App';
import { createAppLock } from './src/services/adapters/appLock';
import { unavailableBilling } from './src/services/adapters/billing';
import { createCrashReports } from './src/services/adapters/crashReports';
import { push } from './src/services/adapters/push';
import { createServices } from './src/services/createServices';

preventAutoHideAsync();

const services = createServices({
  ...createPhoneAdapters(),
  apiUrl: Constants.expoConfig.extra.apiUrl,
  appLock: createAppLock(),
  billing: unavailableBilling,
  crashReports: createCrashReports(),
  push,
});

registerRootComponent(() => <App services={services} />);
