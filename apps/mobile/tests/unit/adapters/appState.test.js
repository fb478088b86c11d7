import { AppState } from 'react-native';

import { appState } from '../../../src/services/adapters/appState';

function listReportedValues(states) {
  const values = [];
  appState.subscribe((isActive) => values.push(isActive));
  const [, emitState] = AppState.addEventListener.mock.lastCall;
  states.forEach((state) => emitState(state));
  return values;
}

test('a visit to another app is reported once in each direction', () => {
  const states = ['inactive', 'background', 'inactive', 'active'];
  expect(listReportedValues(states)).toEqual([false, true]);
});

test('a system dialog is not reported', () => {
  expect(listReportedValues(['inactive', 'active'])).toEqual([]);
});
