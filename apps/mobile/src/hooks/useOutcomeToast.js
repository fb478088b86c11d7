import { useToast } from '../context/ToastContext';
import { getErrorMessage } from '../locales/errorMessage';

/**
 * Returns `showOutcome(promise, getMessage?)`, which shows the promise's error, or the message for
 * its result. Unlike a mutation's callbacks, it also works for a row that the action removes.
 */
export function useOutcomeToast() {
  const showToast = useToast();
  return (promise, getMessage) =>
    promise.then(
      (result) => getMessage && showToast(getMessage(result)),
      (error) => showToast(getErrorMessage(error)),
    );
}
