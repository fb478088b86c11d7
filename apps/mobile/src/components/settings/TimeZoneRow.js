import { useTranslation } from 'react-i18next';

import { useJourney } from '../../hooks/useJourney';
import { useChangeTimeZone, useChosenTimeZone } from '../../hooks/useTimeZone';
import { getTimeZoneLabel } from '../../locales/timeZones';
import { TimeZoneSheet } from '../timeZone/TimeZoneSheet';
import { SheetRow } from './SheetRow';

export function TimeZoneRow() {
  const { t, i18n } = useTranslation();
  const { timeZone, pendingTimeZone } = useJourney((journey) => journey.calendar);
  const chosenTimeZone = useChosenTimeZone();
  const { changeTimeZone, isPending } = useChangeTimeZone();

  function getCaption() {
    if (isPending) return t('settings.timeZone.saving');
    const zone = getTimeZoneLabel(timeZone, i18n.language);
    if (!pendingTimeZone) return zone;
    const pendingZone = getTimeZoneLabel(pendingTimeZone, i18n.language);
    return t('settings.timeZone.transition', { zone, pendingZone });
  }

  return (
    <SheetRow
      icon="globe-outline"
      title={t('timeZone.title')}
      caption={getCaption()}
      disabled={isPending}
      needsConnection
      renderSheet={(onClose) => (
        <TimeZoneSheet value={chosenTimeZone} onChange={changeTimeZone} onClose={onClose} />
      )}
    />
  );
}
