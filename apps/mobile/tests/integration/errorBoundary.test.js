import { fireEvent, screen } from '@testing-library/react-native';

import { WeekStrip } from '../../src/components/home/WeekStrip';
import { installFakeTimers } from '../support/fakeClock';
import { renderApp, settleApp } from '../support/renderApp';

jest.mock('../../src/components/home/WeekStrip');

installFakeTimers('2027-03-05T09:00:00Z');

const renderError = new Error('simulated render failure');

beforeEach(() => {
  // React logs the error that the boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  WeekStrip.mockImplementation(() => {
    throw renderError;
  });
});

afterEach(() => console.error.mockRestore());

test('a render error is reported', async () => {
  const { services } = await renderApp();
  expect(services.crashReports.recordError).toHaveBeenCalledWith(renderError, 'render');
});

test("the recovery screen returns to Home with today's count", async () => {
  await renderApp({ user: { counts: [17] } });
  WeekStrip.mockReturnValue(null);
  fireEvent.press(screen.getByRole('button', { name: 'Back to Sahar' }));
  await settleApp();
  expect(screen.getByTestId('count')).toHaveTextContent('17');
});
