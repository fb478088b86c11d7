import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { installFakeTimers } from '../support/fakeClock';
import { respondWith, respondWithApiError } from '../support/fakeTransport';
import { settleApp } from '../support/renderApp';
import { pressLabel, pressText, renderSocialApp } from '../support/socialApp';

installFakeTimers('2027-03-05T09:00:00Z');

const createNudge = (fromDisplayName) => ({
  id: fromDisplayName,
  fromDisplayName,
  groupName: null,
});

async function openCircle(options) {
  const app = await renderSocialApp(options);
  await pressLabel('Circle');
  return app;
}

async function submitCode(text) {
  await pressLabel('Add friend');
  fireEvent.changeText(screen.getByLabelText('Their friend code'), text);
  await pressLabel('Send request');
}

async function openReportForm(options) {
  const app = await openCircle(options);
  await pressLabel(/^Bilal/);
  await pressText('Report');
  return app;
}

test('a screen reader speaks the status and the figures of a friend', async () => {
  await openCircle();
  expect(screen.getByLabelText('Bilal, Not yet today, 30 of 75, Streak: 9 days')).toBeOnTheScreen();
});

test('the accessibility action asks to remove the friend, as the swipe does', async () => {
  await openCircle();
  const event = { nativeEvent: { actionName: 'remove' } };
  fireEvent(screen.getByLabelText(/^Bilal/), 'accessibilityAction', event);
  expect(screen.getByText(/Remove .Bilal.\?/)).toBeOnTheScreen();
});

test('a failed removal shows its error in the sheet', async () => {
  const { transport } = await openCircle();
  transport.inject('/friends/bilal', respondWithApiError(503, 'unavailable'));
  await pressLabel(/^Bilal/);
  await pressText('Remove friend');
  await pressLabel('Remove friend');
  expect(screen.getByText(/Sahar is unavailable/)).toBeOnTheScreen();
});

test.each([
  ['K7M', /Enter the 6-character code/],
  ['sahar://invite/group/R8TW3NPE', /That’s a group invite/],
])('the input %j gets a field error without a request', async (text, message) => {
  const { transport } = await openCircle();
  await submitCode(text);
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(transport.getBodies('/friends/request')).toEqual([]);
});

test('Circle refetches when it regains focus', async () => {
  const { transport } = await openCircle();
  await pressLabel('Home');
  const requestCount = transport.getBodies('/circle').length;
  await pressLabel('Circle');
  expect(transport.getBodies('/circle')).toHaveLength(requestCount + 1);
});

describe('at the next quarter hour, which is midnight for a friend', () => {
  const ROLLOVER_DELAY_MS = 16 * 60_000;

  test('a focused Circle shows the new date of the friend', async () => {
    const friend = { id: 'hana', displayName: 'Hana', status: 'completed', isNudged: false };
    const circle = { friends: [friend], incomingRequests: [], outgoingRequests: [] };
    await openCircle({ responses: { 'get /circle': () => structuredClone(circle) } });
    friend.status = 'pending';
    await settleApp(ROLLOVER_DELAY_MS);
    expect(screen.getByLabelText('Hana, Not yet today')).toBeOnTheScreen();
  });

  test('an unfocused Circle sends no request', async () => {
    const { transport } = await openCircle();
    await pressLabel('Home');
    const requestCount = transport.getBodies('/circle').length;
    await settleApp(ROLLOVER_DELAY_MS);
    expect(transport.getBodies('/circle')).toHaveLength(requestCount);
  });
});

test('pull to refresh requests the circle', async () => {
  const { transport } = await openCircle();
  const requestCount = transport.getBodies('/circle').length;
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await settleApp();
  expect(transport.getBodies('/circle')).toHaveLength(requestCount + 1);
});

test('an unreachable server marks the cached circle offline', async () => {
  const { transport, emitEvent } = await openCircle();
  transport.inject('/circle', respondWith(502, '<html>'));
  await emitEvent('circle.changed');
  expect(screen.getByLabelText('Nudge Bilal')).toBeDisabled();
});

test.each([
  ['circle.changed', '/circle'],
  ['nudge.received', '/nudges/unseen'],
  ['journey.changed', '/taps/batch'],
  ['account.changed', '/account'],
  ['reminders.changed', '/reminders'],
])('the event %s requests %s', async (type, url) => {
  const { transport, emitEvent } = await renderSocialApp();
  const requestCount = transport.getBodies(url).length;
  await emitEvent(type);
  expect(transport.getBodies(url)).toHaveLength(requestCount + 1);
});

test('sign-out closes the socket', async () => {
  const { services, sockets } = await renderSocialApp();
  await act(() => services.auth.signOut());
  expect(sockets).toMatchObject([{ isClosed: true }]);
});

test('a push in the foreground shows the nudge on Home', async () => {
  const nudges = [];
  const { services } = await renderSocialApp({ responses: { 'get /nudges/unseen': { nudges } } });
  nudges.push(createNudge('Bilal'));
  services.push.send(nudges[0]);
  await settleApp();
  expect(screen.getByText(/Bilal. sent you a gentle nudge/)).toBeOnTheScreen();
});

test('several nudges share one notice', async () => {
  const nudges = ['Bilal', 'Hana', 'Idris'].map(createNudge);
  await renderSocialApp({ responses: { 'get /nudges/unseen': { nudges } } });
  expect(screen.getByText(/Bilal. and 2 others/)).toBeOnTheScreen();
});

test('an invite link asks before it sends a request', async () => {
  const { services, transport } = await renderSocialApp();
  await act(async () => services.links.receiveUrl('sahar://invite/friend/P3D9WZ'));
  await settleApp();
  expect(screen.getByText('Add this friend?')).toBeOnTheScreen();
  expect(transport.getBodies('/friends/request')).toEqual([]);
});

test('a report names the user, the reason and the comment', async () => {
  const { transport } = await openReportForm({ responses: { 'post /reports': () => null } });
  await pressText('Something else');
  fireEvent.changeText(screen.getByLabelText('Details (optional)'), 'Unknown person');
  await pressLabel('Send report');
  expect(transport.getBodies('/reports')).toEqual([
    { userId: 'bilal', reason: 'other', comment: 'Unknown person' },
  ]);
});

test('a report needs a reason', async () => {
  await openReportForm();
  await pressLabel('Send report');
  expect(screen.getByText('Please choose a reason.')).toBeOnTheScreen();
});

describe('Privacy', () => {
  async function openPrivacy(options) {
    const app = await renderSocialApp(options);
    await pressLabel('Settings');
    await pressText('Privacy and nudges');
    return app;
  }

  test('a sharing choice that the server refuses reverts', async () => {
    const { transport } = await openPrivacy();
    transport.inject('/account', respondWithApiError(503, 'unavailable'));
    await pressText('Done or not yet');
    expect(screen.getByRole('radio', { name: /Count and streak/ })).toBeChecked();
  });

  test('the block list offers to unblock each user', async () => {
    const users = [{ id: 'zayd', displayName: 'Zayd' }];
    await openPrivacy({ responses: { 'get /blocks': { users } } });
    await pressText('Blocked people');
    expect(screen.getByLabelText('Unblock Zayd')).toBeOnTheScreen();
  });
});
