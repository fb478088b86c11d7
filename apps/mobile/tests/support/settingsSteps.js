import { screen } from '@testing-library/react-native';

import { openTab, pressElement } from './pressControl';

/** Presses the last match, which is a sheet's button when a row behind it has the same name. */
export async function pressButton(name) {
  await pressElement(screen.getAllByRole('button', { name }).at(-1));
}

export async function openSettingsRow(name) {
  await openTab('Settings');
  await pressButton(name);
}
