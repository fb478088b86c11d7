import NetInfo from '@react-native-community/netinfo';

import { createStore } from '../createStore';

export function createNetwork() {
  const store = createStore({ isOnline: true });
  // NetInfo's reachability check would contact a third party. Our own requests show reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) =>
    store.setState({ isOnline: isConnected !== false }),
  );

  const isOnline = () => store.getState().isOnline;
  return { isOnline, subscribe: (listener) => store.subscribe(() => listener(isOnline())) };
}
