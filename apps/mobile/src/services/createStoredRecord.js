import { createStore } from './createStore';
import { readRecord, writeRecord } from './records';

/**
 * A small object that is held in memory and mirrored to one storage key. Its state is null until
 * `load` resolves. A storage failure is reported and leaves the state in memory usable.
 */
export function createStoredRecord(services, key, defaults) {
  const store = createStore(null);
  const reportError = (error) => void services.crashReports.recordError(error, 'storage.record');
  let lastWrite = Promise.resolve();

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    async load() {
      const record = await readRecord(services, key, () => true).catch(reportError);
      store.setState({ ...defaults, ...record });
    },
    async update(changes) {
      store.setState(changes);
      lastWrite = writeRecord(services, key, store.getState()).catch(reportError);
      await lastWrite;
    },
    /** Resolves when the last `update` has been written, or has failed. */
    waitForWrite: () => lastWrite,
  };
}
