import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useUser } from '../../context/UserContext';
import { useAction } from '../../hooks/useAction';
import { getErrorMessage } from '../../locales/errorMessage';
import { Button, EmptyState, ErrorText } from '../common';

/** @param {{status: 'premiumRequired' | 'suspended'}} props */
export function LockPremiumRequired({ status }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { lock } = useUser();
  const disableLock = useAction(() => lock.setEnabled(false));
  const isSuspended = status === 'suspended';

  return (
    <EmptyState
      icon={isSuspended ? 'lock-open' : 'lock-closed'}
      title={t(`appLock.status.${status}.title`)}
      message={t(`appLock.status.${status}.message`)}
    >
      <ErrorText message={disableLock.error && getErrorMessage(disableLock.error)} />
      <Button
        label={t(`appLock.status.${status}.action`)}
        onPress={() => navigation.navigate('Paywall')}
      />
      {isSuspended && (
        <Button variant="quiet" label={t('appLock.turnOff')} onPress={disableLock.run} />
      )}
    </EmptyState>
  );
}
