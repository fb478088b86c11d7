import { createStoredRecord } from '../../src/services/createStoredRecord';

const DEFAULTS = {
  permission: 'undetermined',
  promptAnswer: 'granted',
  pending: [],
  delivered: [],
};

/**
 * Stands in for the system's notification centre. Its state survives a reload, and every call
 * first delivers what is due by `adapters.clock`, as the system would have done by then.
 */
export function createFakeNotifications(adapters) {
  const record = createStoredRecord(adapters, 'saharDev:notifications', DEFAULTS);
  const tapListeners = new Set();

  async function getState() {
    await record.load();
    const { permission, pending, delivered } = record.getState();
    const due = pending.filter(({ firesAt }) => firesAt <= adapters.clock.now());
    if (due.length > 0) {
      await record.update({
        pending: pending.filter((notification) => !due.includes(notification)),
        delivered: permission === 'granted' ? [...delivered, ...due] : delivered,
      });
    }
    return record.getState();
  }

  async function updateState(getChanges) {
    await getState();
    await record.update(getChanges(record.getState()));
  }

  function replacePending(removedIds, added) {
    return updateState(({ pending }) => ({
      pending: [...pending.filter(({ id }) => !removedIds.includes(id)), ...added].sort(
        (a, b) => a.firesAt - b.firesAt,
      ),
    }));
  }

  const getPermission = async () => (await getState()).permission;
  const getIds = (notifications) => notifications.map(({ id }) => id);

  return {
    getPermission,
    async requestPermission() {
      await updateState(({ permission, promptAnswer }) => ({
        permission: permission === 'undetermined' ? promptAnswer : permission,
      }));
      return getPermission();
    },
    getScheduledIds: async () => getIds((await getState()).pending),
    schedule: (notifications) => replacePending(getIds(notifications), notifications),
    cancel: (id) => replacePending([id], []),
    dismissAll: () => updateState(() => ({ delivered: [] })),
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },

    getState,
    /** Sets `permission`, as the system's settings do, or the `promptAnswer` of the next prompt. */
    configure: (changes) => updateState(() => changes),
    simulateTap: () => tapListeners.forEach((listener) => listener()),
  };
}
