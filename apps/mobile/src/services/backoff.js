const FIRST_DELAY_MS = 2_000;
const MAX_DELAY_MS = 60_000;

/** Returns the delay in ms before the 0-based retry `attempt`: exponential, with 50% jitter. */
export function getBackoffDelay(attempt) {
  const ceiling = Math.min(FIRST_DELAY_MS * 2 ** attempt, MAX_DELAY_MS);
  return Math.round(ceiling * (1 - Math.random() / 2));
}
