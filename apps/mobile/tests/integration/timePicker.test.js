import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { installFakeTimers } from '../support/fakeClock';
import { renderApp, settleApp } from '../support/renderApp';

installFakeTimers('2027-03-05T09:00:00Z');

async function openPicker() {
  await renderApp({ user: { isOnboarded: false } });
  fireEvent.press(screen.getByText('Daily reminder'));
  await settleApp();
  return screen.UNSAFE_getByType('DateTimePicker');
}

test('the native picker opens at the current reminder time', async () => {
  const { mode, timeZoneName, value } = (await openPicker()).props;
  expect([mode, timeZoneName, value.getUTCHours()]).toEqual(['time', 'UTC', 20]);
});

test('the time chosen in the native picker becomes the reminder time', async () => {
  fireEvent(await openPicker(), 'valueChange', {}, new Date('2020-01-01T05:45:00Z'));
  // Android's dialog has its own confirm button.
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  expect(screen.getByText(/^5:45\sAM$/)).toBeOnTheScreen();
});
