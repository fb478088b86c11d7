import { isInputRejected } from '../../api/errors';
import { uploadBatches } from '../../api/journey';

/**
 * Uploads `batches`. After a 400 or 413 it sends them singly, to find the ones that the server
 * refuses. Only the last journey is returned: an earlier one can include a batch whose response
 * was lost and which is not acknowledged yet, and would show that batch twice.
 */
export async function sendBatches(client, { userId, batches, sinceRevision }) {
  const upload = (subset) => uploadBatches(client, { userId, batches: subset, sinceRevision });
  try {
    return { ...(await upload(batches)), rejections: [] };
  } catch (error) {
    if (!isInputRejected(error) || batches.length === 0) throw error;
  }

  // If the server also refuses an empty upload, no batch is at fault and this call throws.
  const outcome = { ...(await upload([])), rejections: [] };
  for (const batch of batches) {
    try {
      const { journey, results } = await upload([batch]);
      outcome.journey = journey;
      outcome.results.push(...results);
    } catch (error) {
      if (!isInputRejected(error)) throw error;
      outcome.rejections.push({ batch, error });
    }
  }
  return outcome;
}
