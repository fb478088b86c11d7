import { useState } from 'react';

/**
 * Tracks an async action that touches no query cache. `run` never rejects: a failure is in `error`.
 * @returns {{run: Function, reset: () => void, isPending: boolean, error: Error | null}}
 */
export function useAction(action) {
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState(null);

  async function run(...actionArguments) {
    if (isPending) return;
    setIsPending(true);
    setError(null);
    try {
      await action(...actionArguments);
    } catch (actionError) {
      setError(actionError);
    } finally {
      setIsPending(false);
    }
  }

  return { run, reset: () => setError(null), isPending, error };
}
