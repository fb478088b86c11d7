import { useRef, useState } from 'react';

/**
 * Tracks an async action that touches no query cache. `run` never rejects: a failure is in `error`.
 * @returns {{run: Function, reset: () => void, isPending: boolean, error: Error | null}}
 */
export function useAction(action) {
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState(null);
  // Two calls can arrive before the render that updates `isPending`.
  const isRunning = useRef(false);

  async function runAction(...actionArguments) {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsPending(true);
    setError(null);
    try {
      await action(...actionArguments);
    } catch (actionError) {
      setError(actionError);
    } finally {
      isRunning.current = false;
      setIsPending(false);
    }
  }

  return { run: runAction, reset: () => setError(null), isPending, error };
}
