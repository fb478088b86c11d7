import { fireEvent, screen } from '@testing-library/react-native';

import { settleApp } from './renderApp';

/** Presses the last match, which is a sheet's button when a row behind it has the same name. */
export async function pressButton(name) {
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
  await settleApp();
}

export async function openSettingsRow(name) {
  fireEvent.press(screen.getByLabelText('Settings'));
  await settleApp();
  await pressButton(name);
}

export async function tapCounter() {
  fireEvent(screen.getByTestId('counter'), 'accessibilityAction');
  await settleApp();
}
