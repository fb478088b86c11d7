import 'react-native-gesture-handler/jestSetup';
import { Dimensions } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
// A host component, so that tests can read the native picker's props and fire its events.
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The preset's default has a fontScale of 2, which would select the large-text layouts.
const DISPLAY = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: DISPLAY, screen: DISPLAY });

setUpTests();
