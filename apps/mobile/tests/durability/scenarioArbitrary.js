import * as fc from 'fast-check';

import { getGoal } from '../../src/domain/goal';

/** Every UTC offset is a multiple of a quarter hour, so every midnight lies on this grid. */
export const TICK_MS = 15 * 60_000;

const TICKS_PER_DAY = 96;
// A past year, because the app's and the server's zone databases can differ about the future.
const FIRST_START_INSTANT = Date.parse('2024-01-01T00:00:00Z');

// Both sides of the date line, partial-hour offsets, and daylight saving that changes at midnight.
const timeZone = fc.constantFrom(
  'UTC',
  'Europe/London',
  'America/Los_Angeles',
  'America/Santiago',
  'America/Havana',
  'Africa/Cairo',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
);

const createRange = (min, max) => fc.noBias(fc.integer({ min, max }));
const amount = fc.oneof(fc.constant(1), createRange(2, 60), createRange(200, 260));
const killAfterWrites = fc.option(createRange(0, 4), { freq: 3 });

function createCommand(weight, type, fields) {
  return { weight, arbitrary: fc.record({ type: fc.constant(type), ...fields }) };
}

const deviceIndex = fc.constantFrom(0, 1);
const networkMode = fc.constantFrom('online', 'online', 'offline', 'dropRequest', 'dropResponse');

const command = fc.oneof(
  createCommand(10, 'addCount', { deviceIndex, amount }),
  createCommand(2, 'addCount', { deviceIndex, amount, killAfterWrites: createRange(0, 2) }),
  createCommand(3, 'undo', { deviceIndex }),
  createCommand(1, 'undo', { deviceIndex, killAfterWrites: createRange(0, 1) }),
  createCommand(6, 'sync', { deviceIndex, killAfterWrites }),
  createCommand(2, 'addCountDuringSync', { deviceIndex, amount }),
  createCommand(2, 'relaunch', { deviceIndex, killAfterWrites }),
  createCommand(1, 'signOutAndIn', { deviceIndex }),
  createCommand(5, 'setNetwork', { deviceIndex, networkMode }),
  createCommand(4, 'passMidnight', {}),
  createCommand(2, 'advanceClock', { tickCount: createRange(1, TICKS_PER_DAY) }),
  createCommand(1, 'advanceClock', { tickCount: createRange(1, 20 * TICKS_PER_DAY) }),
  createCommand(2, 'changeTimeZone', { timeZone }),
  createCommand(1, 'subscribe', { tickCount: createRange(1, 4 * TICKS_PER_DAY) }),
);

// The longer histories end near day 143, on which the first chunk is archived.
const counts = fc
  .tuple(fc.oneof(createRange(1, 15), createRange(138, 144)), fc.array(createRange(1, 144)))
  .map(([length, emptyDays]) =>
    Array.from({ length }, (_, index) =>
      index === length - 1 || emptyDays.includes(index + 1) ? 0 : getGoal(index + 1),
    ),
  );

export const scenarioArbitrary = fc.record({
  startsAt: createRange(0, 365 * TICKS_PER_DAY).map((tick) => FIRST_START_INSTANT + tick * TICK_MS),
  timeZone,
  counts,
  commands: fc.array(command, { minLength: 1, maxLength: 40, size: 'max' }),
});
