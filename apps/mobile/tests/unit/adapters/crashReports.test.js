import { inspect } from 'node:util';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import { AxiosError } from 'axios';
import Constants from 'expo-constants';
import { createCrashReports } from '../../../src/services/adapters/crashReports';

jest.mock('expo-constants', () => ({ expoConfig: {} }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

const PRIVATE_TEXT = /Maryam|example\.com|secret-token|delta/;
const crashlytics = { name: 'crashlytics' };
const crashlyticsHandler = jest.fn();
const defaultHandler = jest.fn();

const getRecordedError = () => recordError.mock.calls[0][1];
const throwUncaught = (error, isFatal) => global.ErrorUtils.getGlobalHandler()(error, isFatal);

beforeEach(() => {
  jest.clearAllMocks();
  let handler = defaultHandler;
  global.ErrorUtils = {
    getGlobalHandler: () => handler,
    setGlobalHandler: (nextHandler) => (handler = nextHandler),
  };
  getCrashlytics.mockImplementation(() => {
    global.ErrorUtils.setGlobalHandler(crashlyticsHandler);
    return crashlytics;
  });
});

describe('without Firebase', () => {
  beforeEach(() => {
    Constants.expoConfig.extra = {};
  });

  test('recordError does not call Crashlytics', () => {
    createCrashReports().recordError(new Error('failed'), 'sync');

    expect(getCrashlytics).not.toHaveBeenCalled();
    expect(recordError).not.toHaveBeenCalled();
  });

  test('the global handler is unchanged', () => {
    createCrashReports();

    expect(global.ErrorUtils.getGlobalHandler()).toBe(defaultHandler);
  });
});

describe('with Firebase', () => {
  let crashReports;

  beforeEach(() => {
    Constants.expoConfig.extra = { hasFirebase: true };
    crashReports = createCrashReports();
  });

  test('an error is recorded under its label', () => {
    crashReports.recordError(new Error('failed'), 'sync');

    expect(recordError).toHaveBeenCalledWith(crashlytics, expect.any(Error), 'sync');
  });

  test('the stack frames are kept', () => {
    const error = new TypeError('failed');
    error.stack = 'TypeError: failed\n    at uploadBatches (address at main.jsbundle:1:42)';

    crashReports.recordError(error, 'sync');

    expect(getRecordedError().stack).toBe(
      'Error: TypeError\n    at uploadBatches (address at main.jsbundle:1:42)',
    );
  });

  test('an axios error is reduced to its name, code and status', () => {
    const config = { headers: { Authorization: 'Bearer secret-token' }, data: '{"delta":33}' };
    const response = { status: 500, config, data: { email: 'maryam@example.com' } };

    crashReports.recordError(new AxiosError('', 'ERR_BAD_RESPONSE', config, {}, response), 'sync');

    expect(getRecordedError().message).toBe('AxiosError ERR_BAD_RESPONSE HTTP 500');
    expect(inspect(getRecordedError(), { depth: null })).not.toMatch(PRIVATE_TEXT);
  });

  test.each([
    ['a message', new Error('Maryam <maryam@example.com> sent secret-token')],
    ['a message line that resembles a frame', new Error('failed\n    at Maryam')],
    ['a cause', new Error('failed', { cause: new Error('secret-token') })],
    ['a free-text code', Object.assign(new Error('failed'), { code: 'maryam@example.com' })],
    ['a thrown string', 'secret-token'],
    ['a thrown object', { name: 'Maryam', code: 'Maryam' }],
  ])('private text in %s is not sent', (_description, error) => {
    crashReports.recordError(error, 'sync');

    expect(inspect(getRecordedError(), { depth: null })).not.toMatch(PRIVATE_TEXT);
  });

  test('a thrown null is recorded as a generic error', () => {
    crashReports.recordError(null, 'sync');

    expect(getRecordedError().message).toBe('Error');
  });

  test('a fatal uncaught error reaches the Crashlytics handler redacted', () => {
    throwUncaught(new RangeError('Maryam'), true);

    expect(crashlyticsHandler).toHaveBeenCalledWith(new Error('RangeError'), true);
  });

  test('a non-fatal uncaught error is recorded without terminating the app', () => {
    throwUncaught(new RangeError('Maryam'), false);

    expect(recordError).toHaveBeenCalledWith(crashlytics, new Error('RangeError'), 'uncaught');
    expect(crashlyticsHandler).not.toHaveBeenCalled();
  });
});
