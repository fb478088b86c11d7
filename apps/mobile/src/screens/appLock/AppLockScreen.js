import { useTranslation } from 'react-i18next';

import { LockControls } from '../../components/appLock/LockControls';
import { LockPermissions } from '../../components/appLock/LockPermissions';
import { LockPremiumRequired } from '../../components/appLock/LockPremiumRequired';
import { BackHeader, ErrorState, LoadingState, Screen } from '../../components/common';
import { useUser } from '../../context/UserContext';
import { useAppLock } from '../../hooks/useAppLock';

function AppLockContent() {
  const { lock } = useUser();
  const { status, isEnabled, permissions, selection, hasReadFailed } = useAppLock();

  if (status === 'premiumRequired' || status === 'suspended') {
    return <LockPremiumRequired status={status} />;
  }
  if (!permissions) return hasReadFailed ? <ErrorState onRetry={lock.refresh} /> : <LoadingState />;
  if (status === 'permissionRequired') return <LockPermissions permissions={permissions} />;
  return <LockControls status={status} isEnabled={isEnabled} selection={selection} />;
}

export function AppLockScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<BackHeader title={t('appLock.title')} />}>
      <AppLockContent />
    </Screen>
  );
}
