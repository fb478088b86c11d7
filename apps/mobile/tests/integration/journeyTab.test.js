import { fireEvent, screen } from '@testing-library/react-native';

import { DayGrid } from '../../src/components/journey/DayGrid';
import { installFakeTimers } from '../support/fakeClock';
import { listCompletedCounts } from '../support/fakeJourney';
import { openTab, pressControl } from '../support/pressControl';
import { renderApp, settleApp } from '../support/renderApp';
import { touchCounter } from '../support/touchCounter';

jest.mock('../../src/components/journey/DayGrid', () => ({
  DayGrid: jest.fn(jest.requireActual('../../src/components/journey/DayGrid').DayGrid),
}));

installFakeTimers('2027-03-05T09:00:00Z');

async function renderJourney(counts) {
  const app = await renderApp({ user: { counts } });
  await openTab('Journey');
  return app;
}

const getCells = () => screen.getAllByTestId('day-cell');

async function openDay(cellIndex) {
  fireEvent.press(getCells()[cellIndex]);
  await settleApp();
}

test('shows the streak, the best streak and the total', async () => {
  await renderJourney([25, 30, 0, 35, 4]);
  expect(screen.getByTestId('currentStreak')).toHaveTextContent('1Day streak');
  expect(screen.getByTestId('bestStreak')).toHaveTextContent('2Best streak');
  expect(screen.getByTestId('totalCount')).toHaveTextContent('94Recited');
});

test('each cell speaks its date and status', async () => {
  await renderJourney([25, 0, 4]);
  const labels = getCells().map(
    (cell) => cell.props['aria-label'] ?? cell.props.accessibilityLabel,
  );
  expect(labels.slice(0, 4)).toEqual([
    'Day 1, March 3, 2027: Completed',
    'Day 2, March 4, 2027: Missed',
    'Day 3, March 5, 2027: In progress',
    'Day 4, March 6, 2027: Still to come',
  ]);
});

test("a cell opens that day's count and goal", async () => {
  await renderJourney([27, 0]);
  await openDay(0);
  expect(screen.getByTestId('day-count')).toHaveTextContent('27of 25');
});

test('the detail steps back across a period boundary', async () => {
  await renderJourney([...listCompletedCounts(65), 251, 0]);
  await openDay(0);
  await pressControl('Previous day');
  expect(screen.getByTestId('day-count')).toHaveTextContent('251of 250');
});

test('the chart speaks a summary', async () => {
  await renderJourney([25, 40, 4]);
  const summary =
    'Daily count since Wednesday, March 3. Goal reached on 2 of 3 days. Total 69, highest 40.';
  expect(screen.getByLabelText(summary)).toBeOnTheScreen();
});

test('the timeline speaks the current phase', async () => {
  await renderJourney(listCompletedCounts(15));
  expect(screen.getByLabelText('Phase 2 of 4: Valley')).toBeOnTheScreen();
});

test('day 67 continues as Week 7+', async () => {
  await renderJourney(listCompletedCounts(67));
  expect(screen.getByText('Week 7+')).toBeOnTheScreen();
});

test('ten years mount 66 cells', async () => {
  await renderJourney(listCompletedCounts(3650));
  expect(getCells()).toHaveLength(66);
});

test('a tap on Home does not render the hidden tab', async () => {
  await renderJourney([0]);
  await openTab('Home');
  DayGrid.mockClear();
  touchCounter();
  await settleApp(10_000);
  expect(DayGrid).not.toHaveBeenCalled();
});

test('taps made while the tab was hidden show on return', async () => {
  await renderJourney([0]);
  await openTab('Home');
  touchCounter(3);
  await openTab('Journey');
  expect(screen.getByTestId('totalCount')).toHaveTextContent('3Recited');
});

test('damaged history is downloaded again', async () => {
  const { services, user } = await renderApp({ user: { counts: listCompletedCounts(150) } });
  expect(services.storage.entries.delete(`sahar:user:${user.id}:history:0`)).toBe(true);
  await openTab('Journey');
  await pressControl('Earlier days');
  expect(getCells()[0]).toHaveAccessibleName(/^Day 67, .*: Completed$/);
});
