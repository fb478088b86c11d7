import { getBackoffDelay } from './backoff';

/**
 * Runs `task` one call at a time, and again with backoff until it succeeds.
 * @param {() => Promise<boolean>} task Resolves false to ask for a retry.
 */
export function createRetryLoop(task) {
  let timer = null;
  let failureCount = 0;
  let isPaused = false;
  let lastRun = Promise.resolve();
  let queuedRun = null;

  function cancelTimer() {
    clearTimeout(timer);
    timer = null;
  }

  function runAfter(delayMs) {
    if (!isPaused) timer ??= setTimeout(runNow, delayMs);
  }

  async function runTask() {
    queuedRun = null;
    cancelTimer();
    const didSucceed = await task();
    if (didSucceed) {
      failureCount = 0;
    } else {
      cancelTimer();
      runAfter(getBackoffDelay(failureCount));
      failureCount += 1;
    }
    return didSucceed;
  }

  function runNow() {
    queuedRun ??= lastRun.then(runTask, runTask);
    lastRun = queuedRun;
    return queuedRun;
  }

  return {
    /** Resolves with the result of a run that starts after this call. Waiting callers share it. */
    runNow,
    /** Schedules a run, unless one is scheduled already. */
    runAfter,
    /** Resets the backoff, then acts as `runNow`. */
    restart() {
      failureCount = 0;
      return runNow();
    },
    /** Stops timed runs until `resume`. */
    pause() {
      isPaused = true;
      cancelTimer();
    },
    resume() {
      isPaused = false;
    },
  };
}
