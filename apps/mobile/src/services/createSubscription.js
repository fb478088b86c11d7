import { submitReceipt } from '../api/billing';
import { isInputRejected } from '../api/errors';
import { BillingError } from './adapters/billing';
import { createRetryLoop } from './createRetryLoop';
import { createStoredRecord } from './createStoredRecord';
import { joinUnsubscribes, subscribeToForeground, subscribeToReconnect } from './events';

const FAILED_SYNC_PROBLEMS = ['offline', 'server'];

const DEFAULT_RECORD = {
  /** Submissions that the server has not answered, oldest first, each `{receipt, keepHolder}`. */
  queue: [],
  lastAnsweredReceipt: null,
};

/** Carries the store's receipts to the server, which alone decides who has Premium. */
export function createSubscription({ services, client, storage, journey, userId }) {
  const { billing, appState, network, clock, crashReports } = services;
  const record = createStoredRecord({ ...services, storage }, 'receipts', DEFAULT_RECORD);
  const submitLoop = createRetryLoop(submitQueue);
  const rejections = new WeakMap();
  let unsubscribe = null;

  const getQueue = () => record.getState().queue;

  async function submitQueue() {
    while (getQueue().length > 0) {
      const [submission] = getQueue();
      try {
        await submitReceipt(client, { ...submission, userId });
        await journey.sync();
        // The phone learns of the period only from the journey, so the receipt waits for that too.
        if (FAILED_SYNC_PROBLEMS.includes(journey.getState().syncProblem)) return false;
      } catch (error) {
        if (!isInputRejected(error)) return false;
        rejections.set(submission, error);
      }
      await record.update({ queue: getQueue().slice(1), lastAnsweredReceipt: submission.receipt });
    }
    return true;
  }

  /** Stores and submits a receipt that the user asked for. Rejects only if the server refuses it. */
  async function claimReceipt(receipt) {
    const submission = { receipt, keepHolder: false };
    await record.load();
    await record.update({ queue: [...getQueue(), submission] });
    await submitLoop.runNow();
    if (rejections.has(submission)) throw rejections.get(submission);
  }

  function reportUnexpectedError(error) {
    if (!(error instanceof BillingError)) crashReports.recordError(error, 'billing.entitlement');
  }

  async function enqueueNewReceipt() {
    const receipt = (await billing.getEntitlement().catch(reportUnexpectedError))?.receipt;
    const { queue, lastAnsweredReceipt } = record.getState();
    const isKnown =
      receipt === lastAnsweredReceipt || queue.some((entry) => entry.receipt === receipt);
    if (!receipt || isKnown) return;
    await record.update({ queue: [...queue, { receipt, keepHolder: true }] });
  }

  /** Picks up a renewal, a refund or an approved purchase, and resubmits stored receipts. */
  async function refreshEntitlement() {
    await record.load();
    await enqueueNewReceipt();
    await submitLoop.restart();
  }

  function subscribeToExpiry(listener) {
    let wasPremium = journey.getState().isPremium;
    return journey.subscribe(({ isPremium }) => {
      if (wasPremium && !isPremium) listener();
      wasPremium = isPremium;
    });
  }

  return {
    getState: record.getState,
    subscribe: record.subscribe,
    refresh: refreshEntitlement,

    async start() {
      submitLoop.resume();
      unsubscribe = joinUnsubscribes(
        subscribeToForeground(appState, refreshEntitlement),
        subscribeToReconnect(network, refreshEntitlement),
        // A period can end while the app is open, and the store then holds its renewal.
        subscribeToExpiry(refreshEntitlement),
      );
      await refreshEntitlement();
    },

    stop() {
      unsubscribe?.();
      submitLoop.pause();
    },

    async purchase(planId) {
      await claimReceipt((await billing.purchase(planId)).receipt);
    },

    /** Moves the store account's subscription to this user. Resolves false if none is active. */
    async restore() {
      const entitlement = await billing.restore();
      if (!entitlement || Date.parse(entitlement.expiresAt) <= clock.now()) return false;
      await claimReceipt(entitlement.receipt);
      return true;
    },
  };
}
