import { isUnauthenticated, NetworkError } from '../../api/errors';
import { MAX_BATCH_DELTA, MAX_BATCHES_PER_UPLOAD } from '../../api/journey';
import { clampCount } from '../../domain/projection';
import { createRetryLoop } from '../createRetryLoop';
import { joinUnsubscribes } from '../events';
import { StorageError } from '../records';
import { createJourneyView } from './createJourneyView';
import { createWriteQueue } from './createWriteQueue';
import { loadReplica } from './loadReplica';
import { sendBatches } from './sendBatches';

const UPLOAD_INTERVAL_MS = 10_000;
const MAX_CLOCK_SKEW_MS = 5 * 60_000;
// Timers measure elapsed time, so only a periodic check notices that the clock was changed.
const MAX_CLOCK_CHECK_DELAY_MS = 60_000;

function classifyError(error) {
  if (error instanceof NetworkError) return 'offline';
  return error instanceof StorageError ? 'storage' : 'server';
}

/** Creates the local-first journey of `userId`. docs/sync.md describes its state and protocol. */
export function createJourney({ services, client, userId }) {
  const { clock, network, appState, crashReports } = services;
  const view = createJourneyView(clock);
  const { getState, setState, subscribe } = view.store;
  const syncLoop = createRetryLoop(runSync);
  let replica = null;
  let loading = null;
  let applying = null;
  let isRunning = false;
  let unsubscribe = null;
  let clockTimer = null;
  let uploadProblem = null;
  let isStorageFailing = false;

  const showProblem = () => setState({ syncProblem: isStorageFailing ? 'storage' : uploadProblem });
  const writeQueue = createWriteQueue(services, (isFailing) => {
    isStorageFailing = isFailing;
    showProblem();
  });

  function refreshView() {
    if (!replica?.getSnapshot()) return;
    view.showReplica(replica);
    scheduleClockCheck();
  }

  function refreshStaleView() {
    if (view.getRemainingMs() === 0) refreshView();
  }

  function scheduleClockCheck() {
    clearTimeout(clockTimer);
    if (!isRunning) return;
    const delayMs = Math.min(view.getRemainingMs() || Infinity, MAX_CLOCK_CHECK_DELAY_MS);
    clockTimer = setTimeout(() => {
      refreshStaleView();
      scheduleClockCheck();
    }, delayMs);
  }

  async function loadOnce() {
    loading ??= loadReplica({ services, userId, writeQueue, onChange: refreshView });
    try {
      replica = await loading;
    } catch (error) {
      loading = null;
      throw error;
    }
    refreshStaleView();
  }

  /** Uploads the oldest sealed batches. Resolves true if others can be sent at once. */
  async function uploadOldestBatches() {
    const { queue } = replica;
    const batches = queue.getSealedBatches().slice(0, MAX_BATCHES_PER_UPLOAD);
    const sinceRevision = replica.getSinceRevision();
    if (!(await writeQueue.flush())) throw new StorageError('batches are not stored yet');

    const response = await sendBatches(client, { userId, batches, sinceRevision });
    if (!isRunning) return false;
    for (const { batch, error } of response.rejections) {
      queue.setAsideBatch(batch);
      crashReports.recordError(error, 'sync.rejectedBatch');
    }
    applying = replica.applyResponse(response, { sinceRevision, today: getState().today });
    await applying;

    const nextBatches = queue.getSealedBatches().slice(0, MAX_BATCHES_PER_UPLOAD);
    const isClockAhead = clock.now() - response.journey.serverNow > MAX_CLOCK_SKEW_MS;
    uploadProblem = isClockAhead && nextBatches.some((batch) => batch.isDeferred) ? 'clock' : null;
    return nextBatches.some((batch) => !batch.isDeferred);
  }

  function handleSyncError(error) {
    const problem = classifyError(error);
    const isExpected = problem === 'offline' || isUnauthenticated(error) || isStorageFailing;
    if (!isExpected && problem !== uploadProblem) crashReports.recordError(error, 'sync.upload');
    uploadProblem = problem;
    if (getState().status === 'loading') setState({ status: 'unavailable' });
  }

  async function runSync() {
    if (!isRunning) return true;
    try {
      await loadOnce();
      // An offline attempt would only seal the open batch and lengthen the queue.
      if (!network.isOnline()) throw new NetworkError('network.isOnline() is false');
      replica.queue.sealOpenBatch();
      let hasMoreBatches = true;
      while (hasMoreBatches && isRunning) hasMoreBatches = await uploadOldestBatches();
      if (replica.queue.hasPendingTaps()) syncLoop.runAfter(UPLOAD_INTERVAL_MS);
      return true;
    } catch (error) {
      handleSyncError(error);
      return false;
    } finally {
      showProblem();
    }
  }

  /** Uploads the queue and refreshes the snapshot. A failure sets `syncProblem`; it never rejects. */
  async function syncJourney() {
    refreshStaleView();
    await syncLoop.runNow();
  }

  function handleNetworkChange(isOnline) {
    refreshStaleView();
    if (isOnline) syncLoop.restart();
    else syncLoop.runNow();
  }

  function assertReady() {
    const { status } = getState();
    if (status !== 'ready') throw new Error(`journey status is ${status}, expected ready`);
  }

  function showCount(count) {
    view.showCount(replica.queue, count);
    syncLoop.runAfter(UPLOAD_INTERVAL_MS);
  }

  return {
    getState,
    subscribe,
    sync: syncJourney,

    /** Resolves true once every tap is stored, or false if a write failed. */
    flushWrites: writeQueue.flush,

    /** Resolves when storage has been read. The first sync continues in the background. */
    async start() {
      if (isRunning) return;
      isRunning = true;
      syncLoop.resume();
      writeQueue.resumeRetries();
      unsubscribe = joinUnsubscribes(
        network.subscribe(handleNetworkChange),
        appState.subscribe(syncJourney),
      );
      await loadOnce().catch(handleSyncError);
      scheduleClockCheck();
      syncJourney();
    },

    /** Resolves when pending writes have finished. A response that arrives later is ignored. */
    async stop() {
      isRunning = false;
      unsubscribe?.();
      clearTimeout(clockTimer);
      syncLoop.pause();
      writeQueue.pauseRetries();
      await Promise.allSettled([loading, applying]);
      await writeQueue.flush();
    },

    /** Adds `amount` to today's count as one undoable entry, without waiting for I/O. */
    addCount(amount = 1) {
      if (!Number.isInteger(amount) || amount < 1 || amount > MAX_BATCH_DELTA) {
        throw new RangeError(`amount must be an integer from 1 to ${MAX_BATCH_DELTA}`);
      }
      assertReady();
      refreshStaleView();
      const { today, goal, count: previousCount } = getState();
      const count = clampCount(previousCount + amount);
      const didCompleteGoal = previousCount < goal && count >= goal;
      if (count > previousCount) replica.queue.addEntry(today, count - previousCount);
      showCount(count);
      if (didCompleteGoal) syncJourney();
      return { count, goal, didCompleteGoal };
    },

    /** Removes the last entry made on this device today, if there is one. */
    undo() {
      refreshStaleView();
      const { today, count, undoAmount } = getState();
      if (undoAmount === 0) return;
      replica.queue.undoEntry(today);
      showCount(clampCount(count - undoAmount));
    },

    /** Resolves with every date. If stored history is damaged, it rejects and starts a refetch. */
    async loadHistory() {
      assertReady();
      return replica.loadHistory().catch((error) => {
        syncJourney();
        throw error;
      });
    },
  };
}
