import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useUser } from '../context/UserContext';
import { useAppLock } from './useAppLock';

/** Returns a Home notice after a revoked permission or a Premium expiry stopped the lock, or null. */
export function useAppLockNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { lock } = useUser();
  const { status, wasRevoked, isSuspensionDismissed } = useAppLock();
  const icon = 'lock-open-outline';

  if (status === 'suspended' && !isSuspensionDismissed) {
    return { icon, message: t('appLock.suspendedNotice'), onDismiss: lock.dismissSuspension };
  }
  if (!wasRevoked) return null;
  return {
    icon,
    message: t('appLock.revoked.message'),
    action: { label: t('appLock.revoked.action'), onPress: () => navigation.navigate('AppLock') },
    onDismiss: lock.dismissRevocation,
  };
}
