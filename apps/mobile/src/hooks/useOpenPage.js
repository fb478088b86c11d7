import { useTranslation } from 'react-i18next';

import { useServices } from '../context/ServicesContext';

/** Returns a function that opens one of the API's pages, such as '/terms', in the browser. */
export function useOpenPage() {
  const { apiUrl, links } = useServices();
  const { i18n } = useTranslation();
  return (path) => links.openUrl(`${apiUrl}${path}?lang=${i18n.language}`);
}
