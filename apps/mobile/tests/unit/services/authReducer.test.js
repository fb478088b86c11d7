import { authReducer, INITIAL_AUTH_STATE } from '../../../src/services/auth/authReducer';

const onboarding = { status: 'onboarding', userId: 'a' };
const signedIn = { status: 'signedIn', userId: 'a' };
const signedOut = { status: 'signedOut', userId: null };

test('a returning user is signed in', () => {
  const action = { type: 'sessionStarted', userId: 'a', needsOnboarding: false };
  expect(authReducer(INITIAL_AUTH_STATE, action)).toEqual(signedIn);
});

test('a new user starts onboarding', () => {
  const action = { type: 'sessionStarted', userId: 'a', needsOnboarding: true };
  expect(authReducer(signedOut, action)).toEqual(onboarding);
});

test('completing onboarding signs the user in', () => {
  expect(authReducer(onboarding, { type: 'onboardingCompleted', userId: 'a' })).toEqual(signedIn);
});

test('onboarding that completes after a sign-out changes nothing', () => {
  expect(authReducer(signedOut, { type: 'onboardingCompleted', userId: 'a' })).toBe(signedOut);
});

test('ending the session clears the user id', () => {
  expect(authReducer(signedIn, { type: 'sessionEnded' })).toEqual(signedOut);
});
