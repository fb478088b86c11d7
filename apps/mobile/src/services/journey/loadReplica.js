import { projectHistory } from '../../domain/projection';
import { loadTapQueue } from './loadTapQueue';
import { expandSnapshot, loadSnapshot, MissingHistoryError, saveSnapshot } from './snapshotStorage';

const ACKNOWLEDGED_STATUSES = ['applied', 'duplicate'];

/**
 * Loads this device's copy of the journey: the server's last snapshot and the taps that it does
 * not include. No batch is ever in both, in memory or after a kill.
 * @param {object} options
 * @param {() => void} options.onChange Called synchronously when a response has been applied.
 */
export async function loadReplica({ services, userId, writeQueue, onChange }) {
  let snapshot = await loadSnapshot(services, userId);
  let isHistoryIntact = snapshot !== null;
  const acknowledgedIds = snapshot?.acknowledgedIds ?? [];
  const queue = await loadTapQueue({ services, userId, writeQueue, acknowledgedIds });

  function rethrowAndRequestHistory(error) {
    if (error instanceof MissingHistoryError) isHistoryIntact = false;
    throw error;
  }

  return {
    queue,
    getSnapshot: () => snapshot,
    getSinceRevision: () => (isHistoryIntact ? snapshot.revision : 0),

    /** Stores the response with its acknowledged ids in one record, then drops those batches. */
    async applyResponse({ journey, results }, { sinceRevision, today }) {
      const getIds = (statuses) =>
        results.filter(({ status }) => statuses.includes(status)).map(({ id }) => id);
      const droppedIds = getIds(ACKNOWLEDGED_STATUSES);
      const pendingDates = queue
        .getBatches()
        .filter(({ id }) => !droppedIds.includes(id))
        .map(({ date }) => date);

      snapshot = await saveSnapshot(services, userId, {
        journey,
        previous: sinceRevision === 0 ? null : snapshot,
        acknowledgedIds: droppedIds,
        pendingDates: [...pendingDates, today ?? journey.today],
      }).catch(rethrowAndRequestHistory);
      isHistoryIntact ||= sinceRevision === 0;
      queue.settleBatches(droppedIds, getIds(['deferred']));
      onChange();
    },

    async loadHistory() {
      // Read together: a response that is applied during the await moves batches between the two.
      const batches = queue.getBatches();
      const history = await expandSnapshot(services, userId, snapshot).catch(
        rethrowAndRequestHistory,
      );
      return projectHistory(history, batches, services.clock.now());
    },
  };
}
