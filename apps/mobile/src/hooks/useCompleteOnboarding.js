import { useTranslation } from 'react-i18next';

import { useServices } from '../context/ServicesContext';
import { createUserStorage } from '../services/createUserStorage';
import { saveFirstReminder } from '../services/reminders/reminderRecord';
import { createTimeZoneOfferRecord } from '../services/timeZoneOfferRecord';
import { useAction } from './useAction';

/** Returns the action that creates the journey. It goes on whatever the permission's answer is. */
export function useCompleteOnboarding({ displayName, timeZone, reminderTime }) {
  const services = useServices();
  const { auth, device, reminderScheduler } = services;
  const { i18n } = useTranslation();

  return useAction(async ({ shouldRequestPermission }) => {
    const userStorage = createUserStorage(services, auth.getState().userId);
    await saveFirstReminder(services, userStorage, reminderTime);
    // The user has just chosen a zone, so Home must not offer the device's.
    await createTimeZoneOfferRecord(services, userStorage).update({
      settledTimeZone: device.getTimeZone(),
    });
    if (shouldRequestPermission) await reminderScheduler.requestPermission();
    await auth.completeOnboarding({ displayName, timeZone, language: i18n.language });
  });
}
