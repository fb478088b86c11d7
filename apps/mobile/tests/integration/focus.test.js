import { act, fireEvent, screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';

import { FocusScreen } from '../../src/screens/focus/FocusScreen';
import { installFakeTimers } from '../support/fakeClock';
import { pressControl } from '../support/pressControl';
import { renderApp, settleApp } from '../support/renderApp';
import { touchCounter } from '../support/touchCounter';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

installFakeTimers('2027-03-05T09:00:00Z');

async function renderFocus(count = 0, preferences = {}) {
  const { services } = await renderApp({ user: { counts: [count] } });
  await act(() => services.preferences.update(preferences));
  await pressControl('Focus');
  return services;
}

const queryExit = () => screen.queryByLabelText('Leave Focus');

test('keeps the screen awake', async () => {
  useKeepAwake.mockClear();
  await renderFocus();
  expect(useKeepAwake).toHaveBeenCalled();
});

test('plays the milestone haptic at a multiple of 33', async () => {
  const { haptics } = await renderFocus(64);
  touchCounter(3);
  expect(haptics.played).toEqual(['tap', 'milestone', 'tap']);
});

test('an interval of 100 passes 99 and marks 100', async () => {
  const { haptics } = await renderFocus(98, { milestoneInterval: 100 });
  touchCounter(2);
  expect(haptics.played).toEqual(['tap', 'milestone']);
});

test('plays no sound by default', async () => {
  const { sounds } = await renderFocus();
  touchCounter();
  expect(sounds.played).toEqual([]);
});

test('the soft click marks a milestone while haptics are off', async () => {
  const { sounds } = await renderFocus(31, { isClickEnabled: true, isHapticsEnabled: false });
  touchCounter(2);
  expect(sounds.played).toEqual(['tap', 'milestone']);
});

test('has no Undo', async () => {
  await renderFocus();
  touchCounter();
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

test.each(['goBack', 'pop'])(
  'ignores the %s action of the back button and gesture',
  async (name) => {
    await renderFocus();
    act(() => screen.UNSAFE_getByType(FocusScreen).props.navigation[name]());
    await settleApp();
    expect(queryExit()).toBeOnTheScreen();
  },
);

test.each(['longPress', 'accessibilityAction', 'accessibilityEscape'])(
  'leaves on %s',
  async (eventName) => {
    await renderFocus();
    fireEvent(queryExit(), eventName);
    await settleApp();
    expect(queryExit()).toBeNull();
  },
);
