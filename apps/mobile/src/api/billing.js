/**
 * @param {object} submission
 * @param {string} submission.userId The account that the receipt is for.
 * @param {string} submission.receipt
 * @param {boolean} submission.keepHolder Refuses a subscription that another account holds.
 */
export async function submitReceipt(client, { userId, receipt, keepHolder }) {
  await client.post('/billing/receipts', { receipt, keepHolder }, { userId });
}
