import Constants from 'expo-constants';

const IDENTIFIER_PATTERN = /^[A-Za-z][A-Za-z_]{0,49}$/;
const STACK_FRAME_PATTERN = /^\s+at /;

const isIdentifier = (value) => typeof value === 'string' && IDENTIFIER_PATTERN.test(value);

function extractStackFrames(error) {
  if (typeof error.stack !== 'string') return [];
  // The stack starts with the message, whose lines can look like frames.
  const headerLineCount = String(error.message).split('\n').length;
  return error.stack
    .split('\n')
    .slice(headerLineCount)
    .filter((line) => STACK_FRAME_PATTERN.test(line));
}

/**
 * Returns a new error with only the name, code, HTTP status and stack frames. The message
 * is dropped because it can quote a name, an email or a token, and so is an axios error's request.
 */
function redactError(thrownValue) {
  const error = thrownValue instanceof Error ? thrownValue : new Error();
  const name = isIdentifier(error.name) ? error.name : 'Error';
  const code = isIdentifier(error.code) && error.code;
  const status = Number.isInteger(error.status) && `HTTP ${error.status}`;
  const redacted = new Error([name, code, status].filter(Boolean).join(' '));
  redacted.stack = [`Error: ${redacted.message}`, ...extractStackFrames(error)].join('\n');
  return redacted;
}

/**
 * @typedef {object} CrashReports
 * @property {(error: unknown, label: string) => void} recordError Reports a non-fatal error.
 *   `label` is sent verbatim and groups the reports, so it must be a constant such as `sync`.
 */

/**
 * Also installs the handler for uncaught errors. Without Firebase files it does nothing.
 * @returns {CrashReports}
 */
export function createCrashReports() {
  if (!Constants.expoConfig.extra.hasFirebase) return { recordError() {} };

  // A static import would throw in a build without Firebase, where the native module is not linked.
  const { getCrashlytics, recordError } = require('@react-native-firebase/crashlytics');
  const crashlytics = getCrashlytics();
  const recordRedacted = (error, label) => recordError(crashlytics, redactError(error), label);

  // getCrashlytics installed this handler. It sends the message verbatim and always terminates.
  const reportCrash = global.ErrorUtils.getGlobalHandler();
  global.ErrorUtils.setGlobalHandler((error, isFatal) =>
    isFatal ? reportCrash(redactError(error), true) : recordRedacted(error, 'uncaught'),
  );

  return { recordError: recordRedacted };
}
