import { getUtcOffsetMinutes } from './calendar';

const DAY_MS = 86_400_000;
const COMPARED_DAY_COUNT = 366;

/**
 * Returns whether two zones have the same offset on every day of the year after `now`. That holds
 * for aliases such as Asia/Calcutta and Asia/Kolkata, and for neighbours that share their rules.
 */
export function areTimeZonesEquivalent(timeZone, otherTimeZone, now) {
  if (timeZone === otherTimeZone) return true;
  return Array.from({ length: COMPARED_DAY_COUNT }, (_, index) => now + index * DAY_MS).every(
    (instant) =>
      getUtcOffsetMinutes(timeZone, instant) === getUtcOffsetMinutes(otherTimeZone, instant),
  );
}
