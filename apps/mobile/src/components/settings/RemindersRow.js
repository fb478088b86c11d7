import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getEnabledTimes } from '../../domain/reminders';
import { useFormat } from '../../hooks/useFormat';
import { useNotificationPermission, useReminders } from '../../hooks/useReminders';
import { ListRow } from '../common';

export function RemindersRow() {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const navigation = useNavigation();
  const { settings } = useReminders();
  const permission = useNotificationPermission();

  function getCaption() {
    const times = getEnabledTimes(settings.reminders);
    if (times.length === 0) return t('reminders.off');
    if (permission && permission !== 'granted') return t('reminders.permission.title');
    return times.map(formatTime).join(t('reminders.timeSeparator'));
  }

  return (
    <ListRow
      icon="alarm-outline"
      title={t('reminders.title')}
      caption={settings && getCaption()}
      onPress={() => navigation.navigate('Reminders')}
    />
  );
}
