import { ApiError, NetworkError } from '../api/errors';
import { i18n } from './i18n';

/** Returns the text that the user sees for a failed operation. */
export function getErrorMessage(error) {
  if (error instanceof NetworkError) return i18n.t('errors.network');
  if (error instanceof ApiError) return i18n.t(`errors.${error.code}`, error.message);
  return i18n.t('errors.internal');
}
