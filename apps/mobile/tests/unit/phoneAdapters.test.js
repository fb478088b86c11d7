import NetInfo from '@react-native-community/netinfo';
import { reloadAppAsync } from 'expo';
import { File } from 'expo-file-system';
import * as Haptics from 'expo-haptics';
import * as SecureStore from 'expo-secure-store';
import * as Sharing from 'expo-sharing';
import { AppState, I18nManager, Linking, Platform } from 'react-native';

import { appState } from '../../src/services/adapters/appState';
import { haptics } from '../../src/services/adapters/haptics';
import { layoutDirection } from '../../src/services/adapters/layoutDirection';
import { links } from '../../src/services/adapters/links';
import { createNetwork } from '../../src/services/adapters/network';
import { secureStorage } from '../../src/services/adapters/secureStorage';
import { sharing } from '../../src/services/adapters/sharing';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));
jest.mock('expo-clipboard', () => ({}));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((directory, name) => ({
    uri: `${directory}/${name}`,
    create: jest.fn(),
    write: jest.fn(),
  })),
}));
jest.mock('expo-haptics');
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  setItemAsync: jest.fn(),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

describe('haptics', () => {
  test("a tap plays the platform's lightest haptic", () => {
    haptics.playTap();
    const [play, expectedType] = Platform.select({
      ios: [Haptics.impactAsync, 'light'],
      android: [Haptics.performAndroidHapticsAsync, 'virtual-key'],
    });
    expect(play.mock.calls).toEqual([[expectedType]]);
  });

  test('the goal plays the success notification', () => {
    haptics.playGoal();
    expect(Haptics.notificationAsync.mock.calls).toEqual([['success']]);
  });
});

test('secureStorage writes values that stay on this phone', () => {
  secureStorage.setItem('key', 'value');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('key', 'value', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});

describe('network', () => {
  test('an unknown connection state counts as online', () => {
    const listener = jest.fn();
    createNetwork().subscribe(listener);
    const [emitState] = NetInfo.addEventListener.mock.lastCall;
    [null, false, false, true].forEach((isConnected) => emitState({ isConnected }));
    expect(listener.mock.calls).toEqual([[false], [true]]);
  });

  test("NetInfo's third-party reachability check is off", () => {
    createNetwork();
    expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  });
});

test('appState does not report a system dialog as the background', () => {
  const listener = jest.fn();
  appState.subscribe(listener);
  const [, emitState] = AppState.addEventListener.mock.lastCall;
  ['inactive', 'background', 'active'].forEach((state) => emitState(state));
  expect(listener.mock.calls).toEqual([[false], [true]]);
});

describe('layoutDirection', () => {
  test('a new direction is stored and reloads the app', async () => {
    const forceRtl = jest.spyOn(I18nManager, 'forceRTL');
    await layoutDirection.apply('rtl');
    expect(forceRtl).toHaveBeenCalledWith(true);
    expect(reloadAppAsync).toHaveBeenCalledTimes(1);
  });

  test('the current direction does not reload the app', async () => {
    await layoutDirection.apply('ltr');
    expect(reloadAppAsync).not.toHaveBeenCalled();
  });
});

test('links reports the URL that launched the app', async () => {
  Linking.getInitialURL.mockResolvedValue('sahar://invite/friend/K7M4QX');
  await expect(new Promise(links.subscribe)).resolves.toBe('sahar://invite/friend/K7M4QX');
});

test('sharing writes the content to a cache file and shares that file', async () => {
  await sharing.shareFile({ fileName: 'history.csv', mimeType: 'text/csv', content: 'date' });
  expect(File.mock.results[0].value.write).toHaveBeenCalledWith('date', { encoding: 'utf8' });
  expect(Sharing.shareAsync).toHaveBeenCalledWith('file:///cache/history.csv', {
    mimeType: 'text/csv',
  });
});
