import { act } from '@testing-library/react-native';

import { installFakeTimers } from '../../support/fakeClock';
import { renderApp, settleApp } from '../../support/renderApp';

installFakeTimers('2027-03-05T09:00:00Z');

async function endSession(auth, method) {
  await act(() => auth[method]());
  await settleApp();
}

describe.each(['signOut', 'deleteAccount'])('%s', (method) => {
  test('deletes exported files', async () => {
    const { auth, sharing } = (await renderApp()).services;
    sharing.shared.push({ fileName: 'history.csv' });
    await endSession(auth, method);
    expect(sharing.shared).toEqual([]);
  });

  test('dismisses delivered notifications', async () => {
    const { auth, notifications } = (await renderApp()).services;
    await notifications.configure({ delivered: [{ id: 'nudge' }] });
    await endSession(auth, method);
    expect((await notifications.getState()).delivered).toEqual([]);
  });

  test('leaves no cached data in storage', async () => {
    const { services, user } = await renderApp();
    await settleApp(1000);
    await endSession(services.auth, method);
    await settleApp(60_000);
    expect([...services.storage.entries.keys()].filter((key) => key.includes(user.id))).toEqual([]);
  });
});
