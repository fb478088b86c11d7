import { createStoredRecord } from '../createStoredRecord';

const DEFAULTS = {
  /** Null until this phone has the account's ReminderSettings, so an edit cannot overwrite them. */
  settings: null,
  /** Whether `settings` has an edit that the server has not acknowledged. */
  isDirty: false,
};

export function createReminderRecord(services, userStorage) {
  return createStoredRecord({ ...services, storage: userStorage }, 'reminders', DEFAULTS);
}

/** Stores onboarding's time as an edit, which the signed-in app schedules and uploads. */
export function saveFirstReminder(services, userStorage, time) {
  const settings = { reminders: [{ time, enabled: true }], skipIfDone: true };
  return createReminderRecord(services, userStorage).update({ settings, isDirty: true });
}
