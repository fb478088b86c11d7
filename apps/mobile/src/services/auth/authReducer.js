/** @typedef {{status: 'restoring' | 'signedOut' | 'onboarding' | 'signedIn', userId: string | null}} AuthState */

/** @type {AuthState} */
export const INITIAL_AUTH_STATE = { status: 'restoring', userId: null };

/**
 * @param {AuthState} state
 * @returns {AuthState}
 */
export function authReducer(state, action) {
  switch (action.type) {
    case 'sessionStarted':
      return { status: action.needsOnboarding ? 'onboarding' : 'signedIn', userId: action.userId };
    case 'onboardingCompleted':
      return state.userId === action.userId ? { ...state, status: 'signedIn' } : state;
    case 'sessionEnded':
      return { status: 'signedOut', userId: null };
    default:
      throw new Error(`unknown action.type ${action.type}`);
  }
}
