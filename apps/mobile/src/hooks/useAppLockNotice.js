import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useUser } from '../context/UserContext';
import { useAppLock } from './useAppLock';
import { useStore } from './useStore';

/** Returns a Home notice after a revoked permission turned the lock off, or null. */
export function useLockRevokedNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { lock } = useUser();
  const wasRevoked = useStore(lock, (state) => state.wasRevoked);
  if (!wasRevoked) return null;

  return {
    icon: 'lock-open-outline',
    message: t('appLock.revoked.message'),
    action: { label: t('appLock.revoked.action'), onPress: () => navigation.navigate('AppLock') },
    onDismiss: lock.dismissRevocation,
  };
}

/** Returns a Home notice while a Premium expiry suspends an enabled lock, or null. */
export function useLockSuspendedNotice() {
  const { t } = useTranslation();
  const { lock } = useUser();
  const { status, isSuspensionDismissed } = useAppLock();
  if (status !== 'suspended' || isSuspensionDismissed) return null;

  return {
    icon: 'lock-open-outline',
    message: t('appLock.suspendedNotice'),
    onDismiss: lock.dismissSuspension,
  };
}
