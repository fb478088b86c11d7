import { act, fireEvent, screen } from '@testing-library/react-native';

import { installFakeTimers } from '../support/fakeClock';
import { createResponseGate, dropRequest, dropResponse } from '../support/fakeTransport';
import { renderApp, settleApp } from '../support/renderApp';
import { openSettingsRow, pressButton } from '../support/settingsSteps';
import { touchCounter } from '../support/touchCounter';

installFakeTimers('2027-03-05T09:00:00Z');

const createSettings = (times) => ({
  reminders: times.map((time) => ({ time, enabled: true })),
  skipIfDone: true,
});

/** Signs in to an account with reminders at `times`. `account.settings` is the server's copy. */
async function renderReminders({ times = ['20:00'], permission = 'granted', user, fault } = {}) {
  const account = { settings: createSettings(times) };
  const responses = {
    'get /reminders': () => account.settings,
    'put /reminders': (settings) => (account.settings = settings),
  };
  const picker = {};
  function TimePicker({ onConfirm }) {
    picker.confirmTime = onConfirm;
    return null;
  }
  const app = await renderApp({ user: null, responses, adapters: { TimePicker } });
  const { services, server, transport } = app;
  await services.notifications.configure({ permission });
  if (fault) transport.inject('/reminders', fault);
  await act(() => services.auth.startSession(server.createSession(server.addUser(user))));
  await settleApp();

  async function pickTime(buttonName, time) {
    await pressButton(buttonName);
    act(() => picker.confirmTime(time));
    await settleApp();
  }
  return { ...app, account, pickTime };
}

async function openReminders(options) {
  const app = await renderReminders(options);
  await openSettingsRow(/Reminders/);
  return app;
}

async function setSwitch(name, value) {
  fireEvent(screen.getByLabelText(name), 'valueChange', value);
  await settleApp();
}

describe('the Reminders screen', () => {
  test('the next reminder moves to tomorrow once today’s has fired', async () => {
    await openReminders({ times: ['09:05'] });
    expect(screen.getByText(/Next reminder: today at 9:05/)).toBeOnTheScreen();
    await settleApp(6 * 60_000);
    expect(screen.getByText(/Next reminder: tomorrow at 9:05/)).toBeOnTheScreen();
  });

  test('a third reminder hides the add button', async () => {
    const { pickTime } = await openReminders({ times: ['05:45', '20:00'] });
    await pickTime('Add a reminder', '13:30');
    expect(screen.queryByRole('button', { name: 'Add a reminder' })).toBeNull();
  });

  test('a time that is taken is refused with a message', async () => {
    const { pickTime, account } = await openReminders({ times: ['05:45', '20:00'] });
    await pickTime(/Change the 5:45/, '20:00');
    expect(screen.getByText(/You already have a reminder at 8:00/)).toBeOnTheScreen();
    expect(account.settings).toEqual(createSettings(['05:45', '20:00']));
  });

  test('removing the last reminder shows the empty state', async () => {
    await openReminders();
    await pressButton('Edit');
    await pressButton(/Remove the 8:00/);
    expect(screen.getByText('No reminders yet')).toBeOnTheScreen();
  });

  test('a switch that is turned off cancels its notifications', async () => {
    const { services } = await openReminders();
    await setSwitch(/Reminder at 8:00/, false);
    expect(await services.notifications.getScheduledIds()).toEqual([]);
  });

  test('a denied permission links to the system’s settings', async () => {
    const { services } = await openReminders({ permission: 'denied' });
    await pressButton('Open Settings');
    expect(services.links.opened).toEqual(['system-settings']);
  });

  test('granting an undetermined permission schedules the reminders', async () => {
    await openReminders({ permission: 'undetermined' });
    await pressButton('Allow notifications');
    expect(screen.getByText(/Next reminder: today at 8:00/)).toBeOnTheScreen();
  });

  test('a new phone cannot edit before its first fetch', async () => {
    await openReminders({ fault: dropRequest });
    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add a reminder' })).toBeNull();
  });
});

describe('scheduling', () => {
  test('an ordinary tap does not reach the notification system', async () => {
    const { services } = await renderReminders();
    const getPermission = jest.spyOn(services.notifications, 'getPermission');
    touchCounter();
    await settleApp(11_000);
    expect(screen.getByRole('button', { name: '1 of 25' })).toBeOnTheScreen();
    expect(getPermission).not.toHaveBeenCalled();
  });

  test('a notification names the day and the goal of its own date', async () => {
    const { services } = await renderReminders();
    const { pending } = await services.notifications.getState();
    expect(pending[32].body).toBe('Day 33 · today’s goal is 135.');
  });
});

describe('sync', () => {
  test('a failed upload is retried', async () => {
    const { transport, account } = await openReminders();
    transport.inject('/reminders', dropRequest, 2);
    await setSwitch('Skip if already done', false);
    await settleApp(6_000);
    expect(account.settings.skipIfDone).toBe(false);
  });

  test('an edit made during an upload is uploaded after it', async () => {
    const { transport, account } = await openReminders();
    const gate = createResponseGate();
    transport.inject('/reminders', gate.fault, 1);
    await setSwitch('Skip if already done', false);
    await setSwitch(/Reminder at 8:00/, false);
    gate.release();
    await settleApp();
    expect(account.settings).toEqual({
      reminders: [{ time: '20:00', enabled: false }],
      skipIfDone: false,
    });
  });

  test('onboarding’s time survives a lost response', async () => {
    const { transport, account } = await renderReminders({
      times: [],
      user: { isOnboarded: false },
    });
    transport.inject('/journey', dropResponse, 1);
    fireEvent.changeText(screen.getByLabelText('Your name'), 'Amina');
    await pressButton('Continue');
    await pressButton('Not now');
    await pressButton('Not now');
    expect(account.settings).toEqual(createSettings(['20:00']));
  });
});
