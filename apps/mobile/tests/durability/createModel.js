import { addDays, getDayEnd, getToday, resolveCalendar } from '../../src/domain/calendar';
import { getGoal } from '../../src/domain/goal';
import { getFreezeLimit } from '../../src/domain/premium';
import { replayDays } from '../../src/domain/replay';
import { createCalendar, requestTimeZone } from '../support/fakeJourney';

export const sumCounts = (counts) => counts.reduce((sum, count) => sum + count, 0);

function listDates(firstDate, lastDate) {
  const dates = [];
  for (let date = firstDate; date <= lastDate; date = addDays(date, 1)) dates.push(date);
  return dates;
}

/** Creates the oracle: what the user did and when, with no batches, storage or network. */
export function createModel({ timeZone, counts }, startsAt) {
  let now = startsAt;
  let calendar = createCalendar(timeZone);
  const startDate = addDays(getToday(calendar, now), 1 - counts.length);
  const countsByDate = new Map(counts.map((count, index) => [addDays(startDate, index), count]));
  const dayEnds = new Map();
  // Per device: the running sum after each of its entries, and the entries that it can undo.
  const runningSums = [[0], [0]];
  const undoStacks = [[], []];
  // A device that missed a zone change can tap on a date that has not begun. Those taps end up on
  // any date from the real today to that one, depending on when the device next syncs.
  const ambiguousDates = new Set();

  const getModelToday = () => getToday(calendar, now);

  function recordDayEnds(firstDate) {
    for (const date of listDates(firstDate, getModelToday())) {
      dayEnds.set(date, getDayEnd(calendar, date));
    }
  }
  recordDayEnds(startDate);

  function addDelta(deviceIndex, date, delta) {
    countsByDate.set(date, (countsByDate.get(date) ?? 0) + delta);
    runningSums[deviceIndex].push(runningSums[deviceIndex].at(-1) + delta);
    if (date > getModelToday()) {
      listDates(getModelToday(), date).forEach((item) => ambiguousDates.add(item));
    }
  }

  return {
    getNow: () => now,
    getDayEnd: () => getDayEnd(calendar, getModelToday()),
    hasAmbiguousDates: () => ambiguousDates.size > 0,
    getTotalCount: () => sumCounts([...countsByDate.values()]),

    setNow(instant) {
      const previousToday = getModelToday();
      now = instant;
      recordDayEnds(previousToday);
    },

    changeTimeZone(newTimeZone) {
      calendar = requestTimeZone(calendar, newTimeZone, now);
    },

    addEntry(deviceIndex, date, amount) {
      const sameDateEntries = undoStacks[deviceIndex].filter((entry) => entry.date === date);
      undoStacks[deviceIndex] = [...sameDateEntries, { date, amount }];
      addDelta(deviceIndex, date, amount);
    },

    undoEntry(deviceIndex) {
      const { date, amount } = undoStacks[deviceIndex].pop();
      addDelta(deviceIndex, date, -amount);
    },

    getUndoAmount(deviceIndex, date) {
      const entry = undoStacks[deviceIndex].at(-1);
      return entry?.date === date ? entry.amount : 0;
    },

    /** A device may show all of its own entries plus any prefix of the other device's. */
    listValidTotals(deviceIndex) {
      const ownTotal = sumCounts(counts) + runningSums[deviceIndex].at(-1);
      return runningSums[1 - deviceIndex].map((sum) => ownTotal + sum);
    },

    /** Takes from `serverJourney` only the Premium periods and the counts of ambiguous dates. */
    getExpectedJourney(serverJourney) {
      const periods = serverJourney.premiumPeriods.map(({ startsAt: start, endsAt: end }) => ({
        startsAt: Date.parse(start),
        endsAt: Date.parse(end),
      }));
      const { exemptDates } = resolveCalendar(calendar, now);
      const days = listDates(startDate, getModelToday()).map((date, index, dates) => ({
        date,
        goal: getGoal(index + 1),
        count: ambiguousDates.has(date)
          ? serverJourney.days[index].count
          : (countsByDate.get(date) ?? 0),
        freezeLimit: getFreezeLimit(periods, Math.min(dayEnds.get(date), now)),
        isExempt: exemptDates.includes(date),
        isToday: index === dates.length - 1,
      }));
      const { statuses, totals } = replayDays(days);
      return { ...totals, days: days.map((day, index) => ({ ...day, status: statuses[index] })) };
    },
  };
}
