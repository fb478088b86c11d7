import { fireEvent, screen } from '@testing-library/react-native';

import { settleApp } from './renderApp';

/** Presses `element`, and waits for what it starts. */
export async function pressElement(element) {
  fireEvent.press(element);
  await settleApp();
}

export const pressControl = (name, role = 'button') =>
  pressElement(screen.getByRole(role, { name }));
export const pressLabel = (label) => pressElement(screen.getByLabelText(label));
export const pressText = (text) => pressElement(screen.getByText(text));
export const openTab = pressLabel;
