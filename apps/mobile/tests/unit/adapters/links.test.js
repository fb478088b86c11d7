import { Linking } from 'react-native';

import { links } from '../../../src/services/adapters/links';

const URL = 'sahar://invite/friend/K7M4QX';

test('the URL that launched the app is returned', async () => {
  Linking.getInitialURL.mockResolvedValue(URL);
  await expect(links.getLaunchUrl()).resolves.toBe(URL);
});

test('a URL that opens the running app reaches the listener', () => {
  const listener = jest.fn();
  links.subscribe(listener);
  const [, emitEvent] = Linking.addEventListener.mock.lastCall;
  emitEvent({ url: URL });
  expect(listener.mock.calls).toEqual([[URL]]);
});
