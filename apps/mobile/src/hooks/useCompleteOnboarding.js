import { useTranslation } from 'react-i18next';

import { useServices } from '../context/ServicesContext';
import { useAction } from './useAction';

/** Returns the action that creates the journey. It goes on whatever the permission's answer is. */
export function useCompleteOnboarding({ displayName, timeZone }) {
  const { auth, notifications } = useServices();
  const { i18n } = useTranslation();

  return useAction(async ({ shouldRequestPermission }) => {
    if (shouldRequestPermission) await notifications.requestPermission();
    await auth.completeOnboarding({ displayName, timeZone, language: i18n.language });
  });
}
