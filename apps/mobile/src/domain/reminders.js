import { addDays, getDayEnd, getInstantAt } from './calendar';

/**
 * @typedef {{time: string, enabled: boolean}} Reminder `time` is `HH:mm`, and unique in its list.
 * @typedef {{reminders: Reminder[], skipIfDone: boolean}} ReminderSettings
 * @typedef {{date: string, time: string, firesAt: number}} Occurrence
 */

export const MAX_REMINDER_COUNT = 3;
/** iOS silently drops pending notifications past 64. */
const MAX_SCHEDULED_COUNT = 60;

/**
 * Returns `reminders` with an enabled one at `time`, in place of the one at `previousTime`. If
 * another phone filled the list while the picker was open, the latest of the others gives way.
 */
export function setReminderTime(reminders, time, previousTime) {
  const others = removeReminder(reminders, previousTime).slice(0, MAX_REMINDER_COUNT - 1);
  return [...others, { time, enabled: true }].sort((a, b) => a.time.localeCompare(b.time));
}

export function setReminderEnabled(reminders, time, enabled) {
  return reminders.map((reminder) => (reminder.time === time ? { time, enabled } : reminder));
}

export function removeReminder(reminders, time) {
  return reminders.filter((reminder) => reminder.time !== time);
}

export function getEnabledTimes(reminders) {
  return reminders.filter(({ enabled }) => enabled).map(({ time }) => time);
}

/**
 * Returns the next MAX_SCHEDULED_COUNT occurrences after `now`, earliest first.
 * @param {ReminderSettings} settings
 * @param {{calendar: import('./calendar').Calendar, today: string, isCompleted: boolean}} journey
 * @returns {Occurrence[]}
 */
export function planReminders({ reminders, skipIfDone }, { calendar, today, isCompleted }, now) {
  const times = getEnabledTimes(reminders);
  // Keyed by instant, because daylight saving can move a skipped time onto another reminder's.
  const occurrences = new Map();
  let date = skipIfDone && isCompleted ? addDays(today, 1) : today;

  while (times.length > 0 && occurrences.size < MAX_SCHEDULED_COUNT) {
    // After an eastward zone change a date starts late, and its earlier times never occur.
    const startsAt = date === today ? now : getDayEnd(calendar, addDays(date, -1));
    for (const time of times) {
      const firesAt = getInstantAt(calendar, date, time);
      if (firesAt > now && firesAt >= startsAt) occurrences.set(firesAt, { date, time, firesAt });
    }
    date = addDays(date, 1);
  }
  return [...occurrences.values()]
    .sort((a, b) => a.firesAt - b.firesAt)
    .slice(0, MAX_SCHEDULED_COUNT);
}
