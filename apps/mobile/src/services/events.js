// Each `subscribeTo` function returns the function that unsubscribes.

export function subscribeToForeground(appState, listener) {
  return appState.subscribe((isActive) => isActive && listener());
}

export function subscribeToReconnect(network, listener) {
  return network.subscribe((isOnline) => isOnline && listener());
}

/** Fires at each sign-out or deletion, and at each launch without a session. */
export function subscribeToSignOut(auth, listener) {
  return auth.subscribe(({ status }) => status === 'signedOut' && listener());
}

export function subscribeToLanguageChange(i18n, listener) {
  i18n.on('languageChanged', listener);
  return () => i18n.off('languageChanged', listener);
}

/** Returns one function that calls each of `unsubscribes`. */
export function joinUnsubscribes(...unsubscribes) {
  return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
}
