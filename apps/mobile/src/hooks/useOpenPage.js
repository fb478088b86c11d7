import { useTranslation } from 'react-i18next';

import { useServices } from '../context/ServicesContext';
import { useOpenUrl } from './useOpenUrl';

/** Returns a function that opens one of the API's pages, such as '/terms', in the browser. */
export function useOpenPage() {
  const { apiUrl } = useServices();
  const openUrl = useOpenUrl();
  const { i18n } = useTranslation();
  return (path) => openUrl(`${apiUrl}${path}?lang=${i18n.language}`);
}
