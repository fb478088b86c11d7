import NetInfo from '@react-native-community/netinfo';

import { createNetwork } from '../../../src/services/adapters/network';
import { createFakeConditions } from '../../support/fakeSignal';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

function setUpNetwork() {
  const { appState } = createFakeConditions();
  return { appState, network: createNetwork(appState) };
}

beforeEach(() => jest.clearAllMocks());

test('an unknown connection state counts as online', () => {
  const listener = jest.fn();
  setUpNetwork().network.subscribe(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  [null, false, false, true].forEach((isConnected) => emitState({ isConnected }));
  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test("NetInfo's third-party reachability check is off", () => {
  setUpNetwork();
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test('the connection state is read again on foreground', () => {
  const { appState } = setUpNetwork();
  [false, true].forEach(appState.setValue);
  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
