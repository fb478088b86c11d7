import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAppLock } from '../../hooks/useAppLock';
import { ListRow } from '../common';

export function AppLockRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status } = useAppLock();

  return (
    <ListRow
      icon="lock-closed-outline"
      title={t('appLock.title')}
      caption={t(`appLock.status.${status}.summary`)}
      onPress={() => navigation.navigate('AppLock')}
    />
  );
}
