import AsyncStorage from '@react-native-async-storage/async-storage';

import { createFakeHaptics } from './fakeHaptics';
import { createFakeLinks } from './fakeLinks';
import { createFakeSharing } from './fakeSharing';
import { PreviewTimePicker } from './PreviewTimePicker';

/** Returns stand-ins for the adapters that a browser lacks. */
export function createPreviewAdapters() {
  return {
    haptics: createFakeHaptics(),
    links: createFakeLinks(),
    // The API takes push tokens of phones only.
    platform: 'ios',
    secureStorage: AsyncStorage,
    sharing: createFakeSharing(),
    // Sounds have the interface of haptics.
    sounds: createFakeHaptics(),
    TimePicker: PreviewTimePicker,
  };
}
