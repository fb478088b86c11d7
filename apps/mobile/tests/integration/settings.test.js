import { act, fireEvent, screen } from '@testing-library/react-native';

import { installFakeTimers } from '../support/fakeClock';
import { createResponseGate, dropRequest, respondWithApiError } from '../support/fakeTransport';
import { renderApp, settleApp } from '../support/renderApp';
import { openSettingsRow, pressButton } from '../support/settingsSteps';
import { touchCounter } from '../support/touchCounter';

installFakeTimers('2027-03-05T09:00:00Z');

const ACCOUNT = { displayName: 'Amina', email: 'amina@example.com', language: 'en' };

function renderSettings({ responses, ...options } = {}) {
  return renderApp({ responses: { 'get /account': ACCOUNT, ...responses }, ...options });
}

function createDevice(timeZone) {
  return { getTimeZone: () => timeZone, getLanguages: () => ['en'], uses24HourClock: () => false };
}

async function chooseOption(rowName, name) {
  await openSettingsRow(rowName);
  fireEvent.press(screen.getByRole('radio', { name }));
  await settleApp();
}

async function typeName(name) {
  await openSettingsRow(/Amina/);
  fireEvent.changeText(screen.getByLabelText('Your name'), name);
  await settleApp();
}

describe('profile', () => {
  test('a refused name stays in the field with its error', async () => {
    const { transport } = await renderSettings();
    await typeName('Maryam');
    transport.inject('/account', respondWithApiError(400, 'invalid_name'));
    await pressButton('Save');
    expect(screen.getByText(/hidden or unsupported characters/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Maryam');
  });

  test('offline, the row says that it needs a connection', async () => {
    const network = { isOnline: () => true, subscribe: () => () => {} };
    await renderSettings({ adapters: { network } });
    network.isOnline = () => false;
    await openSettingsRow(/Amina/);
    expect(screen.getByText('Connect to the internet to do this.')).toBeOnTheScreen();
  });

  test('closing with a typed name asks first, and Cancel keeps the text', async () => {
    await renderSettings();
    await typeName('Maryam');
    await pressButton('Close');
    await pressButton('Cancel');
    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Maryam');
  });
});

describe('display', () => {
  test('the chosen appearance is stored', async () => {
    const { services } = await renderSettings();
    await chooseOption(/Appearance/, 'Dark');
    expect(await services.storage.getItem('sahar:preferences')).toContain('"appearance":"dark"');
  });

  test('the direction changes only after the language is stored', async () => {
    const { services } = await renderSettings();
    const { setItem } = services.storage;
    services.storage.setItem = (key, value) =>
      new Promise((resolve) => setTimeout(resolve, 500)).then(() => setItem(key, value));
    await chooseOption(/Language/, 'العربية');
    expect(services.layoutDirection.apply).toHaveBeenLastCalledWith('ltr');
    await settleApp(500);
    expect(services.layoutDirection.apply).toHaveBeenLastCalledWith('rtl');
  });

  test('the language stays while a tap cannot be stored', async () => {
    const { services } = await renderSettings();
    services.storage.setItem = () => Promise.reject(new Error('disk is full'));
    touchCounter();
    await chooseOption(/Language/, 'العربية');
    expect(services.preferences.getState().language).toBe('system');
  });

  test('the language is sent once, even if the account keeps another', async () => {
    const account = { ...ACCOUNT, language: 'ar' };
    const { transport } = await renderSettings({
      responses: { 'get /account': account, 'patch /account': account },
    });
    await settleApp(1_000);
    expect(transport.getBodies('/account').filter(Boolean)).toEqual([{ language: 'en' }]);
  });
});

describe('sign-out', () => {
  async function signOutDuringUpload() {
    const app = await renderSettings();
    const gate = createResponseGate();
    app.transport.inject('/taps/batch', gate.fault);
    touchCounter();
    await openSettingsRow('Sign out');
    await pressButton('Sign out');
    return { ...app, gate };
  }

  test('an upload that takes over 4 seconds warns about the unsent taps', async () => {
    await signOutDuringUpload();
    await settleApp(4_000);
    expect(screen.getByText(/They stay on this phone/)).toBeOnTheScreen();
  });

  test('"Sign out anyway" does not wait for the upload', async () => {
    const { services } = await signOutDuringUpload();
    await settleApp(4_000);
    await pressButton('Sign out anyway');
    expect(services.auth.getState().status).toBe('signedOut');
  });

  test('cancelling during the upload keeps the session', async () => {
    const { services, gate } = await signOutDuringUpload();
    await pressButton('Cancel');
    gate.release();
    await settleApp();
    expect(services.auth.getState().status).toBe('signedIn');
  });
});

test('a failed deletion shows its error in the sheet', async () => {
  const { transport } = await renderSettings();
  await openSettingsRow('Delete account');
  transport.inject('/account', dropRequest);
  await pressButton('Delete my account');
  expect(screen.getByText(/Can’t reach Sahar/)).toBeOnTheScreen();
});

test('a notification tap closes a screen that covers the tabs', async () => {
  const { services } = await renderSettings();
  await openSettingsRow(/Sahar Premium/);
  act(() => services.notifications.simulateTap());
  await settleApp();
  expect(screen.getByRole('button', { name: '0 of 25' })).toBeOnTheScreen();
});

test.each([
  ['Asia/Dubai', 1],
  ['Asia/Calcutta', 0],
  ['Mars/Olympus_Mons', 0],
])(
  'with a profile in Asia/Kolkata, a device in %s has an offer count of %i',
  async (timeZone, offerCount) => {
    await renderSettings({
      user: { timeZone: 'Asia/Kolkata' },
      adapters: { device: createDevice(timeZone) },
    });
    expect(screen.queryAllByText(/Now in/)).toHaveLength(offerCount);
  },
);
