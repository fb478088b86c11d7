import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../context/ServicesContext';
import { useToast } from '../context/ToastContext';
import { useUser } from '../context/UserContext';
import { useAccount, useUpdateAccount } from './useAccount';
import { useIsOnline } from './useIsOnline';

/** Returns a function that sets the language preference, which can reload the app. */
export function useChangeLanguage() {
  const { t } = useTranslation();
  const { preferences } = useServices();
  const { journey } = useUser();
  const showToast = useToast();

  return async function changeLanguage(language) {
    // A reload would lose the taps that only memory holds.
    if (await journey.flushWrites()) await preferences.update({ language });
    else showToast(t('settings.language.storageFailed'));
  };
}

/**
 * Sends the app's language to the account, for mail and pushes. A failure is retried at the next
 * reconnect or account fetch.
 */
export function useAccountLanguageSync() {
  const { language } = useTranslation().i18n;
  const { data: account, dataUpdatedAt } = useAccount();
  const { mutate } = useUpdateAccount();
  const isOnline = useIsOnline();
  // Without it, two phones in different languages would answer each other's change without end.
  const sentLanguage = useRef(null);

  useEffect(() => {
    if (!isOnline || !account || [account.language, sentLanguage.current].includes(language))
      return;
    sentLanguage.current = language;
    mutate({ language }, { onError: () => (sentLanguage.current = null) });
  }, [account, dataUpdatedAt, isOnline, language, mutate]);
}
