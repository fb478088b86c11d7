import { isUnauthenticated, NetworkError } from '../../api/errors';
import { fetchReminders, uploadReminders } from '../../api/reminders';
import { i18n } from '../../locales/i18n';
import { createRetryLoop } from '../createRetryLoop';
import { createStore } from '../createStore';
import {
  joinUnsubscribes,
  subscribeToForeground,
  subscribeToLanguageChange,
  subscribeToReconnect,
} from '../events';
import { createNotificationPlan } from './createNotificationPlan';
import { createReminderRecord } from './reminderRecord';

const PLAN_INPUT_FIELDS = ['today', 'isCompleted', 'calendar'];

/** Creates the local-first reminders of `userId`. docs/reminders.md describes them. */
export function createReminders({ services, client, userId, storage, journey }) {
  const { auth, clock, network, appState, crashReports, reminderScheduler } = services;
  const record = createReminderRecord(services, storage);
  const store = createStore({ settings: null, isDirty: false, syncError: null });
  const syncLoop = createRetryLoop(runSync);
  let isRunning = false;
  let unsubscribe = null;
  let plannedJourney = {};

  const getPlan = () =>
    createNotificationPlan(record.getState().settings, journey.getState(), clock.now());

  /** Until the settings and the journey are known, the earlier launch's notifications stay. */
  function scheduleReminders() {
    plannedJourney = journey.getState();
    const isKnown = record.getState()?.settings && plannedJourney.status === 'ready';
    if (isKnown && auth.getState().userId === userId) reminderScheduler.followPlan(getPlan);
  }

  /** Runs on every tap, so it only compares. */
  function handleJourneyChange(state) {
    if (PLAN_INPUT_FIELDS.some((field) => state[field] !== plannedJourney[field]))
      scheduleReminders();
  }

  function handleRecordChange({ settings, isDirty }) {
    const hasNewSettings = settings !== store.getState().settings;
    store.setState({ settings, isDirty });
    if (hasNewSettings) scheduleReminders();
  }

  function handleForeground() {
    scheduleReminders();
    syncLoop.runNow();
  }

  /** An edit made during the request wins over its response, and has queued its own sync. */
  async function exchangeSettings() {
    const { settings, isDirty } = record.getState();
    if (isDirty) await uploadReminders(client, userId, settings);
    const serverSettings = isDirty ? settings : await fetchReminders(client, userId);
    const isChanged = isDirty || JSON.stringify(serverSettings) !== JSON.stringify(settings);
    if (isRunning && isChanged && record.getState().settings === settings) {
      await record.update({ settings: serverSettings, isDirty: false });
    }
  }

  async function runSync() {
    await record.load();
    // A reconnect starts the next attempt.
    if (!isRunning || !network.isOnline()) return true;
    try {
      await exchangeSettings();
      store.setState({ syncError: null });
      return true;
    } catch (error) {
      const isExpected = error instanceof NetworkError || isUnauthenticated(error);
      if (!isExpected && !store.getState().syncError) {
        crashReports.recordError(error, 'reminders.sync');
      }
      store.setState({ syncError: error });
      return false;
    }
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,

    /** Uploads a pending edit, or else fetches the account's settings. It never rejects. */
    sync: syncLoop.runNow,

    /** Merges `changes` into the loaded settings, then schedules and uploads them. */
    async update(changes) {
      const settings = { ...record.getState().settings, ...changes };
      await record.update({ settings, isDirty: true });
      syncLoop.runNow();
    },

    /** Resolves when storage has been read. The first sync continues in the background. */
    async start() {
      isRunning = true;
      syncLoop.resume();
      unsubscribe = joinUnsubscribes(
        subscribeToLanguageChange(i18n, scheduleReminders),
        record.subscribe(handleRecordChange),
        journey.subscribe(handleJourneyChange),
        subscribeToForeground(appState, handleForeground),
        subscribeToReconnect(network, syncLoop.restart),
      );
      await record.load();
      syncLoop.runNow();
    },

    /** Leaves the scheduled notifications: they must fire while the app is closed. */
    stop() {
      isRunning = false;
      syncLoop.pause();
      unsubscribe?.();
    },
  };
}
