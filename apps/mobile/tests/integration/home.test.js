import { fireEvent, screen } from '@testing-library/react-native';

import { Text } from '../../src/components/common/Text';
import { installFakeTimers } from '../support/fakeClock';
import { listCompletedCounts } from '../support/fakeJourney';
import { renderApp, settleApp } from '../support/renderApp';
import { touchCounter } from '../support/touchCounter';

jest.mock('../../src/components/common/Text', () => ({
  Text: jest.fn(jest.requireActual('../../src/components/common/Text').Text),
}));

installFakeTimers('2027-03-05T09:00:00Z');

const getCountText = () => screen.getByTestId('count');

test('a tap shows before any storage write or request has finished', async () => {
  await renderApp();
  touchCounter();
  expect(getCountText()).toHaveTextContent('1');
});

test('two fingers that land in one event both count', async () => {
  await renderApp();
  touchCounter(2);
  expect(getCountText()).toHaveTextContent('2');
});

test("a screen reader's activation counts once", async () => {
  await renderApp();
  fireEvent(screen.getByRole('button', { name: '0 of 25' }), 'accessibilityTap');
  expect(getCountText()).toHaveTextContent('1');
});

test('tap 25 of 25 plays only the goal haptic, and tap 26 the light one', async () => {
  const { services } = await renderApp({ user: { counts: [24] } });
  touchCounter();
  await settleApp();
  touchCounter();
  expect(services.haptics.played).toEqual(['goal', 'tap']);
});

test('a tap plays no haptic when haptics are off', async () => {
  const { services } = await renderApp();
  await services.preferences.update({ isHapticsEnabled: false });
  touchCounter();
  expect(services.haptics.played).toEqual([]);
});

test('Undo is disabled until this phone has counted', async () => {
  await renderApp({ user: { counts: [10] } });
  expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
});

describe('when Home scrolls', () => {
  async function renderScrollingHome() {
    await renderApp();
    fireEvent(screen.getByTestId('counter'), 'contentSizeChange', 360, 900);
  }

  test('two overlapping touches both count on release', async () => {
    await renderScrollingHome();
    touchCounter();
    touchCounter();
    fireEvent(screen.getByTestId('counter'), 'responderRelease');
    expect(getCountText()).toHaveTextContent('2');
  });

  test('a touch that becomes a scroll does not count', async () => {
    await renderScrollingHome();
    touchCounter();
    fireEvent(screen.getByTestId('counter'), 'responderTerminate');
    touchCounter();
    fireEvent(screen.getByTestId('counter'), 'responderRelease');
    expect(getCountText()).toHaveTextContent('1');
  });
});

test('a screen reader hears the journey day and the phase in the heading', async () => {
  await renderApp();
  expect(screen.getByRole('heading', { name: 'Day 1 of 66, Foundation' })).toBeOnTheScreen();
});

describe.each([1, 3650])('on day %i', (journeyDay) => {
  async function renderAfterFirstTap() {
    const counts = [...listCompletedCounts(journeyDay - 1), 0];
    const app = await renderApp({ user: { counts } });
    touchCounter();
    await settleApp();
    return app;
  }

  test('a tap re-renders no text except the count', async () => {
    await renderAfterFirstTap();
    Text.mockClear();
    touchCounter();
    await settleApp();
    const renderedTexts = Text.mock.calls.map(([props]) => props.children);
    expect(renderedTexts).toEqual(['2']);
  });

  test('a tap writes one record of under 1 KB', async () => {
    const { services } = await renderAfterFirstTap();
    const setItem = jest.spyOn(services.storage, 'setItem');
    touchCounter();
    await settleApp();
    expect(setItem.mock.calls.map((call) => call.join('').length < 1024)).toEqual([true]);
  });
});
