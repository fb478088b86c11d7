import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import { useNotificationPermission } from '../../hooks/useReminders';
import { Banner } from '../common';

/** Says why reminders cannot arrive, and leads to the prompt or to the system's settings. */
export function PermissionBanner() {
  const { t } = useTranslation();
  const { links, reminderScheduler } = useServices();
  const permission = useNotificationPermission();
  const action = {
    undetermined: {
      label: t('onboarding.allowNotifications'),
      onPress: reminderScheduler.requestPermission,
    },
    denied: { label: t('common.openSettings'), onPress: links.openSystemSettings },
  }[permission];
  if (!action) return null;

  return (
    <Banner
      icon="notifications-off-outline"
      title={t('reminders.permission.title')}
      message={t(`reminders.permission.${permission}`)}
      action={action}
    />
  );
}
