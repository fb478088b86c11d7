import { fireEvent, screen } from '@testing-library/react-native';

import { installFakeTimers } from '../support/fakeClock';
import { SIGN_IN_CODE } from '../support/fakeServer';
import { respondWithApiError } from '../support/fakeTransport';
import { renderApp, settleApp } from '../support/renderApp';

installFakeTimers('2027-03-05T09:00:00Z');

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await settleApp();
}

async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settleApp();
}

async function submitEmail(email = 'user@example.com') {
  await pressButton('Sign in with email');
  await typeText('Email', email);
  await pressButton('Send code');
}

async function renderOnboarding(adapters) {
  return renderApp({ user: { isOnboarded: false }, adapters });
}

describe('sign-in', () => {
  test('text without an @ gets a field error', async () => {
    await renderApp({ user: null });
    await submitEmail('user.example.com');
    expect(screen.getByText('Enter an email address, like you@example.com.')).toBeOnTheScreen();
  });

  test('a mail failure shows inline, and Try again sends the code', async () => {
    const { transport } = await renderApp({ user: null });
    transport.inject('/auth/request-code', respondWithApiError(503, 'mail_unavailable'), 1);
    await submitEmail();
    expect(screen.getByText('We couldn’t send the email. Please try again.')).toBeOnTheScreen();
    await pressButton('Try again');
    expect(screen.getByText('Check your email')).toBeOnTheScreen();
  });

  test('a new code can be requested after 30 seconds and not before', async () => {
    await renderApp({ user: null });
    await submitEmail();
    await settleApp(29_000);
    expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();
    await settleApp(1000);
    expect(screen.getByRole('button', { name: 'Send a new code' })).toBeOnTheScreen();
  });

  test('a pasted sentence signs in with the code inside it', async () => {
    await renderApp({ user: null });
    await submitEmail();
    await typeText('Sign-in code', `Valid for 10 minutes: ${SIGN_IN_CODE}.`);
    expect(screen.getByText('Begin your journey')).toBeOnTheScreen();
  });
});

describe('onboarding', () => {
  test('a name of 31 code points gets a field error that gives both lengths', async () => {
    await renderOnboarding();
    await typeText('Your name', '🌙'.repeat(31));
    await pressButton('Continue');
    expect(screen.getByText('Use up to 30 characters. This has 31.')).toBeOnTheScreen();
  });

  test('"Not now" opens Home without asking for the notification permission', async () => {
    const { services } = await renderOnboarding();
    const requestPermission = jest.spyOn(services.notifications, 'requestPermission');
    await typeText('Your name', 'Amina');
    await pressButton('Continue');
    await pressButton('Not now');
    expect(screen.getByText('Day 1 of 66')).toBeOnTheScreen();
    expect(requestPermission).not.toHaveBeenCalled();
  });

  test('an unknown device time zone makes the user choose one', async () => {
    const device = { getTimeZone: () => null, getLanguages: () => [], uses24HourClock: () => true };
    await renderOnboarding({ device });
    await typeText('Your name', 'Amina');
    await pressButton('Continue');
    expect(screen.getByLabelText('Search by city or country')).toBeOnTheScreen();
  });
});
