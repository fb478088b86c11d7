import NetInfo from '@react-native-community/netinfo';

import { createStore } from '../createStore';
import { subscribeToForeground } from '../events';

export function createNetwork(appState) {
  const store = createStore({ isOnline: true });
  // NetInfo's reachability check would contact a third party. Our own requests show reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) =>
    store.setState({ isOnline: isConnected !== false }),
  );
  // iOS sends no event for a change in the background, and a stale 'offline' would block uploads.
  subscribeToForeground(appState, NetInfo.refresh);

  const isOnline = () => store.getState().isOnline;
  return { isOnline, subscribe: (listener) => store.subscribe(() => listener(isOnline())) };
}
