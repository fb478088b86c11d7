import { fireEvent, screen } from '@testing-library/react-native';

import { openTab } from './pressControl';
import { settleApp } from './renderApp';

/** Presses the last match, which is a sheet's button when a row behind it has the same name. */
export async function pressButton(name) {
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
  await settleApp();
}

export async function openSettingsRow(name) {
  await openTab('Settings');
  await pressButton(name);
}
