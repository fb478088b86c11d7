import { useTranslation } from 'react-i18next';

import { BackHeader, Button, EmptyState, ErrorText, Screen } from '../../components/common';
import { useCompleteOnboarding } from '../../hooks/useCompleteOnboarding';
import { useFormat } from '../../hooks/useFormat';
import { getErrorMessage } from '../../locales/errorMessage';

export function NotificationsScreen({ route }) {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const onboarding = useCompleteOnboarding(route.params);

  const footer = (
    <>
      <ErrorText message={onboarding.error && getErrorMessage(onboarding.error)} />
      <Button
        label={t('onboarding.allowNotifications')}
        isLoading={onboarding.isPending}
        onPress={() => onboarding.run({ shouldRequestPermission: true })}
      />
      <Button
        variant="quiet"
        label={t('common.notNow')}
        disabled={onboarding.isPending}
        onPress={() => onboarding.run({ shouldRequestPermission: false })}
      />
    </>
  );

  return (
    <Screen header={<BackHeader />} footer={footer}>
      <EmptyState
        icon="notifications-outline"
        title={t('onboarding.notificationsTitle')}
        message={t('onboarding.notificationsMessage', {
          time: formatTime(route.params.reminderTime),
        })}
      />
    </Screen>
  );
}
