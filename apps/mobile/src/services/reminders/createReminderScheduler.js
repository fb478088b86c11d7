import { createRetryLoop } from '../createRetryLoop';
import { createStore } from '../createStore';
import { subscribeToSignOut } from '../events';

const getEmptyPlan = () => [];

/**
 * Keeps the system's scheduled notifications equal to a plan, one reconciliation at a time. It
 * lives as long as the app, so that it also cancels what an interrupted sign-out left.
 * Its state is the `permission` and the `nextReminder` of the last reconciliation.
 */
export function createReminderScheduler({ auth, notifications, crashReports }) {
  const store = createStore({ permission: null, nextReminder: null });
  let getPlan = null;
  // Android drops its alarms at a force stop and still lists them, so each launch schedules again.
  let confirmedIds = new Set();
  let isFailing = false;

  async function applyPlan() {
    const permission = await notifications.getPermission();
    const scheduledIds = new Set(await notifications.getScheduledIds());
    const plan = permission === 'granted' ? getPlan() : [];
    const plannedIds = new Set(plan.map(({ id }) => id));
    store.setState({ permission, nextReminder: plan[0] ?? null });

    // Cancelling first keeps the number of pending notifications within the plan's limit.
    for (const id of scheduledIds) {
      if (!plannedIds.has(id)) await notifications.cancel(id);
    }
    const missing = plan.filter(({ id }) => !(scheduledIds.has(id) && confirmedIds.has(id)));
    if (missing.length > 0) await notifications.schedule(missing);
    confirmedIds = plannedIds;
  }

  const loop = createRetryLoop(async () => {
    try {
      if (getPlan) await applyPlan();
      isFailing = false;
    } catch (error) {
      if (!isFailing) crashReports.recordError(error, 'reminders.schedule');
      isFailing = true;
    }
    return !isFailing;
  });

  /** Reconciles with the plan that `planSource()` returns, now and at each `reconcile`. */
  function followPlan(planSource) {
    getPlan = planSource;
    return loop.runNow();
  }

  subscribeToSignOut(auth, () => followPlan(getEmptyPlan));

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    followPlan,
    reconcile: loop.runNow,
    /** Shows the system prompt if it still can. A failure is reported; it never rejects. */
    async requestPermission() {
      await notifications
        .requestPermission()
        .catch((error) => crashReports.recordError(error, 'reminders.permission'));
      await loop.runNow();
    },
  };
}
