import { MAX_BATCH_DELTA } from '../../api/journey';
import { EMPTY_UNDO_STACK, getUndoAmount, popEntry, pushEntry } from '../../domain/undoStack';
import { getQueueKey, readRecord } from '../records';

const isValidBatch = ({ id, date, delta }) =>
  typeof id === 'string' && typeof date === 'string' && Number.isInteger(delta);

const isValidOpenRecord = ({ batch, undoStack }) =>
  (batch === null || isValidBatch(batch)) && undoStack.runs.every(Array.isArray);

const isValidSealedRecord = ({ batches, rejectedBatches }) =>
  batches.every(isValidBatch) && Array.isArray(rejectedBatches);

/**
 * Loads the unsent taps of `userId`. A tap rewrites only the open record, which holds the open
 * batch together with the undo stack. The sealed record holds the batches whose delta is final.
 * Every method updates memory at once and leaves the I/O to `writeQueue`.
 *
 * @param {object} options
 * @param {string[]} options.acknowledgedIds Batches that the stored snapshot already includes.
 */
export async function loadTapQueue({ services, userId, writeQueue, acknowledgedIds }) {
  const openKey = getQueueKey(userId, 'open');
  const sealedKey = getQueueKey(userId, 'sealed');
  const [openRecord, sealedRecord] = await Promise.all([
    readRecord(services, openKey, isValidOpenRecord),
    readRecord(services, sealedKey, isValidSealedRecord),
  ]);
  let openBatch = openRecord?.batch ?? null;
  let undoStack = openRecord?.undoStack ?? EMPTY_UNDO_STACK;
  let sealedBatches = sealedRecord?.batches ?? [];
  let rejectedBatches = sealedRecord?.rejectedBatches ?? [];

  const saveOpenRecord = () => writeQueue.enqueueWrite(openKey, { batch: openBatch, undoStack });

  function saveSealedBatches(batches) {
    sealedBatches = batches;
    writeQueue.enqueueWrite(sealedKey, { batches, rejectedBatches });
  }

  function sealOpenBatch() {
    if (!openBatch) return;
    // A kill between the two writes below leaves the batch in both records.
    const isSealed = sealedBatches.some(({ id }) => id === openBatch.id);
    if (openBatch.delta !== 0 && !isSealed) saveSealedBatches([...sealedBatches, openBatch]);
    openBatch = null;
    saveOpenRecord();
  }

  function addDelta(date, delta, nextUndoStack) {
    if (openBatch?.date !== date || Math.abs(openBatch.delta + delta) > MAX_BATCH_DELTA) {
      sealOpenBatch();
      openBatch = { id: services.createUuid(), date, delta: 0 };
    }
    openBatch = { ...openBatch, delta: openBatch.delta + delta };
    undoStack = nextUndoStack;
    saveOpenRecord();
  }

  /** Undoing an entry that no longer counts on its date would remove other taps. */
  function clearUndoStack(removedBatches) {
    if (!removedBatches.some(({ date }) => date === undoStack.date)) return;
    undoStack = EMPTY_UNDO_STACK;
    saveOpenRecord();
  }

  /** Drops the batches in `droppedIds`, and flags those in `deferredIds`. */
  function settleBatches(droppedIds, deferredIds) {
    const batches = sealedBatches
      .filter(({ id }) => !droppedIds.includes(id))
      .map((batch) =>
        deferredIds.includes(batch.id) && !batch.isDeferred
          ? { ...batch, isDeferred: true }
          : batch,
      );
    if (sealedBatches.some((batch, index) => batch !== batches[index])) saveSealedBatches(batches);
  }

  sealOpenBatch();
  settleBatches(acknowledgedIds, []);

  return {
    sealOpenBatch,
    settleBatches,
    getSealedBatches: () => sealedBatches,
    getBatches: () => (openBatch ? [...sealedBatches, openBatch] : sealedBatches),
    hasPendingTaps: () => sealedBatches.length > 0 || Boolean(openBatch?.delta),
    getUndoAmount: (date) => getUndoAmount(undoStack, date),

    addEntry(date, amount) {
      addDelta(date, amount, pushEntry(undoStack, date, amount));
    },

    /** Requires `getUndoAmount(date) > 0`. */
    undoEntry(date) {
      addDelta(date, -getUndoAmount(undoStack, date), popEntry(undoStack));
    },

    /** Keeps a batch that the server refuses in storage, but out of uploads and counts. */
    setAsideBatch(batch) {
      clearUndoStack([batch]);
      rejectedBatches = [...rejectedBatches, batch];
      saveSealedBatches(sealedBatches.filter(({ id }) => id !== batch.id));
    },

    /**
     * Once a deferred batch is dated after `today`, moves every such batch to `today`, so that a
     * tap and its undo stay together. Ids are kept: the server may have applied an earlier send.
     * @returns {boolean} Whether any batch moved.
     */
    moveDeferredBatches(today) {
      const isFuture = ({ date }) => date > today;
      if (!sealedBatches.some((batch) => batch.isDeferred && isFuture(batch))) return false;
      sealOpenBatch();
      clearUndoStack(sealedBatches.filter(isFuture));
      saveSealedBatches(
        sealedBatches.map((batch) =>
          isFuture(batch) ? { id: batch.id, date: today, delta: batch.delta } : batch,
        ),
      );
      return true;
    },
  };
}
