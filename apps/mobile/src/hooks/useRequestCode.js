import { useTranslation } from 'react-i18next';

import { requestSignInCode } from '../api/auth';
import { useServices } from '../context/ServicesContext';
import { useAction } from './useAction';

/** Returns the action that mails a sign-in code, and then calls `onSent({email, sentAt})`. */
export function useRequestCode(onSent) {
  const { auth, clock } = useServices();
  const { i18n } = useTranslation();

  return useAction(async (email) => {
    await requestSignInCode(auth.client, { email, language: i18n.language });
    onSent({ email, sentAt: clock.now() });
  });
}
