import { useEffect } from 'react';

import { useServices } from '../context/ServicesContext';
import { useUser } from '../context/UserContext';
import { removeReminder, setReminderEnabled, setReminderTime } from '../domain/reminders';
import { useStore } from './useStore';

const FIRING_MARGIN_MS = 1_000;
// A longer timeout overflows and fires at once.
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

/** Returns `{settings, isDirty, syncError}`. `settings` is null until this phone has them. */
export function useReminders() {
  return useStore(useUser().reminders);
}

/** @returns {import('../services/adapters/notifications').Permission | null} */
export function useNotificationPermission() {
  return useStore(useServices().reminderScheduler, (state) => state.permission);
}

/** Returns the earliest scheduled occurrence, or null, and moves on when it has fired. */
export function useNextReminder() {
  const { reminderScheduler, clock } = useServices();
  const nextReminder = useStore(reminderScheduler, (state) => state.nextReminder);

  useEffect(() => {
    if (!nextReminder) return undefined;
    const delayMs = nextReminder.firesAt - clock.now() + FIRING_MARGIN_MS;
    const timer = setTimeout(reminderScheduler.reconcile, Math.min(delayMs, MAX_TIMEOUT_MS));
    return () => clearTimeout(timer);
  }, [nextReminder, reminderScheduler, clock]);

  return nextReminder;
}

/** Returns the edits. Each reads the latest list, which another phone can change at any time. */
export function useReminderActions() {
  const { reminderScheduler } = useServices();
  const { reminders } = useUser();
  const getList = () => reminders.getState().settings.reminders;

  function requestUndeterminedPermission() {
    const { permission } = reminderScheduler.getState();
    if (permission === 'undetermined') reminderScheduler.requestPermission();
  }

  return {
    /** Adds a reminder, or moves the one at `previousTime`. Returns false if `time` is taken. */
    saveTime(time, previousTime) {
      if (time !== previousTime && getList().some((item) => item.time === time)) return false;
      reminders.update({ reminders: setReminderTime(getList(), time, previousTime) });
      requestUndeterminedPermission();
      return true;
    },
    setEnabled(time, enabled) {
      reminders.update({ reminders: setReminderEnabled(getList(), time, enabled) });
      if (enabled) requestUndeterminedPermission();
    },
    remove: (time) => reminders.update({ reminders: removeReminder(getList(), time) }),
    setSkipIfDone: (skipIfDone) => reminders.update({ skipIfDone }),
  };
}
