import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import { TimePicker } from './src/components/common/TimePicker';
import { appState } from './src/services/adapters/appState';
import { device } from './src/services/adapters/device';
import { haptics } from './src/services/adapters/haptics';
import { layoutDirection } from './src/services/adapters/layoutDirection';
import { links } from './src/services/adapters/links';
import { createNetwork } from './src/services/adapters/network';
import { notifications } from './src/services/adapters/notifications';
import { photoPicker } from './src/services/adapters/photoPicker';
import { secureStorage } from './src/services/adapters/secureStorage';
import { sharing } from './src/services/adapters/sharing';
import { createSounds } from './src/services/adapters/sounds';

/** Returns the real adapters that need no account with a vendor and no custom native module. */
export function createPhoneAdapters() {
  return {
    appState,
    clock: { now: () => Date.now() },
    createUuid: randomUUID,
    createWebSocket: (url) => new WebSocket(url),
    device,
    haptics,
    layoutDirection,
    links,
    network: createNetwork(appState),
    notifications,
    photoPicker,
    platform: Platform.OS,
    secureStorage,
    sharing,
    sounds: createSounds(),
    storage: AsyncStorage,
    TimePicker,
  };
}
