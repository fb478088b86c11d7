import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../context/ServicesContext';
import { useUser } from '../context/UserContext';
import { isKnownTimeZone } from '../domain/calendar';
import { areTimeZonesEquivalent } from '../domain/timeZoneComparison';
import { getTimeZoneLabel } from '../locales/timeZones';
import { createTimeZoneOfferRecord } from '../services/timeZoneOfferRecord';
import { useUpdateAccount } from './useAccount';
import { useIsOnline } from './useIsOnline';
import { useJourney } from './useJourney';
import { useOutcomeToast } from './useOutcomeToast';
import { useStore } from './useStore';

/** Returns the zone that the user chose last, which may not be in force yet. */
export function useChosenTimeZone() {
  return useJourney(({ calendar }) => calendar.pendingTimeZone ?? calendar.timeZone);
}

/** Returns `changeTimeZone(timeZone)`, which tells its outcome in a toast, and `isPending`. */
export function useChangeTimeZone() {
  const { t, i18n } = useTranslation();
  const showOutcome = useOutcomeToast();
  const currentTimeZone = useJourney(({ calendar }) => calendar.timeZone);
  const { mutateAsync, isPending } = useUpdateAccount();

  async function changeTimeZone(timeZone) {
    const outcome = timeZone === currentTimeZone ? 'kept' : 'pending';
    const zone = getTimeZoneLabel(timeZone, i18n.language);
    await showOutcome(mutateAsync({ timeZone }), () => t(`settings.timeZone.${outcome}`, { zone }));
  }

  return { changeTimeZone, isPending };
}

/**
 * Returns a Home notice while the device is in a zone that differs from the profile's and has not
 * been declined, or else null. Accepting needs the server, so it is null offline.
 */
export function useTimeZoneNotice() {
  const { t, i18n } = useTranslation();
  const services = useServices();
  const { appState, device, clock } = services;
  const { storage } = useUser();
  const isOnline = useIsOnline();
  const chosenTimeZone = useChosenTimeZone();
  const { changeTimeZone, isPending } = useChangeTimeZone();
  const timeZone = useSyncExternalStore(appState.subscribe, device.getTimeZone);
  const [record] = useState(() => createTimeZoneOfferRecord(services, storage));
  const isUnsettled = useStore(record, (state) => !!state && state.settledTimeZone !== timeZone);
  const isDifferent = useMemo(
    () =>
      isKnownTimeZone(timeZone) && !areTimeZonesEquivalent(timeZone, chosenTimeZone, clock.now()),
    [timeZone, chosenTimeZone, clock],
  );

  useEffect(() => {
    record.load();
  }, [record]);

  // A zone that the user then chooses in Settings is deliberate, and must not start an offer.
  useEffect(() => {
    if (isUnsettled && !isDifferent) record.update({ settledTimeZone: timeZone });
  }, [isUnsettled, isDifferent, record, timeZone]);

  if (!isUnsettled || !isDifferent || !isOnline) return null;
  return {
    icon: 'globe-outline',
    message: t('settings.timeZone.offer', { zone: getTimeZoneLabel(timeZone, i18n.language) }),
    action: {
      label: t(isPending ? 'settings.timeZone.saving' : 'settings.timeZone.accept'),
      onPress: () => !isPending && changeTimeZone(timeZone),
    },
    onDismiss: () => record.update({ settledTimeZone: timeZone }),
  };
}
