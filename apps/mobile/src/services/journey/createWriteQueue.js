import { createRetryLoop } from '../createRetryLoop';
import { writeRecord } from '../records';

/**
 * Writes records in the order given and retries a failed write, so storage always holds a state
 * that memory once had. Consecutive waiting writes to one key collapse into the last.
 * @param {(isFailing: boolean) => void} onFailingChange
 */
export function createWriteQueue(services, onFailingChange) {
  const pendingWrites = [];
  let isFailing = false;

  function setFailing(value) {
    if (value === isFailing) return;
    isFailing = value;
    onFailingChange(value);
  }

  const loop = createRetryLoop(async () => {
    while (pendingWrites.length > 0) {
      const write = pendingWrites.shift();
      try {
        await writeRecord(services, write.key, write.record);
      } catch (error) {
        pendingWrites.unshift(write);
        if (!isFailing) services.crashReports.recordError(error, 'storage.write');
        setFailing(true);
        return false;
      }
    }
    setFailing(false);
    return true;
  });

  return {
    enqueueWrite(key, record) {
      if (pendingWrites.at(-1)?.key === key) pendingWrites.pop();
      pendingWrites.push({ key, record });
      loop.runNow();
    },
    /** Resolves true once every earlier write is stored, or false if one failed. */
    flush: loop.runNow,
    pauseRetries: loop.pause,
    resumeRetries: loop.resume,
  };
}
