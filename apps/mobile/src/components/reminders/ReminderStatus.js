import { useTranslation } from 'react-i18next';

import { getDaysBetween } from '../../domain/calendar';
import { useFormat } from '../../hooks/useFormat';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useJourney } from '../../hooks/useJourney';
import { useNextReminder, useReminders } from '../../hooks/useReminders';
import { Text } from '../common';

const RELATIVE_DAYS = ['today', 'tomorrow'];

/** Tells when the next reminder fires, and whether an edit is still only on this phone. */
export function ReminderStatus() {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormat();
  const today = useJourney((journey) => journey.today);
  const nextReminder = useNextReminder();
  const { isDirty, syncError } = useReminders();
  const isOnline = useIsOnline();

  function describeOccurrence({ date, time }) {
    const day = RELATIVE_DAYS[getDaysBetween(today, date)] ?? 'later';
    return t(`reminders.next.${day}`, { date: formatDate(date, 'full'), time: formatTime(time) });
  }

  return (
    <>
      {nextReminder && (
        <Text variant="label" color="textSecondary" isCentered>
          {describeOccurrence(nextReminder)}
        </Text>
      )}
      {isDirty && (!isOnline || syncError) && (
        <Text variant="caption" color="textSecondary" isCentered>
          {t('reminders.savedLocally')}
        </Text>
      )}
    </>
  );
}
