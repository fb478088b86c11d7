import { fireEvent, screen } from '@testing-library/react-native';

import { settleApp } from './renderApp';

/** Presses the control with the accessible `name`, and waits for what it starts. */
export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await settleApp();
}

export async function openTab(label) {
  fireEvent.press(screen.getByLabelText(label));
  await settleApp();
}
