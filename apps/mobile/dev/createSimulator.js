import { AxiosError, getAdapter } from 'axios';

import { createStore } from '../src/services/createStore';
import { createStoredRecord } from '../src/services/createStoredRecord';
import { joinUnsubscribes } from '../src/services/events';
import { devApi } from './devApi';

/**
 * Wraps the clock, the network and the app state, so that the dev panel can move time and go
 * offline. Both settings survive a reload.
 */
export function createSimulator(adapters) {
  const settings = createStoredRecord(adapters, 'saharDev:simulator', {
    clockOffsetMs: 0,
    isOffline: false,
  });
  const foregroundEvents = createStore({ eventCount: 0 });
  const sendRequest = getAdapter('xhr');
  const isOnline = () => adapters.network.isOnline() && !settings.getState().isOffline;

  function subscribeToNetwork(listener) {
    let wasOnline = isOnline();
    function notifyOnChange() {
      if (wasOnline === isOnline()) return;
      wasOnline = isOnline();
      listener(wasOnline);
    }
    return joinUnsubscribes(
      settings.subscribe(notifyOnChange),
      adapters.network.subscribe(notifyOnChange),
    );
  }

  /** Someone who changes a system setting comes back to the app afterwards. */
  function returnToForeground() {
    foregroundEvents.setState({ eventCount: foregroundEvents.getState().eventCount + 1 });
  }

  async function setPhoneClock(now) {
    await settings.update({ clockOffsetMs: now - Date.now() });
    returnToForeground();
  }

  return {
    settings,
    returnToForeground,
    setPhoneClock,
    setOffline: (isOffline) => settings.update({ isOffline }),
    /** Moves the dev server's clock and the phone's to the instant `now`. */
    async setClocks(now) {
      await devApi.put('/dev/clock', { now: new Date(now).toISOString() });
      await setPhoneClock(now);
    },
    /** Follows the dev server's clock, which another tab can move and a restart resets. */
    async adoptServerClock() {
      await setPhoneClock(Date.parse((await devApi.get('/dev/clock')).data.now));
    },
    adapters: {
      clock: { now: () => Date.now() + settings.getState().clockOffsetMs },
      network: { isOnline, subscribe: subscribeToNetwork },
      httpAdapter: (config) =>
        settings.getState().isOffline
          ? Promise.reject(new AxiosError('simulated offline', AxiosError.ERR_NETWORK, config))
          : sendRequest(config),
      appState: {
        isActive: adapters.appState.isActive,
        subscribe: (listener) =>
          joinUnsubscribes(
            adapters.appState.subscribe(listener),
            foregroundEvents.subscribe(() => listener(true)),
          ),
      },
    },
  };
}
