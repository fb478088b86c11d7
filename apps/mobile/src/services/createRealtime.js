import { openSocket } from '../api/socket';
import { getBackoffDelay } from './backoff';
import { joinUnsubscribes } from './events';

/**
 * Keeps one socket open while the app is in the foreground and online. Listeners receive the
 * server's events, and `{type: 'reconnected'}` after a 'ready' that follows a failure.
 */
export function createRealtime(services) {
  const { auth, appState, network } = services;
  const listeners = new Set();
  let unsubscribe = null;
  /** The attempt that is open or opening: `{close?}`. */
  let connection = null;
  let retryTimer = null;
  let failureCount = 0;
  let needsNewToken = false;

  const emitEvent = (event) => listeners.forEach((listener) => listener(event));

  function handleEvent(event) {
    emitEvent(event);
    if (event.type !== 'ready') return;
    if (failureCount > 0) emitEvent({ type: 'reconnected' });
    failureCount = 0;
  }

  function scheduleRetry() {
    connection = null;
    retryTimer = setTimeout(openConnection, getBackoffDelay(failureCount));
    failureCount += 1;
  }

  function handleClose({ isTokenRejected }) {
    needsNewToken = isTokenRejected;
    scheduleRetry();
  }

  async function openConnection() {
    const attempt = {};
    connection = attempt;
    try {
      const accessToken = await (needsNewToken ? auth.refreshAccessToken() : auth.getAccessToken());
      needsNewToken = false;
      if (connection !== attempt) return;
      const options = { accessToken, onEvent: handleEvent, onClose: handleClose };
      attempt.close = openSocket(services, options);
    } catch {
      if (connection === attempt) scheduleRetry();
    }
  }

  function closeConnection() {
    clearTimeout(retryTimer);
    connection?.close?.();
    connection = null;
    failureCount = 0;
  }

  function updateConnection() {
    const shouldBeOpen = appState.isActive() && network.isOnline();
    if (shouldBeOpen && connection) return;
    closeConnection();
    if (shouldBeOpen) openConnection();
  }

  return {
    /** @param {(event: {type: string, data?: object}) => void} listener */
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    start() {
      unsubscribe = joinUnsubscribes(
        appState.subscribe(updateConnection),
        network.subscribe(updateConnection),
      );
      updateConnection();
    },
    stop() {
      unsubscribe?.();
      closeConnection();
    },
  };
}
