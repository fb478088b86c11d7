import { getMoment } from '../../../src/domain/moments';
import { createJourneyState } from '../../support/createJourneyState';
import { listCompletedCounts } from '../../support/fakeJourney';

/** Returns the state after `dayCount` completed days followed by `laterCounts`. */
const createState = (dayCount, laterCounts, options) =>
  createJourneyState([...listCompletedCounts(dayCount), ...laterCounts], options);

test.each([
  ['day 1', 0, [0], null],
  ['an ordinary day', 20, [5], null],
  ['the seventh completed day', 7, [], 'freezeEarned'],
  ['the seventh day below its goal', 6, [44], null],
  ['the fourteenth completed day, at the freeze limit', 14, [], null],
  ['the day after a freeze was used', 8, [0, 0], 'freezeUsed'],
  ['two days after a freeze was used', 8, [0, 250, 0], null],
  ['the day after a missed day', 3, [0, 0], 'welcomeBack'],
  ['the day after a frozen and a missed day', 8, [0, 0, 0], 'welcomeBack'],
  ['the day after one partial day', 3, [5, 0], 'welcomeBack'],
  ['the day after repeated partial days', 3, [5, 5, 0], null],
  ['a completed day after a missed day', 3, [0, 250], null],
  ['day 15', 14, [0], 'valley'],
  ['day 16 after counting on day 15', 15, [0], null],
  ['day 16 after an absence on day 15', 14, [0, 250], 'valley'],
  ['day 29', 28, [0], 'momentum'],
  ['day 43', 42, [0], 'identity'],
  ['day 66 below its goal', 65, [249], null],
  ['day 66 completed', 66, [], 'journeyCompleted'],
  ['day 67 after a completed day 66', 67, [], null],
  ['day 67 after an absence on day 66', 65, [0, 250], 'journeyCompleted'],
  [
    'a completed day after 20 missed ones in the second year',
    400,
    [...Array(20).fill(0), 250],
    null,
  ],
])('%s', (title, dayCount, laterCounts, expectedMoment) => {
  expect(getMoment(createState(dayCount, laterCounts), {})).toBe(expectedMoment);
});

test('an exempt date is not reported as a used freeze', () => {
  const state = createState(2, [0, 0], { exemptDates: ['2027-01-03'] });
  expect(getMoment(state, {})).toBeNull();
});

test('dismissing a moment reveals the next one', () => {
  const state = createState(13, [0, 0]);
  expect(getMoment(state, { freezeUsed: state.today })).toBe('valley');
});

test('a moment dismissed on an earlier date can occur again', () => {
  expect(getMoment(createState(8, [0, 0]), { freezeUsed: '2027-01-02' })).toBe('freezeUsed');
});
