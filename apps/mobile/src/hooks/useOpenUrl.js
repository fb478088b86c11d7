import { useServices } from '../context/ServicesContext';
import { useOutcomeToast } from './useOutcomeToast';

/** Returns a function that opens a URL, or shows a toast on a phone whose browser is blocked. */
export function useOpenUrl() {
  const { links } = useServices();
  const showOutcome = useOutcomeToast();
  return (url) => showOutcome(links.openUrl(url));
}
