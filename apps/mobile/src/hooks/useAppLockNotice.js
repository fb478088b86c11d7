import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useUser } from '../context/UserContext';
import { useStore } from './useStore';

/** Returns the props of Home's Banner after a revoked permission turned the lock off, or null. */
export function useAppLockNotice() {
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
