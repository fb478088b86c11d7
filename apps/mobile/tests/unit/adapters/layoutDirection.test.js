import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

import { layoutDirection } from '../../../src/services/adapters/layoutDirection';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));

const allowRtl = jest.spyOn(I18nManager, 'allowRTL');
const forceRtl = jest.spyOn(I18nManager, 'forceRTL');

beforeEach(() => jest.clearAllMocks());

test('a new direction is stored before the app reloads', async () => {
  await layoutDirection.apply('rtl');
  expect(forceRtl).toHaveBeenCalledWith(true);
  expect(forceRtl.mock.invocationCallOrder[0]).toBeLessThan(
    reloadAppAsync.mock.invocationCallOrder[0],
  );
});

test('the current direction does not reload the app', async () => {
  await layoutDirection.apply('ltr');
  expect(reloadAppAsync).not.toHaveBeenCalled();
});

test('left to right overrides a right-to-left system language', async () => {
  await layoutDirection.apply('ltr');
  expect(allowRtl).toHaveBeenCalledWith(false);
});
