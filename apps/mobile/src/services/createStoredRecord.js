import { createStore } from './createStore';
import { readRecord, writeRecord } from './records';

/**
 * A small object that is held in memory and mirrored to one storage key. Its state is null until
 * `load` resolves. A storage failure is reported and leaves the state in memory usable. Nothing is
 * written before a read has succeeded, so the defaults never replace a stored value.
 */
export function createStoredRecord(services, key, defaults) {
  const store = createStore(null);
  const reportError = (error) => void services.crashReports.recordError(error, 'storage.record');
  let reading = null;
  let isRead = false;
  let changesBeforeRead = {};
  let lastWrite = Promise.resolve();

  async function readState() {
    const record = await readRecord(services, key, () => true).catch(reportError);
    isRead = record !== undefined;
    if (!isRead) reading = null;
    store.setState({ ...defaults, ...record, ...changesBeforeRead });
  }

  const load = () => (reading ??= readState());

  async function writeState() {
    if (!isRead) await load();
    if (isRead) await writeRecord(services, key, store.getState()).catch(reportError);
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    /** Reads storage once. A call after a failed read tries again. */
    load,
    async update(changes) {
      if (!isRead) changesBeforeRead = { ...changesBeforeRead, ...changes };
      store.setState(changes);
      lastWrite = writeState();
      await lastWrite;
    },
    /** Resolves when the last `update` has been written, or has failed. */
    waitForWrite: () => lastWrite,
  };
}
